import type { PickedFile } from './read-backup';

export type Destination = 'folder' | 'share' | 'download';

/** `handedOver` is all that a share sheet tells: it resolves on cancel too. */
export type SaveOutcome = 'saved' | 'handedOver' | 'cancelled';

export type SaveFile = (name: string, text: string) => Promise<SaveOutcome>;

export interface FileAccess {
  savers: { destination: Destination; save: SaveFile }[];
  /** Deletes any backup that sharing left inside the app. */
  discardCopies(): void;
  /** Lets the person choose a file, and lends it to `read`. Null when they cancel. */
  pick<Result>(read: (file: PickedFile) => Promise<Result>): Promise<Result | null>;
}

export const JSON_TYPE = 'application/json';
