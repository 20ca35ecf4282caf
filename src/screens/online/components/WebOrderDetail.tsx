import {ScrollView, View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {DetailHeading} from '../../../components/DetailHeading';
import {QueryView} from '../../../components/QueryView';
import {SectionLabel} from '../../../components/SectionLabel';
import {DETAIL_CONTENT_CLASS} from '../../../components/shell/ListDetailScreen';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import {useGetWebOrderQuery, type WebOrder} from '../../../services/api';
import {joinDetails} from '../../../utils/text';
import {CANCEL_REASON_TEXTS, getFulfilmentLabel, STATUS_BADGES} from '../webOrderDisplay';
import {PaymentProblems} from './PaymentProblems';
import {WebOrderActions} from './WebOrderActions';
import {WebOrderLines} from './WebOrderLines';

function getStatusNote(order: WebOrder, formatDate: (time: string) => string): string | undefined {
  if (order.cancelReason) return `${CANCEL_REASON_TEXTS[order.cancelReason]} ${order.cancelNote}`.trim();
  if (order.status === 'ready' && order.collectBy) return `Held until ${formatDate(order.collectBy)}.`;
  if (order.status !== 'new') return undefined;
  const awaitedStep = order.paymentMethod === 'online' ? 'pay' : 'confirm by e-mail';
  return `Waiting for the shopper to ${awaitedStep}. Nothing is reserved yet.`;
}

function TextSection({label, text}: {label: string; text: string | null}) {
  if (!text) return null;
  return (
    <View className="gap-1">
      <SectionLabel label={label} />
      <Text selectable>{text}</Text>
    </View>
  );
}

function WebOrderContent({order}: {order: WebOrder}) {
  const {formatDate, formatRelativeTime} = useFormatters();
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName={DETAIL_CONTENT_CLASS}>
        <DetailHeading
          title={order.shopperName}
          subtitle={joinDetails(
            `Order ${order.number}`,
            getFulfilmentLabel(order),
            formatRelativeTime(order.createdAt),
          )}
          badge={STATUS_BADGES[order.status]}
        />
        <PaymentProblems order={order} />
        <Banner tone="neutral" icon="information-outline" message={getStatusNote(order, formatDate)} />
        <Banner tone="warning" icon="message-text-outline" message={order.note} />
        <WebOrderLines order={order} />
        <TextSection label="Deliver to" text={order.address} />
        <TextSection label="Tracking" text={order.tracking} />
        <TextSection label="Contact" text={[order.shopperEmail, order.shopperPhone].filter(Boolean).join('\n')} />
      </ScrollView>
      <WebOrderActions order={order} />
    </>
  );
}

export function WebOrderDetail({orderId}: {orderId: string}) {
  const orderQuery = useGetWebOrderQuery({id: orderId});
  return <QueryView query={orderQuery}>{order => <WebOrderContent order={order} />}</QueryView>;
}
