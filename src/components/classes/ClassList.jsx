import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import Card from '@/components/common/Card';
import Chips from '@/components/common/Chips';
import EmptyState from '@/components/common/EmptyState';
import Section from '@/components/common/Section';
import styles from '@/styles/classes.styles';
import ClassCard from './ClassCard';
import { LEVEL_OPTIONS } from './levelOptions';

const LEVELS = [{ value: null, label: 'All' }, ...LEVEL_OPTIONS];

// Each value is the shortest and longest length in minutes, as the cards round them.
const LENGTHS = [
  { value: [0, Infinity], label: 'Any' },
  { value: [0, 10], label: '1–10 min' },
  { value: [11, 20], label: '11–20 min' },
  { value: [21, Infinity], label: '21+ min' },
];
const NO_FILTER = { level: null, length: LENGTHS[0].value };

function matches({ level, durationSec }, filter) {
  const minutes = Math.round(durationSec / 60);
  return (
    (filter.level ?? level) === level && minutes >= filter.length[0] && minutes <= filter.length[1]
  );
}

const cardFor = (yogaClass) => (
  <ClassCard
    key={yogaClass.id}
    yogaClass={yogaClass}
    onPress={({ locked }) => router.navigate(locked ? '/paywall' : `/class/${yogaClass.id}`)}
  />
);

export default function ClassList({ classes }) {
  const [filter, setFilter] = useState(NO_FILTER);
  const shown = classes.filter((yogaClass) => matches(yogaClass, filter));
  const own = shown.filter(({ ownerId }) => ownerId);
  const hasOwnClasses = classes.some(({ ownerId }) => ownerId);

  return (
    <>
      <View style={styles.filters}>
        <Chips
          label="Level"
          options={LEVELS}
          value={filter.level}
          onChange={(level) => setFilter({ ...filter, level })}
        />
        <Chips
          label="Length"
          options={LENGTHS}
          value={filter.length}
          onChange={(length) => setFilter({ ...filter, length })}
        />
      </View>
      {shown.length === 0 && (
        <EmptyState
          icon="funnel-outline"
          title="No classes match"
          message="Try another level or length."
          action={{ label: 'Show all classes', onPress: () => setFilter(NO_FILTER) }}
        />
      )}
      {shown.filter(({ ownerId }) => !ownerId).map(cardFor)}
      {own.length > 0 && <Section title="Your classes">{own.map(cardFor)}</Section>}
      {!hasOwnClasses && (
        <Section title="Your classes">
          <Card>
            <EmptyState
              icon="create-outline"
              title="Design your first class"
              message="Choose the poses, and be coached through them."
              action={{ label: 'Open the Designer', onPress: () => router.navigate('/designer') }}
            />
          </Card>
        </Section>
      )}
    </>
  );
}
