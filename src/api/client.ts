/** Every call to the server. A 401 leads to one shared refresh, and then to Sign-in. */
import axios, { isAxiosError, isCancel } from 'axios';
import type { AxiosRequestConfig } from 'axios';
import { router } from 'expo-router';
import type { Tokens } from '@core/accounts/types';
import type { ErrorBody } from '@core/refusal';
import { SECOND } from '@core/time';
import { serverUrl } from '@/device/serverAddress';
import { commonStrings } from '@/i18n/common';
import { currentLanguage } from '@/i18n/language';
import { wordsOf } from '@/i18n/strings';
import { ApiFailure, codeOf } from './failure';
import { currentTokens, keepTokens } from './session';

export const http = axios.create({ baseURL: serverUrl, timeout: 15 * SECOND });

type Call = Omit<AxiosRequestConfig, 'headers'> & { headers?: Record<string, string> };

async function send<Answer>(config: Call, accessToken?: string): Promise<Answer> {
  const headers = {
    ...config.headers,
    'Accept-Language': currentLanguage(),
    ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
  };
  try {
    return (await http.request<Answer>({ ...config, headers })).data;
  } catch (error) {
    if (isCancel(error) || !isAxiosError<{ error?: ErrorBody }>(error)) throw error;
    const { response } = error;
    if (response?.data?.error?.code) throw new ApiFailure(response.status, response.data.error);
    throw new ApiFailure(0, { code: 'unreachable', message: wordsOf(commonStrings).unreachable });
  }
}

let refreshing: Promise<void> | undefined;

async function refresh(refreshToken: string): Promise<void> {
  const stillSignedIn = (): boolean => currentTokens()?.refreshToken === refreshToken;
  try {
    const tokens = await send<Tokens>({
      method: 'POST',
      url: '/auth/refresh',
      data: { refreshToken },
    });
    if (stillSignedIn()) await keepTokens(tokens);
  } catch (error) {
    // A lost connection is no reason to sign anyone out.
    if (codeOf(error) !== 'unauthenticated') throw error;
    if (!stillSignedIn()) return;
    await keepTokens(null);
    router.push('/sign-in');
  }
}

/** Replaces an access token that was refused, unless another caller already has. */
export async function renewAccess(refusedToken: string): Promise<void> {
  const tokens = currentTokens();
  if (tokens?.accessToken !== refusedToken) return;
  await (refreshing ??= refresh(tokens.refreshToken).finally(() => (refreshing = undefined)));
}

export async function request<Answer>(config: Call): Promise<Answer> {
  const sentAs = currentTokens();
  try {
    return await send<Answer>(config, sentAs?.accessToken);
  } catch (error) {
    if (!sentAs || codeOf(error) !== 'unauthenticated') throw error;
    await renewAccess(sentAs.accessToken);
    const renewed = currentTokens();
    if (renewed?.user.id !== sentAs.user.id) throw error;
    return send<Answer>(config, renewed.accessToken);
  }
}

export const api = {
  get: <Answer>(url: string, params?: object, signal?: AbortSignal): Promise<Answer> =>
    request({ url, params, signal }),
  /** A create passes the key that `useWrite` gives it, so that a retry makes nothing new. */
  post: <Answer = void>(url: string, data: object = {}, idempotencyKey?: string): Promise<Answer> =>
    request({
      method: 'POST',
      url,
      data,
      headers: idempotencyKey ? { 'Idempotency-Key': idempotencyKey } : {},
    }),
  put: <Answer = void>(url: string, data: object = {}): Promise<Answer> =>
    request({ method: 'PUT', url, data }),
  patch: <Answer = void>(url: string, data: object): Promise<Answer> =>
    request({ method: 'PATCH', url, data }),
  delete: <Answer = void>(url: string, data: object = {}): Promise<Answer> =>
    request({ method: 'DELETE', url, data }),
};

/** Image URLs are relative to the server. */
export function onServer(path: string): string {
  return path.startsWith('/') ? serverUrl + path : path;
}
