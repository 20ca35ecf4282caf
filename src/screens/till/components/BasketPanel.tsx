import {useRef, useState} from 'react';
import {FlatList, View, type ListRenderItem} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {EmptyState} from '../../../components/EmptyState';
import {Text} from '../../../components/Text';
import {selectItemCount} from '../../../features/basket/basketSelectors';
import {basketCleared, type BasketLine} from '../../../features/basket/basketSlice';
import {useLayout} from '../../../hooks/useLayout';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {formatCount} from '../../../utils/text';
import {BasketCustomer} from './BasketCustomer';
import {BasketFooter} from './BasketFooter';
import {BasketLineRow} from './BasketLineRow';

const renderLine: ListRenderItem<BasketLine> = ({item}) => <BasketLineRow line={item} />;

export function BasketPanel({onBack}: {onBack?: () => void}) {
  const dispatch = useAppDispatch();
  const {isWide} = useLayout();
  const lines = useAppSelector(state => state.basket.lines);
  const itemCount = useAppSelector(selectItemCount);
  const listRef = useRef<FlatList<BasketLine>>(null);
  const shownLineCountRef = useRef(lines.length);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  function scrollToAddedLine() {
    if (lines.length > shownLineCountRef.current) listRef.current?.scrollToEnd();
    shownLineCountRef.current = lines.length;
  }

  return (
    <View role="region" aria-label="Basket" className={`flex-1 gap-2 pb-5 pt-4 ${isWide ? 'px-6' : 'px-4'}`}>
      <View className="min-h-12 flex-row flex-wrap content-center items-center gap-x-3">
        {onBack && (
          <Button variant="ghost" className="-mx-3" isIconOnly icon="chevron-left" label="Back" onPress={onBack} />
        )}
        <Text role="heading" variant="heading">
          Basket
        </Text>
        {itemCount > 0 && <Badge tone="primary" label={formatCount(itemCount, 'item')} />}
        {itemCount > 0 && (
          <Button variant="ghost" className="-mr-4 ml-auto" label="Clear" onPress={() => setIsConfirmingClear(true)} />
        )}
      </View>
      <BasketCustomer />
      <FlatList
        ref={listRef}
        data={lines}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow"
        onContentSizeChange={scrollToAddedLine}
        renderItem={renderLine}
        ListEmptyComponent={
          <EmptyState
            icon="basket-outline"
            tone="neutral"
            title="The basket is empty"
            message="Scan a book or tap a title."
          />
        }
      />
      <BasketFooter />
      {isConfirmingClear && (
        <ConfirmSheet
          isDestructive
          title="Clear the basket?"
          message={`This removes ${formatCount(itemCount, 'item')}.`}
          confirmLabel="Clear basket"
          onConfirm={() => dispatch(basketCleared())}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </View>
  );
}
