import { createDevicePlanService } from './planService';

const FREE_STATUS = { isPaid: false, productId: null, expiresAt: null };
const PLAY_STATUS = { isPaid: true, productId: 'wanpan_pro_monthly', expiresAt: null };

function buildPurchase(overrides = {}) {
  return {
    productIds: ['wanpan_pro_monthly'],
    isPurchased: true,
    isAcknowledged: true,
    token: 'token-1',
    ...overrides,
  };
}

function buildNativeError(code) {
  return Object.assign(new Error(`The native call failed with ${code}`), { code });
}

function createService({ purchases = [], networkState = { isInternetReachable: true } } = {}) {
  const billing = {
    getProduct: jest.fn().mockResolvedValue({ price: '₩3,900', period: 'P1M' }),
    listPurchases: jest.fn().mockResolvedValue(purchases),
    purchase: jest.fn(),
    syncPurchases: jest.fn().mockResolvedValue(),
    acknowledgePurchase: jest.fn().mockResolvedValue(),
  };
  return { billing, service: createDevicePlanService({ billing, getNetworkState: async () => networkState }) };
}

describe('getStatus', () => {
  test('is free when the online store lists no subscription', async () => {
    await expect(createService().service.getStatus()).resolves.toEqual(FREE_STATUS);
  });

  test('is paid with a null expiresAt for a Google Play purchase', async () => {
    const { service } = createService({ purchases: [buildPurchase()] });

    await expect(service.getStatus()).resolves.toEqual(PLAY_STATUS);
  });

  test('rounds an App Store expiry to whole milliseconds', async () => {
    const { service } = createService({ purchases: [buildPurchase({ expiresAt: 1_802_842_860_000.4 })] });

    await expect(service.getStatus()).resolves.toMatchObject({ expiresAt: 1_802_842_860_000 });
  });

  test('ignores a purchase of another product', async () => {
    const { service } = createService({ purchases: [buildPurchase({ productIds: ['other_product'] })] });

    await expect(service.getStatus()).resolves.toEqual(FREE_STATUS);
  });

  test('does not report free while reachability is unknown', async () => {
    const { service } = createService({ networkState: {} });

    await expect(service.getStatus()).rejects.toMatchObject({ code: 'network' });
  });

  test('does not report free on a network that cannot reach the store', async () => {
    const { service, billing } = createService();
    billing.getProduct.mockRejectedValue(buildNativeError('ERR_STOREKIT_NETWORK_ERROR'));

    await expect(service.getStatus()).rejects.toMatchObject({ code: 'network' });
  });

  test('times out with a network error when the store never answers', async () => {
    const { service, billing } = createService();
    billing.listPurchases.mockReturnValue(new Promise(() => {}));

    const pendingError = service.getStatus().catch((error) => error);
    await jest.runAllTimersAsync();

    expect((await pendingError).code).toBe('network');
  });

  test('never asks the user to sign in', async () => {
    const { service, billing } = createService();

    await service.getStatus();

    expect(billing.syncPurchases).not.toHaveBeenCalled();
  });

  test('acknowledges a purchase that was confirmed while the app was closed', async () => {
    const { service, billing } = createService({ purchases: [buildPurchase({ isAcknowledged: false })] });

    await service.getStatus();

    expect(billing.acknowledgePurchase.mock.calls).toEqual([['token-1']]);
  });

  test('does not acknowledge a purchase twice', async () => {
    const { service, billing } = createService({ purchases: [buildPurchase()] });

    await service.getStatus();

    expect(billing.acknowledgePurchase).not.toHaveBeenCalled();
  });
});

describe('purchase', () => {
  test('is paid before the store lists the new purchase', async () => {
    const { service, billing } = createService();
    billing.purchase.mockResolvedValue([buildPurchase()]);

    await expect(service.purchase()).resolves.toEqual(PLAY_STATUS);
  });

  test('acknowledges the new purchase', async () => {
    const { service, billing } = createService();
    billing.purchase.mockResolvedValue([buildPurchase({ isAcknowledged: false })]);

    await service.purchase();

    expect(billing.acknowledgePurchase.mock.calls).toEqual([['token-1']]);
  });

  test('stays paid when acknowledging fails', async () => {
    console.warn.mockImplementation(() => {});
    const { service, billing } = createService();
    billing.purchase.mockResolvedValue([buildPurchase({ isAcknowledged: false })]);
    billing.acknowledgePurchase.mockRejectedValue(buildNativeError('ERR_PLAY_12'));

    await expect(service.purchase()).resolves.toEqual(PLAY_STATUS);
  });

  test('neither grants nor acknowledges a pending payment', async () => {
    const { service, billing } = createService();
    billing.purchase.mockResolvedValue([buildPurchase({ isPurchased: false, isAcknowledged: false })]);

    await expect(service.purchase()).resolves.toEqual(FREE_STATUS);
    expect(billing.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test('restores a subscription that the account already owns', async () => {
    const { service, billing } = createService({ purchases: [buildPurchase()] });
    billing.purchase.mockRejectedValue(buildNativeError('ERR_PLAY_7'));

    await expect(service.purchase()).resolves.toEqual(PLAY_STATUS);
  });

  test.each([
    ['ERR_STOREKIT_USER_CANCELLED', 'cancelled'],
    ['ERR_STOREKIT_NETWORK_ERROR', 'network'],
    ['ERR_STOREKIT_UNVERIFIED', 'refused'],
    ['ERR_PLAY_-1', 'network'],
    ['ERR_PLAY_1', 'cancelled'],
    ['ERR_PLAY_2', 'network'],
    ['ERR_PLAY_3', 'refused'],
    ['ERR_PLAY_12', 'network'],
    ['ERR_PRODUCT_NOT_FOUND', 'refused'],
  ])('reports %s as %s', async (nativeCode, expectedCode) => {
    const { service, billing } = createService();
    billing.purchase.mockRejectedValue(buildNativeError(nativeCode));

    await expect(service.purchase()).rejects.toMatchObject({ code: expectedCode });
  });
});

describe('restore', () => {
  test('finds a subscription that appears after syncing with the App Store', async () => {
    const { service, billing } = createService();
    billing.syncPurchases.mockImplementation(async () => billing.listPurchases.mockResolvedValue([buildPurchase()]));

    await expect(service.restore()).resolves.toMatchObject({ isPaid: true });
  });

  test('works on Google Play, which has no sync', async () => {
    const { service, billing } = createService({ purchases: [buildPurchase()] });
    delete billing.syncPurchases;

    await expect(service.restore()).resolves.toEqual(PLAY_STATUS);
  });
});

describe('getProduct', () => {
  test.each([
    ['P7D', 'day', 7],
    ['P1W', 'week', 1],
    ['P3M', 'month', 3],
    ['P1Y', 'year', 1],
  ])('parses the period %s', async (period, periodUnit, periodCount) => {
    const { service, billing } = createService();
    billing.getProduct.mockResolvedValue({ price: '$2.99', period });

    await expect(service.getProduct()).resolves.toEqual({ price: '$2.99', periodUnit, periodCount });
  });

  test('refuses a product that is not a subscription', async () => {
    const { service, billing } = createService();
    billing.getProduct.mockResolvedValue({ price: '$2.99', period: '' });

    await expect(service.getProduct()).rejects.toMatchObject({ code: 'refused' });
  });
});

test.each(['getProduct', 'getStatus', 'purchase', 'restore'])('%s needs the network', async (methodName) => {
  const { service } = createService({ purchases: [buildPurchase()], networkState: { isInternetReachable: false } });

  await expect(service[methodName]()).rejects.toMatchObject({ code: 'network' });
});

describe('without the billing module', () => {
  test('getStatus is free', async () => {
    await expect(createDevicePlanService({ billing: null }).getStatus()).resolves.toEqual(FREE_STATUS);
  });

  test.each(['getProduct', 'purchase', 'restore'])('%s is refused', async (methodName) => {
    await expect(createDevicePlanService({ billing: null })[methodName]()).rejects.toMatchObject({ code: 'refused' });
  });
});
