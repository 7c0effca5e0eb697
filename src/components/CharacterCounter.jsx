import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { describeLengthProblem } from '../localization/describeLengthProblem';
import { formatNumber } from '../localization/formatNumber';
import { AppText } from './AppText';

/** `limit` is an entry of FIELD_LIMITS. `errorMessage` replaces the message about length. */
export function CharacterCounter({ characterCount, limit, errorMessage }) {
  const { t } = useTranslation();
  const hasError = Boolean(errorMessage) || characterCount > limit.max;
  const color = hasError ? 'error' : 'foreground-muted';
  const lengthMessage = characterCount > 0 ? describeLengthProblem(characterCount, limit) : null;
  const message = errorMessage ?? lengthMessage;

  useAnnouncement(hasError && message);

  return (
    <View className="flex-row gap-3 px-1">
      <AppText variant="caption" color={color} maxFontSizeMultiplier={1.4} className="flex-1">
        {message}
      </AppText>
      <AppText variant="caption" color={color} maxFontSizeMultiplier={1.4}>
        {t('common.counter.count', {
          characterCount: formatNumber(characterCount),
          max: formatNumber(limit.max),
        })}
      </AppText>
    </View>
  );
}
