import {normaliseBarcode} from '@tsumoreshi/core/barcode';
import type {Scan} from '@tsumoreshi/core/editing/lines';
import {useRef, useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Button} from '../../../components/button';
import {EmptyState} from '../../../components/empty-state';
import {useServices} from '../../../context/services.context';
import {useErrorText} from '../../../hooks/use-error-text';
import {useProductLookup} from '../../../hooks/use-product-lookup';
import {Offline} from '../../../middleware/backend-errors';
import {Waiting} from '../components/waiting';
import {BarcodeDigitsModal} from './barcode-digits.modal';
import {BlackModal} from './black-page';
import {FrameGuide, LensCard, LensTrouble, TorchSwitch} from './lens-parts';
import {useLens} from './use-lens';

interface Props {
  lineName: string;
  /** A scan with a name is the end of the job. One without leaves the scanner open to say why. */
  onScan: (scan: Scan) => void;
  onEditName: () => void;
  onClose: () => void;
}

export function BarcodeScannerModal({
  lineName,
  onScan,
  onEditName,
  onClose,
  children,
}: PropsWithChildren<Props>) {
  const {t} = useTranslation();
  const {Viewfinder} = useServices().scanner;
  const errorText = useErrorText();
  const lookUp = useProductLookup();
  const [typing, setTyping] = useState(false);
  const lens = useLens(lookUp.isIdle && !typing);
  // Frames that show the code keep coming until the camera has stopped.
  const taken = useRef(false);

  function take(digits: string) {
    const barcode = normaliseBarcode(digits);
    if (barcode && !taken.current) {
      taken.current = true;
      setTyping(false);
      lookUp.mutate(barcode, {
        onSettled: product => onScan({barcode, name: product?.name ?? null}),
      });
    }
  }

  function scanAgain() {
    taken.current = false;
    lookUp.reset();
  }

  const offline = lookUp.error instanceof Offline;
  const failure = offline
    ? t('entry.barcode.offline')
    : errorText(lookUp.error);
  const typeButton = (
    <Button
      variant="outline"
      icon="keypad-outline"
      label={t('entry.barcode.type')}
      onPress={() => setTyping(true)}
    />
  );

  return (
    <BlackModal
      title={t('entry.barcode.scan')}
      actions={<TorchSwitch lens={lens} />}
      onClose={onClose}>
      {lookUp.isIdle && lens.status === 'granted' && (
        <>
          <View className="flex-1">
            <Viewfinder {...lens.view} onCode={take} />
            <FrameGuide shape="wide" hint={t('entry.barcode.hint')} />
          </View>
          <View className="gap-3 p-4">
            <AppText variant="strong" tone="white" className="text-center">
              {lineName}
            </AppText>
            {typeButton}
          </View>
        </>
      )}
      {lookUp.isIdle ? (
        <LensTrouble lens={lens} job="barcode">
          {typeButton}
        </LensTrouble>
      ) : (
        <LensCard>
          {lookUp.isPending ? (
            <Waiting
              title={t('entry.barcode.lookingUp')}
              note={lookUp.variables}
            />
          ) : (
            <EmptyState
              icon={offline ? 'cloud-offline-outline' : 'barcode-outline'}
              tone="warning"
              title={lookUp.variables}
              message={
                lookUp.isError ? failure : t('errors.codes.product_unknown')
              }>
              <Button
                icon="create-outline"
                label={t('entry.barcode.editName')}
                onPress={onEditName}
              />
              <Button
                variant="outline"
                label={t('entry.barcode.again')}
                onPress={scanAgain}
              />
            </EmptyState>
          )}
        </LensCard>
      )}
      {typing && (
        <BarcodeDigitsModal onCode={take} onClose={() => setTyping(false)} />
      )}
      {children}
    </BlackModal>
  );
}
