import { useState } from 'react';
import { FlatList, View } from 'react-native';
import PosePicture from '@/components/classes/PosePicture';
import Badge from '@/components/common/Badge';
import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import Notice from '@/components/common/Notice';
import Row from '@/components/common/Row';
import Sheet from '@/components/common/Sheet';
import TextField from '@/components/common/TextField';
import { LIMITS } from '@/schema/limits';
import common from '@/styles/common.styles';
import styles from '@/styles/designer.styles';
import { capitalise, countOf } from '@/utils/format';
import { searchPoses } from '@/utils/searchPoses';

export default function PosePicker({ poses, steps, onAdd, onClose }) {
  const [query, setQuery] = useState('');
  const isFull = steps.length >= LIMITS.steps;

  function renderPose({ item: pose }) {
    const times = steps.filter(({ poseId }) => poseId === pose.id).length;
    return (
      <Row
        aria-label={`Add ${pose.name}`}
        picture={<PosePicture pose={pose} />}
        title={pose.name}
        detail={[capitalise(pose.category), pose.sanskritName].filter(Boolean).join(' · ')}
        actionIcon="add-circle-outline"
        disabled={isFull}
        onPress={() => onAdd(pose.id)}
      >
        {times > 0 && <Badge icon="checkmark" label={String(times)} />}
      </Row>
    );
  }

  return (
    <Sheet tall title="Add poses" onClose={onClose}>
      <View style={styles.search}>
        <TextField
          label="Search poses"
          placeholder="Warrior, seated, balance…"
          autoCorrect={false}
          enterKeyHint="search"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlatList
        data={searchPoses(poses, query)}
        renderItem={renderPose}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.results}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No poses match"
            message="Try an English or Sanskrit name, or a kind such as “standing”."
          />
        }
      />
      <View style={[common.divided, styles.pickerFooter]}>
        {isFull && (
          <Notice
            role="status"
            message={`That’s the most a class can hold: ${LIMITS.steps} poses.`}
          />
        )}
        <Button
          label={steps.length > 0 ? `Done · ${countOf(steps.length, 'pose')}` : 'Done'}
          onPress={onClose}
        />
      </View>
    </Sheet>
  );
}
