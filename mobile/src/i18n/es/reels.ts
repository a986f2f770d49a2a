import type { Catalog } from '../en';

export const reels: Catalog['reels'] = {
  newReel: 'Nuevo reel',
  quota: 'Exportaciones gratis para hoy: {{remaining}}/{{limit}}',
  empty: {
    title: 'Convierte un video en un reel',
    message:
      'Hookline corta las pausas y añade subtítulos, todo en este teléfono. Sin marca de agua.',
    action: 'Elegir un video',
  },
  status: {
    editing: 'En edición',
    exporting: 'Exportando',
    exported: 'Exportado',
    failed: 'Error al exportar',
  },
  untitled: 'Reel del {{date}}',
  deleteReel: 'Eliminar «{{title}}»',
  deleted: 'Reel eliminado',
  import: {
    title: 'Buscando las pausas',
    message: 'Tu video se queda en este teléfono.',
    tooLong: 'El video puede durar hasta {{minutes}} minutos. Elige uno más corto.',
    storageFull: 'No hay espacio para este video. Libera un poco y vuelve a intentarlo.',
    failed: 'No se pudo abrir el video. Si está en la nube, conéctate y vuelve a intentarlo.',
  },
  progress: '{{percent}}%',
  editor: {
    title: 'Editar reel',
    export: 'Exportar',
    share: 'Compartir',
    play: 'Reproducir',
    pause: 'Pausar',
    position: 'Posición en el video',
    cutSummary_one: '{{count}} corte · {{seconds}} s menos',
    cutSummary_other: '{{count}} cortes · {{seconds}} s menos',
    tools: 'Herramientas de edición',
    tool: { silences: 'Silencios', subtitles: 'Subtítulos', size: 'Tamaño', trim: 'Recortar' },
    loadFailed: 'No se pudo abrir este reel',
    playbackFailed: 'No se pudo reproducir el video.',
  },
  silences: {
    toggle: 'Quitar silencios',
    threshold: 'Cuánto cortar',
    keepMore: 'Cortar menos',
    automatic: 'Auto',
    cutMore: 'Cortar más',
    cutLabel: 'Cortar la pausa de {{seconds}} s en {{time}}',
    cut: '{{time}} · {{seconds}} s',
    kept: '{{time}} · Sin cortar',
    hint: 'Toca un corte para anularlo.',
    notice: {
      noAudio: 'Este video no tiene sonido, así que no hay pausas que cortar.',
      backgroundSound: 'El sonido de fondo oculta las pausas y pueden quedar algunas.',
      noPauses: 'No se encontraron pausas. Desliza hacia «Cortar más» para detectarlas.',
    },
  },
  subtitles: {
    toggle: 'Mostrar subtítulos',
    privacy:
      'Se crean en este teléfono. Se pide acceso al micrófono una vez, pero no se graba nada.',
    styles: 'Estilo de subtítulos',
    style: { highlight: 'Resaltado', bold: 'Negrita', box: 'Recuadro', single: 'Palabra' },
    sampleFirstWord: 'qué',
    sampleSecondWord: 'bien',
    transcribing: 'Reconociendo palabras…',
    noWords: 'Este reel aún no tiene texto.',
    findWords: 'Transcribir',
    editWords: 'Editar texto',
    typeWords: 'Escribir el texto',
    error: {
      unavailable:
        'Este teléfono no puede subtitular tu idioma sin conexión. Puedes escribir el texto.',
      permissionDenied:
        'Los subtítulos automáticos necesitan acceso al micrófono, aunque no se graba nada.',
      noSpeech: 'No se detectó ninguna voz. Puedes escribir el texto.',
      failed: 'No se pudieron crear los subtítulos.',
    },
  },
  words: {
    title: 'Texto de los subtítulos',
    label: 'Lo que se dice',
    placeholder: 'Escribe lo que dices en el video',
    hint: {
      recognized: 'Corrige cualquier palabra. Seguirá sincronizada.',
      manual: 'El texto se reparte entre los tramos con voz.',
    },
  },
  size: {
    aspects: 'Proporción',
    vertical: 'Vertical',
    square: 'Cuadrado',
    wide: 'Horizontal',
    dragHint: 'Arrastra el marco para elegir qué se ve.',
    noCrop: 'Tu video cabe entero en este tamaño.',
    moveLeft: 'Mover el marco a la izquierda',
    moveRight: 'Mover el marco a la derecha',
    moveUp: 'Subir el marco',
    moveDown: 'Bajar el marco',
  },
  trim: {
    hint: 'Desliza por la onda de audio para elegir el momento.',
    startMs: { set: 'Inicio aquí', earlier: 'Empezar antes', later: 'Empezar después' },
    endMs: { set: 'Fin aquí', earlier: 'Terminar antes', later: 'Terminar después' },
  },
  export: {
    running: 'Exportando tu reel',
    keepOpen: 'No cierres Hookline hasta que termine.',
    saved: 'Guardado en tu galería',
    noWatermark: 'Sin marca de agua',
    writeCaption: 'Escribir el post',
    shareFailed: 'No se pudo compartir el reel. Lo tienes en tu galería.',
    error: {
      failed: {
        title: 'No se pudo exportar',
        message: 'Tus cambios están guardados y esto no cuenta como exportación.',
      },
      storageFull: {
        title: 'No hay espacio suficiente',
        message: 'Libera espacio y vuelve a intentarlo. Esto no cuenta como exportación.',
      },
      permissionDenied: {
        title: 'No se puede guardar en tu galería',
        message: 'Permite el acceso a tus fotos en Ajustes y vuelve a intentarlo.',
      },
    },
  },
};
