import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Excerpt } from '../../../components/Excerpt';
import { validateNote } from '../../../domain/note';
import { useLayout } from '../../../hooks/useLayout';
import { formatShortDate } from '../../../localization/formatDate';
import { CardSlice } from './CardSlice';
import { DraftLabel } from './StatusLabel';

export function NoteRow({ note, searchTerms, isFirst, isLast, onPress }) {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      <AppPressable className="gap-0.5 px-4 py-3" onPress={onPress}>
        <View className={hasLargeText ? '' : 'flex-row justify-between gap-3'}>
          {note.title === '' ? (
            <AppText variant="title" weight="semibold" color="foreground-muted">
              {t('notes.list.untitled')}
            </AppText>
          ) : (
            <Excerpt
              text={note.title}
              searchTerms={searchTerms}
              variant="title"
              className="shrink"
            />
          )}
          <AppText variant="caption" color="foreground-muted" className="shrink-0 pt-[3px]">
            {formatShortDate(note.updatedAt)}
          </AppText>
        </View>
        {note.body !== '' && (
          <Excerpt
            text={note.body}
            searchTerms={searchTerms}
            variant="secondary"
            color="foreground-secondary"
            numberOfLines={hasLargeText ? 3 : 2}
          />
        )}
        {note.isDraft && <DraftLabel problem={validateNote(note).problem} />}
      </AppPressable>
    </CardSlice>
  );
}
