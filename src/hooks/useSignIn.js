import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from './useServices';

// Held in memory, so that the address never appears in a link.
const SENT_CODE = ['sentCode'];

export function useSendCode() {
  const { auth } = useServices();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (email) => auth.requestCode(email),
    onSuccess: ({ requestId }, email) => queries.setQueryData(SENT_CODE, { email, requestId }),
  });
}

/** The `{ email, requestId }` of the code that was sent last. */
export const useSentCode = () => useQuery({ queryKey: SENT_CODE, queryFn: skipToken }).data;

export function useVerifyCode() {
  const { auth } = useServices();
  return useMutation({ mutationFn: (attempt) => auth.verifyCode(attempt) });
}

export function useSocialSignIn() {
  const { auth } = useServices();
  const { data: providers = [] } = useQuery({
    queryKey: ['providers'],
    queryFn: () => auth.providers(),
  });
  const signIn = useMutation({ mutationFn: (providerId) => auth.signInWith(providerId) });
  return { providers, signIn };
}

export const useSignOutNotice = () => useStore(useServices().auth.store, (state) => state.notice);
