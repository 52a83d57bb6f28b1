import {
  categoriesToMake,
  type CategoryMapping,
} from '@tsumoreshi/core/csv/category-mapping';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/app-text';
import {Button} from '../../../components/button';
import type {ImportJob} from '../../../sync/transfer/import-book';
import {HeroCard} from './hero-card';
import {ImportPage} from './import-page';
import {MappingList} from './mapping-list';
import {PlanFigures} from './plan-figures';
import {AdjustedRows, SkippedRows, UnreadableRows} from './row-reports';

interface Props {
  job: ImportJob;
  onRemap: (mappings: CategoryMapping[]) => void;
  onChoose: () => void;
  onStart: () => void;
}

export function PreviewStep({job, onRemap, onChoose, onStart}: Props) {
  const {t} = useTranslation();
  const {plan, mappings, fileName} = job;
  const count = plan.drafts.length;
  const made = categoriesToMake(mappings).length;
  const another = {label: t('transfer.import.another'), onPress: onChoose};

  if (count === 0) {
    const allKnown = plan.knownRows > 0 && plan.unreadable.length === 0;
    return (
      <ImportPage footer={<Button icon="folder-open-outline" {...another} />}>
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
  return (
    <ImportPage
      footer={
        <>
          {made > 0 && (
            <AppText variant="note" tone="muted" className="text-center">
              {t('transfer.import.newCategories', {count: made})}
            </AppText>
          )}
          <Button
            icon="download-outline"
            label={t('transfer.import.start', {count})}
            onPress={onStart}
          />
        </>
      }>
      <HeroCard
        icon="document-text-outline"
        title={t('transfer.import.from', {
          app: t(`transfer.import.formats.${plan.format}`),
        })}
        message={fileName}>
        <PlanFigures plan={plan} />
      </HeroCard>
      <UnreadableRows plan={plan} />
      <SkippedRows plan={plan} />
      <AdjustedRows plan={plan} />
      <MappingList mappings={mappings} onChange={onRemap} />
      <AppText variant="note" tone="muted" className="px-1">
        {t('transfer.import.noPoints')}
      </AppText>
      <Button small variant="outline" {...another} />
    </ImportPage>
  );
}
