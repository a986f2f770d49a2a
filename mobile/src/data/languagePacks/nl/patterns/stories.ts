import type { IntentPatterns } from '../../../../domain/writing/patterns';

export const showcase: IntentPatterns = {
  leadHooks: [
    'Best trots: {lead}',
    'Kijk even mee: {lead}',
    'Dit mag gezien worden: {lead}',
    '~Tadaa: {lead}',
    'Het resultaat: {lead}',
    'Uitgelicht: {lead}',
    'Even laten zien: {lead}',
    'Hier <doe ik|doen we> het voor: {lead}',
    'Met trots: {lead}',
    'Recent werk: {lead}',
    '~Kijk dan: {lead}',
    'Om even van te genieten: {lead}',
    'Te leuk om niet te posten: {lead}',
    'Daarom is dit vak zo mooi: {lead}',
  ],
  standaloneHooks: [
    'Uitgelicht: {topic}',
    'Dit mag gezien worden',
    'Hier <doe ik|doen we> het voor',
    'Kijk even mee',
    'Daarom is dit vak zo mooi',
  ],
  closings: {
    engage: ['Wat [vind jij|vindt u] ervan?', 'Welk detail valt [jou|u] als eerste op?'],
    soft_sell: [
      'Ook zoiets in gedachten? Stuur gerust een berichtje.',
      'Zelf een idee? <Ik denk|We denken> graag mee.',
    ],
    story: ['<Ik ben|We zijn> blij met het resultaat.', 'Hier <word ik|worden we> nou blij van.'],
    teach: [
      'Benieuwd hoe zoiets tot stand komt? Vraag maar raak.',
      'Vragen over de aanpak? Stel ze hieronder.',
    ],
  },
  ctas: {
    save: ['Bewaar deze post als inspiratie.', 'Sla dit op bij [je|uw] ideeën.'],
    share: ['Deel dit met iemand die dit mooi zou vinden.'],
  },
  hashtags: [],
};

export const milestone: IntentPatterns = {
  leadHooks: [
    'Mijlpaal: {lead}',
    'Reden voor een feestje: {lead}',
    'Even bij stilstaan: {lead}',
    'Trots: {lead}',
    '~Knijp <me|ons> even: {lead}',
    'Het is officieel: {lead}',
    'Wat een moment: {lead}',
    'Om in te lijsten: {lead}',
    '~De vlag mag uit: {lead}',
    'Dit mag gevierd worden: {lead}',
    '~{lead}. Ja, echt.',
    'Groot nieuws: {lead}',
    '~Hoera: {lead}',
    'Om nooit te vergeten: {lead}',
  ],
  standaloneHooks: [
    'Reden voor een feestje',
    'Een moment om in te lijsten',
    'Dit mag gevierd worden',
    'Hier <sta ik|staan we> even bij stil',
  ],
  closings: {
    engage: ['Felicitaties zijn welkom in de reacties.', 'Wie viert er mee?'],
    soft_sell: ['Fijn dat [je|u] erbij bent. Op naar wat nog komt.', 'Bedankt voor het meeleven.'],
    story: ['Daar <ben ik|zijn we> best een beetje trots op.', 'Dat is wel een feestje waard.'],
    teach: [
      'De les? Kleine stappen tellen op.',
      'Ook ergens naartoe aan het werken? Blijf gaan, stap voor stap.',
    ],
  },
  ctas: {
    save: ['Bewaar deze post als herinnering.'],
    share: ['Deel dit en vier het mee.'],
  },
  hashtags: ['mijlpaal'],
};

export const thanks: IntentPatterns = {
  leadHooks: [
    'Uit de grond van <mijn|ons> hart: {lead}',
    'Dit mag gezegd worden: {lead}',
    '{lead}. Echt waar.',
    'Even dit: {lead}',
    'Van harte: {lead}',
    '{lead}. Het betekent veel.',
    '<Ik zeg|We zeggen> het te weinig: {lead}',
    'Recht uit het hart: {lead}',
    'Even bij stilstaan: {lead}',
    'Met een grote glimlach: {lead}',
    '{lead}. Dat <meen ik|menen we>.',
    'Allereerst: {lead}',
    'Dit verdient een eigen post: {lead}',
    'Oprecht: {lead}',
  ],
  standaloneHooks: [
    'Tijd voor een bedankje',
    'Dit mag gezegd worden',
    'Recht uit het hart',
    'Dit betekent veel',
  ],
  closings: {
    engage: [
      'Wie verdient er van [jou|u] vandaag een bedankje?',
      'Waar [werd jij|werd u] deze week blij van?',
    ],
    soft_sell: [
      'Daar <doe ik|doen we> het voor.',
      'Zo <ga ik|gaan we> met extra veel plezier verder.',
    ],
    story: [
      'Zoiets is nooit vanzelfsprekend.',
      'Hier <kan ik|kunnen we> weer een hele tijd op teren.',
    ],
    teach: [
      'Een klein gebaar doet vaak meer dan [je|u] denkt.',
      'Waardering hardop uitspreken: het mag best wat vaker.',
    ],
  },
  ctas: {
    save: ['Bewaar deze post voor een grijze dag.'],
    share: ['Deel dit met iemand die het ook mag horen.'],
  },
  hashtags: ['dankbaar'],
};

export const introduction: IntentPatterns = {
  leadHooks: [
    'Even voorstellen: {lead}',
    'Nieuw gezicht: {lead}',
    'Leuk nieuws: {lead}',
    '{lead}. Welkom!',
    'Zeg maar hallo: {lead}',
    '~Tromgeroffel… {lead}',
    'Met trots: {lead}',
    'Goed nieuws: {lead}',
    'Het is officieel: {lead}',
    'Een warm welkom: {lead}',
    '~Kijk eens wie er is: {lead}',
    'Hier <word ik|worden we> blij van: {lead}',
    '~Hoera: {lead}',
    'Al gehoord? {lead}',
  ],
  standaloneHooks: [
    'Even voorstellen',
    'Een nieuw gezicht',
    'Tijd voor een warm welkom',
    'Kijk eens wie er is',
  ],
  closings: {
    engage: [
      '[Zeg je|Zegt u] even hallo in de reacties?',
      'Laat hieronder gerust een welkomstgroet achter.',
    ],
    soft_sell: [
      'Zeg gerust even hallo als [je|u] in de buurt bent.',
      'Dit gezicht [ga je|gaat u] hier vast vaker zien.',
    ],
    story: ['<Ik kijk|We kijken> uit naar alles wat komt.', 'Het begin van iets moois.'],
    teach: [
      'Nieuwsgierig? Stel [je|uw] vragen hieronder.',
      'Wat [wil je|wilt u] nog weten? Vraag maar raak.',
    ],
  },
  ctas: {
    save: ['Bewaar deze post, dan [onthoud je|onthoudt u] de naam.'],
    share: ['Deel dit en maak het welkom nog warmer.'],
  },
  hashtags: ['evenvoorstellen'],
};

export const wishes: IntentPatterns = {
  leadHooks: [
    'Van <mij|ons> voor [jou|u]: {lead}',
    'Voor iedereen die dit leest: {lead}',
    'Even dit: {lead}',
    'Van harte: {lead}',
    '{lead}. Geniet ervan.',
    '{lead}. Maak er iets moois van.',
    'Recht uit het hart: {lead}',
    '~Voor [je|u] verder scrolt: {lead}',
    'Speciaal voor [jou|u]: {lead}',
    'Met een glimlach: {lead}',
    'Een kleine groet: {lead}',
    'Waar [je|u] ook bent: {lead}',
    'Even tussendoor: {lead}',
    'Welgemeend: {lead}',
  ],
  standaloneHooks: [
    'Een kleine groet tussendoor',
    'Van <mij|ons> voor [jou|u]',
    'Voor iedereen die dit leest',
    'Een wens voor [jou|u]',
  ],
  closings: {
    engage: ['Wat zijn [jouw|uw] plannen?', 'Waar [kijk jij|kijkt u] het meest naar uit?'],
    soft_sell: ['Fijn dat [je|u] hier meeleest.', '<Ik hoop|We hopen> [je|u] snel weer te zien.'],
    story: [
      'Het zijn de kleine momenten die bijblijven.',
      'Hopelijk zit er veel in om van na te genieten.',
    ],
    teach: ['De enige tip voor vandaag: neem de tijd.', 'Het takenlijstje mag best even wachten.'],
  },
  ctas: {
    save: ['Bewaar deze post voor een glimlach later.'],
    share: ['Stuur dit door naar iemand aan wie [je|u] denkt.'],
  },
  hashtags: [],
};

export const behindTheScenes: IntentPatterns = {
  leadHooks: [
    'Achter de schermen: {lead}',
    'Kijk even mee: {lead}',
    'Intussen hier: {lead}',
    'Wat [je|u] meestal niet ziet: {lead}',
    'Werk in uitvoering: {lead}',
    'Zo gaat dat hier: {lead}',
    'Een kijkje in de keuken: {lead}',
    'Uit <mijn|onze> werkdag: {lead}',
    'Ook dit hoort erbij: {lead}',
    'Volop bezig: {lead}',
    'Van dichtbij: {lead}',
    'Een inkijkje: {lead}',
    '~Mouwen opgestroopt: {lead}',
    'Intussen: {lead}',
  ],
  standaloneHooks: [
    'Achter de schermen: {topic}',
    'Een kijkje achter de schermen',
    'Wat [je|u] meestal niet ziet',
    'Zo gaat dat hier',
    'Kijk even mee',
  ],
  closings: {
    engage: [
      'Waar [wil jij|wilt u] weleens meer van zien?',
      "Vaker zo'n inkijkje? Laat het weten in de reacties.",
    ],
    soft_sell: [
      'Benieuwd naar het resultaat? Stuur gerust een berichtje.',
      'Al die aandacht [zie je|ziet u] terug in het resultaat.',
    ],
    story: ['Zo ziet dat er hier uit.', 'Het meeste werk zit in wat niemand ziet.'],
    teach: [
      'Benieuwd hoe dit werkt? Vraag maar raak.',
      'Er komt vaak meer bij kijken dan [je|u] zou denken.',
    ],
  },
  ctas: {
    save: ['Bewaar deze post als [je|u] graag meekijkt.'],
    share: ['Deel dit met iemand die graag achter de schermen kijkt.'],
  },
  hashtags: ['achterdeschermen'],
};

/** Valid after good, bad or funny news that no cue matched. */
const NEUTRAL_STORY_CLOSINGS = [
  'Dat <wilde ik|wilden we> [je|u] even vertellen.',
  'Laat gerust een reactie achter.',
];

export const anecdote: IntentPatterns = {
  leadHooks: [
    'Echt gebeurd: {lead}',
    'Waargebeurd: {lead}',
    'Uit de praktijk: {lead}',
    '{lead}',
    'Uit het leven gegrepen: {lead}',
    'Dit blijft <me|ons> bij: {lead}',
    'Klein verhaal: {lead}',
    'Even dit: {lead}',
    'Even delen: {lead}',
    'Zo ging het: {lead}',
    'Intussen bij <mij|ons>: {lead}',
    'Korte update: {lead}',
    'Even bijpraten: {lead}',
    'Dit gebeurde er: {lead}',
  ],
  standaloneHooks: [
    'Dit <moet ik|moeten we> even vertellen',
    'Uit het leven gegrepen',
    'Een klein verhaal',
    'Dit blijft <me|ons> bij',
  ],
  closings: {
    engage: ['Ook weleens zoiets meegemaakt?', 'Herkenbaar? Vertel het in de reacties.'],
    soft_sell: [
      'Benieuwd naar wat <ik doe|we doen>? Kijk gerust even rond.',
      'Meer weten? Stuur gerust een berichtje.',
    ],
    story: NEUTRAL_STORY_CLOSINGS,
    teach: ['Vragen hierover? Stel ze gerust.', 'Meer weten? Vraag het gerust hieronder.'],
  },
  ctas: {
    save: ['Bewaar deze post gerust voor later.'],
    share: ['Doet dit [je|u] aan iemand denken? Stuur het door.'],
  },
  hashtags: [],
};

export const update: IntentPatterns = {
  leadHooks: [
    'Even bijpraten: {lead}',
    'Intussen hier: {lead}',
    'Even dit: {lead}',
    '{lead}',
    'Even tussendoor: {lead}',
    'Zo staat het ervoor: {lead}',
    'Een berichtje van <mij|ons>: {lead}',
    'Nieuws van hier: {lead}',
    'Even delen: {lead}',
    'Korte update: {lead}',
    'Het laatste nieuws: {lead}',
    'Even kort: {lead}',
    'Uit <mijn|onze> dag: {lead}',
    'Update: {lead}',
  ],
  standaloneHooks: [
    'Even bijpraten: {topic}',
    'Even bijpraten',
    'Dit speelt er hier',
    'Dit houdt <me|ons> bezig',
    '[Heb je|Hebt u] een minuutje?',
  ],
  closings: {
    engage: [
      'Reageer gerust hieronder, <ik lees|we lezen> mee.',
      'Wat [vind jij|vindt u]? Laat het weten in de reacties.',
    ],
    soft_sell: ['Meer weten? Stuur gerust een berichtje.', 'Vragen? <Ik hoor|We horen> het graag.'],
    story: NEUTRAL_STORY_CLOSINGS,
    teach: ['Vragen hierover? Stel ze gerust hieronder.', 'Meer uitleg nodig? Vraag het gerust.'],
  },
  ctas: {
    save: ['Bewaar deze post voor later.', 'Sla dit op, dan [vind je|vindt u] het zo terug.'],
    share: ['Deel dit bericht gerust.', 'Stuur dit gerust door.'],
  },
  hashtags: [],
};
