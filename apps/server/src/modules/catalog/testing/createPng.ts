import sharp from 'sharp';

export function createPng(size = 8) {
  return sharp({ create: { width: size, height: size, channels: 3, background: '#a84a32' } })
    .png()
    .toBuffer();
}
