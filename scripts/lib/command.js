import { parseArgs } from 'node:util';

export class UsageError extends Error {}

/** Runs a script with its parsed arguments. A failure prints its message, without a stack, and exits non-zero. */
export async function runCommand({ usage, options }, main) {
  try {
    const { positionals, values } = parseArgs({
      // Pasted text can begin with a dash, which the space keeps from being read as an option.
      args: process.argv.slice(2).map((arg) => (/^-[^=]*\s/.test(arg) ? ` ${arg}` : arg)),
      options: { ...options, help: { type: 'boolean' } },
      allowPositionals: true,
    });
    if (values.help) console.log(`Usage: ${usage}`);
    else await main(positionals, values);
  } catch (error) {
    const isMisuse = error instanceof UsageError || String(error.code).startsWith('ERR_PARSE_ARGS');
    console.error(isMisuse ? `${error.message}\nUsage: ${usage}` : error.message);
    if (error.cause) console.error(`Cause: ${error.cause.message}`);
    process.exitCode = isMisuse ? 2 : 1;
  }
}
