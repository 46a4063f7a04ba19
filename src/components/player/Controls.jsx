import { View } from 'react-native';
import Button from '@/components/common/Button';
import styles from '@/styles/player.styles';

export default function Controls({ practice, isPaused, onEnd }) {
  return (
    <View style={styles.controls}>
      <Button variant="secondary" label="End" style={styles.control} onPress={onEnd} />
      <Button
        icon={isPaused ? 'play' : 'pause'}
        label={isPaused ? 'Resume' : 'Pause'}
        style={styles.control}
        onPress={isPaused ? practice.resume : practice.pause}
      />
      <Button
        variant="secondary"
        label="Skip pose"
        disabled={isPaused}
        style={styles.control}
        onPress={practice.skip}
      />
    </View>
  );
}
