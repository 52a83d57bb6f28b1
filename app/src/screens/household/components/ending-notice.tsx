import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/card';
import {Notice} from '../../../components/notice';
import {useSync} from '../../../context/sync.context';

/** Says that the member is out of their household, and what became of their unsent work, until they have read it. */
export function EndingNotice() {
  const {t} = useTranslation(undefined, {keyPrefix: 'household.ending'});
  const {books, ending} = useSync();
  if (!ending) {
    return null;
  }
  const work = (['kept', 'dropped'] as const)
    .filter(fate => ending[fate] > 0)
    .map(fate => t(fate, {count: ending[fate]}));
  return (
    <Card>
      <Notice
        icon="people-outline"
        message={[t('closed'), t('cleared'), ...work].join('\n')}
        action={{label: t('dismiss'), onPress: books.dismissEnding}}
      />
    </Card>
  );
}
