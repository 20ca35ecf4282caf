import {useState} from 'react';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {DetailRow} from '../../../components/DetailRow';
import {SwitchField} from '../../../components/form/SwitchField';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {useToast} from '../../../hooks/useToast';
import {usePostStocktakeMutation, type ReviewSummary} from '../../../services/api';
import {formatCount} from '../../../utils/text';

interface PostStocktakeSheetProps {
  stocktakeId: string;
  summary: ReviewSummary;
  onClose: () => void;
}

export function PostStocktakeSheet({stocktakeId, summary, onClose}: PostStocktakeSheetProps) {
  const showToast = useToast();
  const {formatMoney} = useFormatters();
  const [postStocktake] = usePostStocktakeMutation();
  const [zeroesUncounted, setZeroesUncounted] = useState(false);
  const {titleCounts, missingValue, surplusValue, uncountedValue} = summary;
  const {runAction, isRunning, errorMessage} = useAsyncAction(
    async () => {
      await postStocktake({id: stocktakeId, postStocktakeBody: {zeroesUncounted}}).unwrap();
      showToast('Stocktake posted');
      onClose();
    },
    {errorDisplay: 'inline'},
  );

  return (
    <Sheet
      title="Post this stocktake?"
      onClose={onClose}
      footer={<Button label="Post and update stock" isLoading={isRunning} onPress={runAction} />}>
      <Text color="textSecondary">
        This corrects the stock of {formatCount(titleCounts.difference, 'counted title')} and can’t be undone. Check
        that everyone has finished and that no device has scans to send.
      </Text>
      <DetailRow isStrong label="Change at cost" value={formatMoney(surplusValue - missingValue)} />
      {titleCounts.uncounted > 0 && (
        <SwitchField
          label={`Also set ${formatCount(titleCounts.uncounted, 'uncounted title')} to zero`}
          hint={`Writes off up to ${formatMoney(uncountedValue)}. Titles sold or delivered since counting began are left alone.`}
          value={zeroesUncounted}
          onChange={setZeroesUncounted}
        />
      )}
      <Banner message={errorMessage} />
    </Sheet>
  );
}
