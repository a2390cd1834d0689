import {
  type Contact,
  refreshBody,
  requestCodeBody,
  signOutBody,
  verifyCodeBody,
} from '@crewlark/core';
import { Router } from 'express';
import { userOf } from '../middleware/caller';
import { getClientNetwork } from '../middleware/clientNetwork';
import type { Runtime } from '../runtime';
import { deleteAccount, describeAccount } from '../services/accounts/account';
import { sendCode } from '../services/accounts/sendCode';
import { refreshSignIn, signIn, signOut } from '../services/accounts/signIns';
import { verifyCode } from '../services/accounts/verifyCode';

const getAddress = ({ email, phone }: Contact): string => email ?? phone ?? '';

export const createAccountRoutes = (runtime: Runtime): Router =>
  Router()
    .post('/auth/request-code', async (request, response) => {
      const { language, ...contact } = requestCodeBody.parse(request.body);
      const address = getAddress(contact);
      await sendCode(runtime, { address, language, ip: getClientNetwork(request) });
      response.sendStatus(204);
    })
    .post('/auth/verify-code', async (request, response) => {
      const { code, ...contact } = verifyCodeBody.parse(request.body);
      const address = getAddress(contact);
      await verifyCode(runtime, { address, code, ip: getClientNetwork(request) });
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
