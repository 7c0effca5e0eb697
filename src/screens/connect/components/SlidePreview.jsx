import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { SLIDE_SIZE } from './MapSlide';
import { SlideCapture } from './SlideCapture';

/** Shows the PNG that will be shared. While `imageBase64` is null, it captures one. */
export function SlidePreview({ map, imageBase64, onCapture }) {
  const { t } = useTranslation();
  const [captureError, setCaptureError] = useState(null);

  useAnnouncement(captureError && t('connect.export.failed'));

  if (captureError) {
    return (
      <Card className="gap-3 p-5">
        <AppText role="alert" variant="label" className="text-center">
          {t('connect.export.failed')}
        </AppText>
        <Button
          label={t('common.tryAgain')}
          variant="secondary"
          onPress={() => setCaptureError(null)}
        />
      </Card>
    );
  }

  return (
    <Card className="p-1">
      <View
        className="overflow-hidden rounded-badge"
        style={{ aspectRatio: SLIDE_SIZE.width / SLIDE_SIZE.height }}
      >
        {imageBase64 ? (
          <Image
            accessible
            accessibilityIgnoresInvertColors
            role="img"
            aria-label={t('connect.export.pictureLabel', { title: map.title })}
            source={{ uri: `data:image/png;base64,${imageBase64}` }}
            resizeMode="contain"
            className="flex-1"
          />
        ) : (
          <SlideCapture map={map} onCapture={onCapture} onError={setCaptureError} />
        )}
      </View>
    </Card>
  );
}
