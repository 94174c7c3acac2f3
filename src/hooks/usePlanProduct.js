import { useEffect, useState } from 'react';

import { usePlan } from '../context/PlanContext';
import { useServices } from '../context/ServicesContext';

/** Returns the store's `{ price, periodUnit, periodCount }`, undefined while it loads, or null when loading failed. */
export function usePlanProduct() {
  const { plan: planService } = useServices();
  const { hasCheckFailed } = usePlan();
  const [product, setProduct] = useState(undefined);

  // Depends on hasCheckFailed, so that the price loads once the store can be reached again.
  useEffect(() => {
    planService.getProduct().then(setProduct, () => setProduct((loadedProduct) => loadedProduct ?? null));
  }, [planService, hasCheckFailed]);

  return product;
}
