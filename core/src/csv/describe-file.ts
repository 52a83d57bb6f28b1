import type {Language} from '../book/starter-categories';
import {FORMAT_NAMES} from './formats';
import {forEachPaced, type Pause} from './pace';
import type {BookFile} from './read-file';
import {hashOf} from './row-keys';

/** What the book keeps of a file. Its own name is no part of that, as it can hold a person's or a card's. */
export async function describeFile(
  {layout, rows}: BookFile,
  language: Language,
  pause: Pause,
): Promise<{title: string; fileKey: string}> {
  const dates = new Set<string>();
  let yen = 0;
  await forEachPaced(rows, pause, row => {
    dates.add(row.date);
    yen += row.yen;
  });
  const sorted = [...dates].sort();
  const days = [...new Set([sorted[0], sorted.at(-1)])].join('–');
  const facts = [rows.length, yen, rows[0]?.key, rows.at(-1)?.key];
  return {
    title: `${FORMAT_NAMES[layout.format][language]} ${days.replace(/-/g, '/')}`,
    fileKey: hashOf(facts.join()),
  };
}
