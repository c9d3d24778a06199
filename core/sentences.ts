const CLOSING_MARKS = `["'”’»«“)\\]」』）]*`;
const SENTENCE_END = new RegExp(`[.!?…。！？｡؟۔।॥።။។։\\u037E]${CLOSING_MARKS}$`, 'u');
const CLOSING_PUNCTUATION = /^[.!?…。！？”’»)\]」』）]+$/u;
const STARTS_LOWERCASE = /^\p{P}*\p{Ll}\P{Lu}*$/u;
const STARTS_WITH_DIGIT = /^\d/;
const LEADING_PUNCTUATION = /^\p{P}+/u;
/** "J." or "U.S.", but not the pronoun "I.". */
const INITIALS = /^(?:(?!I\.)\p{Lu}\.|(?:\p{L}\.){2,})$/u;
const ORDINAL_NUMBER = /^\d{1,2}\.$/;

/** Languages that write an ordinal as a number with a full stop, as in "am 3. Oktober". */
const DOTTED_ORDINAL_LANGUAGES = new Set('cs da de et fi hr hu is lv nb nn sk sl sr tr'.split(' '));

/** Abbreviations that continue their sentence when a number follows, as in "No. 5". */
const NUMBER_ABBREVIATIONS = new Set(
  'no. nr. vol. fig. art. p. pp. ca. approx. jan. feb. aug. sept. oct. nov. dec.'.split(' '),
);

/** Abbreviations that continue their sentence even when a capital letter follows. */
const COMMON_ABBREVIATIONS = ['dr.', 'prof.', 'mr.', 'mrs.', 'st.', 'vs.'];
const ABBREVIATIONS_BY_LANGUAGE: Partial<Record<string, string[]>> = {
  da: ['hr.', 'fr.', 'f.eks.', 'bl.a.', 'dvs.', 'kl.'],
  de: ['hr.', 'fr.', 'bzw.', 'ca.', 'z.', 'sog.', 'inkl.', 'vgl.', 'mio.', 'mrd.'],
  el: ['κ.', 'κα.', 'δρ.', 'αγ.'],
  en: ['ms.', 'mt.', 'gen.', 'gov.', 'sen.', 'rev.', 'capt.', 'col.', 'lt.', 'sgt.'],
  es: ['sr.', 'sra.', 'srta.', 'dra.', 'ee.', 'av.', 'pág.'],
  fi: ['esim.', 'mm.', 'ns.', 'tri.'],
  fr: ['mme.', 'mlle.', 'ste.', 'av.', 'cf.'],
  it: ['sig.', 'dott.', 'avv.', 'ing.', 'on.'],
  nl: ['dhr.', 'mevr.', 'drs.', 'ir.', 'bijv.'],
  pt: ['sr.', 'sra.', 'dra.', 'av.', 'eng.'],
  ru: ['ул.', 'проф.', 'тов.', 'св.'],
  sv: ['t.ex.', 'bl.a.', 'dvs.', 'kl.'],
};

function isAbbreviation(text: string, nextText: string, language: string): boolean {
  const unquotedText = text.replace(LEADING_PUNCTUATION, '');
  const lowercaseText = unquotedText.toLowerCase();
  return (
    INITIALS.test(unquotedText) ||
    COMMON_ABBREVIATIONS.includes(lowercaseText) ||
    (ABBREVIATIONS_BY_LANGUAGE[language] ?? []).includes(lowercaseText) ||
    (NUMBER_ABBREVIATIONS.has(lowercaseText) && STARTS_WITH_DIGIT.test(nextText)) ||
    (DOTTED_ORDINAL_LANGUAGES.has(language) && ORDINAL_NUMBER.test(unquotedText))
  );
}

/** Returns true if a sentence ends between the adjacent words `text` and `nextText`. */
export function isSentenceBoundary(text: string, nextText: string, language: string): boolean {
  const isGreekQuestion = language === 'el' && text.endsWith(';');
  if (!SENTENCE_END.test(text) && !isGreekQuestion) return false;
  // Unicode classifies Georgian letters as lowercase, and Georgian sentences have no capital.
  const continuesInLowercase = language !== 'ka' && STARTS_LOWERCASE.test(nextText);
  return (
    !continuesInLowercase &&
    !CLOSING_PUNCTUATION.test(nextText) &&
    !isAbbreviation(text, nextText, language)
  );
}

/** Partitions `words` into non-empty sentences. The last one may lack final punctuation. */
export function splitSentences<Item extends { text: string }>(
  words: readonly Item[],
  language: string,
): Item[][] {
  const sentences: Item[][] = [];
  words.forEach((word, index) => {
    if (index === 0 || isSentenceBoundary(words[index - 1].text, word.text, language)) {
      sentences.push([]);
    }
    sentences[sentences.length - 1].push(word);
  });
  return sentences;
}
