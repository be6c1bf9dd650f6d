import { useStore } from 'zustand';

import { SelectField, ToggleField } from './Fields';
import type { Simulator } from './simulator';
import { TraceReplayField } from './TraceReplayField';

type SectionProps = { simulator: Simulator };

const ANSWER_LABELS = {
  background: 'Always',
  foreground: 'While using',
  denied: 'Never',
};
const PERMISSION_LABELS = { undetermined: 'Not asked yet', ...ANSWER_LABELS };
const LOOKUP_MODE_LABELS = {
  working: 'Working',
  empty: 'Empty',
  failing: 'Failing',
};
const LOOKUPS = [
  { name: 'address', label: 'Address lookup' },
  { name: 'nearby', label: 'Nearby search' },
  { name: 'imagery', label: 'Street imagery' },
] as const;

function LocationSection({ simulator: { positionSource } }: SectionProps) {
  const state = useStore(positionSource.state);
  const { setState } = positionSource.state;

  return (
    <section>
      <h3>Location</h3>
      <SelectField
        label="Permission"
        value={state.permission}
        optionLabels={PERMISSION_LABELS}
        onChange={permission => setState({ permission })}
      />
      <SelectField
        label="Answer to prompts"
        value={state.promptAnswer}
        optionLabels={ANSWER_LABELS}
        onChange={promptAnswer => setState({ promptAnswer })}
      />
      <ToggleField
        label="Approximate only"
        isOn={!state.isPrecise}
        onChange={isOn => setState({ isPrecise: !isOn })}
      />
      <ToggleField
        label="GPS signal"
        isOn={state.hasSignal}
        onChange={hasSignal => setState({ hasSignal })}
      />
      <ToggleField
        label="Walk while recording"
        isOn={!state.isAtRest}
        onChange={isOn => setState({ isAtRest: !isOn })}
      />
      <TraceReplayField positionSource={positionSource} />
    </section>
  );
}

function NetworkSection({ simulator: { device, lookups } }: SectionProps) {
  const isOnline = useStore(device, state => state.isOnline);
  const modes = useStore(lookups.modes);

  return (
    <section>
      <h3>Network</h3>
      <ToggleField
        label="Offline"
        isOn={!isOnline}
        onChange={isOn => device.setState({ isOnline: !isOn })}
      />
      {LOOKUPS.map(({ name, label }) => (
        <SelectField
          key={name}
          label={label}
          value={modes[name]}
          optionLabels={LOOKUP_MODE_LABELS}
          onChange={mode => lookups.modes.setState({ [name]: mode })}
        />
      ))}
    </section>
  );
}

export function SimulatorPanel({ simulator }: SectionProps) {
  const lastUrl = useStore(simulator.device, state => state.openedUrls.at(-1));

  return (
    <>
      <h2>Simulator</h2>
      <p>Runs in one browser tab at a time.</p>
      <LocationSection simulator={simulator} />
      <NetworkSection simulator={simulator} />
      {lastUrl && (
        <section>
          <h3>Last link handed off</h3>
          <a href={lastUrl} target="_blank" rel="noreferrer">
            {lastUrl}
          </a>
        </section>
      )}
      <section>
        <h3>Install</h3>
        <button
          className="panel-button"
          onClick={() => location.replace('?sample')}
        >
          Reset to sample data
        </button>
        <button
          className="panel-button"
          onClick={() => location.replace('?fresh')}
        >
          Reset to empty
        </button>
      </section>
    </>
  );
}
