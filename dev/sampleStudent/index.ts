import { DevSettings, Platform } from 'react-native';
import { selectLive } from '../../src/db/live';
import type { Core } from '../../src/services/core';
import { momentOf } from '../../src/utils/moment';
import { sampleStudent } from './records';

/** Loads the sample student on request: by `?sample` in a browser, or from a phone's dev menu. */
export function offerSampleStudent({ device, ledger }: Core): void {
  const load = (): Promise<void> =>
    ledger.transact(async (transaction) => {
      const isEmpty = (await selectLive(transaction.db, 'semester')).length === 0;
      if (isEmpty) await transaction.apply(sampleStudent(momentOf(device.clock.now()).date));
      else console.info('The sample student is loaded only into an app that has no data.');
    });

  if (Platform.OS !== 'web') DevSettings.addMenuItem('Load the sample student', () => void load());
  else if (new URLSearchParams(location.search).has('sample')) void load();
}
