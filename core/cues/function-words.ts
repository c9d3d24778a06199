/** Lowercase words that belong with the word after them, so that no line should end on one. */
interface FunctionWords {
  /** Articles, possessives and titles. */
  determiners: ReadonlySet<string>;
  prepositions: ReadonlySet<string>;
  /** Includes relative pronouns. */
  conjunctions: ReadonlySet<string>;
  /** Subject pronouns, auxiliaries, negations and modifiers, whose bond is weaker. */
  modifiers: ReadonlySet<string>;
  /** Pronouns that belong with the next word only as its subject, as in "it is". */
  ambiguousPronouns: ReadonlySet<string>;
  /** The prepositions that also belong with the word before them, as in "uses of cash". */
  genitives: ReadonlySet<string>;
}

export function parseWordList(wordList = ''): ReadonlySet<string> {
  return new Set(wordList.match(/\S+/g));
}

function parseFunctionWords(lists: Partial<Record<keyof FunctionWords, string>>): FunctionWords {
  return {
    determiners: parseWordList(lists.determiners),
    prepositions: parseWordList(lists.prepositions),
    conjunctions: parseWordList(lists.conjunctions),
    modifiers: parseWordList(lists.modifiers),
    ambiguousPronouns: parseWordList(lists.ambiguousPronouns),
    genitives: parseWordList(lists.genitives),
  };
}

const NO_FUNCTION_WORDS = parseFunctionWords({});

/** In simplified and traditional characters. */
const CHINESE_FUNCTION_WORDS = parseFunctionWords({
  prepositions:
    '在 从 從 向 对 對 把 被 给 給 为 為 为了 為了 以 由 于 於 关于 關於 对于 對於 通过 通過 根据 根據',
  conjunctions: `和 与 與 及 以及 或 或者 但 但是 而 而且 并 並 并且 並且 因为 因為 由于 由於 所以 因此
    如果 虽然 雖然 然后 然後`,
  modifiers:
    '不 没 沒 很 更 最 非常 这 這 那 这个 這個 这些 這些 那些 一个 一個 一些 每 将 將 会 會',
});

const FUNCTION_WORDS_BY_LANGUAGE: Partial<Record<string, FunctionWords>> = {
  ar: parseFunctionWords({
    prepositions: 'في من إلى على عن مع بين حتى عند بعد قبل خلال',
    conjunctions: 'و أو ثم لكن ولكن لأن أن إن إذا الذي التي الذين عندما',
    modifiers: 'لا لم لن قد سوف هذا هذه كل',
  }),
  da: parseFunctionWords({
    determiners: 'en et den min mit mine din dit dine sin sit sine hans hendes vores jeres deres',
    prepositions: 'af efter for fra hos i med mellem mod om over på til uden under ved gennem',
    conjunctions: 'og eller men at fordi hvis når da som mens selvom hvor end',
    modifiers: 'jeg du han hun vi de det er var har havde kan skal vil meget',
  }),
  de: parseFunctionWords({
    determiners: `der die das den dem des ein eine einen einem einer eines kein keine keinen mein
      meine meinen meinem meiner dein deine seine seinen seinem seiner ihre ihren ihrem ihrer unser
      unsere unseren unserem unserer euer eure herr`,
    prepositions: `an am auf aus bei beim bis durch für gegen hinter im in ins mit nach neben ohne
      seit über um unter vom von vor wegen zu zum zur zwischen`,
    conjunctions: 'und oder aber denn sondern dass weil wenn als ob obwohl während damit wie sowie',
    modifiers: 'ich du er wir sehr diese dieser dieses diesen diesem',
  }),
  el: parseFunctionWords({
    determiners: 'ο η το οι τα τον την τη του της των τους τις ένας μια μία ένα έναν',
    prepositions: 'σε στο στον στη στην στα στους στις από για με προς χωρίς μετά κατά μέχρι',
    conjunctions: 'και ή αλλά ότι πως που γιατί επειδή αν όταν ενώ να',
    modifiers: 'θα δεν μην πολύ πιο είναι έχει',
  }),
  en: parseFunctionWords({
    determiners: 'a an the my your his her its our their every',
    prepositions: `about above across after against along among around as at before behind below
      beneath beside between beyond by despite during except for from in including inside into like
      near of on onto outside over per regarding since than through throughout till to toward
      towards under unlike until upon versus via with within without`,
    conjunctions: `and or but nor so yet because although though while whereas if unless whether
      when where that which who whom whose what how why even`,
    modifiers: `i we he she they am is are was were be been being has have had do does did
      will would can could shall should may might must not no very more most less this these those
      some any each all both another many such i'm i've i'll i'd we're we've we'll we'd they're
      they've they'll you're you've you'll he's she's it's that's there's don't doesn't didn't isn't
      aren't wasn't weren't hasn't haven't can't won't wouldn't couldn't first second third fourth
      last next new other approximately kind sort lot bit little couple going gonna due able always
      never just only really quite`,
    ambiguousPronouns: 'it you there',
    genitives: 'of',
  }),
  es: parseFunctionWords({
    determiners: `el la los las lo un una unos unas mi mis tu tus su sus nuestro nuestra nuestros
      nuestras cada señor señora`,
    prepositions: `a al ante bajo con contra de del desde durante en entre hacia hasta para por
      según sin sobre tras`,
    conjunctions: 'y e o u ni pero sino que porque aunque si cuando mientras donde como',
    modifiers: `yo me te se le les nos no muy más tan es son ha has han he hemos había haber está
      están estamos va vas van voy vamos este esta estos estas ese esa esos esas todo toda todos
      todas otro otra otros otras gran`,
    genitives: 'de del',
  }),
  fi: parseFunctionWords({
    determiners: 'minun sinun hänen meidän teidän heidän',
    prepositions: 'ennen ilman',
    conjunctions: 'ja tai vai mutta vaan että koska jos kun vaikka kuin sekä joka jotka jotta',
    modifiers: 'minä sinä hän me te he en et ei emme on ovat oli hyvin tämä',
  }),
  fr: parseFunctionWords({
    determiners: `le la les un une des mon ma mes ton ta tes son sa ses notre nos votre vos leur
      leurs ce cet cette ces chaque monsieur madame`,
    prepositions: `à au aux avec chez contre dans de du d'un d'une depuis en entre par pendant pour
      sans sous sur vers`,
    conjunctions: `et ou mais donc ni car que qui dont où parce si quand lorsque comme puisque qu'il`,
    modifiers: `je tu il elle on nous vous ils elles ne se me te très plus est sont a ont j'ai c'est`,
    genitives: "de du d'un d'une",
  }),
  he: parseFunctionWords({
    prepositions: 'של את על עם אל בין לפני אחרי בלי עד',
    conjunctions: 'או אבל כי אם כאשר אשר כדי',
    modifiers: 'לא אני אנחנו כל',
  }),
  it: parseFunctionWords({
    determiners: `il lo la i gli le un uno una mio mia miei mie tuo tua suo sua suoi sue nostro
      nostra vostro vostra ogni signor`,
    prepositions: `a ad al alla ai alle con da dal dalla dai di del dello della dei degli delle fra
      in nel nella nei nelle per senza su sul sulla tra`,
    conjunctions: 'e ed o ma però che perché se quando mentre dove come',
    modifiers: 'io tu noi mi ti si ci non molto più è sono ha hanno ho questo questa',
    genitives: 'di del dello della dei degli delle',
  }),
  nl: parseFunctionWords({
    determiners: 'de het een mijn jouw uw haar onze hun elke meneer mevrouw',
    prepositions:
      'aan bij door in met na naar om onder op over te tegen tot tussen uit van voor zonder',
    conjunctions: 'en of maar want dus dat die omdat als toen terwijl hoewel waar',
    modifiers: 'ik jij hij wij we ze is zijn heeft hebben heel zeer deze dit',
    genitives: 'van',
  }),
  pt: parseFunctionWords({
    determiners: `o a os as um uma uns umas meu minha meus minhas teu tua seu sua seus suas nosso
      nossa cada senhor senhora`,
    prepositions: `à às ao aos até com contra da das de desde do dos em entre na nas no nos num numa
      para pela pelo por sem sobre`,
    conjunctions: 'e ou mas nem que porque embora se quando enquanto onde como',
    modifiers: 'eu ele ela nós eles me não muito mais é são foi tem está este esta',
    genitives: 'da das de do dos',
  }),
  ru: parseFunctionWords({
    determiners: 'мой моя моё мои твой твоя наш наша наше наши ваш ваша ваши свой свою свои',
    prepositions:
      'без в во для до за из к ко между на над о об от перед по под при про с со у через',
    conjunctions: 'и а но или что чтобы потому если когда хотя где как который которая которые',
    modifiers: 'я ты он она мы вы они не ни очень этот эта эти',
  }),
  sv: parseFunctionWords({
    determiners:
      'en ett den min mitt mina din ditt dina sin sitt sina hans hennes vår vårt våra deras',
    prepositions: 'av efter från för genom hos i med mellan mot om på till under utan vid över',
    conjunctions: 'och eller men att eftersom när som medan fast än',
    modifiers: 'jag du han hon vi de det är var har hade kan ska vill mycket',
  }),
  'zh-Hans': CHINESE_FUNCTION_WORDS,
  'zh-Hant': CHINESE_FUNCTION_WORDS,
};

export function getFunctionWords(language: string): FunctionWords {
  return FUNCTION_WORDS_BY_LANGUAGE[language] ?? NO_FUNCTION_WORDS;
}
