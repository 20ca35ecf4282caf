import {ScrollView, View} from 'react-native';
import {Card} from '../../../components/Card';
import {DetailHeading} from '../../../components/DetailHeading';
import {FormLayout} from '../../../components/form/FormLayout';
import {UnsavedChangesGuard} from '../../../components/form/UnsavedChangesGuard';
import {HardwareScanner} from '../../../components/scanner/HardwareScanner';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayout} from '../../../hooks/useLayout';
import type {CreateReturnBody, SaleDetails} from '../../../services/api';
import {formatCount, joinDetails} from '../../../utils/text';
import {getSaleName} from '../../sales/saleLabels';
import {useReturnDraft} from '../useReturnDraft';
import {useReturnSubmission} from '../useReturnSubmission';
import {ConfirmReturnButton} from './ConfirmReturnButton';
import {RefundOptions} from './RefundOptions';
import {RefundSummary} from './RefundSummary';
import {ReturnLines} from './ReturnLines';

interface ReturnFormProps {
  details: SaleDetails;
  onSubmit: (request: Omit<CreateReturnBody, 'clientId'>) => Promise<unknown>;
}

export function ReturnForm({details, onSubmit}: ReturnFormProps) {
  const {sale, saleAgeDays} = details;
  const {isWide} = useLayout();
  const {formatDateTime} = useFormatters();
  const draft = useReturnDraft(details);
  const submission = useReturnSubmission(draft, approval => onSubmit({...draft.request, approval}));
  const age = saleAgeDays === 0 ? 'today' : `${formatCount(saleAgeDays, 'day')} ago`;

  const items = (
    <View className="gap-2">
      <DetailHeading
        title={getSaleName(sale)}
        subtitle={joinDetails(`Sold ${age}`, formatDateTime(sale.createdAt), sale.customerName)}
      />
      <ReturnLines lines={sale.lines} draft={draft} />
    </View>
  );
  const options = <RefundOptions draft={draft} hasCustomer={sale.customerId !== null} />;
  const summary = <RefundSummary draft={draft} payments={sale.payments} />;
  const confirmButton = <ConfirmReturnButton draft={draft} submission={submission} />;

  return (
    <>
      {isWide ? (
        <View className="flex-1 flex-row gap-6 pb-6">
          <ScrollView keyboardShouldPersistTaps="handled" className="flex-1">
            {items}
          </ScrollView>
          <Card className="w-[400px]">
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="p-5">
              {options}
            </ScrollView>
            <View className="gap-3 border-t border-border p-5">
              {summary}
              {confirmButton}
            </View>
          </Card>
        </View>
      ) : (
        <FormLayout footer={confirmButton}>
          {items}
          <Card className="p-4">{options}</Card>
          <Card className="p-4">{summary}</Card>
        </FormLayout>
      )}
      {submission.approvalSheet}
      <HardwareScanner />
      <UnsavedChangesGuard isActive={draft.isDirty} />
    </>
  );
}
