import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {useFormatters} from '../../../hooks/useFormatters';
import type {TenderProps} from './TenderProps';

/** Choosing Card starts the first attempt, so staff use this only after one has failed. */
export function CardTender({amount, isSubmitting, onSubmit}: TenderProps) {
  const {formatMoney} = useFormatters();
  return (
    <>
      <Card className="min-h-[280px]">
        <EmptyState
          icon="credit-card-outline"
          title={`${formatMoney(amount)} by card`}
          message={
            isSubmitting
              ? 'Follow the card machine.'
              : 'The sale is still open. Try a card again, or choose another way to pay.'
          }
        />
      </Card>
      <Button
        size="large"
        label={isSubmitting ? 'Taking payment' : 'Try the card again'}
        isLoading={isSubmitting}
        onPress={() => onSubmit({tender: 'card', amount})}
      />
    </>
  );
}
