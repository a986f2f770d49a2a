import type { IntentPatterns } from '../../../../domain/writing/patterns';

const NEWS_HOOKS = [
  'Bella notizia: {lead}',
  'È ufficiale: {lead}',
  '~Psst… {lead}',
  '{lead}. Passaparola.',
  '~{lead}. Sì, davvero.',
  '~[Senti|Sentite] questa: {lead}',
  'Da non perdere: {lead}',
];

export const offer: IntentPatterns = {
  leadHooks: [
    ...NEWS_HOOKS,
    '{when}: {what}',
    'Da prendere al volo: {lead}',
    '{lead}. [Hai|Avete] letto bene.',
    '{lead}. È il momento di approfittarne.',
    '{lead}. [Approfittane|Approfittatene]!',
    'Ci [stavi|stavate] pensando? {lead}',
    '~[Cercavi|Cercavate] una scusa? {lead}',
    '[Aspettavi|Aspettavate] il momento giusto? {lead}',
    'Occasione: {lead}',
    '~{lead}. Il portafoglio ringrazia.',
  ],
  standaloneHooks: [
    '{topic}: è il momento giusto',
    'Un’occasione da prendere al volo',
    'È il momento di approfittarne',
    'Il portafoglio ringrazia',
    '[Aspettavi|Aspettavate] l’occasione giusta?',
  ],
  closings: {
    engage: [
      'Chi non aspettava altro?',
      'Allora, [ti|vi] tenta? [Scrivilo|Scrivetelo] nei commenti.',
      'Chi è la prima persona a cui lo [dirai|direte]?',
    ],
    soft_sell: [
      'Se ci [pensi|pensate] da un po’, questa è la volta buona.',
      'Un dubbio prima di decidere? [Scrivi|Scrivete]<mi|ci> e [ti|vi] <consiglio|consigliamo> volentieri.',
    ],
    story: [
      'È il <mio|nostro> modo per [dirti|dirvi] grazie di esserci.',
      '<Avevo|Avevamo> voglia di [viziarti|viziarvi] un po’, tutto qui.',
    ],
    teach: [
      'Un dubbio su come funziona? [Chiedi|Chiedete] pure nei commenti.',
      'Per sapere cosa comprende l’offerta basta un messaggio.',
    ],
  },
  ctas: {
    save: [
      '[Salva|Salvate] il post per non perdere l’occasione.',
      '[Salva|Salvate] il post per avere l’offerta a portata di mano.',
    ],
    share: [
      '[Condividilo|Condividetelo] con chi ha fiuto per gli affari.',
      '[Mandalo|Mandatelo] a chi ne approfitterebbe subito.',
    ],
  },
  hashtags: ['offerta'],
};

export const giveaway: IntentPatterns = {
  leadHooks: [
    ...NEWS_HOOKS,
    '{lead}. In bocca al lupo!',
    'E se fosse il [tuo|vostro] giorno fortunato? {lead}',
    '[Tenta|Tentate] la fortuna: {lead}',
    'Ora tocca a [te|voi]: {lead}',
    '{lead}. Dita incrociate.',
    'Voglia di vincere? {lead}',
    'Si parte: {lead}',
  ],
  standaloneHooks: [
    '[Tenta|Tentate] la fortuna',
    'Ora tocca a [te|voi]',
    'Oggi la fortuna passa di qui',
    'Voglia di vincere?',
  ],
  closings: {
    engage: ['Chi ci prova?', 'Chi ha già le dita incrociate?'],
    soft_sell: [
      'Qualcuno dovrà pur vincere: perché non [tu|voi]?',
      'In attesa del risultato, [dai|date] un’occhiata a tutto il resto.',
    ],
    story: [
      'È il <mio|nostro> modo per [dirti|dirvi] grazie di esserci.',
      'Non <vedo|vediamo> l’ora di annunciare chi ha vinto.',
    ],
    teach: [
      'Dubbi su come partecipare? [Chiedi|Chiedete] nei commenti.',
      '[Rileggi|Rileggete] bene le regole, così la partecipazione è valida.',
    ],
  },
  ctas: {
    save: ['[Salva|Salvate] il post per [ricordarti|ricordarvi] di partecipare.'],
    share: ['[Condividilo|Condividetelo] con chi vorrebbe vincere.'],
  },
  hashtags: ['giveawayitalia'],
};

export const launch: IntentPatterns = {
  leadHooks: [
    ...NEWS_HOOKS,
    '{when}: {what}',
    '~Rullo di tamburi… {lead}',
    'Ci siamo: {lead}',
    'Non è più un segreto: {lead}',
    '{lead}. Non <vedevo|vedevamo> l’ora di [dirtelo|dirvelo].',
    'Da scoprire: {lead}',
    '[Sai|Sapete] l’ultima? {lead}',
    'Ora si può dire: {lead}',
    '~[Indovina|Indovinate] un po’? {lead}',
    'Notizia fresca: {lead}',
  ],
  standaloneHooks: [
    'C’è aria di novità',
    'Ora si può dire',
    'Non è più un segreto',
    '<Ho|Abbiamo> un annuncio da fare',
  ],
  closings: {
    engage: [
      'Allora, che ne [dici|dite]?',
      'Chi non vede l’ora?',
      'Prima impressione? [Scrivila|Scrivetela] nei commenti.',
    ],
    soft_sell: ['Per qualsiasi info, [scrivi|scrivete]<mi|ci>.', '[Ti|Vi] <aspetto|aspettiamo>.'],
    story: [
      'Dare notizie così è una delle parti più belle del <mio|nostro> lavoro.',
      'Adesso manca solo una cosa: il [tuo|vostro] parere.',
    ],
    teach: [
      '[Vuoi|Volete] i dettagli? [Chiedi|Chiedete] pure nei commenti.',
      'Per capire se fa per [te|voi], [chiedi|chiedete]<mi|ci> un consiglio.',
    ],
  },
  ctas: {
    save: [
      '[Salva|Salvate] il post per non [dimenticartene|dimenticarvene].',
      '[Salva|Salvate] il post per ritrovarlo al volo.',
    ],
    share: [
      '[Condividilo|Condividetelo] con chi deve saperlo subito.',
      '[Condividi|Condividete] la notizia con chi apprezzerà.',
    ],
  },
  hashtags: ['novita'],
};

export const event: IntentPatterns = {
  leadHooks: [
    '{when}: {what}',
    'Da segnare in agenda: {lead}',
    'In programma: {lead}',
    'Da non perdere: {lead}',
    'Ci siamo quasi: {lead}',
    'Ancora niente in agenda? {lead}',
    '{lead}. Ci vediamo lì?',
    '{lead}. Ci [sarai|sarete]?',
    '{lead}. [Segna|Segnate] la data.',
    '{lead}. Passaparola.',
    '[Non prendere|Non prendete] impegni: {lead}',
    'Un invito per [te|voi]: {lead}',
    'Prossimo appuntamento: {lead}',
    '{lead}. Non <vedo|vediamo> l’ora.',
    'Una data da cerchiare: {lead}',
  ],
  standaloneHooks: [
    'In programma: {topic}',
    'Da segnare in agenda',
    'Una data da cerchiare',
    'Ci vediamo lì?',
    'Il prossimo appuntamento',
  ],
  closings: {
    engage: [
      'Chi ci sarà? Su la mano nei commenti.',
      'Con chi [verresti|verreste]?',
      '[Sei|Siete] dei nostri? [Batti|Battete] un colpo nei commenti.',
    ],
    soft_sell: [
      '[Ti|Vi] va? Sarà un piacere [averti|avervi] con <me|noi>.',
      '[Pensi|Pensate] di esserci? [Scrivi|Scrivete]<mi|ci> per i dettagli.',
    ],
    story: [
      'Il bello di questi momenti sono le persone che si incontrano.',
      'Non <vedo|vediamo> l’ora di viverlo con [te|voi].',
    ],
    teach: [
      'È la prima volta? [Chiedi|Chiedete]<mi|ci> pure come funziona.',
      'Domande? C’è spazio nei commenti.',
    ],
  },
  ctas: {
    save: [
      '[Salva|Salvate] il post per avere le info al momento giusto.',
      '[Salva|Salvate] il post come promemoria.',
    ],
    share: [
      '[Mandalo|Mandatelo] a chi verrà con [te|voi].',
      '[Condividilo|Condividetelo] con chi non può mancare.',
    ],
  },
  hashtags: [],
};

export const booking: IntentPatterns = {
  leadHooks: [
    '{when}: {what}',
    'Agenda alla mano: {lead}',
    '~Psst… {lead}',
    '[Volevi|Volevate] prenotare? {lead}',
    'Occhio all’agenda: {lead}',
    '{lead}. [Ti|Vi] interessa?',
    '{lead}. È il momento giusto.',
    '{lead}. Passaparola.',
    '[Aspettavi|Aspettavate] l’occasione? {lead}',
    'Da prendere al volo: {lead}',
    'Tempismo perfetto: {lead}',
    '{lead}. A chi tocca?',
    '{lead}. Meglio pensarci ora.',
    'Bella notizia: {lead}',
    '{lead}. Ci organizziamo?',
  ],
  standaloneHooks: [
    'È il momento di prenotare',
    'Occhio all’agenda',
    'Agenda alla mano',
    'Fissiamo una data?',
  ],
  closings: {
    engage: [
      'Chi non aspettava altro?',
      '[Ti|Vi] interessa? [Batti|Battete] un colpo nei commenti.',
    ],
    soft_sell: [
      'Basta un messaggio e organizziamo tutto.',
      'Se ci [stai|state] pensando, questo è un buon momento.',
    ],
    story: [
      'Vedere l’agenda riempirsi dei vostri nomi è sempre una gioia.',
      'Non <vedo|vediamo> l’ora di scoprire chi ci sarà.',
    ],
    teach: [
      'È la prima volta? [Chiedi|Chiedete]<mi|ci> pure come funziona.',
      'Il trucco è uno solo: muoversi per tempo.',
    ],
  },
  ctas: {
    save: ['[Salva|Salvate] il post per [ricordarti|ricordarvi] di prenotare.'],
    share: ['[Mandalo|Mandatelo] a chi può interessare.'],
  },
  hashtags: [],
};

export const hiring: IntentPatterns = {
  leadHooks: [
    'E se [fossi tu|foste voi]? {lead}',
    'Voglia di cambiare? {lead}',
    'La squadra cresce: {lead}',
    'Cercasi talento: {lead}',
    'C’è posto in squadra: {lead}',
    '{lead}. Passaparola.',
    '{lead}. Fa per [te|voi]?',
    '{lead}. Ci conosciamo?',
    'Posizione aperta: {lead}',
    'Si cresce: {lead}',
    'Voglia di una nuova sfida? {lead}',
    'È ufficiale: {lead}',
    'Curriculum alla mano: {lead}',
    '[Lavora|Lavorate] con <me|noi>: {lead}',
  ],
  standaloneHooks: [
    'E se lavorassimo insieme?',
    'La squadra cresce',
    'C’è posto in squadra',
    'Curriculum alla mano',
  ],
  closings: {
    engage: [
      '[Ti|Vi] viene già in mente un nome?',
      'Domande sul ruolo? [Scrivile|Scrivetele] nei commenti.',
    ],
    soft_sell: [
      '[Ti ci rivedi|Vi ci rivedete]? [Scrivi|Scrivete]<mi|ci> e conosciamoci.',
      'Nel dubbio, [fatti|fatevi] avanti: tutto comincia da due chiacchiere.',
    ],
    story: [
      'Ogni persona che arriva apre un capitolo nuovo.',
      'Non <vedo|vediamo> l’ora di conoscere chi farà il prossimo pezzo di strada con <me|noi>.',
    ],
    teach: [
      'Un consiglio: due righe sincere valgono più di una lettera standard.',
      'Per sapere com’è una giornata qui, basta chiedere.',
    ],
  },
  ctas: {
    save: ['[Salva|Salvate] il post per preparare la candidatura.'],
    share: [
      '[Condividi|Condividete] l’annuncio: la persona giusta potrebbe essere tra i [tuoi|vostri] contatti.',
    ],
  },
  hashtags: ['lavoraconnoi', 'offertadilavoro'],
};

export const product: IntentPatterns = {
  leadHooks: [
    '{lead}. [Ti|Vi] tenta?',
    '{lead}. Che ne [dici|dite]?',
    'Da scoprire: {lead}',
    'Potrebbe [piacerti|piacervi]: {lead}',
    '[Ti|Vi] <segnalo|segnaliamo>: {lead}',
    'La <mia|nostra> proposta: {lead}',
    'Un’idea per [te|voi]: {lead}',
    'Da mettere in lista: {lead}',
    'Merita un’occhiata: {lead}',
    'In evidenza: {lead}',
    '~{lead}. <Io la butto|Noi la buttiamo> lì.',
    'Da segnare: {lead}',
    '{lead}. E se facesse per [te|voi]?',
    '[Ti|Vi] interessa? {lead}',
  ],
  standaloneHooks: [
    'Potrebbe [piacerti|piacervi]',
    'Merita un’occhiata',
    'Da mettere in lista',
    'La <mia|nostra> proposta di oggi',
  ],
  closings: {
    engage: ['Allora, [ti|vi] ispira?', 'Che [te|ve] ne pare?'],
    soft_sell: [
      'Per saperne di più basta un messaggio.',
      'Per qualsiasi domanda, [scrivi|scrivete]<mi|ci> pure.',
    ],
    story: [
      'Ci <metto|mettiamo> tanta cura, e <spero|speriamo> che si veda.',
      'È il genere di cose che <mi|ci> piace [proporti|proporvi].',
    ],
    teach: [
      'Per capire se fa per [te|voi], [chiedi|chiedete]<mi|ci> un consiglio.',
      'Un dubbio prima di scegliere? [Scrivilo|Scrivetelo] nei commenti.',
    ],
  },
  ctas: {
    save: [
      '[Salva|Salvate] il post per ritrovarlo al momento giusto.',
      'Se [ti|vi] interessa, [salva|salvate] il post.',
    ],
    share: ['[Mandalo|Mandatelo] a chi cerca proprio questo.'],
  },
  hashtags: [],
};
