import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ChipGroup } from '../../../components/ChipGroup';
import { SectionHeading } from '../../../components/SectionHeading';
import { BUILT_IN_CONTEXTS, CUSTOM_CONTEXT } from '../../../domain/challengeContexts';

export function SubjectPicker({ value, onChange }) {
  const { t } = useTranslation();
  const options = [
    { value: CUSTOM_CONTEXT, label: t('game.editor.noSubject') },
    ...BUILT_IN_CONTEXTS.map(context => ({ value: context, label: t(`game.contexts.${context}`) })),
  ];
  return (
    <View className="gap-2">
      <SectionHeading variant="subtle" title={t('game.setup.subject')} />
      <View className="-mx-4">
        <ChipGroup
          label={t('game.setup.subject')}
          options={options}
          value={value}
          onChange={onChange}
        />
      </View>
      <AppText variant="caption" color="foreground-muted" className="px-1">
        {t('game.editor.subjectHint')}
      </AppText>
    </View>
  );
}
