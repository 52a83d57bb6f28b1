import {accountContract} from './test/accounts';
import {budgetContract} from './test/budgets';
import {categoryContract} from './test/categories';
import {changeContract} from './test/changes';
import {entryContract} from './test/entries';
import {householdContract} from './test/households';
import {importContract} from './test/imports';
import {leavingContract} from './test/leaving';
import {lookUpContract} from './test/look-ups';
import {startMemoryServer} from './test/memory-server';
import {moveContract} from './test/moves';
import {pointContract} from './test/points';
import {startRealServer} from './test/real-server';
import {recurringContract} from './test/recurring';
import {repeatContract} from './test/repeats';
import {restoreContract} from './test/restores';
import {TODAY} from './test/samples';

describe.each([
  ['the in-memory backend', startMemoryServer],
  ['the HTTP client on the real server', startRealServer],
])('%s', (_name, start) => {
  const server = {};
  beforeAll(async () => Object.assign(server, await start()));
  beforeEach(() => server.clock.setToday(TODAY));
  afterAll(() => server.stop());

  describe('accounts', () => accountContract(server));
  describe('budgets', () => budgetContract(server));
  describe('categories', () => categoryContract(server));
  describe('entries and photos', () => entryContract(server));
  describe('points', () => pointContract(server));
  describe('look-ups', () => lookUpContract(server));
  describe('imports', () => importContract(server));
  describe('recurring entries', () => recurringContract(server));
  describe('the change feed', () => changeContract(server));
  describe('repeated writes', () => repeatContract(server));
  describe('restores', () => restoreContract(server));
  describe('households', () => householdContract(server));
  describe('leaving a household', () => leavingContract(server));
  describe('moving between books', () => moveContract(server));
});
