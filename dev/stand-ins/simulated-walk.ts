import { SECOND_MS } from '@/lib/time/durations';
import { SAMPLING_INTERVALS_S } from '@/services/position-source';

import {
  convertToCoordinates,
  convertToTownPoint,
  measurePath,
} from '../town/geometry';
import { MEAN_SPEEDS_MPS } from '../town/life/schedule';
import { createPathFinder } from '../town/street-graph';
import { VENUES } from '../town/venues';
import type { SimulatedPositionSource } from './position-source';

const CIRCUIT = [
  VENUES.abbeyGardens,
  VENUES.beaconHill,
  VENUES.lindenPark,
  VENUES.millMeadows,
];

/** Yields the position after each second of an endless walk. */
function* generateWalkPositions(source: SimulatedPositionSource) {
  const findPath = createPathFinder();
  let origin = convertToTownPoint(source.state.getState().position);
  while (true) {
    for (const destination of CIRCUIT) {
      const path = measurePath(findPath(origin, destination, 'walk'));
      for (
        let distanceM = 0;
        distanceM < path.lengthM;
        distanceM += MEAN_SPEEDS_MPS.walk
      ) {
        yield convertToCoordinates(path.getPointAt(distanceM));
      }
      origin = destination;
    }
  }
}

/** Moves source along the town's streets whenever it is tracking and not at rest. */
export function startSimulatedWalk(source: SimulatedPositionSource): void {
  const positions = generateWalkPositions(source);
  let elapsedS = 0;

  setInterval(() => {
    const { samplingMode, isAtRest, hasSignal } = source.state.getState();
    if (!samplingMode || isAtRest || !hasSignal) {
      return;
    }
    source.state.setState({ position: positions.next().value! });
    if (elapsedS % SAMPLING_INTERVALS_S[samplingMode] === 0) {
      source.measurePosition(MEAN_SPEEDS_MPS.walk);
    }
    elapsedS += 1;
  }, SECOND_MS);
}
