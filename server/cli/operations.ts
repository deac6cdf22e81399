/** Every command's work on the database, by the name under which it crosses the control socket. */
import { makeResetLink, setModerator } from '../accounts/operations';
import { backUp } from '../backup/backup';
import { restore } from '../backup/restore';
import { storeCourts } from '../courts/import/storeCourts';
import type { Operation } from '../platform/operation';

export const OPERATIONS = {
  makeResetLink,
  setModerator,
  backUp,
  restore,
  storeCourts,
} satisfies Record<string, Operation<never, unknown>>;

export type Operations = typeof OPERATIONS;
