import { buffer } from 'node:stream/consumers';
import { fromBufferPromise } from 'yauzl';

/** Returns the content of each file in a zip archive, by path. */
export async function readZipEntries(archive) {
  const zipFile = await fromBufferPromise(archive);
  const entries = {};
  for await (const entry of zipFile.eachEntry()) {
    entries[entry.fileName] = await buffer(await zipFile.openReadStreamPromise(entry));
  }
  return entries;
}
