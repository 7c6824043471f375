import { runCommand } from './common/command.js';
import { readConfig } from './config/config.js';
import { withDatabase } from './database/data-source.js';
import { EpochService } from './sync/epoch.service.js';
import { SyncEpoch } from './sync/sync-epoch.entity.js';

await runCommand(() =>
  withDatabase(readConfig(process.env), async (database) => {
    const epoch = await new EpochService(database.getRepository(SyncEpoch)).rotate();
    console.log(`The epoch is now ${epoch}. Each phone will send its data again when it syncs.`);
  }),
);
