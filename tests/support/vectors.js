import fs from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Loads rule vectors that the server's tests also use. */
export function loadVectors(fileName) {
  const directory = process.env.RULE_VECTORS_DIRECTORY ?? 'tests/vectors';
  return JSON.parse(fs.readFileSync(path.resolve(ROOT_DIRECTORY, directory, fileName), 'utf8'));
}
