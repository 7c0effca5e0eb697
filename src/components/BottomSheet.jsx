import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { GUTTER, MAX_CONTENT_WIDTHS } from '../constants/theme';
import { useOverlayState } from '../context/OverlayContext';
import { ThemeScope, useTheme } from '../context/ThemeContext';
import { useEntranceStyle } from '../hooks/useEntranceStyle';
import { AnimatedView } from './AnimatedView';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { IconButton } from './IconButton';
import { OverlayOutlet } from './OverlayOutlet';

const DISMISS_DISTANCE = 80;

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});

function SheetPanel({ title, footer, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));

  const dismissGesture = Gesture.Pan()
    .activeOffsetY(10)
    .onUpdate(event => dragDistance.set(Math.max(0, event.translationY)))
    .onEnd(event => {
      dragDistance.set(withSpring(0));
      if (event.translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      }
    });

  return (
    <AnimatedView
      className="shrink rounded-t-sheet bg-background"
      style={[{ paddingBottom: insets.bottom }, dragStyle]}
    >
      <GestureDetector gesture={dismissGesture}>
        <View collapsable={false} className="pl-5 pr-2 pt-2">
          <View className="h-1 w-10 self-center rounded-full bg-outline-strong" />
          <View className="flex-row items-center py-1">
            <AppText
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={1.3}
              className="flex-1"
            >
              {title}
            </AppText>
            <IconButton
              label={t('common.close')}
              icon={faXmark}
              size={18}
              color="foreground-muted"
              onPress={() => onClose()}
            />
          </View>
        </View>
      </GestureDetector>
      <ScrollView className="grow-0" keyboardShouldPersistTaps="handled">
        <View className="gap-3 px-4 pb-4 pt-1">{children}</View>
      </ScrollView>
      {footer && <View className="gap-2 px-4 pb-3 pt-1">{footer}</View>}
    </AnimatedView>
  );
}

function SheetModal(panelProps) {
  const { title, onClose } = panelProps;
  const { colorScheme } = useTheme();
  const { dialog, setIsSheetOpen } = useOverlayState();
  const insets = useSafeAreaInsets();
  const entranceStyle = useEntranceStyle(120);

  useEffect(() => {
    setIsSheetOpen(true);
    return () => setIsSheetOpen(false);
  }, [setIsSheetOpen]);

  // While a modal is open, Android sends Back here and not to BackHandler.
  const handleRequestClose = () => (dialog ? dialog.onClose(null) : onClose());

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={handleRequestClose}
    >
      {/* A modal is a separate native root, without the app's gesture root or theme variables. */}
      <GestureHandlerRootView
        // On iOS this is a plain View, and a flattened view receives no escape gesture.
        collapsable={false}
        onAccessibilityEscape={handleRequestClose}
      >
        <ThemeScope colorScheme={colorScheme} className="flex-1">
          <OverlayOutlet isInSheet>
            <Backdrop onPress={() => onClose()} />
            <KeyboardAvoidingView
              behavior="padding"
              keyboardVerticalOffset={-insets.bottom}
              style={[styles.container, { paddingTop: insets.top + GUTTER }]}
            >
              <AnimatedView
                className="w-full shrink self-center"
                style={[{ maxWidth: MAX_CONTENT_WIDTHS.text }, entranceStyle]}
              >
                <SheetPanel {...panelProps} />
              </AnimatedView>
            </KeyboardAvoidingView>
          </OverlayOutlet>
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}

/**
 * The app's only native modal. It is open while it is mounted on the focused screen. iOS cannot
 * present one modal while it dismisses another, so change a sheet's content instead of swapping.
 */
export function BottomSheet(props) {
  return useIsFocused() && <SheetModal {...props} />;
}
