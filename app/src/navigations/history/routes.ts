import type {Kind} from '@tsumoreshi/core/api/fields';
import type {SearchFilters} from '@tsumoreshi/core/api/search';
import type {Period} from '@tsumoreshi/core/periods';

export type HistoryRoutes = {
  CategoryEntries: {categoryId: string; kind: Kind; period: Period};
  Year: {year: number};
  Recap: {period: Period};
  Search: SearchFilters | undefined;
  MedicalCosts: {year?: number};
  PriceHistory: {name: string; barcode?: string};
};
