import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/button';
import {Sheet} from '../../../components/sheet';
import {AboutGroup} from './about-group';

/** For the screens from which Settings cannot be reached. */
export function AboutButton() {
  const {t} = useTranslation(undefined, {keyPrefix: 'account.about'});
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        small
        variant="quiet"
        icon="information-circle-outline"
        label={t('open')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          icon="information-circle-outline"
          title={t('title')}
          onClose={() => setOpen(false)}>
          <AboutGroup />
        </Sheet>
      )}
    </>
  );
}
