// Replaces expo-router in a test that renders one screen, which is then always in front.
import { jest } from '@jest/globals';
import { type EffectCallback, useEffect } from 'react';

export const router = {
  back: jest.fn(),
  canGoBack: () => true,
  dismissTo: jest.fn(),
  navigate: jest.fn(),
  push: jest.fn(),
  replace: jest.fn(),
};

export const useLocalSearchParams = jest.fn();

export function useFocusEffect(effect: EffectCallback) {
  useEffect(effect, [effect]);
}
