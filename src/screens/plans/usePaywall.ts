import { useEffect, useRef, useState } from 'react';

import { loadProducts, type PurchaseOutcome, purchaseProduct } from '@/actions/billing';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppState } from '@/hooks/useAppState';
import { findById } from '@/models/collections';
import {
  getProductAvailability,
  type Product,
  PRODUCT_IDS,
  type ProductId,
} from '@/models/purchases';

type ProductList = readonly Product[] | 'loading' | 'unavailable';

interface PaywallState {
  readonly products: ProductList;
  readonly selectedProduct: Product | undefined;
  readonly purchaseStatus: PurchaseOutcome | 'purchasing' | 'idle';
  readonly selectProduct: (productId: ProductId) => void;
  readonly reloadProducts: () => void;
  readonly buyProduct: (productId: ProductId) => Promise<void>;
}

export function usePaywall(): PaywallState {
  const context = useAppContext();
  const tier = useAppState((state) => state.entitlement.tier);
  const [products, setProducts] = useState<ProductList>('loading');
  const [chosenProductId, setChosenProductId] = useState<ProductId>();
  const [purchaseStatus, setPurchaseStatus] = useState<PaywallState['purchaseStatus']>('idle');
  const isPurchasingRef = useRef(false);

  useEffect(() => {
    if (products !== 'loading') return;
    loadProducts(context).then(
      (storeProducts) =>
        setProducts(PRODUCT_IDS.flatMap((id) => findById(storeProducts, id) ?? [])),
      () => setProducts('unavailable'),
    );
  }, [context, products]);

  async function buyProduct(productId: ProductId): Promise<void> {
    if (isPurchasingRef.current) return;
    isPurchasingRef.current = true;
    setPurchaseStatus('purchasing');
    setPurchaseStatus(await purchaseProduct(context, productId));
    isPurchasingRef.current = false;
  }

  const availableProducts =
    typeof products === 'string'
      ? []
      : products.filter(({ id }) => getProductAvailability(tier, id) === 'available');

  return {
    products,
    selectedProduct: findById(availableProducts, chosenProductId) ?? availableProducts[0],
    purchaseStatus,
    selectProduct: setChosenProductId,
    reloadProducts: () => setProducts('loading'),
    buyProduct,
  };
}
