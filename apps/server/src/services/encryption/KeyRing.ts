import {
  createCipheriv,
  createDecipheriv,
  createSecretKey,
  randomBytes,
  type KeyObject,
} from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const FORMAT_VERSION = 1;
const NONCE_OFFSET = 3;
const CIPHERTEXT_OFFSET = NONCE_OFFSET + 12;
const TAG_BYTES = 16;
const KEY_ENTRY_PATTERN = /^(\d{1,4}):([A-Za-z0-9+/]{43}=)$/;

/** Ciphertext of a JSON value: format version (1 byte), key id (2), nonce (12), data, tag (16). */
export type Encrypted<Value> = Buffer & { readonly plaintextType?: Value };

export interface EncryptedRow<Value> {
  id: string;
  content: Encrypted<Value>;
}

function parseKeyEntry(entry: string, index: number): [number, KeyObject] {
  const [, keyId, key] = KEY_ENTRY_PATTERN.exec(entry.trim()) ?? [];
  if (!keyId || !key) {
    throw new Error(`CONTENT_KEYS entry ${index} is not "<key id>:<32 bytes in base64>"`);
  }
  return [Number(keyId), createSecretKey(key, 'base64')];
}

/** The operator's keys. The key with the highest id encrypts; every key decrypts. */
export class KeyRing {
  readonly activeKeyId: number;
  private readonly keyById: Map<number, KeyObject>;

  constructor(contentKeys: string) {
    this.keyById = new Map(contentKeys.split(',').map(parseKeyEntry));
    this.activeKeyId = Math.max(...this.keyById.keys());
  }

  /** `rowId` is the associated data, so ciphertext copied to another row does not decrypt. */
  encrypt<Value>(rowId: string, value: Value): Encrypted<Value> {
    const header = randomBytes(CIPHERTEXT_OFFSET);
    header.writeUInt8(FORMAT_VERSION, 0);
    header.writeUInt16BE(this.activeKeyId, 1);

    const cipher = createCipheriv(
      ALGORITHM,
      this.getKey(this.activeKeyId),
      header.subarray(NONCE_OFFSET)
    );
    cipher.setAAD(Buffer.from(rowId));
    return Buffer.concat([
      header,
      cipher.update(JSON.stringify(value), 'utf8'),
      cipher.final(),
      cipher.getAuthTag(),
    ]);
  }

  decrypt<Value>({ id, content }: EncryptedRow<Value>): Value {
    const key = this.getKey(content.readUInt16BE(1));
    const decipher = createDecipheriv(
      ALGORITHM,
      key,
      content.subarray(NONCE_OFFSET, CIPHERTEXT_OFFSET)
    );
    decipher.setAAD(Buffer.from(id));
    decipher.setAuthTag(content.subarray(-TAG_BYTES));
    const plaintext = decipher.update(content.subarray(CIPHERTEXT_OFFSET, -TAG_BYTES));
    decipher.final();
    return JSON.parse(plaintext.toString('utf8'));
  }

  private getKey(keyId: number): KeyObject {
    const key = this.keyById.get(keyId);
    if (!key) {
      throw new Error(`CONTENT_KEYS has no key with id ${keyId}`);
    }
    return key;
  }
}
