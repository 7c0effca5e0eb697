import { useEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { AnimatedView } from './AnimatedView';

const PAGE_GAP = 4;
const VERTICAL_MARGIN = 10;
const NEIGHBOUR_SCALE = 0.93;
// Fractions of a page.
const EDGE_OVERSCROLL = 0.12;
const PAGE_CHANGE_THRESHOLD = 0.25;
const VELOCITY_PROJECTION_SECONDS = 0.15;
const SETTLE_SPRING = { duration: 320, dampingRatio: 1 };

function Page({ index, position, size, isSelected, children }) {
  const stride = size.width + PAGE_GAP;
  const pageStyle = useAnimatedStyle(() => {
    const distance = index - position.get();
    return {
      opacity: clamp(2 - Math.abs(distance), 0, 1),
      transform: [
        { translateX: distance * stride },
        { scale: 1 - Math.min(Math.abs(distance), 1) * (1 - NEIGHBOUR_SCALE) },
      ],
    };
  });
  return (
    <AnimatedView aria-hidden={!isSelected} className="absolute" style={[size, pageStyle]}>
      {children}
    </AnimatedView>
  );
}

/**
 * Swipes between pages and stops at both ends. Only the selected page and its neighbours are
 * mounted. `pageBounds` is `{ maxWidth, maxHeight, margin }`. `renderPage` takes `(index, size)`.
 */
export function Pager({ pageCount, selectedIndex, pageBounds, onSelectIndex, renderPage }) {
  const [containerSize, handleLayout] = useMeasuredSize();
  const position = useSharedValue(selectedIndex);
  const lastIndex = pageCount - 1;
  const pageSize = containerSize && {
    width: Math.min(containerSize.width - 2 * pageBounds.margin, pageBounds.maxWidth),
    height: Math.min(containerSize.height - 2 * VERTICAL_MARGIN, pageBounds.maxHeight),
  };
  const stride = (pageSize?.width ?? 0) + PAGE_GAP;

  useEffect(() => {
    position.set(withSpring(selectedIndex, SETTLE_SPRING));
  }, [position, selectedIndex]);

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-10, 10])
    .failOffsetY([-20, 20])
    .onChange(event => {
      const nextPosition = position.get() - event.changeX / stride;
      position.set(clamp(nextPosition, -EDGE_OVERSCROLL, lastIndex + EDGE_OVERSCROLL));
    })
    .onEnd(event => {
      const travel = -(event.translationX + event.velocityX * VELOCITY_PROJECTION_SECONDS) / stride;
      const step = Math.abs(travel) > PAGE_CHANGE_THRESHOLD ? Math.sign(travel) : 0;
      const targetIndex = clamp(selectedIndex + step, 0, lastIndex);
      position.set(withSpring(targetIndex, SETTLE_SPRING));
      if (targetIndex !== selectedIndex) {
        scheduleOnRN(onSelectIndex, targetIndex);
      }
    });

  const mountedIndexes = [selectedIndex - 1, selectedIndex, selectedIndex + 1].filter(
    index => pageSize && index >= 0 && index <= lastIndex,
  );

  return (
    <GestureDetector gesture={swipeGesture}>
      <View
        collapsable={false}
        className="flex-1 items-center justify-center"
        onLayout={handleLayout}
      >
        {mountedIndexes.map(index => (
          <Page
            key={index}
            index={index}
            position={position}
            size={pageSize}
            isSelected={index === selectedIndex}
          >
            {renderPage(index, pageSize)}
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
}
