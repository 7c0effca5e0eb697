import { faCircleHalfStroke } from '@fortawesome/free-solid-svg-icons/faCircleHalfStroke';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { ListRow } from '../../../components/ListRow';
import { useApp } from '../../../context/AppContext';
import { useSetting } from '../../../hooks/useSetting';
import { AppearanceOption } from './AppearanceOption';

const COLOR_SCHEMES_BY_APPEARANCE = { system: ['light', 'dark'], light: ['light'], dark: ['dark'] };

export function AppearanceRow() {
  const { t } = useTranslation();
  const { settings } = useApp();
  const selectedAppearance = useSetting('appearance');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('settings.appearance.label');

  return (
    <>
      <ListRow
        icon={faCircleHalfStroke}
        label={label}
        value={t(`settings.appearance.${selectedAppearance}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet title={label} onClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup" aria-label={label} className="flex-row gap-2">
            {Object.entries(COLOR_SCHEMES_BY_APPEARANCE).map(([appearance, colorSchemes]) => (
              <AppearanceOption
                key={appearance}
                label={t(`settings.appearance.${appearance}`)}
                colorSchemes={colorSchemes}
                isSelected={appearance === selectedAppearance}
                onPress={() => settings.set('appearance', appearance)}
              />
            ))}
          </View>
          <AppText variant="secondary" color="foreground-muted" className="pb-2 text-center">
            {t('settings.appearance.hint')}
          </AppText>
        </BottomSheet>
      )}
    </>
  );
}
