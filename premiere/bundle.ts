import { build } from 'esbuild';
import { copyFile, rm } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { DARK_COLORS } from '../app/constants/colors.ts';

const STATIC_FILE_PATHS = [
  'src/index.html',
  'src/manifest.json',
  'src/icon@1x.png',
  'src/icon@2x.png',
  '../app/assets/images/mascot.png',
];

/** UXP provides these modules at run time, through `require`. */
const UXP_MODULES = ['premierepro', 'uxp', 'fs'];

/** Declares each dark colour token as a CSS variable of the same name. */
function buildColorVariables(): string {
  const declarations = Object.entries(DARK_COLORS)
    .filter(([, color]) => typeof color === 'string')
    .map(([name, color]) => `--${name}: ${color};`);
  return `:root { ${declarations.join(' ')} }`;
}

interface BundleOptions {
  /** Relative to premiere/. */
  entryPath: string;
  outputDirectory: string;
  defaultServerUrl: string | null;
}

/** Replaces `outputDirectory` with the panel's files. */
export async function bundlePanel({
  entryPath,
  outputDirectory,
  defaultServerUrl,
}: BundleOptions): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  await build({
    absWorkingDir: __dirname,
    entryPoints: { main: entryPath, styles: 'src/styles/index.css' },
    outdir: outputDirectory,
    bundle: true,
    external: UXP_MODULES,
    target: 'es2022',
    // Syntax minification would rewrite CSS into short forms that UXP does not document.
    minifyWhitespace: true,
    banner: { css: buildColorVariables() },
    define: {
      'process.env.NODE_ENV': '"production"',
      DEFAULT_SERVER_URL: JSON.stringify(defaultServerUrl),
    },
  });
  for (const path of STATIC_FILE_PATHS) {
    await copyFile(resolve(__dirname, path), resolve(outputDirectory, basename(path)));
  }
}
