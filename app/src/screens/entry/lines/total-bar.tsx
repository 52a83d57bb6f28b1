import {formatYen} from '@tsumoreshi/core/money';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Button} from '../../../components/button';
import type {Action} from '../../../components/status';
import {SHADOWS} from '../../../utils/palette';

type Props = PropsWithChildren<{
  action: Action & {busy: boolean};
  /** Runs along the top of the bar. */
  strip?: ReactNode;
}>;

/** Floats above the bottom edge. Children are the figures at its left. */
export function TotalBar({action, strip, children}: Props) {
  return (
    <View
      style={SHADOWS.floating}
      className="overflow-hidden rounded-hero border border-edge bg-card">
      {strip}
      <View className="flex-row items-center gap-2 p-2 pl-4">
        <View className="flex-1">{children}</View>
        <Button {...action} className="min-w-[36%] max-w-[50%]" />
      </View>
    </View>
  );
}

export function LinesTotal({yen, refund}: {yen: number; refund?: boolean}) {
  const {t} = useTranslation();
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-2">
      <AppText variant="label" tone="muted">
        {t(refund ? 'common.refund' : 'entry.review.total')}
      </AppText>
      <AppText testID="lines-total" variant="figure">
        {formatYen(yen)}
      </AppText>
    </View>
  );
}
