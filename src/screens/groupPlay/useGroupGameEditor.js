import { useTranslation } from 'react-i18next';
import { FIELD_LIMITS } from '../../constants/fieldLimits';
import { useApp } from '../../context/AppContext';
import { findNextTeam, hasValidTeamNames } from '../../domain/teams';
import { isWithinLimit } from '../../domain/text';
import { useEditor } from '../../hooks/useEditor';
import { saveGroupGame } from '../../storage/groupGames';

export const GAME_IN_PROGRESS_DRAFT_ID = 'groupGame:new';

/** A useEditor whose value is a group game. */
export function useGroupGameEditor({ draftId, initialValue }) {
  const { t } = useTranslation();
  const { database } = useApp();

  function getValidationMessage({ teams, debrief }) {
    if (!hasValidTeamNames(teams)) {
      return t('groupPlay.invalid.names');
    }
    if (findNextTeam(teams)) {
      return t('groupPlay.invalid.undealt');
    }
    const overLimitTeam = teams.find(team => !isWithinLimit(team.answer, FIELD_LIMITS.answer));
    if (overLimitTeam) {
      return t('groupPlay.invalid.answer', { name: overLimitTeam.name });
    }
    return isWithinLimit(debrief, FIELD_LIMITS.debrief) ? null : t('groupPlay.invalid.debrief');
  }

  return useEditor({
    draftId,
    initialValue,
    getValidationMessage,
    writeValue: game => saveGroupGame(database, game),
  });
}
