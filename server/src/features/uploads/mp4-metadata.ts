const HEADER_BYTES = 8;
const LONG_HEADER_BYTES = 16;
const CONTAINERS = ['moov', 'trak'];
const METADATA = ['udta', 'meta', 'uuid'];
const SKIPPED_BY_PARSERS = ['mdat', 'free', ...METADATA];

// Far above what a minute of sound needs. Parsing a file of more would hold up the whole process.
const MOST_BOXES = 16;
const MOST_TABLE_BYTES = 96 * 1024;

interface Box {
  type: string;
  header: Buffer;
  content: Buffer;
}

/** The innermost boxes that matter here. Null when one runs past the end, as in a file cut short. */
function boxesIn(bytes: Buffer, depth = 0): Box[] | null {
  const boxes: Box[] = [];
  for (let rest = bytes, count = 1; rest.length >= HEADER_BYTES; count++) {
    const statedSize = rest.readUInt32BE();
    // A size of 1 means that a 64-bit size follows, and 0 that the box runs to the end.
    const headerBytes = statedSize === 1 ? LONG_HEADER_BYTES : HEADER_BYTES;
    if (headerBytes > rest.length || count > MOST_BOXES) return null;
    const size = statedSize === 1 ? Number(rest.readBigUInt64BE(HEADER_BYTES)) : statedSize || rest.length;
    if (size < headerBytes || size > rest.length) return null;

    const box = {
      type: rest.toString('latin1', 4, HEADER_BYTES),
      header: rest.subarray(0, headerBytes),
      content: rest.subarray(headerBytes, size),
    };
    const found = box.type === CONTAINERS[depth] ? boxesIn(box.content, depth + 1) : [box];
    if (!found) return null;
    boxes.push(...found);
    rest = rest.subarray(size);
  }
  return boxes;
}

/**
 * Blanks the boxes that hold tags and location, in place so that the offsets to the sound stay true.
 * Gives false for what no phone records: a damaged or bloated file, or a fragmented one, which hides its length.
 */
export function blankMp4Metadata(file: Buffer): boolean {
  const boxes = boxesIn(file);
  if (!boxes || boxes.some(({ type }) => type === 'moof')) return false;
  const tables = boxes.filter(({ type }) => !SKIPPED_BY_PARSERS.includes(type));
  if (tables.reduce((bytes, { content }) => bytes + content.length, 0) > MOST_TABLE_BYTES) return false;

  for (const { header, content } of boxes.filter(({ type }) => METADATA.includes(type))) {
    header.write('free', 4, 'latin1');
    content.fill(0);
  }
  return true;
}
