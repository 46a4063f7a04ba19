import Svg, { Path } from 'react-native-svg';
import colors from '@/constants/colors';
import { MARK } from '@/constants/mark';

/** The plumb line and bob. */
export default function Mark({ height }) {
  return (
    <Svg
      aria-hidden
      width={(height * MARK.width) / MARK.height}
      height={height}
      viewBox={`0 0 ${MARK.width} ${MARK.height}`}
    >
      {MARK.paths.map(({ d, opacity }) => (
        <Path key={d} d={d} opacity={opacity} fill={colors.accent} />
      ))}
    </Svg>
  );
}
