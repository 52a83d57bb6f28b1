import {BookProvider} from '../context/book.context';
import {useSession} from '../context/session.context';
import {SyncProvider} from '../context/sync.context';
import {useCategories} from '../hooks/use-categories';
import {useProfile} from '../hooks/use-profile';
import {OpeningScreen} from '../screens/account/opening.screen';
import {WelcomeScreen} from '../screens/account/welcome.screen';
import {BackgroundReader} from '../screens/pile/background-reader';
import {BookStack} from './book-stack';

function SignedIn() {
  const profile = useProfile();
  const categories = useCategories();
  if (!profile.data || !categories.data) {
    return <OpeningScreen awaited={profile.data ? categories : profile} />;
  }
  return (
    <BookProvider profile={profile.data} categories={categories.data}>
      <BookStack />
      <BackgroundReader />
    </BookProvider>
  );
}

export function Root() {
  const {state, memberId} = useSession();
  if (state === 'signedIn') {
    return (
      <SyncProvider key={memberId}>
        <SignedIn />
      </SyncProvider>
    );
  }
  return state === 'signedOut' && <WelcomeScreen />;
}
