/** Takes an upload off the wire. However many arrive at once, and however slowly, only a few are in memory. */
import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import type { FileHandle } from 'node:fs/promises';
import path from 'node:path';
import { Semaphore } from 'async-mutex';
import type { FastifyRequest } from 'fastify';
import { MAX_UPLOAD_BYTES } from '@core/media/photos';
import { Refusal } from '@core/refusal';

/** Decoding runs on Node's four worker threads, which files and password hashes need too. */
const turns = new Semaphore(2);

const NO_FILE = {
  en: 'Send one image as the multipart field "file".',
  ko: '이미지 한 장을 multipart의 "file" 필드로 보내 주세요.',
};
const MEGABYTES = MAX_UPLOAD_BYTES / 1024 ** 2;
const TOO_MANY_BYTES = {
  en: `A photo can be up to ${MEGABYTES} MB. Make it smaller and try again.`,
  ko: `${MEGABYTES}MB 이하의 사진만 올릴 수 있어요. 용량을 줄여서 다시 올려 주세요.`,
};

/** Whatever goes wrong in here is the sender's doing: a broken form, or a dropped connection. */
async function* chunksOf(request: FastifyRequest): AsyncGenerator<Buffer> {
  // The parser would wait for ever for a sender who has already left.
  if (request.raw.destroyed) throw Refusal.ofFields({ file: NO_FILE });
  let truncated: boolean | undefined;
  try {
    const part = await request.file({
      limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 1024 },
    });
    if (part?.fieldname === 'file') {
      yield* part.file;
      truncated = part.file.truncated;
    } else part?.file.resume();
  } catch {
    throw Refusal.ofFields({ file: NO_FILE });
  }
  if (truncated === undefined) throw Refusal.ofFields({ file: NO_FILE });
  if (truncated) throw new Refusal('too_large', TOO_MANY_BYTES);
}

/** It has no name, so a crash leaves no original, with its GPS tag, on the disk. */
async function openScratchFile(folder: string): Promise<FileHandle> {
  await fs.mkdir(folder, { recursive: true, mode: 0o700 });
  const name = path.join(folder, `upload-${randomUUID()}`);
  const file = await fs.open(name, 'wx+', 0o600);
  await fs.unlink(name);
  return file;
}

/** The file waits in `folder` until its turn comes, and `use` runs within that turn. */
export async function receiveFile<Result>(
  request: FastifyRequest,
  folder: string,
  use: (bytes: Buffer) => Promise<Result>,
): Promise<Result> {
  const file = await openScratchFile(folder);
  try {
    await fs.writeFile(file, chunksOf(request));
    return await turns.runExclusive(async () => {
      const { size } = await file.stat();
      const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(size), 0, size, 0);
      return use(buffer.subarray(0, bytesRead));
    });
  } finally {
    await file.close();
  }
}
