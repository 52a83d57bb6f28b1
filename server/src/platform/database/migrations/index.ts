import {Accounts1799280000001} from './1799280000001-accounts';
import {Book1799280000002} from './1799280000002-book';
import {Points1799280000003} from './1799280000003-points';
import {Revisions1799280000004} from './1799280000004-revisions';
import {SearchDashes1799280000005} from './1799280000005-search-dashes';
import {EditedReceipts1799280000006} from './1799280000006-edited-receipts';
import {PeriodBudgets1799280000007} from './1799280000007-period-budgets';
import {ImportPairs1799280000008} from './1799280000008-import-pairs';
import {MedicalAndFilters1799280000009} from './1799280000009-medical-and-filters';
import {Households1799280000010} from './1799280000010-households';
import {PointGuards1799280000011} from './1799280000011-point-guards';
import {DirectoryMark1799280000012} from './1799280000012-directory-mark';
import {DeletedAccounts1799280000013} from './1799280000013-deleted-accounts';
import {LastWithdrawal1799280000014} from './1799280000014-last-withdrawal';

/** In the order they run. Only ever append. */
export const migrations = [
  Accounts1799280000001,
  Book1799280000002,
  Points1799280000003,
  Revisions1799280000004,
  SearchDashes1799280000005,
  EditedReceipts1799280000006,
  PeriodBudgets1799280000007,
  ImportPairs1799280000008,
  MedicalAndFilters1799280000009,
  Households1799280000010,
  PointGuards1799280000011,
  DirectoryMark1799280000012,
  DeletedAccounts1799280000013,
  LastWithdrawal1799280000014,
];
