import type { Site } from './site';

export type Progress = (line: string) => void;

/** Work that an operator asks for by command. Input and output are plain JSON, since they may cross a socket. */
export type Operation<Input, Output> = (
  site: Site,
  input: Input,
  progress: Progress,
) => Promise<Output>;
