export interface RemoteFile {
  url: string;
  headers: Record<string, string>;
  name: string;
  mimeType: string;
}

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
  /** Whatever the camera, the recorder and sharing left behind, whoever used them. */
  clearLeftovers(): Promise<void>;

  /** Downloads a file of any size, and opens the share sheet if it is still wanted. False if the download failed. */
  share(file: RemoteFile, isWanted: () => boolean): Promise<boolean>;

  /** Kept files and downloads of their own, in folders whose names start with the prefix. */
  underPrefix(prefix: string): MediaFiles;
}
