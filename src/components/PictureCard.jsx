import { View } from 'react-native';
import { Card } from './Card';
import { ContentImage } from './ContentImage';

const CORNER_CLASS_NAMES = { regular: 'rounded-t-card', large: 'rounded-t-large' };

/** A Card with a content picture above its children. */
export function PictureCard({ imageKey, imageSize, variant = 'regular', children, ...cardProps }) {
  return (
    <Card variant={variant} className="grow" {...cardProps}>
      <View className={`overflow-hidden ${CORNER_CLASS_NAMES[variant]}`}>
        <ContentImage imageKey={imageKey} size={imageSize} />
      </View>
      {children}
    </Card>
  );
}
