import {isPhotoTooLarge} from '@tsumoreshi/core/photo-size';
import {draftFromReading} from '@tsumoreshi/core/receipt/draft';
import {readReceipt} from '@tsumoreshi/core/receipt/read-receipt';
import type {Reading} from '@tsumoreshi/core/receipt/reading';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {useBook} from '../../context/book.context';
import {useServices} from '../../context/services.context';
import {useSync} from '../../context/sync.context';
import {useCorrections} from '../../hooks/use-corrections';
import {useErrorText} from '../../hooks/use-error-text';
import {useToday} from '../../hooks/use-today';
import type {Shutter} from '../../services/device/camera';
import type {Picture} from '../../services/device/files';
import {LocalFault} from '../../utils/local-fault';
import {useDraft} from './use-draft';
import {useKnownShops} from './use-known-shops';

type Step =
  | {name: 'aiming'; error?: string}
  | {name: 'taking'}
  | {name: 'reading'; uri: string; share?: number}
  | {name: 'unread'; uri: string};

const isBlank = ({lines, date, totalYen}: Reading) =>
  lines.length === 0 && date === null && totalYen === null;

/** Takes a photo to a saved draft. Nothing is kept of one that is refused, cancelled or retaken. */
export function useReceiptReading(onDraft: () => void) {
  const {t} = useTranslation();
  const {crashReporter, files, gallery, textRecognition} = useServices();
  const {accountKey} = useSync();
  const {categories} = useBook();
  const {replace} = useDraft();
  const errorText = useErrorText();
  const today = useToday();
  const [step, setStep] = useState<Step>({name: 'aiming'});
  /** The work under way. Recognition cannot be stopped, so cancelling only disowns it. */
  const running = useRef<object | null>(null);

  // They may arrive while the photo is being read.
  const corrections = useCorrections();
  const shops = useKnownShops();
  const known = useRef({corrections, shops});
  useEffect(() => {
    known.current = {corrections, shops};
  }, [corrections, shops]);

  useEffect(
    () => () => {
      running.current = null;
    },
    [],
  );

  function aim(error?: string) {
    running.current = null;
    setStep({name: 'aiming', error});
  }

  function run(work: (isWanted: () => boolean) => Promise<void>) {
    if (running.current) {
      return;
    }
    const own = (running.current = {});
    const isWanted = () => running.current === own;
    work(isWanted).catch(error => isWanted() && aim(errorText(error)));
  }

  async function keep(uri: string, reading: Reading, isWanted: () => boolean) {
    const entryId = uuid();
    const photoName = `${accountKey}-${entryId}.jpg`;
    const read = draftFromReading(reading, {
      ...known.current,
      categories,
      newId: uuid,
    });
    await files.keep(uri, photoName);
    if (!isWanted()) {
      return files.remove(photoName);
    }
    replace({...read, entryId, photoName, memo: ''});
    onDraft();
  }

  async function recognise(uri: string, isWanted: () => boolean) {
    setStep({name: 'reading', uri});
    const text = await textRecognition
      .recognise(
        uri,
        share => isWanted() && setStep({name: 'reading', uri, share}),
      )
      .catch((error: Error) => {
        // The receipt can still be typed in.
        crashReporter.report(error);
        return [];
      });
    if (!isWanted()) {
      return;
    }
    const reading = readReceipt(text, today);
    if (!isBlank(reading)) {
      return keep(uri, reading, isWanted);
    }
    running.current = null;
    setStep({name: 'unread', uri});
  }

  const readFrom = (take: () => Promise<Picture | null>, failure: string) =>
    run(async isWanted => {
      setStep({name: 'taking'});
      const picture = await take().catch(() => aim(failure));
      if (!isWanted()) {
        return;
      }
      if (!picture) {
        return aim();
      }
      return isPhotoTooLarge(picture)
        ? aim(errorText(new LocalFault('photo_too_large')))
        : recognise(picture.uri, isWanted);
    });

  return {
    step,
    capture: (shutter: Shutter | null) =>
      shutter && readFrom(() => shutter.capture(), t('entry.camera.notTaken')),
    pick: () =>
      readFrom(
        () => gallery.pick(),
        errorText(new LocalFault('photo_unreadable')),
      ),
    typeByHand: (uri: string) =>
      run(isWanted => keep(uri, readReceipt([], today), isWanted)),
    cancel: () => aim(),
  };
}
