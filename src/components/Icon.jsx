import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/** A decorative icon. `color` is a palette name or a literal colour. */
export const Icon = memo(function Icon({ icon, size = 18, color = 'foreground' }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={icon} size={size} color={colors[color] ?? color} />
    </View>
  );
});
