import { useStore } from 'zustand';
import type { PortalService } from '../services/portal';
import type { PortalStatus } from '../services/portal/link';
import { useServices } from './servicesContext';

export function usePortalStatus<Slice>(select: (status: PortalStatus) => Slice): Slice {
  return useStore(useServices().portal.status, select);
}

export function usePortalActions(): Omit<PortalService, 'status' | 'start' | 'forget'> {
  return useServices().portal;
}
