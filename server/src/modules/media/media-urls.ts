// Converts between media store keys and the paths that responses carry.
const MEDIA_PATH = '/media/';

/** Only keys under these directories are served without a token. */
export const PUBLIC_MEDIA_DIRECTORIES = ['catalog', 'uploads'] as const;

export function getMediaUrl(key: string): string {
  return MEDIA_PATH + key;
}

export function getUploadKeys(uploadId: string) {
  return { imageKey: `uploads/${uploadId}.jpg`, thumbnailKey: `uploads/${uploadId}-thumbnail.jpg` };
}

export function parseUploadId(url: string): string | null {
  return /^\/media\/uploads\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.jpg$/.exec(url)?.[1] ?? null;
}

/** Returns the thumbnail of an upload's URL; any other URL is returned unchanged. */
export function getThumbnailUrl(url: string): string {
  const uploadId = parseUploadId(url);
  return uploadId ? getMediaUrl(getUploadKeys(uploadId).thumbnailKey) : url;
}
