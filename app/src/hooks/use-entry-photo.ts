import {useQuery} from '@tanstack/react-query';
import {useServices} from '../context/services.context';
import {useSync} from '../context/sync.context';
import type {BookEntry} from '../models/book-entry';

// An `Image` that fetched the photo itself could not renew a token, and would leave it in a cache on disk.
const dataUriOf = (photo: Blob) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(photo);
  });

/** `data` is an address for an `Image`, or null if the entry has no photo. */
export function useEntryPhoto({
  photoName,
  receiptImageKey,
}: Pick<BookEntry, 'photoName' | 'receiptImageKey'>) {
  const {files} = useServices();
  const {api} = useSync().book;
  return useQuery({
    queryKey: ['photo', receiptImageKey ?? photoName],
    async queryFn() {
      if (receiptImageKey) {
        return dataUriOf(await api.downloadPhoto(receiptImageKey));
      }
      return photoName ? files.locate(photoName) : null;
    },
    staleTime: Infinity,
    gcTime: 0,
  });
}
