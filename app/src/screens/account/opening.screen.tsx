import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Loaded, type Query} from '../../components/loaded';
import {Skeleton} from '../../components/skeleton';
import {SignOutButton} from './components/sign-out-button';

/** Stands in for Home until the profile and the categories have been read, or says why they could not be. */
export function OpeningScreen({awaited}: {awaited: Query<unknown>}) {
  const {top} = useSafeAreaInsets();
  return (
    <>
      <View className="bg-accent" style={{paddingTop: top}}>
        <View className="h-14" />
      </View>
      <View className="p-4">
        <Loaded query={awaited} skeleton={<Skeleton hero />}>
          {() => null}
        </Loaded>
        {(awaited.isPaused || awaited.error !== null) && <SignOutButton />}
      </View>
    </>
  );
}
