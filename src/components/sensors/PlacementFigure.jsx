import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { drawPlacement } from '@/coach/figure/drawPlacement';
import colors from '@/constants/colors';

// In the drawing's centimetres.
const MARKER = { radius: 8, edge: 1.6, fontSize: 10.5, baseline: 3.7 };

/** The body from the 'front' or the 'back'. `marks` gives `{ label, color }` for each slot shown. */
export default function PlacementFigure({ seenFrom, marks, style }) {
  const { viewBox, shapes, markers } = drawPlacement(seenFrom);
  return (
    <View style={style} aria-hidden>
      <Svg viewBox={viewBox} width="100%" height="100%" style={StyleSheet.absoluteFill}>
        {shapes.map(({ key, d, fill }) => (
          <Path key={key} d={d} fill={fill} />
        ))}
        {markers
          .filter(({ slot }) => marks[slot])
          .map(({ slot, x, y }) => (
            <G key={slot}>
              <Circle
                cx={x}
                cy={y}
                r={MARKER.radius}
                fill={colors[marks[slot].color]}
                stroke={colors.page}
                strokeWidth={MARKER.edge}
              />
              <SvgText
                x={x}
                y={y + MARKER.baseline}
                fill={colors.onAccent}
                fontFamily="sans-serif"
                fontSize={MARKER.fontSize}
                fontWeight="700"
                textAnchor="middle"
              >
                {marks[slot].label}
              </SvgText>
            </G>
          ))}
      </Svg>
    </View>
  );
}
