import { useServices } from '../state/servicesContext';
import type { Device } from '../types/device';

/** The parts of the phone that a screen may use directly. Stored data comes through the stores. */
export function useDevice(): Omit<Device, 'openDatabase' | 'storage' | 'keystore'> {
  return useServices().device;
}
