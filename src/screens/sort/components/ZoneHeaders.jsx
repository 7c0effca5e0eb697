import { faCircleQuestion } from '@fortawesome/free-solid-svg-icons/faCircleQuestion';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useLayout } from '../../../hooks/useLayout';

const MAX_HEADER_FONT_SCALE = 1.5;

export function ColumnHeader({ label, cardCount }) {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  return (
    <View
      accessible
      role="heading"
      aria-level={2}
      aria-label={t('sort.zoneCount', { label, count: cardCount })}
      className="min-h-11 flex-row items-center gap-1.5 px-3 py-1.5"
    >
      <AppText
        variant={isNarrow ? 'secondary' : 'title'}
        weight="bold"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        className="flex-1"
      >
        {label}
      </AppText>
      <View className="min-w-7 items-center rounded-full bg-surface px-1.5 py-0.5">
        <AppText variant="caption" weight="bold" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {cardCount}
        </AppText>
      </View>
    </View>
  );
}

export function TrayHeader({ cardCount, hasSelection, onShowQuestions }) {
  const { t } = useTranslation();
  const { hasLargeText, isNarrow } = useLayout();
  const questionsProps = {
    label: t('sort.board.questions'),
    icon: faCircleQuestion,
    variant: 'plain',
    onPress: onShowQuestions,
  };
  const questionsButton = hasLargeText ? (
    <IconButton {...questionsProps} size={28} color="primary" />
  ) : (
    <Button {...questionsProps} className="-mr-2" />
  );

  return (
    <View
      className={`flex-row items-center justify-between gap-3 px-4 ${hasLargeText ? 'min-h-14' : 'min-h-12'}`}
    >
      <AppText
        role="heading"
        aria-level={2}
        variant="title"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {t('sort.board.remaining', { count: cardCount })}
      </AppText>
      {hasSelection ? (
        questionsButton
      ) : (
        <AppText
          variant="caption"
          color="foreground-secondary"
          maxFontSizeMultiplier={isNarrow ? 1.1 : 1.3}
          className="flex-1 text-right"
        >
          {t('sort.board.hint')}
        </AppText>
      )}
    </View>
  );
}
