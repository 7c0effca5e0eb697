import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

function getMultiplier({ allowFontScaling = true, maxFontSizeMultiplier }, fontScale) {
  if (!allowFontScaling) {
    return 1;
  }
  return maxFontSizeMultiplier >= 1 ? Math.min(fontScale, maxFontSizeMultiplier) : fontScale;
}

function scaleTextProps(props, fontScale) {
  const multiplier = getMultiplier(props, fontScale);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style);
  const scaledStyle = {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/**
 * Emulates the system text size; call it before the first render. react-native-web fixes
 * `fontScale` at 1 and drops the scaling props before they reach the DOM, so the render
 * functions of its two text components are wrapped.
 */
export function applyFontScale(fontScale) {
  for (const component of [Text, TextInput]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }

  function updateDimensions() {
    Dimensions.get('window').fontScale = fontScale;
    Dimensions.get('screen').fontScale = fontScale;
  }

  updateDimensions();
  Dimensions.addEventListener('change', updateDimensions);
}
