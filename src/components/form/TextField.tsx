import {useState, type Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {useTheme} from '../../theme/ThemeScope';
import {CONTROL_CLASS, FieldFrame, type FieldProps} from './FieldFrame';

/** The keyboard and input assistance for each kind of content. */
const PROPS_BY_KIND = {
  text: {},
  name: {autoCapitalize: 'words'},
  multiline: {multiline: true, textAlignVertical: 'top'},
  email: {inputMode: 'email', autoCapitalize: 'none', autoCorrect: false},
  phone: {inputMode: 'tel'},
  url: {inputMode: 'url', autoCapitalize: 'none', autoCorrect: false},
  integer: {inputMode: 'numeric'},
  decimal: {inputMode: 'decimal'},
  code: {autoCapitalize: 'characters', autoCorrect: false},
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  kind?: keyof typeof PROPS_BY_KIND;
  ref?: Ref<TextInput>;
}

export function TextField({label, hint, error, kind = 'text', ...props}: TextFieldProps) {
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderClass = isFocused ? 'border-focus' : 'border-border';
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        className={`${CONTROL_CLASS} font-regular text-input text-text ${error ? 'border-danger' : restingBorderClass} ${kind === 'multiline' ? 'h-28 py-3' : ''} ${props.readOnly ? 'opacity-60' : ''}`}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...PROPS_BY_KIND[kind]}
        {...props}
      />
    </FieldFrame>
  );
}
