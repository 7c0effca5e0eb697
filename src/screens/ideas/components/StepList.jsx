import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useApp } from '../../../context/AppContext';
import { splitAtHabitTitles } from '../../../domain/ideas';
import { useLayout } from '../../../hooks/useLayout';

// Habit titles are imperatives, so without emphasis they read as part of the instruction.
function StepText({ text, className }) {
  const habitTitles = useApp().content.habits.map(habit => habit.title);
  return (
    <AppText className={className}>
      {splitAtHabitTitles(text, habitTitles).map((segment, index) =>
        habitTitles.includes(segment) ? (
          <AppText key={index} weight="bold">
            {segment}
          </AppText>
        ) : (
          segment
        ),
      )}
    </AppText>
  );
}

function Step({ number, text, isLast }) {
  const sizeClassName = useLayout().hasLargeText ? 'h-11 w-11' : 'h-7 w-7';
  return (
    <View accessible role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <View className={`items-center justify-center rounded-full bg-primary ${sizeClassName}`}>
          <AppText variant="secondary" weight="bold" color="on-primary">
            {number}
          </AppText>
        </View>
        {!isLast && <View className="my-1 w-0.5 grow rounded-full bg-outline" />}
      </View>
      <StepText text={text} className={isLast ? 'flex-1' : 'flex-1 pb-5'} />
    </View>
  );
}

export function StepList({ steps }) {
  return (
    <Card role="list" className="p-4">
      {steps.map((text, index) => (
        <Step key={index} number={index + 1} text={text} isLast={index === steps.length - 1} />
      ))}
    </Card>
  );
}
