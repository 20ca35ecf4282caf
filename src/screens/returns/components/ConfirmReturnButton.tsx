import {useState} from 'react';
import {ApprovalSheet} from '../../../components/ApprovalSheet';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {useOfflineReason} from '../../../hooks/useOfflineReason';
import {usePermission, useShop} from '../../../hooks/useSession';
import type {PinCredentials} from '../../../services/api';
import {parseApiError} from '../../../services/api/apiError';
import {describeApprovalReasons} from '../returnLabels';
import type {ReturnDraft} from '../useReturnDraft';

interface ConfirmReturnButtonProps {
  draft: ReturnDraft;
  onSubmit: (approval?: PinCredentials) => Promise<unknown>;
}

function getIncompleteReason({refunds, refundMethod, creditedCustomerName}: ReturnDraft): string | undefined {
  if (refunds.length === 0) return 'Choose what is coming back';
  return refundMethod === 'account' && !creditedCustomerName ? 'Choose the customer to credit' : undefined;
}

export function ConfirmReturnButton({draft, onSubmit}: ConfirmReturnButtonProps) {
  const {returnsDays, managerRefundLimit} = useShop();
  const {formatMoney} = useFormatters();
  const canApprove = usePermission('returns:approve');
  const disabledReason = useOfflineReason() ?? getIncompleteReason(draft);
  const [isAskingManager, setIsAskingManager] = useState(false);
  const approvalText = describeApprovalReasons(draft.approvalReasons, returnsDays, formatMoney(managerRefundLimit));

  // The server decides whether approval is needed; the banner is only a preview.
  const {runAction, isRunning, errorMessage} = useAsyncAction(
    async () => {
      try {
        await onSubmit();
      } catch (error) {
        if (parseApiError(error)?.code !== 'APPROVAL_REQUIRED') throw error;
        setIsAskingManager(true);
      }
    },
    {errorDisplay: 'inline'},
  );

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
        onPress={runAction}
      />
      {isAskingManager && (
        <ApprovalSheet
          permission="returns:approve"
          reason={`Refund ${formatMoney(draft.total)}. ${approvalText}`}
          onApprove={onSubmit}
          onClose={() => setIsAskingManager(false)}
        />
      )}
    </>
  );
}
