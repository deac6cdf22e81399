/** Acts on one frame from a client. Whatever goes wrong comes back as an `error` frame. */
import * as yup from 'yup';
import { messageSchema } from '@core/chat/schemas';
import { id } from '@core/fields';
import { Refusal } from '@core/refusal';
import { checkInput } from '@core/validation';
import { asRefusal } from '../platform/http/errors';
import type { Site } from '../platform/site';
import type { PostMessage } from './mailroom';
import type { Peer, Peers } from './peers';

const UNREADABLE = {
  en: 'Send JSON like {"type": "message.send", "data": {…}}, with a known type.',
  ko: '{"type": "message.send", "data": {…}} 형식의 JSON을 올바른 type으로 보내 주세요.',
};

const watchSchema = yup.object({ gameId: id().nullable().defined() });

interface Hub {
  site: Site;
  peers: Peers;
  post: PostMessage;
}

interface UncheckedFrame {
  type?: unknown;
  data?: { clientId?: unknown } | null;
}

function parse(text: string): UncheckedFrame {
  try {
    return (JSON.parse(text) as UncheckedFrame | null) ?? {};
  } catch {
    return {};
  }
}

function checked<Value>(schema: yup.Schema<Value>, data: unknown): Value {
  const result = checkInput(schema, data);
  if (result.fields) throw Refusal.ofFields(result.fields);
  return result.value;
}

async function act({ peers, post }: Hub, peer: Peer, frame: UncheckedFrame): Promise<void> {
  switch (frame.type) {
    case 'ping':
      return peers.send([peer], { type: 'pong', data: {} });
    case 'game.watch':
      return peers.watch(peer, checked(watchSchema, frame.data).gameId);
    case 'message.send': {
      const earlier = await post({ ...checked(messageSchema, frame.data), senderId: peer.userId });
      // A repeat means that the sender missed the echo, so they alone get it again.
      return earlier && peers.send([peer], { type: 'message.new', data: earlier });
    }
    default:
      throw new Refusal('invalid', UNREADABLE);
  }
}

export async function answer(hub: Hub, peer: Peer, text: string): Promise<void> {
  const { site, peers } = hub;
  if (!peers.all.has(peer)) return;
  const frame = parse(text);
  try {
    await act(hub, peer, frame);
  } catch (error) {
    const refusal = asRefusal(error);
    if (refusal !== error) site.log.error({ err: error }, 'frame failed');
    const clientId = frame.data?.clientId;
    peers.send([peer], {
      type: 'error',
      data: { ...refusal.toBody(peer.language), ...(typeof clientId === 'string' && { clientId }) },
    });
  }
}
