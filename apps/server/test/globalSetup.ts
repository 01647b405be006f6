import { randomUUID } from 'node:crypto';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
} from '../dev/databaseAdministration';
import { migrateDatabase } from '../src/database/migrateDatabase';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase({ provide }) {
  const templateName = `kinrelay_template_${randomUUID()}`;
  await createDatabaseIfMissing(templateName);
  await migrateDatabase(getDatabaseUrl(templateName));
  provide('templateName', templateName);
  return () => dropDatabase(templateName);
}
