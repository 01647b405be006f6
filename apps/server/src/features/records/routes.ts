import {
  idempotencyHeadersSchema,
  idSchema,
  recordParamsSchema,
} from '@kinrelay/shared/common/schemas';
import { getFieldValuesSchema } from '@kinrelay/shared/records/fieldSchemas';
import {
  createRecordRequestSchema,
  recordListSchema,
  recordSnapshotSchema,
} from '@kinrelay/shared/records/recordSchemas';
import {
  FORM_SCOPES,
  LIST_SCOPES,
  type FormScope,
  type ListScope,
} from '@kinrelay/shared/records/scopes';
import { editResponseSchema } from '@kinrelay/shared/sync/editRequest';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/Router';
import { applyItemEdit } from './applyItemEdit';
import { createRecord } from './createRecord';
import { deleteRecord } from './deleteRecord';
import { listRecords } from './listRecords';
import { readRecord } from './readRecord';

const EDIT_SCHEMA = {
  params: recordParamsSchema,
  headers: idempotencyHeadersSchema,
  response: { 200: editResponseSchema },
};
const ITEM_EDIT_SCHEMA = {
  ...EDIT_SCHEMA,
  params: recordParamsSchema.extend({ itemId: idSchema }),
};

function registerFormRoute(router: Router, dependencies: Dependencies, scope: FormScope): void {
  const fields = getFieldValuesSchema(scope);

  router.patch(`/records/:recordId/${scope}`, {
    config: { access: { caller: 'circle' } },
    schema: {
      ...EDIT_SCHEMA,
      summary: `Merge changes into the ${scope} form`,
      body: z.object({ fields, baseFields: fields }),
    },
    handler: (request) =>
      applyItemEdit(dependencies, request, { type: 'updateForm', scope, ...request.body }),
  });
}

function registerListRoutes(router: Router, dependencies: Dependencies, scope: ListScope): void {
  const fields = getFieldValuesSchema(scope);

  router.post(`/records/:recordId/${scope}`, {
    config: { access: { caller: 'circle' } },
    schema: {
      ...EDIT_SCHEMA,
      summary: `Add an item to ${scope}, or restore a deleted one`,
      body: z.object({ id: idSchema, fields }),
    },
    handler: (request) =>
      applyItemEdit(dependencies, request, {
        type: 'createItem',
        scope,
        itemId: request.body.id,
        fields: request.body.fields,
      }),
  });

  router.patch(`/records/:recordId/${scope}/:itemId`, {
    config: { access: { caller: 'circle' } },
    schema: {
      ...ITEM_EDIT_SCHEMA,
      summary: `Merge changes into an item of ${scope}`,
      body: z.object({ fields, baseFields: fields }),
    },
    handler: (request) =>
      applyItemEdit(dependencies, request, {
        type: 'updateItem',
        scope,
        itemId: request.params.itemId,
        ...request.body,
      }),
  });

  router.delete(`/records/:recordId/${scope}/:itemId`, {
    config: { access: { caller: 'circle' } },
    schema: {
      ...ITEM_EDIT_SCHEMA,
      summary: `Delete an item of ${scope}`,
      body: z.object({ baseFields: fields }),
    },
    handler: (request) =>
      applyItemEdit(dependencies, request, {
        type: 'deleteItem',
        scope,
        itemId: request.params.itemId,
        ...request.body,
      }),
  });

  router.put(`/records/:recordId/${scope}/none-known`, {
    config: { access: { caller: 'circle' } },
    schema: {
      ...EDIT_SCHEMA,
      summary: `Set or clear "None known" for ${scope}`,
      body: z.object({ isNoneKnown: z.boolean() }),
    },
    handler: (request) =>
      applyItemEdit(dependencies, request, { type: 'setNoneKnown', scope, ...request.body }),
  });
}

export function registerRecordRoutes(router: Router, dependencies: Dependencies): void {
  router.post('/records', {
    config: { access: { caller: 'enrolled' } },
    schema: { summary: 'Create a care record', body: createRecordRequestSchema },
    handler: async ({ caller, body }, reply) => {
      await createRecord(dependencies, caller, body);
      return reply.status(201).send();
    },
  });

  router.get('/records', {
    config: { access: { caller: 'enrolled' } },
    schema: {
      summary: 'List the records that the caller owns or is an active member of',
      response: { 200: recordListSchema },
    },
    handler: ({ caller }) => listRecords(dependencies, caller),
  });

  router.delete('/records/:recordId', {
    config: { access: { caller: 'owner', requiresReverification: true } },
    schema: { summary: 'Delete a record whose circle is empty', params: recordParamsSchema },
    handler: async ({ recordAccess }, reply) => {
      await deleteRecord(dependencies, recordAccess);
      return reply.status(204).send();
    },
  });

  router.get('/records/:recordId', {
    config: { access: { caller: 'circle' } },
    schema: {
      summary: 'Read everything in a record that the caller may read',
      params: recordParamsSchema,
      response: { 200: recordSnapshotSchema, 304: z.undefined() },
    },
    // The snapshot is built from named columns, so a test checks its schema, not every request.
    serializerCompiler: () => JSON.stringify,
    handler: async ({ recordAccess, headers }, reply) => {
      const { etag, snapshot } = await readRecord(
        dependencies,
        recordAccess,
        headers['if-none-match']
      );
      reply.header('etag', etag);
      return snapshot ?? reply.status(304).send();
    },
  });

  FORM_SCOPES.forEach((scope) => registerFormRoute(router, dependencies, scope));
  LIST_SCOPES.forEach((scope) => registerListRoutes(router, dependencies, scope));
}
