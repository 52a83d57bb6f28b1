import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/button';
import {useToday} from '../../../hooks/use-today';
import {useAppNavigation} from '../../../navigations/stack';
import type {ImportJob} from '../../../sync/transfer/preview-import';
import {UndoImportModal} from '../undo-import.modal';
import {HeroCard} from './hero-card';
import {ImportPage} from './import-page';
import {PlanFigures} from './plan-figures';

interface Props {
  job: ImportJob;
  onLeave: () => void;
}

export function DoneStep({job, onLeave}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const newest = job.plan.range?.to ?? today;
  const [undoing, setUndoing] = useState(false);
  return (
    <ImportPage
      footer={
        <>
          <Button
            label={t('transfer.import.openHistory')}
            onPress={() =>
              navigation.popTo('Tabs', {
                screen: 'History',
                params: {day: newest < today ? newest : today},
              })
            }
          />
          <Button
            small
            variant="quiet"
            label={t('transfer.import.next')}
            onPress={onLeave}
          />
        </>
      }>
      <HeroCard
        icon="checkmark-circle-outline"
        tone="success"
        title={t('transfer.import.done')}
        message={job.fileName}>
        <PlanFigures plan={job.plan} />
      </HeroCard>
      <Button
        small
        variant="quietDanger"
        icon="arrow-undo-outline"
        label={t('transfer.import.undo.action')}
        onPress={() => setUndoing(true)}
      />
      {undoing && (
        <UndoImportModal
          target={job}
          onUndone={onLeave}
          onClose={() => setUndoing(false)}
        />
      )}
    </ImportPage>
  );
}
