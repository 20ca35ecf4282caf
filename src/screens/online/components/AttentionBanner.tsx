import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {formatCount} from '../../../utils/text';

export function AttentionBanner({orderCount, onShow}: {orderCount: number; onShow?: () => void}) {
  if (orderCount === 0) return null;
  return (
    <Banner
      message={`${formatCount(orderCount, 'order has', 'orders have')} a refund or payment problem.`}
      trailing={onShow && <Button variant="secondary" label="Show" onPress={onShow} />}
    />
  );
}
