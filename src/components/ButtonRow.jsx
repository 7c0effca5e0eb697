import { Children } from 'react';
import { View } from 'react-native';
import { useLayout } from '../hooks/useLayout';

/** Gives its buttons equal widths, or stacks them when text is large. */
export function ButtonRow({ children }) {
  const { hasLargeText, isWide } = useLayout();
  if (hasLargeText && !isWide) {
    return <View className="gap-2">{children}</View>;
  }
  return (
    <View className="flex-row gap-3">
      {Children.map(children, button => button && <View className="flex-1">{button}</View>)}
    </View>
  );
}
