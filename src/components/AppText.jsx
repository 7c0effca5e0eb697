import { Text } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { getTextStyle, MAX_FONT_SCALE } from './getTextStyle';

/** `variant` is a key of TEXT_VARIANTS. `color` is a palette name or a literal colour. */
export function AppText({ variant = 'body', weight, color = 'foreground', style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={{ ...getTextStyle(variant, weight), color: colors[color] ?? color, ...style }}
      {...textProps}
    />
  );
}
