import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chevron } from '../../components/Chevron';
import { EmptyScreen } from '../../components/EmptyScreen';
import { Overline } from '../../components/Overline';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { ScreenIntro } from '../../components/ScreenIntro';
import { usePagedQuery, useQuery } from '../../hooks/useQuery';
import { formatFullDate } from '../../localization/formatDate';
import { formatNumber } from '../../localization/formatNumber';
import { countSortSessions, listSortSessions } from '../../storage/sortSessions';
import { SessionSummary } from './components/SessionSummary';

function SessionRow({ session, isLatest, onPress }) {
  const { t } = useTranslation();
  return (
    <Card className="gap-2.5 p-3.5" onPress={onPress}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="title" className="shrink">
            {formatFullDate(session.updatedAt)}
          </AppText>
          {isLatest && <Overline>{t('sort.history.latest')}</Overline>}
        </View>
        <Chevron />
      </View>
      <SessionSummary session={session} />
    </Card>
  );
}

export function SortHistoryScreen({ navigation, route }) {
  const { topicId, topicTitle } = route.params;
  const { t } = useTranslation();
  const { rows: sessions, loadMore } = usePagedQuery(listSortSessions, { topicId });
  const sessionCount = useQuery(countSortSessions, topicId);

  if (sessionCount === 0) {
    return (
      <EmptyScreen
        screenTitle={t('sort.history.title')}
        habitIds={['accumulations', 'change-over-time', 'iteration']}
        title={t('sort.history.emptyTitle')}
        message={t('sort.history.emptyMessage')}
      >
        <Button label={t('sort.history.emptyAction')} onPress={() => navigation.goBack()} />
      </EmptyScreen>
    );
  }

  const subtitle = t('sort.history.count', {
    count: sessionCount,
    formattedCount: formatNumber(sessionCount),
  });

  return (
    <Screen title={t('sort.history.title')} layout="fixed">
      <RecordList
        data={sessions}
        onEndReached={loadMore}
        ListHeaderComponent={
          <View className="pb-3">
            <ScreenIntro title={topicTitle} subtitle={subtitle} />
          </View>
        }
        renderItem={({ item: session, index }) => (
          <SessionRow
            session={session}
            isLatest={index === 0}
            onPress={() => navigation.navigate('SortSession', { sessionId: session.id })}
          />
        )}
      />
    </Screen>
  );
}
