import { Linking } from 'react-native';
import { deferIncomingLinks, LINKING } from './linking';

jest.mock('./appRoutes', () => ({ APP_ROUTES: {} }));

it('opens a link that arrived before sign-in exactly once', async () => {
  deferIncomingLinks();
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;

  handleUrl({ url: 'kinrelay://check-in' });

  expect(await LINKING.getInitialURL()).toBe('kinrelay://check-in');
  expect(await LINKING.getInitialURL()).toBeNull();
});
