import {Pressable, View} from 'react-native';
import {TENDER_LABELS, type SaleTender} from '#domain/sales';
import {Icon, type IconName} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useLayout} from '../../../hooks/useLayout';

export type PaymentMethod = SaleTender | 'split';

const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  card: 'credit-card-outline',
  cash: 'cash',
  account: 'account-credit-card-outline',
  voucher: 'ticket-confirmation-outline',
  split: 'call-split',
};

interface MethodTilesProps {
  methods: readonly PaymentMethod[];
  selectedMethod?: PaymentMethod;
  isDisabled: (method: PaymentMethod) => boolean;
  /** Precedes each tile's accessible name. */
  labelPrefix?: string;
  onSelect: (method: PaymentMethod) => void;
}

export function MethodTiles({methods, selectedMethod, isDisabled, labelPrefix = '', onSelect}: MethodTilesProps) {
  const {isPhone} = useLayout();
  return (
    <View className={`flex-row ${isPhone ? 'gap-1.5' : 'gap-3'}`}>
      {methods.map(method => {
        const isSelected = method === selectedMethod;
        const color = isSelected ? 'primaryText' : 'text';
        const label = method === 'split' ? 'Split' : TENDER_LABELS[method];
        return (
          <Pressable
            key={method}
            role="button"
            aria-label={labelPrefix + label}
            aria-selected={isSelected}
            disabled={isDisabled(method)}
            onPress={() => onSelect(method)}
            className={`flex-1 items-center justify-center gap-1 py-2 active:opacity-70 ${isPhone ? 'min-h-16 rounded-control' : 'min-h-[88px] rounded-card'} ${isSelected ? 'border-2 border-focus bg-primaryContainer' : 'border border-border bg-surface'} ${isDisabled(method) ? 'opacity-40' : ''}`}>
            <Icon name={METHOD_ICONS[method]} size={isPhone ? 22 : 28} color={color} />
            <Text variant={isPhone ? 'label' : 'bodyStrong'} color={color} numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
