import type { Catalog } from '../en';

export const settings: Catalog['settings'] = {
  title: 'Instellingen',
  section: {
    writing: 'Schrijven',
    planning: 'Planning',
    region: 'Regio',
    data: 'Je gegevens',
    about: 'Over',
  },
  field: {
    voiceSamples: 'Je schrijfstijl',
    niche: 'Niche',
    networks: 'Vaste netwerken',
    weeklyGoal: 'Weekdoel',
    country: 'Land',
  },
  sampleCount_one: '{{count}} caption',
  sampleCount_other: '{{count}} captions',
  neutralVoice: 'Neutraal',
  postingHours: 'Posttijden',
  language: 'Taal',
  version: 'Hookline {{version}}',
  invalidEdit: { message: 'Dit kan zo niet worden opgeslagen.', discard: 'Weggooien' },
  subscription: {
    upgrade: 'Onbeperkt posts, alle netwerken en alle tools',
    active: 'Actief · Abonnement beheren',
    manage: 'Abonnement beheren',
    openFailed: 'Kan de store niet openen.',
  },
  voice: {
    title: 'Dit valt Hookline op',
    neutral: 'Zonder caption schrijft Hookline in een vriendelijke, neutrale stijl.',
    emojis: 'Gebruikt {{emojis}}',
    noEmojis: 'Geen emoji’s',
    casing: {
      sentence: 'Normaal hoofdlettergebruik',
      lower: 'Alleen kleine letters',
      upper: 'Alleen hoofdletters',
    },
    shortSentences: 'Korte zinnen',
    longSentences: 'Langere zinnen',
    excited: 'Enthousiast!',
    calm: 'Rustige toon',
    person: { singular: 'Zegt ‘ik’', plural: 'Zegt ‘we’' },
    address: { informal: 'Informeel', formal: 'Formeel' },
    greeting: 'Begint met ‘{{text}}’',
    signOff: 'Sluit af met ‘{{text}}’',
  },
  business: {
    title: 'Bedrijfsgegevens',
    subtitle: 'Allemaal optioneel. Hookline voegt ze toe aan een post waar dat past.',
    link: {
      label: 'Link',
      placeholder: 'jouwwinkel.com',
      error: 'Vul één webadres in, zoals jouwwinkel.com.',
    },
    location: {
      label: 'Locatie',
      placeholder: 'Straat of plaats',
      error: 'Gebruik maximaal {{max}} tekens.',
    },
    signOff: {
      label: 'Afsluiter',
      placeholder: 'Tot snel!',
      error: 'Gebruik maximaal {{max}} tekens.',
    },
    hashtags: {
      label: 'Je eigen hashtags',
      placeholder: '#jouwwinkel #jouwstad',
      error: 'Gebruik maximaal {{max}} hashtags.',
    },
  },
  reminders: {
    title: 'Herinneringen',
    on: 'Aan',
    off: 'Uit',
    enable: 'Herinner me aan posts',
    leadTime: 'Wanneer',
    onTime: 'Op het moment zelf',
    minutesBefore: '{{minutes}} min vooraf',
  },
  backup: {
    title: 'Back-up maken',
    description: 'Profiel, posts en foto’s in één bestand. Video’s gaan niet mee.',
    inProgress: 'Je back-up wordt gemaakt…',
    failed: 'De back-up is niet gelukt. Maak ruimte vrij en probeer het opnieuw.',
    tooLarge:
      'In een back-up past 2 GB. Verwijder wat oude posts met foto’s en probeer het opnieuw.',
  },
  restore: {
    title: 'Back-up terugzetten',
    subtitle:
      'Kies een back-upbestand van Hookline. Je ziet wat erbij komt voordat er iets verandert.',
    chooseFile: 'Kies bestand',
    createdAt: 'Back-up van {{date}}',
    newPosts: 'Nieuwe posts',
    updatedPosts: 'Bij te werken posts',
    photos: 'Nieuwe foto’s',
    note: 'Posts die op deze telefoon nieuwer zijn, blijven zoals ze zijn. Back-ups bevatten geen video’s.',
    replaceProfile: 'Ook profiel en instellingen terugzetten',
    confirm: 'Terugzetten',
    done: 'Back-up teruggezet',
    error: {
      wrongFile: 'Dat bestand is geen back-up van Hookline.',
      truncated: 'Deze back-up is onvolledig. Download of kopieer het bestand opnieuw.',
      tooLarge: 'Dat bestand is te groot. Een back-up is maximaal 2 GB.',
      newerVersion:
        'Deze back-up komt uit een nieuwere versie van Hookline. Werk de app eerst bij.',
      corrupt: 'Deze back-up is beschadigd en kan niet worden teruggezet.',
      storage:
        'Terugzetten is niet gelukt en er is niets gewijzigd. Maak ruimte vrij en probeer het opnieuw.',
    },
  },
  privacy: {
    title: 'Privacy',
    device:
      'Je ideeën, posts, foto’s en video’s blijven op deze telefoon. Ook het schrijven en ondertitelen gebeurt hier.',
    account: 'Geen account, geen analytics en geen advertentie-ID.',
    trends:
      'Om trends en inhaakdagen te laden stuurt Hookline alleen je gekozen land naar de eigen server. Die bewaart geen IP-adressen.',
    purchases: 'Betalingen lopen via je appstore. Hookline ziet je betaalgegevens nooit.',
    backups:
      'Je gegevens gaan niet mee in back-ups van iCloud en Google. Gebruik ‘Back-up maken’ in Instellingen om over te stappen op een nieuwe telefoon.',
  },
  credits: {
    title: 'Bronnen',
    trends: 'Trendgegevens',
    holidays: 'Feestdagen',
    countries: 'Landnamen',
    germanSpelling: 'Duitse spelling',
    logos: 'Netwerklogo’s',
    icons: 'Iconen',
  },
  deleteAll: {
    title: 'Alle gegevens wissen',
    question: 'Alle gegevens wissen?',
    message:
      'Hiermee verwijder je je profiel, posts, reelprojecten en herinneringen van deze telefoon. Dat kun je niet ongedaan maken.',
    note: 'Je abonnement en de reels in je galerij blijven behouden.',
    confirm: 'Alles wissen',
  },
};
