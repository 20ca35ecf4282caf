import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {useFormatters} from '../../../hooks/useFormatters';
import {useOfflineReason} from '../../../hooks/useOfflineReason';
import {usePermission} from '../../../hooks/useSession';
import type {ReturnDraft} from '../useReturnDraft';
import type {ReturnSubmission} from '../useReturnSubmission';

function getIncompleteReason({refunds, refundMethod, creditedCustomerName}: ReturnDraft): string | undefined {
  if (refunds.length === 0) return 'Choose what is coming back';
  return refundMethod === 'account' && !creditedCustomerName ? 'Choose the customer to credit' : undefined;
}

export function ConfirmReturnButton({draft, submission}: {draft: ReturnDraft; submission: ReturnSubmission}) {
  const {submitReturn, isRunning, errorMessage, approvalText} = submission;
  const {formatMoney} = useFormatters();
  const canApprove = usePermission('returns:approve');
  const disabledReason = useOfflineReason() ?? getIncompleteReason(draft);
  return (
    <>
      {approvalText !== '' && (
        <Banner
          tone="warning"
          icon="shield-account-outline"
          message={`${approvalText} ${canApprove ? 'You approve it by refunding.' : 'A manager must approve it.'}`}
        />
      )}
      <Banner message={errorMessage} />
      <Button
        size="large"
        label={`Refund ${formatMoney(draft.total)}`}
        isLoading={isRunning}
        disabledReason={disabledReason}
        onPress={submitReturn}
      />
    </>
  );
}
