import {useMutation} from '@tanstack/react-query';
import type {Profile, ProfileChange} from '@tsumoreshi/core/api/profile';
import {useLanguage} from '../context/language.context';
import {useSync} from '../context/sync.context';
import type {MemberApi} from '../services/backend';
import type {BookRecords} from '../sync/cache/apply-changes';
import {ONLY} from '../sync/settings/setting-kinds';
import {useRecords} from './use-records';

const profileOf = ({book, profile}: BookRecords): Profile => ({
  ...profile,
  monthStartDay: book.monthStartDay,
});

/** Its month start day is the open book's. */
export const useProfile = () => useRecords(profileOf);

export function useChangeProfile() {
  const {settings} = useSync().book;
  return useMutation({
    mutationFn: (change: Omit<ProfileChange, 'monthStartDay'>) =>
      settings.save('profile', ONLY, change),
  });
}

/** The partner has to answer, so a card is changed only online. */
function useCardChange<Input = void>(
  call: (api: MemberApi, input: Input) => Promise<Profile>,
) {
  const {api, book, queryClient} = useSync();
  return useMutation({
    mutationFn: (input: Input) => call(api, input),
    async onSuccess(profile) {
      void queryClient.invalidateQueries({queryKey: ['points']});
      await book.cache.amendRecords({profile});
      book.refresh().catch(() => {});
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
