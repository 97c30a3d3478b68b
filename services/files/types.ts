export interface FileWriter {
  /** At the end of the file, or over what is already at `position`. */
  write(bytes: Uint8Array, position?: number): Promise<void>;
  /** Only now does the file appear under its name. */
  close(): Promise<void>;
  /** Leaves nothing behind. Harmless after `close`. */
  abort(): Promise<void>;
}

/** Whatever is under this folder can be made again, and Settings or the system may clear it. */
export const CACHE_FOLDER = 'cache';

/** The app's files area. Paths are relative, with `/` between folders, which are made as needed. */
export interface Files {
  write(path: string, content: Uint8Array | string): Promise<void>;
  writeBase64(path: string, base64: string): Promise<void>;
  open(path: string): Promise<FileWriter>;
  /** The bytes from `start` up to, but not including, `end`. */
  read(path: string, start?: number, end?: number): Promise<Uint8Array>;
  /** Bytes in a file, or in everything under a folder. 0 where there is neither. */
  size(path: string): Promise<number>;
  /** An address for an image or a player, good until the app closes. Undefined if the file is missing. */
  uri(path: string): Promise<string | undefined>;
  /** The names directly in a folder. */
  list(folder: string): Promise<string[]>;
  /** A file, or a folder with all in it. A missing one is no error. */
  remove(path: string): Promise<void>;
  freeBytes(): Promise<number>;
}
