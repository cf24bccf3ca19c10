export interface PickedFile {
  name: string;
  byteLength: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the temporary copy that the system picker made. */
  discard(): Promise<void>;
}

export interface FilePicker {
  /** Resolves to `undefined` when the user cancels. */
  pickFile(): Promise<PickedFile | undefined>;
}
