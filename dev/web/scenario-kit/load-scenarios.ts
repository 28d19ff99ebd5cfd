import { readdir } from 'node:fs/promises';
import type { Scenario } from './scenario';

const SCENARIO_DIRECTORY = new URL('../scenarios/', import.meta.url);

/**
 * Loads every export of every file in `scenarios/`, named `<file>/<export in kebab case>`. Keeps
 * the names that contain `filter`; a filter that begins with a file's name loads that file only.
 */
export async function loadScenarios(filter = ''): Promise<Map<string, Scenario>> {
  const filenames = (await readdir(SCENARIO_DIRECTORY))
    .filter((name) => name.endsWith('.ts'))
    .sort();
  const namedFilenames = filenames.filter((name) => name === `${filter.split('/')[0]}.ts`);
  const scenarios = new Map<string, Scenario>();
  for (const filename of namedFilenames.length > 0 ? namedFilenames : filenames) {
    const exports: Record<string, Scenario> = await import(
      new URL(filename, SCENARIO_DIRECTORY).href
    );
    for (const [exportName, scenario] of Object.entries(exports)) {
      const stateName = exportName.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
      const name = `${filename.replace(/\.ts$/, '')}/${stateName}`;
      if (name.includes(filter)) scenarios.set(name, scenario);
    }
  }
  return scenarios;
}
