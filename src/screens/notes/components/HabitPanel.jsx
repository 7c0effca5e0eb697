import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { BulletList } from '../../../components/BulletList';
import { Card } from '../../../components/Card';
import { HabitThumbnail } from '../../../components/HabitThumbnail';
import { Icon } from '../../../components/Icon';
import { Overline } from '../../../components/Overline';

/** The habit's title above its collapsible questions. It shrinks and scrolls when room is short. */
export function HabitPanel({ habit, isExercise, isExpanded, onToggle }) {
  const { t } = useTranslation();
  return (
    <Card className={`mb-2 overflow-hidden ${isExpanded ? 'shrink' : ''}`}>
      <AppPressable
        aria-expanded={isExpanded}
        className="flex-row items-center gap-3 px-3.5 py-2.5"
        onPress={onToggle}
      >
        <HabitThumbnail habit={habit} size={44} />
        <View className="flex-1">
          <AppText variant="title" maxFontSizeMultiplier={1.5}>
            {habit.title}
          </AppText>
          <AppText variant="caption" color="foreground-muted" maxFontSizeMultiplier={1.5}>
            {t(isExercise ? 'notes.editor.exercise' : 'notes.editor.questions')}
          </AppText>
        </View>
        <Icon icon={isExpanded ? faChevronUp : faChevronDown} size={14} color="foreground-muted" />
      </AppPressable>
      {isExpanded && (
        <ScrollView
          persistentScrollbar
          tabIndex={0}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="always"
          className="grow-0"
        >
          <View className="gap-2 px-4 pb-3.5">
            {isExercise && (
              <>
                <AppText variant="label" weight="regular">
                  {habit.exercise}
                </AppText>
                <Overline habit={habit}>{t('notes.editor.questions')}</Overline>
              </>
            )}
            <BulletList items={habit.questions} variant="secondary" color="foreground-secondary" />
          </View>
        </ScrollView>
      )}
    </Card>
  );
}
