import {useMutation} from '@tanstack/react-query';
import type {Profile, ProfileChange} from '@tsumoreshi/core/api/profile';
import {useCallback} from 'react';
import {useLanguage} from '../context/language.context';
import {useSync} from '../context/sync.context';
import type {MemberApi} from '../services/backend';
import type {BookRecords} from '../sync/cache/apply-changes';
import {ONLY} from '../sync/settings/setting-kinds';
import {useRecords} from './use-records';

const monthStartOf = ({book}: BookRecords) => book.monthStartDay;

/** It is kept with the member's own book, but its month start day is the open book's. */
export function useProfile() {
  const day = useRecords(monthStartOf).data;
  return useRecords(
    useCallback(
      (own: BookRecords): Profile => ({
        ...own.profile,
        monthStartDay: day ?? monthStartOf(own),
      }),
      [day],
    ),
    useSync().books.own,
  );
}

export function useChangeProfile() {
  const {settings} = useSync().books.own;
  return useMutation({
    mutationFn: (change: Omit<ProfileChange, 'monthStartDay'>) =>
      settings.save('profile', ONLY, change),
  });
}

/** The partner has to answer, so a card is changed only online. */
function useCardChange<Input = void>(
  call: (api: MemberApi, input: Input) => Promise<Profile>,
) {
  const {api, books, queryClient} = useSync();
  return useMutation({
    mutationFn: (input: Input) => call(api, input),
    async onSuccess(profile) {
      void queryClient.invalidateQueries({queryKey: ['points']});
      await books.own.cache.amendRecords({profile});
      books.own.refresh().catch(() => {});
    },
  });
}

export function useLinkCard() {
  const language = useLanguage();
  return useCardChange((api, cardNumber: string) =>
    api.linkCard(cardNumber, language),
  );
}

export const useUnlinkCard = () => useCardChange(api => api.unlinkCard());
