import {FileFault} from '@tsumoreshi/core/csv/faults';
import {FORMAT_NAMES} from '@tsumoreshi/core/csv/formats';
import {LIMITS} from '@tsumoreshi/core/limits';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/button';
import {ErrorNotice, Notice} from '../../../components/notice';
import {GroupRow, RowGroup} from '../../../components/row-group';
import {useLanguage} from '../../../context/language.context';
import {HeroCard} from './hero-card';
import {ImportPage} from './import-page';
import {PastImports} from './past-imports';

const SOURCES = [
  ['payPay', 'qr-code-outline'],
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
  const language = useLanguage();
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
            app: error.place.format
              ? FORMAT_NAMES[error.place.format][language]
              : '',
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
        <GroupRow
          icon="card-outline"
          title={t('transfer.import.cards')}
          note={t('transfer.import.sources.cards')}
        />
        {SOURCES.map(([format, icon]) => (
          <GroupRow
            key={format}
            icon={icon}
            title={FORMAT_NAMES[format][language]}
            note={t(`transfer.import.sources.${format}`)}
          />
        ))}
      </RowGroup>
    </ImportPage>
  );
}
