import type { Language } from '../domain/language';

/** The patterns match whole words of lower-case text without diacritics. */
interface SavePromptRules {
  /** Every inflection of the verbs that ask a reader to save or share a post. */
  verbs: RegExp[];
  /** Phrases in which one of `verbs` has another meaning. */
  otherMeanings: RegExp[];
  /** The last resort of the fix. It says "save", so that it also suits Facebook. */
  shortestPrompt: string;
}

export const SAVE_PROMPT_RULES: Record<Language, SavePromptRules> = {
  en: {
    verbs: [
      /sav(e|es|ed|ing)/,
      /(re-?)?shar(e|es|ed|ing)/,
      /(bookmark|repost|retweet)(s|ed|ing)?/,
      /(send|sends|sending|sent|forward|forwarding|pin|pinning|pinned) (this|it|these)/,
      /pass (this|it) (on|along)/,
    ],
    otherMeanings: [
      /sav(e|es|ed|ing)( you| yourself)?( up to| over| an extra| a further| at least| more than| almost| nearly| about| around)? ?([a-z]{0,2}[$€£¥₹] ?|(usd|eur|gbp|chf) ?)?\d+\w*/,
      /sav(e|es|ed|ing)( you| yourself)?( some| more| serious)? (money|cash|time|hours|energy|water|space|lives|big|half|hundreds|thousands|a fortune|a ton|a lot)/,
      /sav(e|es|ed|ing) [a-z-]+ (percent|per cent|dollars|euros|pounds|bucks)/,
      /sav(e|es|ed|ing)( me| us| you)? (the|your|a) (date|planet|seat|spot|place|table|slice)s?/,
      /sav(e|es|ed|ing) (room|on (all|every|your|our|select|selected)|with (our )?(promo )?code)/,
      /(buy|order|shop|book|subscribe|bundle)[\w ]{0,20} (and|to|&) save(?! (this|it|these|for later))/,
      /\d+ ?% sav(ed|ing)/,
      /(market|fair) shares?/,
    ],
    shortestPrompt: 'Save this.',
  },
  es: {
    verbs: [
      /guard(o|[ae][sn]?|[ae]mos|[ae]is|ad|ad[oa]s?|ando|aste|asteis|aron|ar)(te|se|os|me|nos)?(l[oa]s?)?/,
      /guard(aba|ara|are|aria|ase)(s|n|mos|is)?/,
      /compart(?!imi?ent)[aeio]\w*/,
      /(reenvi|reposte|retuite)[aeo]\w*/,
      /(envi|mand|pas)(a|ad|ar|e|en)(se)?l[oa]s?/,
      /(envi|mand)(a|ad|ar|e|en)(le)? est[oea]/,
    ],
    otherMeanings: [/guard\w+ (la|tu|su|un) (fecha|plaza|lugar|sitio)/],
    shortestPrompt: 'Guárdalo.',
  },
  pt: {
    verbs: [
      /(salv|guard)(o|[ae][sm]?|[ae]mos|ei|ou|aste|ad[oa]s?|ando|ava[sm]?)/,
      /(salv|guard)ar(a[smo]?|e[ism]|e?mos|ia[sm]?)?/,
      /(com)?partilh[aeo]\w*/,
      /(repost|encaminh)[aeo]\w*/,
      /(envi|mand)(a|ar|e|em) (isso|isto|ess[ea]|est[ea]|(para|pra) (quem|alguem|aquel[ea]|uma? amig[oa]))/,
    ],
    otherMeanings: [
      /(salv|guard)\w+ (a|sua|seu) (data|vaga|lugar)/,
      /salve,? (galera|pessoal|salve)/,
    ],
    shortestPrompt: 'Salve o post.',
  },
  fr: {
    verbs: [
      /(enregistr|sauvegard|repartag|partag|epingl|repost)(e|es|ee|ees|ez|ent|iez|ions|e?ons|e?ant|e?ai[st]|e?aient)/,
      /(enregistr|sauvegard|repartag|partag|epingl|repost)er(a|as|ai[st]?|aient|i?ez|i?ons|ont)?/,
      /(envoie|envoyez|envoyer|transfere|transferez)[ -](le|la|les|ca|ce|cette|ceci)/,
      /(garde|gardez|garder)[ -](le|la|ca|ceci|ce post) (sous|pour|de cote|en favoris?)/,
    ],
    otherMeanings: [/enregistre-toi|enregistrez-vous/],
    shortestPrompt: 'À enregistrer.',
  },
  de: {
    verbs: [
      /(ab)?(ge|zu)?speich(re|er(e|n|s|t|st|te|ten|test|tet)?)/,
      /teil(e|en|t|st|te|ten|test|tet)|geteilt/,
      /teil(['’]?s| (das|es|den|die|dies|diese[ns]?|ihn|sie|mit|gerne?|doch|uns))/,
      /merk(e|t|en)?(['’]?s| es)? (dir|euch|sie sich)|(vor)?merken/,
      /weiter(ge|zu)?(leit|schick|sag)(en|et|t)/,
      /(leite|leitet|leiten|sag|sagt|sagen)\b[^.!?\n]{0,60} weiter/,
      /(schick|schicke|schickt|schicken sie|sende|sendet|senden sie) (das|es|den|diese[ns]?)/,
      /repost(e|en|et)?/,
    ],
    otherMeanings: [/(\d+|alle|allen|neue|neuen|viele|vielen|zwei|drei|vier) teilen?/, /teils/],
    shortestPrompt: 'Gleich speichern.',
  },
  it: {
    verbs: [
      /salv(a|are|ate|iamo|ano|ino|ando|at[oai]|av[aoi]|i)/,
      /salv(a|ar|ate|iamo|ando)(te|ve|se|ce)?(l[oaie]|ti|vi)/,
      /salver(o|a|ai|emo|ete|anno|ei|esti|este|ebbe)/,
      /(ri)?condivi[ds]\w+/,
      /(inoltr|ripost)(a|are|ate|i)(l[oaie])?/,
      /(invi|mand|gir)(a|ar|ate)(l[oaie]| quest[oa])/,
    ],
    otherMeanings: [/salv\w+ (la data|il pianeta)/],
    shortestPrompt: 'Da salvare.',
  },
  nl: {
    verbs: [
      /bewaar(t|d|de|den)?|bewaren/,
      /opsla(an|at)?|opgeslagen|op te slaan/,
      /(sla|slaat|slaan|sloeg|sloegen)\b[^.!?\n]{0,60} op/,
      /deel(t|de|den)?|delen|gedeeld/,
      /doorsturen|doorstuurt|doorgestuurd|door te sturen/,
      /stuurt? (dit|deze|het|hem|door)/,
      /repost(en)?/,
    ],
    otherMeanings: [
      /deel (\d+|van|uit|twee|drie)/,
      /(\d+|een|groot|eerste|tweede|derde|laatste|volgende|twee|drie|alle) (deel|delen)/,
      /(neem|neemt|nemen)( nu| ook| gratis| je| u)? deel/,
    ],
    shortestPrompt: 'Bewaar dit.',
  },
};
