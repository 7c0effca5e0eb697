import { AppText } from '../../../components/AppText';

/** Text that scales with its drawing and ignores the system text size. */
export function DrawingText({ fontSize, lineHeight = fontSize * 1.25, scale, ...textProps }) {
  return (
    <AppText
      allowFontScaling={false}
      weight="semibold"
      style={{ fontSize: fontSize * scale, lineHeight: lineHeight * scale }}
      {...textProps}
    />
  );
}
