// The dev entry: hands stand-ins to the app, for the browser preview or for Expo Go on a phone.
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { DevApp } from './DevApp';

// Each side is imported on demand, because the phone's native modules throw when a browser loads them.
const loadServices = () =>
  Platform.OS === 'web'
    ? import('./preview/startPreview').then(({ startPreview }) => startPreview())
    : import('./createExpoGoServices').then(({ createExpoGoServices }) => createExpoGoServices());

const environment = loadServices();
registerRootComponent(() => <DevApp environment={environment} />);
