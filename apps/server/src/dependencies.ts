import type { FastifyBaseLogger } from 'fastify';
import type { Database } from './database/database';
import type { Clock } from './services/clock/Clock';
import type { KeyRing } from './services/encryption/KeyRing';
import type { FileStorage } from './services/fileStorage/FileStorage';
import type { Mailer } from './services/mail/Mailer';
import type { PushService } from './services/push/PushService';
import type { ReceiptVerifier } from './services/receiptVerifier/ReceiptVerifier';
import type { VirusScanner } from './services/virusScanner/VirusScanner';

export interface Settings {
  /** The `https` origin at which phones and e-mail links reach this server. */
  publicUrl: string;
  passkeyRelyingPartyId: string;
  passkeyOrigins: string[];
  supportEmail: string;
  /** Per client address and process. */
  maxRequestsPerMinute: number;
  /** Addresses or ranges of the proxies whose `X-Forwarded-For` is trusted. */
  trustedProxies: string[];
}

/** Everything that an operation or a job needs. An entry point builds it. */
export interface Dependencies {
  settings: Settings;
  logger: FastifyBaseLogger;
  database: Database;
  clock: Clock;
  keyRing: KeyRing;
  mailer: Mailer;
  pushService: PushService;
  fileStorage: FileStorage;
  virusScanner: VirusScanner;
  receiptVerifier: ReceiptVerifier;
}
