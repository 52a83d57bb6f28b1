import {useQuery} from '@tanstack/react-query';
import {v4 as uuid} from 'uuid';
import {useServices} from '../context/services.context';
import {useSync} from '../context/sync.context';

/** The member's own wallpaper. It is a file on this phone and nothing else, so each phone keeps its own. */
export function useWallpaperPhoto() {
  const {files} = useServices();
  const prefix = `${useSync().accountKey}-wallpaper-`;
  const names = async () =>
    (await files.list()).filter(name => name.startsWith(prefix));
  const {data, isError, refetch} = useQuery({
    queryKey: ['photo', 'wallpaper'],
    queryFn: () => names().then(([name]) => (name ? files.locate(name) : null)),
    staleTime: Infinity,
  });

  return {
    /** Null if there is none, and undefined while it is looked for. */
    uri: isError ? null : data,

    /** Keeps a copy of that picture in place of any other, or with null keeps none. */
    async replace(pictureUri: string | null) {
      const earlier = await names();
      if (pictureUri) {
        await files.keep(pictureUri, `${prefix}${uuid()}.jpg`);
      }
      await Promise.all(earlier.map(name => files.remove(name)));
      await refetch();
    },
  };
}
