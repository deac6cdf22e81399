import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { CLOSE_CODES } from '@core/live/frames';
import { HOUR, SECOND } from '@core/time';
import { FakeSocket } from '@testing/fakeSocket';
import { ANSWER_PATIENCE, LONGEST_RETRY, PING_AFTER, SocketLink } from '../socketLink';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function start() {
  const sockets: FakeSocket[] = [];
  const options = {
    openSocket: () => sockets[sockets.push(new FakeSocket()) - 1]!,
    checkSignIn: vi.fn(async () => {}),
    onOpen: vi.fn(),
    onFrame: vi.fn(),
  };
  const link = new SocketLink(options);
  link.wake();
  return { link, sockets, latest: () => sockets.at(-1)!, ...options };
}

it('is open from the server’s first frame, and sends nothing before', () => {
  const { link, latest, onOpen, onFrame } = start();
  const frame = { type: 'game.watch', data: { gameId: null } } as const;
  link.send(frame);
  latest().accept();
  link.send(frame);
  expect(latest().sent).toEqual([frame]);
  expect(onOpen).toHaveBeenCalledOnce();
  expect(onFrame).toHaveBeenCalledOnce();
});

it('waits longer after each failure, up to a limit, and starts over once it has opened', async () => {
  const { latest } = start();
  const waitAfterDrop = async () => {
    const droppedAt = Date.now();
    latest().drop();
    await vi.advanceTimersToNextTimerAsync();
    expect(latest().closed).toBe(false);
    return Date.now() - droppedAt;
  };
  for (const longest of [1, 2, 4, 8, 16, 30, 30].map((seconds) => seconds * SECOND)) {
    const wait = await waitAfterDrop();
    expect(wait).toBeGreaterThanOrEqual(longest / 2 - 1);
    expect(wait).toBeLessThanOrEqual(longest);
  }
  latest().accept();
  expect(await waitAfterDrop()).toBeLessThanOrEqual(SECOND);
});

it('checks the sign-in after a refused handshake or a sign-out, but not after a plain drop', async () => {
  const { latest, checkSignIn } = start();
  latest().accept();
  const checksAfter = async (code?: number) => {
    latest().drop(code);
    await vi.advanceTimersToNextTimerAsync();
    return checkSignIn.mock.calls.length;
  };
  expect(await checksAfter()).toBe(0);
  checkSignIn.mockRejectedValueOnce(new Error('unreachable'));
  expect(await checksAfter()).toBe(1);
  latest().accept();
  expect(await checksAfter(CLOSE_CODES.signedOut)).toBe(2);
});

it('replaces a socket that has gone silent, and keeps one that answers', async () => {
  const { sockets, latest, onOpen } = start();
  latest().accept();
  await vi.advanceTimersByTimeAsync(PING_AFTER);
  expect(latest().sent).toEqual([{ type: 'ping', data: {} }]);
  latest().emit({ type: 'pong', data: {} });
  await vi.advanceTimersByTimeAsync(PING_AFTER + ANSWER_PATIENCE - 1);
  expect(sockets).toHaveLength(1);
  await vi.advanceTimersByTimeAsync(SECOND + 1);
  expect(sockets.map(({ closed }) => closed)).toEqual([true, false]);
  latest().accept();
  expect(onOpen).toHaveBeenCalledTimes(2);
});

it('connects at once on coming to the front, and only once', async () => {
  const { link, sockets, latest } = start();
  latest().drop();
  link.wake();
  link.wake();
  latest().accept();
  await vi.advanceTimersByTimeAsync(PING_AFTER - 1);
  expect(sockets).toHaveLength(2);
});

it('stays away after being replaced, until it is woken', async () => {
  const { link, sockets, latest } = start();
  latest().accept();
  latest().drop(CLOSE_CODES.replaced);
  await vi.advanceTimersByTimeAsync(HOUR);
  expect(sockets).toHaveLength(1);
  link.wake();
  expect(sockets).toHaveLength(2);
});

it('opens nothing once stopped, even from the middle of a check', async () => {
  const { link, sockets, latest, checkSignIn } = start();
  checkSignIn.mockImplementation(async () => link.stop());
  latest().drop();
  await vi.advanceTimersByTimeAsync(LONGEST_RETRY);
  expect(checkSignIn).toHaveBeenCalledOnce();
  expect(sockets).toHaveLength(1);
});
