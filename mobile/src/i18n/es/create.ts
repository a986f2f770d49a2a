import type { Catalog } from '../en';

export const create: Catalog['create'] = {
  quota: 'Restantes hoy: {{remaining}}/{{limit}}',
  idea: {
    label: 'Tu idea',
    placeholder: '¿De qué trata tu post? Basta con una nota rápida.',
    tooLong_one: 'A tu idea le sobra {{count}} carácter.',
    tooLong_other: 'A tu idea le sobran {{count}} caracteres.',
    reuse: 'Última idea',
  },
  suggestion: {
    title: 'Idea sugerida',
    append: 'Añadir a la mía',
    replace: 'Usar esta',
    dismiss: 'Descartar sugerencia',
  },
  photo: {
    add: 'Añadir foto',
    change: 'Cambiar foto',
    remove: 'Quitar foto',
    importFailed: 'No se pudo añadir la foto. Prueba con otra o libera espacio.',
    topicPrompt: '¿Qué hay en la foto? Toca un tema o escribe el tuyo.',
    addTopic: 'Añadir el tema {{topic}}',
    topicInput: 'Añadir un tema',
  },
  attachedReel: 'Tu reel',
  plannedTime: '{{date}}, {{time}}',
  postType: 'Tipo de post',
  network: 'Red social',
  lockedNetwork: '{{network}}, Premium',
  format: 'Formato',
  generate: 'Generar',
  writing: 'Escribiendo tu post…',
  failed: 'No se pudo escribir. Prueba con una idea más corta',
  writeManually: 'Escribirlo yo',
};
