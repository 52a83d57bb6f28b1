import {LIMITS} from '@tsumoreshi/core/limits';
import {useState} from 'react';
import {useSync} from '../../context/sync.context';
import {useToast} from '../../context/toast.context';
import {useCorrections} from '../../hooks/use-corrections';
import {useRecentEntries} from '../../hooks/use-habits';
import type {CameraMode, EntryRoutes} from '../../navigations/entry/routes';
import {useAppNavigation} from '../../navigations/stack';
import type {Shutter} from '../../services/device/camera';
import type {Picture} from '../../services/device/files';
import {useLongShots} from './use-long-shots';
import {usePhotoIntake} from './use-photo-intake';

const LEFT_OUT_SHOWN_MS = 10_000;

export type Scanning = ReturnType<typeof useScanning>;

/** What the camera does with a picture in each mode. A receipt that is retaken goes only once the new one opens. */
export function useScanning({
  mode: firstMode = 'single',
  retakes,
}: EntryRoutes['ReceiptCamera'] = {}) {
  const navigation = useAppNavigation();
  const {book, drafts} = useSync();
  const toast = useToast();
  const [mode, setMode] = useState(firstMode);
  const [awaitedId, setAwaitedId] = useState<string>();
  const {busy, error, run, capture, pick} = usePhotoIntake(!!retakes);
  const long = useLongShots();

  // Loaded while the member aims, so that the reading has them.
  useCorrections();
  useRecentEntries();

  const openPile = () => navigation.popTo('Pile');

  const waitFor = async (shots: Picture[]) =>
    setAwaitedId(await drafts.add(book.key, shots, true));

  const takers: Record<CameraMode, (shot: Picture) => Promise<void>> = {
    single: shot => waitFor([shot]),
    pile: async shot => void (await drafts.add(book.key, [shot])),
    long: async shot =>
      long.shots.length + 1 < LIMITS.shotsPerReceipt
        ? long.add(shot)
        : waitFor([...long.takeAll(), shot]),
  };

  return {
    mode,
    setMode,
    isRetake: !!retakes,
    busy,
    error,
    awaitedId,
    shots: long.shots,
    undoShot: long.undo,
    finishLong: () => run(() => waitFor(long.takeAll())),
    openPile,
    capture: (shutter: Shutter | null) => capture(shutter, takers[mode]),

    pick: () =>
      pick((entryIds, leftOut) => {
        if (leftOut) {
          toast({
            status: 'warning',
            message: leftOut,
            shownMs: LEFT_OUT_SHOWN_MS,
          });
        }
        return entryIds.length > 1 || mode === 'pile'
          ? openPile()
          : setAwaitedId(entryIds[0]);
      }),

    review(entryId: string) {
      if (retakes) {
        void drafts.discard(retakes);
      }
      navigation.replace('ReceiptReview', {entryId});
    },

    cancel(entryId: string) {
      void drafts.discard(entryId);
      setAwaitedId(undefined);
    },
  };
}
