import { useLayout } from '../hooks/useLayout';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

const VARIANTS = {
  primary: { className: 'min-h-[52px] bg-primary', color: 'on-primary' },
  secondary: { className: 'min-h-[52px] bg-primary-container', color: 'primary' },
  destructive: { className: 'min-h-[52px] bg-error-container', color: 'error' },
  disabled: { className: 'min-h-[52px] bg-outline', color: 'foreground-muted' },
  plain: { className: 'min-h-11 bg-surface/0', color: 'primary' },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  disabled,
  className = '',
  ...pressableProps
}) {
  const { isNarrow } = useLayout();
  const appearance = VARIANTS[disabled ? 'disabled' : variant];
  return (
    <AppPressable
      disabled={disabled}
      className={`flex-row items-center justify-center gap-2 rounded-sheet px-3 py-2 ${appearance.className} ${className}`}
      {...pressableProps}
    >
      {icon && !isNarrow && <Icon icon={icon} size={17} color={appearance.color} />}
      <AppText
        variant="title"
        weight="semibold"
        color={appearance.color}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </AppPressable>
  );
}
