import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Settings } from '../settings';

export function securityHeaders({ PUBLIC_URL }: Settings): RequestHandler {
  const secure = PUBLIC_URL.startsWith('https:');
  return helmet({
    // Browsers ignore these over plain HTTP, and complain of them in the console.
    strictTransportSecurity: secure,
    crossOriginOpenerPolicy: secure,
    originAgentCluster: secure,
    xFrameOptions: { action: 'deny' },
    contentSecurityPolicy: {
      directives: {
        // Photos and recordings wait on the device as blobs.
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'blob:'],
        // react-native-web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'"],
        frameAncestors: ["'none'"],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
  });
}

/** A team's data stays out of browser and proxy caches, unless a route says otherwise. */
export const neverCache: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};
