import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'rollspur-'));
let files = 0;

afterAll(() => rmSync(folder, { recursive: true }));

export function scratchFile(): string {
  return join(folder, `${files++}.db`);
}
