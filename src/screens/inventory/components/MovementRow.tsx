import type {MovementReason} from '#domain/stock';
import type {IconName} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import type {StockMovement} from '../../../services/api';
import {formatSignedNumber, joinDetails} from '../../../utils/text';

const REASON_DISPLAY: Record<MovementReason, {label: string; icon: IconName; referenceLabel?: string}> = {
  opening: {label: 'Opening stock', icon: 'tray-arrow-down'},
  sale: {label: 'Sold', icon: 'cash-register', referenceLabel: 'Receipt'},
  void: {label: 'Sale voided', icon: 'cancel', referenceLabel: 'Receipt'},
  return: {label: 'Returned', icon: 'keyboard-return', referenceLabel: 'Receipt'},
  receive: {label: 'Received', icon: 'truck-outline', referenceLabel: 'Order'},
  adjust: {label: 'Adjusted', icon: 'plus-minus-variant'},
  supplierReturn: {label: 'Returned to supplier', icon: 'package-up', referenceLabel: 'Return'},
  stocktake: {label: 'Stocktake', icon: 'clipboard-check-outline'},
  webReserve: {label: 'Reserved online', icon: 'web', referenceLabel: 'Web order'},
  webRelease: {label: 'Reservation released', icon: 'web', referenceLabel: 'Web order'},
  specialOrderReserve: {label: 'Put aside for a customer', icon: 'bookmark-outline'},
  specialOrderRelease: {label: 'Reservation released', icon: 'bookmark-off-outline'},
};

export function MovementRow({movement}: {movement: StockMovement}) {
  const {formatRelativeTime} = useFormatters();
  const {label, icon, referenceLabel} = REASON_DISPLAY[movement.reason];
  const reference = referenceLabel && movement.refNumber !== null && `${referenceLabel} ${movement.refNumber}`;
  return (
    <ListRow
      isFlush
      title={movement.note ? `${label}: ${movement.note}` : label}
      titleVariant="bodyMedium"
      subtitle={joinDetails(reference, formatRelativeTime(movement.at), movement.staff?.name)}
      leading={<IconTile icon={icon} />}
      trailing={
        movement.qty === 0 ? (
          <Text color="textSecondary">{formatSignedNumber(movement.reservedQty)} reserved</Text>
        ) : (
          <Text variant="strong" color={movement.qty > 0 ? 'success' : 'text'} isTabular>
            {formatSignedNumber(movement.qty)}
          </Text>
        )
      }
    />
  );
}
