import { StyleSheet } from 'react-native';
import colors from '@/constants/colors';
import { radius, size, space } from '@/constants/sizes';

export default StyleSheet.create({
  figures: {
    flexDirection: 'row',
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.panel,
  },
  figure: { height: 220 },
  number: {
    minWidth: space.xl,
    minHeight: space.xl,
    borderWidth: size.hairline,
    borderRadius: radius.pill,
  },
  strong: { fontWeight: '600' },

  prompt: { minHeight: 156, borderColor: colors.accentTint, backgroundColor: colors.accentTint },
  promptFigure: { width: 72, height: 122 },
  sensorCard: { gap: space.sm },
  moving: { borderColor: colors.accent },

  pairedCard: { paddingBottom: space.xs },
  cardFigure: { width: 56, height: 96 },
  cardActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -space.lg,
    paddingHorizontal: space.xs,
    paddingTop: space.xs,
  },

  stage: { flexGrow: 1, justifyContent: 'center', gap: space.lg, padding: space.lg },
  stageWords: { gap: space.sm },
  stageMessage: { fontWeight: '400', textAlign: 'center' },
  stageActions: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  emblem: { alignSelf: 'center', width: 96, height: 96, borderRadius: radius.pill },
  standingFigure: { flexGrow: 1, minHeight: 160, maxHeight: 420 },
  track: {
    height: space.lg,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
  progress: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.accent },
});
