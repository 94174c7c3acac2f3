// The app's own database code, transpiled for plain Node.
require('@babel/register');

const { randomUUID } = require('node:crypto');

const { insertSampleBooth } = require('../../../dev/sampleData/insertSampleBooth');
const { openDatabase } = require('../../../src/db/database');
const { insertSale } = require('../../../src/db/sales');
const { openNodeSqlite } = require('../../support/nodeSqlite');

function openDatabaseAt(filePath) {
  return openDatabase({ databaseFile: { open: async () => openNodeSqlite({ filePath }) }, createId: randomUUID });
}

module.exports = { insertSale, insertSampleBooth, openDatabaseAt };
