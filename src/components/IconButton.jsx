import { SHADOWS } from '../constants/theme';
import { AppPressable } from './AppPressable';
import { Icon } from './Icon';

const VARIANTS = {
  plain: { className: '' },
  raised: { className: 'bg-surface', style: SHADOWS.card },
};

/** `label` is the accessible name. */
export function IconButton({
  label,
  icon,
  variant = 'plain',
  size = 21,
  color = 'foreground',
  disabled,
  onPress,
}) {
  const appearance = VARIANTS[variant];
  return (
    <AppPressable
      aria-label={label}
      disabled={disabled}
      className={`h-11 w-11 items-center justify-center rounded-full ${appearance.className}`}
      style={appearance.style}
      onPress={onPress}
    >
      <Icon icon={icon} size={size} color={disabled ? 'outline-strong' : color} />
    </AppPressable>
  );
}
