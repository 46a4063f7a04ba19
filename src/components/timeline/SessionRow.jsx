import { router } from 'expo-router';
import { View } from 'react-native';
import Row from '@/components/common/Row';
import Score from '@/components/session/Score';
import { useSessionTitle } from '@/hooks/useSessions';
import common from '@/styles/common.styles';
import { formatDateAndTime } from '@/utils/dates';
import { formatLength } from '@/utils/format';

export default function SessionRow({ session, isFirst }) {
  const { id, startedAt, durationSec, overallScore, synced, cuesGiven, cuesCorrected } = session;
  const facts = [
    formatLength(durationSec),
    cuesGiven > 0 && `${cuesCorrected} of ${cuesGiven} corrected`,
    !synced && 'Not synced',
  ];
  return (
    <View style={!isFirst && common.divided}>
      <Row
        testID="session-row"
        title={useSessionTitle(session)}
        detail={`${formatDateAndTime(startedAt)}\n${facts.filter(Boolean).join(' · ')}`}
        onPress={() => router.navigate(`/session/${id}`)}
      >
        <Score score={overallScore} />
      </Row>
    </View>
  );
}
