import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';
import { CardEditButton } from './CardEditButton';
import { Chevron } from './Chevron';
import { HabitStrip } from './HabitStrip';

const MAX_THUMBNAIL_COUNT = 5;

/** With `onEdit`, the row ends with an edit button instead of a chevron. */
export function ChallengeRow({ challenge, roundSummary, onPress, onEdit }) {
  const { t } = useTranslation();
  return (
    <View className="justify-center">
      <Card
        className={`flex-row items-center gap-2 py-3.5 pl-4 ${onEdit ? 'pr-12' : 'pr-3'}`}
        onPress={onPress}
      >
        <View className="flex-1 gap-2">
          <AppText variant="label">{challenge.text}</AppText>
          {roundSummary && (
            <HabitStrip habitIds={roundSummary.habitIds.slice(0, MAX_THUMBNAIL_COUNT)}>
              <AppText variant="caption" color="foreground-muted" className="pl-1">
                {t('game.setup.answerCount', { count: roundSummary.roundCount })}
              </AppText>
            </HabitStrip>
          )}
        </View>
        {!onEdit && <Chevron />}
      </Card>
      {onEdit && (
        <CardEditButton
          label={t('game.setup.editChallenge', { text: challenge.text })}
          onPress={onEdit}
        />
      )}
    </View>
  );
}
