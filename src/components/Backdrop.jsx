import { Pressable } from 'react-native';
import { useEntranceStyle } from '../hooks/useEntranceStyle';
import { AnimatedView } from './AnimatedView';

/** Dims the screen behind a sheet or dialog. Screen readers use that overlay's own close button. */
export function Backdrop({ onPress }) {
  const entranceStyle = useEntranceStyle();
  return (
    <AnimatedView aria-hidden className="absolute inset-0 bg-black/60" style={entranceStyle}>
      <Pressable accessible={false} tabIndex={-1} className="flex-1" onPress={onPress} />
    </AnimatedView>
  );
}
