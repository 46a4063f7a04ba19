import { View } from 'react-native';
import Badge from '@/components/common/Badge';
import Notice from '@/components/common/Notice';
import PageTitle from '@/components/common/PageTitle';
import { useSessionIndex, useSessionTitle } from '@/hooks/useSessions';
import common from '@/styles/common.styles';
import { formatDateAndTime } from '@/utils/dates';
import { capitalise, countOf } from '@/utils/format';
import PoseResults from './PoseResults';
import SessionTotals from './SessionTotals';

export default function SessionReview({ session, changes }) {
  const title = useSessionTitle(session);
  const entry = useSessionIndex().find(({ id }) => id === session.id);
  return (
    <>
      <PageTitle title={title} subtitle={formatDateAndTime(session.startedAt)} />
      <View style={common.wrap}>
        <Badge label={`${capitalise(session.feedbackLevel)} feedback`} />
        <Badge
          tone="neutral"
          icon="bluetooth"
          label={session.sensorsUsed > 0 ? countOf(session.sensorsUsed, 'sensor') : 'No sensors'}
        />
      </View>
      {entry?.synced === false && (
        <Notice
          icon="cloud-offline-outline"
          message={
            entry.rejected
              ? 'Not synced: the server couldn’t accept this practice. It stays on this phone, and in your exports.'
              : 'Not synced yet. It is safe on this phone, and uploads when it can.'
          }
        />
      )}
      <SessionTotals session={session} />
      <PoseResults poses={session.poses} changes={changes} />
    </>
  );
}
