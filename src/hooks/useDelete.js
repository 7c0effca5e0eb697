import { useTranslation } from 'react-i18next';
import { useOverlay } from '../context/OverlayContext';
import { describeWriteError } from '../localization/describeWriteError';

/** Returns a function that calls `performDelete`, shows the outcome, and returns whether it worked. */
export function useDelete() {
  const { t } = useTranslation();
  const { showToast } = useOverlay();

  return function attemptDelete({ successMessage, performDelete }) {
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
