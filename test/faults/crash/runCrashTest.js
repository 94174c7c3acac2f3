// Kills a process that is saving sales at random moments, and checks the database after each kill.
// It covers a killed app, not a power cut: the operating system keeps every completed write.
// Usage: npm run test:crash -- [kill count]
const assert = require('node:assert/strict');
const { spawn } = require('node:child_process');
const { randomInt } = require('node:crypto');
const { once } = require('node:events');
const fs = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { createInterface } = require('node:readline');

const { insertSampleBooth, openDatabaseAt } = require('./appModules');
const { hasHotJournal, reopenAfterKill } = require('./reopenAfterKill');

const DEFAULT_KILL_COUNT = 200;
const MAX_KILL_DELAY_MS = 250;
const LINE_COUNT = 20;
const LINE = { unitPrice: 3_000, qty: 2, discount: 500 };

/** Creates the database and resolves with the `insertSale` parameters that the writer repeats. */
async function seedDatabase(filePath) {
  const database = await openDatabaseAt(filePath);
  const products = Array.from({ length: LINE_COUNT }, (_element, index) => ({ name: `Sticker ${index}` }));
  const booth = await database.runMutation(insertSampleBooth, { products }, { isReadOnlyExempt: true });
  await database.closeConnection();
  const lines = booth.products.map((product) => ({ productId: product.id, ...LINE }));
  return { boothId: booth.boothId, method: 'transfer', lines };
}

/** Kills a writer at a random time after its first sale. Resolves with the ids of the sales that it confirmed. */
async function runWriterUntilKilled(filePath, sale) {
  const args = [path.join(__dirname, 'saleWriter.js'), filePath, JSON.stringify(sale)];
  const writer = spawn(process.execPath, args, { stdio: ['ignore', 'pipe', 'inherit'] });
  const confirmedIds = [];
  createInterface({ input: writer.stdout })
    .on('line', (saleId) => confirmedIds.push(saleId))
    .once('line', () => setTimeout(() => writer.kill('SIGKILL'), randomInt(MAX_KILL_DELAY_MS)));

  const [exitCode, signal] = await once(writer, 'close');
  assert.equal(signal, 'SIGKILL', `The writer exited by itself with code ${exitCode}`);
  return confirmedIds;
}

/** Asserts that the file is sound, and that it has every sale of `expectedIds` and no partial sale. */
async function assertSalesIntact(connection, { expectedIds }) {
  assert.deepEqual(await connection.getAll('PRAGMA integrity_check'), [{ integrityCheck: 'ok' }]);
  assert.deepEqual(await connection.getAll('PRAGMA foreign_key_check'), []);

  const sales = await connection.getAll(
    `SELECT sales.id, total, COUNT(sale_id) AS line_count, SUM(unit_price * qty - discount) AS line_total
     FROM sales LEFT JOIN sale_lines ON sale_id = sales.id
     GROUP BY sales.id`,
  );
  const storedIds = new Set(sales.map((sale) => sale.id));
  const lostIds = expectedIds.filter((saleId) => !storedIds.has(saleId));
  const partialSales = sales.filter((sale) => sale.lineCount !== LINE_COUNT || sale.lineTotal !== sale.total);
  assert.deepEqual({ lostIds, partialSales }, { lostIds: [], partialSales: [] });
}

async function runKills(filePath, killCount) {
  const sale = await seedDatabase(filePath);
  const confirmedIds = [];
  let rollbackCount = 0;

  for (let killIndex = 0; killIndex < killCount; killIndex += 1) {
    confirmedIds.push(...(await runWriterUntilKilled(filePath, sale)));
    if (hasHotJournal(filePath)) rollbackCount += 1;

    const database = await reopenAfterKill(filePath);
    await database.runQuery(assertSalesIntact, { expectedIds: confirmedIds });
    await database.closeConnection();
  }
  return { saleCount: confirmedIds.length, rollbackCount };
}

async function main() {
  const killCount = Number(process.argv[2] ?? DEFAULT_KILL_COUNT);
  if (!Number.isInteger(killCount) || killCount < 1) {
    throw new RangeError(`kill count must be a positive integer, got ${process.argv[2]}`);
  }

  const directory = fs.mkdtempSync(path.join(tmpdir(), 'wanpan-crash-'));
  try {
    const { saleCount, rollbackCount } = await runKills(path.join(directory, 'wanpan.db'), killCount);
    console.log(`${killCount} kills, ${rollbackCount} of them inside a commit that was then rolled back.`);
    console.log(`${saleCount} confirmed sales: none lost, and no partial sale.`);
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
}

main();
