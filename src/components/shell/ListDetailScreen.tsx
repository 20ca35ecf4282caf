import {useFocusEffect} from '@react-navigation/native';
import {useCallback, type ReactNode} from 'react';
import {BackHandler, View} from 'react-native';
import {useLayout} from '../../hooks/useLayout';
import {Header} from './Header';
import {Pane} from './Pane';
import {Screen, type ScreenProps} from './Screen';

interface ListDetailScreenProps extends Pick<ScreenProps, 'title' | 'actions' | 'onBack' | 'children'> {
  /** The selected item's detail, or null. It provides its own ScrollView, with `DETAIL_CONTENT_CLASS`. */
  detail: ReactNode;
  /** Fills the detail pane while nothing is selected. */
  placeholder: ReactNode;
  onCloseDetail: () => void;
}

export const DETAIL_CONTENT_CLASS = 'gap-4 p-6';

/** A list with its detail beside it, or over it where both do not fit. The list stays mounted either way. */
export function ListDetailScreen({detail, placeholder, onCloseDetail, ...screenProps}: ListDetailScreenProps) {
  const {isWide} = useLayout();
  const isDetailCovering = !isWide && Boolean(detail);

  useFocusEffect(
    useCallback(() => {
      if (!isDetailCovering) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onCloseDetail();
        return true;
      });
      return () => subscription.remove();
    }, [isDetailCovering, onCloseDetail]),
  );

  return (
    <View className="flex-1 flex-row">
      <View aria-hidden={isDetailCovering} className="flex-1">
        <Screen {...screenProps} />
      </View>
      {(isWide || isDetailCovering) && (
        <Pane className={`bg-surface ${isWide ? 'w-[37%] border-l border-border' : 'absolute inset-0'}`}>
          {isDetailCovering && (
            <View className="px-6 pt-4">
              <Header title={screenProps.title} onBack={onCloseDetail} />
            </View>
          )}
          {detail || placeholder}
        </Pane>
      )}
    </View>
  );
}
