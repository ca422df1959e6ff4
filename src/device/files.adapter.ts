/** Files go by name, never by address, because the app's folder moves when the app is updated. */
export interface MediaFiles {
  /** Copies a file out of the cache, where the system may delete it, to wait for sending. */
  keep(name: string, uri: string): Promise<void>;
  keptNames(): Promise<string[]>;
  keptUri(name: string): Promise<string | null>;
  /** A kept file as a value for `FormData`. */
  keptAsFormPart(name: string): Promise<Blob | null>;
  removeKept(name: string): Promise<void>;

  saveDownload(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<string>;
  downloadUri(name: string): Promise<string | null>;
  clearDownloads(): Promise<void>;
  /** Downloads, and whatever the camera and the recorder left behind, whoever used them. */
  clearCache(): Promise<void>;

  /** Kept files and downloads of their own, in folders whose names start with the prefix. */
  underPrefix(prefix: string): MediaFiles;
}
