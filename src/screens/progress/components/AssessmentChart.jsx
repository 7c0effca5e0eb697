import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Polygon, Polyline, Text as SvgText } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { FONT_FAMILIES } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { sampleItemsEvenly } from '../../../domain/progress';
import { useLayout } from '../../../hooks/useLayout';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { formatFullDate } from '../../../localization/formatDate';

const PLOT = { top: 32, bottom: 122 };
const CHART_HEIGHT = 150;
const MAX_DAY_LABEL_SPAN_DAYS = 330;

function ChartDrawing({ scores, width, fontSize }) {
  const { colors } = useTheme();
  const maxCount = Math.max(1, ...scores.map(score => score.usedCount));
  const spanDays = differenceInCalendarDays(scores.at(-1).date, scores[0].date);
  const datePattern = spanDays > MAX_DAY_LABEL_SPAN_DAYS ? 'MMM ’yy' : 'd MMM';
  const sideMargin = fontSize * 2;
  const points = scores.map((score, index) => ({
    ...score,
    x: sideMargin + (index / (scores.length - 1)) * (width - 2 * sideMargin),
    y: PLOT.bottom - (score.usedCount / maxCount) * (PLOT.bottom - PLOT.top),
  }));
  const linePoints = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const labelProps = { fontSize, textAnchor: 'middle' };

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Polygon
        points={`${sideMargin},${PLOT.bottom} ${linePoints} ${width - sideMargin},${PLOT.bottom}`}
        fill={colors['primary-container']}
      />
      <Polyline points={linePoints} fill="none" stroke={colors.primary} strokeWidth={3} />
      {points.map(({ x, y, date, usedCount }) => (
        <G key={x}>
          <Circle
            cx={x}
            cy={y}
            r={5}
            fill={colors.surface}
            stroke={colors.primary}
            strokeWidth={3}
          />
          <SvgText
            {...labelProps}
            x={x}
            y={y - 12}
            fontFamily={FONT_FAMILIES.bold}
            fill={colors.foreground}
          >
            {String(usedCount)}
          </SvgText>
          <SvgText
            {...labelProps}
            x={x}
            y={CHART_HEIGHT - 6}
            fontFamily={FONT_FAMILIES.regular}
            fill={colors['foreground-muted']}
          >
            {format(date, datePattern)}
          </SvgText>
        </G>
      ))}
    </Svg>
  );
}

/** `scores` has at least two items. */
export function AssessmentChart({ scores }) {
  const { t } = useTranslation();
  const { hasLargeText, isNarrow } = useLayout();
  const [size, handleLayout] = useMeasuredSize();
  const shownScores = sampleItemsEvenly(scores, hasLargeText || isNarrow ? 4 : 6);
  const pointDescriptions = shownScores.map(({ date, usedCount }) =>
    t('progress.assessment.chartPoint', { date: formatFullDate(date), count: usedCount }),
  );

  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={t('progress.assessment.chartLabel', { points: pointDescriptions.join(' ') })}
        style={{ height: CHART_HEIGHT }}
        onLayout={handleLayout}
      >
        {size && (
          <ChartDrawing scores={shownScores} width={size.width} fontSize={hasLargeText ? 17 : 12} />
        )}
      </View>
      {shownScores.length < scores.length && (
        <AppText variant="caption" color="foreground-muted" className="pt-1">
          {t('progress.assessment.sampled', {
            shownCount: shownScores.length,
            count: scores.length,
          })}
        </AppText>
      )}
    </View>
  );
}
