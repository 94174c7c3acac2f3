import { sumBy } from '../utils/collections';
import { formatAmountTick, listAmountTicks } from './amountAxis';
import { calculateTimeFraction, listTimeTicks } from './timeAxis';

// Keeps the marker on the last point inside the canvas.
const PLOT_INSET = 10;
const LABEL_GAP = 6;
const LABEL_LINE_HEIGHT_EM = 4 / 3;
// Advance widths of Pretendard Regular in em, rounded up.
const CHARACTER_WIDTHS_EM = [
  [/[ .,:]/, 0.28],
  [/[가-힣MW]/, 0.92],
  [/./, 0.62],
];
// The line stays level between sales and rises within this distance of the next point.
const MAX_RISE_WIDTH = 6;

/**
 * Positions a result of `getRevenueTimeline` in a box of `width` × `height`, with labels of `fontSize`.
 * `formatDateAs(patternName, timestamp)` formats the time labels. All lengths are in points from the top left corner.
 *
 *   plot          `{ left, right, top, bottom }` of the area inside the axes
 *   amountLabels  `{ text, y }` for each grid line
 *   timeLabels    `{ text, x }`, centered on `x` and never overlapping
 *   dividerXs     the start of each day after the first
 *   points        the timeline's points with their `x` and `y`
 *   vertices      `{ x, y }` of the line, from the left edge of `plot` to its right edge
 */
export function layOutRevenueChart({ periods, points }, { width, height, fontSize, language, formatDateAs }) {
  const amounts = listAmountTicks(points.at(-1).revenue);
  const amountTexts = amounts.map((amount) => formatAmountTick(amount, language));
  const plot = {
    left: Math.max(...amountTexts.map((text) => estimateTextWidth(text, fontSize))) + LABEL_GAP,
    right: width - PLOT_INSET,
    top: PLOT_INSET,
    bottom: height - fontSize * LABEL_LINE_HEIGHT_EM - LABEL_GAP,
  };
  const calculateX = (timestamp) => plot.left + calculateTimeFraction(periods, timestamp) * (plot.right - plot.left);
  const calculateY = (amount) => plot.bottom - (amount / amounts.at(-1)) * (plot.bottom - plot.top);

  const timeLabels = listTimeTicks(periods).map(({ timestamp, patternName }) => {
    const text = formatDateAs(patternName, timestamp);
    const halfWidth = estimateTextWidth(text, fontSize) / 2;
    return { text, x: Math.max(halfWidth, Math.min(calculateX(timestamp), width - halfWidth)), halfWidth };
  });
  const plottedPoints = points.map((point) => ({
    ...point,
    x: calculateX(point.timestamp),
    y: calculateY(point.revenue),
  }));

  return {
    plot,
    amountLabels: amounts.map((amount, index) => ({ text: amountTexts[index], y: calculateY(amount) })),
    timeLabels: removeOverlappingLabels(timeLabels),
    dividerXs: periods.slice(1).map((period) => calculateX(period.startAt)),
    points: plottedPoints,
    vertices: listVertices(plottedPoints, plot),
  };
}

export function findNearestPoint(points, x) {
  return points.reduce((nearest, point) => (Math.abs(point.x - x) <= Math.abs(nearest.x - x) ? point : nearest));
}

function estimateTextWidth(text, fontSize) {
  const getWidthEm = (character) => CHARACTER_WIDTHS_EM.find(([pattern]) => pattern.test(character))[1];
  return Math.ceil(sumBy(Array.from(text), getWidthEm) * fontSize);
}

// Of two labels that overlap, the one earlier in `labels` stays.
function removeOverlappingLabels(labels) {
  const keptLabels = [];
  for (const label of labels) {
    const isClear = keptLabels.every(
      ({ x, halfWidth }) => Math.abs(x - label.x) >= halfWidth + label.halfWidth + LABEL_GAP,
    );
    if (isClear) keptLabels.push(label);
  }
  return keptLabels;
}

function listVertices(points, plot) {
  const vertices = [{ x: plot.left, y: plot.bottom }];
  for (const { x, y } of points) {
    const previous = vertices.at(-1);
    if (x - previous.x > MAX_RISE_WIDTH) vertices.push({ x: x - MAX_RISE_WIDTH, y: previous.y });
    vertices.push({ x, y });
  }
  return [...vertices, { x: plot.right, y: vertices.at(-1).y }];
}
