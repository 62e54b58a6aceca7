import type { StoreProduct } from '@back-and-neck/domain';
import type { ReactElement } from 'react';
import { Choice, ChoiceGroup } from '@/components/ui';
import type { PricedProduct } from '@/lib/services/billing/types';
import { PRODUCT_WORDS, priceLine } from './productWords';

interface PlanChoicesProps {
  products: PricedProduct[];
  chosen: StoreProduct;
  onChoose: (product: StoreProduct) => void;
}

export function PlanChoices({ products, chosen, onChoose }: PlanChoicesProps): ReactElement {
  return (
    <ChoiceGroup label="Subscription">
      {products.map((priced) => (
        <Choice
          key={priced.product}
          role="radio"
          label={`${PRODUCT_WORDS[priced.product].name} · ${priceLine(priced)}`}
          detail={PRODUCT_WORDS[priced.product].detail}
          checked={priced.product === chosen}
          onPress={() => onChoose(priced.product)}
        />
      ))}
    </ChoiceGroup>
  );
}
