import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { AnimatedView } from '../../../components/AnimatedView';
import { AppText } from '../../../components/AppText';
import { Wheel } from '../../../components/Wheel';
import { SHADOWS } from '../../../constants/theme';
import { useEntranceStyle } from '../../../hooks/useEntranceStyle';
import { useLayout } from '../../../hooks/useLayout';

const WHEEL_SIZES = { min: 220, max: 520 };
// The header, a typical challenge, the pointer, the hint and the footer.
const RESERVED_HEIGHT = 360;
// The part of the diameter that stays visible above the result.
const WHEEL_PEEK_RATIO = 0.19;
const SLIDE_TIMING = { duration: 400, easing: Easing.out(Easing.cubic) };

function ResultPanel({ overlap, children }) {
  const entranceStyle = useEntranceStyle(overlap);
  return (
    <AnimatedView
      className="-mx-4 -mb-4 grow rounded-t-sheet bg-surface px-4 pb-2 pt-5"
      style={[SHADOWS.topEdge, { marginTop: -overlap }, entranceStyle]}
    >
      {children}
    </AnimatedView>
  );
}

/** Slides a view down by `offset` points while `isCentred`, and back to its layout position after. */
function useCentringStyle(isCentred, offset) {
  const progress = useSharedValue(isCentred ? 1 : 0);

  useEffect(() => {
    progress.set(withTiming(isCentred ? 1 : 0, SLIDE_TIMING));
  }, [isCentred, progress]);

  return useAnimatedStyle(() => ({ transform: [{ translateY: progress.get() * offset }] }));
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
  const [spareHeight, setSpareHeight] = useState(0);
  const centringStyle = useCentringStyle(!result, spareHeight / 2);

  return (
    <View className="grow">
      <AnimatedView aria-hidden={Boolean(result)} collapsable={false} style={centringStyle}>
        <Wheel wheel={wheel} size={wheelSize} disabled={Boolean(result)} />
        {!result && (
          <AppText variant="secondary" color="foreground-secondary" className="pt-4 text-center">
            {t('game.spin.hint')}
          </AppText>
        )}
      </AnimatedView>
      {result ? (
        <ResultPanel overlap={wheelSize * (1 - WHEEL_PEEK_RATIO)}>{result}</ResultPanel>
      ) : (
        <View
          className="grow"
          onLayout={event => setSpareHeight(event.nativeEvent.layout.height)}
        />
      )}
    </View>
  );
}
