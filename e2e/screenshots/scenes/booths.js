async function chooseFromBoothMenu(app, optionLabel) {
  await openBoothMenu(app);
  await app.pressButton(optionLabel);
}

async function captureList(app, name) {
  await app.getButton(app.t('booths.create')).waitFor();
  await app.captureScreen(name);
}

function openBoothMenu(app) {
  return app.pressButton(app.t('boothMenu.open', { name: '' }).trim());
}

function removeFirstMember(app) {
  return app.pressButton(app.t('boothMembers.removeLabel', { name: '' }).trim());
}

async function addMember(app, number, name, sharePercent) {
  await app.pressButton(app.t('boothMembers.add'));
  await app.fillField(app.t('boothMembers.nameLabel', { number }), name);
  await app.fillField(app.t('boothMembers.shareLabel', { number }), sharePercent);
}

module.exports = [
  {
    name: 'booths-new',
    query: { scenario: 'empty' },
    async run(app) {
      await captureList(app, 'empty');
      await app.pressButton(app.t('booths.create'));
      await app.captureScreen('form');

      await addMember(app, 1, 'Mina', '60');
      await addMember(app, 2, 'mina', '30');
      await addMember(app, 3, 'Sora', '3.5');
      await addMember(app, 4, 'Hana', '0');
      await addMember(app, 5, 'Dami', '0');
      await app.pressButton(app.t('common.save'));
      await app.captureScreen('form-errors');

      await app.fillField(app.t('boothEditor.name'), 'Paper Garden');
      await app.fillField(app.t('boothMembers.nameLabel', { number: 2 }), 'Jun');
      await app.pressButton(app.t('boothMembers.splitEqually'));
      await app.captureScreen('equal-split');

      await app.pressButton(app.t('common.save'));
      await app.getButton('Paper Garden').waitFor();
      await app.captureScreen('created');
      await chooseFromBoothMenu(app, app.t('common.edit'));
      await removeFirstMember(app);
      await app.captureScreen('remove-member');

      await app.pressButton(app.t('common.cancel'));
      await app.pressButton(app.t('common.save'));
      await chooseFromBoothMenu(app, app.t('boothMenu.archive'));
      await app.captureScreen('all-archived');

      await app.pressButton(app.t('archivedBooths.title'));
      await chooseFromBoothMenu(app, app.t('boothMenu.unarchive'));
      await app.captureScreen('none-archived');
    },
  },
  {
    name: 'booths-demo',
    query: { scenario: 'demo' },
    async run(app) {
      await openBoothMenu(app);
      await app.captureScreen('menu');
      await app.pressButton(app.t('common.delete'));
      await app.captureScreen('delete');

      await app.pressButton(app.t('common.cancel'));
      await chooseFromBoothMenu(app, app.t('common.edit'));
      await app.captureScreen('editor');
      await removeFirstMember(app);
      await app.captureScreen('member-has-sales');

      await app.pressButton(app.t('boothMembers.acknowledge'));
      await app.pressButton(app.t('common.save'));
      await chooseFromBoothMenu(app, app.t('boothCopy.title'));
      await app.captureScreen('copy');
      await app.pressButton(app.t('boothCopy.archiveAndCopy'));
      await app.getButton(app.t('common.save')).waitFor();
      await app.captureScreen('copied');

      await app.pressButton(app.t('common.save'));
      await app.getText(app.t('boothCopy.copied')).waitFor({ state: 'hidden' });
      await app.pressButton(app.t('archivedBooths.title'));
      await app.captureScreen('archived');
    },
  },
  {
    name: 'booths-paid',
    query: { scenario: 'twoBooths', plan: 'paid' },
    async run(app) {
      await captureList(app, 'list');
      await chooseFromBoothMenu(app, app.t('boothCopy.title'));
      await app.captureScreen('copy');
    },
  },
  {
    name: 'booths-lapsed',
    query: { scenario: 'twoBooths' },
    run: (app) => captureList(app, 'list'),
  },
  {
    name: 'booths-extreme',
    query: { scenario: 'extreme' },
    async run(app) {
      await captureList(app, 'list');
      await chooseFromBoothMenu(app, app.t('common.delete'));
      await app.captureScreen('delete');
      await app.pressButton(app.t('common.cancel'));
      await chooseFromBoothMenu(app, app.t('common.edit'));
      await app.captureScreen('editor');
    },
  },
];
