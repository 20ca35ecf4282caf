import type {ReactNode} from 'react';
import {KeyboardAvoidingView, Pressable, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLayout} from '../hooks/useLayout';
import {ThemeScope, useTheme} from '../theme/ThemeScope';
import {Button} from './Button';
import {SheetLayer} from './SheetLayer';
import {Text} from './Text';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Without it, the sheet cannot be dismissed. */
  onClose?: () => void;
  /** Stays visible below the content. */
  footer?: ReactNode;
  /** Gives `children` a fixed height instead of a ScrollView, for content that is itself a list. */
  hasList?: boolean;
  children?: ReactNode;
}

/** A short task over the current screen, open while it is mounted: a bottom sheet on a phone, a dialog on a tablet. */
export function Sheet({title, subtitle, onClose, footer, hasList, children}: SheetProps) {
  const {scheme} = useTheme();
  const {isPhone} = useLayout();
  const insets = useSafeAreaInsets();
  return (
    <SheetLayer onRequestClose={() => onClose?.()}>
      <ThemeScope scheme={scheme} className="flex-1">
        <Pressable aria-hidden focusable={false} onPress={onClose} className="absolute inset-0 bg-scrim" />
        <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" className="flex-1">
          <View
            pointerEvents="box-none"
            className={`flex-1 items-center ${isPhone ? 'justify-end' : 'justify-center pb-6'}`}
            style={{paddingTop: insets.top + 16}}>
            <View
              className={`w-full max-w-[480px] shrink bg-surface ${isPhone ? 'rounded-t-card' : 'rounded-card'} ${hasList ? 'h-[620px]' : ''}`}
              style={{paddingBottom: (isPhone ? insets.bottom : 0) + 20}}>
              <View className="min-h-[68px] flex-row items-center gap-2 pb-2 pl-5 pr-2 pt-4">
                <View className="flex-1">
                  <Text role="heading" variant="heading" numberOfLines={2}>
                    {title}
                  </Text>
                  {subtitle ? (
                    <Text color="textSecondary" numberOfLines={2}>
                      {subtitle}
                    </Text>
                  ) : null}
                </View>
                {onClose && <Button variant="ghost" isIconOnly icon="close" label="Close" onPress={onClose} />}
              </View>
              {hasList ? (
                <View className="flex-1 gap-3 px-5 pt-1">{children}</View>
              ) : (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  className="grow-0"
                  contentContainerClassName="gap-4 px-5 pt-1">
                  {children}
                </ScrollView>
              )}
              {footer && <View className="gap-2 px-5 pt-5">{footer}</View>}
            </View>
          </View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </SheetLayer>
  );
}
