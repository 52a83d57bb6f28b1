import type {PanelState} from '../../preview/panel-routes';
import {CopyButton, Section} from './parts';

export function Mailbox({mails}: Pick<PanelState, 'mails'>) {
  const code = mails[0]?.code;
  return (
    <Section title="Mailbox">
      <div aria-live="polite">
        {code && (
          <div className="mb-2 flex items-center justify-between rounded-card bg-accent/10 p-3">
            <output
              aria-label="Newest sign-in code"
              className="select-all font-heavy text-2xl tracking-widest">
              {code}
            </output>
            <CopyButton text={code} what="the code" />
          </div>
        )}
      </div>
      {mails.length === 0 && (
        <p className="text-[13px] text-muted">
          No mail yet. Mail to any address lands here.
        </p>
      )}
      <div className="max-h-56 divide-y divide-rule overflow-y-auto text-[13px]">
        {mails.map(({id, to, subject, text}) => (
          <details key={id} className="py-2">
            <summary className="cursor-pointer break-words">
              {subject} <span className="text-xs text-muted">to {to}</span>
            </summary>
            <p className="mt-2 whitespace-pre-wrap break-words text-muted">
              {text}
            </p>
          </details>
        ))}
      </div>
    </Section>
  );
}
