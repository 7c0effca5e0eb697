import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconBadge } from '../../../components/IconBadge';

function Fact({ label, value, icon, accent }) {
  return (
    <View accessible className="max-w-full grow flex-row items-center gap-2.5">
      <IconBadge icon={icon} accent={accent} size={38} />
      <View className="shrink">
        <AppText variant="caption" color="foreground-muted">
          {label}
        </AppText>
        <AppText variant="secondary" weight="semibold">
          {value}
        </AppText>
      </View>
    </View>
  );
}

export function IdeaFacts({ idea }) {
  const { t } = useTranslation();
  return (
    <Card className="flex-row flex-wrap gap-3 p-3">
      <Fact
        label={t('ideas.detail.audience')}
        value={idea.audience}
        icon={faUserGroup}
        accent="violet"
      />
      <Fact
        label={t('ideas.detail.time')}
        value={t('ideas.detail.duration', { count: idea.durationMinutes })}
        icon={faClock}
        accent="amber"
      />
    </Card>
  );
}
