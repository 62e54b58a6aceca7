/** The service worker fills this cache. */
export function forgetThumbnails(): Promise<boolean> {
  return caches.delete('thumbnails');
}
