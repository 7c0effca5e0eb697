import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../constants/theme';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useEntranceStyle } from '../hooks/useEntranceStyle';
import { AnimatedView } from './AnimatedView';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { Button } from './Button';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Absorbs the second half of a double tap, which could land on a destructive button. */
function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return isActive && <View collapsable={false} className="absolute inset-0" />;
}

/** Opened through `showDialog` of useOverlay. */
export function Dialog({ title, message, actions, cancelLabel, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const entranceStyle = useEntranceStyle(16);
  const handleCancel = () => onClose(null);

  useAndroidBack(handleCancel);

  useAnnouncement(title);

  return (
    <View
      className="absolute inset-0 items-center justify-center px-6"
      style={{ paddingTop: insets.top + GUTTER, paddingBottom: insets.bottom + GUTTER }}
    >
      <Backdrop onPress={handleCancel} />
      <AnimatedView
        role="alertdialog"
        aria-modal
        aria-label={title}
        className="w-full max-w-sm shrink overflow-hidden rounded-sheet bg-surface"
        style={entranceStyle}
        onAccessibilityEscape={handleCancel}
      >
        <ScrollView className="grow-0" alwaysBounceVertical={false}>
          <View className="gap-2 px-5 pb-3 pt-6">
            <AppText
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={1.6}
              className="text-center"
            >
              {title}
            </AppText>
            <AppText
              variant="label"
              weight="regular"
              color="foreground-secondary"
              className="mb-3 text-center"
            >
              {message}
            </AppText>
            {actions.map(({ id, ...buttonProps }) => (
              <Button key={id} {...buttonProps} onPress={() => onClose(id)} />
            ))}
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="plain"
              onPress={handleCancel}
            />
          </View>
        </ScrollView>
      </AnimatedView>
      <DoubleTapGuard key={title} />
    </View>
  );
}
