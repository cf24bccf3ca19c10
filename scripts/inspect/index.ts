/** Runs the app's engine on files and prints one JSON object per line. Each command is a module here. */
const COMMAND_NAMES = ['score', 'engrave', 'grade', 'plan', 'content', 'sight-reading'];

interface CommandModule {
  runCommand(args: string[]): Promise<void> | void;
}

async function runInspect([commandName, ...args]: string[]): Promise<void> {
  if (!COMMAND_NAMES.includes(commandName)) {
    console.error(`Usage: npm run -s inspect -- <${COMMAND_NAMES.join('|')}> [arguments]`);
    process.exitCode = 2;
    return;
  }
  const command: CommandModule = await import(`./commands/${commandName}.ts`);
  await command.runCommand(args);
}

void runInspect(process.argv.slice(2));
