import type {
  Scanner,
  ScannerProps,
} from '@tsumoreshi/app/src/services/device/scanner';
import {normaliseBarcode} from '@tsumoreshi/core/barcode';
import {transfer} from 'comlink';
import {useEffect, useEffectEvent, useMemo, useRef} from 'react';
import {changeControls, readControls, useControl} from '../controls';
import {photographBarcode, photographHint} from '../samples/barcode-photo';
import {vision} from '../vision/client';
import {Lens} from './lens';
import type {FrameSource} from './still';

const FRAME_GAP_MS = 200;

/** Or the next line's scanner would read the same product at once. */
function putDownIfRead(lastRead: string) {
  const {barcode} = readControls();
  if (barcode && normaliseBarcode(barcode) === normaliseBarcode(lastRead)) {
    changeControls({barcode: null});
  }
}

function Viewfinder({onCode, ...props}: ScannerProps) {
  const lens = useRef<FrameSource>(null);
  const barcode = useControl('barcode');
  const held = useMemo(
    () => (barcode ? () => photographBarcode(barcode) : null),
    [barcode],
  );
  const report = useEffectEvent(onCode);

  useEffect(() => {
    let scanning = props.active;
    let lastRead = '';
    async function scan() {
      while (scanning) {
        const frame = await lens.current?.grab();
        const code =
          frame && (await vision().decodeBarcode(transfer(frame, [frame])));
        if (code && scanning) {
          lastRead = code;
          report(code);
        }
        await new Promise(resolve => setTimeout(resolve, FRAME_GAP_MS));
      }
    }
    void scan();
    return () => {
      scanning = false;
      putDownIfRead(lastRead);
    };
  }, [props.active]);

  return <Lens ref={lens} held={held} fallback={photographHint} {...props} />;
}

export const scanner: Scanner = {Viewfinder};
