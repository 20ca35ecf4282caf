import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {BookCover} from '../../../components/BookCover';
import {Button} from '../../../components/Button';
import {CheckboxIcon} from '../../../components/CheckboxIcon';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {ListRow} from '../../../components/ListRow';
import {PagedList} from '../../../components/PagedList';
import {Text} from '../../../components/Text';
import {useOfflineReason} from '../../../hooks/useOfflineReason';
import {useToast} from '../../../hooks/useToast';
import {useSetTitlesOnWebMutation, type SetTitlesOnWebBody, type Title} from '../../../services/api';
import type {PagedQuery} from '../../../services/api/createPagedQuery';
import {formatCount, joinDetails} from '../../../utils/text';

function SelectableTitleRow({title, isSelected, onPress}: {title: Title; isSelected: boolean; onPress: () => void}) {
  return (
    <ListRow
      title={title.title}
      titleVariant="bookTitle"
      subtitle={joinDetails(title.author, title.location)}
      leading={
        <>
          <CheckboxIcon isChecked={isSelected} />
          <BookCover book={title} />
        </>
      }
      trailing={title.onWeb && <Badge tone="success" label="On web" />}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

interface WebTitlePickerProps {
  query: PagedQuery<Title>;
  /** The search and filter of `query`. */
  matching: NonNullable<SetTitlesOnWebBody['matching']>;
  emptyState: ReactElement;
}

/** Shows or hides titles on the website: the ticked ones, or with none ticked, all that `matching` lists. */
export function WebTitlePicker({query, matching, emptyState}: WebTitlePickerProps) {
  const showToast = useToast();
  const offlineReason = useOfflineReason();
  const [setTitlesOnWeb] = useSetTitlesOnWebMutation();
  const [titleIds, setTitleIds] = useState<string[]>([]);
  const [pendingOnWeb, setPendingOnWeb] = useState<boolean | null>(null);
  const hasSelection = titleIds.length > 0;
  const scopeText = hasSelection ? formatCount(titleIds.length, 'ticked title') : 'every title in this list';
  const buttonProps = {
    className: 'flex-1',
    isDisabled: !hasSelection && !query.items?.length,
    disabledReason: offlineReason,
  };

  function toggleTitle(id: string) {
    setTitleIds(ids => (ids.includes(id) ? ids.filter(otherId => otherId !== id) : [...ids, id]));
  }

  async function applyChange(onWeb: boolean) {
    const setTitlesOnWebBody = hasSelection ? {onWeb, titleIds} : {onWeb, matching};
    const {changedCount} = await setTitlesOnWeb({setTitlesOnWebBody}).unwrap();
    showToast(`${formatCount(changedCount, 'title')} ${onWeb ? 'put on' : 'taken off'} the website`);
    setTitleIds([]);
  }

  return (
    <>
      <View className="flex-1 gap-3">
        <PagedList
          query={query}
          emptyState={emptyState}
          renderRow={title => (
            <SelectableTitleRow
              title={title}
              isSelected={titleIds.includes(title.id)}
              onPress={() => toggleTitle(title.id)}
            />
          )}
        />
      </View>
      <View className="gap-2 pb-4">
        <Text color="textSecondary">
          {hasSelection ? `Change ${scopeText}.` : `Tick some titles, or change ${scopeText}.`}
        </Text>
        <View className="flex-row gap-3">
          <Button {...buttonProps} variant="secondary" label="Take off web" onPress={() => setPendingOnWeb(false)} />
          <Button {...buttonProps} label="Put on web" onPress={() => setPendingOnWeb(true)} />
        </View>
      </View>
      {pendingOnWeb !== null && (
        <ConfirmSheet
          title={`${pendingOnWeb ? 'Show' : 'Hide'} ${scopeText}?`}
          message={
            pendingOnWeb
              ? 'Shoppers will find them on your website, with their price and whether they are in stock.'
              : 'They leave your website. Orders already placed are not affected.'
          }
          confirmLabel={pendingOnWeb ? 'Put on web' : 'Take off web'}
          onConfirm={() => applyChange(pendingOnWeb)}
          onClose={() => setPendingOnWeb(null)}
        />
      )}
    </>
  );
}
