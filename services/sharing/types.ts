/** The ways out of the app for a file in its files area. In a browser each of them is a download. */
export interface Sharing {
  /** False in a browser. */
  hasShareSheet: boolean;
  share(path: string): Promise<void>;
  /** False if the user denies the permission. */
  saveToPhotos(path: string): Promise<boolean>;
  /** Asks for a folder. False if the user cancels. */
  saveToFiles(path: string): Promise<boolean>;
}
