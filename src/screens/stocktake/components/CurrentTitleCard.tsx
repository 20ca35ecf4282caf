import {useState} from 'react';
import {View} from 'react-native';
import {LIMITS} from '#domain/limits';
import {Banner} from '../../../components/Banner';
import {BookCover} from '../../../components/BookCover';
import {Card} from '../../../components/Card';
import {KeypadSheet} from '../../../components/KeypadSheet';
import {ListRow} from '../../../components/ListRow';
import {Stepper} from '../../../components/Stepper';
import {applyCounts, countAdded} from '../../../features/stocktake/stocktakeSlice';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import type {CountedTitle} from '../../../services/api';
import {usePendingCounts} from '../usePendingCounts';

export type CurrentTitle = Omit<CountedTitle, 'countedQty'>;

interface CurrentTitleCardProps {
  stocktakeId: string;
  location: string;
  title: CurrentTitle;
  /** The title's count in the list of counted titles, if it is there. */
  listedQty: number | undefined;
}

export function CurrentTitleCard({stocktakeId, location, title, listedQty = 0}: CurrentTitleCardProps) {
  const dispatch = useAppDispatch();
  const [isRecounting, setIsRecounting] = useState(false);
  const sentQty = useAppSelector(({stocktake: {lastTotal}}) =>
    lastTotal?.stocktakeId === stocktakeId && lastTotal.titleId === title.id ? lastTotal.countedQty : listedQty,
  );
  const pendingCounts = usePendingCounts(stocktakeId).filter(count => count.titleId === title.id);
  const countedQty = applyCounts(sentQty, pendingCounts);
  const addCount = (qty: number, isRecount: boolean) =>
    dispatch(countAdded({stocktakeId, titleId: title.id, qty, isRecount}));

  function submitRecount(qty: number) {
    addCount(qty, true);
    setIsRecounting(false);
  }

  return (
    <Card>
      <ListRow
        title={title.title}
        titleVariant="bookTitle"
        subtitle={title.author}
        leading={<BookCover book={title} />}
        trailing={
          <Stepper
            label={title.title}
            value={countedQty}
            onChange={value => addCount(value - countedQty, false)}
            onPressValue={() => setIsRecounting(true)}
          />
        }
      />
      {location !== '' && title.location !== location && (
        <View className="px-3 pb-3">
          <Banner
            tone="warning"
            message={`Belongs in ${title.location || 'no location'}, so this count won’t change its stock.`}
          />
        </View>
      )}
      {isRecounting && (
        <KeypadSheet
          title="How many are there now?"
          subtitle="This replaces the counts from every device."
          initialValue={countedQty}
          max={LIMITS.qty}
          submitLabel="Set count"
          onSubmit={submitRecount}
          onClose={() => setIsRecounting(false)}
        />
      )}
    </Card>
  );
}
