import type { ErrorBody, RefusalCode } from '@core/refusal';

/** A call that did not succeed, with a sentence in the user's language. */
export class ApiFailure extends Error {
  readonly code: RefusalCode | 'unreachable';
  readonly fields?: Record<string, string>;

  constructor(
    /** 0 when no answer came. */
    readonly status: number,
    body: ErrorBody | { code: 'unreachable'; message: string; fields?: undefined },
  ) {
    super(body.message);
    this.code = body.code;
    this.fields = body.fields;
  }
}

export function codeOf(error: unknown): ApiFailure['code'] | undefined {
  return error instanceof ApiFailure ? error.code : undefined;
}

/** Whether sending the same thing again could succeed. */
export function isWorthRetrying(error: unknown): boolean {
  return !(error instanceof ApiFailure) || error.status === 0 || error.status >= 500;
}
