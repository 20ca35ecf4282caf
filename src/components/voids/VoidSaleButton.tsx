import {useState} from 'react';
import {findVoidObstacle} from '#domain/sales';
import {useOfflineReason} from '../../hooks/useOfflineReason';
import {useShop} from '../../hooks/useSession';
import type {Sale} from '../../services/api';
import {formatDate, getToday} from '../../utils/dates';
import {Button} from '../Button';
import {VoidSaleSheet} from './VoidSaleSheet';

function getActionLabel(sale: Sale, timeZone: string): string | null {
  if (sale.refundDue > 0) return 'Pay back';
  if (sale.status === 'open') return 'Cancel sale';
  const isToday = formatDate(sale.createdAt, timeZone) === formatDate(getToday(timeZone), timeZone);
  return sale.status === 'paid' && !findVoidObstacle(sale, isToday) ? 'Void sale' : null;
}

/** Offers the reversal that `sale` allows, if any: a void, a cancellation or paying back its `refundDue`. */
export function VoidSaleButton({sale, className}: {sale: Sale; className?: string}) {
  const {timeZone} = useShop();
  const offlineReason = useOfflineReason();
  const [isOpen, setIsOpen] = useState(false);
  const label = getActionLabel(sale, timeZone);
  return (
    <>
      {label && (
        <Button
          variant="danger"
          icon="cancel"
          className={className}
          label={label}
          disabledReason={offlineReason}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && <VoidSaleSheet sale={sale} onClose={() => setIsOpen(false)} />}
    </>
  );
}
