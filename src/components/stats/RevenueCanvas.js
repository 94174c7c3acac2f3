import { Canvas, Circle, DashPathEffect, Line, LinearGradient, Path, vec } from '@shopify/react-native-skia';
import { memo } from 'react';

import { palette } from '../../constants/theme';

const LINE_WIDTH = 2.5;
const MARKER_RADIUS = 4.5;
const MARKER_RING_RADIUS = 7;
const DIVIDER_DASH_INTERVALS = [3, 4];
// Alpha channels to append to a #RRGGBB color.
const AREA_GRADIENT_ALPHAS = ['3D', '00'];

/** Draws the shapes of `layout`, a result of `layOutRevenueChart`. The marker is on `cursorPoint` or the line's end. */
export default function RevenueCanvas({ layout, color, cursorPoint, style }) {
  const { plot, vertices } = layout;
  const { x, y } = cursorPoint ?? vertices.at(-1);

  return (
    <Canvas style={style}>
      <RevenuePlot layout={layout} color={color} />
      {cursorPoint && <Line p1={vec(x, plot.top)} p2={vec(x, plot.bottom)} color={color} strokeWidth={1} />}
      <Circle cx={x} cy={y} r={MARKER_RING_RADIUS} color={palette.card} />
      <Circle cx={x} cy={y} r={MARKER_RADIUS} color={color} />
    </Canvas>
  );
}

const RevenuePlot = memo(function RevenuePlot({ layout, color }) {
  const { plot, amountLabels, dividerXs, vertices } = layout;
  const linePath = `M${vertices.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;

  return (
    <>
      {amountLabels.map(({ y }) => (
        <Line key={y} p1={vec(plot.left, y)} p2={vec(plot.right, y)} color={palette.track} strokeWidth={1} />
      ))}
      {dividerXs.map((x) => (
        <Line key={x} p1={vec(x, plot.top)} p2={vec(x, plot.bottom)} color={palette.border} strokeWidth={1}>
          <DashPathEffect intervals={DIVIDER_DASH_INTERVALS} />
        </Line>
      ))}
      <Path path={`${linePath}V${plot.bottom}Z`}>
        <LinearGradient
          start={vec(0, vertices.at(-1).y)}
          end={vec(0, plot.bottom)}
          colors={AREA_GRADIENT_ALPHAS.map((alpha) => color + alpha)}
        />
      </Path>
      <Path
        path={linePath}
        color={color}
        style="stroke"
        strokeWidth={LINE_WIDTH}
        strokeCap="round"
        strokeJoin="round"
      />
    </>
  );
});
