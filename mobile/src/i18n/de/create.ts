import type { Catalog } from '../en';

export const create: Catalog['create'] = {
  quota: 'Heute noch {{remaining}}/{{limit}}',
  idea: {
    label: 'Deine Idee',
    placeholder: 'Worum geht es in deinem Post? Eine kurze Notiz reicht.',
    tooLong_one: 'Deine Idee ist {{count}} Zeichen zu lang.',
    tooLong_other: 'Deine Idee ist {{count}} Zeichen zu lang.',
    reuse: 'Letzte Idee',
  },
  suggestion: {
    title: 'Vorschlag',
    append: 'Anhängen',
    replace: 'Übernehmen',
    dismiss: 'Vorschlag verwerfen',
  },
  photo: {
    add: 'Foto wählen',
    change: 'Foto ändern',
    remove: 'Foto entfernen',
    importFailed:
      'Das Foto ließ sich nicht hinzufügen. Wähle ein anderes oder gib Speicherplatz frei.',
    topicPrompt: 'Was ist auf dem Foto? Tippe auf ein Thema oder gib eins ein.',
    addTopic: 'Thema {{topic}} hinzufügen',
    topicInput: 'Thema hinzufügen',
  },
  attachedReel: 'Dein Reel',
  plannedTime: '{{date}}, {{time}}',
  postType: 'Art des Posts',
  network: 'Netzwerk',
  lockedNetwork: '{{network}}, Premium',
  format: 'Format',
  generate: 'Post erstellen',
  writing: 'Dein Post entsteht …',
  failed: 'Das hat nicht geklappt – versuch es mit einer kürzeren Idee',
  writeManually: 'Selbst schreiben',
};
