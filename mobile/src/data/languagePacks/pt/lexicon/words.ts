import { splitList } from '../../splitList';

/** Words whose spelling without diacritics is no other word, or a far rarer one. */
export const accentedWords = splitList(`
  você, vocês, já, só, até, lá, aí, né, há, após, além, aliás, atrás, através, também, porém, alguém, ninguém, parabéns, olá, três, mês, amanhã, manhã, manhãs,
  terça, terças, sábado, sábados, março, será, terá, estará, haverá, ficará, abrirá, fechará, voltará, funcionará, acontecerá, poderá, estávamos, tínhamos, éramos, vê, dói, contém, saí, saída,
  começa, começam, começar, começou, começo, começamos, começando, conheça, conheçam, conheço, faça, façam, faço, peça, peças, peço, esqueça, esqueçam, agradeço, ofereço, lançamento, lançamentos, lançamos, lançar,
  preço, preços, serviço, serviços, espaço, endereço, almoço, almoçar, almoçando, dançando, lançando, tóxico, tóxica, tóxicos, tóxicas, ácido, obrigatório, obrigatória, autônomo, salário, criança, crianças, cabeça, braço, braços, abraço, pescoço, pedaço, força, esforço, dança, mudança, mudanças, diferença, presença, licença, doença,
  confiança, segurança, lembrança, esperança, praça, graça, graças, calça, calças, calçados, laço, laços, trança, tranças, taça, louça, orçamento, maçã, açúcar, açaí, paçoca, linguiça, cachaça, muçarela, garçom, maciça, maciço, avançar, avançado, avançada, abraçar, reforçar, traço, traços, esboço, herança, vizinhança, aliança, alianças, preguiça, justiça, hortaliças, começaram, garçons, garçonete, moça, caroço, lenço, lençol, poço, balanço, cansaço, inchaço, reforço, alcançar, dançar, adoçar, adoçante, liderança, finanças, cobrança,
  último, última, últimos, últimas, próximo, próxima, próximos, próximas, único, única, únicos, únicas, próprio, própria, ótimo, ótima, ótimos, ótimas, péssimo, péssima, fácil, fáceis, difícil, difíceis, rápido, rápida, rápidos, rápidas,
  útil, úteis, grátis, básico, básica, básicos, clássico, clássica, clássicos, típico, típicas, mínimo, máximo, prático, prática, práticas, sério, série, séries, orgânico, orgânica, orgânicos, mágico, físico, física, médico, médica, médio,
  técnico, técnicos, técnica, técnicas, elétrico, elétrica, romântico, acrílico, térmico, úmido, líquido, público, fotográfico, aromáticas, automático,
  café, cafés, chá, chás, água, pães, cardápio, maracujá, fubá, avelã, hortelã, amêndoas, pastéis, purê, pavê, filé, hambúrguer, sanduíche, brócolis, abóbora, acarajé, rodízio, xícara, xícaras, óleo, proteína, proteínas,
  mãe, mães, mamãe, mamães, irmã, vó, vovó, bebê, bebês, família, famílias, cães, fã, pé, pés, cílios, lábios, cutícula, músculo, músculos, glúteos, abdômen, exercício, exercícios, saúde, clínica, estética, psicóloga, câncer, diagnóstico, vítimas, pêsames,
  ateliê, crochê, tricô, macramê, buquê, buquês, cerâmica, estúdio, escritório, sofá, móveis, imóvel, imóveis, condomínio, prédio, suíte, suítes, área, árvore, árvores, raízes, orquídea, orquídeas, tênis, óculos, biquíni, biquínis, boné, acessórios,
  câmera, vídeo, vídeos, página, páginas, número, números, código, catálogo, crédito, débito, dúvida, dúvidas, música, músicas, história, histórias, memória, memórias, vitória, notícia, notícias, negócio, negócios, início, período, férias, época, método,
  hábito, hábitos, benefícios, conteúdo, estratégia, currículo, prêmio, delícia, delícias, fotógrafo, fotógrafa, política, análise, inglês, francês, português, japonês, capítulo, ânimo, importância, distância, infância, ônibus, metrô, domicílio, consultório`);

/** Names that are also common words (Rosa, Clara, Mel, Vitória) are omitted. */
export const properNouns = splitList(`
  Natal, Páscoa, Carnaval, Réveillon, Halloween, Instagram, TikTok, YouTube, LinkedIn, Facebook, Pinterest, WhatsApp, Google, Amazon, Shopee, Elo7, iFood, Pix, Uber, Sympla, Airbnb, Canva, Excel, Spotify, iPhone, ChatGPT, CrossFit, Sebrae, Correios,
  DM, CV, CLT, MEI, CPF, CNPJ, INSS, FGTS, SEO, CEO, PDF, DJ, VIP, HIIT, FPS, TV, CRM, MPB, B2B, SP, RJ, BH, GG, A3, A4, A5,
  Brasil, Portugal, Espanha, França, Itália, Alemanha, Grécia, Japão, Tailândia, México, Colômbia, Chile, Uruguai, Etiópia, Europa, Ásia, África, América, Amazônia,
  Bahia, Ceará, Paraná, Pernambuco, Goiás, Brasília, Curitiba, Florianópolis, Floripa, Fortaleza, Goiânia, Manaus, Belém, Recife, Salvador, Maceió, Campinas, Niterói, Paraty, Búzios, Ubatuba, Olinda, Noronha, Jericoacoara,
  Copacabana, Ipanema, Ibirapuera, Moema, Paris, Londres, Lisboa, Madri, Barcelona, Berlim, Tóquio,
  Adriana, Alice, Aline, Amanda, Ana, André, Antônio, Arthur, Beatriz, Bia, Bianca, Bruna, Bruno, Caio, Camila, Carla, Carlos, Carol, Carolina, Cecília, Cida, Cláudia, Cristina, Dani, Daniel, Daniela, Davi, Débora, Diego, Duda, Eduardo,
  Fábio, Felipe, Fernanda, Fernando, Flávia, Francisco, Gabi, Gabriel, Gabriela, Guilherme, Gustavo, Helena, Henrique, Isabela, Jéssica, Joana, João, Jorge, José, Ju, Júlia, Juliana, Larissa, Laura, Leonardo, Letícia, Luana, Lucas, Lúcia, Luciana,
  Luís, Luiz, Luiza, Marcelo, Márcia, Marcos, Maria, Mariana, Marina, Mateus, Matheus, Miguel, Mônica, Natália, Patrícia, Paula, Paulo, Pedro, Priscila, Rafa, Rafael, Rafaela, Raquel, Renata, Ricardo, Roberto, Rodrigo, Sandra, Sérgio, Sofia, Sônia,
  Tatiana, Thiago, Tiago, Valentina, Vanessa, Vinícius, Zé, Thor, Luna, Nina, Silva, Souza`);
