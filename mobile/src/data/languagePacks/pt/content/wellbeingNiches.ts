import type { Niche } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const wellbeingNiches = {
  fitness: {
    name: 'Fitness',
    synonyms: [
      'fitness',
      'academia',
      'personal trainer',
      'personal',
      'musculação',
      'treino',
      'treinamento funcional',
      'treino funcional',
      'educador físico',
      'educadora física',
      'educação física',
      'preparador físico',
      'preparadora física',
      'treino de força',
      'consultoria fitness',
      'estúdio de treino',
    ],
    topics: [
      'treino',
      'musculação',
      'agachamento',
      'halteres',
      'aquecimento',
      'flexão',
      'cardio',
      'academia',
      'alongamento',
      'descanso',
    ],
    hashtags: {
      large: ['fitness', 'treino', 'academia', 'vidasaudavel', 'atividadefisica'],
      medium: ['exerciciofisico', 'boratreinar', 'vidaativa', 'foconotreino', 'treinamento'],
      small: [
        'constancianotreino',
        'treinointeligente',
        'treinoconsciente',
        'rotinadetreino',
        'treinarfazbem',
      ],
    },
    angles: parseAngles(`
teach: carga, musculação, halteres
Dá para evoluir sem aumentar a carga
Uma repetição a mais, uma descida mais lenta ou uma amplitude maior também são progresso.
Anote cada treino para saber o que superar no próximo.

teach: aquecimento, treino
Bom aquecimento tem a cara do exercício
Antes da série pesada, faça o mesmo movimento com pouca carga e suba aos poucos.
Assim a técnica chega ensaiada à série que vale.

teach: agachamento, técnica, pernas
O agachamento começa nos pés
Calcanhar e base dos dedos ficam firmes no chão do início ao fim do movimento.
Os joelhos acompanham a direção das pontas dos pés.

teach: flexão, técnica
A primeira flexão ainda não saiu?
Apoie as mãos em uma superfície alta e firme, com o corpo reto como uma prancha.
Quando fizer dez com controle, baixe um pouco o apoio.

teach: descanso, séries, musculação
O intervalo faz parte do treino
Nos exercícios pesados, dois ou três minutos de pausa ajudam a repetir a série com boa técnica.
O cronômetro evita a pressa e também os dez minutos perdidos no celular.

engage: treino, rotina
Treino cedinho ou no fim do dia?
Tem quem resolva antes do café e quem só engrene à noite. Qual é o seu horário?
“Quando dá” é uma resposta muito digna.

engage: exercício, cardio
Um exercício vai sumir para sempre
Se você pudesse riscar um de todas as fichas do mundo, qual seria?
O búlgaro e o burpee já estão preocupados.

engage: música, academia
A música da última série
O que precisa tocar no fone para sair mais uma repetição?
Pagode e sofrência estão liberados.

story: constância, treino
O treino que ninguém aplaude
Sem recorde, sem foto e sem muita vontade. Só chegar, fazer e voltar para casa.
Quase toda evolução é feita de dias assim.

soft_sell: objetivo, rotina
Ninguém precisa estar em forma para começar
Conte <para mim|para a gente> qual é o seu objetivo e quanto tempo você tem na semana.
Com isso já dá para pensar em um primeiro passo possível.
`),
  },
  yoga: {
    name: 'Yoga',
    synonyms: [
      'yoga',
      'ioga',
      'professor de yoga',
      'professora de yoga',
      'instrutor de yoga',
      'instrutora de yoga',
      'estúdio de yoga',
      'escola de yoga',
      'aulas de yoga',
      'hatha yoga',
      'vinyasa',
      'ashtanga',
      'yin yoga',
      'yogi',
      'yogini',
      'yoga e meditação',
    ],
    topics: [
      'posturas',
      'respiração',
      'meditação',
      'equilíbrio',
      'saudação ao sol',
      'savasana',
      'tapetinho',
      'aula de yoga',
      'flexibilidade',
      'relaxamento',
    ],
    hashtags: {
      large: ['yoga', 'ioga', 'asanas', 'namaste', 'yogatododia'],
      medium: ['yogaparatodos', 'praticadeyoga', 'auladeyoga', 'pratiqueyoga', 'amoyoga'],
      small: ['yoganodiaadia', 'vidacomyoga', 'yogaemeditacao', 'notapetinho', 'yogaconsciente'],
    },
    angles: parseAngles(`
teach: posturas, coluna
Pode dobrar os joelhos no cachorro olhando para baixo
A prioridade é alongar a coluna. Os calcanhares não precisam encostar no chão.
Empurre com a mão inteira e leve o quadril para cima e para trás.

teach: equilíbrio, drishti, posturas
O equilíbrio começa no olhar
Um ponto fixo na altura dos olhos faz a postura da árvore balançar bem menos.
No yoga, isso se chama drishti. Uma parede por perto também ajuda.

teach: bloco, flexibilidade, triângulo
O bloco traz o chão para mais perto
Com ele sob a mão no triângulo, o peito consegue girar sem a lateral do corpo desabar.
São três alturas possíveis: comece pela maior.

teach: respiração, posturas
A respiração mostra até onde ir
Se a postura faz você prender o ar, volte um pouco até ele fluir de novo.
Essa versão mais simples é a prática de hoje.

teach: meditação, almofada
Uma almofada muda o jeito de meditar
Com o quadril mais alto que os joelhos, a coluna se sustenta com menos esforço.
Cadeira também serve, com os pés bem apoiados no chão.

engage: posturas, aula de yoga
Aquela postura que não acaba nunca
Em qual delas cinco respirações parecem uma eternidade para você?
A cadeira costuma ganhar muitos votos.

engage: saudação ao sol, relaxamento
Yoga para acordar ou para desacelerar?
Saudação ao sol bem cedo ou prática lenta à meia-luz: o que o seu corpo pede?
A resposta pode mudar amanhã.

engage: savasana, relaxamento
Confissões do savasana
Mente tranquila, lista do mercado ou cochilo completo?
Toda turma tem os três.

story: tapetinho, prática
A mesma postura nunca é a mesma
Ontem saiu fácil, hoje treme tudo. Um lado cede e o outro pede tempo.
Abrir o tapetinho é também descobrir como o corpo chegou naquele dia.

soft_sell: flexibilidade, aula de yoga
Não precisa alcançar os pés para fazer yoga
Se você tem curiosidade e alguma dúvida está segurando o começo, fale <comigo|com a gente>.
A prática se adapta ao ponto de partida de cada pessoa.
`),
  },
  beauty: {
    name: 'Beleza e cuidados com a pele',
    synonyms: [
      'beleza',
      'estética',
      'esteticista',
      'estética facial',
      'clínica de estética',
      'espaço de beleza',
      'cosméticos',
      'cosméticos naturais',
      'loja de cosméticos',
      'cuidados com a pele',
      'skincare',
      'maquiagem',
      'maquiadora',
      'maquiador',
      'make',
      'consultora de beleza',
      'consultor de beleza',
    ],
    topics: [
      'pele',
      'skincare',
      'sérum',
      'hidratante',
      'maquiagem',
      'batom',
      'pincéis',
      'máscara facial',
      'limpeza de pele',
      'protetor solar',
    ],
    hashtags: {
      large: ['autocuidado', 'skincare', 'cuidadoscomapele', 'instabeleza', 'autoestima'],
      medium: [
        'dicasdebeleza',
        'pelebonita',
        'rotinadebeleza',
        'pelebemcuidada',
        'cuidadosfaciais',
      ],
      small: [
        'ritualdebeleza',
        'belezaconsciente',
        'amesuapele',
        'momentodebeleza',
        'belezanodiaadia',
      ],
    },
    angles: parseAngles(`
teach: skincare, sérum, protetor solar
O que vem primeiro no skincare?
Com a pele limpa, vá do mais leve ao mais denso: sérum, hidratante e, de dia, protetor solar.
A maquiagem entra por último, quando tudo já assentou.

teach: maquiagem, base, hidratante
Quando a base começa a esfarelar
Geralmente tem produto demais por baixo ou tempo de menos entre as camadas.
Use menos hidratante, espere um minuto e aplique com batidinhas.

teach: pincéis, maquiagem
Pincel seca deitado
Em pé, a água escorre até a cola e as cerdas começam a cair.
Lave com sabão neutro e deixe a ponta para fora da bancada.

teach: base, tom, maquiagem
Tom de base se testa no maxilar
A mão costuma ter outra cor. O tom certo some entre o rosto e o pescoço.
Confira na luz natural depois de alguns minutos, porque a base pode escurecer.

teach: pele, cosméticos, sérum
Produto novo, um de cada vez
Estreando vários juntos, não dá para saber de qual a sua pele gostou.
Teste em uma área pequena e espere umas duas semanas antes do próximo.

engage: nécessaire, cosméticos
Só cabe um produto na nécessaire
Qual vai com você sem pensar duas vezes?
Aquele que faz você cortar a embalagem para usar até o fim é uma boa pista.

engage: batom, maquiagem, olhos
Bocão ou olho marcado?
Com cinco minutos na frente do espelho, em que você aposta?
Cara lavada e hidratante também é escolha.

engage: sobrancelha, maquiagem
A moda de beleza que não precisa voltar
Sobrancelha fininha, boca apagada, sombra cintilante até em cima: por qual você passou?
Não é necessário apresentar provas.

story: limpeza de pele, pele, máscara facial
Os minutos mais calmos do dia
Água fresca, toalha limpa e o celular longe porque a mão está cheia de creme.
Às vezes, o melhor de cuidar da pele é esse tempo sem ninguém chamando.

soft_sell: skincare, pele
Tanto potinho, tanta dúvida
Conte <para mim|para a gente> o que você usa hoje e que resultado procura.
Pergunta básica é sempre bem-vinda.
`),
  },
  hair: {
    name: 'Cabelos',
    synonyms: [
      'cabelo',
      'cabelos',
      'cabeleireiro',
      'cabeleireira',
      'salão de cabeleireiro',
      'salão de beleza',
      'hair stylist',
      'hairstylist',
      'colorista',
      'mechas',
      'penteados',
      'penteadista',
      'cuidados com o cabelo',
      'cuidados capilares',
      'especialista em cachos',
      'especialista em loiros',
    ],
    topics: [
      'corte',
      'coloração',
      'mechas',
      'cachos',
      'penteado',
      'franja',
      'escova',
      'tranças',
      'hidratação',
      'mudança de visual',
    ],
    hashtags: {
      large: ['cabelo', 'cabelos', 'salao', 'salaodebeleza', 'hairstylist'],
      medium: [
        'cabelolindo',
        'cuidadoscomocabelo',
        'cabelosaudavel',
        'dicasdecabelo',
        'cuidadoscapilares',
      ],
      small: ['cabelobemcuidado', 'vidadesalao', 'amorporcabelos', 'rotinacapilar', 'diadesalao'],
    },
    angles: parseAngles(`
teach: xampu, lavagem, hidratação
Xampu em cima, condicionador embaixo
O xampu é para massagear o couro cabeludo. O condicionador vai do meio às pontas.
Assim a raiz fica solta e o comprimento, macio.

teach: chapinha, escova, secador
Chapinha só no cabelo seco
Aquele chiado é água fervendo dentro do fio, e ele sai dali mais quebradiço.
Passe protetor térmico, seque tudo e use a menor temperatura que funcionar.

teach: corte, mudança de visual
A foto que mais ajuda antes do corte
É a de alguém com textura e volume de cabelo parecidos com os seus.
Outra mostrando o que você não quer esclarece mais ainda.

teach: cachos, finalização
Cacho se define molhado
Aplique o finalizador com o cabelo bem úmido, amassando das pontas para a raiz.
Depois, mãos longe até secar, porque mexer desmancha a forma.

teach: coloração, mechas, cor
Banho pelando leva a cor embora
Com água morna e lavagens mais espaçadas, o tom dura mais tempo.
Sol e cloro também desbotam, então o chapéu é um bom aliado.

engage: franja, corte
Franja: sim, não ou nunca mais?
Quase todo mundo tem uma história com ela. Como terminou a sua?
Ponto extra se teve tesoura de cozinha.

engage: coloração, mudança de visual
Uma cor de cabelo por um dia só
Se amanhã tudo voltasse ao normal, qual você teria coragem de usar?
Ruivo, platinado, azul: vale tudo.

engage: pontas, corte
Quanto medem “dois dedinhos”?
Para uns é quase nada, para outros já é mudança radical. E para você?
Deve ser a unidade de medida mais discutida de qualquer salão.

story: espelho, corte
Aquele segundo na frente do espelho
A capa sai, a cabeça vira para o lado e a mão vai sozinha para o cabelo.
Um bom corte aparece até no jeito de sair pela porta.

soft_sell: mudança de visual, coloração
Com vontade de mudar o visual?
Mande uma foto do seu cabelo hoje e outra da inspiração, e <eu digo|a gente diz> o que é possível.
Perguntar não custa nem um centímetro.
`),
  },
} satisfies Record<string, Niche>;
