import {View} from 'react-native';
import {getInitials} from '../utils/text';
import {Text} from './Text';

export function Avatar({name, size = 44}: {name: string; size?: number}) {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-primaryContainer"
      style={{width: size, height: size}}>
      <Text variant={size > 56 ? 'title' : 'bodyStrong'} color="primaryText" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
