import { refreshBody, requestCodeBody, signOutBody, verifyCodeBody } from '@crewlark/core';
import { Router } from 'express';
import { userOf } from '../middleware/caller';
import { getClientNetwork } from '../middleware/clientNetwork';
import type { Runtime } from '../runtime';
import { deleteAccount, describeAccount } from '../services/accounts/account';
import { sendCode, spendCode } from '../services/accounts/codes';
import { refreshSignIn, signIn, signOut } from '../services/accounts/signIns';

export const accountRoutes = (runtime: Runtime): Router =>
  Router()
    .post('/auth/request-code', async (request, response) => {
      await sendCode(runtime, {
        ...requestCodeBody.parse(request.body),
        ip: getClientNetwork(request),
      });
      response.sendStatus(204);
    })
    .post('/auth/verify-code', async (request, response) => {
      await runtime.rateLimits.spend('triesByIp', request.ip);
      const address = await spendCode(runtime, {
        ...verifyCodeBody.parse(request.body),
        ip: getClientNetwork(request),
      });
      response.json(await signIn(runtime, address));
    })
    .post('/auth/refresh', async (request, response) => {
      response.json(await refreshSignIn(runtime, refreshBody.parse(request.body).refreshToken));
    })
    .post('/auth/sign-out', async (request, response) => {
      await signOut(runtime, await userOf(runtime, request), signOutBody.parse(request.body));
      response.sendStatus(204);
    })
    .get('/me', async (request, response) => {
      const { userId } = await userOf(runtime, request);
      response.json(await describeAccount(runtime, userId));
    })
    .delete('/me', async (request, response) => {
      const { userId } = await userOf(runtime, request);
      await deleteAccount(runtime, userId);
      response.sendStatus(204);
    });
