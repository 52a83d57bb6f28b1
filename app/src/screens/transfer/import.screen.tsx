import {usePreventRemove} from '@react-navigation/native';
import {ChooseStep} from './components/choose-step';
import {DoneStep} from './components/done-step';
import {PreviewStep} from './components/preview-step';
import {
  InterruptedStep,
  ReadingStep,
  SendingStep,
} from './components/progress-steps';
import {useImportFlow} from './use-import-flow';

export function ImportScreen() {
  const {step, choose, change, send, stop, startOver} = useImportFlow();
  // Going back stops the import and stays, so that the member sees how far it got.
  usePreventRemove(step.name === 'sending', stop);

  switch (step.name) {
    case 'choosing':
      return <ChooseStep error={step.error} onChoose={choose} />;
    case 'reading':
      return <ReadingStep fileName={step.fileName} onCancel={startOver} />;
    case 'preview':
      return (
        <PreviewStep
          job={step.job}
          onChange={change}
          onChoose={choose}
          onStart={() => send(step.job)}
        />
      );
    case 'sending':
      return <SendingStep {...step} onStop={stop} />;
    case 'interrupted':
      return (
        <InterruptedStep
          {...step}
          onResume={() => send(step.job, step.arrived)}
          onLeave={startOver}
        />
      );
    case 'done':
      return <DoneStep job={step.job} onLeave={startOver} />;
  }
}
