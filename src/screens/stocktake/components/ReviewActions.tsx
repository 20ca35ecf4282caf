import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {useOfflineReason} from '../../../hooks/useOfflineReason';
import {usePermission} from '../../../hooks/useSession';
import {useCancelStocktakeMutation, type ReviewSummary} from '../../../services/api';
import {usePendingCounts} from '../usePendingCounts';
import {PostStocktakeSheet} from './PostStocktakeSheet';

interface ReviewActionsProps {
  stocktakeId: string;
  summary: ReviewSummary;
  onCancelled: () => void;
}

export function ReviewActions({stocktakeId, summary, onCancelled}: ReviewActionsProps) {
  const canPost = usePermission('stocktakes:post');
  const offlineReason = useOfflineReason();
  const pendingReason = usePendingCounts(stocktakeId).length > 0 ? 'Still sending scans' : undefined;
  const [cancelStocktake] = useCancelStocktakeMutation();
  const [openSheet, setOpenSheet] = useState<'post' | 'cancel' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <View className="flex-row gap-3 pb-4">
      {canPost && (
        <Button
          variant="secondary"
          size="large"
          label="Discard"
          isDisabled={Boolean(offlineReason)}
          onPress={() => setOpenSheet('cancel')}
        />
      )}
      <Button
        size="large"
        className="flex-1"
        label="Post stocktake"
        disabledReason={canPost ? (offlineReason ?? pendingReason) : 'A manager posts the stocktake'}
        onPress={() => setOpenSheet('post')}
      />
      {openSheet === 'post' && <PostStocktakeSheet stocktakeId={stocktakeId} summary={summary} onClose={closeSheet} />}
      {openSheet === 'cancel' && (
        <ConfirmSheet
          title="Discard this stocktake?"
          message="Counting stops on every device, and your stock stays as it is."
          confirmLabel="Discard"
          cancelLabel="Keep it"
          isDestructive
          onConfirm={() => cancelStocktake({id: stocktakeId}).unwrap().then(onCancelled)}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
