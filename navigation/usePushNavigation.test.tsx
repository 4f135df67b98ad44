// Notification taps in the whole app, on a phone preset.
import { render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { createSignedInStore } from '../dev/collectionFixtures';
import { createMemoryServices, createMemoryStorage } from '../dev/createMemoryServices';
import { createPushStandIn } from '../dev/createPushStandIn';
import { fetchSampleResponse } from '../dev/sampleResponses';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockImplementation(fetchSampleResponse);
});

test('the tap that started the app opens its screen', async () => {
  const pendingPaths = ['/settings'];
  const push = createPushStandIn(createMemoryStorage(), (listener) => {
    for (const path of pendingPaths.splice(0)) listener(path);
    return () => {};
  });
  const services = createMemoryServices({ push });
  createSignedInStore([], services);

  render(<App services={services} />);

  expect(await screen.findByRole('heading', { name: 'Settings' }, { timeout: 5000 })).toBeOnTheScreen();
});
