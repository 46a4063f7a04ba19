import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { drawFigure } from '@/coach/figure/drawFigure';
import { drawLiveFigure } from '@/coach/figure/drawLiveFigure';

/** A pose's picture, as large as fits the box that `style` gives it. With `body`, the live view. */
export default function Figure({ pose, body, highlightSlots, style }) {
  const { viewBox, shapes } = body
    ? drawLiveFigure(pose, body, highlightSlots)
    : drawFigure(pose.posture);
  return (
    <View style={style} aria-hidden>
      <Svg viewBox={viewBox} width="100%" height="100%" style={StyleSheet.absoluteFill}>
        {shapes.map(({ key, d, fill }) => (
          <Path key={key} d={d} fill={fill} />
        ))}
      </Svg>
    </View>
  );
}
