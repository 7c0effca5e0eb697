import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { writeExportImage } from '../../actions/exportFiles';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { useApp } from '../../context/AppContext';
import { useOverlay } from '../../context/OverlayContext';
import { useShareText } from '../../hooks/useShareText';
import { describeWriteError } from '../../localization/describeWriteError';
import { SlidePreview } from './components/SlidePreview';
import { buildMapSummary } from './mapText';

export function MapExportScreen({ route }) {
  const { map } = route.params;
  const { t } = useTranslation();
  const { content, services } = useApp();
  const { showToast } = useOverlay();
  const shareText = useShareText();
  const [imageBase64, setImageBase64] = useState(null);
  // A second export would delete the file that the first share sheet is about to read.
  const [isSharing, setIsSharing] = useState(false);
  const summary = buildMapSummary(map, content.habitsById);

  async function shareImage(url) {
    try {
      await services.share.shareImage({ url, message: summary });
    } catch {
      showToast(t('common.shareFailed'), 'error');
    }
  }

  async function handleShareImage() {
    setIsSharing(true);
    try {
      await shareImage(await writeExportImage(services, imageBase64));
    } catch (error) {
      showToast(t('connect.export.notWritten', { cause: describeWriteError(error) }), 'error');
    }
    setIsSharing(false);
  }

  const footer = (
    <ButtonRow>
      <Button
        label={t('connect.export.shareText')}
        variant="secondary"
        onPress={() => shareText(summary)}
      />
      <Button
        label={t('connect.export.sharePicture')}
        icon={faShareNodes}
        disabled={imageBase64 === null || isSharing}
        onPress={handleShareImage}
      />
    </ButtonRow>
  );

  return (
    <Screen title={t('connect.export.title')} footer={footer}>
      <SectionHeading title={t('connect.export.picture')} />
      <SlidePreview map={map} imageBase64={imageBase64} onCapture={setImageBase64} />
      <AppText variant="caption" color="foreground-muted" className="px-1">
        {t('connect.export.pictureCaption')}
      </AppText>
      <SectionHeading title={t('connect.export.summary')} className="mt-2" />
      {/* A hardware keyboard can scroll only to content that takes focus. */}
      <Card tabIndex={0} className="p-4">
        <AppText selectable variant="secondary" color="foreground-secondary">
          {summary}
        </AppText>
      </Card>
    </Screen>
  );
}
