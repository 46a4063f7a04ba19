import Text from './Text';

export default function FieldError({ message }) {
  if (!message) return null;
  return (
    <Text role="alert" variant="small" color="danger">
      {message}
    </Text>
  );
}
