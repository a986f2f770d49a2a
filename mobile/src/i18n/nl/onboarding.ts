import type { Catalog } from '../en';

export const onboarding: Catalog['onboarding'] = {
  progress: 'Stap {{step}} van {{total}}',
  privacy: 'Geen account. Posts blijven op je telefoon.',
  skip: 'Overslaan',
  restore: 'Back-up terugzetten',
  niche: {
    title: 'Waar post je over?',
    subtitle: 'Hookline kiest er passende hashtags, trends en ideeën bij.',
    label: 'Je niche',
    placeholder: 'Bakkerij, yoga, imkerij…',
    error: 'Gebruik {{min}} tot {{max}} tekens.',
  },
  country: {
    title: 'Waar woont je publiek?',
    subtitle: 'Je ziet de trends en feestdagen van dit land.',
    search: 'Zoek een land',
    noMatch: 'Geen land gevonden voor ‘{{query}}’',
  },
  networks: {
    title: 'Waar post je?',
    subtitle: 'Kies er maximaal 3. Elke post past binnen de limieten van dat netwerk.',
    required: 'Kies minstens één netwerk.',
    limit: 'Je kunt er {{max}} kiezen. Haal er eerst een weg.',
  },
  voiceSamples: {
    title: 'Hoe schrijf jij?',
    subtitle:
      'Plak maximaal 3 eerdere captions. Hookline neemt je toon, emoji’s en afsluiter over.',
    label: 'Caption {{position}}',
    placeholder: 'Plak een caption die je zelf schreef',
    add: 'Nog een caption',
    error: 'Gebruik maximaal {{max}} tekens.',
  },
  weeklyGoal: {
    title: 'Hoe vaak wil je posten?',
    subtitle:
      'Een ritme dat je volhoudt werkt beter dan één drukke week. Je kunt het altijd aanpassen.',
    unit_one: 'post per week',
    unit_other: 'posts per week',
    decrease: 'Minder posts',
    increase: 'Meer posts',
  },
  reminders: {
    title: 'Mis nooit je moment',
    subtitle:
      'Krijg een herinnering als het tijd is om te posten. Met één tik kopieer je de tekst en open je het netwerk.',
    sample: 'Tijd om te posten: hier staat je hook',
    allow: 'Herinneringen aanzetten',
    decline: 'Niet nu',
  },
};
