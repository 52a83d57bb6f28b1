import Papa from 'papaparse';

/** A file's cells as a spreadsheet shows them, without the app's own reader. */
export const rowsByHeading = (text: string) =>
  Papa.parse<Record<string, string>>(text, {header: true, skipEmptyLines: true})
    .data;
