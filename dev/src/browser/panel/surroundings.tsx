import {addDays, dayOfMonth, monthOf} from '@tsumoreshi/core/dates';
import {LIMITS} from '@tsumoreshi/core/limits';
import {useEffect, useState} from 'react';
import {changeControls, useControl} from '../controls';
import {moveToday} from '../dev-api';
import {useToday} from '../device/clock';
import {BUTTON, Choices, Section} from './parts';

const NETWORK_MODES = {
  online: {label: 'Online', note: 'Calls go straight to the server.'},
  offline: {label: 'Offline', note: 'Airplane mode. Entries are queued.'},
  slow: {label: 'Slow', note: 'Every call waits 5 seconds.'},
  refusing: {label: 'Refusing', note: 'Changes get a 422 with a reason.'},
  'reply-lost': {
    label: 'Reply lost',
    note: 'The server makes each change, but the app never hears of it.',
  },
};

const CAMERA_STATES = {
  undecided: {label: 'Not asked', note: 'Allowed as soon as the app asks.'},
  granted: {label: 'Allowed', note: 'The app may use the camera.'},
  refused: {label: 'Refused', note: 'The gallery still works.'},
  broken: {label: 'No camera', note: 'Allowed, but the camera will not start.'},
};

export function JumpToEarningDay() {
  const today = useToday();
  return (
    dayOfMonth(today) < 5 && (
      <p className="mt-3 flex items-center justify-between gap-2 text-[13px] text-warning">
        Days 1–4 earn no points.
        <button
          className={BUTTON}
          onClick={() => moveToday(`${monthOf(today)}-05`)}>
          Jump to the 5th
        </button>
      </p>
    )
  );
}

export function Today() {
  const today = useToday();
  const [typed, setTyped] = useState(today);
  useEffect(() => setTyped(today), [today]);
  return (
    <Section title="Date" note="Today in Japan, for the app and the server.">
      <div className="flex flex-wrap gap-1.5">
        <input
          type="date"
          aria-label="Today"
          required
          min={LIMITS.firstDate}
          max={LIMITS.lastDate}
          className="h-9 rounded-card border border-outline bg-card px-3 text-sm"
          value={typed}
          onChange={({target}) => {
            setTyped(target.value);
            if (target.validity.valid) {
              void moveToday(target.value);
            }
          }}
        />
        <button className={BUTTON} onClick={() => moveToday(addDays(today, 1))}>
          Next day
        </button>
        <button className={BUTTON} onClick={() => moveToday(null)}>
          Real date
        </button>
      </div>
    </Section>
  );
}

export function NetworkMode() {
  return (
    <Section title="Network">
      <Choices
        options={NETWORK_MODES}
        value={useControl('network')}
        onChange={network => changeControls({network})}
      />
    </Section>
  );
}

export function CameraState() {
  return (
    <Section title="Camera permission">
      <Choices
        options={CAMERA_STATES}
        value={useControl('camera')}
        onChange={camera => changeControls({camera})}
      />
    </Section>
  );
}
