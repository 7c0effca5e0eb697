import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { AnimatedView } from '../../../components/AnimatedView';
import { AppPressable } from '../../../components/AppPressable';
import { ZONES } from '../../../domain/sortPlacement';
import { getSlotPosition } from '../../../domain/sortSlots';
import { useEntranceStyle } from '../../../hooks/useEntranceStyle';
import { createCardGesture } from '../cardDrag';
import { getMoveLabel, getZoneLabels } from '../sortText';
import { BoardCardFace } from './BoardCardFace';

const REFLOW_SPRING = { duration: 240, dampingRatio: 1 };

/** A card in its slot. While it has a `movement`, MovingCard draws it and the slot looks empty. */
export const BoardCard = memo(function BoardCard({
  habit,
  topic,
  zone,
  index,
  boardLayout,
  dragState,
  movement,
  isSelected,
  cardActions,
  onShowQuestions,
}) {
  const { t } = useTranslation();
  const { cancelDrag } = cardActions;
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
    dragState,
    onDragStart: cardActions.startDrag,
    onDragEnd: cardActions.dropCard,
  });

  // A card that unmounts during its drag, as when the device rotates, gets no end event.
  useEffect(() => () => cancelDrag(habit.id), [cancelDrag, habit.id]);

  const accessibilityActions = [
    ...ZONES.filter(name => name !== zone).map(name => ({
      name,
      label: getMoveLabel(topic, name),
    })),
    { name: 'questions', label: t('sort.board.questionsTitle') },
  ];

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    if (actionName === 'questions') {
      onShowQuestions(habit.id);
    } else if (ZONES.includes(actionName)) {
      cardActions.moveCard(habit.id, actionName);
    }
  }

  function handlePress() {
    // The release that ends a mouse drag also arrives as a press.
    if (!movement?.isDragged) {
      cardActions.toggleSelection(habit.id);
    }
  }

  return (
    <AnimatedView className="absolute" style={[positionStyle, entranceStyle]}>
      <GestureDetector gesture={gesture} touchAction={zoneLayout.isHorizontal ? 'pan-x' : 'pan-y'}>
        <View collapsable={false}>
          {movement && <View className="absolute inset-0 rounded-card bg-foreground/5" />}
          <AppPressable
            role="radio"
            aria-checked={isSelected}
            aria-label={habit.title}
            accessibilityValue={{ text: getZoneLabels(topic)[zone] }}
            accessibilityHint={t('sort.board.cardHint')}
            accessibilityActions={accessibilityActions}
            onAccessibilityAction={handleAccessibilityAction}
            onPress={handlePress}
          >
            {/* Stays mounted and unflattened, because it holds the touch that drives the drag. */}
            <View collapsable={false} style={{ opacity: movement ? 0 : 1 }}>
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
});
