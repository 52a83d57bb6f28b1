import {changeControls, useControl} from '../controls';
import {Choices, Section} from './parts';

const PHONES = {
  one: {
    label: 'One',
    note: 'Add a second to try a household, or one account on two phones.',
  },
  two: {
    label: 'Two',
    note: 'Each has its own storage and sign-in. The date, network and camera are the same for both.',
  },
};

export function SecondPhone() {
  return (
    <Section title="Phones">
      <Choices
        options={PHONES}
        value={useControl('phones')}
        onChange={phones => changeControls({phones})}
      />
    </Section>
  );
}
