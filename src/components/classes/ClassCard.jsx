import { View } from 'react-native';
import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
import Text from '@/components/common/Text';
import { useSubscription } from '@/hooks/useAccount';
import { useLibrary } from '@/hooks/useClasses';
import { isLocked } from '@/schema/subscription';
import styles from '@/styles/classes.styles';
import common from '@/styles/common.styles';
import ClassBadges from './ClassBadges';
import PosePicture from './PosePicture';

export default function ClassCard({ yogaClass, onPress, children }) {
  const { posesById } = useLibrary();
  const locked = isLocked(yogaClass, useSubscription());
  return (
    <Card onPress={() => onPress({ locked })} style={styles.card}>
      <PosePicture size="cover" pose={posesById[yogaClass.coverPoseId]} />
      <View style={[common.fill, common.tightStack]}>
        <View style={common.row}>
          <Text variant="heading" style={common.fill}>
            {yogaClass.title}
          </Text>
          {locked && (
            <View role="img" aria-label="Needs Premium">
              <Icon name="lock-closed" color="inkSoft" size={18} />
            </View>
          )}
        </View>
        <Text variant="small" color="inkSoft">
          {yogaClass.teacherName ?? 'Your class'}
          {yogaClass.videoKey ? ' · Video' : ''}
        </Text>
        <ClassBadges yogaClass={yogaClass}>{children}</ClassBadges>
      </View>
    </Card>
  );
}
