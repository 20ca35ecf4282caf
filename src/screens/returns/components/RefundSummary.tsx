import {View} from 'react-native';
import {sumBy} from '#domain/money';
import {getRefundLabel} from '#domain/refund-receipt';
import {DetailRow} from '../../../components/DetailRow';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Payment} from '../../../services/api';
import type {ReturnDraft} from '../useReturnDraft';

/** Shows the refund and where each part of it goes. `payments` are the sale's. */
export function RefundSummary({draft, payments}: {draft: ReturnDraft; payments: Payment[]}) {
  const {formatMoney} = useFormatters();
  const parts = draft.allocations.map(({source, tender, amount}) => ({
    label: getRefundLabel({...payments.find(payment => payment.id === source.paymentId), tender}),
    amount,
  }));
  const labels = [...new Set(parts.map(part => part.label))];
  return (
    <View className="gap-1">
      <DetailRow isStrong label="Refund" value={formatMoney(draft.total)} />
      <DetailRow label="Includes tax" value={formatMoney(sumBy(draft.refunds, refund => refund.tax))} />
      {labels.map(label => (
        <DetailRow
          key={label}
          label={label}
          value={formatMoney(sumBy(parts, part => (part.label === label ? part.amount : 0)))}
        />
      ))}
    </View>
  );
}
