/** One WebSocket that keeps itself open: backoff after a drop, and pings to notice a silent one. */
import { CLOSE_CODES } from '@core/live/frames';
import type { DownFrame, UpFrame } from '@core/live/frames';
import { SECOND } from '@core/time';

const FIRST_RETRY = SECOND;
export const LONGEST_RETRY = 30 * SECOND;
export const PING_AFTER = 25 * SECOND;
export const ANSWER_PATIENCE = 10 * SECOND;

export interface Socket {
  onmessage: ((event: never) => void) | null;
  onclose: ((event: never) => void) | null;
  send(text: string): void;
  close(): void;
}

export interface LinkOptions {
  openSocket(): Socket;
  /** A refused handshake does not say why, so this renews the token if it has expired. */
  checkSignIn(): Promise<unknown>;
  /** Events may have been missed before each opening. */
  onOpen(): void;
  onFrame(frame: DownFrame): void;
}

export class SocketLink {
  private socket: Socket | undefined;
  /** True once the server's first frame has come: it then knows this socket. */
  private open = false;
  private wanted = false;
  private failures = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: LinkOptions) {}

  /** Connects now, without waiting out a backoff. An open socket is asked whether it still works. */
  wake(): void {
    this.wanted = true;
    if (this.open) this.ping();
    else this.connect();
  }

  stop(): void {
    this.wanted = false;
    this.failures = 0;
    this.release();
  }

  /** Nothing is queued: whoever sends a frame sends it again at the next opening. */
  send(frame: UpFrame): void {
    if (this.open) this.socket?.send(JSON.stringify(frame));
  }

  private connect(): void {
    if (!this.wanted || this.socket) return;
    this.socket = this.options.openSocket();
    this.socket.onmessage = ({ data }: { data: string }) =>
      this.receive(JSON.parse(data) as DownFrame);
    this.socket.onclose = ({ code }: { code: number }) => this.retry(code);
    this.after(ANSWER_PATIENCE, () => this.retry());
  }

  private receive(frame: DownFrame): void {
    this.after(PING_AFTER, () => this.ping());
    if (!this.open) {
      this.open = true;
      this.failures = 0;
      this.options.onOpen();
    }
    this.options.onFrame(frame);
  }

  private ping(): void {
    this.after(ANSWER_PATIENCE, () => this.retry());
    this.send({ type: 'ping', data: {} });
  }

  private retry(code?: number): void {
    const tokenInDoubt = !this.open || code === CLOSE_CODES.signedOut;
    this.release();
    // Coming straight back would push out another of the account's sockets, and so on for ever.
    if (code === CLOSE_CODES.replaced) return;
    const longest = Math.min(FIRST_RETRY * 2 ** this.failures++, LONGEST_RETRY);
    const connect = (): void => this.connect();
    // The random part spreads out the clients of a server that restarts.
    this.after((longest * (1 + Math.random())) / 2, () =>
      tokenInDoubt ? void this.options.checkSignIn().then(connect, connect) : connect(),
    );
  }

  private release(): void {
    clearTimeout(this.timer);
    this.open = false;
    if (!this.socket) return;
    this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = undefined;
  }

  private after(delay: number, action: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(action, delay);
  }
}
