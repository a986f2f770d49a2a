import type { Catalog } from '../en';

export const common: Catalog['common'] = {
  back: 'Terug',
  cancel: 'Annuleren',
  clearSearch: 'Zoekopdracht wissen',
  close: 'Sluiten',
  continue: 'Doorgaan',
  delete: 'Verwijderen',
  done: 'Klaar',
  loading: 'Laden',
  openSettings: 'Open Instellingen',
  removeItem: '{{item}} verwijderen',
  retry: 'Probeer opnieuw',
  undo: 'Ongedaan maken',
  tabs: { Today: 'Vandaag', Create: 'Maken', Radar: 'Radar', Reels: 'Reels', Plan: 'Planning' },
  postType: { engage: 'Interactie', soft_sell: 'Soft selling', story: 'Verhaal', teach: 'Uitleg' },
  format: { feed: 'Feed', reel: 'Reel', story: 'Story' },
  status: { draft: 'Concept', scheduled: 'Gepland', published: 'Geplaatst', missed: 'Gemist' },
  storage: {
    saveFailed:
      'Opslaan is niet gelukt. Je werk is er nog. Maak ruimte vrij en probeer het opnieuw.',
    unreadable_one:
      '{{count}} opgeslagen item kon niet worden geopend. Het blijft op deze telefoon en komt mogelijk terug na een update van Hookline.',
    unreadable_other:
      '{{count}} opgeslagen items konden niet worden geopend. Ze blijven op deze telefoon en komen mogelijk terug na een update van Hookline.',
  },
  failure: {
    render: { title: 'Er ging iets mis', message: 'Je posts staan veilig op deze telefoon.' },
    launch: {
      title: 'Kan je posts niet openen',
      message: 'Er is niets gewijzigd. Maak ruimte vrij en probeer het opnieuw.',
    },
    deletion: {
      title: 'Niet alles is verwijderd',
      message: 'Er staan nog gegevens op deze telefoon.',
    },
  },
};
