import {View} from 'react-native';
import {describeCard, TENDER_LABELS, type PaymentStatus} from '#domain/sales';
import type {Payment} from '../services/api';
import type {ColorToken} from '../theme/ThemeScope';
import {joinDetails} from '../utils/text';
import {Icon, type IconName} from './Icon';
import {ListRow} from './ListRow';
import {Money} from './Money';

const STATUS_STYLES: Record<PaymentStatus, {icon: IconName; color: ColorToken; cardLabel: string}> = {
  succeeded: {icon: 'check-circle', color: 'success', cardLabel: 'Approved'},
  pending: {icon: 'clock-outline', color: 'warning', cardLabel: 'Not finished'},
  failed: {icon: 'close-circle', color: 'danger', cardLabel: 'Didn’t go through'},
};

export function PaymentRow({payment}: {payment: Payment}) {
  const {icon, color, cardLabel} = STATUS_STYLES[payment.status];
  const cardDetails = joinDetails(payment.cardLastFour !== null && describeCard(payment), cardLabel);
  return (
    <View className="rounded-control bg-surfaceElevated">
      <ListRow
        title={`${TENDER_LABELS[payment.tender]}${payment.amount < 0 ? ' refund' : ''}`}
        subtitle={payment.tender === 'card' ? cardDetails : payment.reference}
        leading={<Icon name={icon} color={color} size={24} />}
        trailing={<Money amount={Math.abs(payment.amount)} />}
      />
    </View>
  );
}
