import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { useApp } from '../../../context/AppContext';
import { useTheme } from '../../../context/ThemeContext';
import { getTimeOfDay, parseTimeOfDay } from '../../../domain/timeOfDay';
import { formatTimeOfDay } from '../../../localization/formatTimeOfDay';

function TimeDialog({ initialTime, onConfirm, onClose }) {
  const { t } = useTranslation();
  const { TimePicker, locale } = useApp().services;
  return (
    <TimePicker
      accessibilityLabel={t('settings.time.pickerLabel')}
      value={initialTime}
      is24Hour={locale.uses24HourClock()}
      onChange={onConfirm}
      onDismiss={onClose}
    />
  );
}

// An inline picker reports every turn of its wheels, so the time is held until it is confirmed.
function TimeSheet({ initialTime, onConfirm, onClose }) {
  const { t } = useTranslation();
  const { TimePicker } = useApp().services;
  const { colorScheme } = useTheme();
  const [time, setTime] = useState(initialTime);
  return (
    <BottomSheet
      title={t('settings.time.sheetTitle')}
      footer={<Button label={t('common.save')} onPress={() => onConfirm(time)} />}
      onClose={onClose}
    >
      <TimePicker
        accessibilityLabel={t('settings.time.pickerLabel')}
        value={time}
        colorScheme={colorScheme}
        onChange={setTime}
      />
    </BottomSheet>
  );
}

const PICKERS_BY_PRESENTATION = { dialog: TimeDialog, inline: TimeSheet };

export function TimeRow({ timeOfDay, onChange }) {
  const { t } = useTranslation();
  const { locale, timePickerPresentation } = useApp().services;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const Picker = PICKERS_BY_PRESENTATION[timePickerPresentation];

  function handleConfirm(time) {
    setIsPickerOpen(false);
    onChange(getTimeOfDay(time));
  }

  return (
    <>
      <ListRow
        icon={faClock}
        label={t('settings.time.label')}
        value={formatTimeOfDay(timeOfDay, locale)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <Picker
          initialTime={parseTimeOfDay(timeOfDay)}
          onConfirm={handleConfirm}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
