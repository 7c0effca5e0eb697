import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useTranslation } from 'react-i18next';
import { resetUserData } from '../../../actions/resetUserData';
import { ListRow } from '../../../components/ListRow';
import { useApp } from '../../../context/AppContext';
import { useOverlay } from '../../../context/OverlayContext';
import { describeWriteError } from '../../../localization/describeWriteError';
import { useSaveBackup } from '../../backup/useSaveBackup';

export function ResetRow() {
  const { t } = useTranslation();
  const app = useApp();
  const { showDialog, showToast } = useOverlay();
  const saveBackup = useSaveBackup();

  async function confirmReset() {
    const backupChoice = await showDialog({
      title: t('settings.reset.title'),
      message: t('settings.reset.message'),
      actions: [
        { id: 'withBackup', label: t('settings.reset.saveBackup'), variant: 'secondary' },
        { id: 'withoutBackup', label: t('settings.reset.skipBackup'), variant: 'destructive' },
      ],
    });
    if (backupChoice === null || (backupChoice === 'withBackup' && !(await saveBackup()))) {
      return false;
    }
    const actionId = await showDialog({
      title: t('settings.reset.confirmation.title'),
      message: t(`settings.reset.confirmation.${backupChoice}`),
      actions: [
        { id: 'reset', label: t('settings.reset.confirmation.action'), variant: 'destructive' },
      ],
    });
    return actionId === 'reset';
  }

  async function handlePress() {
    if (!(await confirmReset())) {
      return;
    }
    try {
      await resetUserData(app);
      showToast(t('settings.reset.done'));
    } catch (error) {
      const areRecordsDeleted = app.settings.get('pendingResetStep') !== null;
      const messageKey = areRecordsDeleted
        ? 'settings.reset.incomplete'
        : 'common.writeError.notDeleted';
      showToast(t(messageKey, { cause: describeWriteError(error) }), 'error');
    }
  }

  return (
    <ListRow
      icon={faTrashCan}
      label={t('settings.reset.label')}
      color="error"
      trailing={null}
      onPress={handlePress}
    />
  );
}
