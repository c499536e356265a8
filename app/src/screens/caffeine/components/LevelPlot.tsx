import { useThemeColor } from 'heroui-native/hooks';
import type { ReactNode } from 'react';
import { Circle, Line, Polygon, Polyline, Rect } from 'react-native-svg';

import { ReferenceLine } from '@/components/chart/ReferenceLine';
import type { Tone } from '@/components/Text';
import { type BedtimeModel, getBedtimeBand, LOW_LEVEL_LIMIT_MG } from '@/lib/caffeine/bedtime';
import { findPeak, getLevelMg, type LevelSample } from '@/lib/caffeine/caffeineModel';
import { toWindowFraction } from '@/lib/caffeine/levelCurve';
import type { Point } from '@/types/geometry.types';

import { BEDTIME_TONES } from './bedtimeTones';

const VERTICAL_PADDING = 7;
/** The smallest top of the scale, so that a trace of caffeine does not fill the plot. */
const MIN_SCALE_MG = 100;

function PlotDot({ x, y, tone, radius = 5.5 }: Point & { tone: Tone; radius?: number }): ReactNode {
  const [fill, stroke] = useThemeColor([tone, 'surface']);
  return <Circle cx={x} cy={y} r={radius} fill={fill} stroke={stroke} strokeWidth={2} />;
}

function TimeLine({ x, height }: { x: number; height: number }): ReactNode {
  const color = useThemeColor('muted');
  return <Line x1={x} x2={x} y1={0} y2={height} stroke={color} strokeOpacity={0.5} />;
}

interface LevelPlotProps {
  model: BedtimeModel;
  pastSamples: readonly LevelSample[];
  futureSamples: readonly LevelSample[];
  /** The time that is marked beside bedtime. */
  cursorMs: number;
  width: number;
  height: number;
}

/** The SVG elements of the curve, which is solid up to now and dotted after it. The time in bed is shaded. */
export function LevelPlot({
  model,
  pastSamples,
  futureSamples,
  cursorMs,
  width,
  height,
}: LevelPlotProps): ReactNode {
  const [curveColor, shadeColor] = useThemeColor(['accent', 'surface-secondary']);
  const { timeWindow, doses, halfLifeHours } = model;
  const samples = [...pastSamples, ...futureSamples];
  const maxLevelMg = Math.max(MIN_SCALE_MG, ...samples.map(({ levelMg }) => levelMg));
  const baselineY = height - VERTICAL_PADDING;
  const bedtimePeak = findPeak(doses, timeWindow.bedtimeMs, halfLifeHours);

  const toX = (timeMs: number): number => toWindowFraction(timeWindow, timeMs) * width;
  const toY = (levelMg: number): number =>
    baselineY - (levelMg / maxLevelMg) * (baselineY - VERTICAL_PADDING);
  const getCurvePoint = (timeMs: number): Point => ({
    x: toX(timeMs),
    y: toY(getLevelMg(doses, timeMs, halfLifeHours)),
  });
  const formatPoints = (points: readonly LevelSample[]): string =>
    points.map(({ timeMs, levelMg }) => `${toX(timeMs).toFixed(1)},${toY(levelMg).toFixed(1)}`).join(' ');

  const bedtimeX = toX(timeWindow.bedtimeMs);
  const curveProps = {
    fill: 'none',
    stroke: curveColor,
    strokeWidth: 2.5,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;

  return (
    <>
      <Rect x={bedtimeX} width={width - bedtimeX} height={baselineY} fill={shadeColor} />
      <Polygon
        points={`0,${baselineY} ${formatPoints(samples)} ${width},${baselineY}`}
        fill={curveColor}
        fillOpacity={0.14}
      />
      <ReferenceLine y={toY(LOW_LEVEL_LIMIT_MG)} width={width} />
      <TimeLine x={bedtimeX} height={baselineY} />
      <TimeLine x={toX(cursorMs)} height={baselineY} />
      <Polyline points={formatPoints(pastSamples)} {...curveProps} />
      <Polyline points={formatPoints(futureSamples)} strokeDasharray="0.5 5" {...curveProps} />
      {doses
        .filter(({ timeMs }) => timeMs >= timeWindow.startMs)
        .map(({ timeMs }, index) => (
          <PlotDot key={index} {...getCurvePoint(timeMs)} tone="accent" radius={4.5} />
        ))}
      <PlotDot
        {...getCurvePoint(bedtimePeak.timeMs)}
        tone={BEDTIME_TONES[getBedtimeBand(bedtimePeak.levelMg)]}
      />
      <PlotDot {...getCurvePoint(cursorMs)} tone="foreground" />
    </>
  );
}
