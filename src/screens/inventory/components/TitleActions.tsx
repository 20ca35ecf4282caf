import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {usePermission} from '../../../hooks/useSession';
import {useUpdateTitleMutation, type Title} from '../../../services/api';
import {OrderTitleSheet} from '../../ordering/orders/OrderTitleSheet';
import {AdjustStockSheet} from './AdjustStockSheet';

export function TitleActions({title}: {title: Title}) {
  const navigation = useNavigation();
  const canArchive = usePermission('titles:archive');
  const [updateTitle] = useUpdateTitleMutation();
  const [openSheet, setOpenSheet] = useState<'adjust' | 'order' | 'archive' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const archiveLabel = title.archived ? 'Restore' : 'Archive';
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        className="grow"
        icon="pencil-outline"
        label="Edit"
        onPress={() => navigation.navigate('EditTitle', {titleId: title.id})}
      />
      {title.trackStock && (
        <Button
          variant="secondary"
          className="grow"
          icon="plus-minus-variant"
          label="Adjust stock"
          onPress={() => setOpenSheet('adjust')}
        />
      )}
      {title.trackStock && !title.archived && (
        <Button
          variant="tinted"
          className="grow"
          icon="truck-outline"
          label="Order"
          onPress={() => setOpenSheet('order')}
        />
      )}
      {canArchive && (
        <Button
          variant="secondary"
          isIconOnly
          icon={title.archived ? 'archive-arrow-up-outline' : 'archive-outline'}
          label={archiveLabel}
          onPress={() => setOpenSheet('archive')}
        />
      )}
      {openSheet === 'adjust' && <AdjustStockSheet title={title} onClose={closeSheet} />}
      {openSheet === 'order' && <OrderTitleSheet title={title} onClose={closeSheet} />}
      {openSheet === 'archive' && (
        <ConfirmSheet
          title={`${archiveLabel} ${title.title}?`}
          message={
            title.archived
              ? 'It appears in searches again.'
              : 'It leaves searches and the website. Its history is kept, and you can restore it.'
          }
          confirmLabel={`${archiveLabel} title`}
          onConfirm={() => updateTitle({id: title.id, updateTitleBody: {archived: !title.archived}}).unwrap()}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
