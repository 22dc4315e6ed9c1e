import type { components } from './generated/schema';

/** The server's request and response bodies, by name. */
export type Schemas = components['schemas'];

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
