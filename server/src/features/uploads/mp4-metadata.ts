const HEADER_BYTES = 8;
const LONG_HEADER_BYTES = 16;
const CONTAINERS = ['moov', 'trak'];
const METADATA = ['udta', 'meta', 'uuid'];

/**
 * Blanks the boxes that hold tags and location, in place so that the offsets to the sound stay true.
 * Gives false when a box runs past the end, as in a file cut short.
 */
export function blankMp4Metadata(boxes: Buffer, depth = 0): boolean {
  let start = 0;
  while (start + HEADER_BYTES <= boxes.length) {
    const left = boxes.length - start;
    const statedSize = boxes.readUInt32BE(start);
    // A size of 1 means that a 64-bit size follows, and 0 that the box runs to the end.
    const headerBytes = statedSize === 1 ? LONG_HEADER_BYTES : HEADER_BYTES;
    if (headerBytes > left) return false;
    const size = statedSize === 1 ? Number(boxes.readBigUInt64BE(start + HEADER_BYTES)) : statedSize || left;
    if (size < headerBytes || size > left) return false;

    const type = boxes.toString('latin1', start + 4, start + HEADER_BYTES);
    const inside = boxes.subarray(start + headerBytes, start + size);
    if (METADATA.includes(type)) {
      boxes.write('free', start + 4, 'latin1');
      inside.fill(0);
    }
    if (type === CONTAINERS[depth] && !blankMp4Metadata(inside, depth + 1)) return false;
    start += size;
  }
  return true;
}
