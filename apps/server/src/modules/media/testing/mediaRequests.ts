import sharp from 'sharp';

import { createFileForm } from '../../../testing/createFileForm';

export function createImage(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();
}

export function uploadFile(user, bytes: Buffer | string, { fieldName = 'file', query = {} } = {}) {
  return user.inject({ method: 'POST', url: '/media', query, payload: createFileForm(bytes, fieldName) });
}

/** Returns the URL of the uploaded image. */
export async function uploadImage(user, image = createImage()) {
  const response = await uploadFile(user, await image.toBuffer());
  return `/media/${response.json().key}`;
}
