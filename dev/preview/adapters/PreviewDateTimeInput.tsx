import { type ReactElement, useState } from 'react';
import type { DateTimeInputProps } from '../../../src/types/adapters';
import { PARK_UTC_OFFSET_MS } from '../../../src/utils/parkTime';
import './PreviewDateTimeInput.css';

function splitParkTime(value: Date): { date: string; time: string } {
  const text = new Date(value.getTime() + PARK_UTC_OFFSET_MS).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

export function PreviewDateTimeInput({
  mode,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimeInputProps): ReactElement {
  const [fields, setFields] = useState(() => splitParkTime(value));

  function confirmValue(): void {
    onConfirm(new Date(Date.parse(`${fields.date}T${fields.time}Z`) - PARK_UTC_OFFSET_MS));
  }

  return (
    <dialog className="date-time-input" ref={dialog => dialog?.showModal()} onCancel={onCancel}>
      <form action={confirmValue}>
        <input
          required
          type={mode}
          aria-label={`Pick a ${mode}`}
          value={fields[mode]}
          // Like Android: only the date picker has a maximum.
          max={mode === 'date' ? splitParkTime(maximumDate).date : undefined}
          onChange={event => setFields({ ...fields, [mode]: event.target.value })}
        />
        <button type="button" onClick={onCancel}>
          Cancel
        </button>
        <button type="submit">OK</button>
      </form>
    </dialog>
  );
}
