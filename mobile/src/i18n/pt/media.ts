import type { Catalog } from '../en';

export const media: Catalog['media'] = {
  next: 'Avançar',
  recents: 'Recentes',
  chooseAlbum: 'Álbum: {{album}}',
  limitedAccess: 'O Hookline só vê os itens que você escolheu.',
  manageAccess: 'Gerenciar',
  allowAccess: 'Permitir acesso',
  loadFailed: 'Não foi possível abrir a galeria',
  reload: 'Buscar de novo',
  photo: {
    title: 'Escolha uma foto',
    item: 'Foto {{position}}',
    permissionTitle: 'Escreva a partir das suas fotos',
    permissionMessage:
      'Permita o acesso à galeria para escolher uma foto. Ela nunca sai deste celular.',
    empty: 'Ainda não há fotos aqui',
  },
  video: {
    title: 'Escolha um vídeo',
    item: 'Vídeo {{position}}, {{duration}}',
    permissionTitle: 'Crie reels com seus vídeos',
    permissionMessage:
      'Permita o acesso à galeria para escolher um vídeo e salvar seu reel. Ele nunca sai deste celular.',
    empty: 'Ainda não há vídeos aqui',
  },
};
