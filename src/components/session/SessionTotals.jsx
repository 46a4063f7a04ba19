import { StyleSheet, View } from 'react-native';
import { countCorrections } from '@/coach/review';
import Card from '@/components/common/Card';
import ScoreRing from '@/components/common/ScoreRing';
import Stat from '@/components/common/Stat';
import Text from '@/components/common/Text';
import { space } from '@/constants/sizes';
import common from '@/styles/common.styles';
import { formatClock } from '@/utils/format';

export default function SessionTotals({ session: { overallScore, durationSec, poses } }) {
  const { corrected, given } = countCorrections(poses);
  const isScored = overallScore !== null;
  return (
    <Card style={styles.card}>
      <View style={[common.centred, common.tightStack]}>
        <ScoreRing label="Overall score" score={overallScore} diameter={148} />
        <Text variant="small" color="inkSoft">
          {isScored ? 'Overall score' : 'Unscored'}
        </Text>
      </View>
      <View style={[common.fill, common.stack]}>
        <Stat label="Duration" value={formatClock(durationSec)} />
        <Stat label="Poses held" value={poses.filter(({ holdSec }) => holdSec > 0).length} />
        {(isScored || given > 0) && (
          <Stat
            label="Corrections made"
            value={given > 0 ? `${corrected} of ${given}` : 'No cues'}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.xl },
});
