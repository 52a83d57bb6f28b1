import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Button} from '../../components/button';
import {Card} from '../../components/card';
import {EmptyState} from '../../components/empty-state';
import {EntryRow} from '../../components/entry-row';
import {RowGroup} from '../../components/row-group';
import {Screen} from '../../components/screen';
import {useEntry} from '../../hooks/use-entry';
import {useErrorText} from '../../hooks/use-error-text';
import {useRegistration} from '../../hooks/use-registration';
import type {ScreenProps} from '../../models/routes';
import {BonusProgress} from './components/bonus-progress';
import {PointOutcomeView} from './components/point-outcome';
import {QueueNotice} from './components/queue-notice';

const DOUBLE_TAP_MS = 500;

export function RegistrationResultScreen({
  navigation,
  route,
}: ScreenProps<'RegistrationResult'>) {
  const {t} = useTranslation();
  const {entryId} = route.params;
  const {entry} = useEntry(entryId);
  const state = useRegistration(entryId);
  const errorText = useErrorText();
  const outcome = state.status === 'registered' ? state.points : null;
  const refund = entry?.refund ?? false;

  // Done lies where Register was, so a double tap would close the result unseen.
  const [justOpened, setJustOpened] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setJustOpened(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Screen
      title={t('entry.result.title')}
      footer={
        <View className="flex-row gap-3">
          <Button
            variant="outline"
            icon="camera-outline"
            label={t('entry.result.scanAnother')}
            className="shrink grow"
            onPress={() => navigation.replace('ReceiptCamera')}
          />
          <View
            pointerEvents={justOpened ? 'box-only' : 'auto'}
            className="min-w-[36%] grow">
            <Button
              variant={state.status === 'failed' ? 'outline' : 'fill'}
              label={t('common.done')}
              className="grow"
              onPress={navigation.goBack}
            />
          </View>
        </View>
      }>
      <Card hero aria-live="polite">
        {state.status === 'queued' && (
          <QueueNotice entryId={entryId} refund={refund} />
        )}
        {state.status === 'registered' && (
          <PointOutcomeView outcome={outcome} refund={refund} />
        )}
        {state.status === 'failed' && (
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title={t('entry.result.failed')}
            message={errorText(state.failure)}>
            <Button
              icon="create-outline"
              label={t('entry.detail.editAndResend')}
              onPress={() => navigation.navigate('EntryEdit', {entryId})}
            />
          </EmptyState>
        )}
      </Card>
      {outcome && outcome.result !== 'no_card' && (
        <BonusProgress outcome={outcome} />
      )}
      {entry && (
        <RowGroup title={outcome ? t('entry.result.booked') : undefined}>
          <Pressable
            role="button"
            onPress={() => navigation.replace('EntryDetail', {entryId})}
            className="active:opacity-60">
            <EntryRow entry={entry} />
          </Pressable>
        </RowGroup>
      )}
      <Button
        small
        variant="quiet"
        icon="help-circle-outline"
        label={t('points.how')}
        className="-mt-2"
        onPress={() => navigation.navigate('Faq')}
      />
    </Screen>
  );
}
