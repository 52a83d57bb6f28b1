import {kind, type Kind} from '@tsumoreshi/core/api/fields';
import {useTranslation} from 'react-i18next';
import {Segments} from '../../../components/segments';

interface Props {
  value: Kind;
  onChange: (kind: Kind) => void;
}

export function KindSegments(props: Props) {
  const {t} = useTranslation();
  return (
    <Segments
      label={t('transfer.recurring.kind')}
      options={kind.options.map(value => ({
        value,
        label: t(`common.${value}`),
      }))}
      {...props}
    />
  );
}
