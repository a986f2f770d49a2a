import type { Catalog } from '../en';

export const create: Catalog['create'] = {
  quota: 'Vandaag nog {{remaining}}/{{limit}}',
  idea: {
    label: 'Je idee',
    placeholder: 'Waar gaat je post over? Een korte notitie is genoeg.',
    tooLong_one: 'Je idee is {{count}} teken te lang.',
    tooLong_other: 'Je idee is {{count}} tekens te lang.',
    reuse: 'Vorig idee',
  },
  suggestion: {
    title: 'Voorgesteld idee',
    append: 'Toevoegen',
    replace: 'Vervangen',
    dismiss: 'Voorstel sluiten',
  },
  photo: {
    add: 'Foto kiezen',
    change: 'Foto wijzigen',
    remove: 'Foto verwijderen',
    importFailed: 'Kan deze foto niet toevoegen. Kies een andere of maak ruimte vrij.',
    topicPrompt: 'Wat staat er op de foto? Tik op een onderwerp of typ er zelf een.',
    addTopic: 'Onderwerp {{topic}} toevoegen',
    topicInput: 'Onderwerp toevoegen',
  },
  attachedReel: 'Je reel',
  plannedTime: '{{date}}, {{time}}',
  postType: 'Soort post',
  network: 'Netwerk',
  lockedNetwork: '{{network}}, Premium',
  format: 'Formaat',
  generate: 'Genereren',
  writing: 'Je post wordt geschreven…',
  failed: 'Schrijven is niet gelukt. Probeer een korter idee.',
  writeManually: 'Zelf schrijven',
};
