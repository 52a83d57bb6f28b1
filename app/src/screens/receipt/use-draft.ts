import {useCallback} from 'react';
import {useServices} from '../../context/services.context';
import {useSync} from '../../context/sync.context';
import {draftDropped, draftSaved, type Draft} from '../../features/draft.slice';
import {useAppDispatch, useAppSelector} from '../../features/store';

export type DraftChange = (current: Draft) => Partial<Draft>;

/** The signed-in member's receipt under review, if there is one. */
export function useDraft() {
  const {files} = useServices();
  const {accountKey, outbox} = useSync();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => state.draft.byMember[accountKey]);

  const change = useCallback(
    (changesTo: DraftChange) =>
      dispatch((_, getState) => {
        const current = getState().draft.byMember[accountKey];
        if (current) {
          dispatch(
            draftSaved({
              accountKey,
              draft: {...current, ...changesTo(current)},
            }),
          );
        }
      }),
    [dispatch, accountKey],
  );

  function removePhoto() {
    // The app may have been killed between registering a draft and dropping it. The photo is then the outbox's.
    if (draft && !outbox.find(draft.entryId)) {
      files.remove(draft.photoName).catch(() => {});
    }
  }

  return {
    draft,
    change,
    replace(next: Draft) {
      dispatch(draftSaved({accountKey, draft: next}));
      removePhoto();
    },
    drop() {
      dispatch(draftDropped(accountKey));
      removePhoto();
    },
  };
}
