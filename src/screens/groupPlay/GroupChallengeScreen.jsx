import { faShuffle } from '@fortawesome/free-solid-svg-icons/faShuffle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ChallengeContextChips } from '../../components/ChallengeContextChips';
import { ChallengeRow } from '../../components/ChallengeRow';
import { EmptyState } from '../../components/EmptyState';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { ScreenIntro } from '../../components/ScreenIntro';
import { CHALLENGE_CONTEXTS } from '../../domain/challengeContexts';
import { useChallenges } from '../../hooks/useChallenges';

export function GroupChallengeScreen({ navigation }) {
  const { t } = useTranslation();
  const [context, setContext] = useState(CHALLENGE_CONTEXTS[0]);
  const { challenges, loadMore, selectRandomChallenge } = useChallenges(context);

  // popTo returns to the open game, or replaces this screen with a new game if none is open.
  const pickChallenge = ({ text }) => navigation.popTo('GroupGame', { challengeText: text });

  return (
    <Screen
      title={t('groupPlay.title')}
      layout="fixed"
      footer={
        <Button
          label={t('game.setup.surpriseMe')}
          icon={faShuffle}
          variant="secondary"
          onPress={() => pickChallenge(selectRandomChallenge())}
        />
      }
    >
      <RecordList
        data={challenges}
        onEndReached={loadMore}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <ScreenIntro
              title={t('game.setup.heading')}
              subtitle={t('groupPlay.picker.subtitle')}
            />
            <ChallengeContextChips value={context} onChange={setContext} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            habitIds={['assumptions', 'leverage', 'perspectives']}
            title={t('game.setup.emptyTitle')}
            message={t('groupPlay.picker.emptyMessage')}
          />
        }
        renderItem={({ item: challenge }) => (
          <ChallengeRow challenge={challenge} onPress={() => pickChallenge(challenge)} />
        )}
      />
    </Screen>
  );
}
