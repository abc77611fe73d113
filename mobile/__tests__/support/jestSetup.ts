import { jest } from '@jest/globals';
import { setUpTests } from 'react-native-reanimated';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

setUpTests();
