import sharp from 'sharp';

export const picture = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: '#f5b82e' } });
export const smallJpeg = () => picture().jpeg().toBuffer();
