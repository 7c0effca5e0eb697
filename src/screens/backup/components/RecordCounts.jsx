import { faArrowsSpin } from '@fortawesome/free-solid-svg-icons/faArrowsSpin';
import { faCircleNodes } from '@fortawesome/free-solid-svg-icons/faCircleNodes';
import { faCircleQuestion } from '@fortawesome/free-solid-svg-icons/faCircleQuestion';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPenToSquare } from '@fortawesome/free-solid-svg-icons/faPenToSquare';
import { faTableColumns } from '@fortawesome/free-solid-svg-icons/faTableColumns';
import { faTag } from '@fortawesome/free-solid-svg-icons/faTag';
import { faUsers } from '@fortawesome/free-solid-svg-icons/faUsers';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../../components/IconBadge';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { formatNumber } from '../../../localization/formatNumber';

// Each type has the accent of its activity's tile on Home.
const BADGES = {
  challenges: { icon: faCircleQuestion, accent: 'coral' },
  gameRounds: { icon: faArrowsSpin, accent: 'coral' },
  groupGames: { icon: faUsers, accent: 'coral' },
  maps: { icon: faCircleNodes, accent: 'cyan' },
  noteDrafts: { icon: faPen, accent: 'amber' },
  notes: { icon: faPenToSquare, accent: 'amber' },
  sortSessions: { icon: faTableColumns, accent: 'violet' },
  sortTopics: { icon: faTag, accent: 'violet' },
};

export function RecordCounts({ countsByType }) {
  const { t } = useTranslation();
  const typeNames = Object.keys(countsByType);

  function describeCounts(counts) {
    return Object.entries(counts)
      .filter(([, count]) => count > 0)
      .map(([outcome, count]) =>
        t(`backup.restore.outcomeCounts.${outcome}`, { formattedCount: formatNumber(count) }),
      )
      .join(', ');
  }

  return (
    <>
      <SectionHeading
        variant="subtle"
        title={t('backup.restore.contents')}
        className="-mb-1 mt-1"
      />
      <ListGroup>
        {typeNames.map(typeName => (
          <ListRow
            key={typeName}
            accessible
            leading={<IconBadge size={36} {...BADGES[typeName]} />}
            label={t(`backup.recordTypes.${typeName}`)}
            description={describeCounts(countsByType[typeName])}
          />
        ))}
        {typeNames.length === 0 && (
          <ListRow
            accessible
            leading={<IconBadge size={36} icon={faGear} />}
            label={t('backup.restore.noRecords.label')}
            description={t('backup.restore.noRecords.description')}
          />
        )}
      </ListGroup>
    </>
  );
}
