import { StyleSheet } from 'react-native';
import colors from '@/constants/colors';
import { size, space } from '@/constants/sizes';

/** The text colour and ground of badges and notices. */
export const TONES = {
  neutral: { color: 'inkSoft', ground: colors.panel },
  accent: { color: 'accent', ground: colors.accentTint },
  aligned: { color: 'aligned', ground: colors.alignedTint },
  adjust: { color: 'adjust', ground: colors.adjustTint },
  danger: { color: 'danger', ground: colors.dangerTint },
};

export default StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  spread: { justifyContent: 'space-between' },
  stack: { gap: space.md },
  tightStack: { gap: space.xs },
  centred: { alignItems: 'center', justifyContent: 'center' },
  centredText: { textAlign: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
  divided: { borderTopWidth: size.hairline, borderTopColor: colors.hairline },
  pageContent: { flexGrow: 1, gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.xl },
});
