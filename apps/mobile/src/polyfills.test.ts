import { randomBytes } from 'node:crypto';
import { TurboModuleRegistry } from 'react-native';

const APIS_MISSING_IN_HERMES = [
  [globalThis, ['crypto', 'CryptoKey', 'TextDecoder', 'structuredClone', 'DOMException']],
  [globalThis, ['Buffer', 'WebAssembly', 'SharedArrayBuffer']],
  [ArrayBuffer.prototype, ['transfer', 'resize']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Uint8Array, ['fromBase64', 'fromHex']],
  [Uint8Array.prototype, ['toBase64', 'toHex']],
];

// Jest gives each test file its own globals, so nothing needs restoring.
function removeApisMissingInHermes() {
  for (const [owner, names] of APIS_MISSING_IN_HERMES) {
    for (const name of names) {
      Reflect.deleteProperty(owner, name);
      expect(owner[name]).toBeUndefined();
    }
  }
}

it('wraps a key and decrypts a field with only the APIs of Hermes and the polyfills', async () => {
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue({
    getRandomBase64: (byteCount) => randomBytes(byteCount).toString('base64'),
  });
  removeApisMissingInHermes();
  jest.requireActual('./polyfills');
  const { generateUserKeyPair } = jest.requireActual('@kinrelay/shared/keys/userKeyPair');
  const { generateRecordKey, wrapRecordKey, unwrapRecordKey } = jest.requireActual(
    '@kinrelay/shared/keys/recordKey'
  );
  const { encryptField, decryptField } = jest.requireActual(
    '@kinrelay/shared/keys/fieldEncryption'
  );
  const keyId = { recordId: 'record-1', keyVersion: 1 };
  const location = { scope: 'coverage', rowId: 'row-1', fieldKey: 'memberIdEnc' };

  const { publicKey, privateKey } = await generateUserKeyPair();
  const recordKey = generateRecordKey(keyId);
  const ciphertext = encryptField('Nguyễn ½ 🔑', recordKey, location);
  const wrappedKey = await wrapRecordKey(recordKey, publicKey);
  const unwrappedKey = await unwrapRecordKey({ ...keyId, wrappedKey }, privateKey);

  expect(decryptField(ciphertext, unwrappedKey, location)).toBe('Nguyễn ½ 🔑');
});
