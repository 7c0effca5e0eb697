import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { Icon } from './Icon';

/** Marks a row or card that opens another screen. */
export function Chevron({ color = 'foreground-muted' }) {
  return <Icon icon={faChevronRight} size={14} color={color} />;
}
