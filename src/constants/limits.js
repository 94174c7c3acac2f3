export const MAX_BOOTH_NAME_LENGTH = 40;
export const MAX_EVENT_NAME_LENGTH = 60;
export const MAX_MEMBER_NAME_LENGTH = 20;
export const MAX_PRODUCT_NAME_LENGTH = 40;
export const MAX_CATEGORY_LENGTH = 20;
export const MAX_OFFER_NAME_LENGTH = 30;
export const MAX_EXPENSE_LABEL_LENGTH = 40;
export const MAX_ACCOUNT_FIELD_LENGTH = 30;
export const MAX_PICKUP_NOTE_LENGTH = 200;
export const MAX_PICKUP_CODE_LENGTH = 8_000;

export const MAX_PRICE = 10_000_000;
export const MAX_RECEIVED = 10_000_000;
export const MAX_EXPENSE_AMOUNT = 100_000_000;
export const MAX_CASH_COUNT = 1_000_000_000;
export const MAX_LINE_QTY = 999;
export const MAX_STOCK = 99_999;
export const FULL_SHARE_PERCENT = 100;

export const MAX_PRODUCT_COUNT = 2_000;
export const MAX_MEMBER_COUNT = 50;
export const MAX_OFFER_TIER_COUNT = 5;
export const MAX_IMPORT_ROW_COUNT = 10_000;
export const MAX_EXPORT_LINE_COUNT = 100_000;

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_IMPORT_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_BACKUP_BYTES = 300 * BYTES_PER_MEGABYTE;

export const FREE_ACTIVE_BOOTH_COUNT = 1;
export const FREE_EXPORT_SALE_COUNT = 30;
export const OFFLINE_PLAN_DAYS = 7;
export const OFFLINE_PLAN_WARNING_DAYS = 2;

export const LOW_STOCK_THRESHOLD = 5;
export const DOUBLE_TAP_TIMEOUT_MS = 300;
export const TOAST_TIMEOUT_MS = 5_000;
