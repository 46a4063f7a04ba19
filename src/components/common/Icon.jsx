import Ionicons from '@expo/vector-icons/Ionicons';
import colors from '@/constants/colors';
import { size as sizes } from '@/constants/sizes';

export default function Icon({ name, color = 'ink', size = sizes.icon }) {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
