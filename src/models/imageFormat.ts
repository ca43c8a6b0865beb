type ImageFormat = 'png' | 'jpg' | 'webp' | 'gif';

/** Reads the file signature, since servers send error pages with an image's content type. */
export function detectImageFormat(bytes: Uint8Array): ImageFormat | null {
  const signature = String.fromCharCode(...bytes.subarray(0, 12));
  if (signature.startsWith('\x89PNG\r\n\x1a\n')) {
    return 'png';
  }
  if (signature.startsWith('\xff\xd8\xff')) {
    return 'jpg';
  }
  if (signature.startsWith('RIFF') && signature.endsWith('WEBP')) {
    return 'webp';
  }
  return /^GIF8[79]a/.test(signature) ? 'gif' : null;
}
