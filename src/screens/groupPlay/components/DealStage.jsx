import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faShuffle } from '@fortawesome/free-solid-svg-icons/faShuffle';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { SaveErrorBanner } from '../../../components/SaveErrorBanner';
import { Screen } from '../../../components/Screen';
import { Wheel } from '../../../components/Wheel';
import { useApp } from '../../../context/AppContext';
import {
  dealHabit,
  dealRemainingHabits,
  findNextTeam,
  getDealtHabitIds,
  selectUndealtHabitId,
} from '../../../domain/teams';
import { useLayout } from '../../../hooks/useLayout';
import { useWheel } from '../../../hooks/useWheel';
import { ChallengeBanner } from './ChallengeBanner';
import { DealResults } from './DealResults';

const MAX_JUMBO_LENGTH = 50;
const WHEEL_SIZES = { min: 220, max: 540 };
// The header, the turn heading, the pointer and the footer, and in one column the latest result.
const RESERVED_HEIGHTS = { oneColumn: 350, twoColumns: 264 };

function TurnHeading({ teams }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const nextTeam = findNextTeam(teams);
  const progress = { number: teams.indexOf(nextTeam) + 1, teamCount: teams.length };
  return (
    <View aria-live="polite" collapsable={false} className="items-center">
      <AppText variant={isWide ? 'heading' : 'caption'} weight="bold" color="primary">
        {nextTeam ? t('groupPlay.deal.progress', progress) : t('groupPlay.deal.completeOverline')}
      </AppText>
      <AppText
        role="heading"
        aria-level={2}
        variant={isWide ? 'jumbo' : 'display'}
        maxFontSizeMultiplier={1.3}
        className="text-center"
      >
        {nextTeam
          ? t('groupPlay.deal.turn', { name: nextTeam.name })
          : t('groupPlay.deal.complete')}
      </AppText>
    </View>
  );
}

export function DealStage({ editor }) {
  const { challengeText, teams } = editor.value;
  const { t } = useTranslation();
  const { services } = useApp();
  const { contentWidth, safeHeight, isWide } = useLayout('wide');
  const isDealt = !findNextTeam(teams);

  const wheel = useWheel({
    selectHabitId: () => selectUndealtHabitId(teams),
    onLand: habitId => editor.updateValue({ teams: dealHabit(teams, habitId) }),
  });
  const reservedHeight = isWide ? RESERVED_HEIGHTS.twoColumns : RESERVED_HEIGHTS.oneColumn;
  const wheelSize = Math.min(
    isWide ? contentWidth / 2 : contentWidth,
    WHEEL_SIZES.max,
    Math.max(safeHeight - reservedHeight, WHEEL_SIZES.min),
  );

  function handleDealAll() {
    services.haptics.trigger('success');
    AccessibilityInfo.announceForAccessibility(t('groupPlay.deal.complete'));
    editor.updateValue({ teams: dealRemainingHabits(teams), stage: 'discussion' });
  }

  const footer = (
    <>
      <SaveErrorBanner error={editor.saveError} />
      {isDealt ? (
        <Button
          label={t('groupPlay.deal.startDiscussion')}
          onPress={() => editor.updateValue({ stage: 'discussion' })}
        />
      ) : (
        <Button
          label={t('groupPlay.deal.dealAll')}
          icon={faShuffle}
          variant="secondary"
          disabled={wheel.isSpinning}
          onPress={handleDealAll}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('groupPlay.deal.title')}
      width={isWide ? 'wide' : 'text'}
      actions={[
        {
          label: t('groupPlay.editSetup'),
          icon: faPen,
          size: 18,
          disabled: wheel.isSpinning,
          onPress: () => editor.updateValue({ stage: 'setup' }),
        },
      ]}
      footer={footer}
    >
      <View className={isWide ? 'flex-row gap-8' : 'flex-col gap-4'}>
        <View className="gap-1" style={{ width: isWide ? wheelSize : '100%' }}>
          <TurnHeading teams={teams} />
          <Wheel
            wheel={wheel}
            size={wheelSize}
            dealtHabitIds={getDealtHabitIds(teams)}
            disabled={isDealt}
          />
        </View>
        <View className={`gap-3 ${isWide ? 'flex-1' : ''}`}>
          {isWide && (
            <View>
              <ChallengeBanner text={challengeText} maxJumboLength={MAX_JUMBO_LENGTH} />
            </View>
          )}
          <DealResults teams={teams} />
        </View>
      </View>
    </Screen>
  );
}
