import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled` and the screen is in front, Android's back button calls `onBack` instead. */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [isEnabled, onBack]),
  );
}
