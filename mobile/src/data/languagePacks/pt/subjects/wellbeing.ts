import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const wellbeingSubjects: SubjectGroup[] = [
  {
    nicheIds: ['fitness'],
    tradeCues: splitList('crossfit, esport*, corrida, luta*, boxe, trein*'),
    subjects: parseSubjects(`
agachamento, treino de perna, glúteo, leg press
Hoje é dia de perna
Treino de perna: amor ou sofrimento?
As escadas do dia a dia agradecem.
A última repetição sempre parece a mais longa.
Domine o movimento antes de aumentar a carga.

musculação, hipertrofia, levantamento terra, supino, halter
Força se constrói
Peso livre ou máquina?
Ninguém precisa começar pegando pesado.
Um dia, a carga que assustava vira aquecimento.
Anote cargas e repetições para enxergar a evolução.

corrida de rua, maratona, longão, treino de corrida
Um quilômetro de cada vez
Correr com música ou sem?
O mais difícil é passar da porta.
O primeiro quilômetro quase sempre mente.
Nos dias leves, corra em um ritmo que dê para conversar.

funcional, hiit, spinning, cardio
Hoje tem suor
Treinar em turma ou por conta própria?
Com companhia, o esforço pesa menos.
Nenhum minuto dura tanto quanto o último.
Comece abaixo do máximo para terminar com boa técnica.

consultoria, avaliação física, treino personalizado
Cada corpo pede um plano
O que é mais difícil: começar ou manter?
Com um plano claro, é só aparecer.
A evolução aparece primeiro nas tarefas do dia a dia.
O melhor plano é o que cabe na sua semana.

boxe, muay thai, jiu jitsu
Foco total no treino
O que atrai mais: a técnica ou o condicionamento?
Durante o round, não sobra espaço para outro assunto.
Poucos minutos podem durar uma eternidade.
Aprenda o movimento devagar antes de pôr força.
`),
  },
  {
    nicheIds: ['yoga', 'fitness'],
    tradeCues: splitList('pilates, fisio*, bem estar, medita*, dança'),
    subjects: parseSubjects(`
alongamento, mobilidade, flexibilidade
O corpo pede espaço
O que reclama primeiro: pescoço, lombar ou quadril?
Alguns minutos já são um começo.
Sempre tem um lado que colabora mais.
Ao alongar, procure uma tensão leve, nunca dor.

pilates, reformer
Parece fácil até você tentar
Solo ou aparelho?
É um tempo para se mexer com atenção total.
O menor movimento é o que mais faz tremer.
Quanto mais lento o movimento, mais fácil controlar.

meditação, meditar, respiração, pranayama
Uma pausa para respirar
Ao acordar ou antes de dormir?
É um tempo em que ninguém pede nada.
A mente foge mil vezes, e mil vezes a gente volta.
No começo, poucos minutos por dia valem mais que uma sessão longa.

vinyasa, hatha, ashtanga, saudação ao sol, aula de yoga
Hora de abrir o tapetinho
Qual é a sua postura favorita?
Não precisa ser flexível para começar.
A sequência se repete, mas a prática nunca é igual.
Se a respiração travar, suavize a postura.

yin yoga, yoga nidra, yoga restaurativa, savasana
Hoje o ritmo é lento
O que é mais difícil: se mexer ou parar?
Descansar também merece lugar na agenda.
O silêncio do final faz parte da prática.
Deixe uma manta por perto, porque o corpo esfria parado.

forró, zumba, fitdance, balé, aula de dança
Solta o som
Que música não deixa você ficar no lugar?
Ritmo também se aprende.
Chega um dia em que os pés param de contar.
Aprenda primeiro os pés e deixe os braços para depois.
`),
  },
  {
    nicheIds: ['hair'],
    tradeCues: splitList('barbe*, salão, trancista, trança*'),
    subjects: parseSubjects(`
mechas, luzes, loiro, morena iluminada, balayage
Um pouco de luz muda tudo
Tons quentes ou frios?
Às vezes a mudança está em poucos fios bem escolhidos.
A cor de verdade só aparece depois de secar.
Use protetor térmico para o tom durar mais.

coloração, ruivo, tintura, tonalizante
Vontade de mudar de cor?
Mudança discreta ou radical?
Cor nova a gente estreia todo dia.
O tempo de pausa sempre tem um suspense.
Água morna preserva a cor melhor que água quente.

corte de cabelo, franja, chanel, long bob, pixie, corte em camadas
Tesoura na mão, visual novo
Só as pontinhas ou mudança de verdade?
Um bom corte facilita todas as manhãs.
A primeira mecha no chão sempre dá frio na barriga.
Leve uma foto de referência para evitar mal-entendido.

cacho, cacheado, crespo, transição capilar
Cada cacho tem personalidade
Definição ou volume?
Entender a própria textura muda a rotina.
Nenhum day after é igual ao outro.
Desembarace com o cabelo molhado e com condicionador.

barba, degradê, navalha
Tudo na régua
De quanto em quanto tempo você passa na barbearia?
Visual em dia muda a semana.
Os últimos milímetros são os que mais demoram.
Água morna amacia os fios antes da lâmina.

progressiva, hidratação, cronograma capilar, botox capilar
O cabelo também pede carinho
O que incomoda mais: frizz ou ressecamento?
Dá vontade de passar a mão no cabelo toda hora.
No final, a jogada de cabelo vem sozinha.
Aperte os fios com a toalha, sem esfregar.

penteado, trança, coque, box braids
Cada fio no seu lugar
Solto ou preso?
Tem ocasião que começa pelo cabelo.
O que parece simples costuma dar mais trabalho.
Firme não é apertado: se doer, peça para afrouxar.
`),
  },
  {
    nicheIds: ['beauty'],
    tradeCues: splitList(
      'unha*, manicure, nail*, esmalteria, cílios, lash*, sobrancelha*, spa, massag*, massot*, depila*, salão de beleza',
    ),
    subjects: parseSubjects(`
unha, manicure, esmalte, nail art, esmaltação
Unha feita muda o dia
Nude, vermelho ou bem colorido?
É um agrado que você vê o dia inteiro.
Escolher a cor é a parte mais demorada.
Passe óleo nas cutículas todo dia para manter o acabamento.

pedicure, spa dos pés
Os pés também merecem
Pé e mão da mesma cor ou diferentes?
Eles carregam o dia inteiro e merecem uma pausa.
Pouca coisa acalma tanto quanto os pés de molho.
Corte as unhas dos pés retas, sem cavar os cantos.

cílios, sobrancelha, lash lifting, brow lamination
Está tudo no olhar
Efeito natural ou bem marcado?
Um detalhe pequeno muda toda a expressão.
Aqui o trabalho é fio a fio.
Penteie os fios toda manhã com uma escovinha limpa.

limpeza de pele, skincare, sérum, hidratante
Um tempo para a sua pele
Rotina de três passos ou de dez?
Cuidar de si também é reservar um tempo sem pressa.
Cada pele tem o seu ritmo.
Teste um produto novo de cada vez.

protetor solar, filtro solar
O passo que não dá para pular
Todo dia ou só na praia?
O melhor é aquele que você gosta de usar.
Orelhas e pescoço são os eternos esquecidos.
Ao ar livre, reaplique a cada duas horas.

maquiagem, make, batom, delineado
Pincéis a postos
Boca marcante ou olho marcado?
A ideia é se reconhecer no espelho e sorrir.
O melhor momento é a primeira olhada no espelho.
Camadas finas duram mais que uma grossa.

massagem, drenagem
Pode soltar os ombros
Pressão leve ou firme?
Você merece um tempo só seu.
Às vezes a gente só nota a tensão quando ela vai embora.
Diga qual pressão é confortável, e a sessão fica melhor.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('tatua*, tattoo*'),
    subjects: parseSubjects(`
tatuagem, tatuagens, tattoo
Tem história que vai na pele
Colorida ou só no preto?
Meia ideia já basta para começar o desenho.
A primeira olhada no espelho nunca perde a graça.
Depois de cicatrizada, protetor solar ajuda a conservar o traço.
`),
  },
];
