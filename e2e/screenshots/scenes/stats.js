async function openStats(app) {
  await app.openBooth();
  await app.openTab(app.t('tabs.Stats'));
}

function getProductRow(app, role, index) {
  return app.page.getByRole(role, { name: /, ₩[\d,]+$/ }).nth(index);
}

async function captureDrag(app) {
  const chart = app.page.getByRole('img', { name: /₩/ });
  await chart.hover({ position: { x: 80, y: 60 } });
  await app.page.mouse.down();
  await chart.hover({ position: { x: 150, y: 60 } });
  await chart.hover({ position: { x: 160, y: 60 } });
  await app.captureScreen('drag');
  await app.page.mouse.up();
}

module.exports = [
  {
    name: 'stats-demo',
    query: { scenario: 'demo' },
    async run(app) {
      await openStats(app);
      await app.page.getByRole('img', { name: /₩/ }).waitFor();
      await app.captureScreen('overview');
      await captureDrag(app);
      await getProductRow(app, 'radio', 1).click();
      await app.getButton(app.t('stats.chart.showAll')).waitFor();
      await app.captureScreen('item');
      await app.pressButton(app.t('stats.chart.showAll'));
      await app.pressButton(app.t('common.allDays'));
      await app.captureScreen('day-menu');
      await app.page.getByRole('radio', { name: app.t('common.today') }).click();
      await app.captureScreen('today');
      await app.pressButton(app.t('stats.sum.toggle'));
      await app.captureScreen('sum-empty');
      await getProductRow(app, 'checkbox', 1).click();
      await getProductRow(app, 'checkbox', 2).click();
      await app.captureScreen('sum');
      await app.pressButton(/^(Jun|준)$/);
      await app.captureScreen('sum-member');
    },
  },
  {
    name: 'stats-extreme',
    query: { scenario: 'extreme' },
    async run(app) {
      await openStats(app);
      await app.page.getByRole('img', { name: /₩/ }).waitFor();
      await app.captureScreen('overview');
      await app.pressButton(app.t('common.allDays'));
      await app.page.getByRole('radio', { name: app.t('common.today') }).click();
      await getProductRow(app, 'radio', 0).click();
      await app.getText(app.t('stats.chart.tooFewProductSales')).waitFor();
      await app.captureScreen('one-sale');
      await app.pressButton(app.t('stats.sum.toggle'));
      await app.pressButton(app.t('stats.sum.selectAll'));
      await app.captureScreen('sum');
    },
  },
  {
    name: 'stats-blank',
    query: { scenario: 'blank' },
    async run(app) {
      await openStats(app);
      await app.captureScreen('empty');
    },
  },
];
