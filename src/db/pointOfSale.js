import { getCurrentCart } from './carts';
import { listOffers } from './offers';
import { listProducts } from './products';

/** Reads everything that selling needs in one queue task, so that the parts agree with each other. */
export async function getPointOfSaleData(connection, { boothId }) {
  return {
    products: await listProducts(connection, { boothId }),
    offers: await listOffers(connection, { boothId }),
    storedCart: await getCurrentCart(connection, { boothId }),
  };
}
