import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useBook} from '../../../context/book.context';
import {useToast} from '../../../context/toast.context';
import {useErrorText} from '../../../hooks/use-error-text';
import {useChangeProfile} from '../../../hooks/use-profile';
import {SharingConsentModal} from '../sharing-consent.modal';
import {SwitchRow} from '../../../components/switch-row';

/** Turning sharing on asks for consent first. Turning it off takes effect at once. */
export function SharingRow() {
  const {t} = useTranslation();
  const {reviewSharing} = useBook().profile;
  const change = useChangeProfile();
  const toast = useToast();
  const errorText = useErrorText();
  const [asking, setAsking] = useState(false);

  const stop = () =>
    change.mutate(
      {reviewSharing: false},
      {onError: error => toast({status: 'danger', message: errorText(error)})},
    );

  return (
    <>
      <SwitchRow
        icon="chatbubbles-outline"
        tone="success"
        title={t('settings.sharing.title')}
        note={t('settings.sharing.note')}
        on={reviewSharing}
        onChange={on => (on ? setAsking(true) : stop())}
      />
      {asking && <SharingConsentModal onClose={() => setAsking(false)} />}
    </>
  );
}
