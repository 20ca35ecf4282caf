import {useState, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {LIMITS} from '#domain/limits';
import {useTheme} from '../theme/ThemeScope';
import {Button} from './Button';
import {Icon} from './Icon';

interface SearchFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  /** Shown while the field is empty, such as a scan button. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function SearchField({trailing, className = '', ...props}: SearchFieldProps) {
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={`min-h-[52px] flex-row items-center gap-2.5 rounded-control border bg-surface pl-4 ${isFocused ? 'border-focus' : 'border-border'} ${className}`}>
      <Icon name="magnify" size={22} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={LIMITS.queryLength}
        placeholderTextColor={colors.textSecondary}
        className="min-h-12 flex-1 font-regular text-input text-text"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...props}
      />
      {props.value === '' ? (
        trailing
      ) : (
        <Button
          variant="ghost"
          isIconOnly
          icon="close-circle"
          label="Clear search"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
