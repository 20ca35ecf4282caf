import {memo, useState} from 'react';
import {Pressable, View} from 'react-native';
import {LIMITS} from '#domain/limits';
import {calculateLineTotal} from '#domain/pricing';
import {BookCover} from '../../../components/BookCover';
import {Icon} from '../../../components/Icon';
import {KeypadSheet} from '../../../components/KeypadSheet';
import {Money} from '../../../components/Money';
import {Stepper} from '../../../components/Stepper';
import {Text} from '../../../components/Text';
import {useShopSync} from '../../../context/ShopSyncContext';
import {lineChanged, type BasketLine} from '../../../features/basket/basketSlice';
import {requestBasketChange} from '../../../features/basket/basketThunks';
import {useCatalogue} from '../../../hooks/useCatalogue';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayout} from '../../../hooks/useLayout';
import {useAppDispatch} from '../../../hooks/useStore';

const DISCOUNT_PRESETS = [0, 10, 20, 50];

export const BasketLineRow = memo(function BasketLineRow({line}: {line: BasketLine}) {
  const dispatch = useAppDispatch();
  const {formatMoney} = useFormatters();
  const {hasLargeText} = useLayout();
  const {saleQueue} = useShopSync();
  const title = useCatalogue().index.findById(line.titleId);
  const [openSheet, setOpenSheet] = useState<'qty' | 'discount' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const lineTotal = calculateLineTotal(line);
  const hasDiscount = line.discountPct > 0;
  const discountColor = hasDiscount ? 'success' : 'textSecondary';

  function changeQty(qty: number) {
    closeSheet();
    const lineChange = {id: line.id, qty};
    if (title) dispatch(requestBasketChange({title, unitPrice: line.unitPrice, lineChange}, saleQueue));
    else dispatch(lineChanged(lineChange));
  }

  function changeDiscount(discountPct: number) {
    closeSheet();
    dispatch(lineChanged({id: line.id, discountPct}));
  }

  return (
    <View role="listitem" className="flex-row gap-3 border-b border-border py-3">
      <BookCover book={title ?? line} />
      <View className="flex-1 gap-2">
        {/* Under large text the total may move below the title, so that no word breaks. */}
        <View className={`flex-row justify-end gap-x-3 ${hasLargeText ? 'flex-wrap' : ''}`}>
          <Text variant="bookTitle" numberOfLines={2} className="shrink grow">
            {line.title}
          </Text>
          <Money amount={lineTotal} />
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Stepper
            isRemovable
            label={line.title}
            value={line.qty}
            max={LIMITS.qty}
            onChange={changeQty}
            onPressValue={() => setOpenSheet('qty')}
          />
          <Pressable
            role="button"
            onPress={() => setOpenSheet('discount')}
            className={`min-h-11 flex-row items-center gap-1.5 rounded-control px-2.5 active:opacity-70 ${hasDiscount ? 'bg-successContainer' : 'border border-border'}`}>
            <Icon name="tag-outline" size={16} color={discountColor} />
            <Text variant="label" color={discountColor}>
              {hasDiscount ? `${line.discountPct}% off` : 'Discount'}
            </Text>
          </Pressable>
          {lineTotal !== line.unitPrice && (
            <Text variant="footnote" color="textSecondary" className="ml-auto">
              {formatMoney(line.unitPrice)} each
            </Text>
          )}
        </View>
      </View>
      {openSheet === 'qty' && (
        <KeypadSheet
          title="Quantity"
          subtitle={line.title}
          initialValue={line.qty}
          max={LIMITS.qty}
          submitLabel="Set quantity"
          onSubmit={changeQty}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'discount' && (
        <KeypadSheet
          title="Discount"
          subtitle={line.title}
          initialValue={line.discountPct}
          max={100}
          presets={DISCOUNT_PRESETS}
          formatValue={percent => `${percent}%`}
          submitLabel="Apply discount"
          onSubmit={changeDiscount}
          onClose={closeSheet}
        />
      )}
    </View>
  );
});
