import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { RADII } from '../../../constants/theme';

const CLIPPED_INSET = -2 * RADII.card;

/**
 * One row of a card that spans several cells of a virtualised list. The card extends past each
 * joined edge and is clipped there, so the rows share one continuous shadow.
 */
export function CardSlice({ isFirst, isLast, children }) {
  return (
    <View className={`-mx-4 overflow-hidden px-4 ${isFirst ? 'pt-2' : ''} ${isLast ? 'pb-3' : ''}`}>
      <View>
        <Card
          className="absolute inset-x-0"
          style={{ top: isFirst ? 0 : CLIPPED_INSET, bottom: isLast ? 0 : CLIPPED_INSET }}
        />
        <View className={`border-outline ${isFirst ? '' : 'border-t'}`}>{children}</View>
      </View>
    </View>
  );
}
