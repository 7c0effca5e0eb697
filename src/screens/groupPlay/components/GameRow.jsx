import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Chevron } from '../../../components/Chevron';
import { HabitStrip } from '../../../components/HabitStrip';
import { Overline } from '../../../components/Overline';
import { getDealtHabitIds } from '../../../domain/teams';

const MAX_THUMBNAIL_COUNT = 7;

export function GameRow({ game, overline, variant, onPress }) {
  const { t } = useTranslation();
  return (
    <Card
      variant={variant}
      className="flex-row items-center gap-2 py-3.5 pl-4 pr-3"
      onPress={onPress}
    >
      <View className="flex-1 gap-1">
        <Overline>{overline}</Overline>
        <AppText variant="label" weight="semibold" numberOfLines={3}>
          {game.challengeText}
        </AppText>
        <AppText
          variant="secondary"
          color="foreground-secondary"
          numberOfLines={1}
          className="mb-1"
        >
          {game.teams.map(team => team.name).join(', ')}
        </AppText>
        <HabitStrip habitIds={getDealtHabitIds(game.teams).slice(0, MAX_THUMBNAIL_COUNT)}>
          <AppText variant="caption" color="foreground-secondary" className="pl-1">
            {t('groupPlay.teamCount', { count: game.teams.length })}
          </AppText>
        </HabitStrip>
      </View>
      <Chevron />
    </Card>
  );
}
