import type { Catalog } from '../en';

export const paywall: Catalog['paywall'] = {
  title: 'Hookline Premium',
  pitch: 'Poste quanto quiser, onde o seu público estiver.',
  restriction: {
    postsGenerated: 'Você já usou os 3 posts grátis de hoje.\nSua ideia está salva.',
    reelsExported: 'Você já usou as 3 exportações grátis de hoje. Seu reel está salvo.',
    shadowbanChecks: 'Você já usou a verificação grátis de hoje. Suas hashtags continuam lá.',
    network: 'O plano grátis inclui suas 3 redes principais. O Premium libera as 9.',
    premiumTool: 'Esta ferramenta faz parte do Premium.',
    autopilotPosts: 'O Autopilot grátis mantém 3 posts agendados por vez, e você já tem 3.',
    autopilotWeek: 'O Autopilot grátis agenda 3 posts. O Premium preenche os 7 dias.',
  },
  freeAlternative: {
    dailyLimit: 'O limite grátis é renovado à meia-noite.',
    network: 'Prefere o plano grátis? Você pode trocar suas redes principais em Ajustes.',
  },
  benefit: {
    posts: 'Posts e reels ilimitados',
    autopilot: 'Autopilot de 7 dias',
    networks: 'Todas as 9 redes',
    tools: 'Todas as ferramentas',
  },
  period: { year: 'Anual', month: 'Mensal' },
  price: { year: '{{price}} / ano', month: '{{price}} / mês' },
  saving: '−{{percent}}%',
  purchase: 'Assinar o Premium',
  restore: 'Restaurar',
  unavailable: 'Não foi possível acessar a loja. Verifique sua conexão.',
  outcome: {
    purchased: 'Boas-vindas ao Premium',
    restored: 'Premium restaurado',
    pending: 'Sua compra aguarda aprovação. O Premium começa assim que a loja confirmar.',
    failed: 'A compra não foi concluída. Tente de novo.',
    nothingToRestore: 'Esta conta da loja não tem assinatura ativa.',
    restoreFailed: 'Não foi possível verificar suas compras. Tente de novo.',
  },
  renewal: 'Renovação automática. Cancele\u00a0quando\u00a0quiser.',
  terms: {
    link: 'Termos',
    title: 'Termos da assinatura',
    payment: 'A cobrança é feita na sua conta da loja quando você confirma a compra.',
    renewal:
      'A assinatura é renovada pelo mesmo período, a não ser que você cancele até 24 horas antes do fim.',
    cancellation:
      'Cancele nos ajustes de assinaturas da loja. O Premium vale até o fim do período pago, e você fica com todos os seus posts.',
  },
};
