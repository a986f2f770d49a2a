import { parseCategory } from '../../parseCategory';

export const promotionPatterns = {
  offer: parseCategory(`
hook: Para aproveitar
hook: Boa notícia para o bolso
hook: Olha essa
hook: Condição especial
hook: Vale a pena
hook: ~A desculpa que faltava
engage: Quem vai aproveitar?
soft_sell: Para quem já estava de olho, a hora é boa.
soft_sell: Qualquer dúvida, é só mandar mensagem.
teach: Ficou alguma dúvida? É só perguntar.
remark: Quem vai aproveitar?
remark: Para quem já estava de olho, a hora é boa.
save: Salve para lembrar de aproveitar.
share: Mande essa oferta para {audience}.
share: Mande para quem adora uma promoção.
tag: promocao`),

  launch: parseCategory(`
hook: Tem novidade
hook: Agora é oficial
hook: Em primeira mão
hook: Novidade na área
hook: Já <posso|podemos> contar
engage: [Gostou|Gostou|Gostaram] da novidade?
soft_sell: Para saber mais, é só mandar mensagem.
story: Que alegria poder contar isso.
teach: Ficou alguma dúvida? É só perguntar.
remark: [Gostou|Gostou|Gostaram] da novidade?
save: Salve para conferir a novidade.
share: Mande essa novidade para {audience}.
share: Mande para quem vai gostar da novidade.
fallbackTag: novidade`),

  restock: parseCategory(`
hook: Acabou a espera
hook: Boa notícia
hook: Olha o que chegou
hook: Já tem por aqui
hook: Pode comemorar
engage: Quem estava esperando?
engage: Quem vai querer?
soft_sell: Para garantir, é só chamar.
remark: Para garantir, é só chamar.
remark: Quem estava esperando?
save: Salve para quando for pedir.
share: Mande essa novidade para {audience}.
share: Mande para quem ia adorar.`),

  lastChance: parseCategory(`
hook: Ainda dá tempo
hook: Reta final
hook: Última chamada
hook: Passando para lembrar
hook: Não [deixe|deixe|deixem] para depois
soft_sell: Para garantir, é só mandar mensagem.
remark: Para quem estava pensando, a hora é agora.
save: Salve para não deixar passar.
share: Mande isso para {audience}.
share: Mande para quem deixa tudo para a última hora.`),

  product: parseCategory(`
hook: Difícil resistir
hook: [Você merece|Você merece|Vocês merecem]
hook: Olha que beleza
hook: Já pode se apaixonar
hook: Para quem estava procurando
engage: Quem vai querer?
soft_sell: Ficou a fim? É só chamar.
soft_sell: Qualquer dúvida, é só mandar mensagem.
remark: [Gostou|Gostou|Gostaram]? É só chamar.
save: Salve para quando for pedir.
share: Mande isso para {audience}.
share: Mande para quem ia adorar.`),

  listing: parseCategory(`
hook: Vale a visita
hook: Olha este imóvel
hook: Que tal um endereço novo?
hook: Para quem está procurando
hook: A busca pode terminar aqui
engage: Quem já se imaginou aqui?
soft_sell: Para saber mais ou marcar uma visita, é só mandar mensagem.
remark: Para saber mais, é só mandar mensagem.
save: Salve para ver com calma depois.
share: Mande para quem está procurando.
fallbackTag: imoveis`),

  booking: parseCategory(`
hook: Agenda aberta
hook: Vamos marcar?
hook: Para se programar
hook: Bora agendar?
hook: Para quem estava esperando
engage: Quem vai querer?
soft_sell: É só chamar e garantir o seu horário.
soft_sell: É só chamar que a gente combina.
remark: É só chamar e garantir o seu horário.
save: Salve para lembrar de reservar.
share: Mande isso para {audience}.
share: Mande para quem estava esperando vaga.
fallbackTag: agendaaberta`),

  course: parseCategory(`
hook: Vamos aprender?
hook: Vem para a turma
hook: Chegou a sua vez
hook: O empurrãozinho que faltava
hook: Anota na agenda
engage: Quem topa?
soft_sell: Para participar, é só mandar mensagem.
soft_sell: Qualquer dúvida, é só mandar mensagem.
story: Vai ser muito bom ter [você|você|vocês] na turma.
remark: Vai ser muito bom ter [você|você|vocês] na turma.
save: Salve para ter os detalhes à mão.
share: Mande esse convite para {audience}.
share: Mande para quem sempre quis aprender.
fallbackTag: aulas
fallbackTag: aprender
fallbackTag: conhecimento`),

  event: parseCategory(`
hook: Anota na agenda
hook: Encontro marcado
hook: Fica o convite
hook: Programa bom à vista
hook: Já [tem|tem|têm] programa?
engage: Quem vem?
soft_sell: <Espero|Esperamos> por [você|você|vocês].
story: Não <vejo|vemos> a hora.
remark: Quem vem?
remark: A gente se vê lá.
save: Salve para não esquecer a data.
share: Mande esse convite para {audience}.
share: Mande para quem vai com você.
fallbackTag: evento
fallbackTag: agendacultural
fallbackTag: oquefazer`),

  giveaway: parseCategory(`
hook: Tem sorteio
hook: Que tal tentar a sorte?
hook: Quem quer ganhar?
hook: Alerta de prêmio
hook: Valendo prêmio
engage: Quem vai participar?
soft_sell: Boa sorte para todo mundo.
remark: Boa sorte para todo mundo.
save: Salve para lembrar de participar.
share: Mande isso para {audience}.
share: Mande para quem ia adorar ganhar.
fallbackTag: sorteio`),

  invitation: parseCategory(`
hook: Fica o convite
hook: Anota na agenda
hook: Vamos nessa?
hook: Vem <comigo|com a gente>?
hook: Vem coisa boa aí
engage: Quem topa?
soft_sell: <Espero|Esperamos> por [você|você|vocês].
remark: Quem topa?
save: Salve para ter os detalhes à mão.
share: Mande esse convite para {audience}.
share: Mande para quem iria com você.`),

  goods: parseCategory(`
hook: Olha que beleza
hook: Vale conferir
hook: Fica a sugestão
hook: Já pode pôr na lista
hook: Esse vale a pena
engage: Quem vai querer?
soft_sell: Qualquer dúvida, é só mandar mensagem.
remark: [Gostou|Gostou|Gostaram]? É só chamar.
save: Salve para quando for pedir.
share: Mande isso para {audience}.
share: Mande para quem ia adorar.`),

  promotion: parseCategory(`
hook: Aproveita
hook: Vale conferir
hook: Tem coisa boa
hook: Anota aí
hook: Pode ser o que faltava
hook: Já [ficou|ficou|ficaram] sabendo?
hook: Chega mais
hook: Para não deixar passar
soft_sell: Qualquer dúvida, é só mandar mensagem.
remark: Qualquer dúvida, é só chamar.
save: Salve para ter os detalhes à mão.
share: Mande isso para {audience}.
share: Mande para quem vai gostar de saber.
fallbackTag: pequenosnegocios
fallbackTag: empreender
fallbackTag: apoieopequeno`),

  newContent: parseCategory(`
hook: Acabou de sair
hook: Conteúdo novo
hook: Saindo do forno
hook: Para a próxima pausa
hook: Para quem ainda não viu
hook: Vale conferir
hook: Já pode pôr na lista
engage: Depois <quero|queremos> saber o que [você achou|você achou|vocês acharam].
remark: Depois <quero|queremos> saber o que [você achou|você achou|vocês acharam].
save: Salve para conferir com calma.
share: Mande isso para {audience}.
share: Mande para quem gosta do assunto.`),

  hiring: parseCategory(`
hook: Vem trabalhar <comigo|com a gente>
hook: <Estou|Estamos> contratando
hook: Pode ser a sua chance
hook: O time vai crescer
hook: Procurando trabalho?
engage: Quem tiver interesse pode mandar mensagem.
soft_sell: Quem tiver interesse pode mandar mensagem.
remark: Quem tiver interesse pode mandar mensagem.
save: Salve para lembrar de se candidatar.
share: Mande para quem tem esse perfil.
share: Conhece a pessoa certa? Compartilhe com ela.
tag: vagadeemprego
fallbackTag: vagas`),

  callout: parseCategory(`
hook: Procura-se
hook: Quem topa?
hook: Chamada aberta
hook: <Tenho|Temos> um pedido
hook: <Conto|Contamos> com [você|você|vocês]
engage: Quem topar pode mandar mensagem.
soft_sell: Quem tiver interesse pode mandar mensagem.
remark: É só chamar que a gente combina.
save: Salve para responder depois.
share: Mande para quem toparia.`),

  recruitment: parseCategory(`
hook: <Estou|Estamos> à procura
hook: Quem se habilita?
hook: Quem sabe não é você?
hook: Vale indicar
hook: Tem oportunidade
hook: Conhece alguém?
remark: Quem tiver interesse pode mandar mensagem.
save: Salve para responder depois.
share: Mande para quem tem esse perfil.
fallbackTag: oportunidade`),
};
