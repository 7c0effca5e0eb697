import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ReduceMotion,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { AnimatedView } from '../../../components/AnimatedView';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { SHADOWS } from '../../../constants/theme';

const FADE_TIMING = { duration: 140, reduceMotion: ReduceMotion.Never };

/** Highlights a zone under a dragged card. While `isPressable`, the whole zone is one button. */
export function DropTarget({ zone, zoneLayout, dragState, label, isPressable, onPress }) {
  const { t } = useTranslation();
  const { activeDrag, targetZone } = dragState;
  const isDragTarget = useDerivedValue(() => {
    const drag = activeDrag.get();
    return drag !== null && drag.sourceZone !== zone && targetZone.get() === zone;
  });
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isPressable || isDragTarget.get() ? 1 : 0, FADE_TIMING),
  }));
  const isTray = zone === 'unsorted';
  // The tray's header holds a button, which the target must not cover.
  const top = isTray ? zoneLayout.headerHeight - 2 : 0;
  const scrimClassName = zoneLayout.isHorizontal
    ? 'bg-background-end/90 px-3.5 pb-1'
    : 'bg-track/80';

  return (
    <View
      className="absolute inset-x-0 bottom-0"
      style={{ top, pointerEvents: isPressable ? 'auto' : 'none' }}
    >
      <AnimatedView
        className={`absolute inset-0 ${isTray ? scrimClassName : ''}`}
        style={highlightStyle}
      >
        <View className="flex-1 rounded-[20px] border-2 border-dashed border-primary" />
      </AnimatedView>
      {isPressable && (
        <AppPressable
          aria-label={label}
          className={`flex-1 items-center p-2.5 ${zoneLayout.isHorizontal ? 'justify-center' : 'justify-end'}`}
          onPress={onPress}
        >
          <View className="rounded-full bg-primary px-3.5 py-2" style={SHADOWS.card}>
            <AppText
              variant="secondary"
              weight="semibold"
              color="on-primary"
              maxFontSizeMultiplier={1.3}
            >
              {zone === 'unsorted' ? label : t('sort.board.moveHere')}
            </AppText>
          </View>
        </AppPressable>
      )}
    </View>
  );
}
