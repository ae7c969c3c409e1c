import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export interface Haptics {
  playKeyPress: () => void;
  playError: () => void;
}

export const haptics: Haptics = {
  playKeyPress: () => void selectionAsync(),
  playError: () => void notificationAsync(NotificationFeedbackType.Error),
};
