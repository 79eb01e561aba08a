/** Builds `map-page/` into one self-contained HTML document, exported as a string module. */
import { build, type OutputFile } from 'esbuild';
import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { buildFontFaces } from './map/buildFontFaces';
import { readMapData } from './map/readMapData';

const OUTPUT_PATH = 'src/features/map/generated/mapHtml.ts';

function getOutputText(outputFiles: OutputFile[], extension: string): string {
  const outputFile = outputFiles.find((file) => file.path.endsWith(extension));
  if (!outputFile) throw new Error(`esbuild produced no ${extension} file`);
  return outputFile.text;
}

function getHashSource(inlineCode: string): string {
  return `'sha256-${createHash('sha256').update(inlineCode).digest('base64')}'`;
}

async function buildHtml(): Promise<string> {
  // The output is ASCII, which Hermes stores in one byte a character instead of two.
  const { outputFiles } = await build({
    entryPoints: ['map-page/main.ts'],
    outdir: path.dirname(OUTPUT_PATH),
    write: false,
    bundle: true,
    minify: true,
    target: ['chrome90', 'safari15'],
    loader: { '.png': 'empty' },
    define: { MAP_DATA: JSON.stringify(await readMapData()) },
  });
  const script = getOutputText(outputFiles, '.js');
  const style = (await buildFontFaces()) + getOutputText(outputFiles, '.css');
  // Only this script and this style sheet may run, and nothing may use the network.
  const policy = [
    "default-src 'none'",
    `script-src ${getHashSource(script)}`,
    `style-src ${getHashSource(style)}`,
    'font-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');

  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
<title>Map</title>
<style>${style}</style>
</head>
<body><script>${script}</script></body>
</html>`;
}

async function writeHtmlModule(): Promise<void> {
  const html = await buildHtml();
  await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
  await writeFile(OUTPUT_PATH, `export const MAP_HTML: string = ${JSON.stringify(html)};\n`);
  console.log(`Wrote ${OUTPUT_PATH} (${Math.round(html.length / 1024)} KB)`);
}

void writeHtmlModule();
