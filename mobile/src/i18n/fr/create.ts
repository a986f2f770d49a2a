import type { Catalog } from '../en';

export const create: Catalog['create'] = {
  quota: 'Encore {{remaining}}/{{limit}} aujourd’hui',
  idea: {
    label: 'Votre idée',
    placeholder: 'De quoi parle votre post ? Quelques mots suffisent.',
    tooLong_one: 'Votre idée a {{count}} caractère de trop.',
    tooLong_other: 'Votre idée a {{count}} caractères de trop.',
    reuse: 'Dernière idée',
  },
  suggestion: {
    title: 'Idée suggérée',
    append: 'Ajouter',
    replace: 'Remplacer',
    dismiss: 'Ignorer la suggestion',
  },
  photo: {
    add: 'Ajouter une photo',
    change: 'Changer de photo',
    remove: 'Retirer la photo',
    importFailed: 'Impossible d’ajouter cette photo. Essayez-en une autre ou libérez de l’espace.',
    topicPrompt: 'Que montre la photo ? Touchez un sujet ou saisissez le vôtre.',
    addTopic: 'Ajouter le sujet {{topic}}',
    topicInput: 'Ajouter un sujet',
  },
  attachedReel: 'Votre reel',
  plannedTime: '{{date}}, {{time}}',
  postType: 'Type de post',
  network: 'Réseau',
  lockedNetwork: '{{network}}, Premium',
  format: 'Format',
  generate: 'Générer',
  writing: 'Rédaction en cours…',
  failed: 'Rédaction impossible : essayez une idée plus courte',
  writeManually: 'Écrire moi-même',
};
