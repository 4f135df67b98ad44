// Reports when the app moves between the foreground and the background.
import { AppState } from 'react-native';
import type { AppActivity } from './types';

export const appActivity: AppActivity = {
  subscribe(listener) {
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports `inactive` under Control Center or a permission prompt, while the app keeps running.
      if (state === 'inactive') return;
      const isForeground = state === 'active';
      if (isForeground !== wasForeground) listener(isForeground);
      wasForeground = isForeground;
    });
    return () => subscription.remove();
  },
};
