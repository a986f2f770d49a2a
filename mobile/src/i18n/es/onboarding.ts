import type { Catalog } from '../en';

export const onboarding: Catalog['onboarding'] = {
  progress: 'Paso {{step}} de {{total}}',
  privacy: 'Sin registro. Tus posts, solo en tu teléfono.',
  skip: 'Omitir',
  restore: 'Restaurar una copia',
  niche: {
    title: '¿Sobre qué publicas?',
    subtitle: 'Hookline elige hashtags, tendencias e ideas a tu medida.',
    label: 'Tu nicho',
    placeholder: 'Panadería, yoga, apicultura…',
    error: 'Usa entre {{min}} y {{max}} caracteres.',
  },
  country: {
    title: '¿Dónde está tu público?',
    subtitle: 'Verás las tendencias y las fechas clave de ese país.',
    search: 'Buscar país',
    noMatch: 'Ningún país coincide con «{{query}}»',
  },
  networks: {
    title: '¿Dónde publicas?',
    subtitle: 'Elige hasta 3. Cada post se adapta a los límites de su red.',
    required: 'Elige al menos una red.',
    limit: 'Puedes elegir {{max}}. Quita una primero.',
  },
  voiceSamples: {
    title: '¿Cómo escribes?',
    subtitle:
      'Pega hasta 3 textos que hayas publicado. Hookline capta tu tono, tus emojis y tu despedida.',
    label: 'Texto {{position}}',
    placeholder: 'Pega un texto tuyo',
    add: 'Añadir otro texto',
    error: 'Usa {{max}} caracteres como máximo.',
  },
  weeklyGoal: {
    title: '¿Cada cuánto quieres publicar?',
    subtitle:
      'Un ritmo constante vale más que una semana intensa. Puedes cambiarlo cuando quieras.',
    unit_one: 'post por semana',
    unit_other: 'posts por semana',
    decrease: 'Menos posts',
    increase: 'Más posts',
  },
  reminders: {
    title: 'Que no se te pase la hora',
    subtitle:
      'Recibe un recordatorio cuando toque publicar. Con un toque copias el post y abres la red.',
    sample: 'Hora de publicar: aquí aparece tu gancho',
    allow: 'Activar recordatorios',
    decline: 'Ahora no',
  },
};
