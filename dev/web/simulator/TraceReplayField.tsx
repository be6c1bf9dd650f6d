import { type ChangeEvent, useState } from 'react';

import { parseTraceCsv } from '../../replay/trace-csv';
import type { SimulatedPositionSource } from '../../stand-ins/position-source';

const dateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium' });

function replayTrace(csvText: string, positionSource: SimulatedPositionSource) {
  const positions = parseTraceCsv(csvText);
  const timestamps = positions
    .map(({ timestamp }) => timestamp)
    .sort((a, b) => a - b);
  const dates = dateFormat.formatRange(timestamps[0]!, timestamps.at(-1)!);
  positionSource.injectPositions(positions);
  return `Sent ${positions.length} positions to the recorder. See ${dates} in History.`;
}

export function TraceReplayField({
  positionSource,
}: {
  positionSource: SimulatedPositionSource;
}) {
  const [message, setMessage] = useState('');

  async function handleChange({
    target: input,
  }: ChangeEvent<HTMLInputElement>) {
    try {
      setMessage(replayTrace(await input.files![0]!.text(), positionSource));
    } catch (error) {
      setMessage((error as Error).message);
    }
    // Otherwise choosing the same file again fires no change event.
    input.value = '';
  }

  return (
    <>
      <label className="panel-button">
        Replay a trace CSV
        <input type="file" accept=".csv" onChange={handleChange} />
      </label>
      <output>{message}</output>
    </>
  );
}
