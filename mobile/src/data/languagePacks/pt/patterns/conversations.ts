import { parseCategory } from '../../parseCategory';

export const conversationPatterns = {
  reflection: parseCategory(`
hook: <Andei|Andamos> pensando nisso
hook: Uma conversa de coração aberto
hook: Pensando em voz alta
hook: Um momento de sinceridade
hook: Nem sempre a gente fala sobre isso
engage: Mais alguém se identifica?
engage: Faz sentido por aí também?
remark: Talvez mais alguém se sinta assim.
save: Salve para reler quando precisar.
share: Mande para quem precisa ler isso.`),

  opinion: parseCategory(`
hook: Alguém precisava dizer
hook: <Vou|Vamos> falar o que <penso|pensamos>
hook: <Minha|Nossa> opinião, sem rodeios
hook: Precisamos falar sobre isso
hook: Nem todo mundo vai concordar
engage: [Concorda ou discorda|Concorda ou discorda|Concordam ou discordam]?
engage: Mais alguém pensa assim?
remark: É nisso que <eu acredito|a gente acredita>.
save: Se você concorda, salve este post.
share: Se você concorda, compartilhe.`),

  review: parseCategory(`
hook: <Minha|Nossa> opinião sincera
hook: <Vim|Viemos> contar o que <achei|achamos>
hook: Saiu o veredito
hook: Para quem tinha curiosidade
hook: Uma resenha rapidinha
engage: Quem já conhece? O que achou?
remark: Essa foi a <minha|nossa> experiência.
save: Salve para a hora de escolher.
share: Mande para quem estava na dúvida.`),

  tip: parseCategory(`
hook: Anota essa dica
hook: Uma dica que vale guardar
hook: Vale experimentar
hook: Pequenos ajustes, grande diferença
hook: O segredo está nos detalhes
hook: Para colocar em prática
hook: Dica de ouro
engage: Quem já faz assim?
engage: O que [você acrescentaria|você acrescentaria|vocês acrescentariam]?
soft_sell: Se precisar de ajuda, é só mandar mensagem.
remark: Na prática, isso faz diferença.
remark: Vale lembrar na próxima vez.
save: Salve para quando precisar.
save: Salve a dica para não esquecer.
share: Mande para quem precisa dessa dica.`),

  fact: parseCategory(`
hook: [Você sabia|Você sabia|Vocês sabiam]?
hook: Pouca gente sabe
hook: Vale a pena entender
hook: Para quem sempre teve essa dúvida
hook: Sem mistério
hook: ~Explicando rapidinho
engage: Quem já sabia dessa?
remark: É o tipo de coisa que vale saber.
save: Salve para consultar depois.
share: Mande para quem ainda não sabe.`),

  recipe: parseCategory(`
hook: Anota essa receita
hook: Para fazer em casa
hook: Essa vai para o caderno de receitas
hook: Olha como se faz
hook: Vamos para a cozinha?
hook: Essa receita vale o teste
engage: Quem vai testar?
remark: Depois <quero|queremos> saber como ficou.
save: Salve a receita para fazer depois.
share: Mande para quem vai querer provar.`),

  warning: parseCategory(`
hook: Vale ficar de olho
hook: Isso merece atenção
hook: Melhor saber agora
hook: Um cuidado que faz diferença
hook: Isso costuma passar batido
hook: Não custa lembrar
remark: Um pouco de atenção faz diferença.
save: [Salve|Salve|Salvem o post] para não esquecer.
share: [Compartilhe|Compartilhe|Compartilhem] com quem precisa saber.`),

  caseStudy: parseCategory(`
hook: Olha o que deu resultado
hook: Um caso real
hook: O que uma mudança é capaz de fazer
hook: Na prática, foi assim
hook: O resultado fala por si
hook: Um exemplo do que funciona
engage: Quem já tentou algo parecido?
soft_sell: Para conversar sobre o seu caso, é só mandar mensagem.
remark: Às vezes, uma mudança faz toda a diferença.
save: Salve para lembrar desse exemplo.
share: Mande para quem pode usar essa ideia.`),

  poll: parseCategory(`
hook: Hora de votar
hook: Enquete rápida
hook: <Quero|Queremos> saber a [sua opinião|sua opinião|opinião de vocês]
hook: A votação está aberta
hook: Vamos decidir no voto?
hook: Vamos ver o que a maioria acha
engage: [Deixe seu voto|Deixe seu voto|Votem aqui] nos comentários.
remark: [Deixe seu voto|Deixe seu voto|Votem aqui] nos comentários.
remark: Todo voto conta.
save: [Salve|Salve|Salvem o post] para acompanhar a votação.
share: [Compartilhe|Compartilhe|Compartilhem] para mais gente votar.`),

  adviceRequest: parseCategory(`
hook: <Preciso|Precisamos> de uma ajudinha
hook: Alguém <me dá uma luz|dá uma luz para a gente>?
hook: <Aceito|Aceitamos> sugestões
hook: Alguém por aqui deve saber
hook: Agora quem pede dica <sou eu|é a gente>
engage: Toda sugestão é bem-vinda nos comentários.
remark: Toda sugestão é bem-vinda.
save: [Salve|Salve|Salvem o post] para ver as respostas depois.
share: [Compartilhe|Compartilhe|Compartilhem] com quem pode ajudar.`),

  question: parseCategory(`
hook: Bateu uma curiosidade
hook: <Quero|Queremos> saber de [você|você|vocês]
hook: Uma pergunta para puxar conversa
hook: ~Vale responder com sinceridade
engage: [Conte|Conte|Contem] aqui nos comentários.
remark: [Conte|Conte|Contem] aqui nos comentários.
remark: <Vou|Vamos> adorar saber.
save: [Salve|Salve|Salvem o post] para ver as respostas depois.
share: [Compartilhe|Compartilhe|Compartilhem] para render conversa.`),

  quiz: parseCategory(`
hook: Vamos ver quem acerta
hook: Hora do desafio
hook: Quem arrisca um palpite?
hook: Será que alguém adivinha?
hook: ~Não vale colar
engage: [Deixe seu palpite|Deixe seu palpite|Deixem os palpites] nos comentários.
remark: [Deixe seu palpite|Deixe seu palpite|Deixem os palpites] nos comentários.
remark: Vale chutar.
save: [Salve|Salve|Salvem o post] para conferir depois.
share: [Compartilhe e desafie|Compartilhe e desafie|Compartilhem e desafiem] alguém.`),

  openTopic: parseCategory(`
hook: Vamos falar sobre isso?
hook: Esse assunto rende
hook: Alguma dúvida?
hook: Vamos conversar?
hook: Pode perguntar à vontade
hook: Quem já parou para pensar nisso?
hook: O assunto da vez
hook: Vamos trocar uma ideia?
hook: Bateu a curiosidade?
hook: A conversa está aberta
hook: Hora de tirar dúvidas
hook: Esse tema interessa por aí?
remark: Qual é a sua maior dúvida sobre isso? Deixe nos comentários que <eu respondo|a gente responde>.
remark: Mande sua dúvida sobre o assunto que <eu respondo|a gente responde>.
save: Salve para acompanhar a conversa.
share: Mande para quem gosta do assunto.`),

  topic: parseCategory(`
hook: Isso merecia um post
hook: O destaque da vez
engage: O que vem à sua cabeça? Conte nos comentários.
soft_sell: Para saber mais, é só mandar mensagem.
teach: Tem alguma dúvida sobre isso? Deixe nos comentários que <eu respondo|a gente responde>.
remark: Tem assunto que merece um post só para ele.
save: Salve para rever depois.
share: Lembrou de alguém? Compartilhe.`),

  thought: parseCategory(`
hook: Falando com sinceridade
hook: <Andei|Andamos> pensando nisso
hook: <Meu|Nosso> ponto de vista
hook: Uma conversa franca
hook: <Eu|A gente> precisava falar disso
hook: Sem rodeios
hook: Vamos conversar sobre isso?
hook: Isso ficou na <minha|nossa> cabeça
hook: Para falar a verdade
hook: Tem coisa que merece ser dita
hook: Sem filtro nenhum
hook: Do jeito que <eu vejo|a gente vê>
engage: O que [você acha|você acha|vocês acham]?
remark: Pelo menos é assim que <eu vejo|a gente vê>.
save: Se fez sentido, salve para reler.
share: Se fez sentido, compartilhe.`),

  advice: parseCategory(`
hook: Fica a dica
hook: É bom saber
hook: Coisas que a prática ensina
hook: Um detalhe que faz diferença
hook: Essa vale anotar
hook: Direto ao ponto
hook: Não custa lembrar
hook: Sem complicação
hook: Para quem ainda não sabia
hook: Para não ficar na dúvida
hook: Na prática é assim
hook: Saber disso ajuda muito
engage: O que [você acha|você acha|vocês acham]?
remark: Qualquer dúvida, é só perguntar.
save: [Salve|Salve|Salvem o post] para rever depois.
share: Mande para quem se interessa pelo assunto.`),

  request: parseCategory(`
hook: Pergunta rápida
hook: <Quero|Queremos> ouvir [você|você|vocês]
hook: Agora é com [você|você|vocês]
hook: <Tenho|Temos> uma pergunta
hook: Vamos trocar uma ideia?
hook: Quem responde primeiro?
hook: A pergunta da vez
hook: A conversa está aberta
hook: Ficou uma dúvida por aqui
hook: <Posso|Podemos> fazer uma pergunta?
hook: Jogando a pergunta na roda
hook: Toda resposta é bem-vinda
engage: [Conte|Conte|Contem] aqui nos comentários.
remark: [Conte|Conte|Contem] aqui nos comentários.
remark: <Vou|Vamos> adorar saber.
save: [Salve|Salve|Salvem o post] para ver as respostas depois.
share: [Compartilhe|Compartilhe|Compartilhem] para mais gente responder.`),

  everyday: parseCategory(`
hook: Cá entre nós
hook: Direto do <meu|nosso> dia a dia
hook: O assunto da vez
hook: Enquanto isso, por aqui
hook: Esse assunto rende
hook: Da <minha|nossa> rotina para o feed
hook: Direto ao ponto
hook: Vamos trocar uma ideia?
hook: Um pouquinho do <meu|nosso> mundo
hook: Para quem acompanha por aqui
hook: Antes que <eu|a gente> esqueça
hook: Uma pausa rápida no feed
engage: O que [você acha|você acha|vocês acham]?
remark: <Eu|A gente> queria dividir isso com [você|você|vocês].
save: [Salve|Salve|Salvem o post] para rever depois.
share: [Lembrou de alguém? Compartilhe|Lembrou de alguém? Compartilhe|Lembraram de alguém? Compartilhem].`),

  any: parseCategory(`
hook: <Quero|Queremos> dividir isso com [você|você|vocês]
hook: <Preciso|Precisamos> contar uma coisa
hook: Para quem <me|nos> acompanha
hook: <Tenho|Temos> algo para contar
hook: <Faço|Fazemos> questão de contar
hook: Um pouco do que acontece por aqui
hook: <De mim|Da gente> para [você|você|vocês]
hook: Em poucas palavras
hook: <Vim|Viemos> contar uma coisa
hook: Para quem está sempre por perto
hook: Para quem ainda não soube
hook: Falando abertamente
remark: É bom ter [você|você|vocês] por perto.
share: [Compartilhe|Compartilhe|Compartilhem] com quem gostaria de saber.
share: [Pode|Pode|Podem] compartilhar.`),
};
