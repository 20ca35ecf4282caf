import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import type {Title} from '../../../services/api';
import {OrderTitleSheet} from '../../ordering/orders/OrderTitleSheet';
import {AdjustStockSheet} from './AdjustStockSheet';
import {ArchiveTitleButton} from './ArchiveTitleButton';

export function TitleActions({title}: {title: Title}) {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'adjust' | 'order' | null>(null);
  const closeSheet = () => setOpenSheet(null);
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
      {title.archived && <ArchiveTitleButton title={title} className="grow" />}
      {openSheet === 'adjust' && <AdjustStockSheet title={title} onClose={closeSheet} />}
      {openSheet === 'order' && <OrderTitleSheet title={title} onClose={closeSheet} />}
    </View>
  );
}
