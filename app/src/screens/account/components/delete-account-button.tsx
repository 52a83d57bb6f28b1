import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/button';
import {ConfirmDeletionModal} from '../confirm-deletion.modal';

/** For a member who cannot get past Card Link, and so has no book to export first. */
export function DeleteAccountButton() {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        small
        variant="quietDanger"
        icon="trash-outline"
        label={t('settings.deleteAccount.title')}
        onPress={() => setOpen(true)}
      />
      {open && <ConfirmDeletionModal onClose={() => setOpen(false)} />}
    </>
  );
}
