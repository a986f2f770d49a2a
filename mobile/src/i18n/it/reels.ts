import type { Catalog } from '../en';

export const reels: Catalog['reels'] = {
  newReel: 'Nuovo reel',
  quota: 'Esportazioni gratuite rimaste oggi: {{remaining}}/{{limit}}',
  empty: {
    title: 'Trasforma un video in un reel',
    message:
      'Hookline taglia le pause e aggiunge i sottotitoli, tutto su questo telefono. Senza filigrana.',
    action: 'Scegli un video',
  },
  status: {
    editing: 'In modifica',
    exporting: 'Esportazione',
    exported: 'Esportato',
    failed: 'Non esportato',
  },
  untitled: 'Reel · {{date}}',
  deleteReel: 'Elimina «{{title}}»',
  deleted: 'Reel eliminato',
  import: {
    title: 'Ricerca delle pause',
    message: 'Il tuo video resta su questo telefono.',
    tooLong: 'Il video può durare al massimo {{minutes}} minuti. Scegline uno più breve.',
    storageFull: 'Non c’è spazio per questo video. Liberane un po’ e riprova.',
    failed: 'Impossibile aprire il video. Se è nel cloud, connettiti e riprova.',
  },
  progress: '{{percent}}%',
  editor: {
    title: 'Modifica reel',
    export: 'Esporta',
    share: 'Condividi',
    play: 'Riproduci',
    pause: 'Pausa',
    position: 'Posizione nel video',
    cutSummary_one: '{{count}} taglio · {{seconds}} s in meno',
    cutSummary_other: '{{count}} tagli · {{seconds}} s in meno',
    tools: 'Strumenti di modifica',
    tool: { silences: 'Silenzi', subtitles: 'Sottotitoli', size: 'Formato', trim: 'Durata' },
    loadFailed: 'Impossibile aprire il reel',
    playbackFailed: 'Impossibile riprodurre il video.',
  },
  silences: {
    toggle: 'Taglia i silenzi',
    threshold: 'Quanto tagliare',
    keepMore: 'Meno tagli',
    automatic: 'Auto',
    cutMore: 'Più tagli',
    cutLabel: 'Taglia la pausa di {{seconds}} s a {{time}}',
    cut: '{{time}} · {{seconds}} s',
    kept: '{{time}} · Lasciata',
    hint: 'Tocca un taglio per annullarlo.',
    notice: {
      noAudio: 'Il video non ha audio, quindi non ci sono pause da tagliare.',
      backgroundSound: 'Il rumore di fondo copre le pause: qualcuna potrebbe restare.',
      noPauses: 'Nessuna pausa trovata. Prova a spostare il cursore verso «Più tagli».',
    },
  },
  subtitles: {
    toggle: 'Mostra i sottotitoli',
    privacy:
      'Creati su questo telefono. L’accesso al microfono viene chiesto una volta, ma Hookline non registra nulla.',
    styles: 'Stile dei sottotitoli',
    style: { highlight: 'Evidenzia', bold: 'Grassetto', box: 'Riquadro', single: 'Una parola' },
    sampleFirstWord: 'che',
    sampleSecondWord: 'bello',
    transcribing: 'Trascrizione in corso…',
    noWords: 'Questo reel non ha ancora un testo.',
    findWords: 'Trascrivi',
    editWords: 'Modifica testo',
    typeWords: 'Scrivi il testo',
    error: {
      unavailable:
        'Questo telefono non può creare sottotitoli offline nella tua lingua. Puoi scrivere tu il testo.',
      permissionDenied:
        'I sottotitoli automatici richiedono l’accesso al microfono, anche se Hookline non registra nulla.',
      noSpeech: 'Nessuna voce rilevata. Puoi scrivere tu il testo.',
      failed: 'Impossibile creare i sottotitoli.',
    },
  },
  words: {
    title: 'Testo dei sottotitoli',
    label: 'Testo del video',
    placeholder: 'Scrivi quello che dici nel video',
    hint: {
      recognized: 'Correggi le parole: restano sincronizzate con l’audio.',
      manual: 'Il testo viene distribuito sulle parti parlate.',
    },
  },
  size: {
    aspects: 'Proporzioni',
    vertical: 'Verticale',
    square: 'Quadrato',
    wide: 'Orizzontale',
    dragHint: 'Trascina la cornice per scegliere cosa tenere.',
    noCrop: 'Il video entra per intero in questo formato.',
    moveLeft: 'Sposta la cornice a sinistra',
    moveRight: 'Sposta la cornice a destra',
    moveUp: 'Sposta la cornice in alto',
    moveDown: 'Sposta la cornice in basso',
  },
  trim: {
    hint: 'Scorri sulla traccia audio per scegliere il punto.',
    startMs: { set: 'Inizia qui', earlier: 'Inizia prima', later: 'Inizia dopo' },
    endMs: { set: 'Termina qui', earlier: 'Termina prima', later: 'Termina dopo' },
  },
  export: {
    running: 'Esportazione del reel',
    keepOpen: 'Non chiudere Hookline fino alla fine.',
    saved: 'Salvato nella galleria',
    noWatermark: 'Senza filigrana',
    writeCaption: 'Scrivi la didascalia',
    shareFailed: 'Impossibile condividere il reel. Lo trovi nella galleria.',
    error: {
      failed: {
        title: 'Impossibile esportare',
        message: 'Le modifiche sono salvate e l’esportazione non è stata conteggiata.',
      },
      storageFull: {
        title: 'Spazio insufficiente',
        message: 'Libera spazio e riprova. L’esportazione non è stata conteggiata.',
      },
      permissionDenied: {
        title: 'Impossibile salvare nella galleria',
        message: 'Consenti l’accesso alle foto in Impostazioni, poi riprova.',
      },
    },
  },
};
