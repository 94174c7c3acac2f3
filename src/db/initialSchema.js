// Money is integer won, `*_at` is epoch milliseconds, and dates are local `yyyy-MM-dd`.
// Every foreign key is indexed, because SQLite otherwise scans the child table for each deleted parent row.
export const INITIAL_SCHEMA = `
CREATE TABLE booths (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  event_name TEXT NOT NULL DEFAULT '',
  start_date TEXT CHECK (start_date IS date(start_date)),
  end_date TEXT CHECK (end_date IS date(end_date)),
  archived INTEGER NOT NULL DEFAULT 0 CHECK (archived IN (0, 1)),
  is_equal_split INTEGER NOT NULL DEFAULT 0 CHECK (is_equal_split IN (0, 1)),
  bank_name TEXT NOT NULL DEFAULT '',
  account_number TEXT NOT NULL DEFAULT '',
  account_holder TEXT NOT NULL DEFAULT '',
  transfer_qr_photo_name TEXT,
  created_at INTEGER NOT NULL,
  CHECK (end_date >= start_date)
) STRICT;

CREATE TABLE members (
  id TEXT PRIMARY KEY,
  booth_id TEXT NOT NULL REFERENCES booths ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (name <> ''),
  share_percent INTEGER NOT NULL CHECK (share_percent BETWEEN 0 AND 100),
  position INTEGER NOT NULL CHECK (position >= 0)
) STRICT;
CREATE INDEX members_by_booth ON members (booth_id, position);

CREATE TABLE offers (
  id TEXT PRIMARY KEY,
  booth_id TEXT NOT NULL REFERENCES booths ON DELETE CASCADE,
  name TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('multi_buy', 'bundle')),
  price INTEGER CHECK (price BETWEEN 0 AND 10000000),
  created_at INTEGER NOT NULL,
  CHECK ((kind = 'bundle') = (price IS NOT NULL))
) STRICT;
CREATE INDEX offers_by_booth ON offers (booth_id);

CREATE TABLE offer_tiers (
  offer_id TEXT NOT NULL REFERENCES offers ON DELETE CASCADE,
  qty INTEGER NOT NULL CHECK (qty BETWEEN 2 AND 999),
  price INTEGER NOT NULL CHECK (price BETWEEN 0 AND 10000000),
  PRIMARY KEY (offer_id, qty)
) STRICT;

CREATE TABLE products (
  id TEXT PRIMARY KEY,
  booth_id TEXT NOT NULL REFERENCES booths ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (name <> ''),
  price INTEGER NOT NULL CHECK (price BETWEEN 0 AND 10000000),
  color TEXT NOT NULL,
  owner_member_id TEXT REFERENCES members ON DELETE SET NULL,
  initial_stock INTEGER CHECK (initial_stock BETWEEN 0 AND 99999),
  active INTEGER NOT NULL DEFAULT 1 CHECK (active IN (0, 1)),
  position INTEGER NOT NULL CHECK (position >= 0),
  category TEXT CHECK (category <> ''),
  photo_name TEXT,
  offer_id TEXT REFERENCES offers ON DELETE SET NULL,
  deleted_at INTEGER
) STRICT;
CREATE INDEX products_by_booth ON products (booth_id, position);
CREATE INDEX products_by_owner ON products (owner_member_id);
CREATE INDEX products_by_offer ON products (offer_id);

CREATE TABLE sales (
  id TEXT PRIMARY KEY,
  booth_id TEXT NOT NULL REFERENCES booths ON DELETE CASCADE,
  created_at INTEGER NOT NULL,
  total INTEGER NOT NULL CHECK (total >= 0),
  method TEXT NOT NULL CHECK (method IN ('cash', 'transfer', 'card_external')),
  received INTEGER CHECK (received BETWEEN total AND 10000000),
  change INTEGER CHECK (change IS received - total),
  status TEXT NOT NULL CHECK (status IN ('completed', 'voided')),
  voided_at INTEGER,
  CHECK ((method = 'cash') = (received IS NOT NULL)),
  CHECK ((status = 'voided') = (voided_at IS NOT NULL))
) STRICT;
CREATE INDEX sales_by_booth ON sales (booth_id, created_at, id, status, method, total);
CREATE INDEX sales_by_method ON sales (booth_id, method, status, created_at, total);
CREATE INDEX voided_sales_by_booth ON sales (booth_id, id) WHERE status = 'voided';

CREATE TABLE sale_lines (
  id TEXT PRIMARY KEY,
  sale_id TEXT NOT NULL REFERENCES sales ON DELETE CASCADE,
  product_id TEXT NOT NULL REFERENCES products,
  name_snapshot TEXT NOT NULL,
  unit_price INTEGER NOT NULL CHECK (unit_price BETWEEN 0 AND 10000000),
  qty INTEGER NOT NULL CHECK (qty BETWEEN 1 AND 999),
  discount INTEGER NOT NULL CHECK (discount BETWEEN 0 AND unit_price * qty),
  owner_member_id_snapshot TEXT REFERENCES members,
  position INTEGER NOT NULL CHECK (position >= 0)
) STRICT;
-- The trailing columns let Stats add up lines without reading the table.
CREATE INDEX sale_lines_by_sale ON sale_lines (sale_id, position, product_id, qty, unit_price, discount);
CREATE INDEX sale_lines_by_product ON sale_lines (product_id, qty, unit_price, discount);
CREATE INDEX sale_lines_by_owner ON sale_lines (owner_member_id_snapshot, qty, unit_price, discount, sale_id);

-- A cart's id becomes the id of its sale. The booth's current cart is the one without held_at.
CREATE TABLE carts (
  id TEXT PRIMARY KEY,
  booth_id TEXT NOT NULL REFERENCES booths ON DELETE CASCADE,
  manual_discount INTEGER NOT NULL DEFAULT 0 CHECK (manual_discount >= 0),
  held_at INTEGER
) STRICT;
CREATE INDEX carts_by_booth ON carts (booth_id);
CREATE UNIQUE INDEX current_cart_by_booth ON carts (booth_id) WHERE held_at IS NULL;

-- The line of a deleted product stays, without product_id, until POS drops it with a notice.
CREATE TABLE cart_lines (
  cart_id TEXT NOT NULL REFERENCES carts ON DELETE CASCADE,
  product_id TEXT REFERENCES products ON DELETE SET NULL,
  qty INTEGER NOT NULL CHECK (qty BETWEEN 1 AND 999),
  position INTEGER NOT NULL CHECK (position >= 0),
  UNIQUE (cart_id, product_id)
) STRICT;
CREATE INDEX cart_lines_by_product ON cart_lines (product_id);

CREATE TABLE pickup_scans (
  id TEXT PRIMARY KEY,
  booth_id TEXT NOT NULL REFERENCES booths ON DELETE CASCADE,
  raw_code TEXT NOT NULL CHECK (raw_code <> ''),
  scanned_at INTEGER NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('pending', 'handed')),
  handed_at INTEGER,
  note TEXT NOT NULL DEFAULT '',
  UNIQUE (booth_id, raw_code),
  CHECK ((status = 'handed') = (handed_at IS NOT NULL))
) STRICT;
CREATE INDEX pickup_scans_by_booth ON pickup_scans (booth_id, scanned_at, id);

CREATE TABLE expenses (
  id TEXT PRIMARY KEY,
  booth_id TEXT NOT NULL REFERENCES booths ON DELETE CASCADE,
  label TEXT NOT NULL CHECK (label <> ''),
  amount INTEGER NOT NULL CHECK (amount BETWEEN 1 AND 100000000),
  payer_member_id TEXT NOT NULL REFERENCES members,
  created_at INTEGER NOT NULL
) STRICT;
CREATE INDEX expenses_by_booth ON expenses (booth_id, created_at);
CREATE INDEX expenses_by_payer ON expenses (payer_member_id);

CREATE TABLE money_holders (
  booth_id TEXT NOT NULL REFERENCES booths ON DELETE CASCADE,
  method TEXT NOT NULL CHECK (method IN ('cash', 'transfer', 'card_external')),
  holder_member_id TEXT NOT NULL REFERENCES members,
  PRIMARY KEY (booth_id, method)
) STRICT;
CREATE INDEX money_holders_by_member ON money_holders (holder_member_id);

-- denomination_counts is a JSON object from face value to count, or NULL when only a total was entered.
CREATE TABLE cash_counts (
  booth_id TEXT NOT NULL REFERENCES booths ON DELETE CASCADE,
  day TEXT NOT NULL CHECK (day IS date(day)),
  cash_float INTEGER NOT NULL CHECK (cash_float BETWEEN 0 AND 1000000000),
  counted_total INTEGER CHECK (counted_total BETWEEN 0 AND 1000000000),
  denomination_counts TEXT CHECK (json_type(denomination_counts) = 'object'),
  PRIMARY KEY (booth_id, day)
) STRICT;

CREATE TABLE plan_state (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  is_paid INTEGER NOT NULL CHECK (is_paid IN (0, 1)),
  product_id TEXT,
  expires_at INTEGER,
  checked_at INTEGER NOT NULL
) STRICT;
`;
