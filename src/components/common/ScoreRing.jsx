import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import colors from '@/constants/colors';
import Text from './Text';

const LARGE_DIAMETER = 140;

export default function ScoreRing({ label, score, diameter, color = 'accent' }) {
  const shown = score === null ? null : Math.round(score);
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${shown === null ? 'none' : `${shown} out of 100`}`}
    >
      <CircularProgress
        size={diameter}
        width={diameter / 11}
        fill={shown ?? 0}
        rotation={0}
        lineCap="round"
        tintColor={colors[color]}
        backgroundColor={colors.hairline}
      >
        {() => (
          <Text
            allowFontScaling={false}
            variant={diameter >= LARGE_DIAMETER ? 'display' : 'title'}
            color={shown === null ? 'inkSoft' : 'ink'}
          >
            {shown ?? '–'}
          </Text>
        )}
      </CircularProgress>
    </View>
  );
}
