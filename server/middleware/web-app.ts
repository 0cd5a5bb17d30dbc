import path from 'node:path';
import express, { Router } from 'express';
import precompressed from 'express-static-gzip';

/** The app's own addresses. Every other path belongs to the API. */
export const APP_PATHS = ['/', '/sign-in', '/kiosk', '/me{/*rest}', '/hr{/*rest}'];
/** Files here have their content's hash in their names. */
const HASHED_FOLDERS = ['/_expo', '/assets'];

export function webApp(folder: string): Router {
  const root = path.resolve(folder);
  const router = Router();
  for (const hashed of HASHED_FOLDERS)
    router.use(
      hashed,
      precompressed(path.join(root, hashed), {
        enableBrotli: true,
        orderPreference: ['br'],
        index: false,
        serveStatic: { immutable: true, maxAge: '1y' },
      }),
    );
  router.get(APP_PATHS, (_request, response) => response.sendFile('index.html', { root }));
  router.use(express.static(root));
  return router;
}
