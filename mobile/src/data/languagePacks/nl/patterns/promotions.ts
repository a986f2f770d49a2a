import type { IntentPatterns } from '../../../../domain/writing/patterns';

const NEWS_HOOKS = [
  'Goed nieuws: {lead}',
  'Voor wie het nog niet wist: {lead}',
  '~Psst… {lead}',
  'Leuk nieuws: {lead}',
  '{lead}. Zeg het voort.',
  'Dit [wil je|wilt u] weten: {lead}',
  '~Jawel: {lead}',
  '~Kijk eens aan: {lead}',
];

export const offer: IntentPatterns = {
  leadHooks: [
    ...NEWS_HOOKS,
    '~{lead}. Ja, echt.',
    '~{lead}. Dat [lees je|leest u] goed.',
    '{lead}. Dit is het moment.',
    '{lead}. Mooi meegenomen.',
    'Niet te missen: {lead}',
    '~Nog een excuus nodig? {lead}',
    'Speciaal voor [jou|u]: {lead}',
    'Nog aan het twijfelen? {lead}',
    'Actie: {lead}',
  ],
  standaloneHooks: [
    'In de aanbieding: {topic}',
    'Dit is het moment',
    'Mooi meegenomen',
    'Een extraatje voor [jou|u]',
    'Op een actie gewacht?',
  ],
  closings: {
    engage: [
      'Wie zat hier al op te wachten?',
      'Aan wie [vertel jij|vertelt u] dit als eerste?',
      'Al in de verleiding?',
    ],
    soft_sell: ['Doe er [je|uw] voordeel mee.', 'Vragen? Stuur gerust een berichtje.'],
    story: [
      'Zie het als <mijn|onze> manier om dank [je|u] wel te zeggen.',
      'Hopelijk komt het goed van pas.',
    ],
    teach: [
      'Benieuwd hoe het werkt? Vraag het gerust, <ik leg|we leggen> het graag uit.',
      'Weten wat er precies onder de actie valt? Eén berichtje is genoeg.',
    ],
  },
  ctas: {
    save: [
      'Bewaar deze post, dan [vergeet je|vergeet u] het niet.',
      'Sla de actie op, dan [heb je|hebt u] alles bij de hand.',
    ],
    share: [
      'Deel dit met iemand die hier blij van wordt.',
      'Stuur dit door naar iemand die van een voordeeltje houdt.',
    ],
  },
  hashtags: ['aanbieding'],
};

export const giveaway: IntentPatterns = {
  leadHooks: [
    ...NEWS_HOOKS,
    'Doe mee: {lead}',
    'Zin om iets te winnen? {lead}',
    'Waag [je|uw] kans: {lead}',
    '{lead}. [Doe je|Doet u] mee?',
    '{lead}. Duimen maar.',
    'Misschien is dit [je|uw] geluksdag: {lead}',
  ],
  standaloneHooks: [
    'Er valt iets te winnen',
    'Zin om iets te winnen?',
    'Waag [je|uw] kans',
    'Wordt dit [jouw|uw] geluksdag?',
  ],
  closings: {
    engage: ['Wie doet er mee?', 'Zelf houden of cadeau geven: wat [zou jij|zou u] doen?'],
    soft_sell: [
      'Veel succes aan iedereen die meedoet.',
      'Kijk intussen gerust even rond op <mijn|ons> profiel.',
    ],
    story: [
      'Iemand blij maken blijft het leukste wat er is.',
      '<Ik kijk|We kijken> er nu al naar uit om de winnaar blij te maken.',
    ],
    teach: [
      'Vragen over meedoen? Stel ze hieronder.',
      'Iets niet duidelijk? <Ik leg|We leggen> het graag uit.',
    ],
  },
  ctas: {
    save: ['Bewaar deze post, dan [vergeet je|vergeet u] niet mee te doen.'],
    share: ['Deel dit met iemand die [je|u] het ook gunt.'],
  },
  hashtags: [],
};

export const launch: IntentPatterns = {
  leadHooks: [
    ...NEWS_HOOKS,
    'Al gehoord? {lead}',
    'Al gezien? {lead}',
    '~Tromgeroffel… {lead}',
    'Hier <keek ik|keken we> naar uit: {lead}',
    '{lead}. Nieuwsgierig?',
    'Om blij van te worden: {lead}',
    'Vers van de pers: {lead}',
  ],
  standaloneHooks: [
    'In de hoofdrol: {topic}',
    '<Ik heb|We hebben> nieuws',
    'Hier <keek ik|keken we> naar uit',
    'Tijd voor leuk nieuws',
    'Dit [wil je|wilt u] niet missen',
  ],
  closings: {
    engage: [
      'Wie wordt hier ook blij van?',
      'Iets voor [jou|u]? Laat het weten in de reacties.',
      'Wat is [je|uw] eerste indruk?',
    ],
    soft_sell: [
      'Benieuwd? Neem gerust een kijkje.',
      'Meer weten? <Ik vertel|We vertellen> er graag over.',
    ],
    story: [
      'Dit soort nieuws <deel ik|delen we> het allerliefst.',
      '<Ik ben|We zijn> benieuwd wat [je|u] ervan vindt.',
    ],
    teach: [
      'Wat [wil je|wilt u] erover weten? Vraag het hieronder.',
      'Benieuwd of het iets voor [jou|u] is? <Ik denk|We denken> graag mee.',
    ],
  },
  ctas: {
    save: [
      'Bewaar deze post als geheugensteuntje.',
      'Sla dit op, dan [vind je|vindt u] het zo terug.',
    ],
    share: [
      'Deel dit met iemand die hier blij van wordt.',
      'Stuur dit door naar iemand die dit moet weten.',
    ],
  },
  hashtags: [],
};

export const event: IntentPatterns = {
  leadHooks: [
    'Voor in de agenda: {lead}',
    'Noteer alvast: {lead}',
    '{lead}. [Ben je|Bent u] erbij?',
    'Om naar uit te kijken: {lead}',
    'Nog geen plannen? {lead}',
    'Niet te missen: {lead}',
    'Op de planning: {lead}',
    '{lead}. Tot dan?',
    '{lead}. Zeg het voort.',
    'Van harte welkom: {lead}',
    '~Zin in iets leuks? {lead}',
    'Tip: {lead}',
    'Het komt eraan: {lead}',
    'Agenda bij de hand? {lead}',
  ],
  standaloneHooks: [
    'Voor in de agenda: {topic}',
    'Eentje voor in de agenda',
    'Nog geen plannen?',
    'Iets om naar uit te kijken',
    '[Ben je|Bent u] erbij?',
  ],
  closings: {
    engage: ['Wie is erbij? Laat het weten in de reacties.', 'Wie heeft er ook al zin in?'],
    soft_sell: [
      'Klinkt dat goed? Het zou leuk zijn als [je|u] erbij bent.',
      'Vragen? Stuur gerust een berichtje.',
    ],
    story: ['<Ik heb|We hebben> er nu al zin in.', 'Hopelijk tot dan.'],
    teach: [
      'Voor het eerst erbij? Stel [je|uw] vragen gerust hieronder.',
      'Vooraf nog iets weten? Vraag het gerust.',
    ],
  },
  ctas: {
    save: [
      'Bewaar deze post, dan [heb je|hebt u] de datum bij de hand.',
      'Sla dit op en zet het in [je|uw] agenda.',
    ],
    share: [
      'Deel dit met iemand die erbij moet zijn.',
      'Stuur dit door naar iemand die ook zin heeft.',
    ],
  },
  hashtags: [],
};

export const booking: IntentPatterns = {
  leadHooks: [
    'Goed nieuws: {lead}',
    'Agenda bij de hand? {lead}',
    'Dit is [je|uw] kans: {lead}',
    '{lead}. Iets voor [jou|u]?',
    '~Psst… {lead}',
    'Voor wie erop wachtte: {lead}',
    'Uit de agenda: {lead}',
    '{lead}. Zeg het voort.',
    'Al een tijdje van plan? {lead}',
    '{lead}. Interesse?',
    'Voor de snelle beslissers: {lead}',
    'Tip: {lead}',
    'Komt dat even goed uit: {lead}',
    'Plan het in: {lead}',
  ],
  standaloneHooks: [
    'Agenda bij de hand?',
    'Dit is [je|uw] kans',
    'Al een tijdje van plan?',
    'Er is plek voor [jou|u]',
  ],
  closings: {
    engage: ['Wie <kan ik|kunnen we> hier blij mee maken?', 'Wie zat hierop te wachten?'],
    soft_sell: [
      'Stuur een berichtje, dan <regel ik|regelen we> het.',
      'Eén berichtje is genoeg om iets af te spreken.',
    ],
    story: [
      '<Ik ben|We zijn> nu al benieuwd wie <ik mag|we mogen> verwelkomen.',
      '[Je|U] bent van harte welkom.',
    ],
    teach: [
      'Eerst weten wat [je|u] kunt verwachten? Vraag het gerust.',
      'Nog nooit geweest? <Ik leg|We leggen> graag uit hoe het werkt.',
    ],
  },
  ctas: {
    save: ['Bewaar deze post en pak [je|uw] agenda erbij.'],
    share: ['Deel dit met iemand die nog een plekje zoekt.'],
  },
  hashtags: [],
};

export const hiring: IntentPatterns = {
  leadHooks: [
    'Vacature: {lead}',
    'Toe aan iets nieuws? {lead}',
    '{lead}. Iets voor [jou|u]?',
    '{lead}. Zeg het voort.',
    'Kom het team versterken: {lead}',
    'Op zoek naar werk? {lead}',
    'Dit is [je|uw] kans: {lead}',
    'Versterking welkom: {lead}',
    '{lead}. [Ken je|Kent u] iemand?',
    'Er is plek in het team: {lead}',
    'Werken bij <mij|ons>? {lead}',
    '{lead}. Interesse?',
    '~Psst… {lead}',
    'Tijd voor een volgende stap? {lead}',
  ],
  standaloneHooks: [
    'Kom het team versterken',
    'Toe aan iets nieuws?',
    'Er is plek in het team',
    'Nieuwe collega gezocht',
  ],
  closings: {
    engage: ['Aan wie [denk jij|denkt u] meteen?', 'Vragen over het werk? Stel ze hieronder.'],
    soft_sell: [
      'Klinkt dit als iets voor [jou|u]? Stuur een berichtje.',
      '<Ik maak|We maken> graag kennis.',
    ],
    story: [
      '<Ik ben|We zijn> benieuwd wie er straks bij komt.',
      "Fijne collega's maken het verschil, elke dag weer.",
    ],
    teach: [
      '[Twijfel je|Twijfelt u] of het past? Vragen staat vrij.',
      'Benieuwd hoe een werkdag eruitziet? Vraag het gerust.',
    ],
  },
  ctas: {
    save: ['Bewaar deze vacature om er nog eens naar te kijken.'],
    share: ['Deel dit met iemand die hier perfect voor is.'],
  },
  hashtags: ['vacature', 'collegagezocht'],
};

export const product: IntentPatterns = {
  leadHooks: [
    '{lead}. Iets voor [jou|u]?',
    'Uitgelicht: {lead}',
    'Al gezien? {lead}',
    'Tip: {lead}',
    'Een aanrader: {lead}',
    'Voor de liefhebber: {lead}',
    '~Psst… {lead}',
    'Voor wie het nog niet wist: {lead}',
    '{lead}. Nieuwsgierig?',
    'Om te onthouden: {lead}',
    'Misschien net wat [je|u] zoekt: {lead}',
    'In de kijker: {lead}',
    'Goed om te weten: {lead}',
    '{lead}. Zeg het voort.',
  ],
  standaloneHooks: [
    'Uitgelicht: {topic}',
    'Misschien net wat [je|u] zoekt',
    'Al gezien?',
    'Eentje voor de liefhebber',
    'Iets voor [jou|u]?',
  ],
  closings: {
    engage: [
      'Vragen? Stel ze gerust in de reacties.',
      'Aan wie [denk jij|denkt u] hierbij meteen?',
    ],
    soft_sell: [
      'Stuur gerust een berichtje voor meer info.',
      'Meer weten? <Ik vertel|We vertellen> er graag over.',
    ],
    story: ['Hier iemand blij mee maken, dat verveelt nooit.', 'Dit verdiende wel een eigen post.'],
    teach: [
      'Vragen hierover? Stel ze gerust hieronder.',
      'Benieuwd of het bij [je|u] past? <Ik denk|We denken> graag mee.',
    ],
  },
  ctas: {
    save: ['Bewaar deze post, dan [vind je|vindt u] het zo terug.', 'Sla dit op voor later.'],
    share: ['Deel dit met iemand voor wie dit iets is.'],
  },
  hashtags: [],
};
