import type { DownFrame, UpFrame } from '@core/live/frames';
import type { Socket } from '@/api/socketLink';

/** Stands in for the app's WebSocket: a test plays the server. */
export class FakeSocket implements Socket {
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  readonly sent: UpFrame[] = [];
  closed = false;

  send(text: string): void {
    this.sent.push(JSON.parse(text) as UpFrame);
  }

  close(): void {
    this.closed = true;
  }

  emit(frame: DownFrame): void {
    this.onmessage?.({ data: JSON.stringify(frame) });
  }

  /** The server's first frame. */
  accept(): void {
    this.emit({ type: 'badge.count', data: { messages: 0, notifications: 0 } });
  }

  drop(code = 1006): void {
    this.closed = true;
    this.onclose?.({ code });
  }
}
