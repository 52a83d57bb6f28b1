import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/button';
import {Dialog} from '../../../components/dialog';
import {ErrorNotice} from '../../../components/notice';
import {useSettle} from '../../../hooks/use-unsent';
import type {Operation} from '../../../sync/outbox/operation';

interface Props {
  operations: Operation[];
  /** Left out where the server would only refuse it again. */
  sendLabel?: string;
  /** Left out where there is nothing to go back to. */
  discard?: {label: string; title: string; message: string};
}

/** Sends changes that wait for the member, or drops them after asking. */
export function SettleButtons({operations, sendLabel, discard}: Props) {
  const {t} = useTranslation();
  const [asking, setAsking] = useState(false);
  const settle = useSettle(operations);
  return (
    <>
      <View className="flex-row gap-2">
        {sendLabel && (
          <Button
            small
            label={sendLabel}
            busy={settle.isPending}
            className="flex-1"
            onPress={() => settle.mutate('requeue')}
          />
        )}
        {discard && (
          <Button
            small
            variant="outline"
            label={discard.label}
            className="flex-1"
            onPress={() => setAsking(true)}
          />
        )}
      </View>
      <ErrorNotice error={settle.error} />
      {asking && discard && (
        <Dialog
          icon="arrow-undo-outline"
          title={discard.title}
          message={discard.message}
          confirm={{
            label: t('common.discard.confirm'),
            danger: true,
            onPress() {
              setAsking(false);
              settle.mutate('discard');
            },
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
