import { faCircleArrowUp } from '@fortawesome/free-solid-svg-icons/faCircleArrowUp';
import { faFileCircleExclamation } from '@fortawesome/free-solid-svg-icons/faFileCircleExclamation';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { describeProblem } from '../describeProblem';
import { FileName } from './FileName';

export function RefusedFile({ fileName, problem }) {
  const { t } = useTranslation();
  return (
    <View className="grow justify-center gap-3">
      <EmptyState
        accent="coral"
        icon={problem.kind === 'newer' ? faCircleArrowUp : faFileCircleExclamation}
        title={t(`backup.problem.${problem.kind}.title`)}
        message={`${describeProblem(problem)} ${t(`backup.problem.${problem.kind}.advice`)}`}
      >
        {fileName && <FileName name={fileName} />}
      </EmptyState>
      <Card variant="tinted">
        <ListRow
          icon={faShieldHalved}
          color="primary"
          label={t('backup.restore.refused.unchanged')}
        />
      </Card>
    </View>
  );
}
