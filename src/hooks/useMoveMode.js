import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { useAndroidBackButton } from './useAndroidBackButton';

/**
 * Arranges tiles without dragging: one tap selects a product, and the next calls `onMove(product, toIndex)` with the
 * index of the tapped tile. The mode ends with Android's Back and when the screen loses focus.
 */
export function useMoveMode(onMove) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const [isActive, setIsActive] = useState(false);
  const [selectedProduct, setSelectedProduct] = useState(null);

  const stopMoving = useCallback(() => {
    setIsActive(false);
    setSelectedProduct(null);
  }, []);

  const handleTilePress = useCallback(
    (product, index) => {
      haptics.playTap();
      if (selectedProduct && selectedProduct.id !== product.id) onMove(selectedProduct, index);
      setSelectedProduct(selectedProduct ? null : product);
    },
    [haptics, selectedProduct, onMove],
  );

  useAndroidBackButton(isActive, stopMoving);
  useEffect(() => navigation.addListener('blur', stopMoving), [navigation, stopMoving]);

  return { isActive, selectedProduct, startMoving: () => setIsActive(true), stopMoving, handleTilePress };
}
