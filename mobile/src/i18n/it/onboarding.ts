import type { Catalog } from '../en';

export const onboarding: Catalog['onboarding'] = {
  progress: 'Passaggio {{step}} di {{total}}',
  privacy: 'Nessun account. I post restano sul telefono.',
  skip: 'Salta',
  restore: 'Ripristina da un backup',
  niche: {
    title: 'Di cosa parli nei tuoi post?',
    subtitle: 'Hookline sceglie hashtag, trend e idee su misura.',
    label: 'La tua nicchia',
    placeholder: 'Panificio, yoga, apicoltura…',
    error: 'Usa da {{min}} a {{max}} caratteri.',
  },
  country: {
    title: 'Dov’è il tuo pubblico?',
    subtitle: 'Vedrai i trend e le festività di questo paese.',
    search: 'Cerca un paese',
    noMatch: 'Nessun paese corrisponde a «{{query}}»',
  },
  networks: {
    title: 'Dove pubblichi?',
    subtitle: 'Scegli fino a 3 social. Ogni post ne rispetta i limiti.',
    required: 'Scegli almeno un social.',
    limit: 'Puoi sceglierne al massimo {{max}}. Prima togline uno.',
  },
  voiceSamples: {
    title: 'Qual è il tuo stile?',
    subtitle: 'Incolla fino a 3 tue didascalie. Hookline ne riprende tono, emoji e saluto finale.',
    label: 'Didascalia {{position}}',
    placeholder: 'Incolla una didascalia scritta da te',
    add: 'Aggiungi una didascalia',
    error: 'Usa al massimo {{max}} caratteri.',
  },
  weeklyGoal: {
    title: 'Quanto spesso vuoi pubblicare?',
    subtitle:
      'Un ritmo sostenibile vale più di una settimana di fuoco. Puoi cambiarlo quando vuoi.',
    unit_one: 'post a settimana',
    unit_other: 'post a settimana',
    decrease: 'Meno post',
    increase: 'Più post',
  },
  reminders: {
    title: 'Non perdere il momento giusto',
    subtitle:
      'Ricevi un promemoria quando è ora di pubblicare. Con un tocco copi il post e apri il social.',
    sample: 'È ora di pubblicare: qui compare il tuo gancio',
    allow: 'Attiva i promemoria',
    decline: 'Non ora',
  },
};
