import {EmptyState} from '../../../components/EmptyState';

export function NoSalesState() {
  return (
    <EmptyState
      icon="chart-bar"
      tone="neutral"
      title="No sales on these dates"
      message="Choose other dates to see more."
    />
  );
}
