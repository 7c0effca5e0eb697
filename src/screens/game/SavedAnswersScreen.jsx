import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyScreen } from '../../components/EmptyScreen';
import { EmptyState } from '../../components/EmptyState';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useApp } from '../../context/AppContext';
import { parseSearchTerms } from '../../domain/text';
import { usePagedQuery } from '../../hooks/useQuery';
import { listGameRounds } from '../../storage/gameRounds';
import { AnswerRow } from './components/AnswerRow';

export function SavedAnswersScreen({ navigation }) {
  const { t } = useTranslation();
  const { habitTitlesById } = useApp().content;
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText);
  const { rows: rounds, loadMore } = usePagedQuery(listGameRounds, { query, habitTitlesById });
  const searchTerms = parseSearchTerms(query);

  if (rounds.length === 0 && query === '') {
    return (
      <EmptyScreen
        screenTitle={t('game.savedAnswers.title')}
        habitIds={['big-picture', 'iteration', 'delays']}
        title={t('game.savedAnswers.emptyTitle')}
        message={t('game.savedAnswers.emptyMessage')}
      >
        <Button label={t('game.setup.heading')} onPress={() => navigation.goBack()} />
      </EmptyScreen>
    );
  }

  return (
    <Screen title={t('game.savedAnswers.title')} layout="fixed">
      <View className="px-4 pb-2 pt-1">
        <SearchField
          label={t('game.savedAnswers.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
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
    </Screen>
  );
}
