import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { DraftLabel, StatusLabel } from './StatusLabel';

// Longer than the gap between keystrokes, so that a save during typing does not flash "Saved".
const SAVING_LABEL_DELAY_MS = 400;

/** `problem` comes from validateNote. */
export function SaveIndicator({ isSavePending, isStored, problem }) {
  const { t } = useTranslation();
  const [wasSavePending] = useDebounce(isSavePending, SAVING_LABEL_DELAY_MS);

  if (isSavePending || wasSavePending) {
    return <StatusLabel label={t('notes.editor.saving')} icon={faPen} />;
  }
  if (!isStored) {
    return <StatusLabel label={t('notes.editor.unsaved')} icon={faPen} />;
  }
  if (problem === 'blank') {
    return <StatusLabel label={t('notes.editor.emptied')} icon={faClockRotateLeft} />;
  }
  if (problem) {
    return <DraftLabel problem={problem} />;
  }
  return <StatusLabel label={t('common.saved')} icon={faCircleCheck} iconColor="primary" />;
}
