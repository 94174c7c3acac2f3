async function chooseFromBoothMenu(app, optionLabel) {
  await openBoothMenu(app);
  await app.pressButton(optionLabel);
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
      await app.capture('empty');
      await app.pressButton(app.t('booths.create'));
      await app.capture('form');

      await addMember(app, 1, 'Mina', '60');
      await addMember(app, 2, 'mina', '30');
      await addMember(app, 3, 'Sora', '3.5');
      await addMember(app, 4, 'Hana', '0');
      await addMember(app, 5, 'Dami', '0');
      await app.pressButton(app.t('common.save'));
      await app.capture('form-errors');

      await app.fillField(app.t('boothEditor.name'), 'Paper Garden');
      await app.fillField(app.t('boothMembers.nameLabel', { number: 2 }), 'Jun');
      await app.pressButton(app.t('boothMembers.splitEqually'));
      await app.capture('equal-split');

      await app.pressButton(app.t('common.save'));
      await app.getButton('Paper Garden').waitFor();
      await app.capture('created');
      await chooseFromBoothMenu(app, app.t('common.edit'));
      await removeFirstMember(app);
      await app.capture('remove-member');

      await app.pressButton(app.t('common.cancel'));
      await app.pressButton(app.t('common.save'));
      await chooseFromBoothMenu(app, app.t('boothMenu.archive'));
      await app.capture('all-archived');

      await app.pressButton(app.t('archivedBooths.title'));
      await chooseFromBoothMenu(app, app.t('boothMenu.unarchive'));
      await app.capture('none-archived');
    },
  },
  {
    name: 'booths-demo',
    query: { scenario: 'demo' },
    async run(app) {
      await openBoothMenu(app);
      await app.capture('menu');
      await app.pressButton(app.t('common.delete'));
      await app.capture('delete');

      await app.pressButton(app.t('common.cancel'));
      await chooseFromBoothMenu(app, app.t('common.edit'));
      await app.capture('editor');
      await removeFirstMember(app);
      await app.capture('member-has-sales');

      await app.pressButton(app.t('boothMembers.acknowledge'));
      await app.pressButton(app.t('common.save'));
      await chooseFromBoothMenu(app, app.t('boothCopy.title'));
      await app.capture('copy');
      await app.pressButton(app.t('boothCopy.archiveAndCopy'));
      await app.getButton(app.t('common.save')).waitFor();
      await app.capture('copied');

      await app.pressButton(app.t('common.save'));
      await app.getText(app.t('boothCopy.copied')).waitFor({ state: 'hidden' });
      await app.pressButton(app.t('archivedBooths.title'));
      await app.capture('archived');
    },
  },
  {
    name: 'booths-paid',
    query: { scenario: 'twoBooths', plan: 'paid' },
    async run(app) {
      await app.capture('list');
      await chooseFromBoothMenu(app, app.t('boothCopy.title'));
      await app.capture('copy');
    },
  },
  {
    name: 'booths-lapsed',
    query: { scenario: 'twoBooths' },
    run: (app) => app.capture('list'),
  },
  {
    name: 'booths-extreme',
    query: { scenario: 'extreme' },
    async run(app) {
      await app.capture('list');
      await chooseFromBoothMenu(app, app.t('common.delete'));
      await app.capture('delete');
      await app.pressButton(app.t('common.cancel'));
      await chooseFromBoothMenu(app, app.t('common.edit'));
      await app.capture('editor');
    },
  },
];
