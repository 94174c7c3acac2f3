export const PAYMENT_METHODS = ['cash', 'transfer', 'card_external'];

export const PAYMENT_METHOD_APPEARANCE = {
  cash: { icon: 'cash-outline', tone: 'success' },
  transfer: { icon: 'swap-horizontal', tone: 'info' },
  card_external: { icon: 'card-outline', tone: 'violet' },
};
