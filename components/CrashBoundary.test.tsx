import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CrashBoundary } from './CrashBoundary';

const error = new Error('render failed');

function renderCrashingChild() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const crashReporter = { reportError: jest.fn(), setUserId: jest.fn() };
  const renderChild = jest.fn((): React.ReactNode => {
    throw error;
  });
  const Child = () => renderChild();
  render(
    <CrashBoundary crashReporter={crashReporter} themeName="light">
      <Child />
    </CrashBoundary>,
  );
  return { crashReporter, renderChild };
}

test('a rendering error is reported', () => {
  expect(renderCrashingChild().crashReporter.reportError).toHaveBeenCalledWith(error);
});

test('Start again renders the app anew', () => {
  renderCrashingChild().renderChild.mockReturnValue(<Text>Recovered</Text>);
  fireEvent.press(screen.getByRole('button', { name: 'Start again' }));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
