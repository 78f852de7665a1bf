import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';

type ProductState =
  { kind: 'loading' } | { kind: 'loaded'; localizedPrice: string } | { kind: 'unavailable' };

export function useProduct(): { product: ProductState; reloadProduct: () => void } {
  const { billing, logger } = useServices();
  const [product, setProduct] = useState<ProductState>({ kind: 'loading' });
  const isLoading = product.kind === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    billing.getProduct().then(
      ({ localizedPrice }) => setProduct({ kind: 'loaded', localizedPrice }),
      (error: unknown) => {
        logger.logError('billing.getProduct', error);
        setProduct({ kind: 'unavailable' });
      },
    );
  }, [isLoading, billing, logger]);

  return { product, reloadProduct: () => setProduct({ kind: 'loading' }) };
}
