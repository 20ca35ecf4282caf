import {useState} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {SectionLabel} from '../../components/SectionLabel';
import {ListDetailScreen} from '../../components/shell/ListDetailScreen';
import {useLayout} from '../../hooks/useLayout';
import {useOfflineReason} from '../../hooks/useOfflineReason';
import {useAppSelector} from '../../hooks/useStore';
import type {RouteProps} from '../../navigation/types';
import {api, useListCashUpsQuery} from '../../services/api';
import {createPagedQuery} from '../../services/api/createPagedQuery';
import {CashUpDetail} from './components/CashUpDetail';
import {CashUpRow} from './components/CashUpRow';
import {OpenCashUpSheet} from './components/OpenCashUpSheet';

const useCashUpPages = createPagedQuery(api.endpoints.listCashUps, ['CashUps', 'Sales', 'Customers']);

export function CashUpScreen({navigation}: RouteProps<'CashUp'>) {
  const {isWide} = useLayout();
  const offlineReason = useOfflineReason();
  const tillId = useAppSelector(state => state.preferences.tillId);
  const cashUpsQuery = useCashUpPages({limit: 20});
  const {data: ownPage} = useListCashUpsQuery({tillId, limit: 1});
  const [selectedId, setSelectedId] = useState<string>();
  const [isOpening, setIsOpening] = useState(false);

  const latestCashUp = ownPage?.items[0];
  const canOpen = ownPage !== undefined && latestCashUp?.closedAt !== null;
  const knownTillCount = new Set(cashUpsQuery.items?.map(cashUp => cashUp.tillId)).size;
  // Stored, not derived, so that rotating to a narrow layout keeps a count in progress.
  if (isWide && !selectedId && latestCashUp) setSelectedId(latestCashUp.id);

  return (
    <ListDetailScreen
      title="Cash-up"
      onBack={navigation.goBack}
      actions={
        canOpen && (
          <Button icon="plus" label="Open a float" disabledReason={offlineReason} onPress={() => setIsOpening(true)} />
        )
      }
      detail={selectedId && <CashUpDetail key={selectedId} cashUpId={selectedId} />}
      placeholder={
        <EmptyState
          icon="cash-register"
          tone="neutral"
          title={ownPage ? 'No float on this till' : 'Choose a cash-up'}
          message="You can sell without one. Open a float to check the drawer at closing time."
        />
      }
      onCloseDetail={() => setSelectedId(undefined)}>
      {Boolean(cashUpsQuery.items?.length) && <SectionLabel label="All tills" />}
      <PagedList
        query={cashUpsQuery}
        emptyState={
          <EmptyState
            icon="cash-multiple"
            title="No cash-ups yet"
            message="Open a float in the morning and count the drawer at night. Any difference shows here."
          />
        }
        renderRow={cashUp => (
          <CashUpRow
            cashUp={cashUp}
            isOwnTill={cashUp.tillId === tillId}
            isSelected={cashUp.id === selectedId}
            onPress={() => setSelectedId(cashUp.id)}
          />
        )}
      />
      {isOpening && (
        <OpenCashUpSheet
          previous={latestCashUp}
          defaultTillName={`Till ${knownTillCount + 1}`}
          onOpened={setSelectedId}
          onClose={() => setIsOpening(false)}
        />
      )}
    </ListDetailScreen>
  );
}
