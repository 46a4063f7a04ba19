import { View } from 'react-native';
import Button from '@/components/common/Button';
import ErrorNotice from '@/components/common/ErrorNotice';
import { useSocialSignIn } from '@/hooks/useSignIn';
import common from '@/styles/common.styles';

const LOGOS = { apple: 'logo-apple', google: 'logo-google' };

export default function SocialButtons() {
  const { providers, signIn } = useSocialSignIn();
  if (providers.length === 0) return null;
  return (
    <View style={common.stack}>
      {providers.map(({ id, name }) => (
        <Button
          key={id}
          variant="secondary"
          icon={LOGOS[id]}
          label={`Continue with ${name}`}
          busy={signIn.isPending && signIn.variables === id}
          onPress={() => signIn.mutate(id)}
        />
      ))}
      <ErrorNotice error={signIn.error} />
    </View>
  );
}
