import type {Household} from '@tsumoreshi/core/api/households';
import {LIMITS} from '@tsumoreshi/core/limits';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/button';
import {Card} from '../../components/card';
import {EmptyState} from '../../components/empty-state';
import {PullToRefresh} from '../../components/pull-to-refresh';
import {GroupRow, RowGroup} from '../../components/row-group';
import {Screen} from '../../components/screen';
import {useSync} from '../../context/sync.context';
import {EndingNotice} from './components/ending-notice';
import {Invitations} from './components/invitations';
import {People} from './components/people';
import {JoinModal} from './join.modal';
import {LeaveModal, wayOutOf} from './leave.modal';
import {StartModal} from './start.modal';

function NoHousehold({onChoose}: {onChoose: (way: 'start' | 'join') => void}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'household'});
  return (
    <Card hero>
      <EmptyState
        icon="people-outline"
        title={t('intro.title')}
        message={t('intro.message', {people: LIMITS.householdPeople})}>
        <Button label={t('start.title')} onPress={() => onChoose('start')} />
        <Button
          variant="outline"
          label={t('join.title')}
          onPress={() => onChoose('join')}
        />
      </EmptyState>
    </Card>
  );
}

function InHousehold({household}: {household: Household}) {
  const {t} = useTranslation();
  const [leaving, setLeaving] = useState(false);
  const {way, icon} = wayOutOf(household);
  return (
    <>
      <People household={household} />
      <Invitations household={household} />
      <RowGroup>
        <GroupRow
          icon={icon}
          tone="danger"
          title={t(`household.${way}.title`)}
          onPress={() => setLeaving(true)}
        />
      </RowGroup>
      {leaving && (
        <LeaveModal
          key={way}
          household={household}
          onClose={() => setLeaving(false)}
        />
      )}
    </>
  );
}

export function HouseholdScreen() {
  const {t} = useTranslation();
  const {household} = useSync();
  const [entering, setEntering] = useState<'start' | 'join' | null>(null);
  const close = () => setEntering(null);
  return (
    <Screen
      back
      book={false}
      title={t('household.title')}
      refreshControl={<PullToRefresh />}>
      <EndingNotice />
      {household ? (
        <InHousehold household={household} />
      ) : (
        <NoHousehold onChoose={setEntering} />
      )}
      {entering === 'start' && <StartModal onClose={close} />}
      {entering === 'join' && <JoinModal onClose={close} />}
    </Screen>
  );
}
