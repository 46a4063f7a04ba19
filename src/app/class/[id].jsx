import { Redirect, router, useLocalSearchParams } from 'expo-router';
import ClassBadges from '@/components/classes/ClassBadges';
import ClassCautions from '@/components/classes/ClassCautions';
import ClassPlaceholder from '@/components/classes/ClassPlaceholder';
import ClassSensors from '@/components/classes/ClassSensors';
import ClassSteps from '@/components/classes/ClassSteps';
import PosePicture from '@/components/classes/PosePicture';
import Badge from '@/components/common/Badge';
import Button from '@/components/common/Button';
import Page from '@/components/common/Page';
import Text from '@/components/common/Text';
import { useClass } from '@/hooks/useClasses';
import { countOf } from '@/utils/format';

export default function ClassScreen() {
  const { id } = useLocalSearchParams();
  const { yogaClass, posesById, needsPremium, load } = useClass(id);
  if (needsPremium) return <Redirect href="/paywall" />;
  if (!yogaClass) return <ClassPlaceholder load={load} />;

  const { title, teacherName, description, steps, coverPoseId } = yogaClass;
  const poses = steps.map(({ poseId }) => posesById[poseId]);
  return (
    <Page
      hasBack
      title={title}
      subtitle={teacherName ? `With ${teacherName}` : 'Your class'}
      footer={
        <Button label="Start" icon="play" onPress={() => router.navigate(`/practice/${id}`)} />
      }
    >
      <PosePicture size="hero" pose={posesById[coverPoseId]} />
      <ClassBadges yogaClass={yogaClass}>
        <Badge tone="neutral" label={countOf(steps.length, 'pose')} />
      </ClassBadges>
      {description ? <Text>{description}</Text> : null}
      <ClassSensors poses={poses} />
      <ClassSteps steps={steps} posesById={posesById} />
      <ClassCautions poses={poses} />
    </Page>
  );
}
