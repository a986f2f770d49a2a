import type { Catalog } from '../en';

export const create: Catalog['create'] = {
  quota: 'Restantes hoje: {{remaining}}/{{limit}}',
  idea: {
    label: 'Sua ideia',
    placeholder: 'Sobre o que é o post? Uma anotação rápida já basta.',
    tooLong_one: 'Sua ideia tem {{count}} caractere a mais.',
    tooLong_other: 'Sua ideia tem {{count}} caracteres a mais.',
    reuse: 'Última ideia',
  },
  suggestion: {
    title: 'Ideia sugerida',
    append: 'Juntar à minha',
    replace: 'Usar esta',
    dismiss: 'Dispensar sugestão',
  },
  photo: {
    add: 'Adicionar foto',
    change: 'Trocar foto',
    remove: 'Remover foto',
    importFailed: 'Não foi possível adicionar a foto. Tente outra ou libere espaço.',
    topicPrompt: 'O que tem na foto? Toque em um tema ou digite o seu.',
    addTopic: 'Adicionar o tema {{topic}}',
    topicInput: 'Adicionar tema',
  },
  attachedReel: 'Seu reel',
  plannedTime: '{{date}}, {{time}}',
  postType: 'Tipo de post',
  network: 'Rede',
  lockedNetwork: '{{network}}, Premium',
  format: 'Formato',
  generate: 'Gerar',
  writing: 'Escrevendo seu post…',
  failed: 'Não foi possível escrever. Tente uma ideia mais curta',
  writeManually: 'Escrever sem ajuda',
};
