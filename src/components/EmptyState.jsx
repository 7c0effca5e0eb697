import { View } from 'react-native';
import { RADII, SHADOWS } from '../constants/theme';
import { useApp } from '../context/AppContext';
import { useLayout } from '../hooks/useLayout';
import { AppText } from './AppText';
import { Card } from './Card';
import { ContentImage } from './ContentImage';
import { IconBadge } from './IconBadge';

// Drawn in this order, so the centre card is on top. Offsets are fractions of a card's width.
const FAN_SLOTS = [
  { habitIndex: 0, offsetX: -0.5, offsetY: 0.14, rotate: '-12deg' },
  { habitIndex: 2, offsetX: 0.5, offsetY: 0.14, rotate: '12deg' },
  { habitIndex: 1, offsetX: 0, offsetY: 0, rotate: '0deg' },
];

function CardFan({ habitIds }) {
  const { habitsById } = useApp().content;
  const cardWidth = useLayout().isNarrow ? 96 : 130;
  return (
    <View style={{ width: cardWidth, height: cardWidth * 1.2 }}>
      {FAN_SLOTS.map(({ habitIndex, offsetX, offsetY, rotate }) => (
        <View
          key={habitIndex}
          className="absolute w-full rounded-card bg-white p-1 pb-6"
          style={{
            ...SHADOWS.card,
            left: offsetX * cardWidth,
            top: offsetY * cardWidth,
            transform: [{ rotate }],
          }}
        >
          <ContentImage
            imageKey={habitsById[habitIds[habitIndex]].imageKey}
            size="thumbnail"
            style={{ borderRadius: RADII.badge }}
          />
        </View>
      ))}
    </View>
  );
}

/** Illustrated by the cards of three `habitIds`, or by `icon`. `children` are its buttons. */
export function EmptyState({ title, message, habitIds, icon, accent, children }) {
  return (
    <Card variant="large" className="items-center gap-5 px-6 pb-7 pt-8">
      {habitIds ? (
        <CardFan habitIds={habitIds} />
      ) : (
        <IconBadge icon={icon} accent={accent} size={64} />
      )}
      <View className="gap-1.5">
        <AppText
          role="heading"
          aria-level={2}
          variant="heading"
          maxFontSizeMultiplier={1.6}
          className="text-center"
        >
          {title}
        </AppText>
        <AppText
          variant="label"
          weight="regular"
          color="foreground-secondary"
          className="text-center"
        >
          {message}
        </AppText>
      </View>
      {children && <View className="w-full max-w-sm gap-2">{children}</View>}
    </Card>
  );
}
