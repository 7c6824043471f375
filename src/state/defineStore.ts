import { createStore, useStore } from 'zustand';
import type { StateCreator, StoreApi } from 'zustand';
import type { Services } from '../services';
import { useServices } from './servicesContext';

export interface StoreHook<State> {
  <Slice>(select: (state: State) => Slice): Slice;
  /** The store itself, for another store or an event handler. */
  of: (services: Services) => StoreApi<State>;
}

/** A zustand store that is built, on first use, from the services handed to the app. */
export function defineStore<State>(
  define: (services: Services) => StateCreator<State>,
): StoreHook<State> {
  const stores = new WeakMap<Services, StoreApi<State>>();

  function of(services: Services): StoreApi<State> {
    const store = stores.get(services) ?? createStore(define(services));
    stores.set(services, store);
    return store;
  }

  function useSlice<Slice>(select: (state: State) => Slice): Slice {
    return useStore(of(useServices()), select);
  }

  return Object.assign(useSlice, { of });
}
