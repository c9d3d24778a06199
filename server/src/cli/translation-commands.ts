import { text } from 'node:stream/consumers';
import { Command } from 'commander';

async function translateStandardInput(options: { from: string; to: string }): Promise<void> {
  const { createTranslator } = await import('../engines/translation/create-translator.ts');
  const { readTranslationSettings } = await import('../engines/translation/settings.ts');
  const { translateLines } = await import('../engines/translation/translate-lines.ts');

  const lines = (await text(process.stdin)).split(/\r\n|\r|\n/);
  if (lines.at(-1) === '') lines.pop();

  const translator = createTranslator(readTranslationSettings(process.env));
  try {
    const pair = { sourceLanguage: options.from, targetLanguage: options.to };
    for (const line of await translateLines(lines, { translator, ...pair })) console.log(line);
  } finally {
    await translator.close();
  }
}

export const translationCommands: Command[] = [
  new Command('translate')
    .description('print one translated line for each line of standard input (UTF-8)')
    .requiredOption('--from <language>', 'source language code, such as en')
    .requiredOption('--to <language>', 'target language code, such as es or zh-Hans')
    .action(translateStandardInput),
];
