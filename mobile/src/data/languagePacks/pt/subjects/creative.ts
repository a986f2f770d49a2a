import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const creativeSubjects: SubjectGroup[] = [
  {
    nicheIds: ['handmade', 'art', 'interior'],
    tradeCues: splitList(
      'ceramic*, vela*, sabo*, joia*, joalh*, semijoia*, biju*, marcen*, madeira, costur*, papelaria, presente*',
    ),
    subjects: parseSubjects(`
cerâmica, argila, barro
O barro tem a última palavra
Você tem uma caneca que mais ninguém pode usar?
Uma peça feita à mão muda os gestos de todo dia.
Abrir o forno é sempre uma surpresa.
Evite choque térmico, que é o que mais trinca a cerâmica.

vela
Uma chama muda o clima
Que cheiro lembra a sua casa?
É o jeito mais rápido de deixar um canto aconchegante.
Um aroma traz de volta um lugar inteiro.
Apare o pavio antes de acender, para a chama ficar limpa.

sabonete
Um pequeno luxo de todo dia
Cítrico, floral ou amadeirado?
É um presente fácil, se você conseguir desapegar.
Dia de produção dá para sentir da porta.
Use uma saboneteira que escorra e ele dura muito mais.

brinco, colar, pulseira, anel, anéis, pingente, semijoia
O detalhe que fecha o look
Dourado, prateado ou os dois?
Cabe em uma caixinha e fica na memória por anos.
As menores peças guardam as maiores lembranças.
Coloque por último, depois do perfume e do hidratante.

crochê, tricô, amigurumi, bordado
Feito ponto a ponto
Um projeto por vez ou cinco ao mesmo tempo?
Dá para sentir as horas de trabalho no toque.
O “só mais um ponto” sempre vira mais uma hora.
Compre toda a linha de uma vez, porque o tom varia entre lotes.

madeira, marcenaria
Não existem dois veios iguais
Madeira clara ou escura?
Madeira ganha personalidade com o uso.
O veio se revela na primeira demão de acabamento.
Seque logo os respingos e evite sol direto.

planner, caderno, encadernação
Página nova, ideia nova
Pautado, pontilhado ou em branco?
Tem plano que só anda quando vai para o papel.
A primeira página sempre ganha a letra mais bonita.
Teste a caneta na última folha, para ver se a tinta vaza.

lembrancinha, convite, topo de bolo
A festa mora nos detalhes
Você guarda as lembranças das festas?
É o tipo de detalhe que aparece em todas as fotos.
Cada encomenda é o começo da festa de alguém.
Confira nomes e datas duas vezes antes de aprovar a arte.
`),
  },
  {
    nicheIds: ['art', 'handmade'],
    tradeCues: splitList('ilustr*, design*, mural*, grafit*'),
    subjects: parseSubjects(`
aquarela, pintura, quadro, mural
Tudo começou em branco
O que você nota primeiro: a cor ou a forma?
Uma obra muda o clima do ambiente inteiro.
O mais difícil é saber a hora de largar o pincel.
Afaste-se e aperte os olhos para enxergar luz e sombra.

esboço, desenho, ilustração, sketchbook
Tudo começa com um traço
O que você adorava desenhar na infância?
O desenho repara no que a foto deixa passar.
Tem ideia que só aparece com o lápis andando.
Olhe o desenho no espelho para achar as desproporções.
`),
  },
  {
    nicheIds: ['photography'],
    tradeCues: splitList('foto*, video*, film*'),
    subjects: parseSubjects(`
casamento, pré wedding, noivos
O dia passa, as fotos ficam
Foto posada ou espontânea?
São as imagens que a gente revê a cada aniversário.
O melhor acontece quando ninguém olha para a câmera.
Reserve um tempo para os retratos antes do pôr do sol.

retrato, mini ensaio, ensaio fotográfico, ensaio feminino, ensaio corporativo
Não precisa saber posar
Na frente ou atrás da câmera?
Sempre é hora de ter uma foto de que você gosta de verdade.
O melhor clique vem quando a pessoa esquece a câmera.
Roupa confortável e sem logo deixa o destaque para o rosto.

newborn, gestante, ensaio de família
Essa fase passa voando
Quem nunca aparece nas fotos da sua família?
Essas fotos valem mais a cada ano.
Nesses ensaios, quem dá o ritmo é a família.
Deixe tempo para pausas e tudo sai mais natural.

pôr do sol, nascer do sol, hora dourada
Essa luz dura pouco
Nascer ou pôr do sol?
Tem uma luz que cai bem em tudo.
Uma hora de espera por poucos minutos de luz.
Meça a luz no céu para não estourar as cores.
`),
  },
  {
    nicheIds: ['fashion'],
    tradeCues: splitList('vintage, costur*, calçado*, sapat*, acessório*'),
    subjects: parseSubjects(`
vestido, macacão
Uma peça e o look está pronto
Liso ou estampado?
Resolve o que vestir em um minuto.
Quando é o certo, o espelho avisa.
Troque o sapato e a mesma peça serve para outra ocasião.

jeans
O básico que nunca falha
Lavagem clara ou escura?
Combina com metade do guarda-roupa.
O jeans vai pegando o jeito de quem usa.
Lave do avesso, com água fria, para segurar a cor.

biquíni, maiô, moda praia
Só falta o sol
Praia ou piscina?
É a primeira coisa que entra na mala.
Tem peça que já vem com cara de férias.
Enxágue em água fria depois de usar e seque à sombra.

bolsa, mochila, ecobag
Companhia para o dia inteiro
Só o essencial ou a casa inteira dentro?
É o acessório que mais sai de casa.
A chave sempre vai parar no fundo.
Guarde com enchimento, para não perder a forma.

sapato, sandália, tênis, bota, rasteirinha
O look começa pelos pés
Salto ou pé no chão?
Um par diferente renova a roupa de sempre.
O par favorito a gente conhece pela sola.
Prove calçado no fim do dia, quando o pé está mais largo.

camiseta, blusa, cropped, moletom
Para usar sem parar
Mais justo ou bem soltinho?
Sempre cabe uma nova peça favorita.
A peça preferida nunca chega ao fundo da gaveta.
Lave do avesso para proteger a cor e a estampa.

pantalona, alfaiataria, blazer, linho
Elegância sem esforço
Com tênis ou com salto?
Já dá para imaginar o look completo.
Tem peça que muda até a postura.
Guarde no cabide e desamasse no vapor.

legging, moda fitness, roupa de treino
Look pronto, treino marcado
Para treinar: tudo preto ou muita cor?
Roupa nova é sempre um empurrãozinho a mais.
A ideia era usar só no treino, mas vai para todo lugar.
Lave sem amaciante, para o tecido não perder a elasticidade.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('músic*, banda, cantor*, violão, piano, canto'),
    subjects: parseSubjects(`
violão, guitarra, piano, teclado, cavaquinho
Tudo começa com uma nota
Que música você queria saber tocar?
Nunca é tarde para fazer música.
Um dia, o trecho impossível sai sozinho.
Estude a parte difícil devagar e em trechos curtos.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('costur*, alfaiat*, conserto de roupa*'),
    subjects: parseSubjects(`
bainha, barra, zíper, ajuste, sob medida
Caimento é tudo
Quantas peças esperam um ajuste no seu armário?
É a roupa que tem de servir em você.
Um centímetro muda a peça inteira.
Na prova, use o sapato que vai acompanhar a roupa.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('podcast*'),
    subjects: parseSubjects(`
episódio
Pode pegar o fone
Você ouve podcast fazendo o quê?
É companhia para o trânsito ou para a louça.
A conversa sempre continua depois que a gravação acaba.
Baixe antes de sair para ouvir sem internet.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('game*, jogos, streamer'),
    subjects: parseSubjects(`
gameplay, ranqueada, chefão, speedrun
Só mais uma partida
Controle ou teclado e mouse?
Com companhia, o jogo fica bem melhor.
A última partida nunca é a última.
Rever a própria partida mostra o que passou batido na hora.
`),
  },
];
