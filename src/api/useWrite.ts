/** Every write goes through here, so that each failure is shown the same way. */
import { useMutation } from '@tanstack/react-query';
import type { UseMutationOptions } from '@tanstack/react-query';
import { useRef } from 'react';
import uuid from 'react-native-uuid';
import { commonStrings } from '@/i18n/common';
import { wordsOf } from '@/i18n/strings';
import { ApiFailure, codeOf, isWorthRetrying } from './failure';
import { reloadMe } from './me';
import { isOnline } from './online';
import { showToast } from './toasts';

export interface WriteOutcomes<Result> {
  onDone?(result: Result): void;
  /** Return true if the screen has shown this refusal itself; otherwise it becomes a toast. */
  onRefused?(failure: ApiFailure): boolean;
  /** Replaces what the toast's Retry does: a form submits what it holds by then. */
  onRetry?(): void;
}

export interface Write<Input, Result> {
  run(input: Input, outcomes?: WriteOutcomes<Result>): void;
  isPending: boolean;
}

type CacheUpkeep<Input, Result, Snapshot> = Pick<
  UseMutationOptions<Result, Error, Input, Snapshot>,
  'onMutate' | 'onSuccess' | 'onError' | 'onSettled' | 'scope'
>;

/** `send` gets an Idempotency-Key that stays the same until that same input has succeeded. */
export function useWrite<Input = void, Result = void, Snapshot = unknown>(
  send: (input: Input, idempotencyKey: string) => Promise<Result>,
  upkeep?: CacheUpkeep<Input, Result, Snapshot>,
): Write<Input, Result> {
  const attempt = useRef<{ sent: string; key: string }>(undefined);
  const { mutateAsync, isPending } = useMutation({
    ...upkeep,
    async mutationFn(input: Input) {
      const sent = JSON.stringify(input ?? null);
      if (attempt.current?.sent !== sent) attempt.current = { sent, key: uuid.v4() };
      const result = await send(input, attempt.current.key);
      attempt.current = undefined;
      return result;
    },
  });

  const run: Write<Input, Result>['run'] = (input, outcomes = {}) => {
    const words = wordsOf(commonStrings);
    if (!isOnline()) return showToast(words.offline, 'bad');
    mutateAsync(input).then(outcomes.onDone, (error: Error) => {
      if (isWorthRetrying(error)) {
        return showToast(error.message, 'bad', {
          label: words.retry,
          onPress: outcomes.onRetry ?? (() => run(input, outcomes)),
        });
      }
      if (codeOf(error) === 'suspended') void reloadMe();
      if (error instanceof ApiFailure && outcomes.onRefused?.(error)) return;
      showToast(Object.values((error as ApiFailure).fields ?? {})[0] ?? error.message, 'bad');
    });
  };
  return { run, isPending };
}
