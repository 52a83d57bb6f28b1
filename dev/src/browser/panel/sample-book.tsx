import {useState} from 'react';
import {requestSampleBook} from '../dev-api';
import {KEYCHAIN_KEY} from '../stored-state';
import {BUTTON, Section} from './parts';

const OUTCOMES = {
  idle: '',
  filling: 'Filling the book…',
  filled: 'Done. Look at Home, and at History’s graph.',
  known: 'This book has them already.',
  signedOut: 'Sign in to the app first.',
  failed:
    'That failed. Check that the app is signed in and online, and try again.',
};

type Outcome = keyof typeof OUTCOMES;

async function fillBook(): Promise<Outcome> {
  const secret = localStorage.getItem(KEYCHAIN_KEY);
  if (!secret) {
    return 'signedOut';
  }
  const {filled} = await requestSampleBook(JSON.parse(secret).accessToken);
  // As if it had come to the foreground, so that it asks for the changes at once.
  document
    .querySelector('iframe')
    ?.contentDocument?.dispatchEvent(
      new Event('visibilitychange', {bubbles: true}),
    );
  return filled ? 'filled' : 'known';
}

export function SampleBook() {
  const [outcome, setOutcome] = useState<Outcome>('idle');
  return (
    <Section
      title="A full book"
      note="An invented household, with budgets, rent, trips, medical costs and rising prices. It earns no points.">
      <button
        className={BUTTON}
        disabled={outcome === 'filling'}
        onClick={() => {
          setOutcome('filling');
          fillBook().then(setOutcome, () => setOutcome('failed'));
        }}>
        Fill the book with three years
      </button>
      <p aria-live="polite" className="mt-2 text-xs text-muted empty:mt-0">
        {OUTCOMES[outcome]}
      </p>
    </Section>
  );
}
