import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Coordinates } from '@/lib/geo/coordinates';
import type { Clock } from '@/services/clock';
import type {
  PermissionLevel,
  PositionSource,
  PositionSourceStatus,
  QueuedPosition,
  SamplingMode,
} from '@/services/position-source';

import { convertToCoordinates } from '../town/geometry';
import { VENUES } from '../town/venues';

export type SimulatedSourceState = PositionSourceStatus & {
  /** The most that the owner grants when prompted. */
  promptAnswer: PermissionLevel | 'denied';
  /** Without a signal, measurements time out. */
  hasSignal: boolean;
  position: Coordinates;
  /** Null while not tracking. */
  samplingMode: SamplingMode | null;
};

export type InjectedPosition = Coordinates & { timestamp: number } & Partial<
    Omit<QueuedPosition, 'id'>
  >;

export type SimulatedPositionSource = ReturnType<
  typeof createSimulatedPositionSource
>;

const PRECISE_ACCURACY_M = 8;
const APPROXIMATE_ACCURACY_M = 2000;

const DEFAULT_STATE: SimulatedSourceState = {
  permission: 'undetermined',
  isPrecise: true,
  isAtRest: false,
  promptAnswer: 'background',
  hasSignal: true,
  position: convertToCoordinates(VENUES.home),
  samplingMode: null,
};

function selectStatus({
  permission,
  isPrecise,
  isAtRest,
}: SimulatedSourceState): PositionSourceStatus {
  return { permission, isPrecise, isAtRest };
}

export function createSimulatedPositionSource(
  clock: Clock,
  initialState: Partial<SimulatedSourceState> = {},
) {
  const state = createStore(() => ({ ...DEFAULT_STATE, ...initialState }));
  const listeners = new Set<() => void>();
  let queue: QueuedPosition[] = [];
  let nextId = 0;
  let hasRestedSinceLastFix = state.getState().isAtRest;

  const notifyListeners = () => listeners.forEach(listener => listener());

  state.subscribe((current, previous) => {
    hasRestedSinceLastFix ||= current.isAtRest;
    if (!shallow(selectStatus(current), selectStatus(previous))) {
      notifyListeners();
    }
  });

  /** Queues positions whether or not tracking is on, as a late delivery does. */
  function injectPositions(positions: InjectedPosition[]) {
    const entries = positions.map(position => ({
      id: String(nextId++),
      accuracyM: PRECISE_ACCURACY_M,
      speedMps: null,
      altitudeM: null,
      mark: null,
      ...position,
    }));
    queue = queue.concat(entries).sort((a, b) => a.timestamp - b.timestamp);
    notifyListeners();
  }

  /** Returns the current position, and queues it while tracking. */
  function measurePosition(speedMps: number | null): Coordinates | null {
    const { position, hasSignal, isPrecise, isAtRest, samplingMode } =
      state.getState();
    if (!hasSignal) {
      return null;
    }
    if (samplingMode) {
      const mark = hasRestedSinceLastFix ? 'rest' : null;
      const accuracyM = isPrecise ? PRECISE_ACCURACY_M : APPROXIMATE_ACCURACY_M;
      hasRestedSinceLastFix = isAtRest;
      injectPositions([
        { ...position, timestamp: clock.getTime(), accuracyM, speedMps, mark },
      ]);
    }
    return position;
  }

  const source: PositionSource = {
    getStatus: async () => selectStatus(state.getState()),
    async requestPermission(level) {
      const { permission, promptAnswer } = state.getState();
      // A system prompt never lowers a permission and never reverses a denial.
      if (permission === 'undetermined') {
        state.setState({
          permission: promptAnswer === 'background' ? level : promptAnswer,
        });
      } else if (permission === 'foreground' && promptAnswer === 'background') {
        state.setState({ permission: level });
      }
    },
    startTracking: async samplingMode => state.setState({ samplingMode }),
    stopTracking: async () => state.setState({ samplingMode: null }),
    requestPosition: async () => measurePosition(null),
    readQueue: async limit => queue.slice(0, limit),
    async removeFromQueue(positions) {
      const removedIds = new Set(positions.map(({ id }) => id));
      queue = queue.filter(({ id }) => !removedIds.has(id));
    },
    async deleteStoredData() {
      queue = [];
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  return { ...source, state, injectPositions, measurePosition };
}
