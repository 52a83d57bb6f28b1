import type {Day} from '@tsumoreshi/core/dates';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {IconButton} from '../../../components/button';
import {IconTile} from '../../../components/icon';
import {Overlay} from '../../../components/overlay';
import {useAppNavigation} from '../../../navigations/stack';
import {SHADOWS} from '../../../utils/palette';

/**
 * The disc that fans out into the two ways to add an entry. It stands above the list, since
 * wherever it floated it would cover an amount. A manual entry starts on `date`, if given.
 */
export function AddMenu({date}: {date?: Day}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [open, setOpen] = useState(false);
  const disc = useRef<View>(null);
  const [top, setTop] = useState(0);
  const close = () => setOpen(false);
  const ways = [
    {
      icon: 'camera',
      label: t('common.scanReceipt'),
      start: () => navigation.navigate('ReceiptCamera'),
    },
    {
      icon: 'create-outline',
      label: t('common.manualEntry'),
      start: () => navigation.navigate('ManualEntry', {date}),
    },
  ] as const;

  function fanOut() {
    disc.current?.measure((_x, _y, _width, _height, _left, pageY) =>
      setTop(pageY),
    );
    setOpen(true);
  }

  return (
    <>
      <View ref={disc} collapsable={false}>
        <IconButton
          icon="add"
          tone="white"
          label={t('history.add')}
          className="bg-accent"
          onPress={fanOut}
        />
      </View>
      {open && (
        <Overlay
          label={t('history.add')}
          onDismiss={close}
          className="justify-start">
          <View
            pointerEvents="box-none"
            style={{top}}
            className="absolute w-full max-w-phone items-end gap-3 px-4">
            <IconButton
              icon="close"
              label={t('common.close')}
              tone="white"
              className="bg-accent"
              onPress={close}
            />
            {ways.map(({icon, label, start}) => (
              <Pressable
                key={label}
                role="button"
                aria-label={label}
                style={SHADOWS.floating}
                onPress={() => {
                  close();
                  start();
                }}
                className="min-h-14 flex-row items-center gap-3 rounded-full border border-edge bg-card pl-5 pr-[9px] active:opacity-80">
                <AppText variant="strong">{label}</AppText>
                <IconTile round name={icon} />
              </Pressable>
            ))}
          </View>
        </Overlay>
      )}
    </>
  );
}
