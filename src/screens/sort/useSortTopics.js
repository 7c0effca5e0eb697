import { useState } from 'react';
import { useApp } from '../../context/AppContext';
import { usePagedQuery, useQuery } from '../../hooks/useQuery';
import { listRemovedSortTopics } from '../../storage/sortSessions';
import { getSortTopic, listSortTopics } from '../../storage/sortTopics';

function listTopicIds(topics) {
  return topics.map(topic => topic.id);
}

/** Lists the built-in topics, followed by pages of the user's own. */
export function useSortTopics() {
  const { sortTopics } = useApp().content;
  const removedTopics = useQuery(listRemovedSortTopics, listTopicIds(sortTopics));
  const { rows: customTopics, loadMore } = usePagedQuery(listSortTopics);
  return { topics: [...sortTopics, ...removedTopics, ...customTopics], loadMore };
}

/** Returns one of the topics that useSortTopics lists, as it was when the screen opened. */
export function useSortTopic(topicId) {
  const { content, database } = useApp();
  const findTopic = topics => topics.find(({ id }) => id === topicId);
  const [topic] = useState(
    () =>
      findTopic(content.sortTopics) ??
      getSortTopic(database, topicId) ??
      findTopic(listRemovedSortTopics(database, listTopicIds(content.sortTopics))),
  );
  return topic;
}
