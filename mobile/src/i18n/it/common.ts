import type { Catalog } from '../en';

export const common: Catalog['common'] = {
  back: 'Indietro',
  cancel: 'Annulla',
  clearSearch: 'Cancella la ricerca',
  close: 'Chiudi',
  continue: 'Continua',
  delete: 'Elimina',
  done: 'Fine',
  loading: 'Caricamento',
  openSettings: 'Apri Impostazioni',
  removeItem: 'Rimuovi {{item}}',
  retry: 'Riprova',
  undo: 'Annulla',
  tabs: { Today: 'Oggi', Create: 'Crea', Radar: 'Radar', Reels: 'Reel', Plan: 'Piano' },
  postType: {
    engage: 'Interazione',
    soft_sell: 'Promozione',
    story: 'Racconto',
    teach: 'Consigli',
  },
  format: { feed: 'Feed', reel: 'Reel', story: 'Storia' },
  status: { draft: 'Bozza', scheduled: 'Programmato', published: 'Pubblicato', missed: 'Saltato' },
  storage: {
    saveFailed: 'Impossibile salvare. Il tuo lavoro è ancora qui. Libera spazio e riprova.',
    unreadable_one:
      'Impossibile aprire {{count}} elemento salvato. Resta su questo telefono: potresti recuperarlo aggiornando Hookline.',
    unreadable_other:
      'Impossibile aprire {{count}} elementi salvati. Restano su questo telefono: potresti recuperarli aggiornando Hookline.',
  },
  failure: {
    render: {
      title: 'Qualcosa è andato storto',
      message: 'I tuoi post sono al sicuro su questo telefono.',
    },
    launch: {
      title: 'Impossibile aprire i tuoi post',
      message: 'Non è stato modificato nulla. Libera spazio e riprova.',
    },
    deletion: {
      title: 'Eliminazione incompleta',
      message: 'Alcuni dati sono ancora su questo telefono.',
    },
  },
};
