import { View } from 'react-native';
import { useStore } from 'zustand';
import ConfirmSheet from '@/components/common/ConfirmSheet';
import Loading from '@/components/common/Loading';
import Page from '@/components/common/Page';
import WarmUpPanel from '@/components/sensors/WarmUpPanel';
import { useLeavePractice } from '@/hooks/useLeavePractice';
import styles from '@/styles/player.styles';
import Controls from './Controls';
import Gauges from './Gauges';
import PlayerBanners from './PlayerBanners';
import PlayerHeading from './PlayerHeading';
import PlayerWords from './PlayerWords';
import Stage from './Stage';

export default function PracticePage({ practice, poses }) {
  const status = useStore(practice.store, (state) => state.status);
  const warmUp = useStore(practice.store, (state) => state.warmUp);
  const leaving = useLeavePractice(practice);
  const isGettingReady = status === 'gettingReady';

  return (
    <Page scrolls={false} hasBack={isGettingReady}>
      {isGettingReady &&
        (warmUp ? <WarmUpPanel warmUp={warmUp} /> : <Loading label="Getting your class ready…" />)}
      {/* Hidden, not removed: the video keeps its place while the sensors are recalibrated. */}
      <View style={[styles.player, isGettingReady && styles.hidden]}>
        <PlayerHeading practice={practice} poses={poses} />
        <PlayerBanners practice={practice} />
        <Stage practice={practice} />
        <PlayerWords practice={practice} />
        <Gauges practice={practice} />
        <Controls practice={practice} isPaused={status === 'paused'} onEnd={leaving.ask} />
      </View>
      {leaving.isAsking && (
        <ConfirmSheet
          title="End this class?"
          message="You can still save the poses that you have done."
          confirmLabel="End class"
          cancelLabel="Keep practising"
          onConfirm={leaving.confirm}
          onCancel={leaving.cancel}
        />
      )}
    </Page>
  );
}
