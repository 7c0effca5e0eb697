import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faPaste } from '@fortawesome/free-solid-svg-icons/faPaste';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { faShuffle } from '@fortawesome/free-solid-svg-icons/faShuffle';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ChallengeContextChips } from '../../components/ChallengeContextChips';
import { ChallengeRow } from '../../components/ChallengeRow';
import { ChipButton } from '../../components/ChipButton';
import { EmptyState } from '../../components/EmptyState';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { ScreenIntro } from '../../components/ScreenIntro';
import { useApp } from '../../context/AppContext';
import { CUSTOM_CONTEXT } from '../../domain/challengeContexts';
import { formatChallengeList } from '../../domain/challengeList';
import { useChallenges } from '../../hooks/useChallenges';
import { useQuery } from '../../hooks/useQuery';
import { useShareText } from '../../hooks/useShareText';
import { listChallengeTexts } from '../../storage/challenges';
import { summarizeRoundsByChallenge } from '../../storage/gameRounds';

/** With the `habitId` parameter, the chosen challenge is answered with that habit and no spin. */
export function GameSetupScreen({ navigation, route }) {
  const { context, habitId } = route.params;
  const { t } = useTranslation();
  const { content, database } = useApp();
  const shareText = useShareText();
  const { challenges, loadMore, selectRandomChallenge } = useChallenges(context);
  const roundSummaries = useQuery(
    summarizeRoundsByChallenge,
    challenges.map(challenge => challenge.id),
  );

  const playChallenge = challenge => navigation.navigate('Spin', { challenge, habitId });
  const editChallenge = ({ id }) => navigation.navigate('ChallengeEditor', { challengeId: id });

  const subtitle = habitId
    ? t('game.setup.subtitleWithHabit', { title: content.habitsById[habitId].title })
    : t('game.setup.subtitle');

  const pasteButtonProps = {
    label: t('game.paste.title'),
    icon: faPaste,
    onPress: () => navigation.navigate('PasteList'),
  };

  const listHeader = (
    <View className="gap-3 pb-3">
      <ScreenIntro
        title={t('game.setup.heading')}
        subtitle={subtitle}
        action={
          !habitId && (
            <ChipButton
              label={t('groupPlay.title')}
              icon={faUserGroup}
              onPress={() => navigation.navigate('GroupPlay')}
            />
          )
        }
      />
      <ChallengeContextChips
        value={context}
        onChange={value => navigation.setParams({ context: value })}
      />
      {context === CUSTOM_CONTEXT && challenges.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          <ChipButton {...pasteButtonProps} />
          <ChipButton
            label={t('game.setup.shareList')}
            icon={faShareNodes}
            onPress={() => shareText(formatChallengeList(listChallengeTexts(database)))}
          />
        </View>
      )}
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
          >
            <Button variant="secondary" {...pasteButtonProps} />
          </EmptyState>
        }
        renderItem={({ item: challenge }) => (
          <ChallengeRow
            challenge={challenge}
            roundSummary={roundSummaries[challenge.id]}
            onPress={() => playChallenge(challenge)}
            onEdit={challenge.isCustom ? () => editChallenge(challenge) : undefined}
          />
        )}
      />
    </Screen>
  );
}
