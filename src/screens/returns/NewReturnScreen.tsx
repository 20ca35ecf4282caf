import {useEffect} from 'react';
import {getReturnableQty} from '#domain/returns';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/shell/Screen';
import {useClientId} from '../../hooks/useClientId';
import {useAppSelector} from '../../hooks/useStore';
import type {RouteProps} from '../../navigation/types';
import {useCreateReturnMutation, useGetSaleDetailsQuery, type SaleDetails} from '../../services/api';
import {ReturnForm} from './components/ReturnForm';

function getRefusalMessage({sale}: SaleDetails): string | undefined {
  if (sale.status !== 'paid') return 'This sale was voided or never paid.';
  return sale.lines.some(getReturnableQty) ? undefined : 'Everything on this receipt has been returned already.';
}

export function NewReturnScreen({navigation, route}: RouteProps<'NewReturn'>) {
  const clientId = useClientId();
  const tillId = useAppSelector(state => state.preferences.tillId);
  const detailsQuery = useGetSaleDetailsQuery({id: route.params.saleId});
  const [createReturn, {data: createdReturn}] = useCreateReturnMutation();
  // If the response was lost, the return still appears in the sale, and must be paid out.
  const saleReturn = createdReturn ?? detailsQuery.data?.returns.find(item => item.clientId === clientId);

  useEffect(() => {
    if (saleReturn && navigation.isFocused()) navigation.replace('Refund', {saleReturn});
  }, [navigation, saleReturn]);

  function renderContent(details: SaleDetails) {
    const refusalMessage = getRefusalMessage(details);
    if (refusalMessage) {
      return (
        <EmptyState icon="cancel" tone="warning" title="Nothing left to return" message={refusalMessage}>
          <Button variant="secondary" label="Go back" onPress={navigation.goBack} />
        </EmptyState>
      );
    }
    return (
      <ReturnForm
        details={details}
        onSubmit={request => createReturn({createReturnBody: {...request, clientId, tillId}}).unwrap()}
      />
    );
  }

  return (
    <Screen title="New return" onBack={navigation.goBack}>
      {!saleReturn && <QueryView query={detailsQuery}>{renderContent}</QueryView>}
    </Screen>
  );
}
