/** Photos for tests, drawn on the spot and sent as a client sends them. */
import sharp from 'sharp';
import type { Sharp } from 'sharp';
import type { Answer, Caller } from './apiDriver';
import type { TestSite } from './testSite';

export function plainImage(width = 64, height = 48, background = 'orange'): Sharp {
  return sharp({ create: { width, height, channels: 3, background } });
}

export async function multipartOf(
  bytes: Buffer,
  field = 'file',
): Promise<{ body: Buffer; headers: Record<string, string> }> {
  const form = new FormData();
  form.append(field, new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'photo.jpg');
  const encoded = new Response(form);
  const headers = { 'content-type': encoded.headers.get('content-type') ?? '' };
  return { body: Buffer.from(await encoded.arrayBuffer()), headers };
}

export async function sendUpload(
  server: TestSite,
  caller: Caller,
  bytes: Buffer,
  extraHeaders: Record<string, string> = {},
): Promise<Answer> {
  const { body, headers } = await multipartOf(bytes);
  return server.call(caller, 'POST /uploads', body, { ...headers, ...extraHeaders });
}

/** Uploads a small photo as that user, and returns its URL. */
export async function newPhoto(server: TestSite, caller: Caller): Promise<string> {
  const answer = await sendUpload(server, caller, await plainImage().jpeg().toBuffer());
  if (answer.status !== 201) throw new Error(`The upload answered ${answer.status}.`);
  return answer.body.url;
}
