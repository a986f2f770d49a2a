import type { Catalog } from '../en';

export const onboarding: Catalog['onboarding'] = {
  progress: 'Schritt {{step}} von {{total}}',
  privacy: 'Kein Konto. Deine Posts bleiben auf diesem Handy.',
  skip: 'Überspringen',
  restore: 'Backup wiederherstellen',
  niche: {
    title: 'Worüber postest du?',
    subtitle: 'Hookline wählt dazu passende Hashtags, Trends und Ideen.',
    label: 'Deine Nische',
    placeholder: 'Bäckerei, Yoga, Imkerei …',
    error: 'Gib {{min}} bis {{max}} Zeichen ein.',
  },
  country: {
    title: 'Wo ist deine Zielgruppe?',
    subtitle: 'Du siehst die Trends und Feiertage dieses Landes.',
    search: 'Land suchen',
    noMatch: 'Kein Land passt zu „{{query}}“',
  },
  networks: {
    title: 'Wo postest du?',
    subtitle: 'Wähle bis zu 3. Jeder Post hält sich an die Limits des Netzwerks.',
    required: 'Wähle mindestens ein Netzwerk.',
    limit: 'Du kannst bis zu {{max}} wählen. Entferne zuerst eins.',
  },
  voiceSamples: {
    title: 'Wie klingst du?',
    subtitle:
      'Füge bis zu 3 deiner bisherigen Captions ein. Hookline übernimmt Ton, Emojis und Grußformel.',
    label: 'Caption {{position}}',
    placeholder: 'Füge eine Caption von dir ein',
    add: 'Weitere Caption',
    error: 'Gib höchstens {{max}} Zeichen ein.',
  },
  weeklyGoal: {
    title: 'Wie oft möchtest du posten?',
    subtitle:
      'Ein Rhythmus, den du durchhältst, bringt mehr als eine einzelne fleißige Woche. Du kannst ihn jederzeit ändern.',
    unit_one: 'Post pro Woche',
    unit_other: 'Posts pro Woche',
    decrease: 'Weniger Posts',
    increase: 'Mehr Posts',
  },
  reminders: {
    title: 'Verpasse keinen Post',
    subtitle:
      'Lass dich erinnern, wenn ein geplanter Post dran ist. Ein Fingertipp kopiert ihn und öffnet das Netzwerk.',
    sample: 'Zeit zum Posten: Hier steht dein Hook',
    allow: 'Erinnerungen aktivieren',
    decline: 'Nicht jetzt',
  },
};
