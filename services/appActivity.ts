// Reports when the app moves between the foreground and the background.
import { AppState } from 'react-native';
import type { AppActivity } from './types';

export const appActivity: AppActivity = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
};
