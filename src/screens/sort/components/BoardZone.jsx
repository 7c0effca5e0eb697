import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { AnimatedView } from '../../../components/AnimatedView';
import { AppText } from '../../../components/AppText';
import { getContentLength } from '../../../domain/sortSlots';

const RESIZE_TIMING = { duration: 200 };

export const ZONE_CLASS_NAMES = {
  left: 'rounded-[20px] bg-primary-container',
  right: 'rounded-[20px] bg-surface-warm',
  unsorted: 'rounded-[20px] bg-track',
};

function EmptyHint({ zone, isHorizontal }) {
  const { t } = useTranslation();
  return (
    <View
      className={`absolute items-center justify-center px-3 ${
        isHorizontal ? 'inset-x-4 bottom-1 top-0 rounded-[20px] bg-foreground/5' : 'inset-0'
      }`}
    >
      <AppText
        variant="caption"
        color="foreground-secondary"
        maxFontSizeMultiplier={1.6}
        className="text-center"
      >
        {t(zone === 'unsorted' ? 'sort.board.emptyTray' : 'sort.board.emptyColumn')}
      </AppText>
    </View>
  );
}

/**
 * A column or the tray. It writes its scroll position to the `scrollOffset` shared value, and
 * scrolls to `requestedScrollOffset` unless that is null.
 */
export function BoardZone({
  zone,
  zoneLayout,
  cardCount,
  showsEmptyHint,
  scrollOffset,
  requestedScrollOffset,
  header,
  overlay,
  children,
}) {
  const { frame, headerHeight, isHorizontal } = zoneLayout;
  const scrollViewRef = useRef(null);
  const scrollAxis = isHorizontal ? 'x' : 'y';
  const contentLength = getContentLength(zoneLayout, cardCount);

  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.set(event.contentOffset[scrollAxis]);
  });

  const resizeStyle = useAnimatedStyle(() => ({
    top: withTiming(frame.y, RESIZE_TIMING),
    height: withTiming(frame.height, RESIZE_TIMING),
  }));

  // A change of axis mounts a new scroll view, which starts at 0 and sends no scroll event.
  useEffect(() => {
    scrollOffset.set(0);
  }, [scrollAxis, scrollOffset]);

  useEffect(() => {
    if (requestedScrollOffset !== null) {
      scrollViewRef.current.scrollTo({ [scrollAxis]: requestedScrollOffset });
    }
  }, [requestedScrollOffset, scrollAxis]);

  return (
    <AnimatedView
      testID={`zone-${zone}`}
      className={`absolute overflow-hidden ${isHorizontal ? 'bg-track/0' : ZONE_CLASS_NAMES[zone]}`}
      style={[{ left: frame.x, width: frame.width }, resizeStyle]}
    >
      <View className="justify-center" style={{ minHeight: headerHeight }}>
        {header}
      </View>
      <View className="flex-1">
        {showsEmptyHint && <EmptyHint zone={zone} isHorizontal={isHorizontal} />}
        <Animated.ScrollView
          key={scrollAxis}
          ref={scrollViewRef}
          horizontal={isHorizontal}
          alwaysBounceHorizontal={false}
          alwaysBounceVertical={false}
          showsHorizontalScrollIndicator={false}
          onScroll={handleScroll}
        >
          <View style={isHorizontal ? { width: contentLength } : { height: contentLength }}>
            {children}
          </View>
        </Animated.ScrollView>
      </View>
      {overlay}
    </AnimatedView>
  );
}
