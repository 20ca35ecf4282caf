import {useNavigation} from '@react-navigation/native';
import {normalizeIsbn} from '#domain/barcodes';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Skeleton} from '../../../components/Skeleton';
import {useCatalogue} from '../../../hooks/useCatalogue';
import {useOfflineReason} from '../../../hooks/useOfflineReason';

export function NoTitlesState({query}: {query: string}) {
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const {isComplete} = useCatalogue();

  if (!isComplete && offlineReason) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title="Titles are still to come"
        message="The download carries on when the connection returns."
      />
    );
  }
  if (!isComplete) return <Skeleton />;
  if (query === '') {
    return (
      <EmptyState
        icon="bookshelf"
        title="Nothing to sell yet"
        message="Scan a book or add a title, and it appears here.">
        <Button
          icon="plus"
          label="Add title"
          disabledReason={offlineReason}
          onPress={() => navigation.navigate('AddTitle')}
        />
      </EmptyState>
    );
  }
  const code = normalizeIsbn(query) ?? undefined;
  return (
    <EmptyState
      icon="book-search-outline"
      tone="neutral"
      title="No matches"
      message="Check the spelling, or try just the author’s surname.">
      <Button
        variant="secondary"
        icon="plus"
        label="Create title"
        disabledReason={offlineReason}
        onPress={() => navigation.navigate('AddTitle', {code, addsToBasket: true})}
      />
    </EmptyState>
  );
}
