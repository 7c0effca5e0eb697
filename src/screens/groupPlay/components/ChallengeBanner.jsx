import { useTranslation } from 'react-i18next';
import { clamp } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ChallengeCard } from '../../../components/ChallengeCard';
import { TEXT_VARIANTS } from '../../../constants/theme';
import { useLayout } from '../../../hooks/useLayout';

// The area of a text grows with its length and with the square of its font size.
function getFittedTextStyle(textLength, maxJumboLength) {
  const { jumbo, display } = TEXT_VARIANTS;
  const scale = clamp(Math.sqrt(maxJumboLength / textLength), display.fontSize / jumbo.fontSize, 1);
  return {
    fontSize: Math.round(jumbo.fontSize * scale),
    lineHeight: Math.round(jumbo.lineHeight * scale),
  };
}

/**
 * The challenge, large enough on a wide window to be read across a room. Text of more than
 * `maxJumboLength` characters shrinks to take about the same space.
 */
export function ChallengeBanner({ text, overline, maxJumboLength }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();

  if (!isWide) {
    return <ChallengeCard overline={overline ?? t('groupPlay.challenge')} text={text} />;
  }
  return (
    <Card variant="large" className="grow justify-center gap-1 px-6 py-3">
      {overline && (
        <AppText variant="header" weight="bold" color="primary">
          {overline}
        </AppText>
      )}
      <AppText
        weight="semibold"
        maxFontSizeMultiplier={1.3}
        style={getFittedTextStyle(text.length, maxJumboLength)}
      >
        {text}
      </AppText>
    </Card>
  );
}
