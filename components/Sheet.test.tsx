import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { TamaguiProvider } from 'tamagui';
import { tamaguiConfig } from '../tamagui.config';
import { Sheet } from './Sheet';
import { Text } from './Text';

function createSheet(isOpen: boolean, onClose = () => {}) {
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme="light">
      <Sheet isOpen={isOpen} onClose={onClose}>
        {isOpen && <Text>Content</Text>}
      </Sheet>
    </TamaguiProvider>
  );
}

beforeEach(() => jest.useFakeTimers());

test('a tap outside closes the sheet', async () => {
  const onClose = jest.fn();
  render(createSheet(true, onClose));
  fireEvent.press(await screen.findByRole('button', { name: 'Close' }));
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the content stays while the sheet slides away, and is then unmounted', async () => {
  render(createSheet(true));
  await screen.findByText('Content');
  screen.rerender(createSheet(false));
  expect(screen.getByText('Content', { includeHiddenElements: true })).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.queryByText('Content', { includeHiddenElements: true })).toBeNull();
});

test('the back button closes the sheet on Android, the only platform that has one', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  render(createSheet(true, onClose));
  await screen.findByText('Content');
  for (const [, listener] of addListener.mock.calls) listener({ type: 'hardwareBackPress', timeStamp: 0 });
  expect(onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('opening another screen closes the sheet', async () => {
  const Stack = createStackNavigator();
  const navigationRef = createNavigationContainerRef();
  const onClose = jest.fn();
  render(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs">{() => createSheet(true, onClose)}</Stack.Screen>
        <Stack.Screen name="About">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await screen.findByText('Content');
  act(() => navigationRef.navigate('About'));
  expect(onClose).toHaveBeenCalledTimes(1);
});
