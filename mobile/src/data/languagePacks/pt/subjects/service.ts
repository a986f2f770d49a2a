import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const serviceSubjects: SubjectGroup[] = [
  {
    nicheIds: ['parenting'],
    tradeCues: splitList('infantil, creche, bebê*, doula, criança*'),
    subjects: parseSubjects(`
birra
Gente pequena, emoção grande
Qual foi o motivo de birra mais inusitado por aí?
Com apoio, essas horas pesam menos.
Às vezes tudo começa pela cor do copo.
Primeiro vem a calma, depois a explicação.

soneca, hora de dormir, sono do bebê
Missão: hora de dormir
História, música ou as duas?
Quando a noite é tranquila, a casa toda agradece.
A sede aparece bem na hora de apagar a luz.
Repetir os mesmos passos todo dia ajuda a criança a prever o sono.

brinquedo, brincadeira
Brincar é coisa séria
Qual é a brincadeira favorita por aí?
Um tempo brincando junto vale a tarde toda.
Às vezes a caixa ganha do brinquedo.
Com menos brinquedos à vista, a brincadeira costuma durar mais.

desfralde, penico
Cada criança no seu tempo
Como foi, ou como está sendo, essa fase por aí?
Com apoio, essa fase fica mais leve.
Ninguém mais sai de casa sem uma troca de roupa.
Roupa fácil de tirar ajuda a criança a ganhar autonomia.

introdução alimentar, papinha, lancheira
Pequenas mordidas, grandes descobertas
O que faz mais sucesso com as crianças aí?
Com algumas ideias à mão, a rotina pesa menos.
A fruta favorita de ontem é a recusada de hoje.
Vale oferecer o mesmo alimento de novo outro dia, sem pressão.

amamentação, puerpério, pós parto
Quem cuida também precisa de colo
O que você gostaria de ter ouvido nessa fase?
Ninguém precisa atravessar essa fase sem apoio.
As madrugadas são longas, e os meses passam voando.
Pedir uma ajuda específica funciona melhor do que esperar a oferta.
`),
  },
  {
    nicheIds: ['travel'],
    tradeCues: splitList('hotel, pousada, hostel, chalé*, camping, trilha*, passeio*, surf*'),
    subjects: parseSubjects(`
praia, litoral
O mar está chamando
Sombra e água de coco ou o dia todo no mar?
Uns dias de pé na areia mudam o humor.
A areia continua aparecendo semanas depois.
Confira a tábua de marés antes de marcar o passeio.

trilha, cachoeira, trekking
A vista compensa o caminho
O que cansa mais: a ida ou a volta?
No meio do verde, o resto fica pequeno.
“Falta pouco” é a frase mais ouvida do caminho.
Veja a previsão do tempo e avise alguém sobre o trajeto.

bate e volta, chalé, feriadão
Mudar de ares faz bem
Tudo planejado ou no improviso?
Não precisa ir longe para desligar.
Fora de casa, o dia parece mais comprido.
Em viagem curta, um passeio por dia já basta.

voo, mala, bagagem, passagem aérea
A viagem começa antes do embarque
Mala pronta com antecedência ou na véspera?
Marcar a data já é metade da alegria.
Sempre volta uma roupa sem usar.
Leve documentos e uma muda de roupa na bagagem de mão.
`),
  },
  {
    nicheIds: ['books'],
    tradeCues: splitList('autor*, poeta, poesia, editora'),
    subjects: parseSubjects(`
romance, suspense, trilogia
Só mais um capítulo
Qual foi a última história que tirou o seu sono?
Tem história que pede uma tarde livre.
Alguns personagens ficam muito depois do fim.
A primeira página diz mais que a contracapa.

poesia, poema, cordel
Poucas palavras, muito eco
Que verso você sabe de cor?
Um poema cabe em qualquer intervalo.
Às vezes um verso acompanha a semana inteira.
Leia em voz alta para sentir o ritmo.

clube do livro, clube de leitura
Um livro, muitas leituras
Que livro rende horas de conversa?
Terminar um livro é melhor tendo com quem comentar.
Parece que cada pessoa leu um livro diferente.
Leve um trecho marcado para quebrar o gelo.

estante, lista de leitura, próxima leitura, ressaca literária, o que ler
Sempre cabe mais um livro
Que livro você indica de olhos fechados?
A próxima leitura favorita pode estar bem perto.
A pilha de livros cresce mais rápido que o tempo livre.
Um livro curto é um bom jeito de retomar o ritmo.
`),
  },
  {
    nicheIds: ['marketing'],
    tradeCues: splitList('design*, consultor*, freela*, empreend*, negócio*'),
    subjects: parseSubjects(`
redes sociais, reels, calendário de conteúdo, engajamento
Postar com propósito
O que é mais difícil: a ideia ou a constância?
Com um plano, postar deixa de ser urgência.
O post feito em cinco minutos às vezes ganha de todos.
Toda dúvida frequente de cliente é uma ideia de post.

logotipo, branding, identidade visual, marca pessoal
Marca boa se reconhece de longe
Que marca você reconhece só pela cor?
A primeira impressão também se desenha.
O simples chega depois de muito descarte.
Um bom logotipo funciona pequeno e em uma cor só.

tráfego pago, seo, landing page, loja virtual
Clique bom é o que vira conversa
O que faz você fechar uma página na hora?
Quem procura o que você faz precisa conseguir achar.
Por trás de um botão tem mais decisão do que parece.
Teste cada página primeiro no celular.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('contab*, contador*, financ*'),
    subjects: parseSubjects(`
imposto, nota fiscal, mei, declaração
Papelada em dia, cabeça leve
Com antecedência ou no último dia?
Delegar os números libera tempo para o resto.
O comprovante que falta sempre aparece por último.
Arquive os comprovantes todo mês para evitar correria.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('inglês, idioma*, professor*, escola, reforço, cursinho'),
    subjects: parseSubjects(`
inglês, espanhol, conversação, idioma
Idioma se aprende falando
O que trava mais: falar ou entender?
Cada idioma abre conversas novas.
A primeira piada entendida em outra língua ninguém esquece.
Frases inteiras ficam mais na memória que palavras soltas.

enem, vestibular, concurso, matemática
Estudar também se aprende
Você rende mais de manhã ou à noite?
Com método, o esforço rende mais.
O melhor momento é o “ah, agora entendi”.
Resolver questões fixa mais do que reler o resumo.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('dentista, odonto*, ortodont*'),
    subjects: parseSubjects(`
clareamento, aparelho, alinhador, faceta, implante, fio dental
Sorriso também pede cuidado
Fio dental: todo dia ou só na véspera da consulta?
Tudo começa com uma boa conversa e uma avaliação.
A melhor hora da consulta é a do espelho.
Anote suas dúvidas e leve para a próxima consulta.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('psic*, terapeuta'),
    subjects: parseSubjects(`
terapia, psicoterapia
Um tempo para se escutar
O que você sempre quis perguntar sobre terapia?
Não é preciso saber por onde começar.
Cada processo tem o seu tempo.
A primeira conversa também serve para tirar dúvidas.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('nutri*'),
    subjects: parseSubjects(`
plano alimentar, reeducação alimentar, dieta
Comer bem cabe na rotina
Qual refeição é a mais difícil de organizar?
O ponto de partida é a rotina que você já tem.
Não existem duas rotinas iguais, nem dois pratos.
Planejar as compras facilita as escolhas da semana.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('assistência técnica, celular*, informática'),
    subjects: parseSubjects(`
troca de tela, película, bateria, formatação
Vida longa ao seu aparelho
Há quanto tempo você está com o mesmo aparelho?
Antes de comprar outro, vale cuidar do que você já tem.
Todo aparelho chega à bancada com uma história.
Faça backup antes de qualquer reparo.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('festa*, eventos, buffet, cerimonial*, balões'),
    subjects: parseSubjects(`
festa infantil, chá revelação, chá de bebê, arco de balões, mesa do bolo
Tem festa chegando
O que não pode faltar em uma festa?
A sua parte é aproveitar com quem você gosta.
Horas de montagem valem pelo olhar de quem chega.
Fotografe a decoração antes de os convidados chegarem.
`),
  },
];
