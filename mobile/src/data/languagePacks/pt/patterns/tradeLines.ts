import { parseTradeLines } from '../../parseSubjects';

export const tradeLines = parseTradeLines(`
# | tatua*, tattoo*
Qual ideia você ainda quer pôr na pele?
Meia ideia já basta para começar a conversa.
A primeira olhada no espelho nunca perde a graça.
Durma e coma bem antes da sessão.

# photography | fotógraf*, videomaker, filmmaker
O que chama a sua atenção em uma foto assim?
Tem coisa que merece um bom registro.
Um clique leva um instante e fica por anos.
Antes de clicar, repare de onde vem a luz.

# fashion | streetwear, costur*, calçado*, sapatos, bolsas
Isso faz o seu estilo?
Já dá para imaginar o look completo.
Vestir o que a gente gosta muda o dia.
Antes de comprar, pense em três combinações com o que você já tem.

# | músic*, banda, cantor*, violão, piano, canto
Qual é a sua história com isso?
Com música, qualquer dia fica melhor.
Por trás de poucos minutos de som tem muito ensaio.
Grave o ensaio e ouça depois, para saber o que ajustar.

# travel | hotel$, pousada, hostel, chalé*, camping, trilha*, turismo, mergulho
Você já viveu essa experiência?
Já dá vontade de arrumar a mala.
Toda viagem rende uma história para contar.
Deixe um tempo livre no roteiro para o que aparecer no caminho.

# books | autor, autora, poeta, poesia, editora
Como é isso para você?
Sempre cabe mais um livro na lista.
Entre leitores, cada um tem a sua história com os livros.
Poucas páginas por dia já mantêm o hábito.

# | contab*, contador$, contadora$, mei, finanças, financeir*
Qual é a sua maior dúvida sobre isso?
Com as contas em ordem, sobra cabeça para o resto.
Número assusta menos quando alguém explica.
Separe um dia fixo no mês para olhar as contas.

# | psic*, terapeuta
O que você gostaria de entender melhor sobre isso?
Não é preciso saber por onde começar.
Cada pessoa tem a sua história e o seu tempo.
Anotar o que você percebe no dia a dia ajuda na hora de conversar.

# | assistência técnica, celular*, informática
Você já precisou lidar com isso?
Antes de trocar de aparelho, vale uma avaliação.
A gente só nota quanto usa um aparelho quando ele falha.
Anote quando o defeito aparece, porque isso agiliza o diagnóstico.

# | unha*, manicure, nail*, esmalteria
Qual é a sua experiência com isso?
Você merece esse tempinho de cuidado.
Em matéria de unha, cada detalhe conta.
Hidrate as cutículas todo dia para manter o acabamento.

# | barbe*
O que você acha disso?
Visual em dia muda a semana.
Na cadeira do barbeiro, nunca falta assunto.
Uma foto de referência explica melhor que mil palavras.

# | veterinári*
Qual é a sua maior dúvida sobre isso?
Cuidar cedo é o melhor jeito de proteger o seu pet.
Eles não falam, mas sempre dão sinais.
Mudou o apetite ou o comportamento? Vale uma consulta.

# | dentista, odonto*, fisio*, nutri*, fono*, podólog*, pediatr*, médic*, farmácia
Qual é a sua maior dúvida sobre isso?
Tudo começa com uma boa conversa e uma avaliação.
Em saúde, cada caso é um caso.
Anote suas dúvidas e leve para a próxima consulta.

# | advog*, advocacia, despachante, seguros
Qual é a sua maior dúvida sobre isso?
Com orientação, fica mais fácil decidir.
Por trás de cada documento existe uma história.
Leia tudo antes de assinar e guarde uma cópia.

# | mecânic*, automotiv*, borrach*, funilaria, motos, bicicletas
Você já precisou lidar com isso?
Cuidar agora evita dor de cabeça no caminho.
Na oficina, cada detalhe conta.
Anote a data de cada serviço para não perder o próximo.

# | eletricista, encanador*, pedreiro, gesseiro, serralh*, vidraç*, chaveiro, refrigeração, ar condicionado, pintor residencial
Você já lidou com isso em casa?
Serviço bem feito poupa dor de cabeça depois.
Cada serviço tem os seus detalhes.
Peça o orçamento por escrito, com material e prazo.

# | diarista, limpeza, faxin*, lavanderia, organizer
Como você cuida disso em casa?
Com isso resolvido, sobra tempo para você.
Poucas coisas dão tanta paz quanto tudo em ordem.
Um pouquinho por dia evita o acúmulo do fim de semana.

# | dança, balé, ballet
Qual é a sua história com a dança?
Nunca é tarde para começar a dançar.
Quando a música começa, o resto fica lá fora.
Aprenda o passo devagar e só depois acelere.

# | idioma*, inglês, espanhol, matemática, redação, reforço, concurso*
Qual é a sua maior dificuldade nesse assunto?
Com orientação, o estudo rende mais.
O melhor momento é o “ah, agora entendi”.
Estudar um pouco por dia rende mais que tudo na véspera.

# | sítio, agric*, produtor rural, apicult*, criação de galinha*
Você já viu isso de perto?
É bom conhecer de perto quem produz.
No campo, quem dita o ritmo é a natureza.
Pergunte a quem produz o que está na melhor época.

# | floric*, florista
Qual é a sua flor favorita?
Flor não precisa de data especial.
Trabalhar entre cores e perfumes nunca perde a graça.
Longe do calor e do vento, as flores duram mais.

# | marcen*, planejados, estofador*
O que você gostaria de saber sobre isso?
Móvel bem feito acompanha a casa por anos.
Ver a peça tomar forma é a melhor parte.
Meça o espaço, as portas e o elevador antes de encomendar.

# | cerimoni*, festas, balões
O que não pode faltar em uma boa festa?
A sua parte é aproveitar com quem você gosta.
Todo o preparo vale pelo olhar de quem chega.
Comece pela lista de convidados, porque o resto depende dela.

# | confeit*, doce*, bolo*, brigad*, biscoit*, chocolat*, sorvet*
Quem aí também não resiste?
Sempre cabe um docinho no dia.
A melhor parte é ver a cara de quem prova.
Para datas especiais, encomende com antecedência.

# | boteco, ^bar, adega, cervej*
Quem você chamaria para vir junto?
Só falta escolher a companhia.
As melhores conversas acontecem em volta da mesa.
Intercale com água e combine a volta antes de sair.

# bakery |
Quem aí também é fã?
Só de pensar, já dá água na boca.
Cheiro de forno ligado melhora qualquer dia.
Em receita de forno, pesar os ingredientes evita surpresa.

# cafe |
Quem aí também é fã?
É um bom motivo para fazer uma pausa.
Tem pausa que melhora o dia inteiro.
Na dúvida, conte do que você gosta e peça uma sugestão.

# restaurant | pizza*, hamburg*, lanchonete, marmit*, sushi, salgad*, pastelaria
Quem você chamaria para vir junto?
Só de pensar, já abre o apetite.
Comida boa sempre junta gente em volta.
Na dúvida, pergunte qual é a sugestão da casa.

# cooking |
Como você faz aí na sua casa?
Dá vontade de ir direto para a cozinha.
Na cozinha, cada pessoa tem o seu segredinho.
Separe todos os ingredientes antes de começar.

# fitness | crossfit, corrida, treinador*, triatlo, natação, muay thai, jiu jitsu, futebol
Como é isso na sua rotina?
Dá para começar no seu ritmo.
No treino, cada corpo responde de um jeito.
Constância vale mais que intensidade, então comece com o que cabe na semana.

# yoga | pilates
Como é isso para você?
Reserve um tempo para você.
Cada prática é diferente da anterior.
Respeite o limite do dia e deixe a respiração dar o ritmo.

# beauty | sobrancelha*, micropigment*, lash*, cílios, depila*, massot*
Qual é a sua experiência com isso?
Você merece um tempo só seu.
Em beleza, não existe receita que sirva para todo mundo.
Cada pele reage de um jeito, então peça orientação.

# hair | trancista
Qual é a sua experiência com isso?
O seu cabelo merece esse cuidado.
Cada cabelo responde de um jeito.
Antes de qualquer mudança, conte tudo o que já passou pelos fios.

# handmade |
O que você tem curiosidade de saber sobre isso?
O que é feito à mão tem outro valor.
Cada peça leva tempo, paciência e carinho.
Trabalho manual leva tempo, então encomende com antecedência.

# art |
O que isso desperta em você?
Sempre cabe mais arte na vida.
Entre a ideia e o resultado, muita coisa muda.
Guarde os primeiros estudos, porque eles mostram a evolução.

# interior | arquitet*
Como seria isso na sua casa?
A sua casa pode ter mais a sua cara.
São os detalhes que dão cara de lar.
Meça o espaço e pense na rotina antes de decidir.

# plants | bonsai, orquíd*, suculenta*, roseira*
Qual é a sua experiência com isso?
Sempre cabe um pouco mais de verde.
Quem cuida de planta aprende a ter paciência.
Observe as folhas, porque elas mostram do que a planta precisa.

# pets | cão, cães, gatos
Como é isso aí na sua casa?
Quem dá tanto carinho merece todo o cuidado.
Com bicho por perto, nenhum dia é igual.
Apresente qualquer novidade aos poucos, no tempo do seu pet.

# parenting | berçário, doula
Como é isso aí na sua casa?
Com apoio, cada fase fica mais leve.
Com criança, cada fase traz um aprendizado.
Cada família tem o seu ritmo, então vá com calma nas comparações.

# realEstate | corretor de lançamentos, ^corretor$
Quanto isso pesa na sua escolha de imóvel?
Com orientação, a decisão fica mais tranquila.
Por trás de cada chave tem um plano de vida.
Confira a documentação e todos os custos antes de assinar.

# marketing |
Como você lida com isso no seu negócio?
Com estratégia, o esforço rende mais.
Por trás de todo resultado tem muito teste.
Defina um objetivo por vez e acompanhe o resultado.`);
