import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faShuffle } from '@fortawesome/free-solid-svg-icons/faShuffle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ScrollingChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { ScreenIntro } from '../../components/ScreenIntro';
import { useApp } from '../../context/AppContext';
import { CHALLENGE_CONTEXTS } from '../../domain/challengeContexts';
import { useQuery } from '../../hooks/useQuery';
import { summarizeRoundsByChallenge } from '../../storage/gameRounds';
import { ChallengeRow } from './components/ChallengeRow';
import { useChallenges } from './useChallenges';

/** With the `habitId` parameter, the chosen challenge is answered with that habit and no spin. */
export function GameSetupScreen({ navigation, route }) {
  const { context, habitId } = route.params;
  const { t } = useTranslation();
  const { content } = useApp();
  const { challenges, loadMore, selectRandomChallenge } = useChallenges(context);
  const roundSummaries = useQuery(
    summarizeRoundsByChallenge,
    challenges.map(challenge => challenge.id),
  );

  const playChallenge = challenge => navigation.navigate('Spin', { challenge, habitId });

  const subtitle = habitId
    ? t('game.setup.subtitleWithHabit', { title: content.habitsById[habitId].title })
    : t('game.setup.subtitle');

  const listHeader = (
    <View className="gap-3 pb-3">
      <ScreenIntro title={t('game.setup.heading')} subtitle={subtitle} />
      <View className="-mx-4">
        <ScrollingChipGroup
          label={t('game.setup.subject')}
          options={CHALLENGE_CONTEXTS.map(value => ({ value, label: t(`game.contexts.${value}`) }))}
          value={context}
          onChange={value => navigation.setParams({ context: value })}
        />
      </View>
    </View>
  );

  return (
    <Screen
      title={t('game.title')}
      layout="fixed"
      actions={[
        {
          label: t('game.savedAnswers.title'),
          icon: faClockRotateLeft,
          onPress: () => navigation.navigate('SavedAnswers'),
        },
      ]}
      footer={
        <ButtonRow>
          <Button
            label={t('game.setup.surpriseMe')}
            icon={faShuffle}
            variant="secondary"
            onPress={() => playChallenge(selectRandomChallenge())}
          />
          <Button
            label={t('game.newChallenge')}
            icon={faPlus}
            onPress={() => navigation.navigate('ChallengeEditor')}
          />
        </ButtonRow>
      }
    >
      <RecordList
        data={challenges}
        onEndReached={loadMore}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <EmptyState
            habitIds={['assumptions', 'leverage', 'perspectives']}
            title={t('game.setup.emptyTitle')}
            message={t('game.setup.emptyMessage')}
          />
        }
        renderItem={({ item: challenge }) => (
          <ChallengeRow
            challenge={challenge}
            roundSummary={roundSummaries[challenge.id]}
            onPress={() => playChallenge(challenge)}
            onEdit={() => navigation.navigate('ChallengeEditor', { challengeId: challenge.id })}
          />
        )}
      />
    </Screen>
  );
}
