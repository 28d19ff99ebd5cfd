import { Command } from 'commander';
import { createListCommand } from './commands/list';
import { createOffloadCommand } from './commands/offload';
import { createPanicCommand } from './commands/panic';
import { createRestoreCommand } from './commands/restore';
import { createSendCommand } from './commands/send';
import { createVerifyCommand } from './commands/verify';
import { printDiagnostic } from './output';

const program = new Command('dev:cli')
  .description("Runs Portside's engine on directories. The last line of standard output is JSON.")
  .addCommand(createOffloadCommand())
  .addCommand(createPanicCommand())
  .addCommand(createSendCommand())
  .addCommand(createRestoreCommand())
  .addCommand(createVerifyCommand())
  .addCommand(createListCommand());

program.parseAsync().catch((error: unknown) => {
  printDiagnostic('error', error);
  process.exitCode = 1;
});
