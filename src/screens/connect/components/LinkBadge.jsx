import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { BADGE_SIZE } from '../../../domain/mapLayout';
import { scaleSize } from '../boxStyles';
import { DrawingText } from './DrawingText';

/** Shows `number`, or a link icon if the link has no badge on the canvas. */
export function LinkBadge({ number, scale }) {
  return (
    <View
      className={`items-center justify-center rounded-full ${
        number ? 'bg-primary' : 'bg-primary-container'
      }`}
      style={scaleSize(BADGE_SIZE, scale)}
    >
      {number ? (
        <DrawingText fontSize={14} scale={scale} weight="bold" color="on-primary">
          {number}
        </DrawingText>
      ) : (
        <Icon icon={faLink} size={12 * scale} color="primary" />
      )}
    </View>
  );
}
