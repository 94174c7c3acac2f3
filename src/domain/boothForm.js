import { FULL_SHARE_PERCENT } from '../constants/limits';
import { sumBy } from '../utils/collections';
import { normalizeText } from '../utils/text';
import { parseWholeNumber } from './wholeNumber';

const NEW_BOOTH = { name: '', eventName: '', startDate: null, endDate: null, isEqualSplit: false, members: [] };

/** Returns the form values of `booth`, or of a new booth when it is null. */
export function buildBoothFormValues(booth) {
  const { name, eventName, startDate, endDate, isEqualSplit, members } = booth ?? NEW_BOOTH;
  return {
    name,
    eventName,
    startDate,
    endDate,
    isEqualSplit,
    // useFieldArray reserves `id` for its own keys.
    members: members.map((member) => ({
      memberId: member.id,
      name: member.name,
      sharePercent: String(member.sharePercent),
    })),
  };
}

/** Returns the form values of a member added after `members`, with the share that they leave unassigned. */
export function buildNewMemberValues(members) {
  const unassignedPercent = Math.max(0, FULL_SHARE_PERCENT - sumSharePercents(members));
  return { memberId: null, name: '', sharePercent: String(unassignedPercent) };
}

/** Converts validated form values to the `details` and `members` params of `insertBooth` and `updateBooth`. */
export function parseBoothFormValues({ name, eventName, startDate, endDate, isEqualSplit, members }) {
  return {
    details: { name: normalizeText(name), eventName: normalizeText(eventName), startDate, endDate, isEqualSplit },
    members: members.map((member) => ({
      id: member.memberId,
      name: normalizeText(member.name),
      sharePercent: parseSharePercent(member.sharePercent),
    })),
  };
}

export function sumSharePercents(members) {
  return sumBy(members, (member) => parseSharePercent(member.sharePercent));
}

/** Whether a member before `index` has the same name as the one at `index`, ignoring letter case. */
export function hasDuplicateName(members, index) {
  const names = members.map((member) => normalizeText(member.name).toLowerCase());
  return names.slice(0, index).includes(names[index]);
}

export function areDatesOrdered({ startDate, endDate }) {
  return startDate === null || endDate === null || startDate <= endDate;
}

// Blank text counts as 0. So does invalid text, which is submitted only from a field that an equal split hides.
function parseSharePercent(text) {
  return parseWholeNumber(text, FULL_SHARE_PERCENT).value ?? 0;
}
