import type {Recurring} from '@tsumoreshi/core/api/recurring';

export type TransferRoutes = {
  Import: undefined;
  Export: undefined;
  Recurring: undefined;
  RecurringEditor: {rule?: Recurring};
};
