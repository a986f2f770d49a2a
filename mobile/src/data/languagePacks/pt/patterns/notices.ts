import { parseCategory } from '../../parseCategory';

export const noticePatterns = {
  notice: parseCategory(`
hook: Para ninguém esquecer
hook: Anota aí
hook: Só para avisar
hook: Fica o aviso
hook: Para não ficar dúvida
remark: Qualquer dúvida, é só chamar.
save: [Salve|Salve|Salvem o post] para ter à mão.
share: [Compartilhe|Compartilhe|Compartilhem] com quem precisa saber.`),

  vacation: parseCategory(`
hook: Pausa à vista
hook: Para se programar
hook: Anota na agenda
hook: Aviso de pausa
hook: É só uma pausa
remark: A gente se vê na volta.
save: [Salve|Salve|Salvem o post] para se programar.
share: [Compartilhe|Compartilhe|Compartilhem] com quem precisa saber.`),

  priceRise: parseCategory(`
hook: Sobre os valores
hook: Com transparência
hook: Aviso sobre preços
hook: Para não pegar ninguém de surpresa
hook: Papo franco
story: <Agradeço|Agradecemos> a compreensão.
remark: <Agradeço|Agradecemos> a compreensão e a confiança.
save: [Salve|Salve|Salvem o post] para consultar depois.
share: [Mande|Mande|Mandem] para quem também é cliente.`),

  disruption: parseCategory(`
hook: Aviso importante
hook: Mudança de planos
hook: <Tive|Tivemos> um imprevisto
hook: Atenção
hook: Para não pegar ninguém de surpresa
story: <Agradeço|Agradecemos> a compreensão.
story: <Agradeço|Agradecemos> a paciência.
remark: <Agradeço|Agradecemos> a compreensão.
remark: <Peço|Pedimos> desculpas pelo transtorno.
save: [Salve|Salve|Salvem] o aviso para se programar.
share: [Mande|Mande|Mandem] este aviso para quem precisa saber.`),

  recall: parseCategory(`
hook: Aviso de segurança
hook: Atenção, por favor
hook: Comunicado urgente
hook: Importante
hook: [Leia|Leia|Leiam] com atenção
story: <Peço|Pedimos> desculpas pelo ocorrido.
remark: Em caso de dúvida, [fale|fale|falem] <comigo|com a gente> antes de usar ou consumir.
save: [Salve|Salve|Salvem] este aviso para conferir o produto.
share: [Compartilhe|Compartilhe|Compartilhem] com quem possa ter comprado.
fallbackTag: recall`),

  apology: parseCategory(`
hook: <Devo|Devemos> uma explicação
hook: <Sinto|Sentimos> muito
hook: Com toda a franqueza
hook: Não era para ser assim
hook: Sobre o que aconteceu
story: <Agradeço|Agradecemos> a compreensão.
remark: <Agradeço|Agradecemos> a compreensão.
share: [Compartilhe|Compartilhe|Compartilhem] com quem precisa saber.`),

  setback: parseCategory(`
hook: Essa doeu
hook: Nem tudo são flores
hook: Dia difícil
hook: Um desabafo
hook: Nem sempre dá certo
remark: Agora é respirar fundo e seguir.
share: [Mande|Mande|Mandem] para quem vai entender.
fallbackTag: desabafo`),

  farewell: parseCategory(`
hook: Fim de um ciclo
hook: Hora da despedida
hook: Despedida nunca é fácil
hook: Um capítulo se encerra
hook: Hora de virar a página
story: Ficam as lembranças e a gratidão.
remark: Ficam as lembranças e a gratidão.
share: [Compartilhe|Compartilhe|Compartilhem] com quem fez parte dessa história.
fallbackTag: despedida`),

  appeal: parseCategory(`
hook: <Preciso|Precisamos> de ajuda
hook: <Conto|Contamos> com [você|você|vocês]
hook: Pedido de ajuda
hook: Toda ajuda conta
hook: Quem pode dar uma força?
hook: Atenção, por favor
remark: Qualquer ajuda significa muito.
share: [Compartilhe|Compartilhe|Compartilhem] para chegar a quem pode ajudar.
share: Por favor, [compartilhe|compartilhe|compartilhem].
fallbackTag: ajuda
fallbackTag: solidariedade`),

  hardship: parseCategory(`
hook: Momento difícil
hook: Não é fácil escrever isto
hook: Notícia difícil
hook: De coração aberto
hook: Dias difíceis por aqui
remark: <Agradeço|Agradecemos> o carinho e a compreensão.
share: Se puder, compartilhe com quem precisa saber.`),

  mourning: parseCategory(`
hook: Com o coração apertado
hook: Com muita tristeza
hook: Fica a saudade
hook: Faltam palavras
hook: Com carinho e saudade
remark: Vai fazer muita falta.
share: Se quiser, compartilhe uma lembrança.
fallbackTag: luto
fallbackTag: saudade
fallbackTag: homenagem`),

  mishap: parseCategory(`
hook: Nem tudo sai como planejado
hook: A notícia não é das melhores
hook: Com franqueza
hook: Não estava nos planos
remark: <Agradeço|Agradecemos> a compreensão.
share: [Compartilhe|Compartilhe|Compartilhem] com quem precisa saber.`),

  sadNews: parseCategory(`
hook: Não é fácil escrever isto
hook: Com o coração apertado
hook: <Queria|Queríamos> ter notícia melhor
hook: De coração aberto
remark: <Agradeço|Agradecemos> a quem está por perto.
share: Se puder, compartilhe com quem gostaria de saber.
fallbackTag: umdiadecadavez
fallbackTag: forca`),

  announcement: parseCategory(`
hook: Passando para avisar
hook: Recado importante
hook: Atenção
hook: Fica o aviso
hook: Comunicado
remark: Qualquer dúvida, é só chamar.
save: [Salve|Salve|Salvem o post] para não esquecer.
share: [Compartilhe|Compartilhe|Compartilhem] com quem precisa saber.
fallbackTag: aviso
fallbackTag: comunicado
fallbackTag: avisoimportante`),

  serious: parseCategory(`
hook: Importante
hook: Para quem <me|nos> acompanha
hook: <Preciso|Precisamos> contar
hook: Direto ao ponto
hook: Para quem ainda não soube
hook: Com sinceridade
hook: Falando abertamente
hook: Um recado
hook: De coração aberto
hook: Sem rodeios
hook: Um minuto de atenção
hook: Com transparência
remark: Qualquer coisa, <estou|estamos> por aqui.
share: Se puder, compartilhe com quem gostaria de saber.`),
};
