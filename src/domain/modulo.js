/** Unlike the % operator, returns a value from 0 to `divisor` for a negative `value` too. */
export function getPositiveModulo(value, divisor) {
  'worklet';
  return ((value % divisor) + divisor) % divisor;
}
