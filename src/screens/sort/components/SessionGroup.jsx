import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { HabitThumbnail } from '../../../components/HabitThumbnail';
import { useApp } from '../../../context/AppContext';
import { ZONE_CLASS_NAMES } from './BoardZone';
import { ZoneCard } from './ZoneCard';
import { ColumnHeader } from './ZoneHeaders';

/** One zone of a saved session, at its full height. */
export function SessionGroup({ zone, label, habitIds, onPressHabit }) {
  const { t } = useTranslation();
  const { habitsById } = useApp().content;
  return (
    <View className={`grow ${ZONE_CLASS_NAMES[zone]}`}>
      <ColumnHeader label={label} cardCount={habitIds.length} />
      <View className="gap-2 px-2 pb-2">
        {habitIds.map(habitId => (
          <ZoneCard
            key={habitId}
            className="flex-row items-center gap-1.5 p-1"
            onPress={() => onPressHabit(habitId)}
          >
            <HabitThumbnail habit={habitsById[habitId]} />
            <AppText variant="caption" weight="semibold" className="flex-1">
              {habitsById[habitId].title}
            </AppText>
          </ZoneCard>
        ))}
        {habitIds.length === 0 && (
          <AppText variant="caption" color="foreground-secondary" className="py-4 text-center">
            {t('sort.session.emptyZone')}
          </AppText>
        )}
      </View>
    </View>
  );
}
