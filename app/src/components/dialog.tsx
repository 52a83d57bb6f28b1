import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Button} from './button';
import {CentredMessage} from './centred-message';
import {IconTile, type IconName} from './icon';
import {Overlay} from './overlay';
import type {Action} from './status';

export interface Confirmation extends Action {
  danger?: boolean;
  busy?: boolean;
}

type Props = PropsWithChildren<{
  icon: IconName;
  title: string;
  message: string;
  confirm: Confirmation;
  /** Further answers, shown under the main one. */
  alternatives?: readonly Action[];
  cancelLabel?: string;
  onClose: () => void;
}>;

/** A question and its answers. Open for as long as it is mounted. */
export function Dialog({
  icon,
  title,
  message,
  confirm: {danger, ...confirm},
  alternatives = [],
  cancelLabel,
  onClose,
  children,
}: Props) {
  const {t} = useTranslation();
  return (
    <Overlay
      label={title}
      onDismiss={onClose}
      className="justify-center px-5 pb-10">
      <View className="w-full max-w-96 shrink gap-4 rounded-dialog border border-edge bg-card p-5">
        <ScrollView contentContainerClassName="gap-3">
          <View className="items-center">
            <IconTile
              round
              name={icon}
              size={56}
              tone={danger ? 'danger' : 'link'}
            />
          </View>
          <CentredMessage title={title} message={message} />
          {children}
        </ScrollView>
        <View className="gap-1">
          <Button variant={danger ? 'danger' : 'fill'} {...confirm} />
          {alternatives.map(answer => (
            <Button
              key={answer.label}
              variant="outline"
              className="mt-1"
              {...answer}
            />
          ))}
          <Button
            variant="quiet"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onClose}
          />
        </View>
      </View>
    </Overlay>
  );
}
