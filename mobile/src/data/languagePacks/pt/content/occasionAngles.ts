import type { NicheContent } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const occasionAngles: NicheContent['occasionAngles'] = {
  newYear: parseAngles(`
engage
Feliz ano novo!
Com o calendário novinho, o que você quer fazer pela primeira vez?
Plano pequeno também conta.

story
O ano começa devagar
Rua vazia, sobras da ceia e doze meses inteirinhos pela frente.
Que o novo ano venha com saúde, boa companhia e tempo para aproveitar.
`),
  valentines: parseAngles(`
engage
O carinho mora nos detalhes
No dia de celebrar o amor, que gesto simples diz “eu te amo” para você?
Deixar o último pedaço vale ponto em dobro.

story
Hoje o amor ganha data no calendário
No resto do ano, ele aparece no café passado, na carona e no “chegou bem?”.
É um bom dia para dizer isso em voz alta.
`),
  womensDay: parseAngles(`
engage
Uma mulher que abriu caminho para você
Neste 8 de março, quem você quer lembrar e o que aprendeu com ela?
Tem história que merece ser contada mais vezes.

story
8 de março: memória e caminho pela frente
Muitos direitos que hoje parecem óbvios existem porque mulheres insistiram.
O dia é por elas e pela igualdade que ainda falta.
`),
  easter: parseAngles(`
engage
Quanto tempo dura um ovo de Páscoa aí?
Acaba hoje mesmo ou fica semanas escondido na geladeira?
Feliz Páscoa, seja qual for a estratégia!

story
Domingo de Páscoa, sem pressa
Que o dia traga mesa cheia, conversa comprida e vontade de recomeçar.
Feliz Páscoa a quem celebra e bom descanso a todo mundo.
`),
  earthDay: parseAngles(`
engage
Um pedaço do planeta para cuidar
No Dia da Terra, que paisagem você quer que continue igual daqui a cem anos?
Pode ser a praça da sua rua.

story
Cuidar da Terra é costume antigo
Consertar, reaproveitar, não desperdiçar: o pote de sorvete com feijão já sabia disso.
O Dia da Terra é uma boa hora para retomar esses hábitos.
`),
  mothersDay: parseAngles(`
engage
Frases de mãe que estavam certas
Em que você acabou tendo que dar razão a ela?
Feliz Dia das Mães, e leve um casaco.

story
Para as mães e para quem cuida como mãe
Hoje é dia de agradecer por tanta coisa feita sem ninguém ver. Feliz Dia das Mães!
E um abraço apertado em quem passa o dia com saudade.
`),
  fathersDay: parseAngles(`
engage
Coisas que a gente aprende com pai
Neste Dia dos Pais, que lição, mania ou piada ruim você herdou?
Vale também se veio de quem fez esse papel.

story
Tem pai que diz do jeito dele
“Avisa quando chegar” também quer dizer “eu te amo”. Feliz Dia dos Pais!
Um abraço para quem hoje comemora e para quem sente saudade.
`),
  halloween: parseAngles(`
engage
Uma história de terror em poucas palavras
É Halloween: que frase do dia a dia dá arrepio em você?
Para abrir a rodada: “O boleto venceu ontem”.

engage
Fantasia, filme de terror ou só os doces?
Cada um vive o Halloween do seu jeito. Qual é o seu plano para hoje?
Quem é do time do Saci também pode responder.
`),
  blackFriday: parseAngles(`
engage
A compra que valeu cada centavo
Em plena Black Friday, o que você comprou há anos e usa até hoje?
Essas são as indicações mais úteis do dia.

teach
Uma pergunta útil para a Black Friday
“Eu ia querer isso sem desconto?” Se a resposta for sim, tem tudo para ser uma boa compra.
Conferir o histórico do preço também ajuda.
`),
  christmas: parseAngles(`
story
Feliz Natal!
Que hoje não faltem cadeira emprestada, risada alta e motivo para continuar à mesa.
E um abraço mais forte para quem tem alguém longe.

engage
Sem isso não é Natal
Que tradição da sua casa precisaria ser explicada para quem vem de fora?
Que o dia seja feliz, com ou sem uva-passa.
`),
  newYearsEve: parseAngles(`
engage
Lentilha, sete ondas ou roupa branca?
Cada um vira o ano com a sua simpatia. Qual não vai faltar hoje?
Na dúvida, dá para fazer todas.

story
Última página do calendário
Teve dia de guardar na memória e dia de só dar conta. Foi bom ter a sua companhia até aqui.
Boa virada!
`),
  other: parseAngles(`
engage
{occasion}: como é por aí?
Tem quem marque na agenda e quem só descubra no dia. Qual é o seu caso?
<Vou|Vamos> adorar saber.

engage
Hoje no calendário: {occasion}
Qual é a primeira coisa que vem à sua cabeça com essa data?
Uma palavra já vale.

engage
{occasion}: em quem você pensa hoje?
Tem data que traz uma pessoa à memória na mesma hora.
Pode ser um bom momento para mandar um oi.

story
{occasion}: um motivo para pausar
As semanas passam voando, e datas assim ajudam a olhar em volta.
Que sobre um tempinho hoje para isso.

engage
{occasion}: hora das lembranças
Você tem alguma história ligada a este dia?
Os causos pequenos costumam ser os melhores.

story
Uma data com nome próprio: {occasion}
Cada pessoa dá a ela um significado, e isso é o mais interessante.
Seja qual for o seu, que o dia seja bom.
`),
};
