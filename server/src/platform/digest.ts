import { hash, randomInt } from 'node:crypto';

export function digestOf(content: string | Buffer): string {
  return hash('sha256', content, 'base64url');
}

export function randomCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}
