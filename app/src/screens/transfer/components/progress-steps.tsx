import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Button} from '../../../components/button';
import {ErrorNotice} from '../../../components/notice';
import {ProgressBar} from '../../../components/progress-bar';
import {usePalette} from '../../../context/palette.context';
import type {ImportJob} from '../../../sync/transfer/preview-import';
import {HeroCard} from './hero-card';
import {ImportPage} from './import-page';

interface Progress {
  job: ImportJob;
  arrived: number;
}

function Arrived({job, arrived, halted}: Progress & {halted?: boolean}) {
  const {t} = useTranslation();
  const all = job.plan.fileEntries.length;
  const label = t('transfer.import.progress', {arrived, all});
  return (
    <>
      <AppText variant="hero">{`${Math.floor((arrived * 100) / all)}%`}</AppText>
      <ProgressBar
        label={label}
        share={arrived / all}
        fill={halted ? 'amber' : 'accent'}
      />
      <AppText variant="note" tone="muted">
        {label}
      </AppText>
    </>
  );
}

export function ReadingStep({
  fileName,
  onCancel,
}: {
  fileName: string;
  onCancel: () => void;
}) {
  const {t} = useTranslation();
  const {link} = usePalette();
  return (
    <ImportPage>
      <HeroCard
        icon="document-text-outline"
        title={t('transfer.import.reading')}
        message={fileName}>
        <ActivityIndicator aria-hidden size="large" color={link} />
      </HeroCard>
      <Button
        small
        variant="quiet"
        label={t('common.cancel')}
        onPress={onCancel}
      />
    </ImportPage>
  );
}

export function SendingStep({
  onStop,
  ...progress
}: Progress & {onStop: () => void}) {
  const {t} = useTranslation();
  const [stopping, setStopping] = useState(false);
  return (
    <ImportPage>
      <HeroCard
        icon="cloud-upload-outline"
        title={t('transfer.import.sending')}
        message={t('transfer.import.keepOpen')}>
        <Arrived {...progress} />
      </HeroCard>
      {/* Not in the footer, where a double tap on Import would land on it. */}
      <Button
        small
        variant="quiet"
        label={t('transfer.import.stop')}
        busy={stopping}
        onPress={() => {
          setStopping(true);
          onStop();
        }}
      />
    </ImportPage>
  );
}

interface InterruptedProps extends Progress {
  error?: unknown;
  onResume: () => void;
  onLeave: () => void;
}

export function InterruptedStep({
  error,
  onResume,
  onLeave,
  ...progress
}: InterruptedProps) {
  const {t} = useTranslation();
  return (
    <ImportPage
      footer={
        <>
          <Button label={t('transfer.import.resume')} onPress={onResume} />
          <Button
            small
            variant="quiet"
            label={t('transfer.import.later')}
            onPress={onLeave}
          />
        </>
      }>
      <ErrorNotice error={error} />
      <HeroCard
        icon="pause-circle-outline"
        tone="warning"
        title={t('transfer.import.interrupted')}
        message={t('transfer.import.resumable')}>
        <Arrived halted {...progress} />
      </HeroCard>
    </ImportPage>
  );
}
