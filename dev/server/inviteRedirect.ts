import { Router } from 'express';

/** Invite links point at the API server. In development, Expo serves the app on `appUrl`'s port. */
export const createInviteRedirect = (appUrl: string): Router =>
  Router().get('/join/:code', (request, response) => {
    response.redirect(`http://${request.hostname}:${new URL(appUrl).port}${request.path}`);
  });
