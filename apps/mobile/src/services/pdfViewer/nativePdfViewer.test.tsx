import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import { nativePdfViewer } from './nativePdfViewer';

jest.mock('react-native-pdf', () => jest.fn(() => null));

it('opens the local file with certificate checks on', () => {
  const onError = jest.fn();

  render(<nativePdfViewer.View uri="file:///vault/IEP.pdf" label="IEP" onError={onError} />);

  expect(Pdf.mock.lastCall[0]).toMatchObject({
    source: { uri: 'file:///vault/IEP.pdf' },
    trustAllCerts: false,
    onError,
  });
});
