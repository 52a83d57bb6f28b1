import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/notice';
import {GroupRow, RowGroup} from '../../../components/row-group';
import {useLanguage} from '../../../context/language.context';
import {useServices} from '../../../context/services.context';
import {LicencesModal} from '../licences.modal';

const PAGES = [
  {page: 'privacy', icon: 'shield-checkmark-outline'},
  {page: 'contact', icon: 'mail-outline'},
] as const;

/** Needs no member and no navigator, so that Welcome can show it too. */
export function AboutGroup({title}: {title?: string}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'account.about'});
  const {backend, links} = useServices();
  const language = useLanguage();
  const [showingLicences, setShowingLicences] = useState(false);
  const [unopened, setUnopened] = useState<string | null>(null);

  function open(page: string) {
    const address = `${backend.address}/${page}?language=${language}`;
    setUnopened(null);
    links.openInBrowser(address).catch(() => setUnopened(address));
  }

  return (
    <>
      <RowGroup title={title}>
        {PAGES.map(({page, icon}) => (
          <GroupRow
            key={page}
            icon={icon}
            tone="muted"
            title={t(page)}
            note={t('inBrowser')}
            onPress={() => open(page)}
          />
        ))}
        <GroupRow
          icon="document-text-outline"
          tone="muted"
          title={t('licences')}
          onPress={() => setShowingLicences(true)}
        />
      </RowGroup>
      {unopened !== null && (
        <Notice status="danger" message={`${t('unopened')}\n${unopened}`} />
      )}
      {showingLicences && (
        <LicencesModal onClose={() => setShowingLicences(false)} />
      )}
    </>
  );
}
