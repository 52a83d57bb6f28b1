import {useState} from 'react';
import {useControl} from '../controls';
import {Panel} from './panel';

const Phone = (frame: {title: string; src: string}) => (
  <iframe
    {...frame}
    allow="camera"
    className="size-full shrink-0 md:box-content md:h-[min(844px,100%-20px)] md:w-[390px] md:rounded-[32px] md:border-[10px] md:border-black md:shadow-[0_16px_48px_#0f172a40]"
  />
);

/** The phones beside the panel. In a narrow window the panel is a drawer that takes its own room below the app. */
export function Workbench() {
  const [open, setOpen] = useState(false);
  const phones = useControl('phones');
  return (
    <div className="flex size-full flex-col font-sans text-ink md:flex-row md:justify-center">
      <main className="flex min-h-0 flex-1 max-md:overflow-x-auto md:flex-none md:items-center md:gap-4 md:py-3 md:pl-5">
        <Phone title="Tsumoreshi" src="/app" />
        {phones === 'two' && <Phone title="Second phone" src="/app?phone=2" />}
      </main>
      <aside
        aria-label="Dev panel"
        className={`flex min-w-0 flex-col md:h-auto md:max-w-[920px] md:flex-1 ${open ? 'h-[45%]' : ''}`}>
        <button
          aria-expanded={open}
          className="h-8 shrink-0 bg-ink font-heavy text-xs text-page md:hidden"
          onClick={() => setOpen(!open)}>
          {open ? '▼ Hide the dev panel' : '▲ Dev panel: mail, cards, samples'}
        </button>
        <div
          className={`overflow-y-auto p-3 md:block md:p-5 ${open ? '' : 'hidden'}`}>
          <Panel />
        </div>
      </aside>
    </div>
  );
}
