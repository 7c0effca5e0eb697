import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faBullseye } from '@fortawesome/free-solid-svg-icons/faBullseye';
import { faScaleBalanced } from '@fortawesome/free-solid-svg-icons/faScaleBalanced';
import { faSeedling } from '@fortawesome/free-solid-svg-icons/faSeedling';
import { faTableColumns } from '@fortawesome/free-solid-svg-icons/faTableColumns';
import { faUsers } from '@fortawesome/free-solid-svg-icons/faUsers';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CardEditButton } from '../../../components/CardEditButton';
import { Chevron } from '../../../components/Chevron';
import { IconBadge } from '../../../components/IconBadge';
import { REMINDERS_TOPIC_ID, SELF_ASSESSMENT_TOPIC_ID } from '../../../domain/sortTopicIds';
import { useLayout } from '../../../hooks/useLayout';
import { formatShortDate } from '../../../localization/formatDate';
import { SessionSummary } from './SessionSummary';

const DEFAULT_BADGE = { icon: faTableColumns, accent: 'teal' };
const BADGES_BY_TOPIC_ID = {
  [SELF_ASSESSMENT_TOPIC_ID]: { icon: faSeedling, accent: 'green' },
  [REMINDERS_TOPIC_ID]: { icon: faBell, accent: 'amber' },
  'easy-or-hard': { icon: faScaleBalanced, accent: 'violet' },
  goal: { icon: faBullseye, accent: 'coral' },
  team: { icon: faUsers, accent: 'cyan' },
  'story-character': { icon: faBookOpen, accent: 'rose' },
};

export function TopicRow({ topic, latestSession, onPress, onEdit }) {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const labels = { leftLabel: topic.leftLabel, rightLabel: topic.rightLabel };
  return (
    <View>
      <Card className="gap-3 p-3.5" onPress={onPress}>
        <View className="flex-row items-center gap-3">
          {!hasLargeText && <IconBadge {...(BADGES_BY_TOPIC_ID[topic.id] ?? DEFAULT_BADGE)} />}
          <View className={`flex-1 ${topic.isCustom ? 'pr-8' : ''}`}>
            <AppText variant="title">{topic.title}</AppText>
            <AppText variant="secondary" color="foreground-secondary">
              {topic.prompt ?? t('sort.topics.labels', labels)}
            </AppText>
          </View>
          {!topic.isCustom && <Chevron />}
        </View>
        {latestSession && (
          <SessionSummary
            session={{ ...latestSession, ...labels }}
            note={formatShortDate(latestSession.updatedAt)}
          />
        )}
      </Card>
      {topic.isCustom && (
        <CardEditButton
          label={t('sort.topics.edit', { title: topic.title })}
          className="top-3"
          onPress={onEdit}
        />
      )}
    </View>
  );
}
