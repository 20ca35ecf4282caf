import {FlatList, View} from 'react-native';
import {ErrorState} from '../../../components/ErrorState';
import {QueryView} from '../../../components/QueryView';
import {SectionLabel} from '../../../components/SectionLabel';
import {Skeleton} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import {api, useGetCustomerQuery} from '../../../services/api';
import {createPagedQuery} from '../../../services/api/createPagedQuery';
import {AccountEntryRow} from './AccountEntryRow';
import {CustomerActions} from './CustomerActions';
import {CustomerSummary} from './CustomerSummary';

const useEntryPages = createPagedQuery(api.endpoints.listAccountEntries, ['Customers']);

export function CustomerDetail({customerId}: {customerId: string}) {
  const customerQuery = useGetCustomerQuery({id: customerId});
  const entriesQuery = useEntryPages({id: customerId});

  function renderNoEntries() {
    if (entriesQuery.error) return <ErrorState error={entriesQuery.error} onRetry={entriesQuery.refetch} />;
    if (!entriesQuery.items) return <Skeleton rowCount={2} />;
    return <Text color="textSecondary">Nothing has been put on this account yet.</Text>;
  }

  return (
    <QueryView query={customerQuery}>
      {customer => (
        <FlatList
          data={entriesQuery.items}
          keyExtractor={entry => entry.id}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="p-6"
          onEndReached={entriesQuery.loadMore}
          ListHeaderComponent={
            <View className="gap-4 pb-2">
              <CustomerSummary customer={customer} />
              <CustomerActions customer={customer} />
              <SectionLabel label="Transactions" />
            </View>
          }
          ListEmptyComponent={renderNoEntries()}
          renderItem={({item}) => <AccountEntryRow customerId={customerId} entry={item} />}
        />
      )}
    </QueryView>
  );
}
