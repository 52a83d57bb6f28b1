import {useEffect, useState, type ReactNode} from 'react';

export const BUTTON =
  'min-h-9 rounded-card border border-outline px-3 text-[13px] font-heavy text-link hover:bg-raised';

interface SectionProps {
  title: string;
  note?: string;
  children: ReactNode;
}

export function Section({title, note, children}: SectionProps) {
  return (
    <section
      aria-label={title}
      className="rounded-hero border border-edge bg-card p-4">
      <h2 className="flex items-center gap-2 font-heavy text-[15px]">
        <span className="h-4 w-1 rounded-full bg-accent" />
        {title}
      </h2>
      {note && <p className="mt-1 text-xs text-muted">{note}</p>}
      <div className="mt-3">{children}</div>
    </section>
  );
}

interface ChoicesProps<Value extends string> {
  options: Record<Value, {label: string; note: string}>;
  value: Value;
  onChange: (value: Value) => void;
}

export function Choices<Value extends string>(props: ChoicesProps<Value>) {
  const {options, value, onChange} = props;
  return (
    <>
      <div className="flex flex-wrap gap-1.5">
        {(Object.keys(options) as Value[]).map(option => (
          <button
            key={option}
            aria-pressed={option === value}
            className="min-h-9 rounded-full bg-raised px-3 font-heavy text-[13px] aria-pressed:bg-accent aria-pressed:text-white"
            onClick={() => onChange(option)}>
            {options[option].label}
          </button>
        ))}
      </div>
      <p className="mt-2 text-xs text-muted">{options[value].note}</p>
    </>
  );
}

export function CopyButton({text, what}: {text: string; what: string}) {
  const [copied, setCopied] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setCopied(false), 1500);
    return () => clearTimeout(timer);
  }, [copied]);

  // A page served over plain HTTP to another machine has no clipboard.
  return (
    window.isSecureContext && (
      <button
        aria-label={`Copy ${what}`}
        className={`${BUTTON} w-[74px] shrink-0`}
        onClick={async () => {
          await navigator.clipboard.writeText(text);
          setCopied(true);
        }}>
        {copied ? 'Copied' : 'Copy'}
      </button>
    )
  );
}
