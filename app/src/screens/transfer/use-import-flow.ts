import {
  proposeMappings,
  type CategoryMapping,
} from '@tsumoreshi/core/csv/category-mapping';
import {useEffect, useRef, useState} from 'react';
import {v4 as uuid} from 'uuid';
import {useServices} from '../../context/services.context';
import {useSync} from '../../context/sync.context';
import {
  previewImport,
  sendImport,
  type ImportJob,
} from '../../sync/transfer/import-book';

type Step =
  | {name: 'choosing'; error?: unknown}
  | {name: 'reading'; fileName: string}
  | {name: 'preview' | 'done'; job: ImportJob}
  | {name: 'sending'; job: ImportJob; arrived: number}
  | {name: 'interrupted'; job: ImportJob; arrived: number; error: unknown};

export function useImportFlow() {
  const {documents} = useServices();
  const {api, refresh} = useSync().book;
  const [step, setStep] = useState<Step>({name: 'choosing'});
  // Set while a file is being picked, read or sent, so that a double tap starts nothing twice.
  const running = useRef<AbortController | null>(null);

  useEffect(() => () => running.current?.abort(), []);

  async function alone(work: (signal: AbortSignal) => Promise<void>) {
    if (!running.current) {
      running.current = new AbortController();
      await work(running.current.signal);
      running.current = null;
    }
  }

  const choose = () =>
    alone(async () => {
      try {
        const document = await documents.pickCsv();
        if (document) {
          const fileName = document.name;
          setStep({name: 'reading', fileName});
          const plan = await previewImport(api, document);
          // Afresh, so that no category is proposed which another phone has just made.
          const book = await api.listCategories();
          const mappings = proposeMappings(plan.categories, book, uuid);
          setStep({
            name: 'preview',
            job: {id: uuid(), fileName, plan, mappings},
          });
        }
      } catch (error) {
        setStep({name: 'choosing', error});
      }
    });

  const send = (job: ImportJob, arrived = 0) =>
    alone(async signal => {
      const onProgress = (count: number) => {
        arrived = count;
        setStep({name: 'sending', job, arrived});
      };
      onProgress(arrived);
      const error = await sendImport(api, job, {
        onProgress,
        arrived,
        signal,
      }).catch((thrown: unknown) => thrown);
      setStep(
        arrived === job.plan.drafts.length
          ? {name: 'done', job}
          : {name: 'interrupted', job, arrived, error},
      );
      refresh().catch(() => {});
    });

  return {
    step,
    choose,
    send,
    remap: (job: ImportJob, mappings: CategoryMapping[]) =>
      setStep({name: 'preview', job: {...job, mappings}}),
    stop: () => running.current?.abort(),
    startOver: () => setStep({name: 'choosing'}),
  };
}
