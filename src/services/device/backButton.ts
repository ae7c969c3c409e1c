import { BackHandler } from 'react-native';

export interface BackButton {
  /** Calls `listener` in place of Android's back navigation. Returns the unsubscribe function. */
  intercept: (listener: () => void) => () => void;
}

export const backButton: BackButton = {
  intercept(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
