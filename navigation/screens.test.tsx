// Every route in the whole app, on a phone preset, with responses built from the API description.
import { render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../App';
import { createMemoryServices } from '../dev/createMemoryServices';
import { createSample, fetchSampleResponse, SAMPLE_ID } from '../dev/sampleResponses';
import { createLinking } from './linking';
import { SCREENS } from './screens';

jest.mock('./linking');
jest.mock('expo-camera', () => ({
  ...jest.requireActual<object>('expo-camera'),
  useCameraPermissions: () => [{ granted: true }, jest.fn(), jest.fn()],
}));

const ID_PARAMS = Object.fromEntries(
  [
    'pin',
    'set',
    'series',
    'character',
    'scan',
    'board',
    'listing',
    'order',
    'seller',
    'collector',
    'conversation',
    'trade',
  ].map((name) => [`${name}Id`, SAMPLE_ID]),
);
const OTHER_PARAMS: Record<string, object> = {
  PhotoViewer: { title: 'Sample', urls: ['/media/a.jpg', '/media/b.jpg'], initialIndex: 0 },
  BoardPinPicker: { mode: 'add' },
  Import: { uri: 'file:///pins.csv', name: 'pins.csv' },
  PinTraders: { pin: createSample('Pin') },
  LocationForm: { location: createSample('TradingLocation') },
  ReviewSuggestion: { suggestion: createSample('PinSuggestion') },
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockImplementation(fetchSampleResponse);
});

/** Resolves to the rendering errors once the route has finished loading. */
async function renderRoute(route: { name: string; params?: object }, { isSignedIn = true } = {}) {
  jest.mocked(createLinking).mockReturnValue({
    prefixes: ['lanyard://'],
    getInitialURL: () => 'lanyard://route',
    getStateFromPath: () => ({ routes: [route] }),
  });
  const errors: unknown[] = [];
  const services = createMemoryServices({
    crashReporter: { reportError: (error) => errors.push(error), setUserId: () => {} },
  });
  if (isSignedIn) await services.tokenStorage.writeToken('token');
  render(<App services={services} />);
  await waitFor(
    () => {
      expect(screen.getAllByRole('button')).not.toEqual([]);
      expect(screen.queryByRole('progressbar', { name: 'Loading' })).toBeNull();
    },
    { timeout: 5000 },
  );
  expect(screen.queryByText(/That didn’t load|You’re offline/)).toBeNull();
  return errors;
}

test.each(Object.keys(SCREENS))('%s renders', async (name) => {
  const params = name === 'Tabs' ? undefined : { ...ID_PARAMS, ...OTHER_PARAMS[name] };
  expect(await renderRoute({ name, params })).toEqual([]);
});

test.each(['Collection', 'Scan', 'Market', 'Community'])('the %s tab renders', async (tabName) => {
  expect(await renderRoute({ name: 'Tabs', params: { screen: tabName } })).toEqual([]);
});

test.each(['SignIn', 'EmailSignIn', 'VerifyCode'])('%s renders', async (name) => {
  const params = { screen: name, params: { email: 'maya@example.com', resendAfterSeconds: 30 } };
  expect(await renderRoute({ name: 'Auth', params }, { isSignedIn: false })).toEqual([]);
});

test('ProfileSetup renders', async () => {
  jest
    .mocked(fetch)
    .mockImplementation(
      async () => new Response(JSON.stringify({ ...(createSample('CurrentUser') as object), profile: null })),
    );
  await renderRoute({ name: 'Auth' });
  expect(screen.getByRole('heading', { name: 'Make it yours' })).toBeOnTheScreen();
});
