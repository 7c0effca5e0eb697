import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, View } from 'react-native';
import { ThemeScope } from '../../../context/ThemeContext';
import { computeMapLayout } from '../../../domain/mapLayout';
import { countCharacters, sanitizeText } from '../../../domain/text';
import { DrawingText } from './DrawingText';
import { MapDrawing } from './MapDrawing';
import { SlideLegend } from './SlideLegend';

/** In pixels, like every length in this file. Text that does not fit makes the slide taller. */
export const SLIDE_SIZE = { width: 1920, height: 1080 };

const DRAWING_ZOOM = 2.025;
const MAX_LARGE_TITLE_LENGTH = 32;

/** The exported picture. `ref` receives the view to capture. */
export const MapSlide = memo(function MapSlide({ ref, map, onImageLoadEnd }) {
  const { t } = useTranslation();
  const layout = computeMapLayout(map);
  // A capture has the view's size in physical pixels, and resizing it would blur the text.
  const scale = 1 / PixelRatio.get();
  const titleFontSize = countCharacters(map.title) <= MAX_LARGE_TITLE_LENGTH ? 62 : 48;

  return (
    <ThemeScope colorScheme="light">
      <View
        ref={ref}
        collapsable={false}
        className="flex-row bg-background-end"
        style={{
          width: SLIDE_SIZE.width * scale,
          minHeight: SLIDE_SIZE.height * scale,
          paddingVertical: 50 * scale,
          paddingHorizontal: 60 * scale,
          gap: 44 * scale,
        }}
      >
        <View className="flex-1" style={{ gap: 16 * scale }}>
          <View className="grow justify-center" style={{ gap: 28 * scale }}>
            <View style={{ gap: 6 * scale }}>
              <DrawingText fontSize={26} scale={scale} weight="bold" color="primary">
                {t('connect.export.overline', { count: map.links.length })}
              </DrawingText>
              <DrawingText fontSize={titleFontSize} scale={scale} weight="bold">
                {sanitizeText(map.title)}
              </DrawingText>
            </View>
            {map.links.length > 0 && (
              <SlideLegend links={map.links} layout={layout} scale={scale} />
            )}
          </View>
          <DrawingText fontSize={20} scale={scale} weight="medium" color="foreground-muted">
            {t('connect.export.credit')}
          </DrawingText>
        </View>
        <View
          className="self-center border-outline bg-surface"
          style={{ borderRadius: 44 * scale, borderWidth: 2 * scale }}
        >
          <MapDrawing
            positions={map.positions}
            layout={layout}
            scale={DRAWING_ZOOM * scale}
            onImageLoadEnd={onImageLoadEnd}
          />
        </View>
      </View>
    </ThemeScope>
  );
});
