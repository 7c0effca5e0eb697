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
import { GAP, SHADOWS } from '../../../constants/theme';

const FADE_TIMING = { duration: 140, reduceMotion: ReduceMotion.Never };

// The tray's header holds a button, which the target must not cover.
function getInsets(zone, { headerHeight, isHorizontal }) {
  if (isHorizontal) {
    return { top: headerHeight - 2, bottom: 4, left: GAP, right: GAP };
  }
  return { top: zone === 'unsorted' ? headerHeight - 2 : 0, bottom: 0, left: 0, right: 0 };
}

/** Highlights a zone under a dragged card. While `isPressable`, the whole zone is one button. */
export function DropTarget({ zone, zoneLayout, dragState, label, isPressable, onPress }) {
  const { t } = useTranslation();
  const { activeDrag, targetZone } = dragState;
  const isDragTarget = useDerivedValue(
    () => activeDrag.get() !== null && targetZone.get() === zone,
  );
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isPressable || isDragTarget.get() ? 1 : 0, FADE_TIMING),
  }));

  return (
    <View
      className="absolute"
      style={{ ...getInsets(zone, zoneLayout), pointerEvents: isPressable ? 'auto' : 'none' }}
    >
      <AnimatedView
        className="absolute inset-0 rounded-[20px] border-2 border-dashed border-primary bg-primary/5"
        style={highlightStyle}
      />
      {isPressable && (
        <AppPressable
          aria-label={label}
          className="flex-1 items-center justify-end p-2.5"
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
