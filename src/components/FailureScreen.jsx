import { faCircleArrowUp } from '@fortawesome/free-solid-svg-icons/faCircleArrowUp';
import { faDatabase } from '@fortawesome/free-solid-svg-icons/faDatabase';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

const ICONS = {
  crash: faTriangleExclamation,
  newerDatabase: faCircleArrowUp,
  unreadableData: faDatabase,
};

/** Needs no storage, content or navigation. `kind` is a key of ICONS. */
export function FailureScreen({ kind, error, splash, onRetry }) {
  const { t } = useTranslation();

  useEffect(() => {
    splash.hide();
  }, [splash]);

  const header = (
    <AppText role="heading" variant="header" className="p-4 text-center">
      {t('common.appName')}
    </AppText>
  );

  return (
    <Screen header={header}>
      <View className="grow justify-center gap-4 pb-12">
        <EmptyState
          icon={ICONS[kind]}
          accent="coral"
          title={t(`common.failure.${kind}.title`)}
          message={t(`common.failure.${kind}.message`)}
        >
          <Button label={t('common.tryAgain')} onPress={onRetry} />
        </EmptyState>
        <AppText selectable variant="caption" color="foreground-muted" className="text-center">
          {t('common.failure.detail', { detail: error.message })}
        </AppText>
      </View>
    </Screen>
  );
}
