import type {EntryContent} from '../api/entries';
import type {MedicalDetails} from '../api/medical';

/** The entry with what the member has said of one cost. Details of lines that it no longer has are dropped. */
export const withDetails = <E extends EntryContent>(
  {entry, lineId}: {entry: E; lineId: string | null},
  details: MedicalDetails,
): E => ({
  ...entry,
  medical: [
    ...(entry.medical ?? []).filter(
      other =>
        other.lineId !== lineId &&
        (other.lineId === null ||
          entry.lines.some(({id}) => id === other.lineId)),
    ),
    {...details, lineId},
  ],
});

export function statedDetails(
  {medical = []}: EntryContent,
  wantedId: string | null,
): MedicalDetails | undefined {
  return medical.flatMap(({lineId, ...details}) =>
    lineId === wantedId ? details : [],
  )[0];
}
