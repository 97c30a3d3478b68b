export interface PickedFile {
  name: string;
  size: number;
  read(start?: number, end?: number): Promise<Uint8Array>;
  /** Copies it into the app's files area, where it lasts. */
  keep(path: string): Promise<void>;
}

/** Resolves with undefined if the user cancels. Without media types, any file can be picked. */
export type PickFile = (mediaTypes?: string[]) => Promise<PickedFile | undefined>;
