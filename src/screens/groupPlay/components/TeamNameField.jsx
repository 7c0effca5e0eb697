import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { TextField } from '../../../components/TextField';
import { FIELD_LIMITS } from '../../../constants/fieldLimits';

/** `problem` comes from getTeamNameProblem. */
export function TeamNameField({ number, name, problem, canRemove, onChangeName, onRemove }) {
  const { t } = useTranslation();
  // The field's own counter says how far a name is over the limit.
  const hasMessage = problem !== null && problem !== 'tooLong';
  return (
    <View className="flex-row items-start">
      <View
        aria-hidden
        className="mr-2.5 mt-1 h-10 w-10 items-center justify-center rounded-badge bg-primary-container"
      >
        <AppText variant="title" color="primary" maxFontSizeMultiplier={1.4}>
          {number}
        </AppText>
      </View>
      <View className="flex-1">
        <TextField
          isCompact
          selectTextOnFocus
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          label={t('groupPlay.setup.nameLabel', { number })}
          limit={FIELD_LIMITS.teamName}
          errorMessage={hasMessage ? t(`groupPlay.setup.nameProblems.${problem}`) : undefined}
          value={name}
          onChangeText={onChangeName}
        />
      </View>
      <View className="pt-0.5">
        <IconButton
          label={t('groupPlay.setup.removeTeam', { number })}
          icon={faXmark}
          size={17}
          color="foreground-muted"
          disabled={!canRemove}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}
