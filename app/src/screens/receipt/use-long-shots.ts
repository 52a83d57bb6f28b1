import {useEffect, useRef, useState} from 'react';
import {useServices} from '../../context/services.context';
import type {Picture} from '../../services/device/files';

/** The shots taken so far of a long receipt. They are temporary files, which go when the camera closes. */
export function useLongShots() {
  const {files} = useServices();
  const [shots, show] = useState<Picture[]>([]);
  const held = useRef(shots);
  const hold = (next: Picture[]) => show((held.current = next));

  useEffect(
    () => () => held.current.forEach(({uri}) => void files.release(uri)),
    [files],
  );

  return {
    shots,
    add: (shot: Picture) => hold([...held.current, shot]),
    undo() {
      held.current.slice(-1).forEach(({uri}) => void files.release(uri));
      hold(held.current.slice(0, -1));
    },
    /** Hands them over to the caller. */
    takeAll() {
      const all = held.current;
      hold([]);
      return all;
    },
  };
}
