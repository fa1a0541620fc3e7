import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createPickedFile } from '../dev/fakes/createFakeFileServices';
import { createNamedTimeZone } from '../dev/fakes/createNamedTimeZone';
import { buildImportPreview } from '../src/domain/import/buildImportPreview';
import type { ImportedRecords } from '../src/domain/import/importedRecords';
import type { Mapping } from '../src/domain/import/mapping/mapping';
import { validateMapping } from '../src/domain/import/mapping/validateMapping';
import { readImportFile, type CommaMeaning } from '../src/domain/import/readImportFile';
import { NOW } from './builders';

/** Text, its lines, or the bytes of a file. */
export type FileContent = string | string[] | Uint8Array;

interface PipelineOptions extends Partial<Mapping> {
  commaMeaning?: CommaMeaning;
  timeZoneName?: string;
  storedRecords?: ImportedRecords;
}

export function readFixture(fileName: string) {
  return readFileSync(path.join(__dirname, 'fixtures/import', fileName));
}

export function buildFile(content: FileContent, name = 'weight.csv') {
  const text = Array.isArray(content) ? content.join('\n') : content;
  return createPickedFile({ name, bytes: typeof text === 'string' ? Buffer.from(text) : text });
}

/** Runs the pipeline with the given answers, up to the refusal, the questions or the preview. */
export async function runPipeline(content: FileContent, options: PipelineOptions = {}) {
  const {
    commaMeaning,
    timeZoneName = 'UTC',
    storedRecords = { weighIns: [], injections: [] },
    ...answers
  } = options;
  const result = await readImportFile(buildFile(content));
  if ('refusal' in result) {
    return { refusalTitle: result.refusal.title };
  }
  const reading = 'table' in result ? result : commaMeaning && result.readings[commaMeaning];
  if (!reading) {
    return { questions: ['commaMeaning'] };
  }
  const mapping = { ...reading.mapping, ...answers };
  const questions = Object.keys(validateMapping(reading.table, mapping));
  if (questions.length > 0) {
    return { questions };
  }
  const context = { now: NOW, timeZone: createNamedTimeZone(timeZoneName), storedRecords };
  return { preview: await buildImportPreview({ table: reading.table, mapping }, context) };
}

/** As runPipeline, but throws unless the file reaches the preview. */
export async function previewFile(content: FileContent, options?: PipelineOptions) {
  const { preview, ...outcome } = await runPipeline(content, options);
  if (!preview) {
    throw new Error(`Expected a preview, got ${JSON.stringify(outcome)}`);
  }
  return preview;
}
