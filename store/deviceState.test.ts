import { createMemoryServices } from '../dev/createMemoryServices';
import { readDeviceState } from './deviceState';

test('reads the session and the preferences of version 1', async () => {
  const services = createMemoryServices();
  await services.tokenStorage.writeToken('token');
  services.storage.set('session', '{"version":1,"value":{"user":{"id":"account"},"isGuest":false}}');
  services.storage.set('preferences', '{"version":1,"value":{"appearance":"dark"}}');
  expect(readDeviceState(services)).toMatchObject({
    session: { token: 'token', user: { id: 'account' } },
    preferences: { appearance: 'dark' },
  });
});
