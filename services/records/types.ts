export interface StoredRecord {
  id: string;
  name: string;
  updatedAt: string;
}

/** One saved version of a record. Names of the same record sort from oldest to newest. */
export interface Generation {
  name: string;
  text: string;
}

/** A record that was still unsaved when its page closed, and the generation that it was made from. */
export interface Stashed {
  base: string;
  text: string;
}

/** Where one collection's generations are kept: a folder on a phone, a range of IndexedDB keys in a browser. */
export interface Shelf {
  names(): Promise<string[]>;
  /** Undefined for one that has gone since it was listed. */
  read(names: string[]): Promise<(string | undefined)[]>;
  /** Writes all or nothing. If another tab has saved this record since `base`, it returns that generation instead. */
  add(generation: Generation, id: string, base: string): Promise<Generation | undefined>;
  remove(name: string): Promise<void>;
  /** Moves it to where it is kept but no longer listed. */
  setAside(name: string): Promise<void>;
  /** Asks for `unsaved` if the page closes, and returns what closed pages have left. */
  guard(unsaved: () => Stashed[]): Stashed[];
}
