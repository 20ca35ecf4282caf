import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {hasStatus, SUPPLIER_RETURN_ACTIONS} from '#domain/ordering';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {DetailRow} from '../../../components/DetailRow';
import {QueryView} from '../../../components/QueryView';
import {StatTile} from '../../../components/StatTile';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import {useOfflineReason} from '../../../hooks/useOfflineReason';
import {useShop} from '../../../hooks/useSession';
import {useShareFile} from '../../../hooks/useShareFile';
import {useToast} from '../../../hooks/useToast';
import {useCancelSupplierReturnMutation, useGetSupplierReturnQuery, type SupplierReturn} from '../../../services/api';
import {createReturnsNotePdf} from '../../../services/documents/supplierDocuments';
import {formatCopies, joinDetails} from '../../../utils/text';
import {DocumentDetail} from '../components/DocumentViews';
import {RETURN_BADGES} from '../orderingText';
import {CreditSheet, ShipReturnSheet} from './ReturnSheets';

function ReturnActions({supplierReturn}: {supplierReturn: SupplierReturn}) {
  const navigation = useNavigation();
  const shop = useShop();
  const showToast = useToast();
  const offlineReason = useOfflineReason();
  const [cancelReturn] = useCancelSupplierReturnMutation();
  const shareNote = useShareFile(files => createReturnsNotePdf(files, shop, supplierReturn));
  const [openSheet, setOpenSheet] = useState<'ship' | 'credit' | 'cancel' | null>(null);
  const sheetProps = {supplierReturn, onClose: () => setOpenSheet(null)};
  const isAllowed = (action: keyof typeof SUPPLIER_RETURN_ACTIONS) =>
    hasStatus(supplierReturn, SUPPLIER_RETURN_ACTIONS[action]);
  const secondaryProps = {variant: 'secondary', className: 'grow', isDisabled: Boolean(offlineReason)} as const;
  const {id, number, status} = supplierReturn;

  if (status === 'cancelled') return null;
  return (
    <View className="gap-2">
      {isAllowed('ship') && (
        <Button
          icon="package-up"
          label="Send back"
          disabledReason={offlineReason}
          onPress={() => setOpenSheet('ship')}
        />
      )}
      {isAllowed('credit') && (
        <Button
          variant={status === 'credited' ? 'secondary' : 'primary'}
          icon="cash-plus"
          label="Record credit"
          disabledReason={offlineReason}
          onPress={() => setOpenSheet('credit')}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          className="grow"
          icon="share-variant-outline"
          label="Returns note"
          isLoading={shareNote.isRunning}
          onPress={shareNote.runAction}
        />
        {isAllowed('edit') && (
          <Button
            {...secondaryProps}
            label="Edit"
            onPress={() => navigation.navigate('EditSupplierReturn', {returnId: id})}
          />
        )}
        {isAllowed('cancel') && (
          <Button {...secondaryProps} label="Cancel return" onPress={() => setOpenSheet('cancel')} />
        )}
      </View>
      {openSheet === 'ship' && <ShipReturnSheet {...sheetProps} />}
      {openSheet === 'credit' && <CreditSheet {...sheetProps} />}
      {openSheet === 'cancel' && (
        <ConfirmSheet
          isDestructive
          title={`Cancel return ${number}?`}
          message="The copies stay in stock."
          cancelLabel="Keep return"
          confirmLabel="Cancel return"
          onConfirm={() =>
            cancelReturn({id})
              .unwrap()
              .then(() => showToast(`Return ${number} cancelled`))
          }
          onClose={sheetProps.onClose}
        />
      )}
    </View>
  );
}

function ReturnView({supplierReturn}: {supplierReturn: SupplierReturn}) {
  const {formatMoney, formatDate} = useFormatters();
  const {number, status, supplier, authorisationRef, creditRef, qty, expectedCredit, receivedCredit, shippedAt} =
    supplierReturn;
  const dateText = shippedAt ? `Sent ${formatDate(shippedAt)}` : `Started ${formatDate(supplierReturn.createdAt)}`;
  return (
    <DocumentDetail
      heading={`Return ${number}`}
      subheading={`${supplier.name}\n${joinDetails(dateText, formatCopies(qty))}`}
      badge={RETURN_BADGES[status]}
      lines={supplierReturn.lines}
      renderQty={line => (
        <Text variant="strong" isTabular>
          {line.qty}
        </Text>
      )}>
      <View className="flex-row gap-2">
        <StatTile label="Credit expected" value={formatMoney(expectedCredit)} />
        {shippedAt && (
          <StatTile
            label="Credited"
            value={formatMoney(receivedCredit)}
            color={receivedCredit < expectedCredit ? 'warning' : 'success'}
          />
        )}
      </View>
      <ReturnActions supplierReturn={supplierReturn} />
      {authorisationRef ? <DetailRow label="Authorisation" value={authorisationRef} /> : null}
      {creditRef ? <DetailRow label="Credit note" value={creditRef} /> : null}
    </DocumentDetail>
  );
}

export function SupplierReturnDetail({id}: {id: string}) {
  const returnQuery = useGetSupplierReturnQuery({id});
  return <QueryView query={returnQuery}>{supplierReturn => <ReturnView supplierReturn={supplierReturn} />}</QueryView>;
}
