import type { Problem } from '../../problems';
import type { SourceRow } from '../types';

/** A row of a partner's list or directory. `cells` hold the partner's own text, and `cells.id` its own key, if any. */
export interface PartnerRow extends SourceRow {
  /** Empty if the partner names none. */
  organization: string;
  /** The partner's own terms for the service. */
  categories: string[];
  /** Text that is not published, but may say that the address is secret. */
  remarks: string[];
  /** The faults found so far. Each is reported, whether or not the row is skipped. */
  problems: Problem[];
}

export interface PartnerOptions {
  /** The text of the `sources` cell, from which the id prefix is made. */
  source: string;
  output: string;
  /** The state code for rows that give none. */
  state?: string;
}
