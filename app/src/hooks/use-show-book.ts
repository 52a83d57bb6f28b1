import {useMutation} from '@tanstack/react-query';
import {useSync} from '../context/sync.context';
import type {OpenBook} from '../sync/book';
import type {Carry} from '../sync/books';

/** It fails for a book that this phone has never had, while the server cannot be reached. */
export function useShowBook(carry?: Carry) {
  const {books} = useSync();
  return useMutation({
    mutationFn: (book: OpenBook) => books.show(book, carry),
    gcTime: 0,
  });
}
