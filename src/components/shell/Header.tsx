import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useLayout} from '../../hooks/useLayout';
import {Button} from '../Button';
import {Text} from '../Text';

interface HeaderProps {
  title: string;
  onBack?: () => void;
  children?: ReactNode;
}

/** `children` move to a second row when they and the whole title do not fit in one. */
export function Header({title, onBack, children}: HeaderProps) {
  const {isPhone} = useLayout();
  return (
    <View className="min-h-12 flex-row flex-wrap content-center items-center justify-end gap-1.5">
      <View className="shrink grow flex-row items-center gap-2.5">
        {onBack ? (
          <Button
            variant="ghost"
            className="-ml-3 -mr-2"
            isIconOnly
            icon="chevron-left"
            label="Back"
            onPress={onBack}
          />
        ) : (
          <View className="h-5 w-1 rounded-full bg-focus" />
        )}
        <Text role="heading" variant={isPhone ? 'heading' : 'title'} numberOfLines={2} className="shrink">
          {title}
        </Text>
      </View>
      <View className={`shrink flex-row flex-wrap items-center justify-end ${isPhone ? 'gap-1.5' : 'gap-2'}`}>
        {children}
      </View>
    </View>
  );
}
