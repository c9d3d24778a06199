import type { Word } from '../model.ts';
import { splitSentences } from '../sentences.ts';
import { normalizeWord } from '../text-splitting.ts';
import { getFunctionWords, parseWordList } from './function-words.ts';

interface Disfluencies {
  /** Hesitation sounds that are not also words: "um" is a word in German and Portuguese. */
  fillers: ReadonlySet<string>;
  /** Words that grammar does not double, unlike "had had", "nous nous" or "die die". */
  stutterWords: ReadonlySet<string>;
}

function parseLists(fillers: string, stutterWords?: string): Disfluencies {
  return { fillers: parseWordList(fillers), stutterWords: parseWordList(stutterWords) };
}

const DISFLUENCIES_BY_LANGUAGE: Partial<Record<string, Disfluencies>> = {
  da: parseLists('øh øhm æh', 'jeg og men'),
  de: parseLists('äh ähm öh öhm', 'ich wir und aber'),
  el: parseLists('εε εεε εμ', 'και να'),
  en: parseLists(
    'uh uhh uhm um umm er erm',
    `i i'm i've i'll we we're we've he she they it's the a an and but if my our your their
    or during has have any how when where which will would`,
  ),
  es: parseLists('ehm em emm eeh', 'el un y pero en'),
  fi: parseLists('öö ööö ää', 'ja mutta että'),
  fr: parseLists('euh heu', 'je et mais'),
  it: parseLists('ehm uhm', 'il un ma'),
  ja: parseLists('えー えーと えーっと えっと ええと あのー'),
  nl: parseLists('eh ehm uh uhm euh', 'ik en'),
  pt: parseLists('ahn hã éé', 'eu mas'),
  ru: parseLists('ээ эээ э-э эм', 'я мы но'),
  sv: parseLists('eh ehm öh öhm', 'jag och men'),
  'zh-Hans': parseLists('呃'),
  'zh-Hant': parseLists('呃'),
};

const PAUSE_PUNCTUATION = /(?:[,、，…—-]|\.{3})$/u;
const FINAL_PUNCTUATION = /[.!?。！？]$/u;
const TRAILING_COMMA = /[,、，]$/u;
const WORD_FRAGMENT = /^\p{L}+-$/u;
const ACRONYM = /\p{Lu}{2}/u;
/** The second halves of "uh oh" and "uh huh", which carry meaning. */
const INTERJECTION_ENDINGS = parseWordList('oh huh');

function isLowercase(text: string): boolean {
  return text === text.toLowerCase();
}

function isFiller(text: string, nextText: string, { fillers }: Disfluencies): boolean {
  const sound = text.replace(PAUSE_PUNCTUATION, '').replace(FINAL_PUNCTUATION, '');
  return (
    fillers.has(sound.toLowerCase()) &&
    !ACRONYM.test(sound) &&
    !INTERJECTION_ENDINGS.has(normalizeWord(nextText))
  );
}

/** Returns true if a comma after `text` can only have marked a hesitation, as in "the, uh, plan". */
function isBoundToNextWord(text: string, language: string): boolean {
  const { determiners, prepositions, conjunctions } = getFunctionWords(language);
  const wordLists = [
    determiners,
    prepositions,
    conjunctions,
    DISFLUENCIES_BY_LANGUAGE[language]?.stutterWords,
  ];
  return wordLists.some((wordList) => wordList?.has(normalizeWord(text)));
}

/** Returns `text` with the punctuation that it needs once the filler after it is removed. */
function repairPunctuation(text: string, fillerText: string, language: string): string {
  const finalMark = FINAL_PUNCTUATION.exec(fillerText.replace(PAUSE_PUNCTUATION, ''))?.[0];
  const textWithoutComma = text.replace(TRAILING_COMMA, '');
  if (finalMark && !FINAL_PUNCTUATION.test(text)) return textWithoutComma + finalMark;
  return isBoundToNextWord(text, language) ? textWithoutComma : text;
}

function removeFillers(sentence: Word[], disfluencies: Disfluencies, language: string): Word[] {
  const keptWords: Word[] = [];
  sentence.forEach((word, index) => {
    if (!isFiller(word.text, sentence.at(index + 1)?.text ?? '', disfluencies)) {
      keptWords.push(word);
      return;
    }
    const previous = keptWords.pop();
    if (previous) {
      keptWords.push({ ...previous, text: repairPunctuation(previous.text, word.text, language) });
    }
  });
  return keptWords;
}

function removeStutters(sentence: Word[], disfluencies: Disfluencies, language: string): Word[] {
  const { conjunctions, prepositions } = getFunctionWords(language);
  const isStutter = ({ text }: Word, index: number): boolean => {
    const spelling = text.replace(PAUSE_PUNCTUATION, '');
    const key = spelling.toLowerCase();
    const nextText = sentence.at(index + 1)?.text ?? '';
    // Grammar can double a preposition, as in "log in in time", but then without a pause.
    const isPausedPreposition = spelling !== text && prepositions.has(key);
    const canStutter = disfluencies.stutterWords.has(key) || isPausedPreposition;
    if (canStutter && normalizeWord(nextText) === key) {
      // A difference in case inside a sentence marks two words, as in "vitamin A a day".
      return index === 0 || nextText.startsWith(spelling);
    }
    // A conjunction follows a suspended compound, as in "U- und S-Bahn".
    return (
      WORD_FRAGMENT.test(text) &&
      nextText.toLowerCase().startsWith(key) &&
      !conjunctions.has(nextText)
    );
  };
  return sentence.filter((word, index) => !isStutter(word, index));
}

/** Removes the first of two identical word pairs that end on a determiner: "on the on the". */
function removeRestarts(sentence: Word[], language: string): Word[] {
  const { determiners } = getFunctionWords(language);
  const texts = sentence.map((word) => word.text.replace(TRAILING_COMMA, '').toLowerCase());
  const startsRestart = texts.map(
    (text, index) =>
      text === texts[index + 2] &&
      texts[index + 1] === texts[index + 3] &&
      determiners.has(texts[index + 1]),
  );
  return sentence.filter((_, index) => !startsRestart[index] && !startsRestart[index - 1]);
}

function capitalizeWord(word: Word): Word {
  return { ...word, text: word.text.charAt(0).toUpperCase() + word.text.slice(1) };
}

/** Returns `words` without fillers and stutters, with capitals and punctuation repaired. */
export function removeDisfluencies(words: readonly Word[], language: string): readonly Word[] {
  const disfluencies = DISFLUENCIES_BY_LANGUAGE[language];
  if (!disfluencies) return words;
  return splitSentences(words, language).flatMap((sentence) => {
    const wordsWithoutFillers = removeFillers(sentence, disfluencies, language);
    const wordsWithoutStutters = removeStutters(wordsWithoutFillers, disfluencies, language);
    const keptWords = removeRestarts(wordsWithoutStutters, language);
    const hasLostCapital =
      keptWords.length > 0 && isLowercase(keptWords[0].text) && !isLowercase(sentence[0].text);
    return hasLostCapital ? [capitalizeWord(keptWords[0]), ...keptWords.slice(1)] : keptWords;
  });
}
