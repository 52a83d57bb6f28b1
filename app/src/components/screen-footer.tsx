import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {useFooterReport} from '../context/toast.context';

/** Keeps toasts above itself, however tall an error makes it. */
export function ScreenFooter({children}: PropsWithChildren) {
  const report = useFooterReport();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    report(height);
    return () => report(0);
  }, [height, isFocused, report]);

  return (
    <View
      onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}
      className="gap-2 px-4 pb-3 pt-2">
      {children}
    </View>
  );
}
