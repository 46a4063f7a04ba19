import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import Text from '@/components/common/Text';
import colors from '@/constants/colors';
import { space } from '@/constants/sizes';
import type from '@/constants/type';
import common from '@/styles/common.styles';
import { formatDate } from '@/utils/dates';
import { chartPoints } from '@/utils/timeline';

const PLOT_HEIGHT = 140;
const AXIS_WIDTH = 32;
const SECTIONS = 4;

export default function ScoreChart({ sessions }) {
  const [width, setWidth] = useState(0);
  const { period, scores } = chartPoints(sessions);
  // Scores gather near the top, so the axis starts just under the lowest.
  const floor = Math.min(80, 20 * Math.floor(Math.min(...scores) / 20));
  const plotWidth = width - AXIS_WIDTH;
  const margin = scores.length > 1 ? space.sm : plotWidth / 2;
  const [from, to] = [sessions.at(-1), sessions[0]].map(({ startedAt }) => formatDate(startedAt));

  return (
    <View
      accessible
      role="img"
      aria-label={`Score chart, from ${Math.round(scores[0])} on ${from} to ${Math.round(scores.at(-1))} on ${to}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View style={styles.plot}>
        {width > 0 && (
          <LineChart
            data={scores.map((value) => ({ value }))}
            width={plotWidth}
            height={PLOT_HEIGHT}
            initialSpacing={margin}
            endSpacing={0}
            spacing={(plotWidth - 2 * space.sm) / Math.max(1, scores.length - 1)}
            disableScroll
            showFractionalValues={false}
            yAxisOffset={floor}
            maxValue={100 - floor}
            noOfSections={SECTIONS}
            yAxisLabelWidth={AXIS_WIDTH}
            yAxisThickness={0}
            yAxisTextStyle={styles.axis}
            xAxisColor={colors.hairline}
            xAxisLabelsHeight={0}
            rulesType="solid"
            rulesColor={colors.hairline}
            color={colors.accent}
            dataPointsColor={colors.accent}
            thickness={2.5}
          />
        )}
      </View>
      <View style={[common.wrap, common.spread]}>
        {[from, period && `By ${period}`, to !== from && to].filter(Boolean).map((words) => (
          <Text key={words} variant="small" color="inkSoft">
            {words}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT + space.xl, overflow: 'hidden', pointerEvents: 'none' },
  axis: { fontSize: type.badge.fontSize, color: colors.inkSoft },
});
