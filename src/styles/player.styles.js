import { StyleSheet } from 'react-native';
import colors from '@/constants/colors';
import { radius, space } from '@/constants/sizes';

export default StyleSheet.create({
  player: { flex: 1, gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
  hidden: { display: 'none' },
  track: {
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
    overflow: 'hidden',
  },
  trackFill: { height: '100%', backgroundColor: colors.accent },
  next: { flex: 1, textAlign: 'right' },
  stage: {
    flex: 1,
    minHeight: 72,
    borderRadius: radius.card,
    backgroundColor: colors.panel,
    overflow: 'hidden',
  },
  figure: { flex: 1, margin: space.sm },
  video: { width: '100%', height: '100%' },
  words: { flexShrink: 1, minHeight: 136 },
  covered: { opacity: 0 },
  overlay: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  caption: { flexGrow: 1, gap: space.xs, padding: space.sm, borderRadius: radius.card },
  guidance: { flexGrow: 1, justifyContent: 'center', gap: space.sm },
  gauges: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    gap: space.md,
    minHeight: 96,
  },
  ringWords: { flexShrink: 1, minWidth: 92 },
  controls: { flexDirection: 'row', gap: space.sm },
  control: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
});
