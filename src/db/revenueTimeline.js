import { buildSellingPeriod, sumDurations } from '../domain/timeAxis';
import { getDayRange, toDay } from '../utils/dates';

// About one point per pixel of the graph on a small phone.
const BUCKET_COUNT = 200;

/**
 * Resolves with the cumulative revenue on `day` (null for all days) of `productId` (null for all products):
 *
 *   periods    `{ startAt, endAt }` for each day with a completed sale of any product, oldest first
 *   points     `{ timestamp, revenue }`, the exact revenue up to and including the sale at `timestamp`
 *   saleCount  the number of sales behind `points`
 *
 * Sales that are close in time share a point, so the number of points does not grow with the number of sales.
 */
export async function getRevenueTimeline(connection, { boothId, day = null, productId = null }) {
  const range = getDayRange(day);
  const periods = await listSellingPeriods(connection, boothId, range);
  const bucketMs = Math.max(1, Math.ceil(sumDurations(periods) / BUCKET_COUNT));
  const listBuckets = productId === null ? listBoothBuckets : listProductBuckets;
  const buckets = await listBuckets(connection, { boothId, productId, bucketMs, ...range });

  const points = [];
  let saleCount = 0;
  let revenue = 0;
  for (const bucket of buckets) {
    saleCount += bucket.saleCount;
    revenue += bucket.revenue;
    points.push({ timestamp: bucket.lastSaleAt, revenue });
  }
  return { periods, points, saleCount };
}

async function listSellingPeriods(connection, boothId, { startAt, endAt }) {
  const periods = [];
  let firstSaleAt = await findSaleTimestamp(connection, 'MIN', { boothId, startAt, endAt });
  while (firstSaleAt !== null) {
    const dayRange = getDayRange(toDay(firstSaleAt));
    const lastSaleAt = await findSaleTimestamp(connection, 'MAX', { boothId, ...dayRange });
    periods.push(buildSellingPeriod(firstSaleAt, lastSaleAt));
    firstSaleAt = await findSaleTimestamp(connection, 'MIN', { boothId, startAt: dayRange.endAt, endAt });
  }
  return periods;
}

// `aggregate` is 'MIN' or 'MAX'. SQLite answers one of them with an index seek, but scans the range for both.
async function findSaleTimestamp(connection, aggregate, { boothId, startAt, endAt }) {
  const { createdAt } = await connection.getFirst(
    `SELECT ${aggregate}(created_at) AS created_at
     FROM sales
     WHERE booth_id = ? AND created_at >= ? AND created_at < ? AND status = 'completed'`,
    [boothId, startAt, endAt],
  );
  return createdAt;
}

function listBoothBuckets(connection, { boothId, startAt, endAt, bucketMs }) {
  return connection.getAll(
    `SELECT MAX(created_at) AS last_sale_at, COUNT(*) AS sale_count, SUM(total) AS revenue
     FROM sales
     WHERE booth_id = ? AND created_at >= ? AND created_at < ? AND status = 'completed'
     GROUP BY CAST(created_at / ? AS INTEGER)
     ORDER BY last_sale_at`,
    [boothId, startAt, endAt, bucketMs],
  );
}

// CROSS JOIN makes SQLite start from the product's lines instead of from every sale of the booth.
function listProductBuckets(connection, { boothId, productId, startAt, endAt, bucketMs }) {
  return connection.getAll(
    `SELECT MAX(created_at) AS last_sale_at, COUNT(*) AS sale_count, SUM(unit_price * qty - discount) AS revenue
     FROM sale_lines CROSS JOIN sales ON sales.id = sale_id
     WHERE product_id = ? AND booth_id = ? AND created_at >= ? AND created_at < ? AND status = 'completed'
     GROUP BY CAST(created_at / ? AS INTEGER)
     ORDER BY last_sale_at`,
    [productId, boothId, startAt, endAt, bucketMs],
  );
}
