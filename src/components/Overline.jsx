import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';

/** The small label above a title. It takes the colour of `habit`, if one is given. */
export function Overline({ habit, children }) {
  const { getHabitAccent } = useTheme();
  return (
    <AppText variant="caption" weight="bold" color={habit ? getHabitAccent(habit) : 'primary'}>
      {children}
    </AppText>
  );
}
