import { router } from 'expo-router';
import ClassCard from '@/components/classes/ClassCard';
import Badge from '@/components/common/Badge';
import EmptyState from '@/components/common/EmptyState';
import Row from '@/components/common/Row';
import RowGroup from '@/components/common/RowGroup';
import { useClassDrafts } from '@/hooks/useDesigner';
import { countOf } from '@/utils/format';

const edit = (id) => router.navigate(`/designer/${id}`);

export default function OwnClassList({ classes }) {
  const drafts = useClassDrafts();
  const neverSaved = Object.keys(drafts).filter((id) => !classes.some((saved) => saved.id === id));
  if (classes.length + neverSaved.length === 0) {
    return (
      <EmptyState
        icon="create-outline"
        title="Design your first class"
        message="Pick poses, set the holds and add your own notes. Plumbline coaches it like any other class."
      />
    );
  }
  return (
    <>
      {neverSaved.length > 0 && (
        <RowGroup>
          {neverSaved.map((id) => (
            <Row
              key={id}
              title={drafts[id].title.trim() || 'Untitled class'}
              detail={countOf(drafts[id].steps.length, 'pose')}
              onPress={() => edit(id)}
            >
              <Badge tone="neutral" label="Draft" />
            </Row>
          ))}
        </RowGroup>
      )}
      {classes.map((yogaClass) => (
        <ClassCard key={yogaClass.id} yogaClass={yogaClass} onPress={() => edit(yogaClass.id)}>
          {yogaClass.id in drafts && <Badge tone="neutral" label="Unsaved changes" />}
        </ClassCard>
      ))}
    </>
  );
}
