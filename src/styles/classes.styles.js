import { StyleSheet } from 'react-native';
import colors from '@/constants/colors';
import { radius, space } from '@/constants/sizes';

export default StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  cover: {
    width: 96,
    height: 96,
    padding: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.accentTint,
  },
  hero: {
    height: 180,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.accentTint,
  },
  thumbnail: {
    width: 56,
    height: 56,
    padding: space.xs,
    borderRadius: radius.small,
    backgroundColor: colors.panel,
  },
  filters: { gap: space.sm },
});
