import { ContentImage } from './ContentImage';

export function HabitThumbnail({ habit, size = 40, isRound = false }) {
  return (
    <ContentImage
      imageKey={habit.imageKey}
      size="thumbnail"
      style={{ width: size, aspectRatio: 1, borderRadius: size * (isRound ? 0.5 : 0.26) }}
    />
  );
}
