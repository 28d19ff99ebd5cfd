import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Command, InvalidArgumentError, Option } from 'commander';
import { PHONE_SIZE_NAMES, type PhoneSizeName } from '../web/phone-sizes';
import { loadScenarios } from '../web/scenario-kit/load-scenarios';
import { startBuiltPreview } from './built-preview';
import { captureScenario, type ColorScheme } from './capture-scenario';

const COLOR_SCHEMES: ColorScheme[] = ['light', 'dark'];

interface Options {
  filter?: string[];
  scheme?: ColorScheme;
  size?: PhoneSizeName;
  textScale: number;
  outputDirectory: string;
}

function parseTextScale(value: string): number {
  const textScale = Number(value);
  if (textScale >= 0.5 && textScale <= 4) return textScale;
  throw new InvalidArgumentError('Expected a number from 0.5 to 4.');
}

async function findScenarios(filter: string) {
  const scenarios = await loadScenarios(filter);
  if (scenarios.size === 0) throw new Error(`no scenario name contains "${filter}"`);
  return [...scenarios];
}

/** Resolves to the number of scenarios with a problem. */
async function captureScenarios(options: Options, temporaryDirectory: string): Promise<number> {
  const matches = await Promise.all((options.filter ?? ['']).map(findScenarios));
  const scenarios = new Map(matches.flat());

  const { close, ...preview } = await startBuiltPreview(temporaryDirectory, {
    mode: 'development',
    textScale: options.textScale,
  });
  const schemes = options.scheme ? [options.scheme] : COLOR_SCHEMES;
  const sizeNames = options.size ? [options.size] : PHONE_SIZE_NAMES;
  const captureOptions = { ...options, ...preview, schemes, sizeNames };

  let failedCount = 0;
  try {
    for (const [name, scenario] of scenarios) {
      const problems: string[] = [];
      for (const runSizeNames of scenario.isSizeDependent
        ? sizeNames.map((size) => [size])
        : [sizeNames]) {
        problems.push(
          ...(await captureScenario(name, scenario, {
            ...captureOptions,
            sizeNames: runSizeNames,
          })),
        );
      }
      console.log(
        [`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${name}`, ...problems].join('\n       '),
      );
      if (problems.length > 0) failedCount++;
    }
  } finally {
    await close();
  }
  console.log(
    `${scenarios.size - failedCount} of ${scenarios.size} passed. Images are in ${options.outputDirectory}`,
  );
  return failedCount;
}

const options = new Command('npm run screenshots --')
  .description(
    'Captures the scenarios in dev/web/scenarios, and checks labels, contrast and touch targets.',
  )
  .option('--filter <text...>', 'only scenarios whose name contains one of these')
  .addOption(new Option('--scheme <scheme>', 'only this appearance').choices(COLOR_SCHEMES))
  .addOption(new Option('--size <size>', 'only this phone size').choices(PHONE_SIZE_NAMES))
  .option('--text-scale <factor>', 'system text size; 2 is 200%', parseTextScale, 1)
  .option('--output-directory <directory>', 'where images are written', 'screenshots')
  .parse()
  .opts<Options>();

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'portside-screenshots-'));
try {
  process.exitCode = (await captureScenarios(options, temporaryDirectory)) === 0 ? 0 : 1;
} catch (error) {
  console.error(`error: ${(error as Error).message}`);
  process.exitCode = 1;
}
await rm(temporaryDirectory, { recursive: true, force: true });
// A scenario may have left a timer or a held operation behind.
process.exit();
