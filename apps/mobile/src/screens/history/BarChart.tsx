import { sizes, spacing } from '@portside/theme';
import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { useTheme } from '../../components/theme';

interface BarChartProps {
  label: string;
  values: readonly number[];
  selectedIndex: number;
  /** What VoiceOver reads for the selected bar. */
  selectionText: string;
  onSelect: (index: number) => void;
}

const PLOT_HEIGHT = sizes.touchTarget * 2;
const MIN_BAR_HEIGHT = spacing.xs;
const BAR_WIDTH_RATIO = 0.64;
const GRID_LINE_YS = [sizes.border / 2, PLOT_HEIGHT / 2];
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * A bar is too narrow for a touch target, so the whole plot is one control: a tap or a drag selects
 * the nearest bar, and VoiceOver steps through the bars.
 */
export function BarChart({ label, values, selectedIndex, selectionText, onSelect }: BarChartProps) {
  const { chart, tones } = useTheme();
  const [plotWidth, setPlotWidth] = useState(0);
  const columnWidth = plotWidth / values.length;
  const barWidth = columnWidth * BAR_WIDTH_RATIO;
  const maxValue = Math.max(1, ...values);

  function selectIndex(index: number) {
    onSelect(Math.min(values.length - 1, Math.max(0, index)));
  }

  function selectTouchedBar({ nativeEvent }: GestureResponderEvent) {
    selectIndex(Math.floor(nativeEvent.locationX / columnWidth));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={values.length - 1}
      aria-valuenow={selectedIndex}
      aria-valuetext={selectionText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderMove={selectTouchedBar}
      onResponderRelease={selectTouchedBar}
      style={styles.plot}
    >
      <Svg width={plotWidth} height={PLOT_HEIGHT}>
        {GRID_LINE_YS.map((y) => (
          <Line key={y} x1={0} x2={plotWidth} y1={y} y2={y} stroke={chart.gridLine} />
        ))}
        <Rect
          x={selectedIndex * columnWidth}
          width={columnWidth}
          height={PLOT_HEIGHT}
          rx={columnWidth / 2}
          fill={tones.blue.background}
        />
        {values.map((value, index) => {
          const height = MIN_BAR_HEIGHT + (value / maxValue) * (PLOT_HEIGHT - MIN_BAR_HEIGHT);
          const unselectedColor = value > 0 ? chart.bar : chart.emptyBar;
          return (
            <Rect
              key={index}
              x={index * columnWidth + (columnWidth - barWidth) / 2}
              y={PLOT_HEIGHT - height}
              width={barWidth}
              height={height}
              rx={MIN_BAR_HEIGHT / 2}
              fill={index === selectedIndex ? chart.selectedBar : unselectedColor}
            />
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // The bars take no touches, so `locationX` is relative to the plot.
  plot: { height: PLOT_HEIGHT, pointerEvents: 'box-only' },
});
