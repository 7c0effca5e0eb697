import { useTranslation } from 'react-i18next';
import { useOverlay } from '../context/OverlayContext';
import { describeWriteError } from '../localization/describeWriteError';

/** Returns a function that asks, calls `performDelete`, and resolves to whether it succeeded. */
export function useConfirmedDelete() {
  const { t } = useTranslation();
  const { showDialog, showToast } = useOverlay();

  return async function confirmDelete({ title, message, successMessage, performDelete }) {
    const actionId = await showDialog({
      title,
      message,
      actions: [{ id: 'delete', label: t('common.delete'), variant: 'destructive' }],
    });
    if (actionId !== 'delete') {
      return false;
    }
    try {
      performDelete();
    } catch (error) {
      showToast(t('common.writeError.notDeleted', { cause: describeWriteError(error) }), 'error');
      return false;
    }
    showToast(successMessage);
    return true;
  };
}
