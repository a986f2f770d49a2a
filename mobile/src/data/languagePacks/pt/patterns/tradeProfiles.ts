import { parseTradeProfiles } from '../../parseTradeProfiles';

// A service precedes the trades that it serves: "fotógrafo de comida" is a photographer.
export const tradeProfiles = parseTradeProfiles(`
fotógrafo de casamento*, fotógrafa de casamento*, fotografia de casamento*: fotografiadecasamento fotografia casamento fotografiaprofissional fotografiabrasil: quem vai casar
fotógraf*: fotografia fotografiabrasil amofotografia olharfotografico: quem ama fotografia
videomaker, filmmaker, audiovisual, drone: audiovisual videomaker producaoaudiovisual filmmaker: quem curte audiovisual
tráfego: trafegopago gestaodetrafego marketingdigital anunciosonline marketing: quem anuncia online
social media, redes sociais: socialmedia redessociais marketingdigital marketing: quem trabalha com redes
marketing, copywriter, seo: marketing marketingdigital negocios comunicacao estrategiadigital: quem tem um negócio
ugc, influenciador*: criacaodeconteudo ugcbrasil criadoresdeconteudo redessociais: quem cria conteúdo
veterinári*: veterinaria medicinaveterinaria saudeanimal medvet animais: quem tem pet
tosa, tosador*: banhoetosa esteticaanimal petshop pets mundopet: quem tem pet
adestra*: adestramento comportamentocanino educacaocanina cachorros: quem tem cachorro
pet sitter, passeador*, dog walker, hotelzinho, para cães, pra cachorro*, para cachorro*: pets cuidadoscompets cachorros mundopet bemestaranimal: quem tem pet
protetora, protetor de animais, resgate de, resgatad*: protecaoanimal causaanimal resgateanimal animais bemestaranimal: quem ama bichos
cão, cães, cachorros: cachorros caes vidadecachorro mundocanino pets: quem ama cachorro
gato*, gatil, felin*: gatos gateiros felinos vidadegato mundofelino: quem ama gatos
aquaris*: aquarismo aquario aquarismobrasil aquaristas peixesornamentais: quem tem aquário
pet, pets, petshop, ração: pets mundopet animaisdeestimacao animais bemestaranimal: quem ama bichos
carros antigos, antigomobil*: carrosantigos antigomobilismo carroantigo classicos carros: quem ama carro antigo
lava jato, lava rápido, estética automotiva: esteticaautomotiva lavajato carros cuidadoscomocarro automotivo: quem tem ciúme do carro
unha*, manicure, nail*, esmalteria: unhas manicure naildesigner unhasbrasil unhaslindas: quem ama unha feita
cílios, lash*: cilios lashdesigner lashbrasil: quem ama cílios
micropigment*: micropigmentacao estetica
sobrancelha*: sobrancelhas designdesobrancelhas estetica: quem cuida da sobrancelha
maquia*: maquiagem maquiagemprofissional make maquiagembrasil: quem ama maquiagem
barbe*: barbearia cortemasculino barbershop barbeiro barba: quem cuida do visual
trancista, trança*: trancista trancas: quem ama tranças
cachos, cachead*, crespo*: cachos cacheadas cabelocacheado crespasecacheadas cabelo: quem tem cachos
depila*: depilacao estetica esteticacorporal
massag*, massot*, spa: massoterapia massagem massoterapeuta bemestar: quem precisa relaxar
esteticista, estética: estetica esteticista cuidadoscomapele: quem adora se cuidar
perfum*: perfumaria perfumes fragrancias: quem ama perfume
cosmético*: cosmeticos cuidadospessoais autocuidado cuidadoscomapele: quem adora se cuidar
tatua*, tattoo*: tatuagem tattoo tattoobrasil artenapele tatuadores: quem ama tatuagem
pierc*: piercing bodypiercing bodypiercer piercingbrasil: quem ama piercing
pilates: pilates pilatesbrasil metodopilates pilateslovers movimento: quem ama pilates
yoga, ioga, ashtanga: yoga yogabrasil praticadeyoga ioga: quem pratica yoga
medita*: meditacao meditar atencaoplena autoconhecimento mindfulness: quem precisa de uma pausa
fisio*: fisioterapia fisioterapeuta fisio reabilitacao saude
nutri*: nutricao nutricionista nutri alimentacao saude
ocupacional, psicopedag*: desenvolvimentoinfantil aprendizagem inclusao neurodesenvolvimento terapias
psicólog*, psicanal*, psicoterap*: saudemental psicologia terapia psicoterapia saudeemocional
dentista, odonto*, ortodont*: odontologia dentista saudebucal odonto
fono*: fonoaudiologia fono comunicacao saude
podólog*: podologia saudedospes cuidadoscomospes saude
pediatr*: pediatria pediatra saudeinfantil infancia saude
doula, amamentação: maternidade doula maternar maes
cuidador de idosos, cuidadora de idosos: cuidadordeidosos idosos terceiraidade cuidadores envelhecimento
farmácia, drogaria: farmacia saude farmaceutico comerciolocal
ótica, óculos: otica oculos saudevisual comerciolocal
corrida$, corrida de rua, corrida de trilha, corredor*, maraton*: corrida corridaderua corredores vidadecorredor: quem corre com você
crossfit: crossfit crossfitbrasil treino: a sua dupla de treino
funcional: treinofuncional funcional treino atividadefisica: a sua dupla de treino
personal trainer, treinador de força, preparador físico, preparadora física: personaltrainer treino educacaofisica atividadefisica treinamento: a sua dupla de treino
jiu jitsu: jiujitsu bjj artesuave artesmarciais tatame: a turma do tatame
luta, lutas, lutador*, boxe, muay thai, karatê, judô: artesmarciais luta treino lutadores: quem curte luta
capoeira: capoeira capoeirabrasil capoeirista culturaafrobrasileira culturapopular: a turma da roda
natação: natacao nadar piscina esporte: quem ama nadar
futebol, futsal: futebol esporte futebolbrasileiro boleiros: quem ama futebol
surf*: surf surfe surfbrasil surfistas mar: quem vive no mar
rpg: rpg rpgdemesa rpgbrasil mestrederpg roleplay: a sua mesa de RPG
xadrez: xadrez xadrezbrasil enxadrista: quem joga xadrez
astronom*, astrônom*: astronomia ceunoturno universo ciencia: quem vive olhando o céu
astrolog*, tarô, taról*: astrologia autoconhecimento espiritualidade: quem curte esoterismo
pesca, pescaria: pesca pescaria pescador natureza: quem ama pescar
observação de aves, passarinh*: aves observacaodeaves avesdobrasil passarinhar birdwatching: quem ama passarinho
cavalo*, haras, equitação: cavalos equinos mundodocavalo: quem ama cavalos
cinema, cinéfil*, filmes, cineasta: cinema filmes cinefilos: quem ama cinema
dorama*, dorameira: dorama doramas kdrama dorameira: quem ama dorama
k pop, kpop: kpop kpopbrasil kpopper: quem ama k-pop
anime*, mangás, cosplay*: geek otaku culturapop: a turma geek
vinil, discos: vinil discosdevinil musica: quem ama vinil
colecion*, antiqu*, antiguidades: colecionismo colecao colecionadores: quem ama uma raridade
miniaturas, maquetes, *modelismo: miniaturas modelismo hobby: quem ama miniaturas
genealogia: genealogia arvoregenealogica historiadafamilia antepassados ancestralidade: quem ama história de família
lettering, caligrafia: lettering caligrafia letteringbrasil: quem ama letra bonita
macramê: macrame feitoamao artesanato: quem ama macramê
escalada: escalada escaladabrasil climbing: quem escala com você
skate, skatista: skate skateboard skatebrasil: quem anda de skate
mergulh*: mergulho fundodomar: quem ama o mar
caiaque, canoa*, remo: remada remar natureza: quem ama remar
calistenia: calistenia treino: a sua dupla de treino
kombucha, fermentados: fermentados fermentacao probioticos: quem curte fermentados
minimalis*: minimalismo vidasimples menosemais: quem quer simplificar a vida
concurseir*: concurseiro concursopublico estudos rotinadeestudos: quem estuda com você
intercâmbio, morando fora: morarfora brasileirospelomundo vidanoexterior: quem sonha em morar fora
beach tennis, vôlei, escola de tênis, quadra, quadras, patins, triatlo: esporte atletas atividadefisica: quem ama esporte
quadrilha, junin*: quadrilhajunina saojoao festajunina arraia culturapopular: quem ama São João
dança, balé, ballet, dance: danca dancar mundodadanca movimento: quem ama dançar
bicicl*, bike, bikes, ciclis*, ciclotur*: bike ciclismo pedal ciclistas pedalando: a turma do pedal
padaria, padeir*, pães, panifica*: paes panificacao pao padaria: quem ama pão quentinho
chocolat*: chocolate chocolateartesanal cacau chocolatras: quem ama chocolate
confeit*, doce*, bolo*, brigad*, brownie*, biscoit*, sobremesa*: confeitaria doces doceria confeitariaartesanal: quem ama um doce
pizza*: pizza pizzas pizzalovers pizzaiolo: quem ama pizza
hamburg*, burger*: hamburguer burger lanche gastronomia: quem ama hambúrguer
lanchonete, lanches, salgad*, pastelaria, food truck: lanches lanchonete comida negociolocal comerciolocal: quem não recusa um lanche
marmit*, quentinha*: marmitaria marmita marmitex comidadeverdade alimentacao: quem vive de marmita
sushi, temak*, restaurante japonês: comidajaponesa sushi culinariajaponesa gastronomia: quem ama comida japonesa
açaiteria, ^açaí, loja de açaí: acai acailovers acainatigela amoacai acaiteria: quem ama açaí
sorvet*, gelat*: sorvete sorveteria amosorvete sobremesa: quem ama sorvete
churras*, espeto*, espetinho*: churrasco churrasqueiro brasa carnes: a turma do churrasco
açougue, carnes: acougue carnes casadecarnes comerciolocal: a turma do churrasco
peixaria, pescados: peixaria peixe pescados comerciolocal: quem ama peixe
queijaria, queijos, laticínio*: queijo queijoartesanal queijobrasileiro produtorlocal: quem ama queijo
adega, vinho*, vinícola: vinho vinhosbrasil mundodovinho adega: quem ama vinho
cervej*: cerveja cervejaartesanal culturacervejeira cervejeiros: quem ama cerveja
cachaça*, alambique: cachaca alambique cachacaartesanal cachacaria: quem aprecia cachaça
bartender, coquetel*: coquetelaria bartender drinks mixologia bar: quem ama um bom drinque
restaurante, bistrô, cantina: restaurante comerciolocal negociolocal: quem ama comer bem
bar, boteco, pub: bar boteco barzinho botequim: a turma do bar
hortifrúti, feirante, sacolão: hortifruti feira feirante frutaseverduras comerciolocal: quem ama uma feira
melipon*: meliponicultura abelhassemferrao abelhasnativas abelhas mel: quem ama abelhas
compostagem, minhocário: compostagem minhocario sustentabilidade lixozero adubo: quem ama uma horta
apicult*, mel, apiário: apicultura abelhas mel apiario apicultor: quem gosta de abelhas
pousada, hotel, hostel, chalé*, temporada: hospedagem turismo viagem hotelaria: quem ama viajar
horta, hortas, hidroponia: horta cultivo horticultura plantar: quem ama uma horta
agric*, agrônom*, sítio, fazenda, produtor rural, produtora rural, de leite, cafeicult*, galinha*, cabras, ovelhas: vidanocampo agro produtorrural campo roca: quem ama a vida no campo
floric*, florista, flores: flores floricultura florista artefloral: quem ama flores
bonsai, orquíd*, suculenta*, terrário*: plantas cultivo jardinagem natureza: quem ama plantas
paisagis*, jardineir*: paisagismo jardinagem jardim plantas jardins: quem ama jardim
camping, trilha*: natureza aventura ecoturismo arlivre trilheiros: quem ama natureza
guia de, passeios: turismo guiadeturismo passeios turismolocal viagem: quem adora passear
velas: velasartesanais velas feitoamao artesanal: quem ama velas
saboaria, sabonete*: saboaria saboariaartesanal feitoamao artesanal: quem ama sabonete artesanal
cerâmic*, ceramista: ceramica ceramicaartesanal ceramista feitoamao: quem ama cerâmica
crochê, amigurumi*: croche crochebrasil feitoamao artesanato crocheteiras: quem ama crochê
tricô: trico tricobrasil feitoamao artesanato tricoteiras: quem ama tricô
bordad*: bordado bordadobrasil bordadeiras artesanato artetextil: quem ama bordado
joia*, joalh*, semijoia*, biju*: acessorios acessoriosfemininos estilo: quem ama acessórios
marcen*, planejados: marcenaria marceneiro madeira moveis: quem curte marcenaria
estofador*, estofaria: estofaria estofados moveis
costur*, alfaiat*, armarinho: costura corteecostura costurando: quem gosta de costura
sapateiro, sapataria: sapataria sapateiro calcados consertodesapatos comerciolocal
brechó: brecho modacircular modasustentavel segundamao consumoconsciente: quem ama garimpar
streetwear: streetwear streetwearbrasil modaurbana culturaurbana estilo: quem curte streetwear
plus size: modaplussize plussize modainclusiva estilo
moda infantil, roupa infantil: modainfantil roupainfantil modakids criancas: quem tem criança em casa
moda feminina: modafeminina roupasfemininas estilo modabrasil
moda masculina: modamasculina estilomasculino roupasmasculinas estilo
calçado*, sapatos: calcados sapatos estilo: quem ama sapatos
papelaria, encaderna*: papelaria papelariacriativa: quem ama papelaria
aquarel*: aquarela aquarelabrasil pintura artesvisuais artistasbrasileiros: quem ama aquarela
ilustra*: ilustracao desenho artesvisuais artistasbrasileiros: quem ama ilustração
mural*, grafit*: arteurbana muralismo grafite artederua artistasbrasileiros: quem curte arte urbana
escritor, escritora, poeta, poesia, editora: literatura literaturabrasileira escrita autoresnacionais livros: quem ama ler
livraria, sebo: livros livraria leitura literatura leitores: quem ama ler
organizer: personalorganizer organizacao casaorganizada organizar: quem ama casa arrumada
arquitet*: arquitetura arquitetos arquiteturabrasileira projetos: quem ama arquitetura
engenheiro civil, engenheira civil, engenharia: engenharia engenhariacivil construcaocivil obra construcao: quem está em obra
energia solar, fotovolt*: energiasolar energialimpa energiarenovavel fotovoltaico: quem reclama da conta de luz
eletricista: eletricista eletrica servicoseletricos eletricidade: quem cuida da casa
encanador*, hidráulic*, desentup*: encanador hidraulica encanamento: quem cuida da casa
ar condicionado, refrigeração, climatiza*: arcondicionado climatizacao refrigeracao hvac
pintor residencial, pintura residencial, pintor de parede*: pinturaresidencial pintorprofissional pintura pintores: quem vai reformar
pedreiro, reforma*, construção, construtora, gesseiro, telhad*: obra construcao construcaocivil reforma: quem está em obra
amolador, afiação: afiacao amolador facas cutelaria
chaveiro: chaveiro chaves fechaduras comerciolocal
serralh*: serralheria serralheiro solda
vidraç*: vidracaria vidros vidraceiro
piscineiro, piscinas: piscina piscineiro piscinas tratamentodepiscina: quem tem piscina
dedetiza*: dedetizacao controledepragas dedetizadora
lavanderia: lavanderia roupas comerciolocal
diarista, limpeza, faxin*, higieniza*: limpeza limpezaprofissional higienizacao cuidadoscomacasa: quem ama casa limpa
moto, motos, motociclis*: motos motociclismo duasrodas motociclistas: quem anda de moto
borrach*, pneu*: borracharia borracheiro pneus carros automotivo: quem dirige
funilaria, martelinho: funilaria funilariaepintura oficina carros automotivo: quem tem carro
^mecânico, ^mecânica, oficina mecânica, auto center, autoelétrica: oficinamecanica mecanica mecanicaautomotiva carros automotivo: quem dirige
seminovos, veículos: seminovos carros veiculos lojadecarros: quem quer trocar de carro
autoescola, cfc: autoescola cnh habilitacao transito cfc: quem vai tirar a CNH
frete*, mudanças: fretes mudancas fretesemudancas transporte carreto: quem vai se mudar
caminhoneir*, caminhão: caminhao vidanaestrada caminhoneiros boleia estrada: quem vive no trecho
motorista, táxi: motorista transporte naestrada
assistência técnica, celular*, informática, eletrodoméstico*: assistenciatecnica tecnologia manutencao conserto eletronicos
desenvolvedor*, programador*, software: tecnologia programacao desenvolvimento devbrasil software: quem curte tecnologia
contab*, contador$, contadora$, mei: contabilidade empreendedorismo contador gestao empresas: quem tem um negócio
finanças, financeir*: financas educacaofinanceira financaspessoais planejamentofinanceiro dinheiro
seguros: seguros corretoradeseguros seguro
advog*, advocacia: direito advocacia juridico advogados mundojuridico
rh, recursos humanos, carreira: recursoshumanos carreira gestaodepessoas mercadodetrabalho vidaprofissional
libras: libras linguadesinais acessibilidade inclusao: quem quer aprender Libras
inglês: ingles aprenderingles auladeingles idiomas: quem estuda inglês
idioma*, espanhol, tradutor*: idiomas linguas linguagem comunicacao: quem ama idiomas
sanfon*, acordeon, forró: sanfona acordeon forro sanfoneiro musica: quem ama um forró
músic*, banda, cantor*, dj, coral, violão, luthier, piano, guitarr*, baterista: musica musicos: quem ama música
teatro, circo: artescenicas cultura artistas palco culturabrasileira: quem ama um palco
berçário, creche, educação infantil, escola infantil: educacaoinfantil primeirainfancia infancia educacao escola: quem tem criança pequena
reforço, matemática, redação, alfabetização, cursinho, concurso*, professor$, professora$, particular*, escola$: educacao estudos ensino aprendizagem estudantes
podcast*: podcast podcastbrasil podcaster podosfera: quem ama podcast
jogos de tabuleiro, board game*: jogosdetabuleiro boardgames boardgamesbrasil jogos: a turma da
game, games, gamer, jogos, streamer: games gamer gamerbr jogos videogame: quem joga com você
festas, de festa, eventos, buffet, cerimoni*, celebrante: eventos festas: quem ama uma festa
designer gráfic*, design gráfico, ^designer$: design designgrafico designer comunicacaovisual: quem curte design
gráfica: grafica impressao graficarapida comunicacaovisual
ong, associação, ação social: solidariedade acaosocial projetosocial terceirosetor voluntariado
mercadinho, mercearia, supermercado, empório, ^mercado$, ^loja$: comerciolocal compredobairro varejo compredopequeno negociolocal
`);
