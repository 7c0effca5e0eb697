import { View } from 'react-native';
import { SHADOWS } from '../constants/theme';
import { AppPressable } from './AppPressable';

const VARIANTS = {
  regular: { className: 'rounded-card bg-surface', style: SHADOWS.card },
  large: { className: 'rounded-large bg-surface', style: SHADOWS.card },
  tinted: { className: 'rounded-card bg-primary-container' },
};

/** A rounded surface. With `onPress` it is a button. */
export function Card({ variant = 'regular', className = '', style, ...props }) {
  const Container = props.onPress ? AppPressable : View;
  const appearance = VARIANTS[variant];
  return (
    <Container
      className={`${appearance.className} ${className}`}
      style={{ ...appearance.style, ...style }}
      {...props}
    />
  );
}
