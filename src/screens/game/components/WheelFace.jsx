import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { HabitThumbnail } from '../../../components/HabitThumbnail';
import { useApp } from '../../../context/AppContext';
import { SEGMENT_DEGREES } from '../../../domain/spinner';

const RADIUS = 100;

function getRimPoint(degrees) {
  const radians = (degrees * Math.PI) / 180;
  return `${(RADIUS * Math.sin(radians)).toFixed(3)} ${(-RADIUS * Math.cos(radians)).toFixed(3)}`;
}

function buildSegmentPath(index) {
  const start = getRimPoint((index - 0.5) * SEGMENT_DEGREES);
  const end = getRimPoint((index + 0.5) * SEGMENT_DEGREES);
  return `M0 0L${start}A${RADIUS} ${RADIUS} 0 0 1 ${end}Z`;
}

export const WheelFace = memo(function WheelFace({ size }) {
  const { habits } = useApp().content;
  return (
    <View aria-hidden className="items-center" style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="-105 -105 210 210">
        {habits.map((habit, index) => (
          <Path
            key={habit.id}
            d={buildSegmentPath(index)}
            fill={habit.color}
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
            paddingTop: size * 0.05,
            gap: size * 0.04,
            transform: [{ rotate: `${index * SEGMENT_DEGREES}deg` }],
          }}
        >
          <View className="rounded-full bg-white p-0.5">
            <HabitThumbnail habit={habit} size={size * 0.132} isRound />
          </View>
          <AppText
            variant="title"
            color="white"
            allowFontScaling={false}
            style={{ fontSize: Math.max(12, size * 0.043) }}
          >
            {habit.order}
          </AppText>
        </View>
      ))}
    </View>
  );
});
