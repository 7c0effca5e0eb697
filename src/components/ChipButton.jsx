import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A compact button for an action inside the content, as wide as its label. */
export function ChipButton({ label, icon, onPress }) {
  return (
    <AppPressable
      className="min-h-11 max-w-full flex-row items-center gap-2 self-start rounded-sheet bg-primary-container px-3.5 py-1"
      onPress={onPress}
    >
      <Icon icon={icon} size={15} color="primary" />
      <AppText variant="secondary" weight="semibold" color="primary" className="shrink">
        {label}
      </AppText>
    </AppPressable>
  );
}
