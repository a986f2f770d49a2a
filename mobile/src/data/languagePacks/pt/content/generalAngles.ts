import { parseAngles } from '../../parseAngles';

export const generalAngles = parseAngles(`
engage
Como você veio parar aqui?
Indicação, pesquisa ou puro acaso? <Tenho|Temos> curiosidade de saber.
Se foi por causa de alguém, essa pessoa merece um alô.

engage
A pergunta que parece básica demais
O que você sempre quis saber sobre o que <eu faço|a gente faz>?
Com certeza mais alguém tem a mesma dúvida.

engage
Bastidores ou resultado?
Tem quem adore ver cada etapa e quem pule direto para o final. Qual é o seu time?
A resposta <me|nos> ajuda a escolher o que mostrar.

engage
Procuram-se boas notícias
O que deu certo para você nos últimos dias, por menor que seja?
Resolver aquela pendência de meses conta.

engage
O que você queria ser aos oito anos?
<Quero|Queremos> saber o quanto isso se parece com o que você faz hoje.
As reviravoltas costumam ser a melhor parte.

engage
Hoje o dia veio com uma hora de brinde
Não vale usar para trabalho nem para faxina. Como você gasta a sua?
Cochilo é resposta válida.

engage
Um conselho que serviu de verdade
Qual você segue até hoje, e quem foi que deu?
Ditado de família também entra.

engage
Com música ou em silêncio?
Quando uma tarefa pede toda a sua atenção, o que toca ao fundo?
Indicações são bem-vindas.

engage
Hora da chamada
De que cidade você está lendo este post?
Aproveite e ensine uma expressão que só se fala aí.

engage
O que faz você confiar em um profissional?
Uma indicação, os trabalhos que ele mostra ou o jeito de atender?
Às vezes um detalhe mínimo decide tudo.

engage
Meia hora de palestra sem preparar nada
Sobre que assunto você falaria sem olhar nenhuma anotação?
Quanto mais aleatório, melhor.

engage
Papel, celular ou só a memória?
Cada um organiza as pendências como pode. Qual é o seu sistema?
Mandar mensagem para o próprio número também vale.

teach
Como receber uma resposta útil de primeira
Junto com o “oi, tudo bem?”, diga do que você precisa, para quê e para quando.
Essas poucas linhas poupam dias de mensagens.

teach
Uma boa avaliação conta um detalhe
“Tudo perfeito” alegra, mas dizer o que você buscava e como foi ajuda outras pessoas a decidir.
Duas frases já bastam.

teach
Só dá para comparar preços que incluem o mesmo
Antes de decidir, veja o que cada um cobre, em que prazo e o que é cobrado à parte.
A diferença costuma morar no que não está escrito.

teach
Um exemplo explica mais que dez adjetivos
“Simples” quer dizer uma coisa para cada pessoa. Uma foto ou um link evita mal-entendidos.
Mostrar o que você não quer também ajuda.

teach
Data importante se planeja de trás para a frente
Parta do dia marcado, desconte o tempo de cada etapa e deixe folga para imprevistos.
O que depende de outras pessoas vem primeiro.

teach
A pergunta certa para quem entende do assunto
“Qual é o erro mais comum de quem começa?” A resposta resume anos de prática em um minuto.
E quase todo mundo gosta de responder.

teach
Para aprender, melhor pouco e sempre
Quinze minutos em vários dias costumam render mais que uma tarde inteira de vez em quando.
Guarde a primeira tentativa: ela vai mostrar o quanto você andou.

teach
As avaliações do meio são as que mais informam
As de três e quatro estrelas costumam explicar com calma o que foi bom e o que faltou.
Repare nas mais recentes e no que se repete.

teach
O combinado não sai caro
Depois de acertar algo por áudio ou pessoalmente, mande um resumo escrito com o quê e quando.
Leva um minuto e os dois lados agradecem.

story
O que parece fácil levou tempo
Por trás de um gesto rápido e seguro existem muitas tentativas lentas e desajeitadas.
A prática tem essa mania de apagar os próprios rastros.

story
Ninguém nasce sabendo
Quem hoje domina um assunto já teve um primeiro dia e uma pergunta que deu vergonha de fazer.
Lembrar disso ajuda a explicar com mais calma.

story
O detalhe que quase ninguém vai notar
Daria para deixar como está. Só que quem fez sabe que ele está ali.
O nome dessa última conferida é capricho.

story
A maioria dos dias não rende foto
Preparar, arrumar, responder, corrigir e começar de novo.
Tudo o que depois vale a pena mostrar nasce daí.

story
Um elogio pode salvar a semana
Leva dez segundos para escrever, e quem recebe relê várias vezes.
A quem tira esse tempo para reconhecer o trabalho dos outros: faz muita diferença.

story
Ideia boa não respeita horário
Some a tarde inteira e aparece no banho ou na hora de dormir.
Às vezes, dar uma volta é o jeito mais rápido de avançar.

story
Tem coisa que só o erro ensina
Dá para ler cem vezes, mas a ficha cai no dia em que é preciso refazer tudo.
Com o tempo, essa coleção ganha o nome de experiência.

story
“Conheço alguém que pode te ajudar”
Muito projeto segue em frente graças a essa frase, dita numa conversa qualquer.
Quem indica empresta o próprio nome, e isso merece cuidado.

soft_sell
Pode perguntar sem compromisso
Se algo por aqui despertou o seu interesse, fale <comigo|com a gente>.
Um “oi, tenho uma dúvida” já começa a conversa.

soft_sell
Ideia pela metade também é bem-vinda
Não precisa ter tudo definido para mandar mensagem. Conte o que você já tem em mente.
Conversando, o resto aparece.

soft_sell
Será que é isso que você procura?
Explique do que precisa e <eu digo|a gente diz> com sinceridade se dá para ajudar.
Uma mensagem tira a dúvida.

soft_sell
Para quem acompanha em silêncio
Que bom ter você aqui. Quando quiser saber mais, <estou|estamos> a uma mensagem de distância.
Sem pressa nenhuma.

soft_sell
Nem tudo cabe em um post
Se faltou algum detalhe sobre o <meu|nosso> trabalho, pergunte à vontade.
É um assunto de que <eu gosto|a gente gosta> muito de falar.

soft_sell
Algum plano para os próximos meses?
Se você acha que <posso|podemos> fazer parte dele, este é um bom momento para conversar.
Com antecedência, sempre há mais opções.

soft_sell
Aquela mensagem que sempre fica para amanhã
Se você estava para falar <comigo|com a gente>, aqui vai um lembrete gentil.
Duas linhas já são um começo.
`);
