/** Returns the offer's name or, when it has none, its terms. */
export function describeOffer(t, offer) {
  return offer.name || listOfferTerms(t, offer).join(' · ');
}

/** Returns one string per price of `offer`, such as "3 for ₩5,000". */
export function listOfferTerms(t, offer) {
  if (offer.kind === 'bundle') return [t('offers.bundleTerms', { qty: offer.productIds.length, price: offer.price })];
  return offer.tiers.map(({ qty, price }) => t('offers.tierTerms', { qty, price }));
}
