// The child process of runCrashTest.js. It saves sales until it is killed, and prints each sale's id after its commit.
// Usage: node saleWriter.js <file path> <JSON of the insertSale parameters, without saleId>
const { randomUUID } = require('node:crypto');
const { writeSync } = require('node:fs');

const { insertSale, openDatabaseAt } = require('./appModules');

async function main() {
  const [filePath, serializedSale] = process.argv.slice(2);
  const database = await openDatabaseAt(filePath);
  while (true) {
    const sale = await database.runMutation(insertSale, { ...JSON.parse(serializedSale), saleId: randomUUID() });
    writeSync(process.stdout.fd, `${sale.id}\n`);
  }
}

main();
