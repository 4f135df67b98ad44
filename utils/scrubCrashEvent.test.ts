import { scrubCrashEvent } from './scrubCrashEvent';

test('a crash report keeps the error and the user id only', () => {
  const event = {
    exception: 'TypeError',
    user: { id: 'user-1', email: 'maya@example.com', ip_address: '192.0.2.1' },
    breadcrumbs: [{ message: 'Is the owl still for trade?' }],
    request: { headers: { Authorization: 'Bearer token' } },
    extra: { lat: 28.4 },
  };
  expect(scrubCrashEvent(event)).toEqual({ exception: 'TypeError', user: { id: 'user-1' } });
});
