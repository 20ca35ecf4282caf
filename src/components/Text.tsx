import {Text as NativeText, type TextProps as NativeTextProps, type TextStyle} from 'react-native';
import {useTheme, type ColorToken} from '../theme/ThemeScope';

const VARIANT_CLASSES = {
  caption: 'font-semibold text-12',
  overline: 'font-semibold text-12 uppercase tracking-wider',
  footnote: 'font-regular text-13',
  label: 'font-semibold text-13',
  body: 'font-regular text-15',
  bodyMedium: 'font-medium text-15',
  bodyStrong: 'font-semibold text-15',
  strong: 'font-semibold text-16',
  action: 'font-semibold text-20',
  heading: 'font-bold text-20',
  title: 'font-bold text-24',
  amount: 'font-bold text-32',
  display: 'font-bold text-64',
  bookTitle: 'font-book text-16',
  bookHeading: 'font-book text-24',
};

const TABULAR_STYLE: TextStyle = {fontVariant: ['tabular-nums']};

export type TextVariant = keyof typeof VARIANT_CLASSES;

/** Large variants scale less, so that an amount or a long word stays on one line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  action: 1.6,
  heading: 1.6,
  title: 1.4,
  bookHeading: 1.4,
  amount: 1.4,
  display: 1.15,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Gives all digits one width, for amounts and quantities. */
  isTabular?: boolean;
}

export function Text({variant = 'body', color = 'text', isTabular, className = '', style, ...props}: TextProps) {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[{color: colors[color]}, isTabular && TABULAR_STYLE, style]}
      {...props}
    />
  );
}
