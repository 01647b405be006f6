import { X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Config } from './config';
import { createDatabase } from './database/database';
import type { Dependencies } from './dependencies';
import { systemClock } from './services/clock/Clock';
import { KeyRing } from './services/encryption/KeyRing';
import { DiskFileStorage } from './services/fileStorage/DiskFileStorage';
import type { FileStorage } from './services/fileStorage/FileStorage';
import { createLogger } from './services/logging/createLogger';
import { SmtpMailer } from './services/mail/SmtpMailer';
import { PostgresPushService } from './services/push/PostgresPushService';
import { AppStoreReceiptVerifier } from './services/receiptVerifier/AppStoreReceiptVerifier';
import { ClamdVirusScanner } from './services/virusScanner/ClamdVirusScanner';

async function createFileStorage(config: Config): Promise<FileStorage> {
  if (config.STORAGE_DRIVER === 'disk') {
    return new DiskFileStorage(config.STORAGE_DIRECTORY);
  }
  // Imported here so that a server on disk storage does not hold the S3 SDK in memory.
  const { S3FileStorage } = await import('./services/fileStorage/S3FileStorage');
  return new S3FileStorage({
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    bucket: config.S3_BUCKET,
    accessKeyId: config.S3_ACCESS_KEY_ID,
    secretAccessKey: config.S3_SECRET_ACCESS_KEY,
  });
}

/** Builds the production adapters. */
export async function createDependencies(config: Config): Promise<Dependencies> {
  const logger = createLogger(config.LOG_LEVEL);
  const database = createDatabase(config.DATABASE_URL, logger);
  const { origin, hostname } = new URL(config.PUBLIC_URL);
  const appleRootCertificate = config.APPLE_ROOT_CERTIFICATE_PATH
    ? new X509Certificate(await readFile(config.APPLE_ROOT_CERTIFICATE_PATH))
    : undefined;
  return {
    settings: {
      publicUrl: origin,
      passkeyRelyingPartyId: hostname,
      passkeyOrigins: [origin, ...config.ANDROID_PASSKEY_ORIGINS],
      supportEmail: config.SUPPORT_EMAIL,
      maxRequestsPerMinute: config.MAX_REQUESTS_PER_MINUTE,
      trustedProxies: config.TRUSTED_PROXIES,
    },
    logger,
    database,
    clock: systemClock,
    keyRing: new KeyRing(config.CONTENT_KEYS),
    mailer: new SmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    pushService: new PostgresPushService(database.$client, logger),
    fileStorage: await createFileStorage(config),
    virusScanner: new ClamdVirusScanner({ host: config.CLAMD_HOST, port: config.CLAMD_PORT }),
    receiptVerifier: new AppStoreReceiptVerifier(
      appleRootCertificate,
      config.APP_STORE_ENVIRONMENTS
    ),
  };
}
