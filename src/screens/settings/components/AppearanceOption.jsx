import { View } from 'react-native';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { ThemeScope } from '../../../context/ThemeContext';

function ThemePreview({ colorScheme }) {
  return (
    <ThemeScope colorScheme={colorScheme} className="flex-1">
      <View className="flex-1 gap-1.5 bg-track p-2">
        <View className="flex-1 gap-1.5 rounded-small bg-surface p-2">
          <View className="h-1.5 w-2/3 rounded-full bg-foreground" />
          <View className="h-1 rounded-full bg-outline-strong" />
          <View className="h-1 w-3/4 rounded-full bg-outline-strong" />
        </View>
        <View className="h-6 rounded-small bg-surface" />
        <View className="h-3.5 rounded-full bg-primary" />
      </View>
    </ThemeScope>
  );
}

/** A radio button that previews each of `colorSchemes` side by side. */
export function AppearanceOption({ label, colorSchemes, isSelected, onPress }) {
  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      className="flex-1 gap-1.5"
      onPress={onPress}
    >
      <View
        aria-hidden
        className={`rounded-[21px] border-[3px] p-0.5 ${isSelected ? 'border-primary' : 'border-background'}`}
      >
        <View className="h-32 flex-row overflow-hidden rounded-card border border-outline-strong">
          {colorSchemes.map(colorScheme => (
            <ThemePreview key={colorScheme} colorScheme={colorScheme} />
          ))}
        </View>
      </View>
      <AppText
        variant="label"
        weight={isSelected ? 'bold' : 'medium'}
        color={isSelected ? 'primary' : 'foreground'}
        maxFontSizeMultiplier={1.5}
        className="text-center"
      >
        {label}
      </AppText>
    </AppPressable>
  );
}
