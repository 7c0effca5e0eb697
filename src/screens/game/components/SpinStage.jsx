import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AnimatedView } from '../../../components/AnimatedView';
import { AppText } from '../../../components/AppText';
import { SHADOWS } from '../../../constants/theme';
import { useEntranceStyle } from '../../../hooks/useEntranceStyle';
import { useLayout } from '../../../hooks/useLayout';
import { Wheel } from './Wheel';

const WHEEL_SIZES = { min: 220, max: 520 };
// The header, a typical challenge, the pointer, the hint and the footer.
const RESERVED_HEIGHT = 360;
// The part of the diameter that stays visible above the result.
const WHEEL_PEEK_RATIO = 0.19;

function ResultPanel({ overlap, children }) {
  const entranceStyle = useEntranceStyle(overlap);
  return (
    <AnimatedView
      className="-mx-4 -mb-4 grow rounded-t-sheet bg-surface px-4 pb-2 pt-5"
      style={[SHADOWS.raised, { marginTop: -overlap }, entranceStyle]}
    >
      {children}
    </AnimatedView>
  );
}

/** The wheel, and over it a panel with `result` once there is one. */
export function SpinStage({ wheel, result }) {
  const { t } = useTranslation();
  const { contentWidth, safeHeight } = useLayout();
  const wheelSize = Math.min(
    contentWidth,
    WHEEL_SIZES.max,
    Math.max(safeHeight - RESERVED_HEIGHT, WHEEL_SIZES.min),
  );

  return (
    <View className="grow justify-center">
      <View aria-hidden={Boolean(result)} collapsable={false}>
        <Wheel wheel={wheel} size={wheelSize} disabled={Boolean(result)} />
      </View>
      {result ? (
        <ResultPanel overlap={wheelSize * (1 - WHEEL_PEEK_RATIO)}>{result}</ResultPanel>
      ) : (
        <AppText variant="secondary" color="foreground-secondary" className="pt-4 text-center">
          {t('game.spin.hint')}
        </AppText>
      )}
    </View>
  );
}
