import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { View } from 'react-native';
import { useApp } from '../context/AppContext';
import { useLayout } from '../hooks/useLayout';
import { AppText } from './AppText';
import { Grid } from './Grid';
import { Icon } from './Icon';
import { PictureCard } from './PictureCard';

const MIN_TILE_WIDTH = 100;

function SelectionMark() {
  return (
    <View className="absolute -inset-0.5 items-end rounded-[18px] border-[3px] border-primary p-1.5">
      <View className="h-7 w-7 items-center justify-center rounded-full border-2 border-white bg-primary">
        <Icon icon={faCheck} size={13} color="on-primary" />
      </View>
    </View>
  );
}

/** The 14 habits as tiles: checkboxes if `selectedHabitIds` is given, and otherwise buttons. */
export function HabitPickerGrid({ selectedHabitIds, onPressHabit }) {
  const { habits } = useApp().content;
  const { getColumnCount } = useLayout();
  return (
    <Grid columnCount={Math.max(2, getColumnCount(MIN_TILE_WIDTH))}>
      {habits.map(habit => {
        const isSelected = selectedHabitIds?.includes(habit.id);
        return (
          <PictureCard
            imageKey={habit.imageKey}
            imageSize="thumbnail"
            key={habit.id}
            role={selectedHabitIds ? 'checkbox' : 'button'}
            aria-checked={isSelected}
            onPress={() => onPressHabit(habit.id)}
          >
            <AppText
              variant="caption"
              weight="semibold"
              maxFontSizeMultiplier={1.5}
              className="px-2 pb-2 pt-1.5"
            >
              {habit.title}
            </AppText>
            {isSelected && <SelectionMark />}
          </PictureCard>
        );
      })}
    </Grid>
  );
}
