import {ActivityIndicator, Pressable, View} from 'react-native';
import {useTheme, type ColorToken} from '../theme/ThemeScope';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

const VARIANTS = {
  primary: {className: 'bg-primary', color: 'onPrimary'},
  secondary: {className: 'border border-border bg-surface', color: 'text'},
  tinted: {className: 'bg-primaryContainer', color: 'primaryText'},
  danger: {className: 'bg-dangerContainer', color: 'danger'},
  ghost: {className: '', color: 'textSecondary'},
} satisfies Record<string, {className: string; color: ColorToken}>;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  /** `large` is for a screen's main action. */
  size?: 'regular' | 'large';
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows only `icon`; `label` remains the accessible name. */
  isIconOnly?: boolean;
  isLoading?: boolean;
  /** For a reason that is evident on screen. Otherwise use `disabledReason`. */
  isDisabled?: boolean;
  /** Disables the button and is shown under it. */
  disabledReason?: string;
  /** Positions the button, for example `flex-1`. */
  className?: string;
}

export function Button(props: ButtonProps) {
  const {
    label,
    onPress,
    variant = 'primary',
    size = 'regular',
    icon,
    trailingIcon,
    isIconOnly,
    isLoading,
    disabledReason,
  } = props;
  const {colors} = useTheme();
  const {className: variantClass, color} = VARIANTS[variant];
  const isDisabled = Boolean(props.isDisabled || disabledReason);
  const isProminent = size === 'large' && variant === 'primary';
  const sizeClass = size === 'large' ? 'min-h-[60px] rounded-card' : 'min-h-12 rounded-control';
  return (
    <View className={`max-w-full gap-1 ${props.className ?? ''}`}>
      <Pressable
        role="button"
        aria-label={label}
        aria-busy={isLoading}
        accessibilityHint={disabledReason}
        disabled={isDisabled || isLoading}
        onPress={() => onPress()}
        className={`flex-row items-center justify-center gap-2 py-1 active:opacity-70 ${isIconOnly ? 'min-w-12' : 'px-4'} ${sizeClass} ${variantClass} ${isDisabled ? 'opacity-40' : ''}`}>
        {isLoading ? (
          <ActivityIndicator color={colors[color]} />
        ) : (
          icon && <Icon name={icon} color={color} size={isIconOnly ? 22 : 20} />
        )}
        {!isIconOnly && (
          <Text variant={isProminent ? 'action' : 'bodyStrong'} color={color} className="shrink text-center">
            {label}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} color={color} />}
      </Pressable>
      {disabledReason && !isIconOnly ? (
        <Text variant="footnote" color="textSecondary" className="text-center">
          {disabledReason}
        </Text>
      ) : null}
    </View>
  );
}
