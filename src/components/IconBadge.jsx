import { View } from 'react-native';
import { ACCENTS } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { Icon } from './Icon';

const TINT_ALPHA_HEX = '24';

/** `accent` is a key of ACCENTS. */
export function IconBadge({ icon, accent = 'green', size = 42 }) {
  const color = ACCENTS[accent][useTheme().colorScheme];
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.29,
        backgroundColor: color + TINT_ALPHA_HEX,
      }}
    >
      <Icon icon={icon} size={size * 0.48} color={color} />
    </View>
  );
}
