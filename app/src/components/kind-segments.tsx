import {kind, type Kind} from '@tsumoreshi/core/api/fields';
import {useTranslation} from 'react-i18next';
import {Segments} from './segments';

interface Props {
  label?: string;
  value: Kind;
  onChange: (kind: Kind) => void;
}

export function KindSegments({label, ...choice}: Props) {
  const {t} = useTranslation();
  return (
    <Segments
      label={label ?? t('common.type')}
      options={kind.options.map(value => ({
        value,
        label: t(`common.${value}`),
      }))}
      {...choice}
    />
  );
}
