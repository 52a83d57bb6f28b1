import {createPhone} from '../../memory-device/test/phone';

const WRITES = /^(set|remove|write|clear)/;

/** A phone whose storage is uneven in speed, and can be told to fail or die at a coming write. */
export function createBadPhone(server, network, chance, {counting}) {
  const phone = createPhone(server);
  let onDeath = () => {};

  function die() {
    phone.client?.endUndo();
    phone.kill();
    Object.assign(phone, {
      dead: true,
      form: null,
      undo: null,
      writesLeft: Infinity,
    });
    onDeath();
  }

  async function disk(name, proceed) {
    for (let wait = chance.below(12); wait > 0; wait--) {
      await null;
    }
    if (!WRITES.test(name)) {
      return proceed();
    }
    // Removing a file needs no space.
    if (name !== 'remove' && phone.failingWrites > 0 && chance.oneIn(2)) {
      phone.failingWrites -= 1;
      throw new Error('The disk is full');
    }
    if (--phone.writesLeft > 0) {
      return proceed();
    }
    if (chance.oneIn(2)) {
      await proceed();
    }
    die();
  }

  Object.assign(phone.faults, {
    storage: counting(disk),
    keychain: counting(disk),
    files: counting(disk),
    backend: counting(network.around),
  });

  return Object.assign(phone, {
    dead: true,
    failingWrites: 0,
    writesLeft: Infinity,
    /** The entry whose form is open, as it was then. */
    form: null,
    undo: null,
    die,

    /** Says what the member was told: `done`, `refused`, or nothing because the app was `killed`. */
    attempt: action =>
      new Promise(resolve => {
        onDeath = () => resolve('killed');
        action().then(
          () => resolve('done'),
          () => resolve('refused'),
        );
        if (phone.dead) {
          onDeath();
        }
      }),

    async revive() {
      while (phone.dead) {
        phone.dead = false;
        await phone.attempt(phone.restart);
      }
    },
  });
}
