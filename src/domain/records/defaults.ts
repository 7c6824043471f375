import type { Provenance, Settings } from '../../types/records';
import { SETTINGS_ID } from './ids';

export const MANUAL: Provenance = { source: 'manual', sourceId: null, portalRef: null };

export const DEFAULT_SETTINGS: Settings = {
  id: SETTINGS_ID,
  defaultTargetPct: 75,
  scale: '10',
  customLetters: [],
  decimals: 2,
  rounding: 'half-up',
  retakeRule: null,
  percentage: null,
};
