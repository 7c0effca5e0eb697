import { View } from 'react-native';
import { useApp } from '../context/AppContext';
import { HabitThumbnail } from './HabitThumbnail';

/** A row of small round habit pictures, followed by `children`. */
export function HabitStrip({ habitIds, size = 22, children }) {
  const { habitsById } = useApp().content;
  return (
    <View className="flex-row flex-wrap items-center gap-1">
      {habitIds.map(habitId => (
        <HabitThumbnail key={habitId} habit={habitsById[habitId]} size={size} isRound />
      ))}
      {children}
    </View>
  );
}
