import { createDatabase } from '../src/database/database';
import type { Dependencies } from '../src/dependencies';
import { KeyRing } from '../src/services/encryption/KeyRing';
import { DiskFileStorage } from '../src/services/fileStorage/DiskFileStorage';
import { createLogger } from '../src/services/logging/createLogger';
import { SmtpMailer } from '../src/services/mail/SmtpMailer';
import { PostgresPushService } from '../src/services/push/PostgresPushService';
import type { AdjustableClock } from './AdjustableClock';
import { fakeReceiptVerifier } from './fakeReceiptVerifier';
import { FakeVirusScanner } from './FakeVirusScanner';

export const DEV_CONTENT_KEYS = `1:${Buffer.alloc(32, 'development key').toString('base64')}`;

export interface DevDependencies extends Dependencies {
  clock: AdjustableClock;
}

interface DevOptions {
  databaseUrl: string;
  publicUrl: string;
  previewUrl: string;
  smtpPort: number;
  storageDirectory: string;
  clock: AdjustableClock;
}

export function createDevDependencies(options: DevOptions): DevDependencies {
  const logger = createLogger('warn');
  const database = createDatabase(options.databaseUrl, logger);
  return {
    settings: {
      publicUrl: options.publicUrl,
      passkeyRelyingPartyId: 'localhost',
      passkeyOrigins: [options.previewUrl],
      supportEmail: 'support@kinrelay.example',
      maxRequestsPerMinute: 1_000_000,
      trustedProxies: ['loopback'],
    },
    logger,
    database,
    clock: options.clock,
    keyRing: new KeyRing(DEV_CONTENT_KEYS),
    mailer: new SmtpMailer(
      `smtp://127.0.0.1:${options.smtpPort}?ignoreTLS=true`,
      'Kinrelay <notices@kinrelay.example>'
    ),
    pushService: new PostgresPushService(database.$client, logger),
    fileStorage: new DiskFileStorage(options.storageDirectory),
    virusScanner: new FakeVirusScanner(),
    receiptVerifier: fakeReceiptVerifier,
  };
}
