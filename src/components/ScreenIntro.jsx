import { View } from 'react-native';
import { AppText } from './AppText';

export function ScreenIntro({ title, subtitle }) {
  return (
    <View>
      <AppText role="heading" aria-level={2} variant="display" maxFontSizeMultiplier={1.5}>
        {title}
      </AppText>
      <AppText variant="secondary" color="foreground-secondary">
        {subtitle}
      </AppText>
    </View>
  );
}
