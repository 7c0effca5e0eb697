import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { createBackup } from '../../backup/createBackup';
import { readBackupText } from '../../backup/readBackupFile';
import { useApp } from '../../context/AppContext';
import { useOverlay } from '../../context/OverlayContext';
import { describeWriteError } from '../../localization/describeWriteError';
import { describeProblem } from './describeProblem';
import { waitForRender } from './waitForRender';

/**
 * Returns a function that saves a backup, shows the outcome, and resolves to whether it saved.
 * A file that a restore would refuse does not count, because a reset relies on the result.
 */
export function useSaveBackup() {
  const { t } = useTranslation();
  const app = useApp();
  const { showDialog, showToast } = useOverlay();

  async function confirmUnrestorableBackup(problem) {
    const actionId = await showDialog({
      title: t('backup.save.unrestorableTitle'),
      message: t('backup.save.unrestorableMessage', { cause: describeProblem(problem) }),
      actions: [{ id: 'save', label: t('backup.save.saveAnyway') }],
    });
    return actionId === 'save';
  }

  async function writeBackupFile() {
    const backup = createBackup(app);
    const text = JSON.stringify(backup);
    const { problem } = await readBackupText(text);
    if (problem && !(await confirmUnrestorableBackup(problem))) {
      return false;
    }
    const isSaved = await app.services.documents.saveFile({
      fileName: `understory-backup-${format(backup.createdAt, 'yyyy-MM-dd-HHmmss')}.json`,
      mimeType: 'application/json',
      text,
    });
    if (!isSaved) {
      return false;
    }
    if (problem) {
      showToast(t('backup.save.savedUnrestorable'), 'info');
      return false;
    }
    app.settings.set('lastBackupAt', backup.createdAt);
    showToast(t('backup.save.saved'));
    return true;
  }

  return async function saveBackup() {
    showToast(t('backup.save.preparing'), 'info');
    await waitForRender();
    try {
      return await writeBackupFile();
    } catch (error) {
      showToast(t('backup.save.failed', { cause: describeWriteError(error) }), 'error');
      return false;
    }
  };
}
