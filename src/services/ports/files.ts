/** The files of one directory. No operation is atomic. */
export interface FileStore {
  listFileNames(): Promise<string[]>;
  readText(fileName: string): Promise<string>;
  writeText(fileName: string, text: string): Promise<void>;
  /** Deletes the destination, if it exists, and then moves. */
  moveFile(sourceName: string, destinationName: string): Promise<void>;
  /** Rejects when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
}

export interface Sharing {
  /** Opens the share sheet for a file in the cache directory. Resolves for both share and cancel. */
  shareJsonFile(fileName: string): Promise<void>;
}

export interface PickedFile {
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the copy that the picker made. The user's file is untouched. */
  deleteCopy(): Promise<void>;
}

export interface FilePicker {
  /** Resolves `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
