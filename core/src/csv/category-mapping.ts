import type {Category, NewCategory} from '../api/categories';
import {categoryName, uncategorisedOf} from '../book/categories';
import {LIMITS} from '../limits';
import {clipText, foldText} from '../text';
import type {FileCategory} from './layout';

/** Where one of the file's categories goes. */
export interface CategoryMapping {
  source: FileCategory;
  entries: number;
  /** One of the book's categories, or the proposal. */
  targetId: string;
  /** The category that could be made for it. Null if the book has that name already. */
  proposal: NewCategory | null;
  /** It is made even if no entry uses it. */
  isKept?: boolean;
}

const PLAIN_ICON = 'pricetag';

const nameKey = (kind: string, name: string) => `${kind}:${foldText(name)}`;

/** The categories that an import with this mapping would make. */
export const categoriesToMake = (
  mappings: readonly CategoryMapping[],
): NewCategory[] => [
  ...new Set(
    mappings.flatMap(({proposal, targetId, entries, isKept}) =>
      proposal?.id === targetId && (entries > 0 || isKept) ? [proposal] : [],
    ),
  ),
];

/**
 * A category goes to the member's own of the same name, or else to the starter that it stands for. The
 * rest become new ones, the most used first, and go to Uncategorised once the book is full.
 */
export function proposeMappings(
  sources: ReadonlyMap<FileCategory, number>,
  book: readonly Category[],
  newId: () => string,
  kept: readonly FileCategory[] = [],
): CategoryMapping[] {
  const names = book.flatMap(category =>
    (['ja', 'en'] as const).map(language => {
      const name = categoryName(category, language);
      return {category, name, key: nameKey(category.kind, name)};
    }),
  );
  const proposals = new Map<string, NewCategory>();
  const made = new Set<NewCategory>();

  return [...new Map([...kept.map(one => [one, 0] as const), ...sources])]
    .sort(([, a], [, b]) => b - a)
    .map(([source, entries]) => {
      const {kind, icon = PLAIN_ICON} = source;
      const name = clipText(source.name, LIMITS.categoryNameLength).trim();
      const key = nameKey(kind, name);
      const fallback = uncategorisedOf(book, kind);
      const alike = names.filter(own => own.key === key);
      const namesake = alike.find(own => own.name === name) ?? alike[0];
      if (namesake || name === '') {
        const targetId = (namesake?.category ?? fallback).id;
        return {source, entries, targetId, proposal: null};
      }

      const proposal = proposals.get(key) ?? {id: newId(), kind, name, icon};
      proposals.set(key, proposal);
      const starter = book.find(
        own => own.kind === kind && own.starterKey === source.starter,
      );
      if (!starter && book.length + made.size < LIMITS.categories) {
        made.add(proposal);
      }
      const target = starter ?? (made.has(proposal) ? proposal : fallback);
      const isKept = kept.includes(source);
      return {source, entries, targetId: target.id, proposal, isKept};
    });
}
