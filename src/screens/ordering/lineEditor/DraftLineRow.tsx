import {useState} from 'react';
import {Pressable, View} from 'react-native';
import {LIMITS} from '#domain/limits';
import {Badge, type StatusBadge} from '../../../components/Badge';
import {BookCover} from '../../../components/BookCover';
import {Icon} from '../../../components/Icon';
import {KeypadSheet} from '../../../components/KeypadSheet';
import {Stepper} from '../../../components/Stepper';
import {SwipeToRemove} from '../../../components/SwipeToRemove';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayout} from '../../../hooks/useLayout';
import type {DraftLine} from './draftLines';
import type {Draft} from './useDraftLines';

export interface LineDescription {
  subtitle: string;
  badges: (StatusBadge | false)[];
}

interface DraftLineRowProps extends LineDescription {
  line: DraftLine;
  unitCost: number;
  onChange: Draft['changeLine'];
}

export function DraftLineRow({line, unitCost, subtitle, badges, onChange}: DraftLineRowProps) {
  const {isPhone} = useLayout();
  const {formatMoney} = useFormatters();
  const [editedField, setEditedField] = useState<'qty' | 'unitCost' | null>(null);
  const titleText = line.title.title;
  const isRemovable = line.outstandingQty === undefined;
  const keypadProps = {subtitle: titleText, submitLabel: 'Done', onClose: () => setEditedField(null)};

  function submitChanges(changes: Partial<DraftLine>) {
    setEditedField(null);
    onChange(line.id, changes);
  }

  return (
    <SwipeToRemove onRemove={isRemovable ? () => onChange(line.id, {qty: 0}) : undefined}>
      <View className={`gap-2 px-4 py-3 ${isPhone ? '' : 'flex-row items-center'}`}>
        <View className={`flex-row items-center gap-3 ${isPhone ? '' : 'flex-1'}`}>
          <BookCover book={line.title} width={36} />
          <View className="flex-1 gap-0.5">
            <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
              <Text variant="bookTitle" numberOfLines={2} className="shrink">
                {titleText}
              </Text>
              {badges.map(badge => badge && <Badge key={badge.label} {...badge} />)}
            </View>
            <Text variant="footnote" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </Text>
          </View>
        </View>
        <View className={`flex-row items-center justify-end gap-2 ${isPhone ? 'flex-wrap' : ''}`}>
          <Pressable
            role="button"
            aria-label={`Cost of ${titleText}: ${formatMoney(unitCost)}`}
            onPress={() => setEditedField('unitCost')}
            className={`min-h-11 flex-row items-center gap-1.5 active:opacity-60 ${isPhone ? 'grow pl-12' : 'px-3'}`}>
            <Text color="textSecondary" isTabular>
              {formatMoney(unitCost)} each
            </Text>
            <Icon name="pencil-outline" size={16} color="textSecondary" />
          </Pressable>
          <Stepper
            label={titleText}
            value={line.qty}
            max={LIMITS.qty}
            isRemovable={isRemovable}
            onChange={qty => onChange(line.id, {qty})}
            onPressValue={() => setEditedField('qty')}
          />
        </View>
      </View>
      {editedField === 'qty' && (
        <KeypadSheet
          {...keypadProps}
          title="Copies"
          initialValue={line.qty}
          max={LIMITS.qty}
          presets={line.outstandingQty ? [line.outstandingQty] : undefined}
          onSubmit={qty => submitChanges({qty})}
        />
      )}
      {editedField === 'unitCost' && (
        <KeypadSheet
          {...keypadProps}
          title="Cost of one copy"
          initialValue={unitCost}
          max={LIMITS.amount}
          formatValue={formatMoney}
          onSubmit={cost => submitChanges({unitCost: cost})}
        />
      )}
    </SwipeToRemove>
  );
}
