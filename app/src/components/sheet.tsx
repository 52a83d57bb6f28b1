import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from './app-text';
import {Button, IconButton} from './button';
import type {Confirmation} from './dialog';
import {DiscardDialog} from './discard-guard';
import {IconTile, type IconName} from './icon';
import {ErrorNotice} from './notice';
import {Overlay} from './overlay';

type Props = PropsWithChildren<{
  icon: IconName;
  title: string;
  /** Icon buttons beside Close. */
  actions?: ReactNode;
  /** Stays in view above the content, also while the keyboard is open. */
  pinned?: ReactNode;
  /** Adds Cancel and this button below the content. */
  confirm?: Confirmation;
  /** Why confirming failed. It stays in view beside the buttons. */
  error?: unknown;
  /** Asks before a stray tap or the back button throws away what was typed. */
  unsaved?: boolean;
  onClose: () => void;
}>;

/** A bottom sheet. Open for as long as it is mounted. */
export function Sheet({
  icon,
  title,
  actions,
  pinned,
  confirm,
  error,
  unsaved,
  onClose,
  children,
}: Props) {
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  const [asking, setAsking] = useState(false);
  const dismiss = unsaved ? () => setAsking(true) : onClose;

  return (
    <Overlay label={title} onDismiss={dismiss} className="justify-end">
      <View
        className="w-full max-w-phone shrink rounded-t-sheet bg-card"
        style={{paddingBottom: bottom}}>
        <View className="mt-2.5 h-1 w-10 self-center rounded-full bg-outline/50" />
        <View className="flex-row items-center gap-3 py-2 pl-5 pr-2">
          <IconTile
            round
            name={icon}
            tone={confirm?.danger ? 'danger' : 'link'}
          />
          <AppText
            role="heading"
            aria-level={2}
            variant="heading"
            className="flex-1">
            {title}
          </AppText>
          {actions}
          <IconButton
            icon="close"
            tone="muted"
            label={t('common.close')}
            onPress={dismiss}
          />
        </View>
        {!!pinned && <View className="px-5 pb-1">{pinned}</View>}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-4 px-5 pb-4 pt-2">
          {children}
        </ScrollView>
        {!!error && (
          <View className="px-5 py-1">
            <ErrorNotice error={error} />
          </View>
        )}
        {confirm && (
          <View className="flex-row gap-3 px-5 pb-4 pt-2">
            <Button
              variant="outline"
              label={t('common.cancel')}
              onPress={onClose}
              className="min-w-[32%]"
            />
            <Button
              variant={confirm.danger ? 'danger' : 'fill'}
              label={confirm.label}
              busy={confirm.busy}
              onPress={confirm.onPress}
              className="flex-1"
            />
          </View>
        )}
      </View>
      {asking && (
        <DiscardDialog onDiscard={onClose} onClose={() => setAsking(false)} />
      )}
    </Overlay>
  );
}
