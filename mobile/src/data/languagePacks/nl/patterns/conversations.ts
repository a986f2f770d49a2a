import type { IntentPatterns } from '../../../../domain/writing/patterns';

export const tip: IntentPatterns = {
  leadHooks: [
    'Goed om te weten: {lead}',
    'Tip: {lead}',
    'Om te onthouden: {lead}',
    'Handig: {lead}',
    'Voor wie het nog niet wist: {lead}',
    'Uit de praktijk: {lead}',
    'Voor de volgende keer: {lead}',
    '<Mijn|Ons> advies: {lead}',
    'Even opfrissen: {lead}',
    'Kleine tip: {lead}',
    'Onthoud dit: {lead}',
    'Van <mij|ons> voor [jou|u]: {lead}',
    'Spiekbriefje: {lead}',
    'Hier [heb je|hebt u] iets aan: {lead}',
  ],
  standaloneHooks: [
    '{topic}: goed om te weten',
    'Hier [heb je|hebt u] iets aan',
    'Eentje om te onthouden',
    'Een tip uit de praktijk',
    'Doe er [je|uw] voordeel mee',
  ],
  closings: {
    engage: [
      'Wat [zou jij|zou u] nog toevoegen?',
      '[Wist je|Wist u] dit al?',
      'Wat werkt voor [jou|u]? Vertel het in de reacties.',
    ],
    soft_sell: [
      'Liever advies op maat? Stuur gerust een berichtje.',
      'Hulp nodig? <Ik denk|We denken> graag mee.',
    ],
    story: [
      'Dit mogen veel meer mensen weten, dus bij dezen.',
      'Hopelijk [heb je|hebt u] er iets aan.',
    ],
    teach: [
      'Meer weten? Vraag maar raak in de reacties.',
      'Vragen hierover? Stel ze gerust hieronder.',
    ],
  },
  ctas: {
    save: [
      'Bewaar deze post voor als het van pas komt.',
      'Sla dit op, dan [vind je|vindt u] het zo terug.',
    ],
    share: [
      'Deel dit met iemand die er iets aan heeft.',
      'Stuur dit door naar iemand die dit kan gebruiken.',
    ],
  },
  hashtags: [],
};

/** These lead hooks also frame an opening question of any other intent. */
export const question: IntentPatterns = {
  leadHooks: [
    'Vraagje: {lead}',
    '~Zeg eens eerlijk: {lead}',
    'Vertel: {lead}',
    '<Ik ben|We zijn> benieuwd: {lead}',
    'Even een vraag: {lead}',
    'Vraag van de dag: {lead}',
    'Hand op het hart: {lead}',
    'Laat maar horen: {lead}',
    '~Voor [je|u] verder scrolt: {lead}',
    'Denk even mee: {lead}',
    'Zeg het maar: {lead}',
    'Even tussendoor: {lead}',
    'Korte vraag: {lead}',
    'Nu <wil ik|willen we> het weten: {lead}',
  ],
  standaloneHooks: [
    'Een vraag voor [jou|u]',
    'Denk even mee',
    '<Ik ben|We zijn> benieuwd',
    'Even peilen',
  ],
  closings: {
    engage: [
      'Laat het weten in de reacties.',
      '<Ik hoor|We horen> het graag.',
      'Zet [je|uw] antwoord hieronder, <ik lees|we lezen> mee.',
    ],
    soft_sell: [
      'Laat het weten, daar <heb ik|hebben we> echt iets aan.',
      'Elk antwoord helpt <me|ons> verder.',
    ],
    story: [
      '<Ik kan|We kunnen> ernaar raden, maar vragen is leuker.',
      'De antwoorden lezen is altijd het leukste deel.',
    ],
    teach: [
      'Vertel er ook bij waarom, dan heeft iedereen er iets aan.',
      'Wie weet helpt [jouw|uw] antwoord iemand anders verder.',
    ],
  },
  ctas: {
    save: [
      'Bewaar deze post en lees later de antwoorden.',
      'Even nadenken? Sla dit op en kom straks terug.',
    ],
    share: [
      'Deel dit met iemand die hier vast iets van vindt.',
      'Stuur dit door en vergelijk de antwoorden.',
    ],
  },
  hashtags: [],
};

/** `{topic}` is any noun phrase, singular or plural, with or without an article. */
export const topic: IntentPatterns = {
  leadHooks: [],
  standaloneHooks: [
    'In de hoofdrol: {topic}',
    'Uitgelicht: {topic}',
    'In de kijker: {topic}',
    'Van dichtbij: {topic}',
    'Vandaag in beeld: {topic}',
    'Een eigen post waard: {topic}',
    'Uit <mijn|onze> wereld: {topic}',
    '~Stop even met scrollen: {topic}',
    'Om bij stil te staan: {topic}',
    'Vandaag: {topic}',
    'Hier draait het vandaag om: {topic}',
    '~Even alle aandacht hiervoor: {topic}',
    'Kijk even mee: {topic}',
    '{topic}',
  ],
  closings: {
    engage: [
      'Waar [denk jij|denkt u] dan als eerste aan? Vertel het in de reacties.',
      'Helemaal [jouw|uw] ding, of juist niet? <Ik ben|We zijn> benieuwd.',
    ],
    soft_sell: [
      'Is dit iets voor [jou|u]? Stuur een berichtje, dan <vertel ik|vertellen we> er meer over.',
      'Nieuwsgierig geworden? Vraag gerust wat er mogelijk is.',
    ],
    story: ['Een klein stukje van <mijn|onze> dag.', 'Dit <wilde ik|wilden we> even laten zien.'],
    teach: [
      'Wat [heb je|hebt u] hier altijd al over willen weten? Vraag het hieronder.',
      'Is dit nieuw voor [jou|u]? Vraag maar raak, geen vraag is te simpel.',
    ],
  },
  ctas: {
    save: ['Bewaar deze post voor later.', 'Sla dit op als inspiratie.'],
    share: ['Deel dit met iemand die dit ook wil zien.'],
  },
  hashtags: [],
};

/** The engine cannot supply the missing content, so the post asks the audience and promises none. */
export const openTopic: IntentPatterns = {
  leadHooks: [
    'Praat mee: {lead}',
    'Op tafel vandaag: {lead}',
    'Vragen welkom: {lead}',
    'Vraag maar raak: {lead}',
    'Denk mee: {lead}',
    'Q&A: {lead}',
    'Ervaringen gezocht: {lead}',
    '{lead}. Wie praat er mee?',
    '{lead}. Kom maar op met de vragen.',
    'Voor in de reacties: {lead}',
    'Gesprek van de dag: {lead}',
    'Even sparren: {lead}',
    'Vragenuurtje: {lead}',
    'Samen weten we meer: {lead}',
  ],
  standaloneHooks: [
    '{topic}: vraag maar raak',
    'Praat mee',
    'Vraag maar raak',
    'Samen weten we meer',
    'Het woord is aan [jou|u]',
  ],
  closings: {
    engage: [
      'Wat is [jouw|uw] ervaring? Vertel het hieronder, dan <vul ik|vullen we> aan.',
      '[Jij|U] eerst: wat werkt, en waar [loop je|loopt u] nog tegenaan?',
    ],
    soft_sell: [
      'Elke situatie is anders. Stuur een berichtje, dan <denk ik|denken we> mee.',
      'Vertel wat [je|u] wilt weten, dan [krijg je|krijgt u] een persoonlijk antwoord.',
    ],
    story: [
      'Hier <kan ik|kunnen we> uren over praten. Waar zullen we beginnen?',
      'Dit houdt <me|ons> bezig, en <ik hoor|we horen> graag eerst hoe [jij|u] het ziet.',
    ],
    teach: [
      'Wat [wil je|wilt u] hier het liefst over weten? Stel [je|uw] vraag hieronder.',
      'Vertel waar [je|u] benieuwd naar bent, dan <leg ik|leggen we> het uit in de reacties.',
    ],
  },
  ctas: {
    save: ['Bewaar deze post en lees later de antwoorden.'],
    share: ['Deel dit met iemand die wil meepraten.'],
  },
  hashtags: [],
};
