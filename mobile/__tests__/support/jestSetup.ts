import { jest } from '@jest/globals';
import { notifyManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

setUpTests();

// A query notifies its components from a timer, which no test's act() covers.
notifyManager.setNotifyFunction(act);
