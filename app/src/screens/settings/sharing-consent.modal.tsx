import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/app-text';
import {Loaded} from '../../components/loaded';
import {GroupRow, RowGroup} from '../../components/row-group';
import {Sheet} from '../../components/sheet';
import {usePartners} from '../../hooks/use-partners';
import {useChangeProfile} from '../../hooks/use-profile';

export function SharingConsentModal({onClose}: {onClose: () => void}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'settings.sharing'});
  const partners = usePartners();
  const change = useChangeProfile();
  const agree = {
    label: t('agree'),
    busy: change.isPending,
    onPress: () => change.mutate({reviewSharing: true}, {onSuccess: onClose}),
  };

  // There is nothing to agree to until the recipient can be named.
  return (
    <Sheet
      icon="chatbubbles-outline"
      title={t('title')}
      error={change.error}
      confirm={partners.data && agree}
      onClose={onClose}>
      <Loaded query={partners}>
        {({reviewServiceName}) => (
          <>
            <AppText>{t('intro', {recipient: reviewServiceName})}</AppText>
            <RowGroup title={t('fields')}>
              <GroupRow icon="barcode-outline" title={t('barcode')} />
              <GroupRow icon="pricetag-outline" title={t('name')} />
              <GroupRow
                icon="finger-print"
                title={t('id')}
                note={t('idNote')}
              />
            </RowGroup>
            <AppText variant="note" tone="muted">
              {t('never')}
            </AppText>
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
