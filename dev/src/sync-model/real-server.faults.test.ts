import {describeRuns} from './test/describe-runs';
import {startRealServerWithoutSignInPage} from './test/real-server';

describeRuns({start: startRealServerWithoutSignInPage, seedsPerTest: 5}, [
  [100, 'own books', 50],
  [10, 'a household', 200],
]);
