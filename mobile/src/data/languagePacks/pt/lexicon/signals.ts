import type { Signals } from '../../../../domain/writing/lexicon';
import { splitList } from '../../splitList';

export const signals: Signals = {
  graveWords: splitList(`
falec*, funeral, velório, sepultamento, de luto, em luto, descanse em paz, descansa em paz,
em memória d*, pêsames, condolências, nossos sentimentos, com pesar, muito pesar, grande pesar,
profundo pesar, imenso pesar, nota de pesar, tragédia, câncer, quimio*, radioterapia,
hemodiálise, internad*, uti, suicídio, desabrigad*, enchente*, deslizamento*,
emergência familiar, nos deixou$, nos deixou hoje, nos deixou ontem, nos deixou aos 1,
nos deixou ness*, nos deixou nest*, partiu hoje, partiu ontem, partiu dormindo, partiu aos 1,
partiu na madrugada, mãe partiu, pai partiu, vó partiu, avó partiu, mãe morreu, pai morreu,
vó morreu, avó morreu, virou estrelinha, virou anjinho, foi pro céu, perdi meu pai,
perdi minha mãe, perdi minha avó, perdi minha vó, perdi meu avô, perdi meu bebê,
perdi meu irmão, perdi minha irmã, perdi meu marido, perda gestacional, saudade eterna,
saudades eternas, eutanásia, atropelad*, envenenad*, avc, infarto, missa de sétimo dia,
estado grave, tumor, mais entre nós, óbito, entubad*, leucemia, balead*, tiroteio,
virou estrela$, virou uma estrelinha, foi morar no céu, foi morar com deus, foi para o céu,
ponte do arco íris, descansou hoje, descansou ontem, não resistiu à cirurgia, último adeus`),
  idioms: splitList(`
não perca, não percam, não esqueça, não fique de fora, não deixe de, não vejo a hora,
não acredito, nunca imaginei, não precisa, não tem erro, não consegui resistir, não desisti*,
nunca desisti*, não consegui parar, não abre mão, risco de câncer, prevenção do câncer,
prevenção ao câncer, previne o câncer, prevenir o câncer, signo de câncer, lua em câncer`),
  titleCount:
    /^(?:(?:meus|minhas|noss[oa]s|[oa]s) )?(?:top )?\d+ (?=(?:\S+ )?(?:dicas|truques|formas|maneiras|jeitos|coisas|passos|motivos|sinais|erros|lições|ideias|hábitos|exercícios|cuidados|alongamentos))/i,
  themes: {
    contact: splitList(
      'dm, direct, mensagem, inbox, privado, chama, chame, chamar, liga, ligue, whatsapp, email, e mail, link, bio, agende, reservas, pedidos pelo, com br, encomendas pelo, peça pelo, inscrições, site, currículo, http*, www',
    ),
    comment: splitList('coment*, me conta, me contem, contem, conta aqui, conta pra, vote, votem'),
    thanks: splitList('obrigad*, gratidão, agradec*, valeu'),
    apology: splitList('desculp*, perdão, sinto muito, sentimos muito, lament*'),
  },
  currencyWords: splitList(
    '1 reais, 1 real, mil reais, 1 conto, 1 contos, 1 pila, 1 dólares, 1 euro*, 1 brl',
  ),
  trendModifiers: splitList(`
receita, receitas, ideias, dicas, fácil, simples, melhor, melhores, rápido, saudável,
caseiro, caseira, casa, iniciantes, perto de mim, rotina, tendência, tendências, inspiração,
desafio, dia, semana, nacional, mundial, internacional, cuidados, guia, plano, vida,
primavera, verão, outono, inverno`),
  ambiguousNicheTerms: splitList(
    'arte, artista, artesanal, livro, leitura, comida, cozinha, boutique, jardim, cabelo, gato, cachorro, desenho, beleza, plantas, salão, ateliê, estúdio, casa, academia',
  ),
};
