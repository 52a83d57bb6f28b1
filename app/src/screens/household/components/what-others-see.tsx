import {useTranslation} from 'react-i18next';
import {GroupRow, RowGroup} from '../../../components/row-group';

export function WhatOthersSee({withContents}: {withContents?: boolean}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'household.seen'});
  return (
    <RowGroup>
      <GroupRow
        icon="eye-outline"
        tone="warning"
        title={t('title')}
        note={t(withContents ? 'moving' : 'empty')}
      />
      <GroupRow
        icon="lock-closed-outline"
        tone="success"
        title={t('never')}
        note={t('neverNote')}
      />
    </RowGroup>
  );
}
