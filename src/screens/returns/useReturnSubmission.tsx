import {useState} from 'react';
import {ApprovalSheet} from '../../components/ApprovalSheet';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useFormatters} from '../../hooks/useFormatters';
import {useShop} from '../../hooks/useSession';
import type {PinCredentials} from '../../services/api';
import {parseApiError} from '../../services/api/apiError';
import {describeApprovalReasons} from './returnLabels';
import type {ReturnDraft} from './useReturnDraft';

export type ReturnSubmission = ReturnType<typeof useReturnSubmission>;

/** Sends the return, and asks for a manager's PIN if the server requires it. The caller renders `approvalSheet`. */
export function useReturnSubmission(draft: ReturnDraft, sendReturn: (approval?: PinCredentials) => Promise<unknown>) {
  const {returnsDays, managerRefundLimit} = useShop();
  const {formatMoney} = useFormatters();
  const [needsApproval, setNeedsApproval] = useState(false);
  const approvalText = describeApprovalReasons(draft.approvalReasons, returnsDays, formatMoney(managerRefundLimit));
  const {runAction, isRunning, errorMessage} = useAsyncAction(
    async () => {
      try {
        await sendReturn();
      } catch (error) {
        if (parseApiError(error)?.code !== 'APPROVAL_REQUIRED') throw error;
        setNeedsApproval(true);
      }
    },
    {errorDisplay: 'inline'},
  );

  const approvalSheet = needsApproval && (
    <ApprovalSheet
      permission="returns:approve"
      reason={`Refund ${formatMoney(draft.total)}. ${approvalText}`}
      onApprove={sendReturn}
      onClose={() => setNeedsApproval(false)}
    />
  );
  return {submitReturn: runAction, isRunning, errorMessage, approvalText, approvalSheet};
}
