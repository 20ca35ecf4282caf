import {getAvailableStock} from '#domain/stock';
import {formatNumber} from '../utils/text';
import {Badge} from './Badge';

interface StockBadgeProps {
  title: {onHand: number; reserved: number; trackStock: boolean; archived: boolean};
}

export function StockBadge({title}: StockBadgeProps) {
  const availableQty = getAvailableStock(title);
  if (title.archived) return <Badge label="Archived" />;
  if (!title.trackStock) return null;
  if (title.onHand < 0) return <Badge tone="danger" label="Check stock" />;
  if (availableQty <= 0)
    return title.onHand > 0 ? <Badge tone="warning" label="Reserved" /> : <Badge tone="danger" label="Out of stock" />;
  if (availableQty === 1) return <Badge tone="warning" label="Last copy" />;
  return <Badge tone="success" label={`${formatNumber(availableQty)} in stock`} />;
}
