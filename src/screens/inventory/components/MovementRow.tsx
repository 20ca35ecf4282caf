import {MOVEMENT_REASON_LABELS, type MovementReason} from '#domain/stock';
import type {IconName} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import type {StockMovement} from '../../../services/api';
import {formatSignedNumber, joinDetails} from '../../../utils/text';

const REASON_DISPLAY: Record<MovementReason, {icon: IconName; referenceLabel?: string}> = {
  opening: {icon: 'tray-arrow-down'},
  sale: {icon: 'cash-register', referenceLabel: 'Receipt'},
  void: {icon: 'cancel', referenceLabel: 'Receipt'},
  return: {icon: 'keyboard-return', referenceLabel: 'Receipt'},
  receive: {icon: 'truck-outline', referenceLabel: 'Order'},
  adjust: {icon: 'plus-minus-variant'},
  supplierReturn: {icon: 'package-up', referenceLabel: 'Return'},
  stocktake: {icon: 'clipboard-check-outline'},
  webReserve: {icon: 'web', referenceLabel: 'Web order'},
  webRelease: {icon: 'web', referenceLabel: 'Web order'},
  specialOrderReserve: {icon: 'bookmark-outline'},
  specialOrderRelease: {icon: 'bookmark-off-outline'},
};

export function MovementRow({movement}: {movement: StockMovement}) {
  const {formatRelativeTime} = useFormatters();
  const label = MOVEMENT_REASON_LABELS[movement.reason];
  const {icon, referenceLabel} = REASON_DISPLAY[movement.reason];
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
