import { parseCategory } from '../../parseCategory';

export const promotionPatterns = {
  offer: parseCategory(`
hook: Olha só essa oportunidade
hook: Notícia boa para o bolso
hook: Essa vale a pena aproveitar
hook: Quem não gosta de uma vantagem?
hook: Tem condição especial por aqui
hook: <Preparei|Preparamos> um agrado
hook: ~Era a desculpa que faltava
engage: Quem vai aproveitar?
engage: Quem se animou?
soft_sell: Para quem já estava de olho, a hora é boa.
soft_sell: Qualquer dúvida, é só mandar mensagem.
teach: Ficou alguma dúvida? É só perguntar nos comentários.
remark: Para quem já estava de olho, a hora é boa.
save: Salve para lembrar de aproveitar.
share: Mande para quem vai querer aproveitar.
share: Compartilhe com quem adora uma promoção.
tag: promocao`),

  launch: parseCategory(`
hook: Tem novidade por aqui
hook: <Eu|A gente> não via a hora de contar
hook: Agora é oficial
hook: Quem aí gosta de novidade?
hook: Novidade em primeira mão
hook: Já <posso|podemos> contar a novidade
hook: Olha só a novidade
engage: [Gostou|Gostou|Gostaram] da novidade?
engage: Quem se animou?
soft_sell: Para saber mais, é só mandar mensagem.
story: Que alegria poder contar isso.
teach: Ficou alguma dúvida? É só perguntar nos comentários.
remark: Que alegria poder contar essa novidade.
save: Salve para não esquecer.
share: Mande para quem vai gostar da novidade.
share: Compartilhe e ajude a espalhar a novidade.`),

  restock: parseCategory(`
hook: Acabou a espera
hook: Notícia boa para quem estava esperando
hook: Quem estava com saudade?
hook: Adivinha o que voltou?
hook: Já dá para matar a saudade
hook: ~Olha só o que tem de novo por aqui
engage: Quem estava esperando?
engage: Quem vai querer?
soft_sell: Para quem ficou na vontade, a chance é agora.
story: Como é bom dar essa notícia.
remark: Para quem ficou na vontade, a chance é agora.
remark: Como é bom dar essa notícia.
save: Salve para não esquecer.
share: Mande para quem vai gostar de saber.
share: Compartilhe a boa notícia.`),

  lastChance: parseCategory(`
hook: Ainda dá tempo
hook: Melhor não deixar para depois
hook: Para ninguém ficar de fora
hook: Passando para lembrar
hook: Chegou a hora de decidir
hook: ~Depois não vale dizer que não sabia
soft_sell: Para garantir, é só mandar mensagem.
remark: Para quem estava pensando, a hora é agora.
save: Salve para não deixar passar.
share: Mande para quem não pode perder.
share: Compartilhe com quem deixa tudo para a última hora.`),

  product: parseCategory(`
hook: Fica a sugestão
hook: Olha só o que tem por aqui
hook: Vale conhecer
hook: Para quem estava procurando
hook: Pode ser justo o que faltava
hook: Uma boa pedida
engage: Quem se interessou?
engage: Quem vai querer?
soft_sell: Para saber mais, é só mandar mensagem.
soft_sell: Qualquer dúvida, é só mandar mensagem.
remark: Qualquer dúvida, é só chamar.
save: Salve para não esquecer.
share: Mande para quem vai se interessar.`),

  listing: parseCategory(`
hook: Que tal um endereço novo?
hook: A busca pode terminar aqui
hook: Esse lugar merece uma visita
hook: Para quem procura o lugar certo
hook: Já dá para se imaginar aqui?
hook: Olha só este imóvel
hook: Mais um para a lista de visitas
hook: O próximo endereço pode ser este
engage: Quem já se imaginou aqui?
soft_sell: Para saber mais ou marcar uma visita, é só mandar mensagem.
remark: Para saber mais, é só mandar mensagem.
save: Salve para ver com calma depois.
share: Mande para quem está procurando.`),

  booking: parseCategory(`
hook: Vamos deixar reservado?
hook: Tem espaço na agenda
hook: Boa hora para garantir um lugar
hook: Para quem estava esperando vaga
hook: Que tal já deixar marcado?
hook: Era o sinal que faltava para marcar
hook: Já dá para se programar
engage: Quem vai querer?
soft_sell: Para reservar, é só mandar mensagem.
soft_sell: É só mandar mensagem que a gente combina.
remark: Para reservar, é só mandar mensagem.
remark: Vai ser um prazer atender [você|você|vocês].
save: Salve para lembrar de reservar.
share: Mande para quem estava esperando vaga.
share: Compartilhe com quem pode se interessar.`),

  course: parseCategory(`
hook: Que tal experimentar algo novo?
hook: Para quem sempre teve vontade
hook: Era o empurrãozinho que faltava
hook: Vale abrir espaço na agenda
hook: Vem fazer parte dessa turma
engage: Quem topa?
engage: Quem se animou?
soft_sell: Para participar, é só mandar mensagem.
soft_sell: Qualquer dúvida, é só mandar mensagem.
story: Vai ser muito bom ter [você|você|vocês] na turma.
remark: Vai ser muito bom ter [você|você|vocês] na turma.
save: Salve para ter os detalhes à mão.
share: Mande para quem ia adorar participar.`),

  event: parseCategory(`
hook: Temos um encontro marcado
hook: Tem programa bom chegando
hook: Já pode anotar na agenda
hook: Que tal um programa diferente?
hook: O convite está feito
engage: Quem vem?
soft_sell: <Espero|Esperamos> por [você|você|vocês].
story: Não <vejo|vemos> a hora.
remark: Vai ser muito bom ter [você|você|vocês] por perto.
save: Salve para não esquecer a data.
share: Mande para quem não pode perder.
share: Compartilhe e já combine a companhia.`),

  giveaway: parseCategory(`
hook: Tem sorteio por aqui
hook: Que tal tentar a sorte?
hook: Quem aí está com sorte?
hook: Alguém vai sair ganhando
hook: Quem gosta de ganhar presente?
hook: ~Vai que a sorte ajuda
engage: Quem vai participar?
soft_sell: Boa sorte para todo mundo.
remark: Boa sorte para todo mundo.
save: Salve para lembrar de participar.
share: Mande para quem ia adorar ganhar.`),

  invitation: parseCategory(`
hook: Fica o convite
hook: Vem <comigo|com a gente>?
hook: Já pode anotar na agenda
hook: Tem coisa boa vindo aí
hook: <Tenho|Temos> um convite para fazer
hook: Vamos nessa?
engage: Quem topa?
soft_sell: <Espero|Esperamos> por [você|você|vocês].
remark: O convite está feito.
save: Salve para ter os detalhes à mão.
share: Mande para quem ia gostar de participar.`),

  goods: parseCategory(`
hook: Olha só o que tem por aqui
hook: Vale a pena conferir
hook: Fica a sugestão
hook: Já pode pôr na lista
engage: Quem vai querer?
soft_sell: Qualquer dúvida, é só mandar mensagem.
remark: Qualquer dúvida, é só chamar.
save: Salve para não esquecer.
share: Mande para quem vai gostar.`),

  promotion: parseCategory(`
hook: Vale a pena conferir
hook: Tem coisa boa por aqui
hook: Olha só que boa pedida
hook: Para quem ainda não viu
hook: Vale ficar de olho
hook: [Você vai|Você vai|Vocês vão] gostar de saber
hook: Passando com uma notícia boa
hook: Já [ficou|ficou|ficaram] sabendo?
hook: Essa é para [você|você|vocês]
hook: Um minutinho, que vale a pena
hook: Para não deixar passar
hook: Olha o que <eu tenho|a gente tem> para [você|você|vocês]
engage: Quem se interessou?
soft_sell: Qualquer dúvida, é só mandar mensagem.
remark: Qualquer dúvida, é só chamar.
save: Salve para ter os detalhes à mão.
share: Mande para quem pode se interessar.`),

  newContent: parseCategory(`
hook: Tem conteúdo novo por aqui
hook: Vale separar uns minutinhos
hook: Para a próxima pausa do dia
hook: Acabou de sair
hook: Para quem ainda não conferiu
hook: Olha o que <eu preparei|a gente preparou>
hook: Tem assunto novo no ar
hook: Esse deu gosto de fazer
hook: Já pode pôr na lista
hook: Vale a pena conferir
hook: <Fiz|Fizemos> pensando em [você|você|vocês]
hook: Para conferir com calma
engage: Depois <quero|queremos> saber o que [você achou|você achou|vocês acharam].
remark: <Espero|Esperamos> que [você goste|você goste|vocês gostem].
save: Salve para conferir com calma.
share: Mande para quem gosta do assunto.`),

  hiring: parseCategory(`
hook: Vem trabalhar <comigo|com a gente>
hook: <Estou|Estamos> contratando
hook: Tem oportunidade de trabalho por aqui
hook: O time vai ganhar reforço
hook: Quem está procurando trabalho?
hook: O próximo trabalho pode estar aqui
engage: Quem tiver interesse pode mandar mensagem.
soft_sell: Quem tiver interesse pode mandar mensagem.
remark: Quem tiver interesse pode mandar mensagem.
remark: Vai ser um prazer conhecer você.
save: Salve para lembrar de se candidatar.
share: Mande para quem tem esse perfil.
share: Conhece a pessoa certa? Compartilhe com ela.
tag: vagadeemprego`),

  callout: parseCategory(`
hook: Será que tem alguém por aí?
hook: <Tenho|Temos> um pedido para fazer
hook: Quem topa?
hook: <Conto|Contamos> com [você|você|vocês] nessa
engage: Quem topar pode mandar mensagem.
soft_sell: Quem tiver interesse pode mandar mensagem.
remark: É só chamar que a gente combina.
save: Salve para não esquecer.
share: Lembrou de alguém? Compartilhe.`),

  recruitment: parseCategory(`
hook: <Estou|Estamos> à procura
hook: Será que tem alguém por aí?
hook: Quem sabe não é você?
hook: Toda indicação é bem-vinda
hook: Alguém vem à cabeça?
hook: A busca começou
hook: Tem oportunidade por aqui
hook: Alguém se interessa?
hook: Ajuda a espalhar?
hook: A pessoa certa pode estar lendo isto
hook: Vamos conversar?
hook: Quem se habilita?
remark: Quem tiver interesse pode mandar mensagem.
save: Salve para não esquecer.
share: Lembrou de alguém? Compartilhe.`),
};
