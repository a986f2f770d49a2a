import type { Catalog } from '../en';

export const common: Catalog['common'] = {
  back: 'Zurück',
  cancel: 'Abbrechen',
  clearSearch: 'Suche löschen',
  close: 'Schließen',
  continue: 'Weiter',
  delete: 'Löschen',
  done: 'Fertig',
  loading: 'Wird geladen',
  openSettings: 'Einstellungen öffnen',
  removeItem: '{{item}} entfernen',
  retry: 'Erneut versuchen',
  undo: 'Rückgängig',
  tabs: { Today: 'Heute', Create: 'Neu', Radar: 'Radar', Reels: 'Reels', Plan: 'Plan' },
  postType: { engage: 'Austausch', soft_sell: 'Verkaufen', story: 'Erzählen', teach: 'Erklären' },
  format: { feed: 'Feed', reel: 'Reel', story: 'Story' },
  status: { draft: 'Entwurf', scheduled: 'Geplant', published: 'Gepostet', missed: 'Verpasst' },
  storage: {
    saveFailed:
      'Speichern fehlgeschlagen. Deine Arbeit ist noch da. Gib Speicherplatz frei und versuch es erneut.',
    unreadable_one:
      '{{count}} gespeicherter Eintrag ließ sich nicht öffnen. Er bleibt auf diesem Handy, und ein Update von Hookline bringt ihn vielleicht zurück.',
    unreadable_other:
      '{{count}} gespeicherte Einträge ließen sich nicht öffnen. Sie bleiben auf diesem Handy, und ein Update von Hookline bringt sie vielleicht zurück.',
  },
  failure: {
    render: {
      title: 'Etwas ist schiefgelaufen',
      message: 'Deine Posts sind auf diesem Handy sicher.',
    },
    launch: {
      title: 'Deine Posts ließen sich nicht öffnen',
      message: 'Es wurde nichts geändert. Gib Speicherplatz frei und versuch es erneut.',
    },
    deletion: {
      title: 'Nicht alles wurde gelöscht',
      message: 'Einige Daten sind noch auf diesem Handy.',
    },
  },
};
