import {useCallback, useState} from 'react';

interface Chosen {
  all: boolean;
  /** The entries that are the other way round. */
  except: readonly string[];
}

export type Selection = ReturnType<typeof useSelection>;

/** Which matches are ticked. "All" takes in those on pages that are yet to be fetched. */
export function useSelection(matchCount: number) {
  const [chosen, setChosen] = useState<Chosen | null>(null);
  const {all, except} = chosen ?? {all: false, except: []};
  return {
    isOn: chosen !== null,
    all,
    count: all ? Math.max(matchCount - except.length, 0) : except.length,
    has: (id: string) => all !== except.includes(id),
    toggle: (id: string) =>
      setChosen({
        all,
        except: except.includes(id)
          ? except.filter(other => other !== id)
          : [...except, id],
      }),
    selectAll: () => setChosen({all: true, except: []}),
    selectNone: () => setChosen({all: false, except: []}),
    end: useCallback(() => setChosen(null), []),
  };
}
