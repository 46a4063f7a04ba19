import Text from '@/components/common/Text';

export default function Guidance({ step: { pose, note, isFirstTime } }) {
  const advice = [
    ['Take care', isFirstTime && pose.caution],
    ['Easier', isFirstTime && pose.easierOption],
    ['Note', note],
  ].filter(([, words]) => words);
  return (
    <>
      <Text variant="heading">{pose.instruction}</Text>
      {advice.map(([label, words]) => (
        <Text key={label} color="inkSoft">
          <Text variant="label" color="accent">
            {label}:{' '}
          </Text>
          {words}
        </Text>
      ))}
    </>
  );
}
