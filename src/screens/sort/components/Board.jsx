import { useState } from 'react';
import { View } from 'react-native';
import { useApp } from '../../../context/AppContext';
import { groupHabitIdsByZone, ZONES } from '../../../domain/sortPlacement';
import { useDragState } from '../cardDrag';
import { getMoveLabel, getZoneLabels } from '../sortText';
import { useBoardLayout } from '../useBoardLayout';
import { useCardMovement } from '../useCardMovement';
import { BoardCard } from './BoardCard';
import { BoardZone } from './BoardZone';
import { DropTarget } from './DropTarget';
import { MovingCard } from './MovingCard';
import { QuestionsSheet } from './QuestionsSheet';
import { ColumnHeader, TrayHeader } from './ZoneHeaders';

/** Calls `onMove(habitId, zone)` when a card changes zone. */
export function Board({ topic, placement, onMove }) {
  const { habitsById } = useApp().content;
  const [questionsHabitId, setQuestionsHabitId] = useState(null);
  const labels = getZoneLabels(topic);
  const habitIdsByZone = groupHabitIdsByZone(placement);
  const dragState = useDragState();
  const { boardLayout, handleBoardLayout, handleHeaderLayout } = useBoardLayout(
    habitIdsByZone.unsorted.length === 0,
  );
  const { selectedHabitId, movement, destination, cardActions } = useCardMovement({
    placement,
    boardLayout,
    dragState,
    onMove,
  });

  function handleSheetMove(zone) {
    setQuestionsHabitId(null);
    cardActions.moveCard(questionsHabitId, zone);
  }

  function renderHeader(zone) {
    const cardCount = habitIdsByZone[zone].length;
    return zone === 'unsorted' ? (
      <TrayHeader
        cardCount={cardCount}
        hasSelection={selectedHabitId !== null}
        onShowQuestions={() => setQuestionsHabitId(selectedHabitId)}
      />
    ) : (
      <ColumnHeader label={labels[zone]} cardCount={cardCount} />
    );
  }

  function renderZone(zone) {
    const habitIds = habitIdsByZone[zone];
    const dropTarget = (
      <DropTarget
        zone={zone}
        zoneLayout={boardLayout[zone]}
        dragState={dragState}
        label={getMoveLabel(topic, zone)}
        isPressable={selectedHabitId !== null && !habitIds.includes(selectedHabitId)}
        onPress={() => cardActions.moveCard(selectedHabitId, zone)}
      />
    );
    return (
      <BoardZone
        key={zone}
        zone={zone}
        zoneLayout={boardLayout[zone]}
        cardCount={habitIds.length}
        showsEmptyHint={habitIds.length === 0 && selectedHabitId === null}
        scrollOffset={dragState.scrollOffsets[zone]}
        requestedScrollOffset={destination?.zone === zone ? destination.scrollOffset : null}
        header={
          <View onLayout={event => handleHeaderLayout(zone, event)}>{renderHeader(zone)}</View>
        }
        overlay={dropTarget}
      >
        {habitIds.map((habitId, index) => (
          <BoardCard
            key={habitId}
            habit={habitsById[habitId]}
            topic={topic}
            zone={zone}
            index={index}
            boardLayout={boardLayout}
            dragState={dragState}
            isSelected={habitId === selectedHabitId}
            movement={habitId === movement?.habitId ? movement : null}
            cardActions={cardActions}
            onShowQuestions={setQuestionsHabitId}
          />
        ))}
      </BoardZone>
    );
  }

  return (
    <View className="flex-1" onLayout={handleBoardLayout}>
      {boardLayout && ZONES.map(renderZone)}
      {movement && (
        <MovingCard
          key={movement.id}
          habit={habitsById[movement.habitId]}
          movement={movement}
          destination={destination}
          boardLayout={boardLayout}
          dragState={dragState}
          onSettle={cardActions.finishMovement}
        />
      )}
      {questionsHabitId && (
        <QuestionsSheet
          habit={habitsById[questionsHabitId]}
          topic={topic}
          onMove={handleSheetMove}
          onClose={() => setQuestionsHabitId(null)}
        />
      )}
    </View>
  );
}
