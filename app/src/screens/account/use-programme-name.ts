import {useEffect, useState} from 'react';
import {useServices} from '../../context/services.context';
import {useOnline} from '../../hooks/use-online';

/** Null until the server has answered. It is asked directly, since only a signed-in member has a query cache. */
export function useProgrammeName(): string | null {
  const {backend} = useServices();
  const online = useOnline();
  const [name, setName] = useState<string | null>(null);
  useEffect(() => {
    if (online) {
      backend.readPartners().then(
        partners => setName(partners.programmeName),
        // Signing in makes the same call, and shows its error.
        () => {},
      );
    }
  }, [backend, online]);
  return name;
}
