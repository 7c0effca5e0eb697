import { useTranslation } from 'react-i18next';
import { useOverlay } from '../context/OverlayContext';
import { useDelete } from './useDelete';

/** Like useDelete, after a dialog with `title` and `message`. Resolves to false on cancel. */
export function useConfirmedDelete() {
  const { t } = useTranslation();
  const { showDialog } = useOverlay();
  const attemptDelete = useDelete();

  return async function confirmDelete({ title, message, ...deletion }) {
    const actionId = await showDialog({
      title,
      message,
      actions: [{ id: 'delete', label: t('common.delete'), variant: 'destructive' }],
    });
    return actionId === 'delete' && attemptDelete(deletion);
  };
}
