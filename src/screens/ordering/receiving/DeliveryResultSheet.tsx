import {View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {BookCover} from '../../../components/BookCover';
import {Button} from '../../../components/Button';
import {ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import type {DeliveryResult, SpecialOrder} from '../../../services/api';
import {formatCopies, joinDetails} from '../../../utils/text';

function describeNextStep({status, qty, reservedQty, email, phone}: SpecialOrder): string {
  if (status === 'waiting') return `${qty - reservedQty} more to come`;
  if (email) return 'We are e-mailing them';
  return phone ? `Ring them on ${phone}` : 'Let them know';
}

export function DeliveryResultSheet({
  result: {qty, purchaseOrder, allocations},
  onClose,
}: {
  result: DeliveryResult;
  onClose: () => void;
}) {
  const {number, qtyOutstanding} = purchaseOrder;
  return (
    <Sheet
      title={`${formatCopies(qty)} booked in`}
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}>
      <Text color="textSecondary">
        {qtyOutstanding > 0
          ? `Order ${number} is still waiting for ${formatCopies(qtyOutstanding)}.`
          : `Order ${number} is complete.`}
      </Text>
      {allocations.length > 0 && (
        <View className="gap-2">
          <Banner tone="warning" icon="bookmark-outline" message="Put these aside for customers" />
          {allocations.map(({specialOrder, qty: reservedQty}) => (
            <ListRow
              key={specialOrder.id}
              isFlush
              title={specialOrder.title.title}
              titleVariant="bookTitle"
              subtitle={joinDetails(
                `${formatCopies(reservedQty)} for ${specialOrder.name}`,
                describeNextStep(specialOrder),
              )}
              leading={<BookCover book={specialOrder.title} width={34} />}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
