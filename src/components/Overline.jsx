import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';

/** The small label above a title. It takes the colour of `habit`, if one is given. */
export function Overline({ habit, children }) {
  const { colorScheme } = useTheme();
  // Habit colours do not reach 4.5:1 on dark surfaces.
  const color = habit && colorScheme === 'light' ? habit.color : 'primary';
  return (
    <AppText variant="caption" weight="bold" color={color}>
      {children}
    </AppText>
  );
}
