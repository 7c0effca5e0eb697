import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { ReduceMotion, useSharedValue, withSpring } from 'react-native-reanimated';
import { useApp } from '../../../context/AppContext';
import { useTheme } from '../../../context/ThemeContext';
import { CardBack } from './CardBack';
import { CardFace } from './CardFace';
import { CardFront } from './CardFront';

// Reduced motion still animates the progress: CardFace then fades instead of rotating.
const FLIP_SPRING = { duration: 420, dampingRatio: 0.8, reduceMotion: ReduceMotion.Never };
const COMPACT_CARD_HEIGHT = 500;

export function FlipCard({ habit, size, isSelected }) {
  const { t } = useTranslation();
  const { services } = useApp();
  const { colors } = useTheme();
  const [isFlipped, setIsFlipped] = useState(false);
  const flipProgress = useSharedValue(0);
  const isCompact = size.height < COMPACT_CARD_HEIGHT;

  if (isFlipped && !isSelected) {
    setIsFlipped(false);
  }

  useEffect(() => {
    flipProgress.set(withSpring(isFlipped ? 1 : 0, FLIP_SPRING));
  }, [flipProgress, isFlipped]);

  function handleFlip() {
    const nextSide = isFlipped ? 'front' : 'back';
    setIsFlipped(!isFlipped);
    services.haptics.trigger('selection');
    AccessibilityInfo.announceForAccessibility(
      t(`cards.announcement.${nextSide}`, { title: habit.title }),
    );
  }

  return (
    <View className="flex-1">
      <CardFace
        side="front"
        isActive={isSelected && !isFlipped}
        backgroundColor={colors.surface}
        flipProgress={flipProgress}
        onPress={handleFlip}
      >
        <CardFront habit={habit} cardWidth={size.width} isCompact={isCompact} />
      </CardFace>
      {isSelected && (
        <CardFace
          side="back"
          isActive={isFlipped}
          backgroundColor={habit.color}
          flipProgress={flipProgress}
          onPress={handleFlip}
        >
          <CardBack habit={habit} isCompact={isCompact} />
        </CardFace>
      )}
    </View>
  );
}
