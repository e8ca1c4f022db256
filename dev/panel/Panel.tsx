import { useEffect, useReducer, useRef, useState } from 'react';

import {
  getConditions,
  getSimulatedTime,
  setConditions,
  type Conditions,
} from '../conditions';
import { SAMPLE_PAGES } from '../samples/pages';
import { WINDOW_SIZES } from '../windowSizes';
import { Choice } from './Choice';

const SAMPLE_BUTTONS = [
  ['Recipes', 'loadRecipes'],
  ['Dinner', 'loadDinner'],
  ['Dinner in progress', 'loadDinnerInProgress'],
  ['Holiday', 'loadHoliday'],
  ['Eight timers', 'loadEightTimers'],
  ['2,000 recipes', 'loadLargeLibrary'],
] as const;

const PERMISSIONS = {
  'Not asked': 'undetermined',
  Allowed: 'granted',
  Denied: 'denied',
};

const CONDITION_CHOICES: [keyof Conditions, string, Record<string, unknown>][] =
  [
    ['fontScale', 'Text size', { '100%': 1, '130%': 1.3, '200%': 2 }],
    ['uses24HourClock', 'Clock', { '12-hour': false, '24-hour': true }],
    ['isOffline', 'Network', { Online: false, Offline: true }],
    ['alarmPermission', 'Alarms', PERMISSIONS],
    ['cameraPermission', 'Camera', PERMISSIONS],
    ['failsWrites', 'Storage writes', { Succeed: false, Fail: true }],
    ['failsReads', 'Storage reads', { Succeed: false, Fail: true }],
  ];

/** The app reads these at launch. */
const RESTART_CONDITIONS: (keyof Conditions)[] = ['fontScale', 'failsReads'];

export function Panel() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [size, setSize] = useState(WINDOW_SIZES.Phone);
  const [, refreshPanel] = useReducer((count: number) => count + 1, 0);
  const getPreview = () => frameRef.current?.contentWindow?.preview;
  const restartApp = () => frameRef.current?.contentWindow?.location.reload();

  useEffect(() => {
    const interval = setInterval(refreshPanel, 500);
    return () => clearInterval(interval);
  }, []);

  useEffect(
    () => setConditions({ hasFold: size === WINDOW_SIZES['Open foldable'] }),
    [size],
  );

  function changeCondition(name: keyof Conditions, value: unknown) {
    getPreview()?.changeConditions({ [name]: value });
    if (RESTART_CONDITIONS.includes(name)) {
      restartApp();
    }
    refreshPanel();
  }

  const conditions = getConditions();
  return (
    <>
      <iframe ref={frameRef} title="Suppertide" src="./app.html" {...size} />
      <aside>
        <h1>Suppertide preview</h1>
        <h2>Samples</h2>
        {SAMPLE_BUTTONS.map(([label, loader]) => (
          <button key={label} onClick={() => getPreview()?.[loader]()}>
            {label}
          </button>
        ))}
        <h2>Clock: {new Date(getSimulatedTime()).toLocaleString()}</h2>
        {[1, 10, 60].map(minutes => (
          <button
            key={minutes}
            onClick={() => getPreview()?.advanceClock(minutes)}>
            +{minutes} min
          </button>
        ))}
        <button onClick={() => changeCondition('clockOffsetMs', 0)}>
          Reset
        </button>
        <h2>Phone</h2>
        <Choice
          label="Size"
          options={WINDOW_SIZES}
          value={size}
          onChange={setSize}
        />
        {CONDITION_CHOICES.map(([name, label, options]) => (
          <Choice
            key={name}
            label={label}
            options={options}
            value={conditions[name]}
            onChange={value => changeCondition(name, value)}
          />
        ))}
        <button onClick={restartApp}>Force quit and reopen</button>
        <button onClick={() => getPreview()?.openLockScreen()}>
          Show a ringing timer on the lock screen
        </button>
        <h2>Links that import here</h2>
        <pre>{Object.keys(SAMPLE_PAGES).join('\n')}</pre>
        <h2>Scheduled alarms</h2>
        <pre>{getPreview()?.listAlarms().join('\n') || 'None'}</pre>
        <h2>Last system call</h2>
        <pre>{getPreview()?.systemLog.at(-1) ?? 'None'}</pre>
      </aside>
    </>
  );
}
