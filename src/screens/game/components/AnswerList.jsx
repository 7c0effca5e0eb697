import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { RecordList } from '../../../components/RecordList';
import { useApp } from '../../../context/AppContext';
import { parseSearchTerms } from '../../../domain/text';
import { usePagedQuery } from '../../../hooks/useQuery';
import { listGameRounds } from '../../../storage/gameRounds';
import { AnswerRow } from './AnswerRow';

/** Memoised, so that a keystroke in the search field is drawn before the rows render. */
export const AnswerList = memo(function AnswerList({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { habitTitlesById } = useApp().content;
  const { rows: rounds, loadMore } = usePagedQuery(listGameRounds, { query, habitTitlesById });
  const searchTerms = parseSearchTerms(query);

  return (
    <RecordList
      data={rounds}
      scrollResetKey={query}
      onEndReached={loadMore}
      ListEmptyComponent={
        <EmptyState
          icon={faMagnifyingGlass}
          title={t('game.savedAnswers.noMatchTitle')}
          message={t('game.savedAnswers.noMatchMessage')}
        />
      }
      renderItem={({ item: round }) => (
        <AnswerRow
          round={round}
          searchTerms={searchTerms}
          onPress={() => navigation.navigate('Answer', { roundId: round.id })}
        />
      )}
    />
  );
});
