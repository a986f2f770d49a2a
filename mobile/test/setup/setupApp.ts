import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';
import { resetClock } from '../support/clock';
import { createSeededRandom } from '../support/seededRandom';
import './installXmlHttpRequest';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
// In fake time, which `waitFor` and `findBy*` advance inside `act`.
configure({ asyncUtilTimeout: 10_000 });

// For constants that a test file computes when it loads.
resetClock();

beforeEach(() => {
  resetClock();
  Math.random = createSeededRandom();
});
