import { useMemo } from 'react';
import { useApp } from '../context/AppContext';
import { selectRandomItem } from '../domain/spinner';
import { listChallenges } from '../storage/challenges';
import { usePagedQuery } from './useQuery';

/** Lists a context's built-in challenges, followed by pages of the user's own. */
export function useChallenges(context) {
  const { content } = useApp();
  const { rows: customChallenges, loadMore } = usePagedQuery(listChallenges, { context });
  const challenges = useMemo(
    () => [
      ...content.challenges.filter(challenge => challenge.context === context),
      ...customChallenges,
    ],
    [content, context, customChallenges],
  );

  /** Picks from the listed challenges, or from all built-in ones while the list is empty. */
  function selectRandomChallenge() {
    return selectRandomItem(challenges.length > 0 ? challenges : content.challenges);
  }

  return { challenges, loadMore, selectRandomChallenge };
}
