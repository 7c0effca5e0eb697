import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyScreen } from '../../components/EmptyScreen';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useQuery } from '../../hooks/useQuery';
import { countGameRounds } from '../../storage/gameRounds';
import { AnswerList } from './components/AnswerList';

export function SavedAnswersScreen({ navigation }) {
  const { t } = useTranslation();
  const roundCount = useQuery(countGameRounds);
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText);

  if (roundCount === 0) {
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
      <AnswerList query={query} />
    </Screen>
  );
}
