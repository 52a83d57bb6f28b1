import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Button} from '../../../components/button';
import {Card} from '../../../components/card';
import {ErrorNotice, Notice} from '../../../components/notice';
import {useSettle} from '../../../hooks/use-unsent';
import type {Operation} from '../../../sync/outbox/operation';
import {useFieldTexts} from '../use-field-texts';

interface VersionProps {
  title: string;
  keepLabel: string;
  /** Null where the record is deleted. */
  version: object | null;
  other: object | null;
  onKeep: () => void;
}

function Version({title, keepLabel, version, other, onKeep}: VersionProps) {
  const {t} = useTranslation();
  const rows = useFieldTexts(version ?? {}, other);
  const keep = other ? keepLabel : t('unsent.conflict.keep');
  return (
    <Card role="group" aria-label={title} className="gap-2 p-3">
      <AppText variant="label" tone="link">
        {title}
      </AppText>
      {rows.map(({label, text}) => (
        <View key={label} className="flex-row justify-between gap-3">
          <AppText tone="muted" className="max-w-[50%]">
            {label}
          </AppText>
          <AppText variant="strong" className="flex-1 text-right">
            {text}
          </AppText>
        </View>
      ))}
      {!version && (
        <AppText variant="strong">{t('unsent.conflict.gone')}</AppText>
      )}
      <Button
        small
        variant={version ? 'outline' : 'quietDanger'}
        className={version ? '' : 'bg-danger/10'}
        label={version ? keep : t('unsent.conflict.remove')}
        onPress={onKeep}
      />
    </Card>
  );
}

/** Both versions of a record that two phones changed, each with a button to keep it. */
export function ConflictChoice({operation}: {operation: Operation}) {
  const {t} = useTranslation();
  const settle = useSettle([operation]);
  const mine = operation.deleting ? null : operation.value;
  const theirs = operation.base;
  const ifChanged = mine ? 'changed' : 'changedBeforeDelete';
  return (
    <View className="gap-2">
      <Notice
        status="warning"
        message={t(`unsent.conflict.${theirs ? ifChanged : 'deleted'}`)}
      />
      <Version
        title={t('unsent.conflict.mine')}
        keepLabel={t('unsent.conflict.keepMine')}
        version={mine}
        other={theirs}
        onKeep={() => settle.mutate('requeue')}
      />
      <Version
        title={t('unsent.conflict.theirs')}
        keepLabel={t('unsent.conflict.keepTheirs')}
        version={theirs}
        other={mine}
        onKeep={() => settle.mutate('discard')}
      />
      <ErrorNotice error={settle.error} />
    </View>
  );
}
