/** Messages that the server has not yet confirmed. Each keeps its local id, so a retry never doubles it. */
import type { StoreApi } from 'zustand';
import type { Message } from '@core/chat/types';
import type { DownFrames, UpFrame } from '@core/live/frames';
import { SECOND } from '@core/time';

export const SEND_PATIENCE = 10 * SECOND;

export interface Unsent {
  clientId: string;
  conversationId: string;
  body: string;
  /** It counts as failed from this time on, so one left over from the last launch does too. */
  failsAt: number;
  /** The server's sentence, if it refused. */
  refusal?: string;
}

export interface OutboxState {
  unsent: Unsent[];
}

export function hasFailed({ failsAt }: Unsent): boolean {
  return failsAt <= Date.now();
}

export class Outbox {
  constructor(
    private readonly store: Pick<StoreApi<OutboxState>, 'getState' | 'setState'>,
    private readonly sendFrame: (frame: UpFrame) => void,
  ) {}

  /** Also how a failed one is tried again. */
  send({ clientId, conversationId, body }: Omit<Unsent, 'failsAt'>): void {
    const message = { clientId, conversationId, body, failsAt: Date.now() + SEND_PATIENCE };
    this.change((unsent) => [...unsent.filter((other) => other.clientId !== clientId), message]);
    this.transmit(message);
  }

  /** After a reconnect: what was on its way may or may not have arrived. */
  resume(): void {
    for (const message of this.store.getState().unsent)
      if (!hasFailed(message)) this.transmit(message);
  }

  /** Forgets those that are among `stored`. */
  confirm(stored: Pick<Message, 'clientId'>[]): void {
    const clientIds = new Set(stored.map(({ clientId }) => clientId));
    const isStored = ({ clientId }: Unsent): boolean => clientIds.has(clientId);
    if (this.store.getState().unsent.some(isStored))
      this.change((unsent) => unsent.filter((message) => !isStored(message)));
  }

  discard(clientId: string): void {
    this.confirm([{ clientId }]);
  }

  fail({ clientId, message: refusal }: Partial<DownFrames['error']>): void {
    this.change((unsent) =>
      unsent.map((message) =>
        message.clientId === clientId ? { ...message, failsAt: 0, refusal } : message,
      ),
    );
  }

  private transmit({ clientId, conversationId, body }: Unsent): void {
    this.sendFrame({ type: 'message.send', data: { conversationId, body, clientId } });
  }

  private change(edit: (unsent: Unsent[]) => Unsent[]): void {
    this.store.setState({ unsent: edit(this.store.getState().unsent) });
  }
}
