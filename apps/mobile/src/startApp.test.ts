import { RECOVERY_KEY } from '../test/authFixtures';
import { restartApp } from '../test/restartApp';
import { setSignedInUser } from '../test/sessionFixtures';
import { setUpDevice } from '../test/setUpDevice';
import { enqueueUploadFixture } from '../test/uploadFixtures';
import { shareTextFile } from './services/exportFiles';

const device = setUpDevice();

function listPlaintextPaths() {
  return [...device.fileCache.files.keys()].filter((path) => !path.startsWith('state/'));
}

it('removes a file that was shared before the app was killed', async () => {
  setSignedInUser();
  await shareTextFile(RECOVERY_KEY, { fileName: 'Recovery key.txt', mime: 'text/plain' });

  await restartApp(device);

  expect(listPlaintextPaths()).toEqual([]);
});

it.each([
  ['a picked file that was never added', 'tmp/card.jpg'],
  ['an upload that has no queue entry', 'files/uploads/upload-1/IEP.pdf'],
])('removes %s', async (_title, path) => {
  setSignedInUser();
  await device.fileCache.writeText(path, 'content');

  await restartApp(device);

  expect(listPlaintextPaths()).toEqual([]);
});

it('keeps the file of a queued upload', async () => {
  setSignedInUser();
  await enqueueUploadFixture('record-1');

  await restartApp(device);

  expect(listPlaintextPaths()).toEqual([expect.stringMatching(/IEP\.pdf$/)]);
});

it('completes a sign-out that was interrupted', async () => {
  await device.fileCache.writeText('files/records/record-1/card.jpg', 'image');

  await restartApp(device);

  expect(listPlaintextPaths()).toEqual([]);
});

it('rejects when a store’s file cannot be read', async () => {
  jest.spyOn(device.fileCache, 'readText').mockRejectedValue(new Error('EPERM'));

  await expect(restartApp(device)).rejects.toThrow('EPERM');
});
