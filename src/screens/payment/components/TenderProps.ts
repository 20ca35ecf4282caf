import type {TenderRequest} from '../useCheckout';

export interface TenderProps {
  /** What this tender is asked to pay. */
  amount: number;
  isSubmitting: boolean;
  onSubmit: (request: TenderRequest) => void;
}
