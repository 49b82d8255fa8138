import {AppState} from 'react-native';

import type {AppLifecycle} from './AppLifecycle';

export const systemAppLifecycle: AppLifecycle = {
  getStatus() {
    const status = AppState.currentState;
    return status === 'active' || status === 'background' ? status : 'inactive';
  },
  addListener(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
