import {Section} from './parts';
import {JumpToEarningDay} from './surroundings';

const STEPS = [
  'Sign in with any e-mail address. Its code arrives in the mailbox below.',
  'Link one of the accepted test cards.',
  'Choose a sample receipt, then scan it in the app.',
  'Check the lines and register. The result shows your points.',
];

export function FirstSteps() {
  return (
    <Section title="First steps">
      <ol className="flex flex-col gap-2 text-[13px]">
        {STEPS.map((step, i) => (
          <li key={step} className="flex gap-2.5">
            <span className="grid size-5 shrink-0 place-items-center rounded-full bg-accent font-heavy text-[11px] text-white">
              {i + 1}
            </span>
            {step}
          </li>
        ))}
      </ol>
      <JumpToEarningDay />
    </Section>
  );
}
