import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { describeWriteError } from '../localization/describeWriteError';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

/** Renders nothing while `error` is null. Pass `onRetry` where no Save button can retry. */
export function SaveErrorBanner({ error, titleKey = 'common.writeError.notSaved', onRetry }) {
  const { t } = useTranslation();
  const title = t(titleKey);
  const cause = error && describeWriteError(error);

  useAnnouncement(cause && `${title}. ${cause}`);

  if (!cause) {
    return null;
  }
  return (
    <View
      role="alert"
      className="flex-row flex-wrap items-center justify-end gap-x-3 rounded-card bg-error-container px-4 py-2.5"
    >
      <Icon icon={faTriangleExclamation} color="error" />
      <View className="min-w-[55%] flex-1">
        <AppText variant="secondary" weight="bold" color="error" maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={1.4}>
          {cause}
        </AppText>
      </View>
      {onRetry && <Button label={t('common.tryAgain')} variant="plain" onPress={onRetry} />}
    </View>
  );
}
