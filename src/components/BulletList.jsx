import { View } from 'react-native';
import { AppText } from './AppText';

/** `textProps` go to each item's AppText. */
export function BulletList({ items, variant = 'label', ...textProps }) {
  return (
    <View role="list" className="gap-1.5">
      {items.map((item, index) => (
        <View key={index} role="listitem" className="flex-row gap-2.5">
          <AppText aria-hidden variant={variant} weight="bold" color="primary">
            •
          </AppText>
          <AppText variant={variant} weight="regular" className="flex-1" {...textProps}>
            {item}
          </AppText>
        </View>
      ))}
    </View>
  );
}
