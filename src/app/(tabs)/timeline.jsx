import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import Chips from '@/components/common/Chips';
import Page from '@/components/common/Page';
import PageTitle from '@/components/common/PageTitle';
import ProgressCard from '@/components/timeline/ProgressCard';
import SessionRow from '@/components/timeline/SessionRow';
import SyncNotice from '@/components/timeline/SyncNotice';
import TimelineEmpty from '@/components/timeline/TimelineEmpty';
import { space } from '@/constants/sizes';
import { useSessionIndex } from '@/hooks/useSessions';
import { useToday } from '@/hooks/useToday';
import common from '@/styles/common.styles';
import { sessionsInRange } from '@/utils/timeline';

const RANGES = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'all', label: 'All' },
];

export default function TimelineScreen() {
  const history = useSessionIndex();
  const [range, setRange] = useState('month');
  const sessions = sessionsInRange(history, range, useToday());
  const hasHistory = history.length > 0;

  return (
    <Page inTabs scrolls={false}>
      <FlatList
        data={sessions}
        renderItem={({ item, index }) => <SessionRow session={item} isFirst={index === 0} />}
        initialNumToRender={8}
        windowSize={5}
        contentContainerStyle={[common.pageContent, styles.list]}
        ListHeaderComponent={
          <View style={styles.header}>
            <PageTitle title="Timeline" subtitle="See your form improve, practice by practice." />
            <SyncNotice />
            {hasHistory && (
              <Chips label="Range" options={RANGES} value={range} onChange={setRange} />
            )}
            {sessions.length > 0 && <ProgressCard sessions={sessions} />}
          </View>
        }
        ListEmptyComponent={
          <TimelineEmpty range={hasHistory ? range : 'all'} onShowAll={() => setRange('all')} />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  header: { gap: space.lg, paddingBottom: space.sm },
});
