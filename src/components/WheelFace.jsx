import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useApp } from '../context/AppContext';
import { SEGMENT_DEGREES } from '../domain/spinner';
import { AppText } from './AppText';
import { HabitThumbnail } from './HabitThumbnail';

const RADIUS = 100;
const VIEW_BOX = '-105 -105 210 210';
const FADED_OPACITY = 0.2;

function getRimPoint(degrees) {
  const radians = (degrees * Math.PI) / 180;
  return `${(RADIUS * Math.sin(radians)).toFixed(3)} ${(-RADIUS * Math.cos(radians)).toFixed(3)}`;
}

function buildSegmentPath(index) {
  const start = getRimPoint((index - 0.5) * SEGMENT_DEGREES);
  const end = getRimPoint((index + 0.5) * SEGMENT_DEGREES);
  return `M0 0L${start}A${RADIUS} ${RADIUS} 0 0 1 ${end}Z`;
}

/** Covers a WheelFace, and fades every segment except the one under the pointer. */
export function WheelHighlight({ size }) {
  const start = getRimPoint(SEGMENT_DEGREES / 2);
  const end = getRimPoint(-SEGMENT_DEGREES / 2);
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      <Path d={`M0 0L${start}A${RADIUS} ${RADIUS} 0 1 1 ${end}Z`} fill="white" fillOpacity={0.7} />
    </Svg>
  );
}

export const WheelFace = memo(function WheelFace({ size, fadedHabitIds = [] }) {
  const { habits } = useApp().content;
  const isFaded = habit => fadedHabitIds.includes(habit.id);
  return (
    <View aria-hidden className="items-center" style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        {habits.map((habit, index) => (
          <Path
            key={habit.id}
            d={buildSegmentPath(index)}
            fill={habit.color}
            fillOpacity={isFaded(habit) ? FADED_OPACITY : 1}
            stroke="white"
            strokeWidth={1.2}
          />
        ))}
      </Svg>
      {habits.map((habit, index) => (
        <View
          key={habit.id}
          className="absolute h-full items-center"
          style={{
            opacity: isFaded(habit) ? FADED_OPACITY : 1,
            paddingTop: size * 0.05,
            gap: size * 0.04,
            transform: [{ rotate: `${index * SEGMENT_DEGREES}deg` }],
          }}
        >
          <View className="rounded-full bg-white p-0.5">
            <HabitThumbnail habit={habit} size={size * 0.132} isRound />
          </View>
          {!isFaded(habit) && (
            <AppText
              variant="title"
              color="white"
              allowFontScaling={false}
              style={{ fontSize: Math.max(12, size * 0.043) }}
            >
              {habit.order}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
});
