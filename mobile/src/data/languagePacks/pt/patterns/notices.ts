import { parseCategory } from '../../parseCategory';

export const noticePatterns = {
  notice: parseCategory(`
hook: Passando com um recado rápido
hook: Para todo mundo ficar sabendo
hook: Para não ficar dúvida
hook: Vale anotar
hook: Não custa avisar
remark: Qualquer dúvida, é só chamar.
save: [Salve|Salve|Salvem o post] para ter à mão.
share: [Compartilhe|Compartilhe|Compartilhem] com quem precisa saber.`),

  vacation: parseCategory(`
hook: Vem uma pausa por aí
hook: Para todo mundo se programar
hook: Vale anotar na agenda
hook: É só uma pausa
remark: A gente se vê na volta.
save: [Salve|Salve|Salvem o post] para se programar.
share: [Compartilhe|Compartilhe|Compartilhem] com quem precisa saber.`),

  priceRise: parseCategory(`
hook: Uma conversa franca sobre preços
hook: Para não pegar ninguém de surpresa
hook: Um recado sobre os valores
hook: Com toda a transparência
story: <Agradeço|Agradecemos> a compreensão.
remark: <Agradeço|Agradecemos> a compreensão e a confiança.
save: [Salve|Salve|Salvem o post] para consultar depois.
share: [Compartilhe|Compartilhe|Compartilhem] com quem precisa saber.`),

  disruption: parseCategory(`
hook: <Tive|Tivemos> um imprevisto
hook: Mudança de planos por aqui
hook: Para não pegar ninguém de surpresa
story: <Agradeço|Agradecemos> a compreensão.
story: <Agradeço|Agradecemos> a paciência.
remark: <Agradeço|Agradecemos> a compreensão.
remark: <Peço|Pedimos> desculpas pelo transtorno.
save: [Salve|Salve|Salvem] o aviso para se programar.
share: [Compartilhe|Compartilhe|Compartilhem] com quem precisa saber.
share: [Compartilhe|Compartilhe|Compartilhem] para o aviso chegar a mais gente.`),

  recall: parseCategory(`
hook: <Tive|Tivemos> um imprevisto
hook: Mudança de planos por aqui
hook: Para não pegar ninguém de surpresa
story: <Agradeço|Agradecemos> a compreensão.
story: <Agradeço|Agradecemos> a paciência.
remark: <Agradeço|Agradecemos> a compreensão.
remark: <Peço|Pedimos> desculpas pelo transtorno.
save: [Salve|Salve|Salvem] o aviso para se programar.
share: [Compartilhe|Compartilhe|Compartilhem] com quem precisa saber.
share: [Compartilhe|Compartilhe|Compartilhem] para o aviso chegar a mais gente.`),

  apology: parseCategory(`
hook: <Conto|Contamos> com a [sua compreensão|sua compreensão|compreensão de vocês]
hook: <Devo|Devemos> uma explicação
hook: Não era o que <eu|a gente> queria
hook: <Sinto|Sentimos> muito por isso
story: <Agradeço|Agradecemos> a compreensão.
remark: <Agradeço|Agradecemos> a compreensão.
share: [Compartilhe|Compartilhe|Compartilhem] com quem precisa saber.`),

  setback: parseCategory(`
hook: Essa doeu
hook: Nem todo dia é fácil
hook: Nem tudo sai como a gente espera
hook: Tem dia que pesa
hook: A parte difícil também existe
remark: Não é fácil passar por isso.
share: [Compartilhe|Compartilhe|Compartilhem] com quem vai entender.
share: Quem quiser pode compartilhar.`),

  farewell: parseCategory(`
hook: Um ciclo se encerra
hook: Despedida nunca é fácil
hook: É o fim de um capítulo
hook: Chegou a hora de virar a página
story: Ficam as lembranças e a gratidão.
remark: Ficam as lembranças e a gratidão.
share: [Compartilhe|Compartilhe|Compartilhem] com quem gostaria de saber.`),

  appeal: parseCategory(`
hook: <Conto|Contamos> com [você|você|vocês]
hook: Toda ajuda é bem-vinda
hook: Quem pode dar uma força?
hook: <Preciso|Precisamos> de ajuda
hook: Um minuto de atenção, por favor
hook: Isso precisa chegar a mais gente
hook: Este é um pedido de ajuda
hook: <Venho|Viemos> fazer um apelo
remark: Qualquer ajuda significa muito.
share: Por favor, [compartilhe|compartilhe|compartilhem].
share: [Compartilhe|Compartilhe|Compartilhem], por favor. Pode chegar à pessoa certa.`),

  hardship: parseCategory(`
hook: Um momento difícil por aqui
hook: Não é fácil escrever isto
hook: Uma notícia difícil de dar
remark: <Agradeço|Agradecemos> o carinho e a compreensão.
share: Se puder, compartilhe com quem precisa saber.
share: Quem quiser pode compartilhar.`),

  mourning: parseCategory(`
hook: Com o coração apertado
hook: É difícil encontrar palavras
hook: Fica a saudade
hook: Uma despedida que dói
hook: Com carinho e saudade
hook: Não existe jeito fácil de dizer isto
remark: A saudade vai ser para sempre.
share: Quem quiser pode compartilhar uma lembrança.
share: Se quiser, compartilhe uma lembrança.`),

  mishap: parseCategory(`
hook: Nem tudo sai como planejado
hook: A notícia não é das melhores
hook: Não era o que <eu|a gente> queria contar
hook: Falando com franqueza
remark: <Agradeço|Agradecemos> a compreensão.
share: [Compartilhe|Compartilhe|Compartilhem] com quem precisa saber.`),

  sadNews: parseCategory(`
hook: Não é fácil escrever isto
hook: Com o coração apertado
hook: <Queria|Queríamos> ter uma notícia melhor
hook: Tem coisa que é difícil de contar
remark: <Agradeço|Agradecemos> a quem está por perto.
share: Quem quiser pode compartilhar.`),

  announcement: parseCategory(`
hook: Passando para avisar
hook: Um recado importante
hook: Para todo mundo ficar sabendo
hook: Um minutinho de atenção
hook: <Achei|Achamos> melhor avisar
remark: <Agradeço|Agradecemos> a compreensão.
save: [Salve|Salve|Salvem o post] para não esquecer.
share: [Compartilhe|Compartilhe|Compartilhem] com quem precisa saber.`),

  serious: parseCategory(`
hook: <Preciso|Precisamos> contar uma coisa
hook: Para quem <me|nos> acompanha
hook: <Achei|Achamos> importante contar
hook: <Preciso|Precisamos> dividir isto com [você|você|vocês]
hook: Para quem ainda não soube
hook: <Faço|Fazemos> questão de contar
hook: Falando abertamente
hook: <Tenho|Temos> algo a dizer
hook: Em poucas palavras
hook: <Tenho|Temos> um recado importante
hook: Para quem está sempre por perto
hook: <De mim|Da gente> para [você|você|vocês]
remark: <Queria|Queríamos> que [você soubesse|você soubesse|vocês soubessem].
share: [Compartilhe|Compartilhe|Compartilhem] com quem precisa saber.`),
};
