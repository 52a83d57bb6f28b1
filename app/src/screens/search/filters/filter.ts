import type {SearchFilters} from '@tsumoreshi/core/api/search';
import type {ComponentType} from 'react';

export interface FilterModalProps {
  title: string;
  filters: SearchFilters;
  /** Takes only this filter's fields, and closes the sheet. */
  onApply: (fields: SearchFilters) => void;
  onClose: () => void;
}

export interface Filter {
  name: string;
  fields: (keyof SearchFilters)[];
  /** What is chosen, if anything. */
  text: string | undefined;
  Modal: ComponentType<FilterModalProps>;
}
