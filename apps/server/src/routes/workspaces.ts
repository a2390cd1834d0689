import { createInviteBody, createWorkspaceBody, joinWorkspaceBody } from '@crewlark/core';
import { Router } from 'express';
import { callerOf, userOf } from '../middleware/caller';
import { getClientNetwork } from '../middleware/clientNetwork';
import type { Runtime } from '../runtime';
import { asMember } from '../services/accounts/identify';
import { createInvite, joinWorkspace } from '../services/accounts/invites';
import { createWorkspace, deleteWorkspace } from '../services/accounts/workspaces';

export const workspaceRoutes = (runtime: Runtime): Router =>
  Router()
    .post('/workspaces', async (request, response) => {
      const { userId } = await userOf(runtime, request);
      response.json(
        await createWorkspace(runtime, userId, createWorkspaceBody.parse(request.body)),
      );
    })
    .post('/workspaces/join', async (request, response) => {
      const { userId } = await userOf(runtime, request);
      const body = joinWorkspaceBody.parse(request.body);
      response.json(await joinWorkspace(runtime, { userId, ip: getClientNetwork(request) }, body));
    })
    .delete('/workspaces/:id', async (request, response) => {
      await deleteWorkspace(runtime, asMember(await userOf(runtime, request), request.params.id));
      response.sendStatus(204);
    })
    .post('/invites', async (request, response) => {
      const caller = await callerOf(runtime, request);
      response.json(await createInvite(runtime, caller, createInviteBody.parse(request.body).role));
    });
