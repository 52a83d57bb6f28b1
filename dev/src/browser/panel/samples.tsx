import {useCallback} from 'react';
import type {PanelState} from '../../preview/panel-routes';
import {copyScaled} from '../canvas';
import {changeControls, useControl} from '../controls';
import {useToday} from '../device/clock';
import {Still} from '../device/still';
import {photographReceipt} from '../samples/receipt-photo';
import {SAMPLES, type SampleName} from '../samples/receipts';
import {Section} from './parts';

const TILE =
  'overflow-hidden rounded-card border-2 border-transparent bg-raised text-left hover:border-outline aria-pressed:border-accent aria-pressed:bg-accent aria-pressed:text-white';

function Caption({
  title,
  note,
  held,
}: {
  title: string;
  note: string;
  held: boolean;
}) {
  return (
    <span className="block py-1.5 pl-1.5 pr-0.5">
      <span className="block font-heavy text-[11px]">{title}</span>
      <span className={`block text-[11px] ${held ? '' : 'text-muted'}`}>
        {note}
      </span>
    </span>
  );
}

function SampleReceipt({name}: {name: SampleName}) {
  const day = useToday();
  const scene = useCallback(
    async () => copyScaled(await photographReceipt({name, day}), 0.25).canvas,
    [name, day],
  );
  const held = useControl('receipt')?.name === name;
  const {title, note} = SAMPLES[name];
  return (
    <button
      aria-pressed={held}
      className={`${TILE} flex flex-col`}
      onClick={() => changeControls({receipt: held ? null : {name}})}>
      <Still scene={scene} className="h-24 w-full object-cover object-top" />
      <Caption title={title} note={note} held={held} />
    </button>
  );
}

export function SampleReceipts() {
  return (
    <Section
      title="Sample receipts"
      note="Choose one, and the app's camera or gallery gets it next. Shoot the pile as Several, and the 60 lines as Long receipt. With none chosen, they use your webcam and your files.">
      <div className="grid grid-cols-2 gap-1.5 lg:grid-cols-3">
        {(Object.keys(SAMPLES) as SampleName[]).map(name => (
          <SampleReceipt key={name} name={name} />
        ))}
      </div>
    </Section>
  );
}

export function SampleBarcodes({products}: Pick<PanelState, 'products'>) {
  const chosen = useControl('barcode');
  return (
    <Section
      title="Sample barcodes"
      note="Choose one to hold it in front of a line's barcode scanner.">
      <div className="grid grid-cols-2 gap-1.5">
        {products.map(({barcode, name}) => {
          const held = barcode === chosen;
          return (
            <button
              key={barcode}
              aria-pressed={held}
              className={TILE}
              onClick={() => changeControls({barcode: held ? null : barcode})}>
              <Caption
                title={name ?? 'Unknown product'}
                note={barcode}
                held={held}
              />
            </button>
          );
        })}
      </div>
    </Section>
  );
}
