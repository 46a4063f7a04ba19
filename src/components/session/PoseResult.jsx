import { StyleSheet, View } from 'react-native';
import PosePicture from '@/components/classes/PosePicture';
import Badge from '@/components/common/Badge';
import Row from '@/components/common/Row';
import Text from '@/components/common/Text';
import { space } from '@/constants/sizes';
import common from '@/styles/common.styles';
import { formatClock } from '@/utils/format';
import Score from './Score';

function describeChange(change) {
  const points = Math.round(Math.abs(change));
  return points === 0
    ? 'Same as last time'
    : `${change > 0 ? 'Up' : 'Down'} ${points} since last time`;
}

export default function PoseResult({ result: { poseName, score, holdSec, cues }, pose, change }) {
  const held = holdSec > 0 ? `Held ${formatClock(holdSec)}` : 'Skipped';
  return (
    <View testID="pose-result">
      <Row
        picture={<PosePicture pose={pose} />}
        title={poseName}
        detail={change === undefined ? held : `${held}\n${describeChange(change)}`}
      >
        <Score score={score} />
      </Row>
      {cues.map(({ ruleId, text, atSec, corrected }) => (
        <View key={`${ruleId} ${atSec}`} style={[common.row, styles.cue]}>
          <Text variant="small" color="inkSoft">
            {formatClock(atSec)}
          </Text>
          <Text variant="small" style={common.fill}>
            {text || 'Adjust your form'}
          </Text>
          <Badge
            tone={corrected ? 'aligned' : 'adjust'}
            label={corrected ? 'Corrected' : 'Not corrected'}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ cue: { paddingBottom: space.md } });
