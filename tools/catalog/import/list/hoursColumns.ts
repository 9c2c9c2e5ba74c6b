import { capitalize } from 'es-toolkit';

import { parseYesNo } from '../../cells/yesNo';
import { readSchedule } from '../../hours/readSchedule';
import { splitWords } from '../../rows/nameWords';
import { formatTimeRange, qualifyHours } from '../partner/hoursText';
import { parseIfValid } from '../partner/parseIfValid';

type SlotPart = 'days' | 'times' | 'opens' | 'closes';

/** The columns that together give one day's hours, such as "Day 1", "Open 1" and "Close 1". */
export interface HoursSlot {
  /** Set if the headings name the weekday, as "Monday Open" does. */
  weekday: string | undefined;
  columnIndexes: Partial<Record<SlotPart, number>>;
}

const WEEKDAY_PATTERN =
  /mon(?:day)?|tue(?:sday|s(?!tart))?|wed(?:nesday)?|thu(?:rsday|rs(?!tart)|r)?|fri(?:day)?|sat(?:urday)?|sun(?:day)?/;

/** Each applies to a heading without its spaces, number and weekday. */
const PART_PATTERNS: [SlotPart, RegExp][] = [
  [
    'days',
    /^(?:distribution|open|service|week)?days?(?:code|of(?:the)?week|ofoperation)?$|^daysopen$/,
  ],
  ['opens', /^(?:day|hours|time)?(?:open(?:s|ing)?|starts?|from)(?:at|time)?$/],
  ['closes', /^(?:day|hours|time)?(?:clos(?:es?|ing)|ends?|to)(?:at|time)?$/],
  ['times', /^(?:day|distribution)?(?:hours|hrs|times?)$/],
];

/** The week of the month after its day, as in "Sat3rd" and "FriLast". */
const TRAILING_WEEK_PATTERN = /^([a-z]+?) ?(\d(?:st|nd|rd|th)|last)$/i;

function findSlotPart(key: string, hasWeekday: boolean): SlotPart | undefined {
  const remainder = key.replace(WEEKDAY_PATTERN, '').replace(/\d+/, '');
  return hasWeekday && remainder === ''
    ? 'times'
    : PART_PATTERNS.find(([, pattern]) => pattern.test(remainder))?.[0];
}

/** Groups the columns over which a list spreads its hours. */
export function findHoursSlots(headings: string[]): HoursSlot[] {
  const slotsByKey = new Map<string, HoursSlot>();
  headings.forEach((heading, columnIndex) => {
    const key = splitWords(heading).join('');
    const weekday = WEEKDAY_PATTERN.exec(key)?.[0].slice(0, 3);
    const part = findSlotPart(key, weekday !== undefined);
    if (!part) {
      return;
    }
    const slotKey = `${weekday}|${key.replace(/\D/g, '')}`;
    const slot = slotsByKey.get(slotKey) ?? { weekday, columnIndexes: {} };
    // A second opening time in one slot is a mislabeled closing time.
    const isRepeat = part === 'opens' && 'opens' in slot.columnIndexes;
    slot.columnIndexes[isRepeat ? 'closes' : part] = columnIndex;
    slotsByKey.set(slotKey, slot);
  });
  // With no day, "Open" or "Hours" alone is an ordinary column.
  return [...slotsByKey.values()].filter(
    ({ weekday, columnIndexes }) =>
      weekday ||
      'days' in columnIndexes ||
      Object.keys(columnIndexes).length > 1,
  );
}

function formatSlot(
  { weekday, columnIndexes }: HoursSlot,
  cells: string[],
): string {
  const getText = (part: SlotPart): string =>
    cells[columnIndexes[part] ?? -1] ?? '';
  const days = weekday
    ? capitalize(weekday)
    : getText('days').replace(TRAILING_WEEK_PATTERN, '$2 $1');
  const firstText = getText('times') || getText('opens');
  const isOpen = /^closed$/i.test(firstText)
    ? false
    : parseIfValid(firstText, parseYesNo);
  if (isOpen === false || (weekday && !firstText)) {
    return '';
  }
  // A tick under a weekday leaves the times to another column.
  if (isOpen && !getText('closes')) {
    return days;
  }

  const times =
    getText('times') || formatTimeRange(getText('opens'), getText('closes'));
  const text = `${days} ${times}`.trim();
  // Without parentheses, the end of "9-12 1st and 3rd" would apply to the next slot's day.
  return days && times && !readSchedule(text)
    ? qualifyHours(days, [times])
    : text;
}

/** Returns the hours of each of `slots` that is filled in `cells`. */
export function formatSlots(slots: HoursSlot[], cells: string[]): string[] {
  return slots.map((slot) => formatSlot(slot, cells)).filter(Boolean);
}
