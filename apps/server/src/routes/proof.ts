import { field, limits, photoSources } from '@crewlark/core';
import { Router } from 'express';
import { z } from 'zod';
import { callerOf } from '../middleware/caller';
import { createUploadHandler } from '../middleware/multipart';
import type { Runtime } from '../runtime';
import { verifyTask } from '../services/proof/check';
import { readPhoto } from '../services/proof/files';
import { acceptProof } from '../services/proof/upload';

const oneRow = z.object({ id: field.id });

const uploadFields = z.object({
  submissionId: field.id,
  source: z.enum(photoSources).default('camera'),
  takenAt: field.instant.optional(),
  submittedAt: field.instant.optional(),
});

const photoQuery = z.object({ size: z.enum(['full', 'thumb']).default('full') });

const photoForm = {
  field: 'photos',
  maxFileCount: limits.photosPerProof,
  megabytesEach: limits.photoMegabytes,
  rateLimit: 'uploadsByMember',
} as const;

export function proofRoutes(runtime: Runtime): Router {
  const uploadPhotos = createUploadHandler(
    runtime,
    photoForm,
    async ({ caller, files, fields, params }) => {
      const upload = { ...uploadFields.parse(fields), taskId: oneRow.parse(params).id, files };
      return { photos: await acceptProof(runtime, caller, upload) };
    },
  );
  return Router()
    .post('/tasks/:id/photos', uploadPhotos)
    .post('/tasks/:id/verify', async (request, response) => {
      const caller = await callerOf(runtime, request);
      const { id } = oneRow.parse(request.params);
      response.json({ verification: await verifyTask(runtime, caller, id) });
    })
    .get('/photos/:id', async (request, response) => {
      const caller = await callerOf(runtime, request);
      const wanted = { ...oneRow.parse(request.params), ...photoQuery.parse(request.query) };
      response.type('jpeg').send(await readPhoto(runtime, caller, wanted));
    });
}
