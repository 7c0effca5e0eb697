import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { AnimatedView } from '../../../components/AnimatedView';
import { AppPressable } from '../../../components/AppPressable';
import { getSlotPosition } from '../../../domain/sortSlots';
import { useEntranceStyle } from '../../../hooks/useEntranceStyle';
import { createCardGesture } from '../cardDrag';
import { BoardCardFace } from './BoardCardFace';

const REFLOW_SPRING = { duration: 240, dampingRatio: 1 };

/** A card in its slot. While `isMoving`, MovingCard draws it and the slot looks empty. */
export function BoardCard({
  habit,
  zone,
  index,
  boardLayout,
  isSelected,
  isMoving,
  accessibilityActions,
  onAccessibilityAction,
  onPress,
  ...dragProps
}) {
  const { t } = useTranslation();
  const zoneLayout = boardLayout[zone];
  const { x, y } = getSlotPosition(zoneLayout, index);
  const position = useSharedValue({ x, y });
  const entranceStyle = useEntranceStyle();

  useEffect(() => {
    position.set(withSpring({ x, y }, REFLOW_SPRING));
  }, [position, x, y]);

  // Not a transform, so that a screen reader orders and scrolls to the card's real frame.
  const positionStyle = useAnimatedStyle(() => ({ left: position.get().x, top: position.get().y }));

  const gesture = createCardGesture({
    habitId: habit.id,
    zone,
    position,
    boardLayout,
    ...dragProps,
  });

  return (
    <AnimatedView className="absolute" style={[positionStyle, entranceStyle]}>
      <GestureDetector gesture={gesture} touchAction={zoneLayout.isHorizontal ? 'pan-x' : 'pan-y'}>
        <View collapsable={false}>
          {isMoving && <View className="absolute inset-0 rounded-card bg-foreground/5" />}
          <AppPressable
            role="radio"
            aria-checked={isSelected}
            aria-label={habit.title}
            accessibilityHint={t('sort.board.cardHint')}
            accessibilityActions={accessibilityActions}
            onAccessibilityAction={event =>
              onAccessibilityAction(habit.id, event.nativeEvent.actionName)
            }
            onPress={() => onPress(habit.id)}
          >
            {/* Stays mounted and unflattened, because it holds the touch that drives the drag. */}
            <View collapsable={false} style={{ opacity: isMoving ? 0 : 1 }}>
              <BoardCardFace habit={habit} card={zoneLayout.card} />
            </View>
            {isSelected && (
              <View className="absolute -inset-0.5 rounded-[18px] border-[3px] border-primary" />
            )}
          </AppPressable>
        </View>
      </GestureDetector>
    </AnimatedView>
  );
}
