/** This many actioned reports suspend a user. */
export const STRIKES_TO_SUSPEND = 3;

export function isSuspendedAt(strikes: number): boolean {
  return strikes >= STRIKES_TO_SUSPEND;
}
