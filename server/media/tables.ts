export type UploadState =
  /** The row is written before the files, so that no file is ever without one. */
  | 'storing'
  /** Stored, and waiting in a form. */
  | 'loose'
  | 'attached'
  /** Taken off everything that showed it. */
  | 'released'
  /** Its files are being deleted. There is no way back from here. */
  | 'doomed';

export type UploadOwnerType = 'card' | 'post' | 'listing';

declare module '../platform/database/types' {
  interface Tables {
    uploads: { id: string; userId: string; state: UploadState; createdAt: Date };
    uploadUses: { ownerType: UploadOwnerType; ownerId: string; uploadId: string };
  }
}
