import type { Signals } from '../../../../domain/writing/lexicon';
import { splitList } from '../../splitList';

const NOUN_PHRASE = '([a-zà-ÿ-]+(?: [a-zà-ÿ-]+){0,3}?)';
const PHRASE_END =
  '(?=$|[,.!:]| (?:é|são|n?es[st][ea]|n[oa]|em|às|para|pra|por|com|até|hoje|amanhã|já|só|e|que|dia|chegou|disponível|segunda|terça|quarta|quinta|sexta|sábado|domingo)(?![a-zà-ÿ])| (?:[-–\\d]|R\\$))';

export const signals: Signals = {
  intents: {
    somber: splitList(`
      falec*, morreu, morreram, morte d*, sua morte, desaparecid*, desapareceu, sumiu no bairro,
      fugiu de casa, cachorro perdido, gato perdido, gata perdida, anos vamos fechar,
      anos fechamos, nosso último dia, funeral, velório, enterro, sepultamento, luto,
      descanse em paz, descansa em paz, em memória, pêsames, condolências, nossos sentimentos,
      meus sentimentos, com pesar, muito pesar, grande pesar, profundo pesar, imenso pesar,
      nota de pesar, tragédia, trágic*, câncer, quimio*, diagnosticad*, hospital, internad*, uti,
      cirurgia, suicídio, depressão, vítimas, desabrigad*, atingid*, enchente*, deslizamento*,
      incêndio*, pegou fogo, a guerra, acidente, emergência familiar, nos deixou$,
      nos deixou hoje, nos deixou ontem, nos deixou depois, se foi, partiu hoje, partiu ontem,
      virou estrelinha, perdemos noss*, perdemos o noss*, perdemos a noss*, perdi meu pai,
      perdi minha mãe, perdi minha avó, perdi minha vó, perdi meu avô, perdi meu cachorro,
      perdi minha gata, perdi meu bebê, saudade eterna, saudades eternas, muita tristeza,
      coração partido, notícia triste, triste notícia, encerrar as atividades,
      encerrando as atividades, encerramos as atividades, encerrar nossas atividades,
      encerramos nossas atividades, fechar as portas, fechando as portas, fechar de vez,
      fechar definitivamente, decidimos fechar, decidi fechar, assaltad*, assalto, roubad*,
      arrombad*, vandal*, violência`),
    apology: splitList(`
      desculpe, desculpem, ^desculpa, desculpa$, desculpa pel*, desculpa gente, desculpas pel*,
      pedimos desculpa*, peço desculpa*, perdão, sinto muito, sentimos muito, lament*,
      infelizmente, cancelad*, cancelamos, que cancelar, suspens*, adiad*, adiamos, que adiar,
      atraso*, atrasad*, atrasar, atrasou, erro nosso, nosso erro, erro meu, erramos, imprevisto,
      doente, gripe, gripad*, febre, dengue, covid, sem luz, sem energia, sem água,
      falta de energia, falta de luz, queda de energia, fora do ar, problemas técnicos`),
    notice: splitList(`
      fechado, fechada, fechados, fechadas, fechamos às, fechamos mais cedo, fecharemos,
      vamos fechar, não abrimos, não abriremos, abrimos mais tarde, amanhã abrimos às,
      hoje abrimos às, em vez das 1*, não abro, não vamos abrir, não vai abrir, novo horário,
      novos horários, horário de funcionamento, horário especial, horário de feriado,
      mudança de horário, mudança de endereço, reajust*, aumento de preço*, aumento nos preços,
      aumentar os preços, preços vão, novos preços, novos valores, nova tabela, passa a custar,
      vai subir, sobe para, ^por favor, política de, sinal de 1, mediante sinal, mudamos de,
      vamos mudar, de mudança, novo endereço, remarcad*, ^esgotad*, está esgotad*,
      estão esgotad*, esgotadas, esgotados, esgotou, esgotaram, sem estoque, agenda cheia,
      agenda lotada, agenda fechada, não fazemos mais, não aceitamos, não aceito, só pix,
      somente pix, só dinheiro, de férias, férias coletivas, recesso, licença maternidade,
      em reforma, não tem aula, não haverá, não terá, não teremos, não vai ter, não atend*,
      não vou atender, golpe*, perfil falso, conta falsa, hacke*, clonad*, clonaram,
      último dia para, último dia pra, prazo final`),
    setback: splitList(`
      dia difícil, semana difícil, mês difícil, ano difícil, dia puxado, semana puxada, dia ruim,
      semana ruim, mês fraco, movimento fraco, avaliação negativa, avaliação ruim, uma estrela,
      1 estrela, não tá fácil, não está fácil, tá difícil, burnout, exaust*, cansad*,
      sobrecarregad*, minha ansiedade, tenho ansiedade, com ansiedade, crise de ansiedade,
      triste, chatead*, decepc*, frustr*, irritad*, grosseir*, fracass*, desastre, deu errado,
      deu tudo errado, deu ruim, o pior, a pior, horrível, péssim*, prejuízo, calote,
      me machuquei, lesionei, quebrou, quebraram, quebrei, estragou, queimou, queimei, rachou,
      racharam, alagou, vazamento, sumiu, trincou, trincaram, solou, desandou, fugiu, assédio,
      divórcio, rejeit*, reprovad*, chorei, chorando, estressad*, demitid*, perdi, perdemos,
      roubaram, copiaram, pensando em desistir, vontade de desistir, ninguém veio,
      não veio ninguém, ninguém apareceu, não apareceu, não vendi, não vendemos, não aguento,
      reclam*, desanimad*, odeio`),
    tip: splitList(`
      dica, dicas, truque, truques, macete*, 3 formas, 3 maneiras, 3 jeitos, 3 coisas, 3 passos,
      3 motivos, 3 sinais, 3 hábitos, 3 exercícios, 3 ideias, 3 cuidados, erros, lições, mito,
      mitos, ^você sabia, ^sabia que, passo a passo, ^nunca, ^evite, ^pare de, ^use, ^guarde,
      ^coloque, ^adicione, ^regue, ^lave, ^beba, ^congele, ^escove, ^alongue, ^aplique, ^passe,
      ^não use, ^não guarde, ^não regue, ^não lave, ^não deixe, ^não coloque, ^não faça,
      ^não pule, ^se seu, ^se sua, ^se o seu, ^se a sua, você deveria, você não precisa,
      o segredo, ^receita, ^ingredientes, ^como fazer, ^como cuidar, ^como escolher`),
    openTopic: splitList(`
      ^como fazer, ^como cuidar, ^como escolher, ^como começar, ^como preparar, ^como conservar,
      ^como melhorar, ^como organizar, ^como limpar, ^como usar, ^como evitar, ^como saber,
      ^como economizar, ^como manter, ^como conseguir, ^como vender, ^como combinar, ^como regar,
      ^como ensinar, ^como comecei, ^como criar, ^como montar, ^como decorar, ^como dormir,
      ^por que, ^dicas, ^truques, ^ideias para, ^ideias de, ^formas de, ^benefícios d*,
      ^os benefícios, ^vantagens d*, ^a importância d*, ^importância d*, ^diferença entre,
      ^a diferença entre, ^o que fazer, ^o que levar, ^guia, ^a melhor forma de, ^o que aprendi,
      ^erros, ^mitos, ^cuidados com, 3 dicas, 3 truques, 3 formas, 3 maneiras, 3 jeitos,
      3 coisas, 3 passos, 3 motivos, 3 sinais, 3 erros, 3 lições, 3 ideias, 3 hábitos,
      3 exercícios, 3 cuidados, 3 alongamentos, ^top 5`),
    giveaway: splitList(
      'sorteio, sortear, sorteando, rifa, concorra, concorrer, para participar, pra participar',
    ),
    hiring: splitList(`
      contratando, contrata se, vaga de emprego, ^vaga para, ^vaga pra, ^vaga de, vaga aberta,
      trabalhe conosco, currículo, cv, clt, precisa se de, procura se atendente, meio período,
      estagiári*`),
    milestone: splitList(`
      nosso aniversário, aniversário da loja, 1 seguidores, 1k seguidores, 1k de seguidores,
      mil seguidores, 1 inscritos, mil inscritos, já somos 1*, ^somos 1*, completamos,
      completando 1, completa 1, completa um ano, fazemos 1 ano*, hoje faz 1, hoje faz um,
      1 anos de loja, 1 anos de história, ganhamos o, ganhei o, finalista*, premiad*,
      chegamos a 1*, chegamos aos 1*, batemos, me formei, fui aprovad*, primeira maratona,
      primeira meia maratona, recorde pessoal, pegamos as chaves, pedido número 1`),
    introduction: splitList(`
      ^conheçam a, ^conheçam o, ^essa é a, ^esse é o, boas vindas, entrou para o time,
      entrou pro time, entrou pra equipe, nova integrante, novo integrante, ^me apresent*,
      deixa eu me apresentar, ^prazer`),
    wishes: splitList(`
      ^feliz natal, ^feliz ano, ^feliz páscoa, ^feliz dia, ^feliz sexta, ^feliz domingo,
      ^feliz 1, ^boas festas, ^boa semana, ^ótima semana, ^bom fim de semana,
      ^bom final de semana, ^bom feriado, ^bom domingo, ^bom carnaval, ^sextou$, desejamos,
      ^desejo a, ^bom dia$`),
    thanks: splitList(
      '^obrigad*, ^muito obrigad*, ^valeu, gratidão, agradecer, agradecemos, agradeço, muito grat*',
    ),
    offer: splitList(`
      desconto*, % off, 1 off, 1 % em, metade do preço, promo, promoção, promoções, promocional,
      oferta, ofertas, liquidação, queima de estoque, cupom, leve 1 pague, pague 1, compre 1,
      2 por 1, em dobro, happy hour, black friday, preço especial, combo, frete grátis,
      entrega grátis, aula grátis, experimental grátis, experimental gratuita, mês grátis,
      matrícula grátis, avaliação grátis, avaliação gratuita, de brinde, ganha um*, ganhe um*`),
    booking: splitList(`
      horário disponível, horários disponíveis, horário livre, horários livres, horário vago,
      horários vagos, tenho horário*, temos horário*, 1 horários, últimos horários,
      agenda aberta, abri a agenda, abrimos a agenda, ^agenda de, reservas abertas,
      inscrições abertas, matrículas abertas, encomendas abertas, páscoa abertas, natal abertas,
      aceitando encomendas, vagas abertas, vagas disponíveis, últimas vagas, tenho 1 vagas,
      restam 1 vagas, desistência, vagou, mini ensaio*, datas disponíveis, mesas disponíveis`),
    event: splitList(`
      oficina de, workshop, curso, masterclass, webinar, evento, feira de, feira do, feira da,
      na feira, ^feira, feirinha, bazar, festival, estaremos n*, estarei n*, ao vivo, live, dj,
      degustação, festa, arraiá, retiro, exposição, autógrafos, encontro, clube do livro, aula,
      aulão, show, roda de, noite d*, karaokê, sarau, contação, palestra, seminário, torneio,
      campeonato, inauguração, mutirão, trilha`),
    launch: splitList(`
      ^novo, ^nova, ^novos, ^novas, nosso novo, nossa nova, meu novo, minha nova, novidade*,
      lançamos, lançamento, lancei, estreia, já disponível, já está disponível,
      já estão disponíveis, ^chegou, ^chegaram, acabou de chegar, acabaram de chegar, reposição,
      voltou, voltaram, de volta, em breve, vem aí, pré venda, inauguramos, novo cardápio,
      cardápio novo, nova coleção, coleção nova, novo sabor, sabor novo, turma nova, no ar,
      agora temos, agora tem, agora também, agora estamos, agora fazemos, agora aceitamos`),
    product: splitList(`
      à venda, vende se, ^vendo, ^alugo, aluga se, para alugar, em estoque, pronta entrega,
      disponível em, disponível n*, disponíveis n*, vale presente, sob encomenda, por encomenda,
      oferecemos, ofereço, delivery, entregamos, enviamos para, prato do dia, cardápio de hoje,
      cardápio do dia, hoje tem`),
    showcase: splitList(`
      antes e depois, transformação, como ficou, terminei ess*, terminei o, terminei a,
      finalizei, finalizad*, ^vendid*, fiz ess*, fizemos ess*, para uma cliente, pra uma cliente,
      para um cliente, pra um cliente, projeto entregue, último trabalho, 3 semanas de trabalho,
      3 horas de trabalho, 3 dias de trabalho, 3 meses de trabalho, ^resultado`),
    behindTheScenes: splitList(`
      bastidor*, por trás das câmeras, making of, spoiler, em andamento, um dia comigo,
      um dia na, trabalhando em, trabalhando n*, ^preparando, ^embalando, ^testando, ^editando,
      ^montando, ^separando, ^assando, ^fazendo, ^pintando, ^produzindo, dia de produção,
      como é feit*, desde as 4*`),
  },
  idioms: splitList(`
    não perca, não percam, não esqueça, não fique de fora, não deixe de, não vejo a hora,
    não acredito, nunca imaginei, não precisa de experiência, não precisa agendar, cansada de,
    cansado de, pernas cansadas, pele cansada, olhos fechados, bem fechado, pote fechado,
    condomínio fechado, contrato fechado, negócio fechado, pacote fechado, sem luz direta,
    sem luz natural, jardim suspenso, horta suspensa, me perdi, nos perdemos, perto do hospital,
    frente ao hospital, colônia de férias, curso de férias, virou febre`),
  pastMarkers: splitList(`
    ontem, semana passada, sábado passado, domingo passado, ano passado, mês passado, outro dia,
    foi, foram, era, estava, tava, tinha, estive, tive, tivemos, fui, fomos, veio, vieram, fiz,
    fizemos, fez, conseguiu, acabei, disse, falou, perguntou, pediu, me contou, mandou, entrou,
    encontrei, conheci, testei, comecei, aprendi, decidi, descobri, larguei, percebi, há 1 anos,
    há 1 meses, anos atrás, tbt`),
  titleCount: /^(?:(?:meus|minhas|noss[oa]s|[oa]s) )?(?:top )?\d+ /i,
  themes: {
    contact: splitList(
      'dm, direct, mensagem, inbox, privado, chama, chame, liga, ligue, whatsapp, email, e mail, link, bio, agende, reservas, pedidos pelo, encomendas pelo, peça pelo, inscrições, site, currículo, http*, www',
    ),
    comment: splitList('coment*, me conta, me contem, conta aqui, conta pra, vote, votem'),
    thanks: splitList('obrigad*, gratidão, agradec*, valeu'),
    apology: splitList('desculp*, perdão, sinto muito, sentimos muito, lament*'),
  },
  currencyWords: splitList(
    '1 reais, 1 real, mil reais, 1 conto, 1 contos, 1 pila, 1 dólares, 1 euro*, 1 brl',
  ),
  topicPatterns: [
    new RegExp(`^(?:noss[oa]s? |meus? |minhas? |[oa] )?nov[oa]s? ${NOUN_PHRASE}${PHRASE_END}`, 'i'),
    new RegExp(
      `(?:desconto|off) (?:em|n[oa]s?) (?:tod[oa]s? )?(?:[oa]s? )?(?!loja|site|compra|pix|tudo|primeir)${NOUN_PHRASE}${PHRASE_END}`,
      'i',
    ),
    new RegExp(
      `^((?:oficina|workshop|curso|aula|aulão|degustação|retiro|noite|feira|clube) d[eoa] [a-zà-ÿ]+(?: [a-zà-ÿ]+){0,2}?)${PHRASE_END}`,
      'i',
    ),
  ],
  trendModifiers: splitList(`
    receita, receitas, ideias, dicas, fácil, simples, melhor, melhores, rápido, saudável,
    caseiro, caseira, casa, iniciantes, perto de mim, rotina, tendência, tendências, inspiração,
    desafio, dia, semana, nacional, mundial, internacional, cuidados, guia, plano, vida,
    primavera, verão, outono, inverno`),
  ambiguousNicheTerms: splitList(
    'arte, artista, artesanal, livro, leitura, comida, cozinha, boutique, jardim, cabelo, gato, cachorro, desenho, beleza, plantas, salão, ateliê, estúdio, casa, academia',
  ),
};
