import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import WhenLibraryLoads from '@/components/classes/WhenLibraryLoads';
import Button from '@/components/common/Button';
import Page from '@/components/common/Page';
import Text from '@/components/common/Text';
import OwnClassList from '@/components/designer/OwnClassList';
import { useSubscription } from '@/hooks/useAccount';
import { useLibrary } from '@/hooks/useClasses';
import { LIMITS } from '@/schema/limits';
import { canAddClass, isPremium } from '@/schema/subscription';
import common from '@/styles/common.styles';

export default function DesignerScreen() {
  const subscription = useSubscription();
  const { classes, loaded } = useLibrary();
  const own = classes.filter(({ ownerId }) => ownerId);
  const startClass = () =>
    router.navigate(
      canAddClass(own.length, subscription) ? `/designer/${randomUUID()}` : '/paywall',
    );

  return (
    <Page
      inTabs
      title="Designer"
      subtitle="Turn your own sequence into a coached class."
      footer={loaded && <Button icon="add" label="New class" onPress={startClass} />}
    >
      <WhenLibraryLoads>
        <OwnClassList classes={own} />
        {own.length > 0 && !isPremium(subscription) && (
          <Text variant="small" color="inkSoft" style={common.centredText}>
            {Math.min(own.length, LIMITS.freeCustomClasses)} of {LIMITS.freeCustomClasses} free
            classes used
          </Text>
        )}
      </WhenLibraryLoads>
    </Page>
  );
}
