import type { Language } from '@core/language';
import type { Api } from './http/api';
import type { Site } from './site';
import type { Sweep } from './sweeps';

export interface LinkPreview {
  title: string;
  description: string;
  imageUrl?: string | null;
}

/** One part of the product, as the server mounts it. */
export interface Area {
  routes(api: Api, site: Site): void | Promise<void>;
  sweeps?: Sweep[];
  /** What messengers show for the shared page `/PAGE/ID`. It is what a guest may see, or null. */
  preview?: {
    page: string;
    describe(site: Site, id: string, language: Language): Promise<LinkPreview | null>;
  };
}
