import { useId, type ReactElement } from 'react';
import { Platform } from 'react-native';
import Svg, { Circle, Line, Path, Rect, Text } from 'react-native-svg';
import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/types/theme';
import { FadeGradient } from './FadeGradient';
import type { ChartGeometry } from './geometry';
import { FONT_SIZE, linePath, nearestOn } from './geometry/shapes';
import type { Tag, TagKind } from './geometry/tags';

interface Props {
  geometry: ChartGeometry;
  width: number;
  height: number;
}

// A browser draws SVG text in a serif unless told otherwise.
const FONT = {
  fontSize: FONT_SIZE,
  fontFamily: Platform.select({
    web: '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  }),
};
const BASELINE = FONT_SIZE * 0.36;
const CURVE = {
  fill: 'none',
  strokeWidth: 3,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

const TAG_TONES: Record<TagKind, ColorName> = {
  peak: 'accent',
  highSide: 'faint',
  max: 'danger',
};

export function ChartDrawing({ geometry, width, height }: Props): ReactElement {
  const { colors } = useTheme();
  const fadeId = useId();
  const { plot, paths, endX, now, peak, tags } = geometry;
  const { area } = plot;
  const across = (y: number): string =>
    linePath([
      { x: area.x, y },
      { x: area.x + area.width, y },
    ]);

  return (
    <Svg width={width} height={height}>
      <FadeGradient id={fadeId} from={0.35} to={0.02} />

      <Path
        d={geometry.valueTicks.map(({ y }) => across(y)).join('')}
        stroke={colors.divider}
        strokeDasharray="3 4"
      />
      {geometry.valueTicks.map(({ y, text }, index) => (
        <Text
          key={index}
          {...FONT}
          x={area.x - 6}
          y={y + BASELINE}
          textAnchor="end"
          fill={colors.faint}
        >
          {text}
        </Text>
      ))}
      {geometry.hourTicks.map(({ x, text }, index) => (
        <Text key={index} {...FONT} x={x} y={height - 4} textAnchor="middle" fill={colors.faint}>
          {text}
        </Text>
      ))}

      <Path testID="chart-high-side" d={paths.highSide} fill={colors.faint} fillOpacity={0.16} />
      <Path d={paths.fill} fill={`url(#${fadeId})`} />
      <Path
        testID="chart-max"
        d={paths.max}
        fill="none"
        stroke={colors.danger}
        strokeWidth={1.5}
        strokeDasharray="6 4"
      />
      {endX !== null && (
        <Line
          testID="chart-end"
          x1={endX}
          x2={endX}
          y1={area.y}
          y2={area.y + area.height}
          stroke={colors.outline}
        />
      )}
      <Path testID="chart-past" {...CURVE} d={paths.past} stroke={colors.accent} />
      <Path
        testID="chart-future"
        {...CURVE}
        d={paths.future}
        stroke={colors.accent}
        strokeDasharray="4 7"
      />
      <Path d={paths.drinks} fill={colors.accent} stroke={colors.card} strokeWidth={0.75} />

      {peak && (
        <Circle
          cx={peak.x}
          cy={peak.y}
          r={3.5}
          fill={colors.card}
          stroke={colors.accent}
          strokeWidth={2}
        />
      )}
      {now && <Circle cx={now.x} cy={now.y} r={10} fill={colors.accent} fillOpacity={0.25} />}
      {now && (
        <Circle
          cx={now.x}
          cy={now.y}
          r={5}
          fill={colors.accent}
          stroke={colors.card}
          strokeWidth={2}
        />
      )}

      {tags.map((tag) => (
        <Path
          key={tag.kind}
          d={linePath([tag.anchor, nearestOn(tag, tag.anchor)])}
          stroke={colors[TAG_TONES[tag.kind]]}
        />
      ))}
      {tags.map((tag) => (
        <ValueTag key={tag.kind} tag={tag} />
      ))}
    </Svg>
  );
}

function ValueTag({ tag: { kind, text, x, y, width, height } }: { tag: Tag }): ReactElement {
  const { colors } = useTheme();
  const color = colors[TAG_TONES[kind]];
  return (
    <>
      <Rect {...{ x, y, width, height }} rx={6} fill={colors.card} stroke={color} />
      <Text
        {...FONT}
        x={x + width / 2}
        y={y + height / 2 + BASELINE}
        textAnchor="middle"
        fontWeight="700"
        fill={color}
      >
        {text}
      </Text>
    </>
  );
}
