#!/usr/bin/env node
import { Command } from 'commander';

// Each command loads its own code, so that `--help` answers at once.
const program = new Command('dental-member')
  .description("A dental insurer's member app, API and agent console")
  .option('--settings <file>', 'read NAME=value settings from a file; the environment wins over it')
  .hook('preAction', (command) => {
    const { settings } = command.opts<{ settings?: string }>();
    if (settings) process.loadEnvFile(settings);
  });

program
  .command('demo')
  .description('serve made-up records, with public logins')
  .action(async () => (await import('./listen')).runServer('demo'));

program
  .command('serve')
  .description("serve the insurer's own data")
  .action(async () => (await import('./listen')).runServer('serve'));

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
