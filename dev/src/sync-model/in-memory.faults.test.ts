import {startMemoryServer} from '../contract/test/memory-server';
import {describeRuns} from './test/describe-runs';

describeRuns({start: startMemoryServer, seedsPerTest: 25}, [
  [1_000, 'own books', 100],
  [100, 'a household', 200],
]);
