import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useUpdateNeeded} from '../hooks/use-update-needed';
import {Notice} from './notice';

export function UpdateNotice() {
  const {t} = useTranslation();
  return (
    useUpdateNeeded() && (
      <View className="bg-page p-2">
        <Notice
          status="warning"
          icon="arrow-up-circle-outline"
          message={t('unsent.updateNeeded')}
        />
      </View>
    )
  );
}
