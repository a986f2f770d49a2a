import type { IntentPatterns } from '../../../../domain/writing/patterns';

export const tip: IntentPatterns = {
  leadHooks: [
    'Un consiglio: {lead}',
    'Da ricordare: {lead}',
    'Il <mio|nostro> consiglio: {lead}',
    'Un suggerimento: {lead}',
    'Può tornare utile: {lead}',
    'Promemoria: {lead}',
    'Il consiglio di oggi: {lead}',
    'Uno spunto: {lead}',
    'Da tenere a mente: {lead}',
    'Il dettaglio che conta: {lead}',
    'Una dritta: {lead}',
    'Da segnare: {lead}',
    'Per la prossima volta: {lead}',
    '[Prendi|Prendete] nota: {lead}',
  ],
  standaloneHooks: [
    '{topic}: cosa c’è da sapere',
    'Il consiglio di oggi',
    'Non si dice mai abbastanza',
    'Il dettaglio che cambia tutto',
    'Una dritta da tenere a mente',
  ],
  closings: {
    engage: [
      'Lo [sapevi|sapevate] già o è una scoperta?',
      'E [tu|voi] come [ti regoli|vi regolate]?',
      'Cosa [aggiungeresti|aggiungereste]? Spazio ai commenti.',
    ],
    soft_sell: [
      'Per un consiglio su misura, [scrivi|scrivete]<mi|ci>.',
      'Serve una mano? <Sono|Siamo> qui apposta.',
    ],
    story: [
      '<Spero|Speriamo> che possa [esserti|esservi] utile.',
      'Se aiuta anche una sola persona, questo post ha fatto il suo dovere.',
    ],
    teach: [
      'Dubbi o domande? [Scrivili|Scriveteli] nei commenti.',
      'Domande? [Chiedi|Chiedete] pure.',
    ],
  },
  ctas: {
    save: [
      '[Salva|Salvate] il post per quando [ti|vi] servirà.',
      '[Salva|Salvate] il post per averlo a portata di mano.',
      '[Salvalo|Salvatelo]: tornerà utile.',
    ],
    share: [
      '[Condividilo|Condividetelo] con chi ne ha bisogno.',
      '[Condividi|Condividete] il post con chi può trovarlo utile.',
    ],
  },
  hashtags: [],
};

export const question: IntentPatterns = {
  leadHooks: [
    'Domanda al volo: {lead}',
    '~Sinceramente: {lead}',
    'La domanda del giorno: {lead}',
    'Pura curiosità: {lead}',
    'A [te|voi] la parola: {lead}',
    'Detto tra noi: {lead}',
    'Sondaggio lampo: {lead}',
    '[Hai|Avete] un secondo? {lead}',
    '<Mi|Ci> serve un parere: {lead}',
    'Domanda seria: {lead}',
    'Senza pensarci troppo: {lead}',
    '<Voglio|Vogliamo> saperlo: {lead}',
    '~Domandona: {lead}',
    'Sentiamo: {lead}',
  ],
  standaloneHooks: [
    '{topic}: che ne [pensi|pensate]?',
    'La domanda del giorno',
    'Il [tuo|vostro] parere conta',
    'A [te|voi] la parola',
    'Sondaggio lampo',
  ],
  closings: {
    engage: [
      '[Rispondi|Rispondete] nei commenti, <leggo|leggiamo> tutto.',
      '[Scrivilo|Scrivetelo] qui sotto nei commenti.',
      '[Ti|Vi] <aspetto|aspettiamo> nei commenti.',
    ],
    soft_sell: [
      'La [tua|vostra] risposta <mi|ci> aiuta a decidere i prossimi passi.',
      'Più [ti|vi] <conosco|conosciamo>, meglio <posso|possiamo> [accontentarti|accontentarvi].',
    ],
    story: [
      'La domanda <mi|ci> gira in testa, e allora tanto vale farla a [te|voi].',
      'Leggere le vostre risposte è la parte più bella dello stare qui.',
    ],
    teach: [
      '[Spiega|Spiegate] anche il perché: può essere utile a qualcuno.',
      'È confrontando le risposte che si impara di più.',
    ],
  },
  ctas: {
    save: [
      '[Salva|Salvate] il post e [torna|tornate] a leggere le risposte.',
      '[Vuoi|Volete] pensarci su? [Salva|Salvate] il post.',
      '[Salva|Salvate] il post per seguire le risposte.',
    ],
    share: [
      '[Mandalo|Mandatelo] a chi vuole dire la sua.',
      '[Condividilo|Condividetelo] e confrontate le risposte.',
    ],
  },
  hashtags: [],
};

export const topic: IntentPatterns = {
  leadHooks: [],
  standaloneHooks: [
    '{topic}: parliamone',
    '{topic}: che ne [dici|dite]?',
    'Oggi così: {topic}',
    '{topic}, semplicemente',
    'Oggi una cosa sola: {topic}',
    '{topic}: oggi si parte da qui',
    'Oggi parliamo di questo: {topic}',
    'Oggi in primo piano: {topic}',
    '{topic}: facciamo due chiacchiere',
    '{topic}: a [te|voi] la parola',
    'Il tema di oggi: {topic}',
    'Due parole su questo: {topic}',
    '{topic}, in primo piano',
    '{topic}: cosa ne [pensi|pensate]?',
    '{topic}',
  ],
  closings: {
    engage: ['[Di’ la tua|Dite la vostra] nei commenti.', '[Ti|Vi] <leggo|leggiamo> nei commenti.'],
    soft_sell: [
      '[Vuoi|Volete] saperne di più? [Scrivi|Scrivete]<mi|ci>.',
      'Per tutte le info basta un messaggio.',
    ],
    story: [
      'Le <mie|nostre> giornate sono fatte anche di questo.',
      'Un pezzetto del <mio|nostro> mondo, da condividere con [te|voi].',
    ],
    teach: [
      'Cosa [hai|avete] sempre voluto sapere sull’argomento? <Rispondo|Rispondiamo> nei commenti.',
      'Dubbi o domande? [Chiedi|Chiedete] pure.',
    ],
  },
  ctas: {
    save: ['[Salva|Salvate] il post per dopo.'],
    share: ['[Mandalo|Mandatelo] a chi può interessare.'],
  },
  hashtags: [],
};

export const openTopic: IntentPatterns = {
  leadHooks: [
    'Parliamone: {lead}',
    'Il tema di oggi: {lead}',
    'Oggi parliamo di questo: {lead}',
    'Spazio alle domande: {lead}',
    'L’argomento del giorno: {lead}',
    'Un tema che torna spesso: {lead}',
    'A [te|voi] la parola: {lead}',
    'Domande e risposte: {lead}',
    'Facciamo il punto: {lead}',
    '{lead}. Ne parliamo?',
    '{lead}. Che ne [pensi|pensate]?',
    'Tema caldo: {lead}',
    '{lead}. [Ti|Vi] interessa?',
    'Ragioniamoci insieme: {lead}',
  ],
  standaloneHooks: [
    'Parliamone',
    'Spazio alle domande',
    'Il tema di oggi',
    'Oggi parliamo di questo',
  ],
  closings: {
    engage: [
      'Qual è la [tua|vostra] esperienza? [Raccontala|Raccontatela] nei commenti e <dirò la mia|diremo la nostra>.',
      '[Comincia tu|Cominciate voi]: cosa funziona e cosa ancora no?',
    ],
    soft_sell: [
      'Ogni situazione è diversa. [Racconta|Raccontate]<mi|ci> la [tua|vostra] in un messaggio.',
      '[Scrivi|Scrivete]<mi|ci> cosa [vuoi|volete] sapere: la risposta sarà su misura.',
    ],
    story: [
      '<Potrei|Potremmo> parlarne per ore. Da dove cominciamo?',
      'È un tema che <mi|ci> sta a cuore, e prima <vorrei|vorremmo> sentire la [tua|vostra].',
    ],
    teach: [
      'Cosa [vorresti|vorreste] sapere per prima cosa? <Rispondo|Rispondiamo> nei commenti.',
      'Dubbi o domande? [Scrivili|Scriveteli] nei commenti.',
    ],
  },
  ctas: {
    save: ['[Salva|Salvate] il post per ritrovarlo quando serve.'],
    share: ['[Condividilo|Condividetelo] con chi se lo sta chiedendo.'],
  },
  hashtags: [],
};
