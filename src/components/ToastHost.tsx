import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {toastHidden} from '../features/toast/toastSlice';
import {useLayout} from '../hooks/useLayout';
import {useAppDispatch, useAppSelector} from '../hooks/useStore';
import {ThemeScope} from '../theme/ThemeScope';
import {Icon} from './Icon';
import {Text} from './Text';

const SUCCESS_DURATION_MS = 2500;
const PROBLEM_DURATION_MS = 6000;

export function ToastHost() {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.toast);
  const insets = useSafeAreaInsets();
  const {isWide, isPhone} = useLayout();
  const narrowPositionClass = isPhone ? 'left-4' : 'left-4 items-center';

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => dispatch(toastHidden()),
      toast.tone === 'success' ? SUCCESS_DURATION_MS : PROBLEM_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, dispatch]);

  if (!toast) return null;
  // In a wide layout, the bottom left is the only corner without a screen's buttons.
  return (
    <View
      pointerEvents="none"
      className={`absolute right-4 ${isWide ? 'left-28 items-start' : narrowPositionClass}`}
      style={isWide ? {bottom: insets.bottom + 24} : {top: insets.top + 16}}>
      <Animated.View entering={FadeIn.duration(160)}>
        <ThemeScope
          scheme="dark"
          className="max-w-[480px] flex-row items-center gap-2.5 rounded-control border border-textSecondary bg-surfaceElevated px-4 py-3">
          <Icon name={toast.tone === 'success' ? 'check-circle' : 'alert-circle'} color={toast.tone} />
          <Text role="status" variant="bodyMedium" className="shrink">
            {toast.message}
          </Text>
        </ThemeScope>
      </Animated.View>
    </View>
  );
}
