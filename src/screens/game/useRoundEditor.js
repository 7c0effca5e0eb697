import { useTranslation } from 'react-i18next';
import { FIELD_LIMITS } from '../../constants/fieldLimits';
import { useApp } from '../../context/AppContext';
import { isWithinLimit } from '../../domain/text';
import { useEditor } from '../../hooks/useEditor';
import { saveGameRound } from '../../storage/gameRounds';

/** A useEditor whose value is a game round. */
export function useRoundEditor({ draftId, initialValue }) {
  const { t } = useTranslation();
  const { database } = useApp();
  return useEditor({
    draftId,
    initialValue,
    getValidationMessage: ({ answer }) =>
      isWithinLimit(answer, FIELD_LIMITS.answer) ? null : t('game.answer.invalid'),
    writeValue: round => saveGameRound(database, round),
  });
}
