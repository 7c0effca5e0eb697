import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { GUTTER } from '../constants/theme';
import { useLayout } from '../hooks/useLayout';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

function Chip({ label, leading, isSelected, ...pressableProps }) {
  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      className={`min-h-11 flex-row items-center gap-2 rounded-full border py-1 pr-3.5 ${
        leading ? 'pl-2' : 'pl-3.5'
      } ${isSelected ? 'border-primary bg-primary' : 'border-outline bg-surface'}`}
      {...pressableProps}
    >
      {leading}
      <AppText
        variant="secondary"
        weight="semibold"
        color={isSelected ? 'on-primary' : 'foreground'}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

/**
 * A single choice among `options`, each `{ value, label, leading }`. The row scrolls, includes the
 * screen gutter, and keeps the selected chip in view.
 */
export function ChipGroup({ label, options, value, onChange }) {
  const { contentWidth } = useLayout();
  const scrollViewRef = useRef(null);
  const layoutsByValueRef = useRef(new Map());

  const centreSelectedChip = useCallback(() => {
    const layout = layoutsByValueRef.current.get(value);
    if (layout) {
      const offset = layout.x - GUTTER - (contentWidth - layout.width) / 2;
      scrollViewRef.current?.scrollTo({ x: Math.max(0, offset) });
    }
  }, [contentWidth, value]);

  useEffect(centreSelectedChip, [centreSelectedChip]);

  function handleChipLayout(chipValue, event) {
    layoutsByValueRef.current.set(chipValue, event.nativeEvent.layout);
    if (chipValue === value) {
      centreSelectedChip();
    }
  }

  return (
    <View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      >
        <View role="radiogroup" aria-label={label} className="flex-row gap-1.5 px-4">
          {options.map(option => (
            <Chip
              key={option.value}
              label={option.label}
              leading={option.leading}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
              onLayout={event => handleChipLayout(option.value, event)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
