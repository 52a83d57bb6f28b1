import type {PropsWithChildren} from 'react';
import type {Tone} from '../../../components/app-text';
import {Card} from '../../../components/card';
import {CentredMessage} from '../../../components/centred-message';
import {IconTile, type IconName} from '../../../components/icon';

type Props = PropsWithChildren<{
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}>;

export function HeroCard({icon, tone, title, message, children}: Props) {
  return (
    // Focusable, so that a keyboard can scroll a step that has no control of its own.
    <Card hero tabIndex={0} className="items-center gap-3 p-5">
      <IconTile name={icon} tone={tone} size={56} />
      <CentredMessage title={title} message={message} />
      {children}
    </Card>
  );
}
