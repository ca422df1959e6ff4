export interface UploadFacts {
  id: string;
  childId: string;
  kind: 'audio' | 'photo';
  contentType: string;
  seconds: number | null;
  /** Of the file as it was sent, to tell a retry from a reused id. */
  fingerprint: string;
  uploadedAt: Date;
}

export interface UploadRecord extends UploadFacts {
  content: Buffer;
}

export interface UploadRepository {
  add(upload: UploadRecord): Promise<void>;
  find(id: string): Promise<UploadFacts | null>;
  content(id: string): Promise<Buffer | null>;
  renew(id: string, uploadedAt: Date): Promise<void>;
  /** Leaves any file that an explanation still uses. */
  removeUnattached(which: { ids: string[] } | { uploadedBefore: Date }): Promise<void>;
}
