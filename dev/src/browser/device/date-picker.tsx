import type {
  DatePicker,
  DatePickerProps,
} from '@tsumoreshi/app/src/services/device/date-picker';
import {LIMITS} from '@tsumoreshi/core/limits';
import {useState} from 'react';
import {Modal} from 'react-native';

function Prompt({title, value, latest, onPick, onDismiss}: DatePickerProps) {
  const [day, setDay] = useState(value);
  return (
    <Modal transparent aria-label={title} onRequestClose={onDismiss}>
      <div className="grid flex-1 place-items-center bg-black/50 p-4">
        <form
          className="w-full max-w-xs rounded-dialog bg-card p-6 font-sans text-ink"
          // React would carry a click up to the field that opened this picker.
          onClick={event => event.stopPropagation()}
          onSubmit={event => {
            event.preventDefault();
            onPick(day);
          }}>
          <label className="font-heavy">
            {title}
            <input
              type="date"
              required
              className="mt-3 h-14 w-full rounded-card border border-outline bg-card px-4 font-sans"
              min={LIMITS.firstDate}
              max={latest ?? LIMITS.lastDate}
              value={day}
              onChange={({target}) => setDay(target.value)}
            />
          </label>
          <div className="mt-4 flex justify-end font-heavy text-link">
            <button type="button" className="h-11 px-4" onClick={onDismiss}>
              Cancel
            </button>
            <button className="h-11 px-4">OK</button>
          </div>
        </form>
      </div>
    </Modal>
  );
}

export const datePicker: DatePicker = {Prompt};
