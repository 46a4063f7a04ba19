import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { drawPlacement } from '@/coach/figure/drawPlacement';
import colors from '@/constants/colors';

// In the drawing's centimetres.
const MARKER = { radius: 8, edge: 1.2, fontSize: 10.5, baseline: 3.7, centredWithin: 2 };

export const MARKER_STYLES = {
  plain: { backgroundColor: colors.page, color: 'ink' },
  paired: { backgroundColor: colors.aligned, color: 'onAccent' },
};

const drawingCache = {};

function getDrawing(view) {
  drawingCache[view] ??= drawPlacement(view);
  return drawingCache[view];
}

/** A limb's sensor faces away from the body, which its arrow shows. */
function Marker({ x, y, label, backgroundColor, color, scale = 1 }) {
  const outward = Math.abs(x) > MARKER.centredWithin ? Math.sign(x) : 0;
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      {outward !== 0 && (
        <Path d={`M${10 * outward} -3.5v7l${4.5 * outward} -3.5Z`} fill={colors.ink} />
      )}
      <Circle
        r={MARKER.radius}
        fill={backgroundColor}
        stroke={colors[color]}
        strokeWidth={MARKER.edge}
      />
      <SvgText
        y={MARKER.baseline}
        fill={colors[color]}
        fontFamily="sans-serif"
        fontSize={MARKER.fontSize}
        fontWeight="700"
        textAnchor="middle"
      >
        {label}
      </SvgText>
    </G>
  );
}

/** The body from the 'front' or the 'back'. `marks` gives each shown slot's style and label. */
export default function PlacementFigure({ seenFrom, marks, style }) {
  const { viewBox, shapes, markers } = getDrawing(seenFrom);
  return (
    <View style={style} aria-hidden>
      <Svg viewBox={viewBox} width="100%" height="100%" style={StyleSheet.absoluteFill}>
        {shapes.map(({ key, d, fill }) => (
          <Path key={key} d={d} fill={fill} />
        ))}
        {markers.map(
          ({ slot, x, y }) => marks[slot] && <Marker key={slot} x={x} y={y} {...marks[slot]} />,
        )}
      </Svg>
    </View>
  );
}
