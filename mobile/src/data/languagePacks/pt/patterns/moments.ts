import { parseCategory } from '../../parseCategory';

export const momentPatterns = {
  milestone: parseCategory(`
hook: Que sensação boa
hook: Que orgulho
hook: A ficha ainda está caindo
hook: Dá para acreditar?
hook: Essa é para celebrar
engage: É muito bom ter com quem comemorar.
story: Só quem viveu sabe o quanto isso vale.
remark: Só quem viveu sabe o quanto isso vale.
save: Salve para quando precisar de ânimo.
share: [Mande|Mande|Mandem] para quem vai vibrar junto.
fallbackTag: conquista`),

  clientWin: parseCategory(`
hook: Haja orgulho
hook: Olha que conquista
hook: Merece aplausos
hook: Dá gosto de contar
hook: É por isso que vale a pena
engage: Merece ou não merece os parabéns?
story: Que orgulho acompanhar isso de perto.
remark: Que orgulho acompanhar isso de perto.
save: Salve para quando precisar de um incentivo.
share: Mande para quem precisa de um incentivo.
fallbackTag: orgulho`),

  thanks: parseCategory(`
hook: Só <tenho|temos> a agradecer
hook: De coração
hook: Coração quentinho
hook: Que sorte a <minha|nossa>
hook: Gratidão define
story: Isso significa muito para <mim|a gente>.
remark: Isso significa muito para <mim|a gente>.
remark: Esse apoio faz toda a diferença.
save: [Salve|Salve|Salvem] para guardar esse carinho.
share: [Mande|Mande|Mandem] para quem faz parte disso.`),

  introduction: parseCategory(`
hook: Hora das apresentações
hook: Para quem ainda não conhece
hook: Muito prazer
hook: Apresentação oficial
hook: Para quem chegou agora
engage: [Deixe|Deixe|Deixem] um oi nos comentários.
story: [Deixe|Deixe|Deixem] um oi nos comentários.
remark: [Pode|Pode|Podem] chegar e dar um oi.
save: Salve para lembrar quem é quem.
share: Mande para quem vai gostar de conhecer.`),

  touching: parseCategory(`
hook: Essa mexeu <comigo|com a gente>
hook: Haja coração
hook: Para guardar com carinho
hook: Não tem preço
hook: Daquelas que marcam
engage: Quem já viveu algo parecido?
remark: Tem coisa que a gente não esquece.
save: Salve para reler num dia difícil.
share: Mande para quem gosta de uma boa história.`),

  showcase: parseCategory(`
hook: Olha como ficou
hook: Dá gosto de ver
hook: <Precisava|Precisávamos> mostrar
hook: Que orgulho
hook: Valeu a pena
hook: ~Não dá para parar de olhar
engage: O que [você achou|você achou|vocês acharam]?
engage: Qual detalhe chamou mais a atenção?
soft_sell: [Gostou|Gostou|Gostaram]? É só mandar mensagem.
remark: O que [você achou|você achou|vocês acharam]?
remark: Qual detalhe chamou mais a atenção?
save: Salve para se inspirar depois.
share: Mande isso para {audience}.
share: Mande para quem vai adorar ver.`),

  behindTheScenes: parseCategory(`
hook: Nos bastidores
hook: O que quase ninguém vê
hook: Por trás de tudo
hook: Por aqui é assim
hook: Mão na massa
engage: [Imaginava|Imaginava|Imaginavam] que era assim?
teach: Bateu alguma curiosidade? É só perguntar nos comentários.
remark: [Imaginava|Imaginava|Imaginavam] que era assim?
save: [Salve|Salve|Salvem o post] para rever os bastidores.
share: Mande isso para {audience}.
share: Mande para quem adora ver bastidores.
fallbackTag: bastidores`),

  funny: parseCategory(`
hook: Só rindo
hook: Baseado em fatos reais
hook: Parece piada
hook: A vida como ela é
hook: Mais um dia normal
hook: ~É cada uma
engage: Quem tem uma história dessas para contar?
engage: Mais alguém se identifica?
remark: Mais alguém ou só <eu|a gente>?
remark: Quem nunca?
save: Salve para rir de novo depois.
share: Mande isso para {audience}.
share: Mande para quem vai rir junto.
fallbackTag: humor`),

  diary: parseCategory(`
hook: Diário de bordo
hook: Enquanto isso, por aqui
hook: Cenas da vida real
hook: Para ficar registrado
hook: A vida anda assim
engage: E por aí, como andam os dias?
remark: E por aí, como andam os dias?
save: Salve para acompanhar os próximos dias.
share: Mande isso para {audience}.
share: Mande para quem vai se identificar.`),

  wishes: parseCategory(`
hook: Com carinho
hook: De coração
hook: Não podia passar em branco
hook: Um recado especial
hook: Fica o <meu|nosso> abraço
hook: Dia de celebrar
remark: Que não faltem motivos para sorrir.
save: [Salve|Salve|Salvem] para reler com carinho.
share: Mande para alguém especial.`),

  work: parseCategory(`
hook: Mão na massa
hook: Olha de perto
hook: Direto do trabalho
hook: Por aqui é assim
hook: Um pouco do que <eu faço|a gente faz>
engage: O que [você acha|você acha|vocês acham]?
remark: O que [você achou|você achou|vocês acharam]?
save: Salve como inspiração.
share: Mande isso para {audience}.
share: Mande para quem vai gostar de ver.
fallbackTag: inspiracao
fallbackTag: detalhes`),

  goodNews: parseCategory(`
hook: <Ganhei|Ganhamos> o dia
hook: Que alegria
hook: Olha que coisa boa
hook: Motivo para sorrir
hook: Coração quentinho
remark: Coisas assim fazem tudo valer a pena.
save: Salve para quando precisar de um sorriso.
share: Mande para quem merece um sorriso hoje.
fallbackTag: gratidao
fallbackTag: alegria
fallbackTag: coisasboas`),

  moment: parseCategory(`
hook: Olha essa
hook: Enquanto isso, por aqui
hook: Cenas da vida real
hook: Vale o registro
hook: A vida tem dessas
hook: Mais uma para a coleção
hook: Mais um capítulo
remark: Quem já viveu algo parecido?
save: Salve para rever quando der saudade.
share: Mande isso para {audience}.
share: Mande para quem vai se identificar.
fallbackTag: momentos
fallbackTag: diaadia
fallbackTag: vidareal`),
};
