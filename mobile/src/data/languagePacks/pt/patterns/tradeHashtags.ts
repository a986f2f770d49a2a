import { parseTradeHashtags } from '../../parseTradeHashtags';

export const tradeHashtags = parseTradeHashtags(`
unha*, manicure, nail*, esmalteria: unhas manicure esmalteria naildesigner unhasbemfeitas
cílios, lash*: cilios lashdesigner extensaodecilios lashes estudiodebeleza
sobrancelha*, micropigment*: sobrancelhas designdesobrancelhas browdesigner estudiodebeleza autoestima
barbe*: barbearia barba barbershop cortemasculino barbeariabrasil
trancista, trança*: trancista trancas penteadosafro trancasafro vidadetrancista
depila*: depilacao depilacaoprofissional estetica autocuidado pelelisa
massag*, massot*, spa: massoterapia massagem bemestar autocuidado relaxamento
tatua*, tattoo*: tatuagem tattoo tattoobrasil estudiodetatuagem artenapele
pilates: pilates studiopilates pilatesbrasil movimento conscienciacorporal
fisio*: fisioterapia fisioterapeuta fisio reabilitacao movimento
nutri*: nutricao nutricionista nutri alimentacao comidadeverdade
psic*, terapeuta: saudemental terapia autoconhecimento saudeemocional acolhimento
dentista, odonto*, ortodont*: odontologia dentista saudebucal odonto consultorioodontologico
corrida, corredor*: corrida corridaderua corredores amocorrer treinodecorrida
crossfit: crossfit crossfitbrasil treino wod condicionamentofisico
luta*, boxe, jiu jitsu, muay thai: artesmarciais luta treino disciplina esportedecombate
dança, balé, ballet: danca auladedanca dancar amodancar coreografia
bicicl*, bike*, ciclis*: bike ciclismo bicicleta pedal pedalando
doce*, bolo*, brigad*, chocolat*: doces confeitaria doceria sobremesa amodoces
pizza*: pizzaria pizza amopizza pizzas noitedapizza
hamburg*, burger*: hamburgueria hamburguer burger lanche amohamburguer
lanch*, salgad*, pastel*: lanche salgados lanchonete horadolanche comidaboa
marmit*: marmita marmitaria comidacaseira almoco comidadeverdade
sushi, temak*: comidajaponesa sushi culinariajaponesa sushilovers amosushi
sorvet*, gelat*: sorveteria sorvete sobremesa amosorvete gelados
açaí*: acai acaiteria amoacai acailovers horadoacai
açougue, carnes: acougue carnes casadecarnes churrasco cortesdecarne
queij*: queijo queijaria queijos queijobrasileiro amoqueijo
adega, vinho*: adega vinho vinhos bebidas amovinho
cervej*: cerveja cervejaria cervejaartesanal chope cervejeiros
bar, boteco, pub: bar boteco barzinho petiscos vidadeboteco
apicult*, mel, apiário: apicultura abelhas mel apiario vidanocampo
horta*, agric*, sítio, fazenda, rural: vidanocampo agricultura producaorural daterra producaolocal
flores, floric*, florista: flores floricultura florista arranjosflorais amoflores
vela*: velas velasartesanais velasaromaticas feitoamao aromas
saboaria, sabonete*: saboaria saboariaartesanal sabonetes feitoamao autocuidado
joia*, joalh*, semijoia*, biju*: acessorios acessoriosfemininos brincos colares estilo
marcen*: marcenaria marcenariabrasil madeira moveis trabalhoemmadeira
costur*, alfaiat*: costura ateliedecostura corteecostura costurando amocosturar
papelaria: papelaria amopapelaria papelariacriativa loucosporpapelaria materialdeescritorio
arquitet*: arquitetura projetodearquitetura arquiteturabrasileira arquiteturaedesign projetos
eletric*: eletricista eletrica instalacaoeletrica manutencaoeletrica vidadeeletricista
encanador*, hidráulic*: servicoshidraulicos hidraulica encanamento reparos manutencaoresidencial
ar condicionado, refrigeração, climatiza*: arcondicionado climatizacao refrigeracao manutencao refrigerista
pedreiro, reforma*, construção, construtora: obra reforma construcao construcaocivil diadeobra
diarista, limpeza, faxin*, higieniza*: limpeza limpezaprofissional casalimpa higienizacao cuidadoscomacasa
lava jato, lava rápido: esteticaautomotiva lavajato carrolimpo carros cuidadoscomocarro
mecânic*, auto center: mecanica oficinamecanica manutencaoautomotiva carros vidadeoficina
assistência técnica, celular*, informática: assistenciatecnica tecnologia manutencao conserto eletronicos
contab*, contador*: contabilidade contabil escritoriocontabil gestao empresas
finanç*, financeir*: financas educacaofinanceira financaspessoais planejamentofinanceiro dinheiro
advog*, advocacia: direito advocacia juridico advocaciabrasil seusdireitos
rh, recursos humanos, carreira: recursoshumanos carreira gestaodepessoas mercadodetrabalho lideranca
inglês: ingles aprenderingles auladeingles idiomas estudaringles
músic*, banda, cantor*, dj: musica musicos amomusica vidacommusica musicaindependente
professor*, escola, reforço: educacao ensino aprendizagem aulas saladeaula
podcast*: podcast podcastbrasil podcaster podosfera podcasts
game*, jogos, streamer: games gamer gamerbr jogos videogame
pousada, hotel, hostel, chalé*: hospedagem turismo viagem hotelaria ondeficar
festa*, eventos, buffet, cerimonial*: festas eventos comemoracao festaseeventos celebrar
designer, design gráfico: design designgrafico designer criatividade processocriativo
autoescola, cfc: autoescola cnh habilitacao transito auladedirecao
fono*: fonoaudiologia fono fonoaudiologiabrasil comunicacao saude
podolog*: podologia saudedospes cuidadoscomospes podologiabrasil saude
ótica, óculos: otica oculos oculosdegrau saudevisual armacoes
seguros: seguros corretoradeseguros seguro protecao planejamento
chaveiro: chaveiro chaves fechaduras servicodechaveiro seguranca
serralh*: serralheria serralheiro solda estruturasmetalicas metalurgia
vidraç*: vidracaria vidros vidraceiro vidrotemperado reforma
pintor, pintura residencial: pinturaresidencial pintorprofissional pintura acabamento reforma
solar: energiasolar energiafotovoltaica energialimpa energiarenovavel painelsolar
lavanderia: lavanderia roupalimpa cuidadoscomasroupas lavanderiaprofissional praticidade
frete*, mudanças: fretes mudancas fretesemudancas transporte carreto
peixaria, pescado*: peixaria peixe pescados frutosdomar receitascompeixe
borrach*, pneu*: borracharia pneus carros manutencaoautomotiva cuidadoscomocarro
adestra*: adestramento adestramentodecaes comportamentocanino educacaocanina cachorros
loja, mercad*: comerciolocal varejo loja compredopequeno vidadelojista
`);
