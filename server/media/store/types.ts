export interface PhotoStore {
  /** Once this resolves the file is whole and survives a power cut; until then it is absent. */
  put(key: string, bytes: Buffer): Promise<void>;
  get(key: string): Promise<Buffer | null>;
  /** Deleting what is not there succeeds. */
  delete(key: string): Promise<void>;
}
