import type { Catalog } from '../en';

export const reels: Catalog['reels'] = {
  newReel: 'Nieuwe reel',
  quota: 'Vandaag nog {{remaining}}/{{limit}} gratis exports',
  empty: {
    title: 'Maak van een video een reel',
    message:
      'Hookline knipt de stiltes eruit en voegt ondertitels toe, helemaal op deze telefoon. Zonder watermerk.',
    action: 'Kies een video',
  },
  status: {
    editing: 'In bewerking',
    exporting: 'Export loopt',
    exported: 'Geëxporteerd',
    failed: 'Export mislukt',
  },
  untitled: 'Reel van {{date}}',
  deleteReel: '‘{{title}}’ verwijderen',
  deleted: 'Reel verwijderd',
  import: {
    title: 'Stiltes zoeken',
    message: 'Je video blijft op deze telefoon.',
    tooLong: 'Een video mag maximaal {{minutes}} minuten duren. Kies een kortere.',
    storageFull: 'Er is geen ruimte voor deze video. Maak ruimte vrij en probeer het opnieuw.',
    failed:
      'Kan deze video niet openen. Staat die in de cloud? Ga dan online en probeer het opnieuw.',
  },
  progress: '{{percent}}%',
  editor: {
    title: 'Reel bewerken',
    export: 'Exporteer',
    share: 'Delen',
    play: 'Afspelen',
    pause: 'Pauzeren',
    position: 'Positie in de video',
    cutSummary_one: '{{count}} stilte eruit · −{{seconds}} s',
    cutSummary_other: '{{count}} stiltes eruit · −{{seconds}} s',
    tools: 'Bewerkingstools',
    tool: { silences: 'Stiltes', subtitles: 'Ondertitels', size: 'Formaat', trim: 'Inkorten' },
    loadFailed: 'Kan deze reel niet openen',
    playbackFailed: 'Kan deze video niet afspelen.',
  },
  silences: {
    toggle: 'Stiltes wegknippen',
    threshold: 'Hoeveel je wegknipt',
    keepMore: 'Knip minder',
    automatic: 'Auto',
    cutMore: 'Knip meer',
    cutLabel: 'Stilte van {{seconds}} s op {{time}} wegknippen',
    cut: '{{time}} · {{seconds}} s',
    kept: '{{time}} · Blijft',
    hint: 'Tik op een stilte om die te behouden.',
    notice: {
      noAudio: 'Deze video heeft geen geluid, dus er valt niets weg te knippen.',
      backgroundSound: 'Door achtergrondgeluid blijven er mogelijk stiltes in zitten.',
      noPauses: 'Geen stiltes gevonden. Schuif naar ‘Knip meer’ om ze toch te vinden.',
    },
  },
  subtitles: {
    toggle: 'Ondertitels tonen',
    privacy:
      'Gemaakt op deze telefoon. Hookline vraagt één keer toegang tot de microfoon, maar neemt niets op.',
    styles: 'Ondertitelstijl',
    style: { highlight: 'Accent', bold: 'Vet', box: 'Kader', single: 'Per woord' },
    sampleFirstWord: 'zo',
    sampleSecondWord: 'goed',
    transcribing: 'Tekst herkennen…',
    noWords: 'Deze reel heeft nog geen tekst.',
    findWords: 'Herken tekst',
    editWords: 'Bewerk tekst',
    typeWords: 'Typ de tekst',
    error: {
      unavailable:
        'Deze telefoon kan jouw taal niet offline ondertitelen. Je kunt de tekst wel zelf typen.',
      permissionDenied:
        'Voor automatische ondertitels is toegang tot de microfoon nodig, al wordt er niets opgenomen.',
      noSpeech: 'Geen spraak gehoord. Je kunt de tekst wel zelf typen.',
      failed: 'Ondertitelen is niet gelukt.',
    },
  },
  words: {
    title: 'Ondertiteltekst',
    label: 'Gesproken tekst',
    placeholder: 'Typ wat je in de video zegt',
    hint: {
      recognized: 'Verbeter gerust een woord. De timing blijft gelijk.',
      manual: 'Je woorden worden verdeeld over de stukken met spraak.',
    },
  },
  size: {
    aspects: 'Beeldverhouding',
    vertical: 'Staand',
    square: 'Vierkant',
    wide: 'Liggend',
    dragHint: 'Versleep het kader om te kiezen wat in beeld blijft.',
    noCrop: 'Je hele video past in dit formaat.',
    moveLeft: 'Kader naar links',
    moveRight: 'Kader naar rechts',
    moveUp: 'Kader omhoog',
    moveDown: 'Kader omlaag',
  },
  trim: {
    hint: 'Sleep over de geluidsgolf om het moment te kiezen.',
    startMs: { set: 'Begin hier', earlier: 'Eerder beginnen', later: 'Later beginnen' },
    endMs: { set: 'Stop hier', earlier: 'Eerder stoppen', later: 'Later stoppen' },
  },
  export: {
    running: 'Je reel wordt geëxporteerd',
    keepOpen: 'Houd Hookline open tot het klaar is.',
    saved: 'Opgeslagen in je galerij',
    noWatermark: 'Geen watermerk',
    writeCaption: 'Schrijf de caption',
    shareFailed: 'Delen is niet gelukt. Je vindt de reel in je galerij.',
    error: {
      failed: {
        title: 'Exporteren is niet gelukt',
        message: 'Je bewerkingen zijn opgeslagen en dit telt niet als export.',
      },
      storageFull: {
        title: 'Niet genoeg ruimte',
        message: 'Maak ruimte vrij en probeer het opnieuw. Dit telt niet als export.',
      },
      permissionDenied: {
        title: 'Kan niet opslaan in je galerij',
        message: 'Geef in Instellingen toegang tot je foto’s en probeer het opnieuw.',
      },
    },
  },
};
