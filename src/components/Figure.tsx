import {Text, type TextProps} from './Text';

/** The longest value that half a phone's width holds at full size. */
const MAX_FULL_SIZE_LENGTH = 10;

/** A tile's formatted number on one line. A long one is set smaller instead of being truncated. */
export function Figure({value, variant = 'heading', ...props}: TextProps & {value: string}) {
  return (
    <Text
      variant={variant === 'heading' && value.length > MAX_FULL_SIZE_LENGTH ? 'strong' : variant}
      isTabular
      numberOfLines={1}
      adjustsFontSizeToFit
      {...props}>
      {value}
    </Text>
  );
}
