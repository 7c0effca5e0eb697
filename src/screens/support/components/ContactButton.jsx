import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useApp } from '../../../context/AppContext';

/** Opens the mail composer, or shows `emailAddress` for copying if no app handles mailto links. */
export function ContactButton({ emailAddress }) {
  const { t } = useTranslation();
  const { linking } = useApp().services;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function handlePress() {
    const subject = encodeURIComponent(t('support.contact.subject'));
    try {
      await linking.openUrl(`mailto:${emailAddress}?subject=${subject}`);
    } catch {
      setIsSheetOpen(true);
    }
  }

  return (
    <>
      <Button label={t('support.contact.button')} icon={faEnvelope} onPress={handlePress} />
      {isSheetOpen && (
        <BottomSheet
          title={t('support.contact.noMailAppTitle')}
          onClose={() => setIsSheetOpen(false)}
        >
          <AppText variant="label" weight="regular" color="foreground-secondary" className="px-1">
            {t('support.contact.noMailAppMessage')}
          </AppText>
          <Card variant="tinted">
            <AppText
              selectable
              variant="header"
              color="primary"
              maxFontSizeMultiplier={1.4}
              className="px-3 py-5 text-center"
            >
              {emailAddress}
            </AppText>
          </Card>
        </BottomSheet>
      )}
    </>
  );
}
