import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Grid } from '../../components/Grid';
import { Screen } from '../../components/Screen';
import { ScreenIntro } from '../../components/ScreenIntro';
import { useApp } from '../../context/AppContext';
import { REMINDERS_TOPIC_ID } from '../../domain/sortTopicIds';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete';
import { useLayout } from '../../hooks/useLayout';
import { useShareText } from '../../hooks/useShareText';
import { formatFullDate } from '../../localization/formatDate';
import { deleteSortSession, getSortSession } from '../../storage/sortSessions';
import { SessionGroup } from './components/SessionGroup';
import { formatSessionText, listSessionGroups } from './sortText';

const MIN_GROUP_WIDTH = 156;

export function SortSessionScreen({ navigation, route }) {
  const { sessionId } = route.params;
  const { t } = useTranslation();
  const { content, database } = useApp();
  const { getColumnCount } = useLayout();
  const confirmDelete = useConfirmedDelete();
  const shareText = useShareText();
  const [session] = useState(() => getSortSession(database, sessionId));
  const date = formatFullDate(session.updatedAt);

  async function handleDelete() {
    const isDeleted = await confirmDelete({
      title: t('sort.session.deleteTitle'),
      message:
        session.topicId === REMINDERS_TOPIC_ID
          ? t('sort.session.deleteRemindersMessage', { date })
          : t('sort.session.deleteMessage', { date }),
      successMessage: t('sort.session.deleted'),
      performDelete: () => deleteSortSession(database, sessionId),
    });
    if (isDeleted) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={t('sort.session.title')}
      actions={[{ label: t('sort.session.delete'), icon: faTrashCan, onPress: handleDelete }]}
      footer={
        <Button
          label={t('sort.session.share')}
          icon={faShareNodes}
          onPress={() => shareText(formatSessionText(session, content.habitTitlesById))}
        />
      }
    >
      <ScreenIntro title={session.topicTitle} subtitle={date} />
      <Grid columnCount={Math.min(2, getColumnCount(MIN_GROUP_WIDTH))}>
        {listSessionGroups(session).map(group => (
          <SessionGroup
            key={group.zone}
            {...group}
            onPressHabit={habitId => navigation.navigate('CardDetail', { habitId })}
          />
        ))}
      </Grid>
    </Screen>
  );
}
