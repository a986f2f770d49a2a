import type { Catalog } from '../en';

export const reels: Catalog['reels'] = {
  newReel: 'Nouveau reel',
  quota: 'Exports gratuits restants aujourd’hui : {{remaining}}/{{limit}}',
  empty: {
    title: 'Transformez une vidéo en reel',
    message:
      'Hookline coupe les pauses et ajoute des sous-titres, directement sur ce téléphone. Sans filigrane.',
    action: 'Choisir une vidéo',
  },
  status: {
    editing: 'En montage',
    exporting: 'Export en cours',
    exported: 'Exporté',
    failed: 'Échec de l’export',
  },
  untitled: 'Reel du {{date}}',
  deleteReel: 'Supprimer « {{title}} »',
  deleted: 'Reel supprimé',
  import: {
    title: 'Recherche des pauses',
    message: 'Votre vidéo reste sur ce téléphone.',
    tooLong: 'La vidéo ne doit pas dépasser {{minutes}} minutes. Choisissez-en une plus courte.',
    storageFull: 'Il n’y a pas assez de place pour cette vidéo. Libérez de l’espace et réessayez.',
    failed:
      'Impossible d’ouvrir cette vidéo. Si elle est dans le cloud, connectez-vous à Internet et réessayez.',
  },
  progress: '{{percent}} %',
  editor: {
    title: 'Montage',
    export: 'Exporter',
    share: 'Partager',
    play: 'Lire',
    pause: 'Pause',
    position: 'Position dans la vidéo',
    cutSummary_one: '{{count}} coupe · −{{seconds}} s',
    cutSummary_other: '{{count}} coupes · −{{seconds}} s',
    tools: 'Outils de montage',
    tool: { silences: 'Silences', subtitles: 'Sous-titres', size: 'Format', trim: 'Durée' },
    loadFailed: 'Impossible d’ouvrir ce reel',
    playbackFailed: 'Impossible de lire cette vidéo.',
  },
  silences: {
    toggle: 'Couper les silences',
    threshold: 'Intensité des coupes',
    keepMore: 'Garder plus',
    automatic: 'Auto',
    cutMore: 'Couper plus',
    cutLabel: 'Couper la pause de {{seconds}} s à {{time}}',
    cut: '{{time}} · {{seconds}} s',
    kept: '{{time}} · Gardée',
    hint: 'Touchez une coupe pour l’annuler.',
    notice: {
      noAudio: 'Cette vidéo n’a pas de son : il n’y a aucune pause à couper.',
      backgroundSound: 'Le bruit de fond masque les pauses : il peut en rester.',
      noPauses: 'Aucune pause détectée. Glissez vers « Couper plus » pour affiner.',
    },
  },
  subtitles: {
    toggle: 'Afficher les sous-titres',
    privacy:
      'Créés sur ce téléphone. L’accès au micro est demandé une fois, mais rien n’est enregistré.',
    styles: 'Style des sous-titres',
    style: { highlight: 'Surligné', bold: 'Gras', box: 'Encadré', single: 'Mot à mot' },
    sampleFirstWord: 'trop',
    sampleSecondWord: 'bien',
    transcribing: 'Transcription en cours…',
    noWords: 'Ce reel n’a pas encore de texte.',
    findWords: 'Transcrire',
    editWords: 'Modifier le texte',
    typeWords: 'Saisir le texte',
    error: {
      unavailable:
        'Ce téléphone ne peut pas sous-titrer votre langue hors ligne. Vous pouvez saisir le texte.',
      permissionDenied:
        'Les sous-titres automatiques nécessitent l’accès au micro, même si rien n’est enregistré.',
      noSpeech: 'Aucune parole détectée. Vous pouvez saisir le texte.',
      failed: 'Impossible de créer les sous-titres.',
    },
  },
  words: {
    title: 'Texte des sous-titres',
    label: 'Texte prononcé',
    placeholder: 'Saisissez ce que vous dites dans la vidéo',
    hint: {
      recognized: 'Corrigez n’importe quel mot : il reste synchronisé.',
      manual: 'Votre texte est réparti sur les passages parlés.',
    },
  },
  size: {
    aspects: 'Proportions',
    vertical: 'Vertical',
    square: 'Carré',
    wide: 'Paysage',
    dragHint: 'Déplacez le cadre pour choisir ce qui reste.',
    noCrop: 'Toute votre vidéo tient dans ce format.',
    moveLeft: 'Déplacer le cadre à gauche',
    moveRight: 'Déplacer le cadre à droite',
    moveUp: 'Monter le cadre',
    moveDown: 'Descendre le cadre',
  },
  trim: {
    hint: 'Glissez sur l’onde sonore pour choisir l’instant.',
    startMs: { set: 'Début ici', earlier: 'Commencer plus tôt', later: 'Commencer plus tard' },
    endMs: { set: 'Fin ici', earlier: 'Finir plus tôt', later: 'Finir plus tard' },
  },
  export: {
    running: 'Export de votre reel',
    keepOpen: 'Gardez Hookline ouvert jusqu’à la fin.',
    saved: 'Enregistré dans votre galerie',
    noWatermark: 'Sans filigrane',
    writeCaption: 'Écrire la légende',
    shareFailed: 'Partage impossible. Vous trouverez ce reel dans votre galerie.',
    error: {
      failed: {
        title: 'Export impossible',
        message: 'Votre montage est enregistré, et cet export n’est pas décompté.',
      },
      storageFull: {
        title: 'Espace insuffisant',
        message: 'Libérez de l’espace et réessayez. Cet export n’est pas décompté.',
      },
      permissionDenied: {
        title: 'Galerie inaccessible',
        message: 'Autorisez l’accès à vos photos dans les réglages, puis réessayez.',
      },
    },
  },
};
