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

export interface ZipLookup {
  /** Returns the record of a five-digit `zip`, or null if the table lacks it. */
  findByZip(zip: string): ZipRecord | null;
  /** Returns the record nearest to `coordinates`, or null far outside the United States. */
  findNearest(coordinates: Coordinates): ZipRecord | null;
}

/** A map viewport: its center and its full span in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lonDelta: number;
}
