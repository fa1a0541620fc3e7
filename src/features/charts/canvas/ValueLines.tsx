import { Circle, DashPathEffect, LinearGradient, Points } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { Area, Line } from 'victory-native';
import { joinSegments } from '../../../domain/charts/chartLine';
import { isAverageDominant } from '../../../domain/charts/isAverageDominant';
import { toCanvasPoint, toPathPoints, type PlotContext } from './plotContext';

/** The fill continues under a short break in the average, where it would leave a thin stripe. */
const MAX_FILLED_GAP_DAYS = 14;
const MAX_LARGE_DOT_COUNT = 40;
const LARGE_DOT_DIAMETER = 7;
const SMALL_DOT_DIAMETER = 3.5;
const ROUND_STROKE = { strokeCap: 'round', strokeJoin: 'round' } as const;
const FAINT_WEIGH_IN_STROKE = { opacity: 0.3, strokeWidth: 1, strokeJoin: 'bevel' } as const;
const SOLID_WEIGH_IN_STROKE = { opacity: 1, strokeWidth: 2, ...ROUND_STROKE };

/** The main line is solid and has the fill beneath it. The other line is faint. */
export function ValueLines(context: PlotContext): ReactNode {
  const { model, frame, layout, colors } = context;
  const { top, bottom } = layout.plot;
  const isAverageMain = isAverageDominant(frame.average, frame.weighIns);
  const mainSegments = isAverageMain ? frame.average.segments : frame.weighIns.segments;
  const areaPoints = toPathPoints(joinSegments(mainSegments, MAX_FILLED_GAP_DAYS), context);
  const dots = frame.weighIns.points.map((point) => toCanvasPoint(point, context));
  const todayAverage = frame.average.points.findLast(({ day }) => day === model.today);

  return (
    <>
      {/* The main line covers the edge, and an antialiased fill is rasterized on the CPU. */}
      <Area points={areaPoints} y0={bottom} opacity={0.18} antiAlias={false}>
        <LinearGradient
          start={{ x: 0, y: top }}
          end={{ x: 0, y: bottom }}
          colors={[colors.primary, `${colors.primary}00`]}
        />
      </Area>
      <Line
        points={toPathPoints(frame.weighIns.segments, context)}
        color={colors.primary}
        {...(isAverageMain ? FAINT_WEIGH_IN_STROKE : SOLID_WEIGH_IN_STROKE)}
      />
      {dots.length > 0 && (
        <Points
          mode="points"
          points={dots}
          color={colors.primary}
          opacity={isAverageMain ? 0.5 : 1}
          style="stroke"
          strokeCap="round"
          strokeWidth={dots.length > MAX_LARGE_DOT_COUNT ? SMALL_DOT_DIAMETER : LARGE_DOT_DIAMETER}
        />
      )}
      <Line
        points={toPathPoints(frame.average.segments, context)}
        color={colors.primary}
        opacity={isAverageMain ? 1 : 0.4}
        strokeWidth={2.75}
        {...ROUND_STROKE}
      />
      <Line
        points={toPathPoints([frame.projection], context)}
        color={colors.primary}
        strokeWidth={2}
        {...ROUND_STROKE}
      >
        <DashPathEffect intervals={[4, 6]} />
      </Line>
      {todayAverage && (
        <Circle c={toCanvasPoint(todayAverage, context)} r={4} color={colors.primary} />
      )}
    </>
  );
}
