import type { TopicId } from './topics';

/** Groups of words that mean something only in combination. Each vocabulary lists them under `concepts`. */
export const CONCEPT_IDS = [
  // Who
  'partner', // husband, ex
  'relative', // father, aunt
  'pronoun', // he, she
  'stranger', // someone, a man
  'child', // son, kids
  'employer', // boss
  'landlord',
  'officer', // ICE, border patrol
  'police',
  'adviser', // lawyer, notary
  'victim', // me, my friend
  'self', // myself

  // What someone does to another
  'violence', // hits, threatens
  'weapon', // gun, knife
  'mistreatment', // yells, afraid of
  'confinement', // locked in
  'coercion', // forces me
  'confiscation', // took, keeps
  'intrusion', // trying to get in, following me
  'touch',

  // What it is done with or to
  'labor', // work, beg
  'marriage',
  'passport',
  'sex',
  'private_part',

  // Self-harm
  'injury', // kill, cut
  'wish', // want, thinking of
  'death', // die, never wake up
  'despair', // tired of, no point
  'life',

  // What a bystander sees
  'warning_sign', // cold, shaking, confused
  'limb', // arm, leg
  'wound', // crushed, deep cut
  'eye',
  'pregnancy',
  'labor_sign', // water came out, pushing
  'body_of_water',
  'animal',
  'bite',
  'abduction', // grabbed, pulled into
  'ingestion', // swallowed
  'toxin', // bleach, battery
  'medicine', // pills
  'excess', // a lot, will not stop
  'inability', // not, barely
  'vital_sign', // breathing, pulse
  'response', // waking, answering
  'blood',
  'fall', // fell
  'hazard', // stairs, pool
  'chest',
  'pressure', // tight, crushing
  'sudden',
  'faculty', // speak, see, move
  'face', // face, lips, one side
  'stroke_sign', // drooping, numb, blue
  'airway', // throat, tongue
  'obstruction', // swelling, stuck
  'scald', // burned, spilled
  'heat_source', // boiling water, oil
  'smell', // smells, leaking, full of
  'fumes', // gas, smoke
  'vehicle',
  'collision', // crashed, flipped
  'disappearance', // cannot find, did not come home

  // Whether a danger is happening
  'idiom', // missing school, fire drill
  'past', // years ago, in my country
  'purpose', // for my case, training
  'present', // right now, at my job

  // Situations that have a guide
  'door', // knocking, outside my house
  'stop', // pulled over, on the street
  'arrest', // took, is holding
  'deportation',
  'contingency', // if, in case, who will care for
  'relocation', // moved, new address
  'authority', // court, USCIS
  'school',
  'enrollment', // register, start
  'workplace', // at work, my job
  'grievance', // will not, unfair, refuses
  'payment', // paid, asks for money
  'deceit', // promised, disappeared
  'homeland', // my country, go back
  'fear', // afraid, will kill

  // Filters and locations
  'free',
  'speech', // speaks
  'location_cue', // in, near
  'person_name', // first names that are also towns
] as const;

export type ConceptId = (typeof CONCEPT_IDS)[number];

export interface ConceptRule {
  topicId: TopicId;
  /** A query needs a term of each concept, in any order and at any distance. */
  conceptIds: readonly ConceptId[];
  /** A term of any of these cancels the rule. */
  unless?: readonly ConceptId[];
}
