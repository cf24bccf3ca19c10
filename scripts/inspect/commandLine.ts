import { parseArgs, type ParseArgsConfig } from 'node:util';

export const USAGE_EXIT_CODE = 2;

/** The arguments do not fit the command, so nothing was run. */
export class UsageError extends Error {}

type Options = NonNullable<ParseArgsConfig['options']>;
type ParsedArguments<Declared extends Options> = ReturnType<
  typeof parseArgs<{ options: Declared; allowPositionals: true }>
>;

/** Throws `UsageError` for an option that is not in `options` or lacks its value, and when no file is given. */
export function parseFileArguments<Declared extends Options>(
  args: string[],
  options: Declared,
): ParsedArguments<Declared> {
  let parsed: ParsedArguments<Declared>;
  try {
    parsed = parseArgs({ args, options, allowPositionals: true });
  } catch (error) {
    throw new UsageError((error as Error).message);
  }
  if (parsed.positionals.length === 0) throw new UsageError('No file was given.');
  return parsed;
}
