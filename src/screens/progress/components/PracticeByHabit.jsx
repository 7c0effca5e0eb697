import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { HabitThumbnail } from '../../../components/HabitThumbnail';
import { SectionHeading } from '../../../components/SectionHeading';
import { useApp } from '../../../context/AppContext';
import { useTheme } from '../../../context/ThemeContext';
import { formatNumber } from '../../../localization/formatNumber';

function PracticeBar({ habit, count, maxCount, onPress }) {
  const { t } = useTranslation();
  const { getHabitAccent } = useTheme();
  return (
    <AppPressable
      aria-label={t('progress.practice.rowLabel', { title: habit.title, count })}
      className="flex-row items-center gap-3 px-3.5 py-2"
      onPress={onPress}
    >
      <HabitThumbnail habit={habit} size={38} />
      <View className="flex-1 gap-1">
        <View className="flex-row gap-2">
          <AppText variant="secondary" weight="semibold" className="flex-1">
            {habit.title}
          </AppText>
          <AppText variant="secondary" color="foreground-secondary">
            {formatNumber(count)}
          </AppText>
        </View>
        <View className="h-1.5 rounded-full bg-track">
          <View
            className="h-1.5 rounded-full"
            style={{
              width: `${(100 * count) / maxCount}%`,
              backgroundColor: getHabitAccent(habit),
            }}
          />
        </View>
      </View>
    </AppPressable>
  );
}

export function PracticeByHabit({ practiceCounts, onPressHabit }) {
  const { t } = useTranslation();
  const { habits } = useApp().content;
  const sortedHabits = [...habits].sort(
    (first, second) =>
      practiceCounts[second.id] - practiceCounts[first.id] || first.order - second.order,
  );
  const maxCount = Math.max(1, ...Object.values(practiceCounts));
  return (
    <>
      <View>
        <SectionHeading title={t('progress.practice.heading')} />
        <AppText variant="caption" color="foreground-muted" className="px-1">
          {t('progress.practice.explanation')}
        </AppText>
      </View>
      <Card className="py-1.5">
        {sortedHabits.map(habit => (
          <PracticeBar
            key={habit.id}
            habit={habit}
            count={practiceCounts[habit.id]}
            maxCount={maxCount}
            onPress={() => onPressHabit(habit.id)}
          />
        ))}
      </Card>
    </>
  );
}
