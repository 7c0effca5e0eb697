import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { buildLinePath } from '../../../domain/mapLines';
import { CanvasLayer } from './CanvasLayer';

const EMPHASIZED_STROKE_WIDTH = 5;
const EMPTY_PATH = 'M0 0';

const AnimatedPath = Animated.createAnimatedComponent(Path);

function LinkLine({ start, end, bend, isSelected }) {
  const animatedProps = useAnimatedProps(() => ({
    d: buildLinePath({ start: start.get(), end: end.get(), bend }),
  }));
  return (
    <AnimatedPath
      testID="link-line"
      strokeWidth={isSelected ? EMPHASIZED_STROKE_WIDTH : undefined}
      animatedProps={animatedProps}
    />
  );
}

function PendingLine({ pendingLink, centresByHabitId }) {
  const animatedProps = useAnimatedProps(() => {
    const link = pendingLink.get();
    if (!link) {
      return { d: EMPTY_PATH };
    }
    const start = centresByHabitId[link.fromHabitId].get();
    const end = link.toHabitId ? centresByHabitId[link.toHabitId].get() : link.point;
    return { d: buildLinePath({ start, end, bend: 0 }) };
  });
  return (
    <AnimatedPath
      testID="pending-line"
      strokeWidth={EMPHASIZED_STROKE_WIDTH}
      strokeDasharray={[1, 9]}
      animatedProps={animatedProps}
    />
  );
}

/** Draws each line between the shared centres of its cards, so it follows them on the UI thread. */
export function AnimatedLines({ lines, centresByHabitId, pendingLink, selectedLinkId }) {
  return (
    <CanvasLayer>
      {lines.map(({ link, bend }) => (
        <LinkLine
          key={link.id}
          start={centresByHabitId[link.fromHabitId]}
          end={centresByHabitId[link.toHabitId]}
          bend={bend}
          isSelected={link.id === selectedLinkId}
        />
      ))}
      <PendingLine pendingLink={pendingLink} centresByHabitId={centresByHabitId} />
    </CanvasLayer>
  );
}
