import { useAnimatedStyle } from 'react-native-reanimated';
import { AnimatedView } from '../../../components/AnimatedView';
import { getPointOnLine } from '../../../domain/mapLines';
import { getBoxStyle } from '../boxStyles';
import { LinkMarker } from './LinkMarker';

/** Keeps a label or badge on its line while a card moves. Screen readers use the link list. */
export function AnimatedMarker({ marker, line, centresByHabitId, scale }) {
  const { progress } = marker;
  const { link, bend } = line;
  const start = centresByHabitId[link.fromHabitId];
  const end = centresByHabitId[link.toHabitId];

  const offsetStyle = useAnimatedStyle(() => {
    const point = getPointOnLine({ start: start.get(), end: end.get(), bend }, progress);
    return {
      transform: [{ translateX: point.x * scale }, { translateY: point.y * scale }],
    };
  });

  return (
    <AnimatedView
      aria-hidden
      className="pointer-events-none"
      style={[getBoxStyle({ ...marker, x: 0, y: 0 }, scale), offsetStyle]}
    >
      <LinkMarker marker={marker} scale={scale} />
    </AnimatedView>
  );
}
