import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { IconBadge } from '../../../components/IconBadge';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';

const RULES = [
  { name: 'preview', icon: faEye, accent: 'cyan' },
  { name: 'merge', icon: faShieldHalved, accent: 'green' },
  { name: 'laterEdit', icon: faClockRotateLeft, accent: 'amber' },
];

export function RestoreIntro() {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        habitIds={['change-over-time', 'accumulations', 'connections']}
        title={t('backup.restore.start.title')}
        message={t('backup.restore.start.message')}
      />
      <ListGroup>
        {RULES.map(({ name, icon, accent }) => (
          <ListRow
            key={name}
            leading={<IconBadge icon={icon} accent={accent} size={36} />}
            label={t(`backup.restore.start.${name}.label`)}
            description={t(`backup.restore.start.${name}.description`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
