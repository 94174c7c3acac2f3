import { millisecondsInDay } from 'date-fns/constants';

import { toDay } from '../../src/utils/dates';
import { describeDemoBooths } from './demoBooths';
import { describeExtremeBooth } from './extremeBooth';
import { describeSizedBooth, LARGE_SIZE, USUAL_SIZE } from './sizedBooth';

/** `describeBooths({ language, now })` returns the descriptions that `insertSampleBooth` takes. */
export const SCENARIOS = {
  empty: { label: 'Fresh install', describeBooths: () => [] },
  blank: { label: 'Blank booth', describeBooths: () => [{ name: 'First Booth' }] },
  demo: { label: 'Demo booth', describeBooths: describeDemoBooths },
  unsettled: { label: 'Before settling up', describeBooths: describeUnsettledBooths },
  twoBooths: { label: 'Two active booths', describeBooths: describeTwoActiveBooths },
  unsold: {
    label: '150 items, no sales',
    describeBooths: ({ now }) => [describeSizedBooth({ ...USUAL_SIZE, productCount: 150, saleCount: 0, now })],
  },
  usual: { label: 'Usual size', describeBooths: ({ now }) => [describeSizedBooth({ ...USUAL_SIZE, now })] },
  large: { label: 'Ten times', describeBooths: ({ now }) => [describeSizedBooth({ ...LARGE_SIZE, now })] },
  extreme: { label: '60-character name', describeBooths: (context) => [describeExtremeBooth(context)] },
};

function describeUnsettledBooths(context) {
  const [currentBooth] = describeDemoBooths(context);
  return [{ ...currentBooth, expenses: [], holderNames: {}, cashCounts: [] }];
}

// On the free plan the second booth is read-only, as after a lapse.
function describeTwoActiveBooths(context) {
  const [currentBooth, pastBooth] = describeDemoBooths(context);
  const eventDay = toDay(context.now + 48 * millisecondsInDay);
  return [currentBooth, { ...pastBooth, archived: false, startDate: eventDay, endDate: eventDay }];
}
