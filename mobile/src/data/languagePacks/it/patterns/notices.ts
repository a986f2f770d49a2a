import type { IntentPatterns } from '../../../../domain/writing/patterns';

const NOTICE_HOOKS = [
  'Avviso: {lead}',
  'Importante: {lead}',
  'Attenzione: {lead}',
  'Comunicazione di servizio: {lead}',
  'Avviso importante: {lead}',
  '[Ti|Vi] <avviso|avvisiamo> subito: {lead}',
  'Una cosa importante: {lead}',
  'Da sapere: {lead}',
  'Ci <tengo|teniamo> ad [avvisarti|avvisarvi]: {lead}',
  '[Prendi|Prendete] nota: {lead}',
  'Avviso per chi <mi|ci> segue: {lead}',
  'Un minuto di attenzione: {lead}',
  '[Ti|Vi] <aggiorno|aggiorniamo>: {lead}',
  'Un aggiornamento importante: {lead}',
];

const NOTICE_TITLES = [
  'Un avviso importante',
  'Comunicazione di servizio',
  'Potrebbe [riguardarti|riguardarvi]',
  'Un minuto di attenzione',
];

const NOTICE_SAVE_CTAS = ['[Salva|Salvate] il post per averlo sottomano.'];

const NOTICE_SHARE_CTAS = [
  '[Condividi|Condividete] il post con chi deve saperlo.',
  '[Condividi|Condividete] il post per far girare la voce.',
];

const NOTICE_HASHTAGS = ['avviso', 'aggiornamento', 'comunicazionediservizio', 'infoutili'];

const SOMBER_CLOSINGS = [
  'Grazie per aver letto queste righe.',
  'La [tua|vostra] vicinanza conta molto.',
];

export const notice: IntentPatterns = {
  leadHooks: NOTICE_HOOKS,
  standaloneHooks: NOTICE_TITLES,
  closings: {
    engage: ['Grazie per l’attenzione.', 'Per qualsiasi cosa, [lascia|lasciate] un commento.'],
    soft_sell: [
      'Per qualsiasi domanda, [scrivi|scrivete]<mi|ci> in privato.',
      'Grazie, come sempre, per la fiducia.',
    ],
    story: [
      'Ci <tenevo|tenevamo> a [dirtelo|dirvelo] direttamente.',
      'Grazie, come sempre, di esserci.',
    ],
    teach: [
      '[Tienine|Tenetene] conto per [organizzarti|organizzarvi].',
      'Grazie per la comprensione.',
    ],
  },
  ctas: {
    save: NOTICE_SAVE_CTAS,
    share: NOTICE_SHARE_CTAS,
  },
  hashtags: NOTICE_HASHTAGS,
};

export const apology: IntentPatterns = {
  leadHooks: NOTICE_HOOKS,
  standaloneHooks: NOTICE_TITLES,
  closings: {
    engage: ['Grazie per l’attenzione.', 'Per qualsiasi cosa, [lascia|lasciate] un commento.'],
    soft_sell: [
      'Se la cosa [ti|vi] riguarda, [scrivi|scrivete]<mi|ci> in privato.',
      'Grazie per la pazienza.',
    ],
    story: [
      '<Avrei|Avremmo> preferito dare un’altra notizia. Grazie per la pazienza.',
      'La [tua|vostra] comprensione conta molto.',
    ],
    teach: ['Per qualsiasi dubbio, [scrivi|scrivete]<mi|ci>.', 'Grazie per la comprensione.'],
  },
  ctas: {
    save: NOTICE_SAVE_CTAS,
    share: NOTICE_SHARE_CTAS,
  },
  hashtags: NOTICE_HASHTAGS,
};

export const setback: IntentPatterns = {
  leadHooks: [
    'Senza filtri: {lead}',
    'In tutta sincerità: {lead}',
    'Onestamente: {lead}',
    'A cuore aperto: {lead}',
    'Detto tra noi: {lead}',
    'La realtà è anche questa: {lead}',
    'Senza indorare la pillola: {lead}',
    'Tanto vale dirlo: {lead}',
    'Quello che si mostra meno: {lead}',
    'Parliamoci chiaro: {lead}',
    'Senza giri di parole: {lead}',
    'L’altra faccia della medaglia: {lead}',
    'Non è facile da scrivere: {lead}',
    'Le cose come stanno: {lead}',
  ],
  standaloneHooks: [
    'Oggi senza filtri',
    'A cuore aperto',
    'Quello che si mostra meno',
    'Le cose come stanno',
  ],
  closings: {
    engage: ['[Ti|Vi] è mai capitato?', 'Cosa [ti|vi] aiuta in momenti così?'],
    soft_sell: [
      'Il [tuo|vostro] sostegno conta, nei giorni sì e nei giorni no.',
      'Grazie di esserci anche quando non è tutto rose e fiori.',
    ],
    story: [
      '<Preferisco|Preferiamo> mostrare la realtà, non solo la parte bella.',
      'Grazie di esserci anche in giornate così.',
    ],
    teach: [
      'Se [hai|avete] domande, [scrivi|scrivete]<mi|ci>.',
      'Ne <parlo|parliamo> perché può servire a qualcuno.',
    ],
  },
  ctas: {
    save: ['Se [ti|vi] va, [salva|salvate] il post.'],
    share: ['[Condividilo|Condividetelo] con chi può capire.'],
  },
  hashtags: ['vitavera', 'senzafiltri', 'altiebassi', 'storievere'],
};

export const somber: IntentPatterns = {
  leadHooks: [
    'Non è facile da dire: {lead}',
    'Una nota personale: {lead}',
    'Ci <tenevo|tenevamo> a [dirtelo|dirvelo]: {lead}',
    'Con commozione: {lead}',
    'A cuore aperto: {lead}',
    'Oggi un post diverso: {lead}',
    'A chi <mi|ci> segue: {lead}',
    'Un messaggio importante: {lead}',
    'Con il cuore in mano: {lead}',
    'Parole difficili da scrivere: {lead}',
    'In tutta sincerità: {lead}',
    'Oggi <mi fermo|ci fermiamo> un momento: {lead}',
    'Se [hai|avete] un istante: {lead}',
    'Qualcosa di personale: {lead}',
  ],
  standaloneHooks: [
    'Poche parole, oggi',
    'Un messaggio personale',
    'A chi <mi|ci> segue',
    'Con il cuore in mano',
  ],
  closings: {
    engage: SOMBER_CLOSINGS,
    soft_sell: SOMBER_CLOSINGS,
    story: SOMBER_CLOSINGS,
    teach: SOMBER_CLOSINGS,
  },
  ctas: {
    save: ['Se [vuoi|volete], [salva|salvate] questo messaggio.'],
    share: ['Se [vuoi|volete], [condividi|condividete] queste righe con chi vorrebbe saperlo.'],
  },
  hashtags: ['pensieri', 'vitavera', 'momentidifficili', 'vicinanza'],
};
