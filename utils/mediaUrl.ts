// Turns the media paths in API responses into absolute URLs.

/** A local URI (`file:`, `data:`) or an absolute URL is returned unchanged. */
export function resolveMediaUrl(apiUrl: string, path: string): string {
  return path.startsWith('/') ? `${apiUrl}${path}` : path;
}
