import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/app-text';
import {Button} from '../../components/button';
import {Notice} from '../../components/notice';
import {GroupRow, RowGroup} from '../../components/row-group';
import {useSession} from '../../context/session.context';
import {useErrorText} from '../../hooks/use-error-text';
import {Refusal, Unreachable} from '../../middleware/backend-errors';
import {AboutButton} from '../about/components/about-button';
import {BrandPage} from './components/brand-page';
import {useProgrammeName} from './use-programme-name';

const PROMISES = [
  {name: 'read', icon: 'scan-outline', tone: 'link'},
  {name: 'earn', icon: 'ribbon-outline', tone: 'warning'},
  {name: 'keep', icon: 'cloud-done-outline', tone: 'success'},
] as const;

export function WelcomeScreen() {
  const {t} = useTranslation();
  const session = useSession();
  const errorText = useErrorText();
  const programme = useProgrammeName();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  async function signIn() {
    setBusy(true);
    setFailure(null);
    try {
      await session.signIn();
    } catch (error) {
      const fromServer =
        error instanceof Refusal || error instanceof Unreachable;
      setFailure(fromServer ? errorText(error) : t('account.welcome.failed'));
    } finally {
      setBusy(false);
    }
  }

  const footer = (
    <>
      {failure !== null && <Notice status="danger" message={failure} />}
      {failure === null && session.expired && (
        <Notice message={t('errors.codes.session_ended')} />
      )}
      <AppText variant="note" tone="muted" className="text-center">
        {programme
          ? t('account.welcome.membershipOf', {programme})
          : t('account.welcome.membership')}
      </AppText>
      <Button
        icon={failure ? 'refresh' : 'log-in-outline'}
        label={t(failure ? 'common.retry' : 'account.welcome.signIn')}
        busy={busy}
        onPress={signIn}
      />
    </>
  );

  return (
    <BrandPage footer={footer}>
      <RowGroup>
        {PROMISES.map(({name, icon, tone}) => (
          <GroupRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`account.welcome.${name}.title`)}
            note={t(`account.welcome.${name}.note`)}
          />
        ))}
      </RowGroup>
      <AboutButton />
    </BrandPage>
  );
}
