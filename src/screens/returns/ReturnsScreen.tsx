import {useState} from 'react';
import {Button} from '../../components/Button';
import {ChipGroup} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {HardwareScanner} from '../../components/scanner/HardwareScanner';
import {Sheet} from '../../components/Sheet';
import {ListDetailScreen} from '../../components/shell/ListDetailScreen';
import {useLayout} from '../../hooks/useLayout';
import {useOfflineReason} from '../../hooks/useOfflineReason';
import {useSectionBack} from '../../hooks/useSectionBack';
import {useUnfinishedReturnCount} from '../../hooks/useUnfinishedReturnCount';
import type {RouteProps} from '../../navigation/types';
import {api} from '../../services/api';
import {createPagedQuery} from '../../services/api/createPagedQuery';
import {SaleList} from '../sales/components/SaleList';
import {SaleSearchField} from '../sales/components/SaleSearchField';
import {useSaleSearch} from '../sales/useSaleSearch';
import {SaleReturnDetail} from './components/SaleReturnDetail';
import {ReturnRow} from './components/ReturnRow';

const useReturnPages = createPagedQuery(api.endpoints.listReturns, ['Returns']);

export function ReturnsScreen({navigation, route}: RouteProps<'Returns'>) {
  const {isPhone} = useLayout();
  const goBack = useSectionBack();
  const offlineReason = useOfflineReason();
  const [filter, setFilter] = useState<'all' | 'unfinished'>('all');
  const [isFindingSale, setIsFindingSale] = useState(false);
  const returnsQuery = useReturnPages({filter});
  const unfinishedCount = useUnfinishedReturnCount();
  const search = useSaleSearch(startReturn);
  const selectedId = route.params?.returnId;
  const selectReturn = (returnId?: string) => navigation.setParams({returnId});

  function findSale(code = '') {
    setIsFindingSale(true);
    void search.submitCode(code);
  }

  function startReturn(saleId: string) {
    setIsFindingSale(false);
    navigation.navigate('NewReturn', {saleId});
  }

  const emptyState =
    filter === 'all' ? (
      <EmptyState icon="keyboard-return" title="No returns yet" message="Scan a receipt, or look the sale up.">
        <Button icon="magnify" label="Find the sale" disabledReason={offlineReason} onPress={findSale} />
      </EmptyState>
    ) : (
      <EmptyState icon="check" tone="success" title="Nothing is owed" message="Every return has been refunded." />
    );

  return (
    <ListDetailScreen
      title="Returns"
      onBack={goBack}
      actions={
        <Button icon="plus" label="New return" isIconOnly={isPhone} disabledReason={offlineReason} onPress={findSale} />
      }
      detail={selectedId && <SaleReturnDetail key={selectedId} returnId={selectedId} />}
      placeholder={
        <EmptyState icon="keyboard-return" tone="neutral" title="Choose a return" message="Its refund appears here." />
      }
      onCloseDetail={goBack ?? (() => selectReturn(undefined))}>
      <ChipGroup
        options={[
          {value: 'all' as const, label: 'All'},
          {
            value: 'unfinished' as const,
            label: unfinishedCount > 0 ? `Still to refund ${unfinishedCount}` : 'Still to refund',
          },
        ]}
        value={filter}
        onChange={setFilter}
      />
      <PagedList
        query={returnsQuery}
        emptyState={emptyState}
        renderRow={item => (
          <ReturnRow saleReturn={item} isSelected={item.id === selectedId} onPress={() => selectReturn(item.id)} />
        )}
      />
      <HardwareScanner onScan={offlineReason ? undefined : findSale} />
      {isFindingSale && (
        <Sheet hasList title="Find the sale" onClose={() => setIsFindingSale(false)}>
          <SaleSearchField search={search} />
          <SaleList search={search} onSelect={startReturn} />
        </Sheet>
      )}
    </ListDetailScreen>
  );
}
