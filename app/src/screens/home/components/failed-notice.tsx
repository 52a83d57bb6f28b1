import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/card';
import {Notice} from '../../../components/notice';
import {useUnsent} from '../../../hooks/use-unsent';
import {useAppNavigation} from '../../../navigations/stack';

/** Points to the unsent changes that wait for the member. */
export function FailedNotice() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {failed, offered} = useUnsent();
  const onPress = () => navigation.navigate('Unsent');
  return (
    <>
      {offered.length > 0 && (
        <Card>
          <Notice
            status="warning"
            message={t('unsent.restore.notice', {count: offered.length})}
            action={{label: t('unsent.restore.review'), onPress}}
          />
        </Card>
      )}
      {failed.length > 0 && (
        <Card>
          <Notice
            status="danger"
            message={t('home.failed', {count: failed.length})}
            action={{label: t('home.seeWhy'), onPress}}
          />
        </Card>
      )}
    </>
  );
}
