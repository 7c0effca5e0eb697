import { FONT_FAMILIES, TEXT_VARIANTS } from '../constants/theme';

export const MAX_FONT_SCALE = 2;

export function getTextStyle(variant, weight = TEXT_VARIANTS[variant].weight) {
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  return { fontFamily: FONT_FAMILIES[weight], fontSize, lineHeight };
}
