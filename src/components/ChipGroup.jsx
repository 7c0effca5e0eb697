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

/** A single choice among `options`, each `{ value, label, leading }`. The chips wrap. */
export function ChipGroup({
  label,
  options,
  value,
  className = 'flex-wrap',
  onChange,
  onChipLayout,
}) {
  return (
    <View role="radiogroup" aria-label={label} className={`flex-row gap-1.5 ${className}`}>
      {options.map(option => (
        <Chip
          key={option.label}
          label={option.label}
          leading={option.leading}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={event => onChipLayout?.(option.value, event.nativeEvent.layout)}
        />
      ))}
    </View>
  );
}

/** A ChipGroup on one line that scrolls, includes the screen gutter and follows the selection. */
export function ScrollingChipGroup(props) {
  const { contentWidth } = useLayout();
  const scrollViewRef = useRef(null);
  const layoutsByValueRef = useRef(new Map());

  const centreChip = useCallback(
    ({ x, width }) =>
      scrollViewRef.current?.scrollTo({ x: Math.max(0, x - GUTTER - (contentWidth - width) / 2) }),
    [contentWidth],
  );

  function handleChipLayout(value, layout) {
    layoutsByValueRef.current.set(value, layout);
    if (value === props.value) {
      centreChip(layout);
    }
  }

  useEffect(() => {
    const layout = layoutsByValueRef.current.get(props.value);
    if (layout) {
      centreChip(layout);
    }
  }, [centreChip, props.value]);

  return (
    <View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      >
        <ChipGroup {...props} className="px-4" onChipLayout={handleChipLayout} />
      </ScrollView>
    </View>
  );
}
