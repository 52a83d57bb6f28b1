import {useEffect, useState} from 'react';
import type {PanelState} from '../../preview/panel-routes';
import {syncWithServer} from '../dev-api';
import {FirstSteps} from './first-steps';
import {Mailbox} from './mailbox';
import {SampleBook} from './sample-book';
import {SampleBarcodes, SampleReceipts} from './samples';
import {SecondPhone} from './second-phone';
import {CameraState, NetworkMode, Today} from './surroundings';
import {TestCards} from './test-cards';

const POLL_MS = 1000;

function useServerState() {
  const [state, setState] = useState<PanelState>();
  const [lost, setLost] = useState(false);

  useEffect(() => {
    async function poll() {
      try {
        setState(await syncWithServer());
        setLost(false);
      } catch {
        setLost(true);
      }
    }
    void poll();
    const timer = setInterval(poll, POLL_MS);
    return () => clearInterval(timer);
  }, []);

  return {state, lost};
}

export function Panel() {
  const {state, lost} = useServerState();
  return (
    <>
      <header className="mb-4 hidden items-center gap-3 md:flex">
        <img alt="" src="/assets/app/src/assets/logo.png" className="size-10" />
        <div>
          <h1 className="font-heavy text-lg leading-6">Tsumoreshi preview</h1>
          <p className="text-xs text-muted">
            The real screens and server, with stand-ins for the phone and the
            partners.
          </p>
        </div>
      </header>
      {lost && (
        <p
          role="alert"
          className="mb-3 rounded-card bg-alarm p-3 text-sm text-white">
          The preview server is not answering. Start it with npm run dev.
        </p>
      )}
      {state && (
        <div className="grid grid-cols-[repeat(auto-fit,minmax(min(100%,380px),1fr))] gap-3">
          <div className="flex flex-col gap-3">
            <FirstSteps />
            <Mailbox mails={state.mails} />
            <TestCards cards={state.cards} />
            <SampleBook />
          </div>
          <div className="flex flex-col gap-3">
            <SampleReceipts />
            <SampleBarcodes products={state.products} />
            <Today />
            <NetworkMode />
            <CameraState />
            <SecondPhone />
          </div>
        </div>
      )}
    </>
  );
}
