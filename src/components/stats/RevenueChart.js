import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { maxFontScales, palette, typography } from '../../constants/theme';
import { useViewport } from '../../context/ViewportContext';
import { findNearestPoint, layOutRevenueChart } from '../../domain/revenueChartLayout';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import AppText from '../AppText';
import RevenueCanvas from './RevenueCanvas';

const DRAG_ACTIVATION_DISTANCE = 6;
const SCROLL_ACTIVATION_DISTANCE = 10;
const HOLD_ACTIVATION_MS = 200;
// Wider than any label, so that a label is centered on its tick and never wraps.
const TIME_LABEL_BOX_WIDTH = 120;

/** The cumulative line with its axes. `onCursorChange` receives the point nearest to the finger, then null. */
export default function RevenueChart({ timeline, color, width, height, cursorPoint, onCursorChange }) {
  const { t, i18n } = useTranslation();
  const formatDateAs = useDateFormatter();
  const fontScale = Math.min(useViewport().fontScale, maxFontScales.fixed);
  const fontSize = typography.caption.fontSize * fontScale;
  const lineHeight = typography.caption.lineHeight * fontScale;

  const layout = useMemo(
    () => layOutRevenueChart(timeline, { width, height, fontSize, language: i18n.language, formatDateAs }),
    [timeline, width, height, fontSize, i18n.language, formatDateAs],
  );

  const cursorGesture = useMemo(() => createCursorGesture(layout.points, onCursorChange), [layout, onCursorChange]);

  const description = t('stats.chart.description', {
    start: formatDateAs('dateTime', timeline.periods[0].startAt),
    end: formatDateAs('dateTime', timeline.points.at(-1).timestamp),
    revenue: timeline.points.at(-1).revenue,
  });

  return (
    <GestureDetector gesture={cursorGesture} touchAction="pan-y">
      <View accessible role="img" aria-label={description} style={[styles.chart, { width, height }]}>
        <RevenueCanvas layout={layout} color={color} cursorPoint={cursorPoint} style={{ width, height }} />
        {layout.amountLabels.map(({ text, y }) => (
          <AxisLabel key={text} text={text} style={{ left: 0, top: y - lineHeight / 2 }} />
        ))}
        {layout.timeLabels.map(({ text, x }) => (
          <AxisLabel key={x} text={text} style={[styles.timeLabel, { left: x - TIME_LABEL_BOX_WIDTH / 2 }]} />
        ))}
      </View>
    </GestureDetector>
  );
}

// Starts on a horizontal drag or a short hold. A vertical drag fails both, which leaves it to the scrolling page.
function createCursorGesture(points, onCursorChange) {
  const moveCursor = (event) => onCursorChange(findNearestPoint(points, event.x));
  const clearCursor = () => onCursorChange(null);
  const createPan = () => Gesture.Pan().runOnJS(true).onStart(moveCursor).onUpdate(moveCursor).onEnd(clearCursor);

  return Gesture.Race(
    createPan()
      .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
      .failOffsetY([-SCROLL_ACTIVATION_DISTANCE, SCROLL_ACTIVATION_DISTANCE]),
    createPan().activateAfterLongPress(HOLD_ACTIVATION_MS),
  );
}

function AxisLabel({ text, style }) {
  return (
    <AppText
      variant="caption"
      color={palette.muted}
      maxFontSizeMultiplier={maxFontScales.fixed}
      style={[styles.label, style]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  chart: { overflow: 'hidden' },
  label: { position: 'absolute' },
  timeLabel: { bottom: 0, width: TIME_LABEL_BOX_WIDTH, textAlign: 'center' },
});
