import {LIMITS} from '@tsumoreshi/core/limits';
import {isPhotoTooLarge} from '@tsumoreshi/core/photo-size';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/services.context';
import {useSync} from '../../context/sync.context';
import {useErrorText} from '../../hooks/use-error-text';
import type {Shutter} from '../../services/device/camera';
import type {Picture} from '../../services/device/files';
import {LocalFault} from '../../utils/local-fault';

/**
 * Gets pictures from the camera or the gallery, one job at a time, and passes on those that the pile can take.
 * It says why any other was left out, and keeps nothing of it. A retake needs no room.
 */
export function usePhotoIntake(isRetake: boolean) {
  const {t} = useTranslation();
  const {files, gallery} = useServices();
  const {book, drafts} = useSync();
  const errorText = useErrorText();
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState('');
  const running = useRef(false);
  const isOpen = useRef(true);
  const full = t('pile.full', {most: LIMITS.drafts});
  const room = () => (isRetake ? 1 : LIMITS.drafts - drafts.pile.get().length);

  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  async function run(job: () => Promise<void>) {
    if (running.current) {
      return;
    }
    if (room() <= 0) {
      return setError(full);
    }
    running.current = true;
    setBusy(true);
    setError('');
    await job().catch(fault => setError(errorText(fault)));
    running.current = false;
    setBusy(false);
  }

  /** Its entry id, or why it was left out. */
  async function add(picture: Picture | null, isAlone: boolean) {
    try {
      if (!picture) {
        throw new LocalFault('photo_unreadable');
      }
      if (room() > 0 && !isPhotoTooLarge(picture)) {
        return {entryId: await drafts.add(book.key, [picture], isAlone)};
      }
      await files.release(picture.uri);
      return {
        reason:
          room() > 0 ? errorText(new LocalFault('photo_too_large')) : full,
      };
    } catch (fault) {
      return {reason: errorText(fault)};
    }
  }

  return {
    busy,
    error,
    run,

    capture: (
      shutter: Shutter | null,
      take: (shot: Picture) => Promise<void>,
    ) =>
      run(async () => {
        const shot = await shutter?.capture().catch(() => null);
        if (!shot) {
          return setError(t('entry.camera.notTaken'));
        }
        await (isOpen.current ? take(shot) : files.release(shot.uri));
      }),

    /** `onAdded` also gets the words for any that were left out. */
    pick: (onAdded: (entryIds: string[], leftOut: string | null) => void) =>
      run(async () => {
        const pictures = await gallery.pick(room()).catch(() => [null]);
        const results = [];
        for (const picture of pictures) {
          results.push(await add(picture, pictures.length === 1));
        }
        const entryIds = results.flatMap(({entryId}) => entryId ?? []);
        const reasons = results.flatMap(({reason}) => reason ?? []);
        const why = [...new Set(reasons)].join(' ');
        if (entryIds.length === 0 || !isOpen.current) {
          return setError(why);
        }
        const count = reasons.length;
        onAdded(entryIds, count > 0 ? t('pile.leftOut', {count, why}) : null);
      }),
  };
}
