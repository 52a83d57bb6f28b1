import type {Language} from '@tsumoreshi/core/book/starter-categories';
import {
  exportCategories,
  exportHeader,
  exportRows,
} from '@tsumoreshi/core/csv/write-export';
import {LIMITS} from '@tsumoreshi/core/limits';
import {sumOf} from '@tsumoreshi/core/money';
import type {Period} from '@tsumoreshi/core/periods';
import type {MemberApi} from '../../services/backend';
import {readMembership} from './read-membership';

export const WHOLE_BOOK: Period = {from: LIMITS.firstDate, to: LIMITS.lastDate};

interface ExportFile {
  text: string;
  entries: number;
  /** False if the file is past what one import takes. */
  importable: boolean;
}

const utf8Bytes = (text: string) => new TextEncoder().encode(text).length;

/** The server's entries of that range as a CSV, oldest first. Each page becomes text as it arrives, to spare memory. */
export async function exportBook(
  api: MemberApi,
  range: Period,
  language: Language,
  onProgress: (entries: number) => void,
): Promise<ExportFile> {
  const categories = await api.listCategories();
  const {people} = await readMembership(api);
  const header = exportHeader(language);
  const parts = [exportCategories(categories, language)];
  let entries = 0;
  let rows = 0;
  let bytes = utf8Bytes(header + parts.join(''));
  let cursor: string | undefined;
  do {
    const page = await api.listEntries({...range, cursor});
    const part = exportRows(
      [...page.entries].reverse(),
      categories,
      language,
      people,
    );
    parts.unshift(part);
    entries += page.entries.length;
    rows += sumOf(page.entries, entry => entry.lines.length || 1);
    bytes += utf8Bytes(part);
    cursor = page.nextCursor ?? undefined;
    onProgress(entries);
  } while (cursor);
  return {
    text: header + parts.join(''),
    entries,
    importable: rows <= LIMITS.importRows && bytes <= LIMITS.importBytes,
  };
}
