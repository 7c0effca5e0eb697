import { useEffect, useReducer, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { useTheme } from '../../../context/ThemeContext';
import { MAP_CARD_COUNT } from '../../../domain/mapGeometry';
import { MapSlide } from './MapSlide';

// On iOS the default method can return a blank image for a view that is larger than the screen.
const CAPTURE_OPTIONS = { format: 'png', result: 'base64', useRenderInContext: true };

/**
 * Lays out the full-size slide behind a progress indicator, and captures it once its pictures have
 * loaded. `onCapture(base64)` and `onError(error)` must keep their identity between renders.
 */
export function SlideCapture({ map, onCapture, onError }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const slideRef = useRef(null);
  const [loadedImageCount, handleImageLoadEnd] = useReducer(count => count + 1, 0);
  const isReady = loadedImageCount >= MAP_CARD_COUNT;

  useEffect(() => {
    if (isReady) {
      captureRef(slideRef, CAPTURE_OPTIONS).then(onCapture, onError);
    }
  }, [isReady, onCapture, onError]);

  return (
    <>
      <View aria-hidden className="absolute left-0 top-0">
        <MapSlide ref={slideRef} map={map} onImageLoadEnd={handleImageLoadEnd} />
      </View>
      <View className="absolute inset-0 items-center justify-center bg-surface">
        <ActivityIndicator aria-label={t('connect.export.preparing')} color={colors.primary} />
      </View>
    </>
  );
}
