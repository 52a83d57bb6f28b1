import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/app-text';
import {Button} from '../../../components/button';
import {EmptyState} from '../../../components/empty-state';
import type {Draft} from '../../../features/draft.slice';
import {LensCard} from '../../entry/lens/lens-parts';
import {draftSummary} from './draft-summary';

interface Props {
  draft: Draft;
  onResume: () => void;
  onReplace: () => void;
}

/** Asked before a new scan takes the place of a receipt that is not registered. */
export function DraftChoice({draft, onResume, onReplace}: Props) {
  const {t} = useTranslation();
  return (
    <LensCard>
      <EmptyState
        icon="receipt-outline"
        tone="warning"
        title={t('entry.draft.waiting')}
        message={t('entry.draft.replaceNote')}>
        <AppText variant="strong" className="pb-2 text-center">
          {draftSummary(draft)}
        </AppText>
        <Button label={t('entry.draft.resume')} onPress={onResume} />
        <Button
          variant="outline"
          label={t('entry.draft.replace')}
          onPress={onReplace}
        />
      </EmptyState>
    </LensCard>
  );
}
