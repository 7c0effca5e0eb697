import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HabitPickerGrid } from '../../components/HabitPickerGrid';
import { HabitStrip } from '../../components/HabitStrip';
import { Screen } from '../../components/Screen';
import { ScreenIntro } from '../../components/ScreenIntro';
import { useApp } from '../../context/AppContext';
import { useOverlay } from '../../context/OverlayContext';
import { MAP_CARD_COUNT } from '../../domain/mapGeometry';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createRecordId } from '../../storage/rows';

function SelectionProgress({ habitIds }) {
  const { t } = useTranslation();
  const progressLabel = t('connect.picker.progress', { pickedCount: habitIds.length });

  useAnnouncement(habitIds.length > 0 && progressLabel);

  return (
    <View className="gap-1">
      <HabitStrip habitIds={habitIds} size={24}>
        {Array.from({ length: MAP_CARD_COUNT - habitIds.length }, (_slot, index) => (
          <View
            key={index}
            className="h-6 w-6 rounded-full border-2 border-dashed border-outline-strong"
          />
        ))}
      </HabitStrip>
      <AppText variant="caption" color="foreground-muted">
        {progressLabel}
      </AppText>
    </View>
  );
}

export function MapPickerScreen({ navigation }) {
  const { t } = useTranslation();
  const { haptics } = useApp().services;
  const { showToast } = useOverlay();
  const [habitIds, setHabitIds] = useState([]);
  const isComplete = habitIds.length === MAP_CARD_COUNT;

  function handlePressHabit(habitId) {
    if (habitIds.includes(habitId)) {
      setHabitIds(habitIds.filter(selectedId => selectedId !== habitId));
    } else if (isComplete) {
      haptics.trigger('warning');
      showToast(t('connect.picker.limit'), 'info');
    } else {
      haptics.trigger('selection');
      setHabitIds([...habitIds, habitId]);
    }
  }

  function handleNext() {
    // A second tap arrives after this route has been replaced.
    if (navigation.isFocused()) {
      navigation.replace('MapCanvas', { mapId: createRecordId(), habitIds });
    }
  }

  const footer = (
    <View className="flex-row items-center gap-5">
      <SelectionProgress habitIds={habitIds} />
      <Button
        label={t('common.next')}
        disabled={!isComplete}
        className="flex-1"
        onPress={handleNext}
      />
    </View>
  );

  return (
    <Screen title={t('connect.newMap')} footer={footer}>
      <ScreenIntro title={t('connect.picker.heading')} subtitle={t('connect.picker.subtitle')} />
      <HabitPickerGrid selectedHabitIds={habitIds} onPressHabit={handlePressHabit} />
    </Screen>
  );
}
