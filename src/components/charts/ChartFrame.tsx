import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

interface ChartFrameProps {
  height: number;
  /** What the chart shows, for screen readers. */
  label: string;
  /** Victory needs a width in points, which is known only after layout. */
  renderChart(width: number): ReactElement;
}

export function ChartFrame({ height, label, renderChart }: ChartFrameProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && (
        <View aria-hidden style={styles.chart}>
          {renderChart(width)}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Victory would take every touch from the page's scroll view, and keep its parent from shrinking.
  chart: { position: 'absolute', pointerEvents: 'none' },
});
