/** Runs the app's engine on files and prints one JSON object per line. Each command is a module in commands/. */
import { USAGE_EXIT_CODE, UsageError } from './commandLine';

const SYNOPSES = new Map([
  ['score', 'score FILE...'],
  ['engrave', 'engrave FILE... [--output-directory DIRECTORY]'],
  ['grade', 'grade PERFORMANCE.json... [--follow]'],
  ['plan', 'plan FILE...'],
  ['content', 'content'],
  ['sight-reading', 'sight-reading LEVEL COUNT'],
]);

interface CommandModule {
  runCommand(args: string[]): void;
}

async function runInspect([commandName = '', ...args]: string[]): Promise<void> {
  const synopsis = SYNOPSES.get(commandName);
  try {
    if (!synopsis) throw new UsageError(`COMMAND "${commandName}" is unknown.`);
    const command: CommandModule = await import(`./commands/${commandName}.ts`);
    command.runCommand(args);
  } catch (error) {
    if (!(error instanceof UsageError)) throw error;
    console.error(error.message);
    for (const line of synopsis ? [synopsis] : SYNOPSES.values()) {
      console.error(`Usage: npm run -s inspect -- ${line}`);
    }
    process.exitCode = USAGE_EXIT_CODE;
  }
}

// A reader such as `head` closes the pipe when it has enough.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

void runInspect(process.argv.slice(2));
