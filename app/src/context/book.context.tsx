import type {Category} from '@tsumoreshi/core/api/categories';
import type {Kind} from '@tsumoreshi/core/api/fields';
import type {Profile} from '@tsumoreshi/core/api/profile';
import {categoryName, uncategorisedOf} from '@tsumoreshi/core/book/categories';
import {createContext, useMemo, type PropsWithChildren} from 'react';
import {useLanguage} from './language.context';
import {usePalette} from './palette.context';
import {useRequired} from './required';

/** A category with its name in the app's language and its colour in the app's theme. */
export interface ShownCategory extends Category {
  label: string;
  hex: string;
}

interface Book {
  profile: Profile;
  /** In the member's order, hidden ones included. */
  categories: ShownCategory[];
  /** Gives Uncategorised for an id that is null or no longer there. */
  categoryOf: (id: string | null, kind: Kind) => ShownCategory;
}

const BookContext = createContext<Book | null>(null);

type Props = PropsWithChildren<{profile: Profile; categories: Category[]}>;

export function BookProvider({profile, categories: stored, children}: Props) {
  const language = useLanguage();
  const palette = usePalette();

  const book = useMemo((): Book => {
    const categories = stored.map(category => ({
      ...category,
      label: categoryName(category, language),
      hex: palette.categories[category.colour] ?? palette.muted,
    }));
    const byId = new Map<string | null, ShownCategory>(
      categories.map(category => [category.id, category]),
    );
    return {
      profile,
      categories,
      categoryOf: (id, kind) =>
        byId.get(id) ?? uncategorisedOf(categories, kind),
    };
  }, [profile, stored, language, palette]);

  return <BookContext value={book}>{children}</BookContext>;
}

/** The profile and the categories, which are loaded before any screen of the book opens. */
export const useBook = (): Book => useRequired(BookContext);
