import {FileFault} from '@tsumoreshi/core/csv/faults';
import {LIMITS} from '@tsumoreshi/core/limits';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/button';
import {ErrorNotice, Notice} from '../../../components/notice';
import {GroupRow, RowGroup} from '../../../components/row-group';
import {HeroCard} from './hero-card';
import {ImportPage} from './import-page';
import {PastImports} from './past-imports';

const SOURCES = [
  ['zaim', 'wallet-outline'],
  ['moneyForward', 'trending-up-outline'],
  ['tsumoreshi', 'receipt-outline'],
] as const;

interface Props {
  error: unknown;
  onChoose: () => void;
}

export function ChooseStep({error, onChoose}: Props) {
  const {t} = useTranslation();
  return (
    <ImportPage
      footer={
        <Button
          icon="folder-open-outline"
          label={t('transfer.import.choose')}
          onPress={onChoose}
        />
      }>
      {error instanceof FileFault ? (
        <Notice
          status="danger"
          message={t(`transfer.import.faults.${error.code}`, {
            row: error.place.row ?? '',
            column: error.place.column ?? '',
            value: error.place.value ?? '',
            megabytes: LIMITS.importBytes / 2 ** 20,
            rows: LIMITS.importRows,
          })}
        />
      ) : (
        <ErrorNotice error={error} />
      )}
      <HeroCard
        icon="download-outline"
        title={t('transfer.import.lead')}
        message={t('transfer.import.about')}
      />
      <PastImports />
      <RowGroup title={t('transfer.import.where')}>
        {SOURCES.map(([format, icon]) => (
          <GroupRow
            key={format}
            icon={icon}
            title={t(`transfer.import.formats.${format}`)}
            note={t(`transfer.import.sources.${format}`)}
          />
        ))}
      </RowGroup>
    </ImportPage>
  );
}
