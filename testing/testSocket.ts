/** A client of the real WebSocket that keeps every frame it gets. */
import { once } from 'node:events';
import { WebSocket } from 'ws';
import type { ClientOptions } from 'ws';
import type { DownFrame, DownFrames } from '@core/live/frames';

export class TestSocket {
  /** Those that `next` has not yet taken. */
  readonly frames: DownFrame[] = [];
  /** Resolves with the close code. */
  readonly closed: Promise<number>;

  private constructor(readonly socket: WebSocket) {
    socket.on('message', (text: Buffer) => this.frames.push(JSON.parse(text.toString())));
    this.closed = new Promise((resolve) => socket.once('close', resolve));
  }

  /** Resolves once the server's first frame, the badges, has come. */
  static async open(origin: string, token: string, options?: ClientOptions): Promise<TestSocket> {
    const url = `${origin.replace(/^http/, 'ws')}/ws?token=${token}`;
    const client = new TestSocket(new WebSocket(url, options));
    await once(client.socket, 'message');
    return client;
  }

  send(type: string, data: unknown): void {
    this.socket.send(JSON.stringify({ type, data }));
  }

  /** Takes the oldest frame of this type that passes `test`, waiting for it if need be. */
  async next<Type extends keyof DownFrames>(
    type: Type,
    test: (data: DownFrames[Type]) => boolean = () => true,
  ): Promise<DownFrames[Type]> {
    for (;;) {
      const index = this.frames.findIndex(
        (frame) => frame.type === type && test(frame.data as DownFrames[Type]),
      );
      if (index >= 0) return this.frames.splice(index, 1)[0]?.data as DownFrames[Type];
      await once(this.socket, 'message', { signal: AbortSignal.timeout(30_000) });
    }
  }

  /** Resolves once the server has acted on all that was sent before. */
  async settle(): Promise<void> {
    this.send('ping', {});
    await this.next('pong');
  }
}
