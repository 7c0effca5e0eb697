import { useTranslation } from 'react-i18next';
import { useApp } from '../context/AppContext';
import { useOverlay } from '../context/OverlayContext';

export function useShareText() {
  const { t } = useTranslation();
  const { services } = useApp();
  const { showToast } = useOverlay();

  return async function shareText(message) {
    try {
      await services.share.shareText({ message });
    } catch {
      showToast(t('common.shareFailed'), 'error');
    }
  };
}
