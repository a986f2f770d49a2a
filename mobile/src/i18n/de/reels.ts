import type { Catalog } from '../en';

export const reels: Catalog['reels'] = {
  newReel: 'Neues Reel',
  quota: 'Heute noch {{remaining}}/{{limit}} Gratis-Exporte',
  empty: {
    title: 'Mach aus einem Video ein Reel',
    message:
      'Hookline schneidet Pausen heraus und ergänzt Untertitel, direkt auf deinem Handy. Ohne Wasserzeichen.',
    action: 'Video wählen',
  },
  status: {
    editing: 'In Arbeit',
    exporting: 'Export läuft',
    exported: 'Exportiert',
    failed: 'Exportfehler',
  },
  untitled: 'Reel vom {{date}}',
  deleteReel: '„{{title}}“ löschen',
  deleted: 'Reel gelöscht',
  import: {
    title: 'Pausen werden gesucht',
    message: 'Dein Video bleibt auf diesem Handy.',
    tooLong: 'Videos dürfen bis zu {{minutes}} Minuten lang sein. Wähle ein kürzeres.',
    storageFull: 'Für dieses Video ist kein Platz. Gib Speicherplatz frei und versuch es erneut.',
    failed:
      'Das Video ließ sich nicht öffnen. Falls es in der Cloud liegt, geh online und versuch es erneut.',
  },
  progress: '{{percent}} %',
  editor: {
    title: 'Dein Reel',
    export: 'Export',
    share: 'Teilen',
    play: 'Abspielen',
    pause: 'Anhalten',
    position: 'Position im Video',
    cutSummary_one: '{{count}} Schnitt · −{{seconds}} s',
    cutSummary_other: '{{count}} Schnitte · −{{seconds}} s',
    tools: 'Werkzeuge',
    tool: { silences: 'Pausen', subtitles: 'Untertitel', size: 'Format', trim: 'Kürzen' },
    loadFailed: 'Das Reel ließ sich nicht öffnen',
    playbackFailed: 'Das Video ließ sich nicht abspielen.',
  },
  silences: {
    toggle: 'Pausen entfernen',
    threshold: 'Stärke des Schnitts',
    keepMore: 'Sanfter',
    automatic: 'Auto',
    cutMore: 'Straffer',
    cutLabel: 'Pause von {{seconds}} s bei {{time}} entfernen',
    cut: '{{time}} · {{seconds}} s',
    kept: '{{time}} · Bleibt',
    hint: 'Tippe auf einen Schnitt, um die Pause zu behalten.',
    notice: {
      noAudio: 'Dieses Video hat keinen Ton und daher keine Pausen.',
      backgroundSound:
        'Hintergrundgeräusche überdecken die Pausen. Einige bleiben vielleicht drin.',
      noPauses: 'Keine Pausen gefunden. Schieb den Regler in Richtung „Straffer“.',
    },
  },
  subtitles: {
    toggle: 'Untertitel anzeigen',
    privacy:
      'Untertitel entstehen auf diesem Handy. Hookline fragt einmal nach dem Mikrofon, nimmt aber nichts auf.',
    styles: 'Stil der Untertitel',
    style: { highlight: 'Markiert', bold: 'Fett', box: 'Box', single: 'Ein Wort' },
    sampleFirstWord: 'so',
    sampleSecondWord: 'gut',
    transcribing: 'Text wird erkannt …',
    noWords: 'Dieses Reel hat noch keinen Text.',
    findWords: 'Text erkennen',
    editWords: 'Text ändern',
    typeWords: 'Text eingeben',
    error: {
      unavailable:
        'Dieses Handy kann deine Sprache offline nicht erkennen. Du kannst den Text selbst eingeben.',
      permissionDenied:
        'Automatische Untertitel brauchen Zugriff auf das Mikrofon. Aufgenommen wird nichts.',
      noSpeech: 'Kein gesprochener Text erkannt. Du kannst den Text selbst eingeben.',
      failed: 'Die Untertitel ließen sich nicht erstellen.',
    },
  },
  words: {
    title: 'Untertitel',
    label: 'Gesprochener Text',
    placeholder: 'Gib ein, was du im Video sagst',
    hint: {
      recognized: 'Korrigiere einzelne Wörter. Das Timing bleibt erhalten.',
      manual: 'Dein Text wird auf die gesprochenen Stellen verteilt.',
    },
  },
  size: {
    aspects: 'Seitenverhältnis',
    vertical: 'Hoch',
    square: 'Quadrat',
    wide: 'Quer',
    dragHint: 'Verschiebe den Rahmen, um den Ausschnitt zu wählen.',
    noCrop: 'Dein Video passt ganz in dieses Format.',
    moveLeft: 'Rahmen nach links',
    moveRight: 'Rahmen nach rechts',
    moveUp: 'Rahmen nach oben',
    moveDown: 'Rahmen nach unten',
  },
  trim: {
    hint: 'Zieh über die Tonspur, um die Stelle zu wählen.',
    startMs: { set: 'Start hier', earlier: 'Früher starten', later: 'Später starten' },
    endMs: { set: 'Ende hier', earlier: 'Früher enden', later: 'Später enden' },
  },
  export: {
    running: 'Dein Reel wird exportiert',
    keepOpen: 'Lass Hookline so lange geöffnet.',
    saved: 'In deiner Galerie gespeichert',
    noWatermark: 'Ohne Wasserzeichen',
    writeCaption: 'Caption schreiben',
    shareFailed: 'Das Reel ließ sich nicht teilen. Du findest es in deiner Galerie.',
    error: {
      failed: {
        title: 'Export fehlgeschlagen',
        message: 'Deine Änderungen sind gespeichert, und der Versuch zählt nicht als Export.',
      },
      storageFull: {
        title: 'Zu wenig Speicherplatz',
        message: 'Gib Speicherplatz frei und versuch es erneut. Das zählt nicht als Export.',
      },
      permissionDenied: {
        title: 'Kein Zugriff auf deine Galerie',
        message: 'Erlaube in den Einstellungen den Zugriff auf deine Fotos und versuch es erneut.',
      },
    },
  },
};
