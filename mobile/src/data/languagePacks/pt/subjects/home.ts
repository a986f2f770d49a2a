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

horta, colheita, semente, manjericão, alface, rúcula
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
Na sua casa, cada um tem lugar fixo na sala?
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

cortina, tapete, almofada
Aconchego se faz com tecido
Tons neutros ou muita cor?
É o jeito de mudar o ambiente sem quebrar nada.
É quando os tecidos chegam que a casa ganha cara de casa.
Veja a amostra no próprio ambiente, de dia e de noite.
`),
  },
  {
    nicheIds: ['realEstate'],
    tradeCues: splitList('corretor*, aluguel'),
    subjects: parseSubjects(`
apartamento, apto, apê, sobrado, cobertura, kitnet, casa térrea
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
Quem faz tanta festa merece o melhor.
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
Por aí, banho é festa ou drama?
O abraço fica ainda melhor com o pelo cheiroso.
A sacudida sempre chega antes da toalha.
Desfaça os nós antes do banho, porque a água aperta todos eles.

ração, petisco, sachê
Alguém ouviu o pacote abrir?
Seu pet come de tudo ou escolhe a dedo?
É o caminho mais curto para o coração do seu pet.
Nenhum barulho chama mais rápido que o da embalagem.
Ofereça qualquer alimento novo aos poucos.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList(
      'mecânic*, automotiv*, auto center, limpeza, higieniza*, diarista, bicicl*',
    ),
    subjects: parseSubjects(`
troca de óleo, freio, pneu, alinhamento, revisão, embreagem
Carro em dia, viagem tranquila
Você revisa no prazo ou só quando faz barulho?
Cuidar do carro agora evita dor de cabeça depois.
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
  {
    nicheIds: [],
    tradeCues: splitList('automotiv*, lava jato, lava rápido, funilaria'),
    subjects: parseSubjects(`
polimento, vitrificação, lavagem, cristalização
Brilho de carro novo
O que incomoda mais: carro sujo por dentro ou por fora?
Dá vontade de olhar para trás depois de estacionar.
O reflexo na lataria conta o trabalho todo.
Lave o carro na sombra, para o sabão não manchar a pintura.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList(
      'eletric*, encanador*, hidráulic*, desentup*, refrigeração, climatiza*, ar condicionado, manutenção, reparo*, marido de aluguel, pintor*, pedreiro, reforma*',
    ),
    subjects: parseSubjects(`
fiação, disjuntor, tomada, quadro de luz
Com elétrica não se improvisa
Você sabe onde fica o disjuntor geral da sua casa?
Instalação boa é a que você esquece que existe.
Atrás de toda parede antiga tem uma surpresa.
Disjuntor que desarma toda hora pede a visita de um profissional.

torneira, encanamento, ralo, sifão, desentupimento
Água só onde ela deve passar
Qual conserto você vive adiando?
Resolver cedo costuma dar bem menos trabalho.
Cano tem mania de dar problema no domingo.
Descubra onde fica o registro geral antes de precisar dele.

ar condicionado, split
O calor fica lá fora
Em quantos graus fica o ar na sua casa?
Melhor resolver antes do próximo calorão.
Basta esquentar para o telefone não parar.
Limpe o filtro com frequência, para o aparelho render mais.

pintura, tinta, cimento queimado
Parede nova, casa nova
Parede branca ou com cor?
Poucas mudanças aparecem tanto.
A melhor parte é tirar a fita no final.
Teste a cor na parede e espere secar antes de decidir.
`),
  },
];
