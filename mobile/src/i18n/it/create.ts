import type { Catalog } from '../en';

export const create: Catalog['create'] = {
  quota: 'Rimasti oggi: {{remaining}}/{{limit}}',
  idea: {
    label: 'La tua idea',
    placeholder: 'Di cosa parla il post? Basta un appunto.',
    tooLong_one: 'La tua idea ha {{count}} carattere di troppo.',
    tooLong_other: 'La tua idea ha {{count}} caratteri di troppo.',
    reuse: 'Ultima idea',
  },
  suggestion: {
    title: 'Idea suggerita',
    append: 'Aggiungi',
    replace: 'Sostituisci',
    dismiss: 'Ignora il suggerimento',
  },
  photo: {
    add: 'Aggiungi foto',
    change: 'Cambia foto',
    remove: 'Rimuovi foto',
    importFailed: 'Impossibile aggiungere la foto. Provane un’altra o libera spazio.',
    topicPrompt: 'Cosa c’è nella foto? Scegli o scrivi un tema.',
    addTopic: 'Aggiungi il tema {{topic}}',
    topicInput: 'Aggiungi un tema',
  },
  attachedReel: 'Il tuo reel',
  plannedTime: '{{date}}, {{time}}',
  postType: 'Tipo di post',
  network: 'Social',
  lockedNetwork: '{{network}}, Premium',
  format: 'Formato',
  generate: 'Genera',
  writing: 'Scrittura del post…',
  failed: 'Impossibile scrivere: prova con un’idea più breve',
  writeManually: 'Lo scrivo io',
};
