import {Pressable} from 'react-native';
import {useLayout} from '../../hooks/useLayout';
import {useStaff} from '../../hooks/useSession';
import {Avatar} from '../Avatar';
import {Text} from '../Text';

export function CurrentStaffButton({onPress}: {onPress: () => void}) {
  const staff = useStaff();
  const {isPhone} = useLayout();
  return (
    <Pressable
      role="button"
      aria-label={`Signed in as ${staff.name}`}
      accessibilityHint="Switch bookseller or sign out"
      onPress={onPress}
      className="min-h-11 min-w-11 max-w-20 items-center justify-center gap-0.5 active:opacity-70">
      <Avatar name={staff.name} size={isPhone ? 40 : 32} />
      {!isPhone && (
        <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.15}>
          {staff.name.split(' ')[0]}
        </Text>
      )}
    </Pressable>
  );
}
