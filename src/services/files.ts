export type ReadableFile = {
  name: string;
  sizeBytes: number;
  /** Returns fewer than byteCount bytes only at the end of the file. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
};

/** A temporary file that is written, then offered to the owner. */
export type ExportFile = {
  /** Appends UTF-8. */
  appendText(text: string): Promise<void>;
  /** Closes the file and returns its size on disk in bytes. */
  close(): Promise<number>;
  /** Opens the share sheet. Resolves to false if the owner cancels. */
  share(): Promise<boolean>;
  delete(): Promise<void>;
};

export type FileService = {
  /** Resolves to an empty array if the owner cancels. */
  pickFiles(): Promise<ReadableFile[]>;
  createExportFile(name: string, mimeType: string): Promise<ExportFile>;
  /** Deletes leftover export files and copies of picked files. */
  deleteTemporaryFiles(): Promise<void>;
};
