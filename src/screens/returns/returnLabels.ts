import type {ApprovalReason, RefundStatus} from '#domain/returns';
import type {StatusBadge} from '../../components/Badge';

export const REFUND_BADGES: Record<RefundStatus, StatusBadge> = {
  refunded: {label: 'Refunded', tone: 'success'},
  pending: {label: 'Not confirmed', tone: 'warning'},
  due: {label: 'Refund due', tone: 'danger'},
};

/** Returns the reasons as one sentence; empty if there are none. */
export function describeApprovalReasons(
  reasons: ApprovalReason[],
  returnsDays: number,
  formattedLimit: string,
): string {
  const phrases: Record<ApprovalReason, string> = {
    pastWindow: `past the ${returnsDays}-day window`,
    aboveLimit: `over the ${formattedLimit} limit`,
    tenderChanged: 'not going back the way it was paid',
  };
  return reasons.length > 0 ? `This refund is ${reasons.map(reason => phrases[reason]).join(' and ')}.` : '';
}
