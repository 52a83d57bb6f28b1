import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../../components/screen';

export function ImportPage(page: PropsWithChildren<{footer?: ReactNode}>) {
  const {t} = useTranslation();
  return (
    <Screen
      back
      book={{isDestination: true}}
      title={t('transfer.import.title')}
      {...page}
    />
  );
}
