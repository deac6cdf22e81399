/** What travels over the WebSocket. Every frame is JSON: `{type, data}`. */
import type { MessageInput } from '../chat/schemas';
import type { Message } from '../chat/types';
import type { GameStatus } from '../games/types';
import type { ErrorBody } from '../refusal';

export interface Badges {
  messages: number;
  notifications: number;
}

export interface UpFrames {
  'message.send': MessageInput;
  /** The game on screen, or null once there is none. */
  'game.watch': { gameId: string | null };
  /** Browsers and phones cannot see the protocol's own pings. */
  ping: object;
}

export interface DownFrames {
  'message.new': Message;
  'game.updated': { gameId: string; status: GameStatus; joinedCount: number };
  'badge.count': Badges;
  /** The account's status or role changed: `GET /me` says how. */
  'account.updated': object;
  pong: object;
  error: ErrorBody & { clientId?: string };
}

type FrameOf<Frames> = { [Type in keyof Frames]: { type: Type; data: Frames[Type] } }[keyof Frames];

export type UpFrame = FrameOf<UpFrames>;
export type DownFrame = FrameOf<DownFrames>;

export const CLOSE_CODES = {
  shuttingDown: 1001,
  /** Events may have been missed: connect again and catch up. */
  outOfStep: 1012,
  signedOut: 4401,
  /** The account opened one socket too many, and this was its oldest. */
  replaced: 4429,
} as const;
