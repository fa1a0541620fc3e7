import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

/** Imports each TypeScript module in `directory`, keyed by its file name without the extension. */
export async function importDirectory<Module>(directory: string): Promise<Map<string, Module>> {
  const modules = new Map<string, Module>();
  for (const fileName of readdirSync(directory).filter((name) => name.endsWith('.ts'))) {
    const moduleUrl = pathToFileURL(path.join(directory, fileName)).href;
    modules.set(path.basename(fileName, '.ts'), (await import(moduleUrl)) as Module);
  }
  return modules;
}
