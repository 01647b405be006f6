import Share from 'react-native-share';
import { nativeShareSheet } from './nativeShareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = { uri: 'file:///vault/IEP.pdf', fileName: 'IEP.pdf', mime: 'application/pdf' };

it('shares the file and does not treat cancelling as a failure', async () => {
  await nativeShareSheet.shareFile(FILE);

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///vault/IEP.pdf',
    type: 'application/pdf',
    subject: 'IEP.pdf',
    failOnCancel: false,
  });
});

it('rejects when the share sheet fails', async () => {
  Share.open.mockRejectedValue(new Error('not_available'));

  await expect(nativeShareSheet.shareFile(FILE)).rejects.toThrow('not_available');
});
