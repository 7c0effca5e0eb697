import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { RecordList } from '../../../components/RecordList';
import { SectionHeading } from '../../../components/SectionHeading';
import { FIELD_LIMITS } from '../../../constants/fieldLimits';
import { countCharacters } from '../../../domain/text';
import { formatNumber } from '../../../localization/formatNumber';

const STATUS_APPEARANCES = {
  new: { icon: faCircleCheck, color: 'primary' },
  duplicate: { icon: faCircleInfo, color: 'foreground-muted' },
  tooShort: { icon: faCircleExclamation, color: 'error' },
  tooLong: { icon: faCircleExclamation, color: 'error' },
};

function LineRow({ line }) {
  const { t } = useTranslation();
  const { icon, color } = STATUS_APPEARANCES[line.status];
  const isNew = line.status === 'new';
  return (
    <Card accessible className="flex-row items-center gap-3 px-4 py-3">
      <Icon icon={icon} size={20} color={color} />
      <View className="flex-1 gap-0.5">
        <AppText variant="caption" weight="bold" color={color}>
          {t(`game.paste.status.${line.status}`, {
            ...FIELD_LIMITS.challengeText,
            lineNumber: formatNumber(line.lineNumber),
            characterCount: formatNumber(countCharacters(line.text)),
          })}
        </AppText>
        <AppText
          variant={isNew ? 'label' : 'secondary'}
          color={isNew ? 'foreground' : 'foreground-secondary'}
          numberOfLines={isNew ? undefined : 2}
        >
          {line.text}
        </AppText>
      </View>
    </Card>
  );
}

/** Lists parsed `lines`: first those that the user can fix, then duplicates, then new challenges. */
export function PastePreview({ lines, header }) {
  const { t } = useTranslation();

  function buildSection(headingKey, statuses) {
    const sectionLines = statuses.flatMap(status => lines.filter(line => line.status === status));
    const count = sectionLines.length;
    const heading = t(headingKey, { count, formattedCount: formatNumber(count) });
    return count === 0 ? [] : [{ heading }, ...sectionLines];
  }

  return (
    <RecordList
      data={[
        ...buildSection('game.paste.skippedHeading', ['tooShort', 'tooLong', 'duplicate']),
        ...buildSection('game.paste.newHeading', ['new']),
      ]}
      keyExtractor={item => item.heading ?? String(item.lineNumber)}
      getItemType={item => (item.heading ? 'heading' : 'line')}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon={faListCheck}
          title={t('game.paste.emptyTitle')}
          message={t('game.paste.emptyMessage')}
        />
      }
      renderItem={({ item }) =>
        item.heading ? <SectionHeading title={item.heading} /> : <LineRow line={item} />
      }
    />
  );
}
