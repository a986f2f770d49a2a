import type { IntentPatterns } from '../../../../domain/writing/patterns';

export const showcase: IntentPatterns = {
  leadHooks: [
    'Ed ecco il risultato: {lead}',
    'Ecco qua: {lead}',
    '~Ta-dà! {lead}',
    '<Dovevo|Dovevamo> [mostrartelo|mostrarvelo]: {lead}',
    'Piccolo orgoglio: {lead}',
    '[Guarda|Guardate] qui: {lead}',
    'Da guardare da vicino: {lead}',
    '{lead}. Ed eccoci qui.',
    '{lead}. Che [te|ve] ne pare?',
    '{lead}. Il risultato parla da sé.',
    '{lead}. [Giudica tu|Giudicate voi].',
    'Eccolo, il risultato: {lead}',
    '{lead}. Missione compiuta.',
    'Meritava un post: {lead}',
  ],
  standaloneHooks: [
    'In primo piano: {topic}',
    'Ed ecco il risultato',
    'Il risultato parla da sé',
    'Un post ci voleva',
    'L’orgoglio di oggi',
  ],
  closings: {
    engage: ['Allora, il [tuo|vostro] verdetto?', 'Quale dettaglio [ti|vi] piace di più?'],
    soft_sell: [
      '[Hai|Avete] in mente qualcosa di simile? [Scrivi|Scrivete]<mi|ci>.',
      'Se [ti|vi] ha fatto venire un’idea, parliamone.',
    ],
    story: [
      'Una bella soddisfazione, di quelle da raccontare.',
      'Sono risultati così a ricordar<mi|ci> perché <faccio|facciamo> questo lavoro.',
    ],
    teach: [
      '[Vuoi|Volete] conoscere i passaggi? [Chiedi|Chiedete] nei commenti.',
      'Un risultato così si gioca tutto sui dettagli.',
    ],
  },
  ctas: {
    save: [
      '[Salvalo|Salvatelo] tra le [tue|vostre] ispirazioni.',
      '[Ti|Vi] piace? [Salva|Salvate] il post.',
    ],
    share: ['[Condividilo|Condividetelo] con chi cerca ispirazione.'],
  },
  hashtags: [],
};

export const milestone: IntentPatterns = {
  leadHooks: [
    'Qui si festeggia: {lead}',
    'È ufficiale: {lead}',
    'Che traguardo: {lead}',
    'Che orgoglio: {lead}',
    'Ci siamo: {lead}',
    'Un momento speciale: {lead}',
    '{lead}. Che emozione.',
    '{lead}. Quanta strada.',
    '{lead}. Ancora non <mi|ci> sembra vero.',
    'Chi l’avrebbe detto? {lead}',
    'Da incorniciare: {lead}',
    '{lead}. E l’avventura continua.',
    'In alto i calici: {lead}',
    '{lead}. Ci vuole un brindisi.',
  ],
  standaloneHooks: [
    'Qui si festeggia',
    'Un traguardo da incorniciare',
    'Quanta strada fin qui',
    'Un momento da assaporare',
  ],
  closings: {
    engage: [
      'Chi si unisce al brindisi nei commenti?',
      'E [tu|voi], quale piccola vittoria [festeggi|festeggiate]?',
    ],
    soft_sell: [
      'Prima volta qui? È il momento perfetto per scoprire cosa <faccio|facciamo>.',
      'Il bello deve ancora venire, e <spero|speriamo> di viverlo con [te|voi].',
    ],
    story: ['Un giorno da ricordare.', 'Momenti così vanno festeggiati.'],
    teach: [
      'Se [stai|state] costruendo qualcosa, [non mollare|non mollate]: i piccoli passi contano.',
      'I grandi traguardi sono fatti di tante giornate qualunque.',
    ],
  },
  ctas: {
    save: ['Se [ti|vi] va, [salva|salvate] il post per ricordo.'],
    share: ['[Condividilo|Condividetelo] e [festeggia|festeggiate] con <me|noi>.'],
  },
  hashtags: ['traguardo'],
};

export const thanks: IntentPatterns = {
  leadHooks: [
    'Di cuore: {lead}',
    'Va detto: {lead}',
    'Non si dice mai abbastanza: {lead}',
    'Prima di tutto: {lead}',
    'Semplicemente: {lead}',
    '{lead}. Davvero.',
    '{lead}. Vale tantissimo.',
    '{lead}. Scalda il cuore.',
    '{lead}. Con tutto il cuore.',
    'Momento gratitudine: {lead}',
    'Forte e chiaro: {lead}',
    'Con affetto: {lead}',
    '{lead}. Che fortuna <ho|abbiamo>.',
    'La cosa più importante: {lead}',
  ],
  standaloneHooks: [
    'Un grazie enorme',
    'Dal profondo del cuore',
    'Momento gratitudine',
    'Cose che scaldano il cuore',
  ],
  closings: {
    engage: [
      'E [tu|voi], a chi [vuoi|volete] dire grazie oggi?',
      'Nei commenti c’è posto per un po’ d’affetto.',
    ],
    soft_sell: [
      'È questo sostegno che <mi|ci> permette di andare avanti.',
      'Il bello deve ancora venire, e <spero|speriamo> di viverlo con [te|voi].',
    ],
    story: [
      'Sono le persone a dare un senso a tutto questo.',
      'Non <do|diamo> niente per scontato.',
    ],
    teach: [
      'Un piccolo gesto arriva più lontano di quanto si pensi.',
      'Insieme si va sempre più lontano.',
    ],
  },
  ctas: {
    save: ['[Salva|Salvate] il post per le giornate grigie.'],
    share: ['[Condividilo|Condividetelo] per far girare un po’ di buonumore.'],
  },
  hashtags: ['grazie'],
};

export const introduction: IntentPatterns = {
  leadHooks: [
    'È ora delle presentazioni: {lead}',
    'Facciamo conoscenza: {lead}',
    'In primo piano: {lead}',
    'Riflettori accesi: {lead}',
    'La star di oggi: {lead}',
    'Senza altri indugi: {lead}',
    '~Rullo di tamburi… {lead}',
    'È ufficiale: {lead}',
    'Bella notizia: {lead}',
    '{lead}. Che gioia.',
    'Un applauso: {lead}',
    'Un nome da ricordare: {lead}',
    '{lead}. Che bello poterlo dire.',
    'Ora si può dire: {lead}',
  ],
  standaloneHooks: [
    'È ora delle presentazioni',
    'Facciamo conoscenza',
    'La star di oggi',
    'Un nome da ricordare',
  ],
  closings: {
    engage: [
      'Un saluto di benvenuto nei commenti?',
      '<Conto|Contiamo> su di [te|voi] per un’accoglienza come si deve.',
    ],
    soft_sell: [
      '[Passa|Passate] presto a fare conoscenza.',
      'Qualcosa <mi|ci> dice che andrete d’accordo.',
    ],
    story: [
      'Non <vedevo|vedevamo> l’ora di fare le presentazioni.',
      'Sono questi i post più belli da scrivere.',
    ],
    teach: [
      'Una domanda per rompere il ghiaccio? Spazio ai commenti.',
      'Per saperne di più basta chiedere.',
    ],
  },
  ctas: {
    save: ['[Salva|Salvate] il post per ricordare il nome.'],
    share: ['[Condividi|Condividete] il post per dare il benvenuto.'],
  },
  hashtags: [],
};

export const wishes: IntentPatterns = {
  leadHooks: [
    'Di cuore: {lead}',
    'Prima di tutto: {lead}',
    'Ovunque [tu sia|siate]: {lead}',
    'Semplicemente: {lead}',
    'Un pensiero per [te|voi]: {lead}',
    'Con affetto: {lead}',
    'Con un sorriso: {lead}',
    'Con un abbraccio: {lead}',
    'Solo una cosa da dire: {lead}',
    'Se nessuno [te|ve] l’ha ancora detto: {lead}',
    '{lead}. [Goditi|Godetevi] ogni momento.',
    '{lead}. Con tutto il cuore.',
    '{lead}. Un abbraccio.',
    'Un saluto al volo: {lead}',
  ],
  standaloneHooks: [
    'Un pensiero per [te|voi]',
    'Un saluto al volo',
    'Con tutto il cuore',
    'Due righe, con affetto',
  ],
  closings: {
    engage: ['Che programmi [hai|avete]?', 'Cosa [aspetti|aspettate] di più?'],
    soft_sell: [
      'Grazie per la fiducia, e a prestissimo.',
      'È l’occasione perfetta per [concederti|concedervi] qualcosa di bello.',
    ],
    story: [
      'Qualunque sia il programma, <spero|speriamo> che [ti|vi] faccia stare bene.',
      'È bello [averti|avervi] qui.',
    ],
    teach: [
      'L’unico consiglio di oggi: rallentare e godersela.',
      '[Tieni|Tenete] qualche minuto solo per [te|voi].',
    ],
  },
  ctas: {
    save: ['[Salva|Salvate] il post per avere un sorriso di scorta.'],
    share: ['[Mandalo|Mandatelo] a una persona a cui [vuoi|volete] bene.'],
  },
  hashtags: [],
};

export const behindTheScenes: IntentPatterns = {
  leadHooks: [
    'Dietro le quinte: {lead}',
    'Quello che di solito non si vede: {lead}',
    'Nel frattempo, qui: {lead}',
    'Dall’altra parte dello schermo: {lead}',
    '[Ti|Vi] <porto|portiamo> con <me|noi>: {lead}',
    'Visto da dentro: {lead}',
    'Un pezzo della <mia|nostra> giornata: {lead}',
    '{lead}. Fa parte del mestiere.',
    'Uno sguardo dietro le quinte: {lead}',
    'Su il sipario: {lead}',
    'Il mestiere, quello vero: {lead}',
    'In presa diretta: {lead}',
    'Lavori in corso: {lead}',
    'Maniche rimboccate: {lead}',
  ],
  standaloneHooks: [
    'Un giro dietro le quinte',
    'Lavori in corso',
    'Quello che di solito non si vede',
    'Dall’altra parte dello schermo',
  ],
  closings: {
    engage: [
      'Qualche curiosità? [Chiedi|Chiedete] nei commenti.',
      'Cos’altro [vorresti|vorreste] vedere del <mio|nostro> lavoro?',
    ],
    soft_sell: [
      'È la stessa cura che finisce in tutto quello che <faccio|facciamo>.',
      '[Vuoi|Volete] vedere il risultato? [Scrivi|Scrivete]<mi|ci>.',
    ],
    story: [
      'Sono momenti che si vedono di rado, eppure tutto parte da qui.',
      'Non sempre fa scena, ma è qui che si decide tutto.',
    ],
    teach: [
      'Un buon risultato deve molto ai passaggi che nessuno vede.',
      'C’è un passaggio che [ti|vi] incuriosisce? [Chiedi|Chiedete] nei commenti.',
    ],
  },
  ctas: {
    save: ['[Salva|Salvate] il post per vedere come va a finire.'],
    share: ['[Condividilo|Condividetelo] con chi ama vedere come nascono le cose.'],
  },
  hashtags: ['dietrolequinte'],
};

/** Valid after good, bad or funny news that no cue matched. */
const NEUTRAL_STORY_CLOSINGS = [
  'Ci <tenevo|tenevamo> a [raccontartelo|raccontarvelo].',
  '<Volevo|Volevamo> raccontarlo anche qui.',
];

export const anecdote: IntentPatterns = {
  leadHooks: [
    'Storia vera: {lead}',
    'Questa va raccontata: {lead}',
    'Vita vissuta: {lead}',
    'È andata così: {lead}',
    '[Ti|Vi] <racconto|raccontiamo> una cosa: {lead}',
    'Detto tra noi: {lead}',
    'Succede anche questo: {lead}',
    '{lead}',
    '{lead}. Tutto vero.',
    '[Te|Ve] la <devo|dobbiamo> raccontare: {lead}',
    'Per la cronaca: {lead}',
    '{lead}. È andata proprio così.',
    '[Hai|Avete] un minuto? {lead}',
    'In poche parole: {lead}',
  ],
  standaloneHooks: ['Storia vera', 'Vita vissuta', 'È andata così', 'Questa va raccontata'],
  closings: {
    engage: [
      '[Ti|Vi] <leggo|leggiamo> nei commenti.',
      '[Ti|Vi] è mai capitato qualcosa di simile?',
    ],
    soft_sell: [
      'Per qualsiasi domanda, [scrivi|scrivete]<mi|ci>.',
      'Per saperne di più basta un messaggio.',
    ],
    story: NEUTRAL_STORY_CLOSINGS,
    teach: ['Domande? [Chiedi|Chiedete] pure.', '[Ti|Vi] è mai capitato qualcosa di simile?'],
  },
  ctas: {
    save: ['Se [ti|vi] va, [salva|salvate] questa storia.'],
    share: ['Se [ti|vi] va, [condividi|condividete] questa storia.'],
  },
  hashtags: [],
};

export const update: IntentPatterns = {
  leadHooks: [
    'Due righe al volo: {lead}',
    'Detto tra noi: {lead}',
    '[Te|Ve] lo <devo|dobbiamo> dire: {lead}',
    'Oggi va così: {lead}',
    '{lead}',
    'Intanto, qui: {lead}',
    'Per la cronaca: {lead}',
    '[Ti|Vi] <aggiorno|aggiorniamo>: {lead}',
    '~Eccoci qua: {lead}',
    'In breve: {lead}',
    'In poche parole: {lead}',
    'Vita vera: {lead}',
    'Un aggiornamento: {lead}',
    '[Sai|Sapete] una cosa? {lead}',
  ],
  standaloneHooks: [
    'Parliamone: {topic}',
    'Le ultime da qui',
    'Due righe al volo',
    '[Hai|Avete] un minuto?',
    'Detto tra noi',
  ],
  closings: {
    engage: ['[Ti|Vi] <leggo|leggiamo> nei commenti.', 'Come sempre, i commenti sono aperti.'],
    soft_sell: [
      'Per saperne di più basta un messaggio.',
      'Se [ti|vi] va di parlarne, <mi|ci> [trovi|trovate] nei messaggi.',
    ],
    story: NEUTRAL_STORY_CLOSINGS,
    teach: [
      'Domande? [Scrivile|Scrivetele] nei commenti.',
      'Per qualsiasi dubbio, [scrivi|scrivete]<mi|ci>.',
    ],
  },
  ctas: {
    save: ['Se [ti|vi] va, [salva|salvate] il post.'],
    share: ['Se [ti|vi] va, [condividi|condividete] il post.'],
  },
  hashtags: [],
};
