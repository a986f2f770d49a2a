import type { Catalog } from '../en';

export const onboarding: Catalog['onboarding'] = {
  progress: 'Etapa {{step}} de {{total}}',
  privacy: 'Sem cadastro. Seus posts ficam neste celular.',
  skip: 'Pular',
  restore: 'Restaurar um backup',
  niche: {
    title: 'Sobre o que você posta?',
    subtitle: 'O Hookline escolhe hashtags, tendências e ideias que combinam com você.',
    label: 'Seu nicho',
    placeholder: 'Confeitaria, yoga, apicultura…',
    error: 'Use de {{min}} a {{max}} caracteres.',
  },
  country: {
    title: 'Onde está o seu público?',
    subtitle: 'Você vai ver as tendências e os feriados desse país.',
    search: 'Buscar país',
    noMatch: 'Nenhum país encontrado para “{{query}}”',
  },
  networks: {
    title: 'Onde você posta?',
    subtitle: 'Escolha até 3. Cada post já sai dentro dos limites da rede.',
    required: 'Escolha pelo menos uma rede.',
    limit: 'Você pode escolher até {{max}}. Remova uma antes.',
  },
  voiceSamples: {
    title: 'Qual é o seu jeito de escrever?',
    subtitle:
      'Cole até 3 legendas suas. O Hookline identifica seu tom, seus emojis e sua despedida.',
    label: 'Legenda {{position}}',
    placeholder: 'Cole uma legenda que você escreveu',
    add: 'Adicionar outra legenda',
    error: 'Use no máximo {{max}} caracteres.',
  },
  weeklyGoal: {
    title: 'Com que frequência quer postar?',
    subtitle: 'Constância vale mais que uma semana agitada. Dá para mudar quando quiser.',
    unit_one: 'post por semana',
    unit_other: 'posts por semana',
    decrease: 'Menos posts',
    increase: 'Mais posts',
  },
  reminders: {
    title: 'Não perca a hora de postar',
    subtitle:
      'Receba um lembrete na hora de cada post agendado. Um toque copia o texto e abre a rede.',
    sample: 'Hora de postar: seu gancho aparece aqui',
    allow: 'Ativar lembretes',
    decline: 'Agora não',
  },
};
