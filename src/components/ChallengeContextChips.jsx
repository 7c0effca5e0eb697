import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CHALLENGE_CONTEXTS } from '../domain/challengeContexts';
import { ChipGroup } from './ChipGroup';

/** Chooses which challenges a list shows. It extends into the list's gutter. */
export function ChallengeContextChips({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <View className="-mx-4">
      <ChipGroup
        label={t('game.setup.subject')}
        options={CHALLENGE_CONTEXTS.map(context => ({
          value: context,
          label: t(`game.contexts.${context}`),
        }))}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}
