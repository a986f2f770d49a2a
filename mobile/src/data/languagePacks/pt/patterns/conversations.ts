import { parseCategory } from '../../parseCategory';

export const conversationPatterns = {
  reflection: parseCategory(`
hook: Pensando em voz alta
hook: <Andei|Andamos> pensando
hook: De coração aberto
hook: Cá entre nós
hook: Para ler sem pressa
engage: Mais alguém se identifica?
engage: Faz sentido por aí também?
remark: Mais alguém se sente assim?
save: Salve para reler quando precisar.
share: Mande para quem precisa ler isso.
fallbackTag: reflexao`),

  opinion: parseCategory(`
hook: Opinião sincera
hook: Verdade seja dita
hook: Sem rodeios
hook: Pode discordar
hook: Alguém precisava dizer
engage: [Concorda ou discorda|Concorda ou discorda|Concordam ou discordam]?
engage: Mais alguém pensa assim?
remark: [Concorda ou discorda|Concorda ou discorda|Concordam ou discordam]?
save: Salve para acompanhar o debate.
share: Mande para quem vai ter opinião sobre isso.
fallbackTag: opiniao`),

  review: parseCategory(`
hook: <Minha|Nossa> opinião sincera
hook: Saiu o veredito
hook: Sem enrolação
hook: O que <eu achei|a gente achou>
hook: Para quem tinha curiosidade
engage: Quem já conhece? O que achou?
remark: Quem já conhece? O que achou?
save: Salve para a hora de escolher.
share: Mande para quem estava na dúvida.
fallbackTag: resenha`),

  tip: parseCategory(`
hook: Anota essa
hook: Isso faz diferença
hook: Dica de ouro
hook: Vai por <mim|nós>
hook: Vale testar
engage: Quem já faz assim?
engage: O que [você acrescentaria|você acrescentaria|vocês acrescentariam]?
soft_sell: Se precisar de ajuda, é só mandar mensagem.
remark: Quem já faz assim?
save: Salve para quando precisar.
save: Salve para lembrar na hora certa.
share: Mande essa dica para {audience}.
share: Mande para quem vai agradecer a dica.`),

  fact: parseCategory(`
hook: [Você sabia|Você sabia|Vocês sabiam]?
hook: Vale a pena saber
hook: Nem todo mundo sabe
hook: Guarda essa
hook: Para não restar dúvida
engage: Essa é novidade por aí?
remark: Essa é novidade por aí?
save: Salve para quando bater a dúvida.
share: Mande isso para {audience}.
share: Mande para quem adora aprender.
fallbackTag: curiosidades`),

  recipe: parseCategory(`
hook: Bora para a cozinha?
hook: Para fazer em casa
hook: Já separa o avental
hook: Direto da cozinha
hook: Essa vai para o caderninho
engage: Quem vai testar?
remark: Quem fizer, conta como ficou.
save: Salve a receita para fazer depois.
share: Mande essa receita para {audience}.
share: Mande para quem vai querer provar.
fallbackTag: receitas`),

  warning: parseCategory(`
hook: Atenção
hook: Fica o alerta
hook: Olho vivo
hook: Muito cuidado
hook: Não custa lembrar
remark: Melhor prevenir do que remediar.
save: [Salve|Salve|Salvem o post] para não esquecer.
share: [Compartilhe|Compartilhe|Compartilhem] com quem precisa saber.
fallbackTag: alerta`),

  caseStudy: parseCategory(`
hook: Caso real
hook: Olha o resultado
hook: Na prática
hook: Deu certo
hook: Para servir de exemplo
engage: Quem já tentou algo parecido?
soft_sell: Para conversar sobre o seu caso, é só mandar mensagem.
remark: Quem já tentou algo parecido?
save: Salve para lembrar desse exemplo.
share: Mande esse exemplo para {audience}.
share: Mande para quem pode usar essa ideia.`),

  poll: parseCategory(`
hook: Hora de escolher
hook: Ajuda a decidir?
hook: Agora é com [você|você|vocês]
hook: Vamos tirar a dúvida?
hook: Tira-teima
engage: [Deixe seu voto|Deixe seu voto|Votem aqui] nos comentários.
remark: [Deixe seu voto|Deixe seu voto|Votem aqui] nos comentários.
save: [Salve|Salve|Salvem o post] para acompanhar a votação.
share: Mande essa enquete para {audience}.
share: Mande para alguém e veja se concorda.
fallbackTag: enquete`),

  adviceRequest: parseCategory(`
hook: <Preciso|Precisamos> de uma luz
hook: <Aceito|Aceitamos> sugestões
hook: Uma ajudinha aqui
hook: Pergunta para quem entende
hook: Agora quem pede dica <sou eu|é a gente>
engage: Toda sugestão é bem-vinda nos comentários.
remark: Quem souber, conta nos comentários.
remark: Toda sugestão é bem-vinda.
save: [Salve|Salve|Salvem o post] para acompanhar a conversa.
share: Mande isso para {audience}.
share: Mande para quem entende do assunto.`),

  question: parseCategory(`
hook: Bateu a curiosidade
hook: <Preciso|Precisamos> saber
hook: Fala a verdade
hook: Jogando na roda
hook: Agora é com [você|você|vocês]
engage: <Vou|Vamos> adorar ler as respostas.
remark: <Vou|Vamos> adorar ler as respostas.
save: [Salve|Salve|Salvem o post] para acompanhar a conversa.
share: Mande essa pergunta para {audience}.
share: Mande para alguém e compare as respostas.`),

  quiz: parseCategory(`
hook: Hora do desafio
hook: Quem acerta?
hook: Agora <eu quero|a gente quer> ver
hook: Quem arrisca um palpite?
hook: Não vale colar
engage: <Quero|Queremos> ver as respostas nos comentários.
remark: <Quero|Queremos> ver as respostas nos comentários.
save: [Salve|Salve|Salvem o post] para conferir depois.
share: Mande essa para {audience}.
share: Mande para alguém e compare as respostas.
fallbackTag: quiz`),

  openTopic: parseCategory(`
hook: Vamos falar sobre isso?
hook: Esse assunto rende
hook: Tire suas dúvidas
hook: Vamos trocar uma ideia?
hook: Pode perguntar
hook: Quem já parou para pensar?
hook: Bateu a curiosidade?
remark: Qual é a sua maior dúvida sobre isso? Deixe nos comentários que <eu respondo|a gente responde>.
remark: Qual é a sua experiência? Conte nos comentários.
save: Salve para acompanhar a conversa.
share: Mande isso para {audience}.
share: Mande para quem gosta do assunto.`),

  topic: parseCategory(`
hook: Em destaque
hook: O assunto de hoje
engage: Qual é a sua história com isso? Conte nos comentários.
soft_sell: Se interessou? É só chamar.
teach: Tem alguma dúvida sobre isso? Deixe nos comentários que <eu respondo|a gente responde>.
remark: Quem mais se interessa por isso?
save: Salve para voltar ao assunto.
share: Mande isso para {audience}.
share: Mande para quem gosta do assunto.`),

  thought: parseCategory(`
hook: Sinceramente
hook: Cá entre nós
hook: <Andei|Andamos> pensando
hook: Papo reto
hook: Para falar a verdade
hook: Sem filtro
hook: Do jeito que <eu vejo|a gente vê>
hook: Para pensar
engage: O que [você acha|você acha|vocês acham]?
remark: E [você, o que acha|você, o que acha|vocês, o que acham]?
save: Salve para reler com calma.
share: Mande para quem vai se identificar.
fallbackTag: pensamentos`),

  advice: parseCategory(`
hook: Isso faz diferença
hook: Fica a dica
hook: Vale anotar
hook: Direto ao ponto
hook: Não custa lembrar
hook: Sem mistério
hook: Para não esquecer
hook: Na prática
engage: Quem já sabia dessa?
remark: Ficou alguma dúvida? É só perguntar.
save: [Salve|Salve|Salvem o post] para quando precisar.
share: Mande isso para {audience}.
share: Mande para quem vai agradecer a dica.
fallbackTag: dicas
fallbackTag: ficaadica
fallbackTag: dicadodia`),

  request: parseCategory(`
hook: <Conto|Contamos> com [você|você|vocês]
hook: Vamos trocar uma ideia?
hook: Agora é com [você|você|vocês]
hook: Chega mais
hook: <Quero|Queremos> opiniões
hook: Jogando na roda
hook: Quem responde primeiro?
hook: Vem para a conversa
engage: <Vou|Vamos> ficar de olho nos comentários.
remark: <Vou|Vamos> ficar de olho nos comentários.
save: [Salve|Salve|Salvem o post] para acompanhar a conversa.
share: Mande isso para {audience}.
share: Mande para quem vai ter a resposta.
fallbackTag: perguntadodia`),

  everyday: parseCategory(`
hook: Deixa <eu|a gente> contar
hook: Cá entre nós
hook: Enquanto isso, por aqui
hook: Gente, olha isso
hook: Antes que <eu|a gente> esqueça
hook: Chega mais
hook: Vale o registro
hook: Tem um minutinho?
hook: <Tinha|Tínhamos> que postar
hook: Papo do dia
hook: Pausa no feed
hook: Vem cá
engage: O que [você acha|você acha|vocês acham]?
remark: E [você, o que acha|você, o que acha|vocês, o que acham]?
save: [Salve|Salve|Salvem o post] para não perder de vista.
share: Mande isso para {audience}.
share: Mande para quem vai gostar de ver.`),

  any: parseCategory(`
hook: Deixa <eu|a gente> contar
hook: <Preciso|Precisamos> contar
hook: Cá entre nós
hook: Olha isso, gente
hook: <Vim|Viemos> dividir com [você|você|vocês]
hook: Vem cá
hook: Passando para contar
hook: Pois é, gente
hook: Vale o registro
hook: Chega mais
hook: Tem um minutinho?
hook: Então, gente
remark: E por aí, como andam as coisas?
share: Lembrou de alguém? Mande este post.`),
};
