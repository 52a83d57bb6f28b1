import {useEffect, useRef, useState} from 'react';
import {useLanguage} from '../../context/language.context';
import {useServices} from '../../context/services.context';
import {useSync} from '../../context/sync.context';
import {
  previewImport,
  type ImportJob,
} from '../../sync/transfer/preview-import';
import {sendImport} from '../../sync/transfer/send-import';

type Step =
  | {name: 'choosing'; error?: unknown}
  | {name: 'reading'; fileName: string}
  | {name: 'preview' | 'done'; job: ImportJob}
  | {name: 'sending'; job: ImportJob; arrived: number}
  | {name: 'interrupted'; job: ImportJob; arrived: number; error?: unknown};

export function useImportFlow() {
  const {documents} = useServices();
  const {api, refresh} = useSync().book;
  const language = useLanguage();
  const [step, setStep] = useState<Step>({name: 'choosing'});
  // Set while a file is being picked, read or sent, so that a double tap starts nothing twice.
  const running = useRef<AbortController | null>(null);

  useEffect(() => () => running.current?.abort(), []);

  async function alone(work: (signal: AbortSignal) => Promise<void>) {
    if (!running.current) {
      const controller = new AbortController();
      running.current = controller;
      await work(controller.signal);
      if (running.current === controller) {
        running.current = null;
      }
    }
  }

  const choose = () =>
    alone(async signal => {
      const show = (next: Step) => signal.aborted || setStep(next);
      try {
        const document = await documents.pickCsv();
        if (document) {
          show({name: 'reading', fileName: document.name});
          const job = await previewImport(api, document, language, signal);
          show({name: 'preview', job});
        }
      } catch (error) {
        show({name: 'choosing', error});
      }
    });

  const send = (job: ImportJob, arrived = 0) =>
    alone(async signal => {
      const onProgress = (count: number) => {
        arrived = count;
        setStep({name: 'sending', job, arrived});
      };
      onProgress(arrived);
      try {
        const isDone = await sendImport(api, job, {
          onProgress,
          arrived,
          signal,
        });
        setStep(
          isDone ? {name: 'done', job} : {name: 'interrupted', job, arrived},
        );
      } catch (error) {
        setStep({name: 'interrupted', job, arrived, error});
      }
      refresh().catch(() => {});
    });

  return {
    step,
    choose,
    send,
    change: (job: ImportJob) => setStep({name: 'preview', job}),
    stop: () => running.current?.abort(),
    /** At once, even while a file that is being read waits for the server. */
    startOver() {
      running.current?.abort();
      running.current = null;
      setStep({name: 'choosing'});
    },
  };
}
