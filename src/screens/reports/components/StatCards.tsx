import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Figure} from '../../../components/Figure';
import type {IconName} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {Text} from '../../../components/Text';
import {useLayout} from '../../../hooks/useLayout';

interface Stat {
  icon: IconName;
  label: string;
  /** Undefined while it loads. */
  value: string | undefined;
  hasFailed?: boolean;
  note?: string;
}

export function StatCards({stats}: {stats: Stat[]}) {
  const {isWide, isPhone, isSingleColumn} = useLayout();
  const fitsOneRow = isWide || (!isPhone && stats.length <= 3);
  const wrappedBasisClass = isSingleColumn ? 'basis-full' : 'basis-2/5';
  return (
    <View className="flex-row flex-wrap gap-3">
      {stats.map(({icon, label, hasFailed, value = hasFailed ? 'Not loaded' : '…', note}) => (
        <Card
          key={label}
          accessible
          aria-label={`${label} ${value}`}
          accessibilityHint={note}
          className={`grow gap-1 ${isPhone ? 'p-3' : 'p-4'} ${fitsOneRow ? 'basis-1/5' : wrappedBasisClass}`}>
          <View className="flex-row items-center gap-2">
            <IconTile icon={icon} tone="primary" size={isPhone ? 28 : 32} />
            <Text variant="overline" color="textSecondary" className="flex-1">
              {label}
            </Text>
          </View>
          <Figure value={value} variant={isPhone ? 'heading' : 'title'} className="mt-1" />
          {note ? (
            <Text variant="footnote" color="textSecondary">
              {note}
            </Text>
          ) : null}
        </Card>
      ))}
    </View>
  );
}
