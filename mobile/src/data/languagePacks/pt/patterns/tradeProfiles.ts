import { parseTradeProfiles } from '../../parseTradeProfiles';

// A service precedes the trades that it serves: "fotógrafo de comida" is a photographer.
export const tradeProfiles = parseTradeProfiles(`
fotógrafo de casamento*, fotógrafa de casamento*, fotografia de casamento*: fotografiadecasamento fotografia casamento fotografiaprofissional fotografiabrasil
fotógraf*: fotografia fotografiabrasil fotografos olharfotografico fotografar vidadefotografo
videomaker, filmmaker, audiovisual, drone: audiovisual videomaker producaoaudiovisual filmmaker audiovisualbrasileiro
tráfego: trafegopago gestaodetrafego marketingdigital anunciosonline marketing
social media, redes sociais: socialmedia redessociais marketingdigital gestaoderedessociais marketing
marketing, copywriter, seo: marketing marketingdigital negocios comunicacao estrategiadigital marketingbrasil
ugc, influenciador*: criacaodeconteudo ugcbrasil criadoresdeconteudo redessociais conteudodigital
veterinári*: veterinaria medicinaveterinaria saudeanimal medvet animais pets
tosa, tosador*: banhoetosa esteticaanimal petshop pets mundopet
adestra*: adestramento adestramentodecaes comportamentocanino educacaocanina cachorros
pet sitter, passeador*, dog walker, hotelzinho, para cães, pra cachorro*, para cachorro*: pets cuidadoscompets cachorros mundopet bemestaranimal universopet
protetora, protetor de animais, resgate, resgatad*: protecaoanimal causaanimal resgateanimal animais bemestaranimal
cão, cães, cachorros: cachorros caes vidadecachorro mundocanino pets
gato*, gatil, felin*: gatos gateiros felinos vidadegato mundofelino
aquaris*: aquarismo aquario aquarismobrasil aquaristas peixesornamentais
pet, pets, petshop, ração: pets mundopet animaisdeestimacao animais bemestaranimal universopet
lava jato, lava rápido, estética automotiva: esteticaautomotiva lavajato carros cuidadoscomocarro automotivo
unha*, manicure, nail*, esmalteria: unhas manicure naildesigner unhasbrasil vidademanicure mundodasunhas
cílios, lash*: cilios lashdesigner extensaodecilios lashbrasil estudiodebeleza
micropigment*: micropigmentacao micropigmentacaobrasil dermopigmentacao estetica estudiodebeleza
sobrancelha*: sobrancelhas designdesobrancelhas designerdesobrancelhas estudiodebeleza estetica
maquia*: maquiagem maquiagemprofissional make maquiagembrasil universodamaquiagem
barbe*: barbearia barbeiro barbershop barbeirosbrasil barbeariabrasil vidadebarbeiro
trancista, trança*: trancista trancas trancistasbrasil trancasafro vidadetrancista
cacho, cachos, cachead*, crespo*: cachos cacheadas cabelocacheado crespasecacheadas cabelo
depila*: depilacao depilacaoprofissional estetica esteticacorporal estudiodebeleza
massag*, massot*, spa: massoterapia massagem massoterapeuta terapiascorporais bemestar
esteticista, estética: estetica esteticista esteticaprofissional cuidadoscomapele esteticabrasil mundodaestetica
perfum*: perfumaria perfumes fragrancias mundodosperfumes perfumariabrasil
cosmético*: cosmeticos cuidadospessoais autocuidado cuidadoscomapele produtosdebeleza
tatua*, tattoo*: tatuagem tattoo tattoobrasil estudiodetatuagem artenapele tatuadores
pierc*: piercing bodypiercing bodypiercer piercingbrasil perfuracao
pilates: pilates studiopilates pilatesbrasil metodopilates movimento pilateiros
yoga, ioga, ashtanga: yoga yogabrasil praticadeyoga ioga vidacomyoga comunidadeyoga
medita*: meditacao meditar atencaoplena autoconhecimento mindfulness
fisio*: fisioterapia fisioterapeuta fisio reabilitacao saude fisioterapiabrasil
nutri*: nutricao nutricionista nutri alimentacao saude nutricaobrasil
ocupacional, psicopedag*: desenvolvimentoinfantil aprendizagem inclusao neurodesenvolvimento terapias
psicólog*, psicanal*, psicoterap*: saudemental psicologia terapia psicoterapia saudeemocional psicologiabrasil
dentista, odonto*, ortodont*: odontologia dentista saudebucal odonto consultorioodontologico odontologiabrasil
fono*: fonoaudiologia fono fonoaudiologiabrasil comunicacao saude
podólog*: podologia saudedospes cuidadoscomospes podologiabrasil saude
pediatr*: pediatria pediatra saudeinfantil infancia saude
doula, amamentação: maternidade doula maternar apoiomaterno maes
cuidador de idosos, cuidadora de idosos: cuidadordeidosos idosos terceiraidade cuidadores envelhecimento
farmácia, drogaria: farmacia saude farmaceutico cuidadoscomasaude comerciolocal
ótica, óculos: otica oculos saudevisual oticabrasil comerciolocal
corrida, corredor*: corrida corridaderua corredores corredoresderua vidadecorredor
crossfit: crossfit crossfitbrasil treino crossfiteiros condicionamentofisico
funcional: treinofuncional funcional treinamentofuncional treino atividadefisica
personal trainer, treinador de força, preparador físico, preparadora física: personaltrainer treino educacaofisica atividadefisica treinamento vidadepersonal
jiu jitsu: jiujitsu bjj artesuave artesmarciais tatame
luta*, boxe, muay thai, karatê, judô: artesmarciais luta treino lutadores esportedecombate
capoeira: capoeira capoeirabrasil capoeirista culturaafrobrasileira culturapopular
natação: natacao nadar natacaobrasil piscina esporte
futebol, futsal: futebol esporte futebolbrasileiro boleiros vidadeatleta
surf*: surf surfe surfbrasil surfistas mar
beach tennis, vôlei, escola de tênis, quadra*, escalada, skate, patins, triatlo, remo: esporte esportebrasil atletas vidadeatleta atividadefisica
dança, balé, ballet, dance: danca dancar dancabrasil mundodadanca movimento
bicicl*, bike, bikes, ciclis*, ciclotur*: bike ciclismo pedal ciclistas pedalando
padaria, padeir*, pães, panifica*: padaria panificacao paes vidadepadeiro padoca comerciolocal
chocolat*: chocolate chocolateria chocolateartesanal cacau chocolatras
confeit*, doce*, bolo*, brigad*, brownie*, biscoit*, sobremesa*: confeitaria doces doceria confeitariaartesanal confeitariabrasil mundodaconfeitaria
pizza*: pizzaria pizza pizzaiolo vidadepizzaiolo comerciolocal negociolocal
hamburg*, burger*: hamburgueria hamburguer burger lanche gastronomia
lanchonete, lanches, salgad*, pastelaria, food truck: lanches lanchonete comida negociolocal comerciolocal
marmit*, quentinha*: marmitaria marmita marmitex comidadeverdade alimentacao
sushi, temak*, restaurante japonês: comidajaponesa sushi culinariajaponesa restaurantejapones gastronomia
açaiteria, ^açaí, loja de açaí: acai acaiteria acaibrasil gelados comerciolocal
sorvet*, gelat*: sorveteria sorvete sorveteiro gelados comerciolocal
churras*, espet*: churrasco churrasqueiro brasa carnes churrascobrasileiro
açougue, carnes: acougue carnes casadecarnes acougueiro comerciolocal
peixaria, pescados: peixaria peixe pescados peixeiro comerciolocal
queijaria, queijos, laticínio*: queijaria queijo queijoartesanal queijobrasileiro produtorlocal
adega, vinho*, vinícola: vinho vinhosbrasil mundodovinho enofilos adega
cervej*: cervejaria cerveja cervejaartesanal culturacervejeira cervejeiros
cachaça*, alambique: cachaca alambique cachacaartesanal cachacaria cachacadealambique
bartender, coquetel*: coquetelaria bartender drinks mixologia bar
restaurante, bistrô, cantina: restaurante vidaderestaurante comerciolocal negociolocal bareserestaurantes restaurantesbrasil
bar, boteco, pub: bar boteco barzinho botequim vidadeboteco
hortifrúti, feirante, sacolão: hortifruti feira feirante frutaseverduras comerciolocal
apicult*, mel, apiário: apicultura abelhas mel apiario apicultor
pousada, hotel, hostel, chalé*, temporada: hospedagem turismo viagem hotelaria hospitalidade
horta*: horta cultivo horticultura daterra plantar
agric*, agrônom*, sítio, fazenda, produtor rural, produtora rural, de leite, cafeicult*, galinha*, cabras, ovelhas: vidanocampo agro produtorrural campo roca
floric*, florista, flores: flores floricultura florista artefloral vidadeflorista
bonsai, orquíd*, suculenta*, terrário*: plantas cultivo jardinagem botanica natureza
paisagis*, jardineir*: paisagismo jardinagem jardim plantas jardins
camping, trilha*: natureza aventura ecoturismo arlivre trilheiros
guia de, passeios: turismo guiadeturismo passeios turismolocal viagem
velas: velasartesanais velas feitoamao artesanal compredequemfaz
saboaria, sabonete*: saboaria saboariaartesanal feitoamao artesanal compredequemfaz
cerâmic*, ceramista: ceramica ceramicaartesanal ceramista feitoamao ateliedeceramica ceramicabrasileira
crochê, amigurumi*: croche crochebrasil feitoamao artesanato crocheteiras crochetando
tricô: trico tricobrasil feitoamao artesanato tricoteiras
bordad*: bordado bordadobrasil bordadeiras artesanato artetextil
joia*, joalh*, semijoia*, biju*: acessorios acessoriosfemininos estilo modaeacessorios compredopequeno
marcen*, planejados: marcenaria marceneiro marcenariabrasil madeira moveis vidademarceneiro
estofador*, estofaria: estofaria tapecaria estofados moveis estofador
costur*, alfaiat*, armarinho: costura ateliedecostura corteecostura costurando mundodacostura costurabrasil
sapateiro, sapataria: sapataria sapateiro calcados consertodesapatos comerciolocal
brechó: brecho modacircular modasustentavel segundamao consumoconsciente
streetwear: streetwear streetwearbrasil modaurbana culturaurbana estilo
plus size: modaplussize plussize plussizebrasil modainclusiva estilo
moda infantil, roupa infantil: modainfantil roupainfantil lojainfantil modakids criancas
moda feminina: modafeminina roupasfemininas lojaderoupas estilo modabrasil
moda masculina: modamasculina estilomasculino roupasmasculinas lojamasculina estilo
calçado*, sapatos: calcados sapatos lojadecalcados estilo comerciolocal
papelaria, encaderna*: papelaria papelariacriativa papelariabrasil papelarias compredopequeno
aquarel*: aquarela aquarelabrasil pintura artesvisuais artistasbrasileiros
ilustra*: ilustracao desenho ilustradoresbrasileiros artesvisuais artistasbrasileiros
mural*, grafit*: arteurbana muralismo grafite artederua artistasbrasileiros
escritor, escritora, poeta, poesia, editora: literatura literaturabrasileira escrita autoresnacionais livros
livraria, sebo: livros livraria leitura literatura leitores
organizer: personalorganizer organizacao casaorganizada organizar organizacaoresidencial
arquitet*: arquitetura arquitetos arquiteturabrasileira arquiteturaedesign escritoriodearquitetura projetos
engenheiro civil, engenheira civil, engenharia: engenharia engenhariacivil construcaocivil obra construcao
solar: energiasolar energiafotovoltaica energialimpa energiarenovavel fotovoltaico
eletricista: eletricista eletrica servicoseletricos eletricidade vidadeeletricista eletricistasbrasil
encanador*, hidráulic*, desentup*: encanador hidraulica encanamento servicoshidraulicos manutencaoresidencial
ar condicionado, refrigeração, climatiza*: arcondicionado climatizacao refrigeracao refrigerista hvac
pintor residencial, pintura residencial, pintor de parede*: pinturaresidencial pintorprofissional pintura pinturaimobiliaria pintores
pedreiro, reforma*, construção, construtora, gesseiro, telhad*: obra construcao construcaocivil reforma vidadeobra
chaveiro: chaveiro chaves fechaduras chaveiroprofissional comerciolocal
serralh*: serralheria serralheiro solda serralheriabrasil metalurgia
vidraç*: vidracaria vidros vidraceiro vidracariabrasil construcao
piscineiro, piscinas: piscina piscineiro piscinas tratamentodepiscina manutencaodepiscina
dedetiza*: dedetizacao controledepragas dedetizadora pragasurbanas saudeambiental
lavanderia: lavanderia cuidadoscomasroupas lavanderiaprofissional roupas comerciolocal
diarista, limpeza, faxin*, higieniza*: limpeza limpezaprofissional servicosdelimpeza higienizacao cuidadoscomacasa
moto, motos, motociclis*: motos motociclismo duasrodas motociclistas motosbrasil
borrach*, pneu*: borracharia borracheiro pneus carros automotivo
funilaria, martelinho: funilaria funilariaepintura oficina carros automotivo
mecânic*, auto center, autoelétrica: oficinamecanica mecanica mecanicaautomotiva carros vidadeoficina automotivo
seminovos, veículos: seminovos carros veiculos lojadecarros automoveis
autoescola, cfc: autoescola cnh habilitacao transito cfc
frete*, mudanças: fretes mudancas fretesemudancas transporte carreto
motorista, caminhoneir*, táxi: motorista vidademotorista transporte naestrada aovolante
assistência técnica, celular*, informática, eletrodoméstico*: assistenciatecnica tecnologia manutencao conserto eletronicos
desenvolvedor*, programador*, software: tecnologia programacao desenvolvimento devbrasil software
contab*, contador$, contadora$, mei: contabilidade contabil escritoriocontabil gestao empresas contadores
finanças, financeir*: financas educacaofinanceira financaspessoais planejamentofinanceiro dinheiro
seguros: seguros corretoradeseguros seguro corretordeseguros mercadodeseguros
advog*, advocacia: direito advocacia juridico advocaciabrasil advogados mundojuridico
rh, recursos humanos, carreira: recursoshumanos carreira gestaodepessoas mercadodetrabalho vidaprofissional
inglês: ingles aprenderingles auladeingles idiomas estudaringles
idioma*, espanhol, tradutor*: idiomas linguas linguagem linguaestrangeira comunicacao
músic*, banda, cantor*, dj, coral, violão, luthier, piano: musica musicos musicabrasil vidademusico vidacommusica musicistas
teatro, circo: artescenicas cultura artistas palco culturabrasileira
berçário, creche, educação infantil, escola infantil: educacaoinfantil primeirainfancia infancia educacao escola
reforço, matemática, redação, alfabetização, cursinho, concurso*, professor$, professora$, particular*, escola$: educacao estudos ensino aprendizagem estudantes aprender
podcast*: podcast podcastbrasil podcaster podosfera podcastbr
tabuleiro: jogosdetabuleiro boardgames boardgamesbrasil jogos jogatina
game*, jogos, streamer: games gamer gamerbr jogos videogame
festas, de festa, eventos, buffet, cerimoni*, celebrante: eventos festas festaseeventos mercadodeeventos producaodeeventos
designer gráfic*, design gráfico, ^designer$: design designgrafico designer designbrasil comunicacaovisual
gráfica: grafica impressao graficarapida comunicacaovisual impressos
ong, paróquia, associação, ação social: comunidade acaosocial projetosocial terceirosetor voluntariado
mercadinho, mercearia, supermercado, empório, ^mercado$, ^loja$: comerciolocal compredobairro varejo compredopequeno negociolocal
`);
