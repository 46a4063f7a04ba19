import { Redirect, useLocalSearchParams } from 'expo-router';
import ClassEditor from '@/components/designer/ClassEditor';
import { useLibrary } from '@/hooks/useClasses';

export default function EditorScreen() {
  const { id } = useLocalSearchParams();
  const { classes, posesById, loaded } = useLibrary();
  const saved = classes.find((yogaClass) => yogaClass.id === id);
  if (!loaded || saved?.ownerId === null) return <Redirect href="/designer" />;
  return <ClassEditor key={id} id={id} saved={saved} posesById={posesById} />;
}
