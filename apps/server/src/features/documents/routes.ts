import multipart from '@fastify/multipart';
import { idempotencyHeadersSchema } from '@kinrelay/shared/common/schemas';
import {
  DOCUMENT_VARIANTS,
  documentParamsSchema,
  updateDocumentRequestSchema,
} from '@kinrelay/shared/documents/documentSchemas';
import { editResponseSchema } from '@kinrelay/shared/sync/editRequest';
import type { Dependencies } from '../../dependencies';
import type { AccessPolicy } from '../../http/accessPolicy';
import type { Router } from '../../http/Router';
import { sendAttachment } from '../../http/sendAttachment';
import { runEditOnce } from '../sync/runEditOnce';
import { deleteDocument } from './deleteDocument';
import { findDocumentRecordId } from './documentQueries';
import { downloadDocument } from './downloadDocument';
import { readUploadRequest } from './readUploadRequest';
import { updateDocument } from './updateDocument';
import { uploadDocument } from './uploadDocument';

const DOCUMENT_ACCESS: AccessPolicy = { caller: 'circle', findRecordId: findDocumentRecordId };

export async function registerDocumentRoutes(
  router: Router,
  dependencies: Dependencies
): Promise<void> {
  await router.register(multipart);

  router.post('/documents', {
    // The record is named in the body, so the operation resolves the access.
    config: { access: { caller: 'enrolled' } },
    schema: {
      summary: 'Upload a document or a photo: a JSON part "metadata", then a part "file"',
      consumes: ['multipart/form-data'],
      response: { 201: editResponseSchema },
    },
    handler: async (request, reply) => {
      try {
        const upload = await readUploadRequest(request);
        return reply.status(201).send(await uploadDocument(dependencies, request.caller, upload));
      } finally {
        // A phone reads the response only after it has sent the whole body, so the rest is discarded.
        request.raw.unpipe().resume();
      }
    },
  });

  for (const variant of DOCUMENT_VARIANTS) {
    router.get(`/documents/:id/${variant}`, {
      config: { access: DOCUMENT_ACCESS },
      schema: {
        summary: `Download the ${variant} of a clean document`,
        params: documentParamsSchema,
      },
      handler: async ({ recordAccess, params }, reply) => {
        const download = await downloadDocument(dependencies, recordAccess, params.id, variant);
        // The length lets a client detect a response that ends early.
        return sendAttachment(reply.header('content-length', download.sizeBytes), download);
      },
    });
  }

  router.patch('/documents/:id', {
    config: { access: DOCUMENT_ACCESS },
    schema: {
      summary: 'Change the title, category, link or expiry of a document',
      params: documentParamsSchema,
      headers: idempotencyHeadersSchema,
      body: updateDocumentRequestSchema,
      response: { 200: editResponseSchema },
    },
    handler: ({ recordAccess, params, headers, body }) =>
      runEditOnce(
        dependencies,
        { recordId: recordAccess.recordId, idempotencyKey: headers['idempotency-key'] },
        (context) => updateDocument(context, recordAccess, params.id, body)
      ),
  });

  router.delete('/documents/:id', {
    config: { access: DOCUMENT_ACCESS },
    schema: {
      summary: 'Delete a document and its files',
      params: documentParamsSchema,
      headers: idempotencyHeadersSchema,
      response: { 200: editResponseSchema },
    },
    handler: ({ recordAccess, params, headers }) =>
      runEditOnce(
        dependencies,
        { recordId: recordAccess.recordId, idempotencyKey: headers['idempotency-key'] },
        (context) => deleteDocument(context, recordAccess, params.id)
      ),
  });
}
