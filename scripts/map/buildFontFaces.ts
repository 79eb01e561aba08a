import { readFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const FACES = [
  { variant: '400Regular_Italic', weight: 400, style: 'italic' },
  { variant: '500Medium', weight: 500, style: 'normal' },
  { variant: '700Bold', weight: 700, style: 'normal' },
];

/** What prices, counts, credits and French place names are written with. */
const CHARACTERS =
  "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789 .,-'’·€↓↑≈ÉÎàâçèéêëîïôùû";

/** Returns `@font-face` rules that embed a subset of Inter; a WebView cannot use the app's fonts. */
export async function buildFontFaces(): Promise<string> {
  const rules = FACES.map(async ({ variant, weight, style }) => {
    const font = await readFile(
      require.resolve(`@expo-google-fonts/inter/${variant}/Inter_${variant}.ttf`),
    );
    const subset = await subsetFont(font, CHARACTERS, {
      targetFormat: 'woff2',
      noLayoutClosure: true,
    });
    const source = `url(data:font/woff2;base64,${subset.toString('base64')})`;
    return `@font-face{font-family:Inter;font-weight:${weight};font-style:${style};src:${source}}`;
  });
  return (await Promise.all(rules)).join('');
}
