import { buffer } from 'node:stream/consumers';
import { Command, Option } from 'commander';
import { LANGUAGES } from '../../../core/language-table.ts';

async function readInputLines(): Promise<string[]> {
  const { decodeText } = await import('../formats/input-file.ts');
  const { LINE_BREAK } = await import('../formats/text.ts');

  const bytes = await buffer(process.stdin);
  // decodeText rejects blank input, which here has a blank translation.
  const text = bytes.toString().trim() === '' ? bytes.toString() : decodeText(bytes);
  const lines = text.split(LINE_BREAK);
  return lines.at(-1) === '' ? lines.slice(0, -1) : lines;
}

async function translateStandardInput(options: { from: string; to: string }): Promise<void> {
  const { createTranslator } = await import('../engines/translation/create-translator.ts');
  const { readTranslationSettings } = await import('../engines/translation/settings.ts');
  const { translateLines } = await import('../engines/translation/translate-lines.ts');

  const lines = await readInputLines();
  const translator = createTranslator(readTranslationSettings(process.env));
  try {
    const pair = { sourceLanguage: options.from, targetLanguage: options.to };
    for (const line of await translateLines(lines, { translator, ...pair })) console.log(line);
  } finally {
    await translator.close();
  }
}

function createLanguageOption(flags: string, description: string): Option {
  const codes = LANGUAGES.map(({ code }) => code);
  return new Option(flags, description).choices(codes).makeOptionMandatory();
}

export const translationCommands: Command[] = [
  new Command('translate')
    .description('print one translated line for each line of standard input')
    .addOption(createLanguageOption('--from <language>', 'source language code'))
    .addOption(createLanguageOption('--to <language>', 'target language code'))
    .action(translateStandardInput),
];
