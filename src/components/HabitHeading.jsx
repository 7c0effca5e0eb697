import { View } from 'react-native';
import { RADII } from '../constants/theme';
import { useLayout } from '../hooks/useLayout';
import { AppText } from './AppText';
import { ContentImage } from './ContentImage';
import { Overline } from './Overline';

/** A habit's picture beside its title, with `overline` above the title. */
export function HabitHeading({ habit, overline }) {
  const { isNarrow } = useLayout();
  return (
    <View className="flex-row items-center gap-3">
      <ContentImage
        imageKey={habit.imageKey}
        size="thumbnail"
        style={{ width: isNarrow ? 80 : 104, borderRadius: RADII.card }}
      />
      <View className="flex-1">
        <Overline habit={habit}>{overline}</Overline>
        <AppText role="heading" aria-level={2} variant="heading" maxFontSizeMultiplier={1.5}>
          {habit.title}
        </AppText>
      </View>
    </View>
  );
}
