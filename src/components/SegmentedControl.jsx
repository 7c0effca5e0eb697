import { View } from 'react-native';
import { SHADOWS } from '../constants/theme';
import { useLayout } from '../hooks/useLayout';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

function Segment({ label, icon, isSelected, onPress }) {
  const { hasLargeText } = useLayout();
  const color = isSelected ? 'primary' : 'foreground-secondary';
  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      className="min-h-11 shrink grow flex-row items-center justify-center gap-1.5 px-3 py-1"
      onPress={onPress}
    >
      {isSelected && (
        <View className="absolute inset-[3px] rounded-full bg-surface" style={SHADOWS.card} />
      )}
      {icon && !hasLargeText && <Icon icon={icon} size={14} color={color} />}
      <AppText variant="secondary" weight="semibold" color={color} maxFontSizeMultiplier={1.6}>
        {label}
      </AppText>
    </AppPressable>
  );
}

/** A single choice among two or three `options`, each `{ value, label, icon }`. */
export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-full bg-track">
      {options.map(option => (
        <Segment
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
