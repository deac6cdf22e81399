import type {
  DeletionInput,
  NewPasswordInput,
  PhoneCodeInput,
  PhoneInput,
  ResetRequestInput,
  SignInInput,
  SignUpInput,
} from '@core/accounts/schemas';
import type { Tokens } from '@core/accounts/types';
import { api } from './client';
import { currentTokens, keepTokens } from './session';
import { useWrite } from './useWrite';
import type { Write } from './useWrite';

function useTokenRoute<Input extends object>(path: string): Write<Input, Tokens> {
  return useWrite((input: Input) => api.post<Tokens>(path, input), {
    onSuccess: (tokens) => keepTokens(tokens),
  });
}

export const useSignUp = (): Write<SignUpInput, Tokens> => useTokenRoute('/auth/signup');
export const useSignIn = (): Write<SignInInput, Tokens> => useTokenRoute('/auth/login');
export const useSampleSignIn = (): Write<object, Tokens> => useTokenRoute('/auth/sample');
export const useCodeSignIn = (): Write<PhoneCodeInput, Tokens> =>
  useTokenRoute('/auth/phone/verify');

/** Only the demo answers with the code. */
export function useRequestCode(): Write<PhoneInput, { code?: string }> {
  return useWrite(
    async (input: PhoneInput) =>
      (await api.post<{ code: string } | ''>('/auth/phone/request', input)) || {},
  );
}

export function useRequestReset(): Write<ResetRequestInput, void> {
  return useWrite((input: ResetRequestInput) => api.post('/auth/password/request', input));
}

export function useResetPassword(): Write<NewPasswordInput, void> {
  return useWrite((input: NewPasswordInput) => api.post('/auth/password/reset', input), {
    onSuccess: signOut,
  });
}

export function useDeleteAccount(): Write<DeletionInput, void> {
  return useWrite((input: DeletionInput) => api.delete('/me', input), {
    onSuccess: () => keepTokens(null),
  });
}

/** Works offline too: the device forgets the sign-in even if the server cannot be told. */
export async function signOut(): Promise<void> {
  const refreshToken = currentTokens()?.refreshToken;
  await keepTokens(null);
  if (refreshToken) api.post('/auth/logout', { refreshToken }).catch(() => {});
}
