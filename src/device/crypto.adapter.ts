export interface PhoneCrypto {
  newId: () => string;
  /** 32 random bytes, in hex. */
  newSalt: () => string;
  sha256: (text: string) => Promise<string>;
}
