import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { HabitThumbnail } from '../../../components/HabitThumbnail';
import { FIELD_LIMITS } from '../../../constants/fieldLimits';
import { useApp } from '../../../context/AppContext';
import { useOverlay } from '../../../context/OverlayContext';
import { removeLink, setLinkLabel } from '../../../domain/mapEdits';
import { isWithinLimit } from '../../../domain/text';
import { WrappingTextField } from './WrappingTextField';

function LinkedHabits({ link }) {
  const { habitsById } = useApp().content;
  return (
    <View className="flex-row">
      <View className="absolute left-1/4 top-[26px] h-[3px] w-1/2 bg-primary" />
      {[link.fromHabitId, link.toHabitId].map(habitId => (
        <View key={habitId} className="flex-1 items-center gap-1.5 px-1">
          <HabitThumbnail habit={habitsById[habitId]} size={56} />
          <AppText
            variant="secondary"
            weight="semibold"
            maxFontSizeMultiplier={1.5}
            className="text-center"
          >
            {habitsById[habitId].title}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** Writes each keystroke to `editor`, so no way of closing the sheet loses text. */
export function LinkSheet({ link, editor, onClose }) {
  const { t } = useTranslation();
  const { showToast } = useOverlay();
  const undoGroupId = useId();

  function handleChangeLabel(label) {
    editor.applyEdit(setLinkLabel(editor.value, link.id, label), undoGroupId);
  }

  function handleDelete() {
    editor.applyEdit(removeLink(editor.value, link.id));
    onClose();
    showToast(t('connect.link.deleted'));
  }

  const footer = (
    <ButtonRow>
      <Button
        label={t('connect.link.delete')}
        icon={faTrashCan}
        variant="destructive"
        onPress={handleDelete}
      />
      <Button
        label={t('common.done')}
        icon={faCheck}
        disabled={!isWithinLimit(link.label, FIELD_LIMITS.linkLabel)}
        onPress={onClose}
      />
    </ButtonRow>
  );

  return (
    <BottomSheet title={t('connect.link.title')} footer={footer} onClose={onClose}>
      <LinkedHabits link={link} />
      <WrappingTextField
        label={t('connect.link.label')}
        placeholder={t('connect.link.placeholder')}
        limit={FIELD_LIMITS.linkLabel}
        value={link.label}
        onChangeText={handleChangeLabel}
      />
    </BottomSheet>
  );
}
