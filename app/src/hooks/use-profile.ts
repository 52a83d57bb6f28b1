import {useMutation, useQuery} from '@tanstack/react-query';
import type {Profile, ProfileChange} from '@tsumoreshi/core/api/profile';
import {useLanguage} from '../context/language.context';
import {useSync} from '../context/sync.context';
import type {MemberApi} from '../services/backend';

export const useProfile = () => useQuery(useSync().queries.profile);

function useProfileMutation<Input = void>(
  call: (api: MemberApi, input: Input) => Promise<Profile>,
) {
  const {api, queries, queryClient, records} = useSync();
  return useMutation({
    mutationFn: (input: Input) => call(api, input),
    onSuccess(profile) {
      const before = queryClient.getQueryData<Profile>(
        queries.profile.queryKey,
      );
      if (before?.cardLinkedAt !== profile.cardLinkedAt) {
        void queryClient.invalidateQueries({queryKey: ['points']});
      }
      return records.put(queries.profile, profile);
    },
    onError: () => records.doubt(queries.profile),
  });
}

export const useChangeProfile = () =>
  useProfileMutation((api, change: ProfileChange) => api.changeProfile(change));

export function useLinkCard() {
  const language = useLanguage();
  return useProfileMutation((api, cardNumber: string) =>
    api.linkCard(cardNumber, language),
  );
}

export const useUnlinkCard = () => useProfileMutation(api => api.unlinkCard());
