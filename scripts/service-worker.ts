import { readFileSync } from 'node:fs';
import path from 'node:path';
import { generateSW } from 'workbox-build';
import { LANGUAGES } from '@/shared/languages';

export async function buildServiceWorker(folder: string) {
  // Scripts that load on demand, such as the admin area's, are of no use offline.
  const pageFiles = readFileSync(path.join(folder, 'index.html'), 'utf8').match(/_expo\/[^"]+/g) ?? [];
  // A language loads on demand too, and must be there offline.
  const languageFiles = Object.entries(LANGUAGES).flatMap(([code, { load }]) =>
    load ? [`_expo/**/${code}-*.js`] : [],
  );
  // The functions here are copied into the worker as text, so they can use nothing else from this file.
  const { warnings } = await generateSW({
    swDest: path.join(folder, 'service-worker.js'),
    globDirectory: folder,
    globPatterns: ['**/*.{html,ttf,woff2,ico}', ...pageFiles, ...languageFiles],
    // The default would leave out the fonts, which are exported under assets/node_modules.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 20e6,
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    directoryIndex: null,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    runtimeCaching: [
      {
        // A page comes from the server whenever that answers, so a reload always brings the latest release.
        urlPattern: ({ request, url }) =>
          request.mode === 'navigate' && /^\/($|(sign-in|kiosk|me|hr)(\/|$))/.test(url.pathname),
        handler: 'NetworkFirst',
        options: {
          cacheName: 'pages',
          networkTimeoutSeconds: 3,
          plugins: [
            {
              fetchDidSucceed: ({ response }) =>
                response.status < 500 ? Promise.resolve(response) : Promise.reject(new Error('The server is down.')),
              // Only the precached page is sure to match the precached scripts.
              cacheWillUpdate: async () => null,
              cachedResponseWillBeUsed: () => caches.match('/index.html', { ignoreSearch: true }),
            },
          ],
        },
      },
    ],
  });
  if (warnings.length) throw new Error(warnings.join('\n'));
}
