const { millisecondsInDay } = require('date-fns/constants');

function openPlan(app, planNameKey = 'booths.freePlan') {
  return app.pressButton(app.t(planNameKey));
}

/** Relaunches a paid app with `query`, `dayCount` days later. */
async function relaunchPaidApp(app, { dayCount, query }) {
  await app.getButton(app.t('booths.paidPlan')).waitFor();
  const now = await app.page.evaluate(() => Date.now());
  await app.page.clock.setSystemTime(now + dayCount * millisecondsInDay);
  await app.launch(query);
}

module.exports = [
  {
    name: 'plan-purchase',
    query: { scenario: 'extreme' },
    async run(app) {
      await app.pressButton(app.t('booths.create'));
      await app.captureScreen('1-booth-limit');
      await app.pressButton(app.t('plan.links.terms'));
      await app.captureScreen('2-terms');
      await app.pressButton(app.t('common.back'));
      await app.pressButton(app.t('plan.links.privacy'));
      await app.captureScreen('3-privacy');
      await app.pressButton(app.t('common.back'));
      await app.pressButton(app.t('plan.restore'));
      await app.captureScreen('4-nothing-to-restore');
      await app.pressButton(app.t('plan.buy'));
      await app.captureScreen('5-paid');
    },
  },
  {
    name: 'plan-export',
    query: { scenario: 'demo' },
    async run(app) {
      await app.openBooth();
      await app.openTab(app.t('tabs.Records'));
      await app.pressButton(app.t('salesExport.action'));
      await app.pressButton(app.t('salesExport.freeLimit.viewPlan'));
      await app.captureScreen('limit');
    },
  },
  {
    name: 'plan-slow',
    query: { planLatency: 60_000 },
    async run(app) {
      await openPlan(app);
      await app.captureScreen('1-loading');
      await app.pressButton(app.t('plan.buy'));
      await app.captureScreen('2-busy');
    },
  },
  {
    name: 'plan-store',
    query: { plan: 'pending' },
    async run(app) {
      await openPlan(app);
      await app.pressButton(app.t('plan.buy'));
      await app.captureScreen('1-pending');
      await app.launch({ planError: 'refused' });
      await openPlan(app);
      await app.pressButton(app.t('plan.buy'));
      await app.captureScreen('2-refused');
      await app.launch({ planError: 'network' });
      await openPlan(app);
      await app.pressButton(app.t('plan.buy'));
      await app.captureScreen('3-network-needed');
    },
  },
  {
    name: 'plan-lapse',
    query: { scenario: 'twoBooths', plan: 'paid' },
    async run(app) {
      await relaunchPaidApp(app, { dayCount: 6, query: { planError: 'network' } });
      await app.captureScreen('1-offline-booth-list');
      await openPlan(app, 'booths.paidPlan');
      await app.captureScreen('2-offline');
      await app.pressButton(app.t('common.close'));
      await relaunchPaidApp(app, { dayCount: 2, query: { planError: 'network' } });
      await app.pressButton(app.t('booths.create'));
      await app.captureScreen('3-paused');
      await app.launch({ plan: 'free', planError: '' });
      await openPlan(app);
      await app.captureScreen('4-ended');
    },
  },
];
