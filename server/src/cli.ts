import { Command } from 'commander';
import { formatCommands } from './cli/format-commands.ts';
import { speechCommands } from './cli/speech-commands.ts';
import { translationCommands } from './cli/translation-commands.ts';

const program = new Command('cli').description('Cuefinch operator commands');
for (const command of [...speechCommands, ...translationCommands, ...formatCommands]) {
  program.addCommand(command);
}

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
