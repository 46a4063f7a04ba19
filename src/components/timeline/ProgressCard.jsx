import { View } from 'react-native';
import Card from '@/components/common/Card';
import Stat from '@/components/common/Stat';
import Text from '@/components/common/Text';
import common from '@/styles/common.styles';
import { formatLength } from '@/utils/format';
import { meanScore, scoredOnly } from '@/utils/timeline';
import ScoreChart from './ScoreChart';

export default function ProgressCard({ sessions }) {
  const scored = scoredOnly(sessions);
  const totalSec = sessions.reduce((sum, { durationSec }) => sum + durationSec, 0);
  return (
    <Card>
      <View style={[common.wrap, common.spread]}>
        <Stat
          label="Average score"
          value={scored.length > 0 ? Math.round(meanScore(scored)) : '–'}
        />
        <Stat label="Practices" value={sessions.length} />
        <Stat label="On the mat" value={formatLength(totalSec)} />
      </View>
      {scored.length > 0 ? (
        <ScoreChart sessions={scored} />
      ) : (
        <Text variant="small" color="inkSoft">
          Practise with sensors to see your scores charted here.
        </Text>
      )}
    </Card>
  );
}
