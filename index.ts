// The release entry: hands the phone's real services to the app.
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync as keepSplashScreen } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './App';
import { createNativeServices } from './services/createNativeServices';

void keepSplashScreen();
const services = createNativeServices();
registerRootComponent(() => createElement(App, { services }));
