import {View} from 'react-native';
import {Text} from '../../../components/Text';

const STEPS = ['file', 'columns', 'preview', 'import', 'done'] as const;
export type ImportStep = (typeof STEPS)[number];

const LABELS = ['File', 'Columns', 'Preview', 'Import'];

export function StepIndicator({step}: {step: ImportStep}) {
  const currentIndex = STEPS.indexOf(step);
  const accessibleName = step === 'done' ? 'All steps done' : `Step ${currentIndex + 1} of ${LABELS.length}`;
  return (
    <View accessible aria-label={accessibleName} className="flex-row gap-2">
      {LABELS.map((label, index) => (
        <View key={label} className="flex-1 gap-1.5">
          <View className={`h-1 rounded-full ${index <= currentIndex ? 'bg-focus' : 'bg-border'}`} />
          <Text variant="label" color={index === currentIndex ? 'primaryText' : 'textSecondary'} numberOfLines={1}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
