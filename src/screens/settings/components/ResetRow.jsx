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
    const title = t('settings.reset.title');
    const backupAction = {
      id: 'backup',
      label: t('settings.reset.saveBackup'),
      variant: 'secondary',
    };
    const resetAction = { id: 'reset', label: t('settings.reset.confirm'), variant: 'destructive' };
    let actionId = await showDialog({
      title,
      message: t('settings.reset.message'),
      actions: [backupAction, resetAction],
    });
    if (actionId === 'backup' && (await saveBackup())) {
      actionId = await showDialog({
        title,
        message: t('settings.reset.messageAfterBackup'),
        actions: [resetAction],
      });
    }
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
