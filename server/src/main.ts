import { ConsoleLogger } from '@nestjs/common';
import { startApp } from './app.js';
import { runCommand } from './common/command.js';
import { readConfig } from './config/config.js';

await runCommand(async () => {
  const logger = new ConsoleLogger({ json: true });
  const app = await startApp(readConfig(process.env), logger);
  app.enableShutdownHooks();
  logger.log(`Listening at ${await app.getUrl()}`);
});
