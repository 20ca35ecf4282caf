import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import {DateField} from '../../../components/form/DateField';
import {createOptions} from '../../../components/form/SelectField';
import {Sheet} from '../../../components/Sheet';
import {useLayout} from '../../../hooks/useLayout';
import {useShop} from '../../../hooks/useSession';
import {formatRange, getPresetRange, PRESET_LABELS, type DateRange} from '../../../utils/dateRanges';
import {getToday} from '../../../utils/dates';

const PRESET_OPTIONS = createOptions(PRESET_LABELS);
const SHORTCUT_OPTIONS = PRESET_OPTIONS.filter(({value}) => ['today', 'last7Days', 'thisMonth'].includes(value));

interface RangePickerProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

function PresetChips({options, range, onChange}: RangePickerProps & {options: typeof PRESET_OPTIONS}) {
  const today = getToday(useShop().timeZone);
  return options.map(({value, label}) => {
    const presetRange = getPresetRange(value, today);
    return (
      <Chip
        key={value}
        label={label}
        isSelected={presetRange.from === range.from && presetRange.to === range.to}
        onPress={() => onChange(presetRange)}
      />
    );
  });
}

export function RangeChips({range, onChange, onOpenSheet}: RangePickerProps & {onOpenSheet: () => void}) {
  const {isPhone} = useLayout();
  return (
    <>
      <PresetChips options={SHORTCUT_OPTIONS.slice(0, isPhone ? 1 : undefined)} range={range} onChange={onChange} />
      <Chip icon="calendar-blank-outline" label={formatRange(range)} onPress={onOpenSheet} />
    </>
  );
}

export function RangeSheet({range, onChange, onClose}: RangePickerProps & {onClose: () => void}) {
  const [draft, setDraft] = useState(range);

  function applyRange(newRange: DateRange) {
    onClose();
    onChange(newRange);
  }

  return (
    <Sheet
      title="Dates"
      onClose={onClose}
      footer={<Button label="Show these dates" onPress={() => applyRange(draft)} />}>
      <View className="flex-row flex-wrap gap-2">
        <PresetChips options={PRESET_OPTIONS} range={draft} onChange={applyRange} />
      </View>
      <DateField
        label="From"
        value={draft.from}
        onChange={from => setDraft({from, to: draft.to < from ? from : draft.to})}
      />
      <DateField label="To" value={draft.to} onChange={to => setDraft({from: draft.from > to ? to : draft.from, to})} />
    </Sheet>
  );
}
