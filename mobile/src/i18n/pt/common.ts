import type { Catalog } from '../en';

export const common: Catalog['common'] = {
  back: 'Voltar',
  cancel: 'Cancelar',
  clearSearch: 'Limpar busca',
  close: 'Fechar',
  continue: 'Continuar',
  delete: 'Excluir',
  done: 'Pronto',
  loading: 'Carregando',
  openSettings: 'Abrir Ajustes',
  removeItem: 'Remover {{item}}',
  retry: 'Tentar de novo',
  undo: 'Desfazer',
  tabs: { Today: 'Hoje', Create: 'Criar', Radar: 'Radar', Reels: 'Reels', Plan: 'Agenda' },
  postType: {
    engage: 'Interação',
    soft_sell: 'Venda sutil',
    story: 'História',
    teach: 'Educativo',
  },
  format: { feed: 'Feed', reel: 'Reel', story: 'Story' },
  status: { draft: 'Rascunho', scheduled: 'Agendado', published: 'Publicado', missed: 'Atrasado' },
  storage: {
    saveFailed:
      'Não foi possível salvar. Seu trabalho continua aqui. Libere espaço e tente de novo.',
    unreadable_one:
      'Não foi possível abrir {{count}} item salvo. Ele continua neste celular, e atualizar o Hookline pode recuperá-lo.',
    unreadable_other:
      'Não foi possível abrir {{count}} itens salvos. Eles continuam neste celular, e atualizar o Hookline pode recuperá-los.',
  },
  failure: {
    render: { title: 'Algo deu errado', message: 'Seus posts estão seguros neste celular.' },
    launch: {
      title: 'Não foi possível abrir seus posts',
      message: 'Nada foi alterado. Libere espaço e tente de novo.',
    },
    deletion: {
      title: 'Não foi possível excluir tudo',
      message: 'Alguns dados ainda estão neste celular.',
    },
  },
};
