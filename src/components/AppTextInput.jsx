import { TextInput } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { getTextStyle, MAX_FONT_SCALE } from './getTextStyle';

/** An input without a frame. `label` is its accessible name. */
export function AppTextInput({ label, variant = 'body', weight, multiline, style, ...inputProps }) {
  const { colors, colorScheme } = useTheme();
  const { lineHeight, ...fontStyle } = getTextStyle(variant, weight);
  // iOS draws a single-line input's text off centre when it has a lineHeight.
  const lineStyle = multiline ? { lineHeight, textAlignVertical: 'top' } : {};
  return (
    <TextInput
      aria-label={label}
      multiline={multiline}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors['foreground-muted']}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      selectionColor={`${colors.primary}99`}
      style={{ ...fontStyle, ...lineStyle, color: colors.foreground, ...style }}
      {...inputProps}
    />
  );
}
