import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/card';
import {Notice} from '../../../components/notice';
import {useUnsent} from '../../../hooks/use-unsent';
import {useAppNavigation} from '../../../navigations/stack';

export function FailedNotice() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const count = useUnsent().failed.length;
  return (
    count > 0 && (
      <Card>
        <Notice
          status="danger"
          message={t('home.failed', {count})}
          action={{
            label: t('home.seeWhy'),
            onPress: () => navigation.navigate('Unsent'),
          }}
        />
      </Card>
    )
  );
}
