import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { ScreenIntro } from '../../components/ScreenIntro';
import { SectionHeading } from '../../components/SectionHeading';
import { useQuery } from '../../hooks/useQuery';
import { getLatestSortSessions } from '../../storage/sortSessions';
import { TopicRow } from './components/TopicRow';
import { useSortTopics } from './useSortTopics';

export function SortTopicsScreen({ navigation }) {
  const { t } = useTranslation();
  const { topics, loadMore } = useSortTopics();
  const latestSessions = useQuery(
    getLatestSortSessions,
    topics.map(topic => topic.id),
  );
  const firstCustomIndex = topics.findIndex(topic => topic.isCustom);

  return (
    <Screen
      title={t('sort.title')}
      layout="fixed"
      footer={
        <Button
          label={t('sort.newTopic')}
          icon={faPlus}
          onPress={() => navigation.navigate('SortTopicEditor')}
        />
      }
    >
      <RecordList
        data={topics}
        onEndReached={loadMore}
        ListHeaderComponent={
          <View className="pb-3">
            <ScreenIntro title={t('sort.topics.heading')} subtitle={t('sort.topics.subtitle')} />
          </View>
        }
        renderItem={({ item: topic, index }) => (
          <>
            {index === firstCustomIndex && (
              <SectionHeading title={t('sort.topics.custom')} className="py-2" />
            )}
            <TopicRow
              topic={topic}
              latestSession={latestSessions[topic.id]}
              onPress={() => navigation.navigate('SortBoard', { topicId: topic.id })}
              onEdit={() => navigation.navigate('SortTopicEditor', { topicId: topic.id })}
            />
          </>
        )}
      />
    </Screen>
  );
}
