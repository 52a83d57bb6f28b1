import type {PanelState} from '../../preview/panel-routes';
import {CopyButton, Section} from './parts';

export function TestCards({cards}: Pick<PanelState, 'cards'>) {
  return (
    <Section title="Test cards" note="A card links to one account at a time.">
      <ul className="flex flex-col gap-2">
        {cards.map(({number, note}) => (
          <li key={number} className="flex items-center justify-between gap-2">
            <div>
              <p className="select-all font-heavy text-sm">
                {number.replace(/\d{4}(?=\d)/g, '$& ')}
              </p>
              <p className="text-xs text-muted">{note}</p>
            </div>
            <CopyButton text={number} what={`card ${number}`} />
          </li>
        ))}
      </ul>
    </Section>
  );
}
