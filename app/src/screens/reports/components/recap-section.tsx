import {Children, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {SectionHeading} from '../../../components/section-heading';

type Props = PropsWithChildren<{
  title: string;
  /** Stands in for the cards when there are none. */
  empty?: string;
}>;

export function RecapSection({title, empty, children}: Props) {
  return (
    <View className="gap-2">
      <SectionHeading title={title} />
      {Children.toArray(children).length > 0 ? (
        children
      ) : (
        <AppText tone="muted">{empty}</AppText>
      )}
    </View>
  );
}
