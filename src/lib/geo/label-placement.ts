import {
  type Coordinates,
  RADIANS_PER_DEGREE,
  wrapLongitude,
} from './coordinates';

/** Keeps each label that does not overlap an earlier one. Sizes are in degrees of longitude. */
export function selectNonOverlappingLabels<Label extends Coordinates>(
  labels: Label[],
  size: { width: number; height: number },
): Label[] {
  const selectedLabels: Label[] = [];
  for (const label of labels) {
    const latHeight = size.height * Math.cos(label.lat * RADIANS_PER_DEGREE);
    const isOverlapping = selectedLabels.some(
      other =>
        Math.abs(wrapLongitude(other.lon - label.lon)) < size.width &&
        Math.abs(other.lat - label.lat) < latHeight,
    );
    if (!isOverlapping) {
      selectedLabels.push(label);
    }
  }
  return selectedLabels;
}
