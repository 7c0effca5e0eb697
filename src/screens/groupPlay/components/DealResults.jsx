import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AnimatedView } from '../../../components/AnimatedView';
import { AppText } from '../../../components/AppText';
import { ContentImage } from '../../../components/ContentImage';
import { HabitThumbnail } from '../../../components/HabitThumbnail';
import { RADII } from '../../../constants/theme';
import { useApp } from '../../../context/AppContext';
import { useEntranceStyle } from '../../../hooks/useEntranceStyle';
import { useLayout } from '../../../hooks/useLayout';
import { formatTeamHeading } from '../formatDebrief';

const SIZES = {
  regular: { picture: 96, thumbnail: 26, name: 'title', habit: 'heading', detail: 'secondary' },
  wide: { picture: 152, thumbnail: 36, name: 'display', habit: 'jumbo', detail: 'heading' },
};

function LatestResult({ team, size }) {
  const habit = useApp().content.habitsById[team.habitId];
  const entranceStyle = useEntranceStyle(16);
  return (
    <AnimatedView
      accessible
      className="flex-row items-center gap-4 rounded-large p-3"
      style={[{ backgroundColor: habit.color }, entranceStyle]}
    >
      <View className="rounded-[18px] bg-white p-0.5">
        <ContentImage
          imageKey={habit.imageKey}
          style={{ width: size.picture, borderRadius: RADII.card }}
        />
      </View>
      <View className="flex-1">
        <AppText variant={size.name} weight="medium" color="white" maxFontSizeMultiplier={1.5}>
          {team.name}
        </AppText>
        <AppText variant={size.habit} color="white" maxFontSizeMultiplier={1.5}>
          {habit.title}
        </AppText>
      </View>
    </AnimatedView>
  );
}

function TeamChip({ team, size }) {
  const habit = useApp().content.habitsById[team.habitId];
  return (
    <View
      accessible
      role="listitem"
      aria-label={habit ? formatTeamHeading(team, habit) : team.name}
      className="max-w-full flex-row items-center gap-2 rounded-sheet border border-outline bg-surface py-1 pl-1 pr-3"
    >
      {habit ? (
        <HabitThumbnail habit={habit} size={size.thumbnail} isRound />
      ) : (
        <View
          className="rounded-full border-2 border-dashed border-outline-strong"
          style={{ width: size.thumbnail, height: size.thumbnail }}
        />
      )}
      <AppText
        variant={size.detail}
        weight="semibold"
        color={habit ? 'foreground' : 'foreground-muted'}
        className="shrink"
      >
        {team.name}
      </AppText>
    </View>
  );
}

/** The habit that was dealt last, then every team with or without its habit. */
export function DealResults({ teams }) {
  const { t } = useTranslation();
  const size = useLayout().isWide ? SIZES.wide : SIZES.regular;
  const latestTeam = teams.findLast(team => team.habitId !== null);
  return (
    <>
      {latestTeam ? (
        <LatestResult key={latestTeam.habitId} team={latestTeam} size={size} />
      ) : (
        <AppText
          variant={size.detail}
          weight="regular"
          color="foreground-secondary"
          className="py-2 text-center"
        >
          {t('groupPlay.deal.hint')}
        </AppText>
      )}
      <View role="list" className="flex-row flex-wrap justify-center gap-2">
        {teams.map((team, index) => (
          <TeamChip key={index} team={team} size={size} />
        ))}
      </View>
    </>
  );
}
