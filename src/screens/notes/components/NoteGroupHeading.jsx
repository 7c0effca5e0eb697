import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { HabitThumbnail } from '../../../components/HabitThumbnail';
import { SectionHeading } from '../../../components/SectionHeading';
import { useApp } from '../../../context/AppContext';
import { formatNumber } from '../../../localization/formatNumber';

/** A `noteCount` of null hides the count. */
export function NoteGroupHeading({ habitId, noteCount }) {
  const { t } = useTranslation();
  const habit = useApp().content.habitsById[habitId];
  return (
    <View className="flex-row items-center gap-1.5 pb-1 pt-2">
      <HabitThumbnail habit={habit} size={32} />
      <SectionHeading title={habit.title} className="flex-1" />
      {noteCount !== null && (
        <AppText variant="caption" color="foreground-muted">
          {t('notes.list.noteCount', { count: noteCount, formattedCount: formatNumber(noteCount) })}
        </AppText>
      )}
    </View>
  );
}
