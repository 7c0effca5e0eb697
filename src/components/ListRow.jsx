import { View } from 'react-native';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Chevron } from './Chevron';
import { Icon } from './Icon';

/**
 * A row of a ListGroup. It starts with `icon` or any `leading` element. With `onPress` it is a
 * button and ends with a chevron, unless `trailing` is given.
 */
export function ListRow({
  label,
  description,
  value,
  icon,
  leading,
  color,
  onPress,
  trailing = onPress && <Chevron />,
  ...containerProps
}) {
  const Container = onPress ? AppPressable : View;
  return (
    <Container
      className="min-h-[52px] flex-row items-center gap-3 px-4 py-1"
      onPress={onPress}
      {...containerProps}
    >
      {icon ? <Icon icon={icon} size={19} color={color} /> : leading}
      <View className="flex-1 py-2">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText variant="label" color={color} className="shrink">
            {label}
          </AppText>
          {value && (
            <AppText variant="secondary" color="foreground-secondary" className="shrink">
              {value}
            </AppText>
          )}
        </View>
        {description && (
          <AppText variant="secondary" color="foreground-muted">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </Container>
  );
}
