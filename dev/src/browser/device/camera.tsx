import type {
  Camera,
  CameraAccess,
  Shutter,
  ViewfinderProps,
} from '@tsumoreshi/app/src/services/device/camera';
import {useImperativeHandle, useMemo, useRef, type Ref} from 'react';
import {changeControls, readControls, useControl} from '../controls';
import {photographReceipt} from '../samples/receipt-photo';
import {SAMPLES} from '../samples/receipts';
import {useToday} from './clock';
import {Lens} from './lens';
import {toPicture} from './picture';
import type {FrameSource} from './still';

// The browser asks its own question when the webcam starts.
async function request() {
  if (readControls().camera === 'undecided') {
    changeControls({camera: 'granted'});
  }
}

function holdNextPhoto() {
  const {receipt} = readControls();
  const photo = (receipt?.photo ?? 0) + 1;
  changeControls({
    receipt:
      receipt && photo < SAMPLES[receipt.name].photos.length
        ? {...receipt, photo}
        : null,
  });
}

function useAccess(): CameraAccess {
  const state = useControl('camera');
  return {status: state === 'broken' ? 'granted' : state, request};
}

function Viewfinder({ref, ...props}: ViewfinderProps & {ref: Ref<Shutter>}) {
  const lens = useRef<FrameSource>(null);
  const receipt = useControl('receipt');
  const day = useToday();
  const scenes = useMemo(
    () => ({
      held: receipt && (() => photographReceipt({day, ...receipt})),
      fallback: () => photographReceipt({day, name: 'supermarket'}),
    }),
    [receipt, day],
  );

  useImperativeHandle(ref, () => ({
    async capture() {
      const frame = await lens.current?.grab();
      if (!frame) {
        throw new Error('The webcam has not started.');
      }
      holdNextPhoto();
      return toPicture(frame);
    },
  }));

  return <Lens ref={lens} {...scenes} {...props} />;
}

export const camera: Camera = {useAccess, Viewfinder};
