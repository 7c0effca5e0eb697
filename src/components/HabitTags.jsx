import { View } from 'react-native';
import { useApp } from '../context/AppContext';
import { AppText } from './AppText';
import { HabitThumbnail } from './HabitThumbnail';

export function HabitTags({ habitIds, className = '' }) {
  const { habitsById } = useApp().content;
  return (
    <View className={`flex-row flex-wrap gap-1.5 ${className}`}>
      {habitIds.map(habitId => (
        <View
          key={habitId}
          className="max-w-full flex-row items-center gap-1.5 rounded-full bg-surface-subtle py-1 pl-1 pr-2.5"
        >
          <HabitThumbnail habit={habitsById[habitId]} size={22} isRound />
          <AppText
            variant="caption"
            weight="medium"
            color="foreground-secondary"
            className="shrink"
          >
            {habitsById[habitId].title}
          </AppText>
        </View>
      ))}
    </View>
  );
}
