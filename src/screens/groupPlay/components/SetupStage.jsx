import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ChallengeCard } from '../../../components/ChallengeCard';
import { ChipButton } from '../../../components/ChipButton';
import { Grid } from '../../../components/Grid';
import { IconButton } from '../../../components/IconButton';
import { SaveErrorBanner } from '../../../components/SaveErrorBanner';
import { Screen } from '../../../components/Screen';
import { useOverlay } from '../../../context/OverlayContext';
import {
  addTeam,
  findNextTeam,
  getTeamNameProblem,
  hasValidTeamNames,
  TEAM_COUNT,
  updateTeam,
} from '../../../domain/teams';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLayout } from '../../../hooks/useLayout';
import { TeamNameField } from './TeamNameField';

const MIN_FIELD_WIDTH = 280;

export function SetupStage({ editor, defaultNames, hasPreviousNames, onChangeChallenge }) {
  const { challengeText, teams } = editor.value;
  const { t } = useTranslation();
  const { showDialog } = useOverlay();
  const { getColumnCount } = useLayout();
  const canRemoveTeam = teams.length > TEAM_COUNT.min;
  const isDealt = !findNextTeam(teams);
  const teamCountLabel = t('groupPlay.teamCount', { count: teams.length });

  useAnnouncement(teamCountLabel);

  async function confirmRemoval() {
    const actionId = await showDialog({
      title: t('groupPlay.setup.removeTitle'),
      message: t('groupPlay.setup.removeMessage'),
      actions: [{ id: 'remove', label: t('groupPlay.setup.remove'), variant: 'destructive' }],
    });
    return actionId === 'remove';
  }

  async function removeTeam(teamIndex) {
    if (teams[teamIndex].answer === '' || (await confirmRemoval())) {
      editor.updateValue({ teams: teams.toSpliced(teamIndex, 1) });
    }
  }

  const footer = (
    <>
      <SaveErrorBanner error={editor.saveError} />
      <Button
        label={isDealt ? t('groupPlay.setup.continue') : t('groupPlay.setup.start')}
        disabled={!hasValidTeamNames(teams)}
        onPress={() => editor.updateValue({ stage: isDealt ? 'discussion' : 'deal' })}
      />
    </>
  );

  return (
    <Screen title={t('groupPlay.setup.title')} footer={footer}>
      <ChallengeCard overline={t('groupPlay.challenge')} text={challengeText}>
        <View className="pt-2">
          <ChipButton
            label={t('groupPlay.setup.changeChallenge')}
            icon={faPen}
            onPress={onChangeChallenge}
          />
        </View>
      </ChallengeCard>
      <View className="flex-row items-center gap-2 pl-1 pt-2">
        <View className="flex-1">
          <AppText role="heading" aria-level={2} variant="heading">
            {teamCountLabel}
          </AppText>
          <AppText variant="secondary" color="foreground-secondary">
            {hasPreviousNames
              ? t('groupPlay.setup.previousNamesHint')
              : t('groupPlay.setup.defaultNamesHint')}
          </AppText>
        </View>
        <IconButton
          label={t('groupPlay.setup.removeLastTeam')}
          icon={faMinus}
          variant="raised"
          size={17}
          disabled={!canRemoveTeam}
          onPress={() => removeTeam(teams.length - 1)}
        />
        <IconButton
          label={t('groupPlay.setup.addTeam')}
          icon={faPlus}
          variant="raised"
          size={17}
          disabled={teams.length === TEAM_COUNT.max}
          onPress={() => editor.updateValue({ teams: addTeam(teams, defaultNames) })}
        />
      </View>
      <Grid columnCount={getColumnCount(MIN_FIELD_WIDTH)}>
        {teams.map((team, index) => (
          <TeamNameField
            key={index}
            number={index + 1}
            name={team.name}
            problem={getTeamNameProblem(teams, index)}
            canRemove={canRemoveTeam}
            onChangeName={name => editor.updateValue({ teams: updateTeam(teams, index, { name }) })}
            onRemove={() => removeTeam(index)}
          />
        ))}
      </Grid>
    </Screen>
  );
}
