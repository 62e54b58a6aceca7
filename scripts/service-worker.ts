import { join } from 'node:path';
import { generateSW } from 'workbox-build';

const MAX_THUMBNAILS = 300;

/** Lets the web build reopen with no connection. API replies and clips are cached by the app itself. */
export async function writeServiceWorker(webDir: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: webDir,
    globPatterns: ['index.html', 'favicon.ico', '_expo/static/**/*.{js,css}', 'assets/**/*.png'],
    globIgnores: [],
    swDest: join(webDir, 'sw.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    maximumFileSizeToCacheInBytes: 10_000_000,
    dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
    clientsClaim: true,
    skipWaiting: true,
    navigateFallback: 'index.html',
    // The server's own pages, and files.
    navigateFallbackDenylist: [/^\/(auth\/|health)/, /^[^?]*\.\w+(\?|$)/],
    runtimeCaching: [
      {
        urlPattern: /\/thumbnails\//,
        handler: 'CacheFirst',
        options: { cacheName: 'thumbnails', expiration: { maxEntries: MAX_THUMBNAILS } },
      },
    ],
  });
  for (const warning of warnings) console.error(warning);
}
