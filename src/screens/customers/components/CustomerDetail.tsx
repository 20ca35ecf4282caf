import {View} from 'react-native';
import {HistoryList} from '../../../components/HistoryList';
import {QueryView} from '../../../components/QueryView';
import {SectionLabel} from '../../../components/SectionLabel';
import {api, useGetCustomerQuery} from '../../../services/api';
import {createPagedQuery} from '../../../services/api/createPagedQuery';
import {AccountEntryRow} from './AccountEntryRow';
import {CustomerActions} from './CustomerActions';
import {CustomerSummary} from './CustomerSummary';

const useEntryPages = createPagedQuery(api.endpoints.listAccountEntries, ['Customers']);

export function CustomerDetail({customerId}: {customerId: string}) {
  const customerQuery = useGetCustomerQuery({id: customerId});
  const entriesQuery = useEntryPages({id: customerId});

  return (
    <QueryView query={customerQuery}>
      {customer => (
        <HistoryList
          query={entriesQuery}
          header={
            <View className="gap-4 pb-2">
              <CustomerSummary customer={customer} />
              <CustomerActions customer={customer} />
              <SectionLabel label="Transactions" />
            </View>
          }
          emptyMessage="Nothing has been put on this account yet."
          renderRow={entry => <AccountEntryRow customerId={customerId} entry={entry} />}
        />
      )}
    </QueryView>
  );
}
