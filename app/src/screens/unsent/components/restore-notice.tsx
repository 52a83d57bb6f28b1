import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/card';
import {Notice} from '../../../components/notice';
import {useUnsent} from '../../../hooks/use-unsent';
import {useAppNavigation} from '../../../navigations/stack';

/** Leads to the offer to send back what a restored server lacks, if there is one. */
export function RestoreNotice() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const count = useUnsent().offered.length;
  return (
    count > 0 && (
      <Card>
        <Notice
          status="warning"
          message={t('unsent.restore.notice', {count})}
          action={{
            label: t('unsent.restore.review'),
            onPress: () => navigation.navigate('Unsent'),
          }}
        />
      </Card>
    )
  );
}
