import ClassList from '@/components/classes/ClassList';
import WhenLibraryLoads from '@/components/classes/WhenLibraryLoads';
import Page from '@/components/common/Page';
import { useUser } from '@/hooks/useAccount';
import { useLibrary } from '@/hooks/useClasses';

export default function ClassesScreen() {
  const { displayName } = useUser();
  const { classes } = useLibrary();
  return (
    <Page inTabs title="Classes" subtitle={`Ready when you are, ${displayName}.`}>
      <WhenLibraryLoads>
        <ClassList classes={classes} />
      </WhenLibraryLoads>
    </Page>
  );
}
