import Badge from '@/components/common/Badge';
import Text from '@/components/common/Text';

export default function Score({ score }) {
  if (score === null) return <Badge tone="neutral" label="Unscored" />;
  return (
    <Text variant="headline" aria-label={`Score ${Math.round(score)}`}>
      {Math.round(score)}
    </Text>
  );
}
