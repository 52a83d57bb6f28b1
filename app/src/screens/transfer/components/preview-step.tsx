import {categoriesToMake} from '@tsumoreshi/core/csv/category-mapping';
import {FORMAT_NAMES} from '@tsumoreshi/core/csv/formats';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/app-text';
import {Button} from '../../../components/button';
import {Notice} from '../../../components/notice';
import {useLanguage} from '../../../context/language.context';
import {useUnsent} from '../../../hooks/use-unsent';
import type {ImportJob} from '../../../sync/transfer/preview-import';
import {HeroCard} from './hero-card';
import {ImportPage} from './import-page';
import {LeftOutList} from './left-out-list';
import {MappingList} from './mapping-list';
import {PlanFigures} from './plan-figures';
import {AdjustedRows, SkippedRows, UnreadableRows} from './row-reports';

interface Props {
  job: ImportJob;
  onChange: (job: ImportJob) => void;
  onChoose: () => void;
  onStart: () => void;
}

function StartButton({job, onStart}: Pick<Props, 'job' | 'onStart'>) {
  const {t} = useTranslation();
  const count = job.plan.fileEntries.length;
  const made = categoriesToMake(job.mappings).length;
  return (
    <>
      {made > 0 && (
        <AppText variant="note" tone="muted" className="text-center">
          {t('transfer.import.newCategories', {count: made})}
        </AppText>
      )}
      <Button
        icon={count > 0 ? 'download-outline' : 'checkmark-done-outline'}
        label={
          count > 0
            ? t('transfer.import.start', {count})
            : t('transfer.import.confirmTwins')
        }
        onPress={onStart}
      />
    </>
  );
}

export function PreviewStep({job, onChange, onChoose, onStart}: Props) {
  const {t} = useTranslation();
  const language = useLanguage();
  const unsent = useUnsent().count;
  const {plan, offered} = job;
  const hasEntries = plan.fileEntries.length > 0;
  const canStart = hasEntries || plan.leftOut.some(({pair}) => pair);
  const another = {label: t('transfer.import.another'), onPress: onChoose};
  const footer = canStart ? (
    <StartButton job={job} onStart={onStart} />
  ) : (
    <Button icon="folder-open-outline" {...another} />
  );

  if (!hasEntries && offered.leftOut.length === 0) {
    const allKnown = plan.knownRows > 0 && plan.unreadable.length === 0;
    return (
      <ImportPage footer={footer}>
        <HeroCard
          icon={allKnown ? 'checkmark-done-outline' : 'document-outline'}
          title={t('transfer.import.nothingNew')}
          message={t(`transfer.import.${allKnown ? 'allKnown' : 'noneUsable'}`)}
        />
        <UnreadableRows plan={plan} />
        <SkippedRows plan={plan} />
      </ImportPage>
    );
  }
  const app = FORMAT_NAMES[plan.format][language];
  return (
    <ImportPage footer={footer}>
      <HeroCard
        icon="document-text-outline"
        title={
          hasEntries
            ? t('transfer.import.from', {app})
            : t('transfer.import.noNewEntries')
        }
        message={job.fileName}>
        {hasEntries && <PlanFigures plan={plan} />}
      </HeroCard>
      {unsent > 0 && (
        <Notice
          status="warning"
          message={t('transfer.import.unsent', {count: unsent})}
        />
      )}
      <UnreadableRows plan={plan} />
      {(['deleted', 'missing', 'twin'] as const).map(reason => (
        <LeftOutList
          key={reason}
          job={job}
          reason={reason}
          onChange={onChange}
        />
      ))}
      <SkippedRows plan={plan} />
      <AdjustedRows plan={plan} />
      {Boolean(job.setup?.changes.length) && (
        <Notice message={t('transfer.import.takesCategories')} />
      )}
      {hasEntries && (
        <MappingList
          mappings={job.mappings}
          onChange={mappings => onChange({...job, mappings})}
        />
      )}
      <AppText variant="note" tone="muted" className="px-1">
        {t('transfer.import.noPoints')}
      </AppText>
      {canStart && <Button small variant="outline" {...another} />}
    </ImportPage>
  );
}
