import Row from '@/components/common/Row';
import RowGroup from '@/components/common/RowGroup';
import { LIMITS } from '@/schema/limits';

export default function PremiumFeatures() {
  return (
    <RowGroup>
      <Row icon="body-outline" title="Every class" detail="Intermediate and advanced too" />
      <Row
        icon="create-outline"
        title="Unlimited classes of your own"
        detail={`Free accounts keep ${LIMITS.freeCustomClasses}`}
      />
      <Row
        icon="share-outline"
        title="Detailed export"
        detail="Every pose and cue, as CSV or JSON"
      />
    </RowGroup>
  );
}
