import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { profileFormSchema } from '@/schema/forms';
import { useAccount, useUser } from './useAccount';

export function useChangeSettings() {
  const { profile } = useAccount();
  return useMutation({ mutationFn: (change) => profile.update(change) });
}

export function useProfileForm() {
  const { displayName, heightCm } = useUser();
  return useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { displayName, heightCm: String(heightCm ?? '') },
  });
}
