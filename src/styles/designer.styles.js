import { StyleSheet } from 'react-native';
import colors from '@/constants/colors';
import { radius, size, space } from '@/constants/sizes';

export default StyleSheet.create({
  step: {
    flexDirection: 'row',
    marginBottom: space.sm,
    borderWidth: size.hairline,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    backgroundColor: colors.page,
  },
  stepBody: { flex: 1, padding: space.sm },
  handle: { width: size.control },
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  results: { flexGrow: 1, paddingHorizontal: space.lg },
  pickerFooter: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
