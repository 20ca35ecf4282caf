import {useState} from 'react';
import {View} from 'react-native';
import {LIMITS} from '#domain/limits';
import {REVIEW_GROUPS, type ReviewGroup} from '#domain/stocktakes';
import {Badge} from '../../components/Badge';
import {ChipGroup} from '../../components/Chip';
import {DetailRow} from '../../components/DetailRow';
import {EmptyState} from '../../components/EmptyState';
import {KeypadSheet} from '../../components/KeypadSheet';
import {PagedList} from '../../components/PagedList';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/shell/Screen';
import {StatTile} from '../../components/StatTile';
import {countAdded} from '../../features/stocktake/stocktakeSlice';
import {useFormatters} from '../../hooks/useFormatters';
import {useLayout} from '../../hooks/useLayout';
import {useAppDispatch} from '../../hooks/useStore';
import type {RouteProps} from '../../navigation/types';
import {api, useGetStocktakeQuery, useGetStocktakeReviewQuery, type ReviewLine} from '../../services/api';
import {createPagedQuery} from '../../services/api/createPagedQuery';
import {formatNumber} from '../../utils/text';
import {ReviewActions} from './components/ReviewActions';
import {ReviewLineRow} from './components/ReviewLineRow';
import {getStocktakeName} from './getStocktakeName';

const GROUP_WORDING: Record<ReviewGroup, {label: string; emptyTitle: string}> = {
  difference: {label: 'Differences', emptyTitle: 'No differences'},
  uncounted: {label: 'Not counted', emptyTitle: 'Everything has been counted'},
  match: {label: 'Correct', emptyTitle: 'No correct counts'},
  elsewhere: {label: 'Belongs elsewhere', emptyTitle: 'Nothing from another location'},
};

const useReviewLinePages = createPagedQuery(api.endpoints.listStocktakeReviewLines, ['Stocktakes']);

export function StocktakeReviewScreen({navigation, route: {params}}: RouteProps<'StocktakeReview'>) {
  const {stocktakeId} = params;
  const dispatch = useAppDispatch();
  const {isPhone} = useLayout();
  const {formatMoney} = useFormatters();
  const [group, setGroup] = useState<ReviewGroup>('difference');
  const [recountLine, setRecountLine] = useState<ReviewLine | null>(null);
  const {data: stocktake} = useGetStocktakeQuery({id: stocktakeId});
  const summaryQuery = useGetStocktakeReviewQuery({id: stocktakeId}, {refetchOnMountOrArgChange: true});
  const linesQuery = useReviewLinePages({id: stocktakeId, group});
  const isCounting = stocktake?.status === 'counting';

  function submitRecount(titleId: string, qty: number) {
    dispatch(countAdded({stocktakeId, titleId, qty, isRecount: true}));
    setRecountLine(null);
  }

  return (
    <Screen
      title={`Review: ${getStocktakeName(params)}`}
      onBack={() => navigation.goBack()}
      actions={stocktake?.status === 'posted' && <Badge label="Posted" tone="success" />}>
      <QueryView query={summaryQuery} relatedQueries={[linesQuery]}>
        {summary => (
          <View className="w-full max-w-[780px] flex-1 gap-3 self-center">
            <View className="flex-row gap-2">
              <StatTile
                label="Missing"
                value={formatMoney(summary.missingValue)}
                color={summary.missingValue > 0 ? 'danger' : undefined}
              />
              <StatTile
                label="Extra"
                value={formatMoney(summary.surplusValue)}
                color={summary.surplusValue > 0 ? 'success' : undefined}
              />
              {!isPhone && <StatTile label="Not counted" value={formatMoney(summary.uncountedValue)} />}
            </View>
            {isPhone && <DetailRow label="Not counted" value={formatMoney(summary.uncountedValue)} />}
            <ChipGroup
              options={REVIEW_GROUPS.filter(value => value !== 'elsewhere' || summary.titleCounts.elsewhere > 0).map(
                value => ({
                  value,
                  label: `${GROUP_WORDING[value].label} ${formatNumber(summary.titleCounts[value])}`,
                }),
              )}
              value={group}
              onChange={setGroup}
            />
            <View className="flex-1 gap-3">
              <PagedList
                query={linesQuery}
                renderRow={line => (
                  <ReviewLineRow line={line} onPress={isCounting ? () => setRecountLine(line) : undefined} />
                )}
                emptyState={<EmptyState icon="check" tone="neutral" title={GROUP_WORDING[group].emptyTitle} />}
              />
            </View>
            {isCounting && (
              <ReviewActions
                stocktakeId={stocktakeId}
                summary={summary}
                onCancelled={() => navigation.popTo('Stocktakes')}
              />
            )}
          </View>
        )}
      </QueryView>
      {recountLine && (
        <KeypadSheet
          title="How many are there now?"
          subtitle={recountLine.title}
          initialValue={recountLine.countedQty ?? 0}
          max={LIMITS.qty}
          submitLabel="Set count"
          onSubmit={qty => submitRecount(recountLine.id, qty)}
          onClose={() => setRecountLine(null)}
        />
      )}
    </Screen>
  );
}
