import { parseCategory } from '../../parseCategory';

export const momentPatterns = {
  milestone: parseCategory(`
hook: Tem motivo para comemorar
hook: A ficha ainda está caindo
hook: Que orgulho poder dizer isso
hook: Isso significa muito para <mim|a gente>
hook: Um marco na <minha|nossa> história
hook: Passa um filme na cabeça
hook: ~Alguém <me belisca|belisca a gente>
engage: É muito bom ter com quem comemorar.
story: Que venham os próximos capítulos.
remark: A alegria não cabe no peito.
remark: Que venham os próximos capítulos.
save: Salve este post e comemore <comigo|com a gente>.
share: [Compartilhe e comemore|Compartilhe e comemore|Compartilhem e comemorem] <comigo|com a gente>.`),

  clientWin: parseCategory(`
hook: Haja orgulho
hook: Essa conquista merece aplausos
hook: Tem vitória que precisa ser contada
hook: Dá gosto contar uma coisa dessas
hook: É isso que faz tudo valer a pena
hook: Olha que conquista
hook: ~Licença, que o orgulho está grande
engage: Merece ou não merece os parabéns?
story: Que orgulho acompanhar isso de perto.
remark: Que orgulho acompanhar isso de perto.
save: Salve para quando precisar de um incentivo.
share: Mande para quem precisa de um incentivo.
share: Notícia boa a gente compartilha.`),

  thanks: parseCategory(`
hook: Só <tenho|temos> a agradecer
hook: O coração está quentinho
hook: Não dava para deixar de agradecer
hook: Que sorte a <minha|nossa>
hook: Este post é só gratidão
hook: Do fundo do coração
story: Isso significa muito para <mim|a gente>.
remark: Isso significa muito para <mim|a gente>.
remark: Esse carinho faz toda a diferença.
save: [Guarde|Guarde|Guardem] este post como um abraço.
share: [Compartilhe|Compartilhe|Compartilhem] para espalhar o carinho.`),

  introduction: parseCategory(`
hook: Hora das apresentações
hook: Vamos às apresentações?
hook: Para quem ainda não conhece
hook: Chegou a hora da apresentação oficial
hook: Estava faltando essa apresentação
engage: [Deixe|Deixe|Deixem] um oi nos comentários.
story: [Deixe|Deixe|Deixem] um oi nos comentários.
remark: [Pode|Pode|Podem] chegar e dar um oi.
save: Salve para lembrar quem é quem.
share: Mande para quem vai gostar de conhecer.`),

  touching: parseCategory(`
hook: Tem história que fica com a gente
hook: Essa vai ficar na memória
hook: Daquelas coisas que marcam
hook: Para guardar com carinho
hook: Ainda <estou|estamos> pensando nisso
hook: Tem coisa que não tem preço
hook: A vida tem dessas
hook: Essa mexeu <comigo|com a gente>
engage: Quem já viveu algo parecido?
remark: Tem coisa que a gente não esquece.
remark: Essa vai ficar na memória.
save: Gostou da história? Salve para reler.
share: Mande para quem vai gostar de ler.
share: Lembrou de alguém? Compartilhe.`),

  showcase: parseCategory(`
hook: Olha só como ficou
hook: Esse resultado merecia um post
hook: <Eu|A gente> precisava mostrar isso
hook: Vale olhar de pertinho
hook: Dá gosto de ver
hook: Que orgulho desse resultado
hook: ~Não dá para parar de olhar
engage: O que [você achou|você achou|vocês acharam]?
engage: Qual detalhe chamou mais a atenção?
soft_sell: [Gostou|Gostou|Gostaram]? É só mandar mensagem.
teach: Bateu curiosidade sobre o processo? É só perguntar nos comentários.
remark: <Adorei|Adoramos> o resultado.
save: Salve como inspiração.
share: Mande para quem vai adorar ver.`),

  behindTheScenes: parseCategory(`
hook: Um pouquinho dos bastidores
hook: A parte que quase ninguém vê
hook: Enquanto isso, nos bastidores
hook: Por aqui é assim
hook: Vem ver como as coisas acontecem
hook: O trabalho como ele é
engage: O que [você acha|você acha|vocês acham]?
teach: Bateu alguma curiosidade? É só perguntar nos comentários.
remark: É um lado do trabalho que pouca gente conhece.
save: [Salve|Salve|Salvem o post] para acompanhar.
share: Mande para quem adora ver bastidores.`),

  funny: parseCategory(`
hook: Parece piada, mas aconteceu
hook: Tédio por aqui não existe
hook: Só rindo mesmo
hook: Baseado em fatos reais
hook: Contando, ninguém acredita
hook: Mais um dia normal por aqui
hook: A vida como ela é
hook: ~É cada uma
hook: ~Juro que é verdade
engage: Quem tem uma história dessas para contar?
engage: Mais alguém se identifica?
remark: Tem coisa que não dá para inventar.
remark: Assunto por aqui nunca falta.
save: Gostou da história? Salve o post.
share: Mande para quem vai gostar dessa.
share: Compartilhe com quem vai rir junto.`),

  diary: parseCategory(`
hook: Um pedacinho da vida por aqui
hook: Para ficar registrado
hook: Uma página do <meu|nosso> diário
hook: Cenas da vida real
hook: Desses momentos que valem o registro
hook: A vida anda assim por aqui
engage: E por aí, como andam os dias?
remark: São essas coisas que ficam na memória.
save: Gostou? Salve para rever depois.
share: Lembrou de alguém? Compartilhe.`),

  wishes: parseCategory(`
hook: Um recado cheio de carinho
hook: Não podia passar em branco
hook: Passando para deixar um abraço
hook: De coração
hook: Com todo o <meu|nosso> carinho
hook: Uma pausa para desejar coisas boas
hook: Tem coisa que merece ser dita
hook: Só desejos bons por aqui
hook: Um abraço em forma de post
hook: Poucas palavras e muito carinho
hook: Fica aqui o <meu|nosso> abraço
hook: Sempre é bom celebrar
remark: Que não faltem motivos para sorrir.
save: [Guarde|Guarde|Guardem] este post como um abraço.
share: Compartilhe com alguém especial.`),

  work: parseCategory(`
hook: Um pouco do <meu|nosso> trabalho
hook: Olha o que <eu ando|a gente anda> fazendo
hook: Vem ver de perto
hook: Por aqui, o trabalho não para
engage: O que [você acha|você acha|vocês acham]?
remark: Um pouquinho do que <tenho|temos> feito por aqui.
save: Gostou? Salve para rever depois.
share: Mande para quem vai gostar de ver.`),

  goodNews: parseCategory(`
hook: <Ganhei|Ganhamos> o dia
hook: Coisa boa merece ser contada
hook: Um motivo para sorrir
hook: Daquelas que aquecem o coração
remark: Coisas assim fazem tudo valer a pena.
save: Salve para quando precisar de um sorriso.
share: Se você também sorriu, compartilhe.`),

  moment: parseCategory(`
hook: Enquanto isso, por aqui
hook: Cenas da vida real
hook: A vida tem dessas
hook: Essa vale o registro
hook: Mais uma para a coleção de histórias
hook: Um pedacinho da vida por aqui
hook: Nenhum dia é igual ao outro
hook: Direto do <meu|nosso> dia a dia
hook: Essa vai ficar na memória
hook: Um pouquinho do <meu|nosso> mundo
hook: Mais um capítulo por aqui
hook: ~Senta que lá vem história
remark: Essa não podia ficar sem registro.
save: Gostou? Salve para rever depois.
share: Lembrou de alguém? Compartilhe.`),
};
