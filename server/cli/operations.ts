/** Every command's work on the database, by the name under which it crosses the control socket. */
import type { Operation } from '../platform/operation';

export const OPERATIONS = {} satisfies Record<string, Operation<never, unknown>>;

export type Operations = typeof OPERATIONS;
