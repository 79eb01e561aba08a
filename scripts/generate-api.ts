/**
 * Writes server/openapi.json from the server's code, then the app's types and limits from it.
 * With `--check` it writes nothing, and fails if one of these files is stale.
 */
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import openapiTS, { astToString } from 'openapi-typescript';

import { extractLimits } from './api/extractLimits';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n';

async function generateFiles(): Promise<Record<string, string>> {
  const python = path.join(SERVER_DIRECTORY, '.venv/bin/python');
  const documentText = execFileSync(python, ['-m', 'dev.openapi'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  const limitsText = JSON.stringify(extractLimits(JSON.parse(documentText)), null, 2);
  return {
    'server/openapi.json': documentText,
    'src/api/generated/schema.ts': HEADER + astToString(await openapiTS(documentText)),
    'src/api/generated/limits.ts': `${HEADER}export const LIMITS = ${limitsText} as const;\n`,
  };
}

async function main(): Promise<void> {
  const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
  for (const [relativePath, text] of Object.entries(await generateFiles())) {
    const filePath = path.join(ROOT_DIRECTORY, relativePath);
    if (!options.check) {
      writeFileSync(filePath, text);
    } else if (!existsSync(filePath) || readFileSync(filePath, 'utf8') !== text) {
      console.error(`${relativePath} is stale: run \`npm run generate:api\`.`);
      process.exitCode = 1;
    }
  }
}

void main();
