import type { Generated } from 'kysely';
import type { Category, Condition, ListingState, SaleState } from '@core/market/types';

declare module '../platform/database/types' {
  interface Tables {
    listings: {
      id: string;
      sellerId: string;
      title: string;
      category: Category;
      priceKrw: number;
      condition: Condition;
      size: string | null;
      areaText: string;
      photos: string[];
      description: string;
      state: Generated<ListingState>;
      stateBeforeHiding: SaleState | null;
      createdAt: Date;
      searchText: string;
    };
  }
}
