import type {EntryContent} from '../api/entries';
import type {SearchFigures} from '../api/search';
import {countsIn, totalsOf, type Totals} from '../book/totals';
import {sumOf} from '../money';

type Sort = Pick<EntryContent, 'kind' | 'refund' | 'counting'>;

/** Matches that count in the same way, with the sum of what matched. */
export interface MatchGroup extends Sort {
  count: number;
  totalYen: number;
}

export const figuresOfGroups = (
  groups: readonly MatchGroup[],
): SearchFigures => ({
  count: sumOf(groups, ({count}) => count),
  ...totalsOf(groups),
  special: totalsOf(groups, 'special'),
  excluded: totalsOf(
    groups.filter(group => !countsIn(group, 'year')),
    'all',
  ),
});

export const figuresOf = (
  matches: readonly {entry: Sort; matchedYen: number}[],
): SearchFigures =>
  figuresOfGroups(
    matches.map(({entry: {kind, refund, counting}, matchedYen}) => ({
      kind,
      refund,
      counting,
      count: 1,
      totalYen: matchedYen,
    })),
  );

/** The figures once some matches have given way to others. */
export function withReplaced(
  all: SearchFigures,
  removed: SearchFigures,
  added: SearchFigures,
): SearchFigures {
  const figure = (of: (figures: SearchFigures) => number) =>
    of(all) - of(removed) + of(added);
  const totals = (of: (figures: SearchFigures) => Totals) => ({
    expenseYen: figure(figures => of(figures).expenseYen),
    incomeYen: figure(figures => of(figures).incomeYen),
  });
  return {
    count: figure(({count}) => count),
    ...totals(ordinary => ordinary),
    special: totals(({special}) => special),
    excluded: totals(({excluded}) => excluded),
  };
}
