import type { Coordinates } from './distance';

/** The point that distances are measured from. */
export interface Origin extends Coordinates {
  /** Selects the statewide resources. Null if no ZIP code is near the point. */
  state: string | null;
}

export interface ZipRecord extends Coordinates {
  zip: string;
  city: string;
  state: string;
}

/** A town, borough or neighborhood, or a whole state, which lies at its largest town. */
export interface Town extends Coordinates {
  kind: 'town' | 'state';
  /** The English name. */
  name: string;
  state: string;
  /** A ZIP code at or near the center. */
  zip: string;
  /** 0 if unknown, as for most towns with under 1,000 residents. A state has the sum of its towns. */
  population: number;
}

export interface ZipLookup {
  /** Returns the record of a five-digit `zip`, or null if the table lacks it. */
  findByZip(zip: string): ZipRecord | null;
  /** Returns the record nearest to `coordinates`, or null outside the United States. */
  findNearest(coordinates: Coordinates): ZipRecord | null;
}

/** A map viewport: its center and its full span in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lonDelta: number;
}
