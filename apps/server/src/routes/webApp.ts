import { existsSync } from 'node:fs';
import { Router } from 'express';
import staticFiles from 'express-static-gzip';
import { crossOriginResourcePolicy } from 'helmet';
import { webAppFolder } from '../folders';
import { MAIL_LOGO_PATH } from '../mail/layout';

const hashedName = /[.-][0-9a-f]{32}[.@]/;

/** The built web app, where there is one. Any address that names no file opens it. */
export function webAppRoutes(): Router {
  const router = Router();
  if (!existsSync(webAppFolder)) return router;

  // Mail clients load the logo from another origin, which the default policy blocks.
  router.use(MAIL_LOGO_PATH, crossOriginResourcePolicy({ policy: 'cross-origin' }));
  router.use(
    staticFiles(webAppFolder, {
      enableBrotli: true,
      orderPreference: ['br'],
      serveStatic: {
        setHeaders(response, file) {
          const policy = hashedName.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache';
          response.setHeader('Cache-Control', policy);
        },
      },
    }),
  );
  return router.get(/^[^.]*$/, (request, response, next) => {
    if (!request.get('Accept')?.includes('text/html')) return next();
    response.set('Cache-Control', 'no-cache').sendFile('index.html', { root: webAppFolder });
  });
}
