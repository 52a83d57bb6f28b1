import type {ReactNode} from 'react';
import {createRoot} from 'react-dom/client';

/** Covers the app with something that the phone itself would show. Null if it is closed. */
export function showSystemSheet<Result>(
  title: string,
  content: (finish: (result: Result) => void) => ReactNode,
): Promise<Result | null> {
  const dialog = Object.assign(document.createElement('dialog'), {
    ariaLabel: title,
    className:
      'mb-0 flex h-[96%] max-h-none w-full max-w-phone flex-col rounded-t-card bg-card font-sans text-ink backdrop:bg-[#0008]',
  });
  document.body.append(dialog);
  const root = createRoot(dialog);
  return new Promise<Result | null>(finish => {
    dialog.onclose = () => finish(null);
    root.render(
      <>
        <header className="flex items-center border-b border-rule bg-raised pl-4">
          <h1 className="flex-1 truncate text-sm">{title}</h1>
          <button
            className="h-12 px-4 font-heavy text-link"
            onClick={() => finish(null)}>
            Close
          </button>
        </header>
        {content(finish)}
      </>,
    );
    dialog.showModal();
  }).finally(() => {
    root.unmount();
    dialog.remove();
  });
}
