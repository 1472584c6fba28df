import { useEffect, useReducer, type ReactElement } from 'react';

import { previewControls } from './preview-controls';

const NOTIFICATION_PERMISSIONS = [
  ['notifications', 'Notifications'],
  ['channel', 'Channel'],
  ['exactAlarms', 'Exact alarms'],
  ['fullScreen', 'Full screen'],
  ['battery', 'Battery'],
] as const;

const { dependencies, simulatedSpeech, refreshApp } = previewControls;
const { backupStorage, clock, notificationScheduler, speechRecognizer } = dependencies;

interface SelectProps<Value> {
  label: string;
  /** The first option is the stand-in's initial value. */
  options: readonly Value[];
  onChange: (value: Value) => void;
}

function Select<Value extends string>({
  label,
  options,
  onChange,
}: SelectProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select
        onChange={(event) => {
          onChange(event.target.value as Value);
          void refreshApp();
        }}
      >
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function Panel(): ReactElement {
  const [currentTime, readClock] = useReducer(() => clock.getCurrentTime(), clock.getCurrentTime());
  useEffect(() => clock.subscribeToMinutes(readClock), []);

  return (
    <>
      <h2>{currentTime.toFormat('cccc d LLLL, t')}</h2>
      <button onClick={previewControls.advanceToNextPrompt}>Advance to the next prompt</button>
      <button onClick={() => clock.advanceTime({ hours: 13 })}>Advance by 13 hours</button>

      <h2>Speech is simulated</h2>
      <p>No microphone or speaker is used. While the app listens, it hears:</p>
      <Select
        label="Source"
        options={['the open text', 'the typed transcript']}
        onChange={(source) => (simulatedSpeech.isEnabled = source === 'the open text')}
      />
      <input
        type="text"
        aria-label="Transcript"
        placeholder="Type a transcript"
        onChange={(event) => speechRecognizer.emitTranscript(event.target.value)}
      />

      <h2>Permissions</h2>
      <Select
        label="Microphone"
        options={['undetermined', 'granted', 'denied']}
        onChange={(status) => (speechRecognizer.permission = status)}
      />
      {NOTIFICATION_PERMISSIONS.map(([permission, label]) => (
        <Select
          key={permission}
          label={label}
          options={['granted', 'denied', 'notApplicable']}
          onChange={(status) => (notificationScheduler.permissions[permission] = status)}
        />
      ))}

      <h2>Data</h2>
      <Select
        label="Backup failure"
        options={['none', 'diskFull', 'accessLost']}
        onChange={(failure) => (backupStorage.failure = failure === 'none' ? null : failure)}
      />
      <button onClick={() => previewControls.loadSampleData(0.25)}>Load sample data</button>
    </>
  );
}
