import {View} from 'react-native';
import {TONES, type Tone} from '../theme/tones';
import {Icon, type IconName} from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({icon, tone = 'neutral', size = 40}: IconTileProps) {
  const {backgroundClass, color} = TONES[tone];
  return (
    <View
      className={`items-center justify-center ${backgroundClass}`}
      style={{width: size, height: size, borderRadius: size * 0.3}}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}
