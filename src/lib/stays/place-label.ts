import { type Coordinates, formatCoordinates } from '@/lib/geo/coordinates';

/** A position with whatever is known about it. */
export type DescribedPosition = Coordinates & {
  placeName?: string | null;
  address?: string | null;
};

/** Nominatim separates the house number from its street: "18, Quay Street, …". */
const LEADING_HOUSE_NUMBER = /^(\d[\w/-]*), /;

function splitAddress(address: string) {
  const [street = '', ...areaParts] = address
    .replace(LEADING_HOUSE_NUMBER, '$1 ')
    .split(/\s*[,\n]\s*/);
  return { street, area: areaParts.join(', ') };
}

/** The title is the name, else the street, else the coordinates. */
export function getPlaceLabel(position: DescribedPosition) {
  const { street, area } = splitAddress(position.address ?? '');
  if (position.placeName) {
    return {
      title: position.placeName,
      subtitle: [street, area].filter(Boolean).join(', '),
    };
  }
  return { title: street || formatCoordinates(position), subtitle: area };
}

/** The first parts of a subtitle, which is all that a list row has room for. */
export function abbreviateSubtitle(subtitle: string): string {
  return subtitle.split(', ').slice(0, 2).join(', ');
}
