import sharp from 'sharp';

export function createImage(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();
}

export function uploadFile(user, bytes: Buffer | string, { fieldName = 'file', query = {} } = {}) {
  const payload = new FormData();
  payload.set(fieldName, new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return user.inject({ method: 'POST', url: '/media', query, payload });
}

/** Returns the URL of the uploaded image. */
export async function uploadImage(user, image = createImage()) {
  const response = await uploadFile(user, await image.toBuffer());
  return `/media/${response.json().key}`;
}
