import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import licences from '../../assets/licences.json';
import {AppText} from '../../components/app-text';
import {Icon} from '../../components/icon';
import {RowGroup} from '../../components/row-group';
import {Sheet} from '../../components/sheet';

function Licence({name, licence, text}: (typeof licences)[number]) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="min-h-14 flex-row items-center gap-3 px-3 py-2 active:opacity-60">
        <View className="flex-1">
          <AppText variant="row">{name}</AppText>
          <AppText variant="note" tone="muted">
            {licence}
          </AppText>
        </View>
        <Icon
          name={open ? 'chevron-up' : 'chevron-down'}
          tone="muted"
          size={18}
        />
      </Pressable>
      {open && (
        <AppText selectable variant="note" className="px-3 pb-4">
          {text}
        </AppText>
      )}
    </>
  );
}

/** Metro loads this module, and the texts with it, when the sheet is first rendered. */
export function LicencesModal({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  return (
    <Sheet
      icon="document-text-outline"
      title={t('account.about.licences')}
      onClose={onClose}>
      <RowGroup>
        {licences.map(each => (
          <Licence key={each.name} {...each} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
