import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const homeSubjects: SubjectGroup[] = [
  {
    nicheIds: ['plants', 'interior'],
    tradeCues: splitList('flor*, jardi*, horta*'),
    subjects: parseSubjects(`
costela de adão, jiboia, samambaia, zamioculca, filodendro, monstera
Sempre cabe mais uma planta
Quantas plantas já moram com você?
Um pouco de verde muda qualquer canto.
Toda folha nova vira comemoração.
Antes de regar, veja com o dedo se a terra ainda está úmida.

suculenta, cacto, rosa do deserto
Pouca água, muita personalidade
Com espinho ou sem?
Basta um cantinho com bastante luz.
O ritmo é tão lento que todo broto é notícia.
Regue só quando a terra estiver bem seca.

orquídea
Paciência também floresce
A sua já floriu de novo?
As flores fazem companhia por semanas.
Meses sem novidade e, de repente, uma haste nova.
Depois de regar, deixe toda a água escorrer.

buquê, arranjo, girassol, tulipa
Flor não precisa de motivo
Qual é a sua flor favorita?
Tem coisa que se diz melhor com flores.
Cada haste acaba achando o seu lugar.
Troque a água e apare os caules para as flores durarem mais.

horta, colheita, semente, manjericão
Tudo começa na terra
O que não pode faltar na sua horta?
O que a gente cultiva tem outro gosto.
O primeiro broto sempre parece milagre.
Regue cedo, direto no pé da planta.
`),
  },
  {
    nicheIds: ['interior'],
    tradeCues: splitList('reforma*, marcen*, arquitet*, planejado*, estofad*'),
    subjects: parseSubjects(`
sofá, sala de estar, poltrona
O melhor lugar da casa
Aí cada um tem lugar fixo no sofá?
Dá vontade de desmarcar tudo e ficar.
As melhores conversas acabam sempre aqui.
Antes de comprar móvel grande, meça as portas e o elevador.

cabeceira, roupa de cama, quarto de casal
O descanso começa aqui
Você arruma a cama todo dia?
É a primeira e a última vista do dia.
Tem ambiente que convida a falar baixo.
Luz quente e baixa deixa o quarto mais acolhedor.

luminária, iluminação, abajur
A luz muda tudo
Luz amarela ou branca?
O mesmo ambiente vira outro com a luz certa.
Uma casa se revela quando anoitece.
Vários pontos de luz funcionam melhor que um só no teto.

reforma, móveis planejados, cozinha planejada
Mesma casa, vida nova
Por qual cômodo você começaria?
Às vezes a casa ideal é a que você já tem.
Antes do resultado, sempre tem muita poeira.
Reserve uma parte do orçamento para imprevistos.
`),
  },
  {
    nicheIds: ['realEstate'],
    tradeCues: splitList('corretor*, aluguel'),
    subjects: parseSubjects(`
apartamento, apto, apê, sobrado, cobertura, kitnet
Já se imaginou morando aqui?
O que pesa mais: sol, espaço ou localização?
Foto ajuda, mas imóvel a gente entende na visita.
Em toda visita, alguém já começa a arrumar os móveis de cabeça.
Visite de novo em outro horário para conferir sol e barulho.

financiamento, casa própria
Primeiro as contas, depois as chaves
Que etapa deixa mais dúvidas?
Com as contas claras, a busca fica mais tranquila.
Por trás de cada assinatura tem muita conta feita de noite.
Compare o custo efetivo total, e não só a parcela.
`),
  },
  {
    nicheIds: ['pets'],
    tradeCues: splitList('cachorr*, gat*, canil, adestra*, animal, animais'),
    subjects: parseSubjects(`
cachorro, cão, cães, doguinho
A vida é melhor com cachorro
Como se chama o cachorro da casa?
Eles dão tudo e merecem o mesmo.
Ninguém comemora uma chegada como um cachorro.
O petisco ensina mais quando vem logo depois do acerto.

gato, gatinho, felino
Aqui quem manda é o gato
Caminha ou caixa de papelão?
Sua majestade merece o melhor.
Gato escolhe quando, onde e com quem.
Muitos gatos bebem mais com a água longe da comida.

banho e tosa, tosa
Dia de spa de quatro patas
Aí o banho é festa ou drama?
O abraço fica ainda melhor com o pelo cheiroso.
A sacudida sempre chega antes da toalha.
Desfaça os nós antes do banho, porque a água aperta todos eles.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList(
      'mecânic*, automotiv*, auto center, limpeza, higieniza*, diarista, bicicl*',
    ),
    subjects: parseSubjects(`
troca de óleo, freio, pneu, alinhamento
Revisão em dia, cabeça tranquila
Você revisa no prazo ou só quando faz barulho?
A viagem é melhor sem barulho suspeito.
Todo ruído conta algo a quem sabe ouvir.
Anote a data de cada revisão para não perder a próxima.

faxina, higienização, estofado, colchão
Cheirinho de limpeza
Que tarefa você sempre deixa por último?
É quase como estrear de novo.
A cor original costuma ser uma surpresa.
Absorva a mancha com um pano, sem esfregar.
`),
  },
];
