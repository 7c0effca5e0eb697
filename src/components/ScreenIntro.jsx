import { View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { AppText } from './AppText';

/** `action` is a button. It sits beside the title, or below the subtitle where room is short. */
export function ScreenIntro({ title, subtitle, action }) {
  const { hasLargeText, isNarrow } = useLayout();
  const isStacked = hasLargeText || isNarrow;
  return (
    <View>
      <View className="flex-row items-center gap-2">
        <AppText
          role="heading"
          aria-level={2}
          variant="display"
          maxFontSizeMultiplier={1.5}
          className="flex-1"
        >
          {title}
        </AppText>
        {!isStacked && action}
      </View>
      <AppText variant="secondary" color="foreground-secondary">
        {subtitle}
      </AppText>
      {isStacked && action && <View className="items-start pt-2">{action}</View>}
    </View>
  );
}
