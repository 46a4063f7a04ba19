import Badge from '@/components/common/Badge';
import { isBatteryLow } from '@/schema/sensor';

const NEARLY_FULL_PERCENT = 70;

export default function BatteryBadge({ percent }) {
  if (percent === null) return null;
  if (isBatteryLow(percent)) {
    return <Badge tone="adjust" icon="battery-dead-outline" label={`Battery low: ${percent}%`} />;
  }
  const icon = percent >= NEARLY_FULL_PERCENT ? 'battery-full-outline' : 'battery-half-outline';
  return <Badge tone="neutral" icon={icon} label={`Battery ${percent}%`} />;
}
