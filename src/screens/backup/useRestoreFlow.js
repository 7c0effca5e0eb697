import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { getChangedPreferences } from '../../backup/preferences';
import { readBackupFile } from '../../backup/readBackupFile';
import { previewRestore, restoreBackup } from '../../backup/restoreBackup';
import { useApp } from '../../context/AppContext';
import { waitForRender } from './waitForRender';

/**
 * Holds the state of a restore. `state.step` is 'start', 'refused' (with `fileName` and `problem`),
 * or 'preview', 'upToDate' or 'restored' (with `fileName`, `backup`, `counts` and
 * `changedPreferences`). `busyTask` is 'reading', 'restoring' or null.
 */
export function useRestoreFlow() {
  const { t } = useTranslation();
  const app = useApp();
  const [state, setState] = useState({ step: 'start' });
  const [busyTask, setBusyTask] = useState(null);

  function showProblem(fileName, problem) {
    setState({ step: 'refused', fileName, problem });
    AccessibilityInfo.announceForAccessibility(t(`backup.problem.${problem.kind}.title`));
  }

  function showPreview(fileName, backup) {
    const counts = previewRestore(app.database, backup);
    const changedPreferences = getChangedPreferences(app.settings, backup.preferences);
    const changeCount =
      counts.total.added + counts.total.updated + Object.keys(changedPreferences).length;
    const step = changeCount > 0 ? 'preview' : 'upToDate';
    setState({ step, fileName, backup, counts, changedPreferences });
    AccessibilityInfo.announceForAccessibility(t(`backup.restore.${step}.title`));
  }

  async function chooseFile() {
    setBusyTask('reading');
    try {
      const file = await app.services.documents.pickFile();
      if (file === null) {
        return;
      }
      const { backup, problem } = await readBackupFile(file);
      if (problem) {
        showProblem(file.name, problem);
      } else {
        showPreview(file.name, backup);
      }
    } catch (error) {
      showProblem(null, { kind: 'unreadable', detail: error.message });
    } finally {
      setBusyTask(null);
    }
  }

  async function confirmRestore() {
    setBusyTask('restoring');
    await waitForRender();
    try {
      restoreBackup(app, state.backup);
      setState({ ...state, step: 'restored', writeError: null });
      AccessibilityInfo.announceForAccessibility(t('backup.restore.restored.title'));
    } catch (writeError) {
      setState({ ...state, writeError });
    } finally {
      setBusyTask(null);
    }
  }

  return { state, busyTask, chooseFile, confirmRestore };
}
