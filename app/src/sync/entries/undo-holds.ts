/** How long a screen may offer Undo. */
export const UNDO_WINDOW_MS = 6_000;
/** A little longer, for a tap at the last moment. */
const HOLD_MS = UNDO_WINDOW_MS + 1_000;

export type UndoHolds = ReturnType<typeof createUndoHolds>;

/** The deletes that must not be sent yet. Kept in memory only: after a restart nothing offers Undo. */
export function createUndoHolds(onRelease: (id: string) => void) {
  const holds = new Set<{id: string; timer?: ReturnType<typeof setTimeout>}>();

  return {
    has: (id: string) => [...holds].some(hold => hold.id === id),

    hold(id: string) {
      const hold = {id, timer: setTimeout(release, HOLD_MS)};
      holds.add(hold);
      function release() {
        clearTimeout(hold.timer);
        holds.delete(hold);
        onRelease(id);
      }
      return {release, isHeld: () => holds.has(hold)};
    },

    /** Ends every hold, without sending. */
    clear() {
      holds.forEach(hold => clearTimeout(hold.timer));
      holds.clear();
    },
  };
}
