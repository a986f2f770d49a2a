import { parseTradeProfiles } from '../../parseTradeProfiles';

export const tradeProfiles = parseTradeProfiles(`
scacch*: scacchi scacchiitalia chess scacchisti giochidistrategia: chi gioca a scacchi
giochi da tavolo, giochi di ruolo, escape room: giochi giocareinsieme giochidisocieta nerditalia: chi ama giocare
astronom*, astrofil*, astrofoto*: astronomia cielo stelle spazio universo: chi ama le stelle
modellismo, miniatur*: modellismo miniature modellismoitalia hobby: chi ama il modellismo
lego: lego legoitalia mattoncini afol: chi ama i mattoncini
cosplay*: cosplay cosplayitalia cosplayer nerditalia: chi ama il cosplay
stampa 3d: stampa3d 3dprinting maker makeritalia: chi ama la stampa 3D
calligraf*, lettering: calligrafia lettering handlettering bellascrittura: chi ama la calligrafia
scrapbook*, origami, journal*: carta papercraft creativita fattoamano: chi ama la carta
macramè, tessitura, telaio, feltro, cesteria: fattoamano artigianato handmadeitalia creativita: chi ama il fatto a mano
piante da interno, piante d'appartamento: piantedainterno piante urbanjungle curadellepiante plantlover: chi ha il pollice verde
presep*: presepe presepi artepresepiale artigianato fattoamano: chi ama il presepe
parapendio: parapendio paragliding vololibero volare outdoor: chi sogna di volare
bonsai: bonsai bonsaiitalia artebonsai piante: chi ama i bonsai
birdwatching, ornitolog*: birdwatching uccelli avifauna natura: chi ama la natura
genealog*: genealogia storiadifamiglia alberogenealogico radici: chi ama le storie di famiglia
lievito madre, pane fatto in casa: lievitomadre panefattoincasa lievitati panificazione: chi fa il pane in casa
fermentat*, kombucha: fermentazione fermentati cibifermentati autoproduzione: chi ama i fermentati
galline, pollaio: galline pollaio vitaincampagna animalidacortile: chi sogna un pollaio
skate*, pattin*: rotelle skate sport skateitalia: chi vive sulle rotelle
golf: golf golfitalia golfisti sport: chi gioca a golf
triathlon: triathlon triathlonitalia triatleta endurance: chi fa triathlon
fotografo matrimon*, fotografa matrimon*, fotografo di matrimon*, fotografa di matrimon*: matrimonio sposi weddingphotography fotografiadimatrimonio weddingitalia: chi sta per sposarsi
fotograf*, photograph*: fotografia fotografiitaliani passionefotografia fotografi scatti fotografiaitaliana: chi ama la fotografia
social media, smm: socialmediamarketing socialmedia comunicazionedigitale marketingdigitale marketing strategiadigitale: chi lavora con i social
copywrit*: copywriting copywriter comunicazione scrittura marketing strategiadigitale: chi lavora con le parole
marketing, seo, ufficio stampa: marketing comunicazione marketingitalia marketingecomunicazione marketingdigitale strategiadigitale: chi ha un’attività
onoranze, funebr*: onoranzefunebri servizifunebri impresafunebre agenziafunebre pompefunebri
sci, snowboard*: sportinvernali montagna vitainmontagna sullepiste sportsullaneve: chi ama la neve
fabbro: fabbro lavorazioneferro carpenteriametallica artigiani mestieri
edicola, tabacch*: commerciolocale negozidivicinato vitadiquartiere attivitalocali negozi
fumett*: fumetti fumettiitalia passionefumetti nonaarte comics: chi divora fumetti
liut*: liuteria liutaio liuteriaitaliana strumentimusicali artigianato: chi suona
logoped*: logopedia logopedista linguaggio logopedisti riabilitazione salute
pizza, pizze, pizzeri*, pizzai*: pizza pizzeria pizzalovers pizzaitaliana artebianca: chi vive di pizza
gelat*: gelateria gelato gelatoartigianale gelateriaitaliana: chi non dice mai no a un gelato
cioccolat*: cioccolato cioccolateria cioccolatoartigianale cioccolatieri artedolciaria: chi ama il cioccolato
^dolci$: dolci dolcifattiincasa dolciitaliani dessert ricettedolci: chi ha un debole per i dolci
cake*, torte: cakedesign cakedesignitalia cakedesigner torte artedolciaria: chi ama le torte
panific*, panetteri*, panettier*, fornai*: artebianca panificazione fornoartigianale fornai forno: chi ama il pane fresco
pasticc*: pasticceria pasticceriaartigianale pasticceriaitaliana artedolciaria pasticceri: chi ha un debole per i dolci
torrefazion*: torrefazione caffe torrefazioneartigianale culturadelcaffe mondodelcaffe: chi vive di caffè
sala da tè: saladate culturadelte amantidelte mondodelte tearoom: chi ama il tè
macell*: macelleria macellai macelleriaitaliana macelleriadifiducia botteghe: chi ama la buona carne
norcin*, salum*: salumi norcineria salumeria salumiitaliani botteghe: chi ama i salumi
pescher*, pescivend*: pescheria pesce prodottiittici pescheriadifiducia botteghe: chi ama il pesce fresco
pesca, pescator*: pesca pescatori passionepesca pescaitalia vitadapescatore: chi ama pescare
caseific*, formagg*, latteria: formaggi latticini formaggiitaliani artecasearia: chi va matto per il formaggio
pastific*, pasta fresca: pastificio pastaartigianale pastai pasta: chi ama la pasta
alimentari, sfuso: alimentari botteghe negozidivicinato commerciolocale spesasottocasa attivitalocali: chi ama le botteghe
gastronom*, rosticc*: gastronomia botteghe cucina ristorazione attivitalocali: una buona forchetta
catering, banqueting, cuoco a domicilio, chef a domicilio: catering ristorazione cucina cuochi vitadachef food: una buona forchetta
street food, food truck, piadin*, chiosco di: streetfood cibodistrada streetfooditalia ristorazione mangiarefuori food: chi ha sempre fame
panin*, hamburg*: paninoteca panini ristorazione mangiarefuori attivitalocali food: chi ha sempre fame
barbecue, bbq: barbecue bbq bbqitalia griglia passionebbq: chi comanda alla griglia
trattoria, osteria: cucinaitaliana cucinatradizionale ristorazione trattorie cucinatipica food: una buona forchetta
birrific*: birrificio birraartigianale birraitaliana birra culturabirraria beer: chi ama la buona birra
birr*, pub: birreria pub birra culturabirraria vitadapub beer: chi ama la buona birra
cocktail*, bartend*: cocktailbar mixology bartender bartending vitadabar: chi non salta un aperitivo
liquor*, distill*: liquori liquoriartigianali distillati liquoriitaliani: chi ama i buoni liquori
vino, vini, enotec*, cantina, vitivin*, vignai*, sommelier: vino vinoitaliano culturadelvino mondodelvino enologia winelovers: chi ama il buon vino
apicol*, miele, api: apicoltura api apicoltori apicolturaitaliana mondodelleapi alveare: chi ama le api
frantoio, olivic*, oliveto: frantoio olivicoltura olioevo olivicoltori agricoltura: chi ama l’olio buono
agritur*: agriturismo campagna turismorurale vitaincampagna ospitalita: chi ama la campagna
agricol*, contadin*, riseria, coltivazion*, fattoria didattica, ^fattoria: agricoltura aziendaagricola agricolturaitaliana vitaincampagna campagna: chi ama la campagna
fruttiv*, ortofrutt*, frutta: ortofrutta fruttaeverdura fruttivendolo negozidivicinato botteghe: chi mangia di stagione
tartuf*: tartufo tartufi tartufai bosco natura: chi ama i tartufi
funghi, micolog*: funghi micologia andarperfunghi bosco natura: chi ama andare per boschi
affitti brevi, casa vacanz*, case vacanz*: casavacanze affittibrevi ospitalita turismo extralberghiero: chi ha voglia di partire
b b, bnb, bed, affittacamere: bedandbreakfast ospitalita turismo dovedormire ospitalitaitaliana: chi ha voglia di partire
hotel, albergo, ostello: ospitalita turismo dovedormire ospitalitaitaliana accoglienza: chi ha voglia di partire
campeggio, camping, camper: campeggio vitaallariaaperta campeggiatori pleinair turismoallariaaperta: chi ama il campeggio
rifugio alpino, rifugio di montagna: rifugio rifugialpini montagna vitadirifugio vitainmontagna: chi ama la montagna
balneare, lido: stabilimentobalneare spiaggia mare vitadaspiaggia balneari: chi ama il mare
arrampic*, boulder*: arrampicata arrampicatasportiva climbing arrampicare climbingitalia: chi arrampica
escursion*, trekking, cammini, nordic walking: escursionismo trekking sentieri camminare incammino: chi ama camminare
guida turistica: guidaturistica visiteguidate guideturistiche turismoculturale cultura: chi ama scoprire posti nuovi
museo, galleria: arte cultura mostre arteecultura mondodellarte: chi ama l’arte
agenzia viaggi, agenzia di viaggi*: agenziaviaggi agentidiviaggio viaggi turismo viaggiare: chi ha voglia di partire
unghie, nail*, onicotec*: unghie onicotecnica nailsitalia curadelleunghie nailartist manicure: chi tiene alle proprie unghie
ciglia, lash*: ciglia lashmaker lashartist lashesitalia estetica bellezza
make up, makeup, truccat*, visagist*: makeupartist trucco makeupitalia muaitalia makeup: chi ama il make-up
estetist*, estetic*: estetica estetista esteticaprofessionale bellezzaebenessere estetisteitaliane bellezza
profumeri*: profumeria profumi fragranze profumerie mondobeauty bellezza: chi ama i profumi
barbier*, barber*: barbiere barbershop barberia barbieriitaliani barberitalia barberlife: chi tiene a barba e capelli
parrucchier*, capelli: parrucchieri capelli parrucchieriitaliani curadeicapelli vitadasalone hairstylist
tatua*, tattoo*: tatuaggi tattoo tattooitalia tattooartist tatuatoriitaliani inchiostro: chi ama i tatuaggi
pilates: pilates pilatesitalia metodopilates movimento movimentoconsapevole: chi fa pilates
fisioter*, riabilit*: fisioterapia riabilitazione fisioterapista fisioterapisti salute
osteopat*: osteopatia osteopata terapiamanuale osteopatiaitalia salute
podolog*: podologia podologo salutedelpiede curadelpiede salute
ostetric*, doula: maternita nascita perinatale sostegnoallamaternita genitorialita
massagg*, shiatsu: massaggi benessere massaggio operatoriolistici corpoemente: chi ha bisogno di staccare
spa, centro benessere, olistic*: benessere centrobenessere curadise corpoemente wellness: chi ha bisogno di staccare
meditazion*, mindfulness: meditazione mindfulness consapevolezza meditare meditazioneitalia: chi ha bisogno di rallentare
nutrizion*, dietist*, dietolog*: nutrizione alimentazione educazionealimentare nutrizionista salute
psico*: psicologia benesserepsicologico salutementale psicologi psicologiaitalia psiche
dentist*, odontoiatr*, dentale: odontoiatria saluteorale studiodentistico dentista dentisti salute
veterin*: veterinaria veterinario medicinaveterinaria saluteanimale animali
farmac*, parafarmac*: farmacia farmacisti salute farmacista farmaciadifiducia
erborist*: erboristeria erbeofficinali erborista pianteofficinali benesserenaturale: chi ama le erbe
ottic*: ottica ottico centroottico optometria benesserevisivo occhiali: chi porta gli occhiali
personal trainer: personaltrainer allenamento fitness fitnessitalia personaltraining sport
crossfit, calisthenics: allenamento allenamentofunzionale fitness fitnessitalia sport
running, corsa, podis*: corsa running correre podismo runningitalia: chi corre
padel: padel padelitalia passionepadel padelmania sport: chi vive di padel
tennis: tennis tennisitalia passionetennis tennisti sport: chi gioca a tennis
calcio: calcio calcioitaliano passionecalcio squadra sport: chi vive di calcio
basket, pallacanestro: basket pallacanestro basketitalia squadra sport: chi vive di basket
pallavolo, volley: pallavolo volley volleyitalia squadra sport: chi vive di pallavolo
rugby: rugby rugbyitalia pallaovale squadra sport: chi vive di rugby
nuoto, piscina: nuoto nuotare nuotatori nuotoitalia sport: chi ama nuotare
marziali, karate, judo, boxe: sportdacombattimento artimarziali allenamento disciplina sport: chi ama gli sport da combattimento
vela, surf, kayak, canoa, canottaggio, diving: sportacquatici natura outdoor sport: chi starebbe sempre in acqua
maneggio, equitazion*, cavalli: equitazione cavalli mondoequestre vitadiscuderia: chi ama i cavalli
danza, ballo, dance: danza ballo ballare passionedanza danzaitalia: chi ama ballare
fiorai*, fiorist*, fioreria, floral*, flower*: fiori fioristi artefloreale fioristiitaliani floraldesign passionefiori: chi ama i fiori
giardinier*: giardiniere giardinaggio curadelverde manutenzionedelverde giardini verde: chi ha un giardino
vivai*, garden: vivaio piante florovivaismo giardinaggio polliceverde: chi ha il pollice verde
orto, orti: orto orticoltura coltivare passioneorto vitanellorto: chi ha un orto
canile, gattile, rifugio per animali, protezione animali: volontariato animali tutelaanimali dallapartedeglianimali benessereanimale: chi ama gli animali
toelett*: toelettatura toelettatori grooming curadeglianimali animalidomestici
cinofil*, addestr*: cinofilia cani educazionecinofila vitacolcane benessereanimale animali: chi ha un cane
cane, cani, dog*: cani amiciaquattrozampe vitacolcane caniitalia amoicani animali: chi ama i cani
gatto, gatti: gatti amiciaquattrozampe vitadagatti gattiitalia amoigatti animali: chi ama i gatti
acquari*: acquariofilia acquario acquari acquariofili acquariofiliaitalia acquariofilo: chi ha un acquario
pappagall*, tartarugh*, conigli, rettili: animali animalidomestici animalinonconvenzionali benessereanimale: chi ama gli animali
allevament*, alpaca: animali natura vitaincampagna allevamento amoglianimali: chi ama gli animali
ceram*: ceramica ceramicaartigianale ceramisti fattoamano artigianato: chi ama la ceramica
uncinetto, amigurumi: uncinetto crochet uncinettoitalia fattoamano uncinettocreativo: chi ama l’uncinetto
maglia, filati: lavoroamaglia filati knittingitalia maglia fattoamano: chi ama la maglia
ricam*: ricamo ricamoamano ricamare agoefilo fattoamano: chi ama il ricamo
candel*: candele candeleartigianali fattoamano handmadeitalia artigianato: chi ama le candele
sapon*: saponi saponeartigianale fattoamano saponificazione artigianato: chi ama il fatto a mano
bijoux, bigiott*: bijoux bigiotteria accessori bijouxitalia accessorimoda: chi ama i bijoux
gioiell*, oraf*: gioielli gioielleria arteorafa gioielliitaliani accessori: chi ama i gioielli
orolog*: orologeria orologi passioneorologi orologeriaitaliana: chi ama gli orologi
pelletter*, pellettier*: pelletteria pelletteriaartigianale lavorazionepelle artigianato fattoamano: chi ama il fatto a mano
merceria, tessuti: merceria tessuti cucito agoefilo cucitocreativo: chi ama cucire
sarto, sarta, sartori*, cucito: sartoria cucito cucire agoefilo artigianato: chi ama ago e filo
calzol*: calzoleria calzolaio scarpe artigianato antichimestieri: chi tiene alle proprie scarpe
scarpe, calzatur*: scarpe calzature shoes accessori moda: chi ama le scarpe
vintage, usato: secondamano vintage riuso secondhanditalia vintageitalia: chi ama il vintage
antiqua*: antiquariato antiquari collezionismo antichita: chi ama le cose antiche
falegnam*, legno: falegnameria legno lavorazionelegno artigianato falegname: chi ama il legno
tappezz*: tappezzeria tappezziere artigianato antichimestieri botteghe commerciolocale
restauro, restauri, restaurat*: restauro restauratori artigianato antichimestieri: chi ama le cose antiche
cornici*: corniciaio cornici artigianato botteghe mestieri commerciolocale
ferrament*: ferramenta negozidivicinato utensileria commerciolocale bricolage: chi ama il fai da te
*idraulic*, caldai*: termoidraulica idraulica impianti impiantistica artigiani mestieri: chi sta sistemando casa
elettricist*, fotovolta*, antennist*: impiantielettrici elettricista impianti impiantistica installatori: chi sta sistemando casa
imbianch*: imbianchino tinteggiatura pitturazioni imbianchini artigiani mestieri: chi sta sistemando casa
serrament*, infissi: serramenti infissi serramentisti edilizia artigiani mestieri: chi sta sistemando casa
edil*, murator*, ristruttur*, piastrellist*, parquet: edilizia ristrutturazioni cantiere vitadicantiere lavoriincasa: chi sta ristrutturando
architett*: architettura progettazione architetti studiodiarchitettura architetturaitaliana: chi ama l’architettura
geometra: geometra studiotecnico geometri edilizia liberaprofessione
condomini*: condominio amministratoredicondominio gestioneimmobili vitadicondominio amministrazione
pulizi*: pulizie impresadipulizie pulizieprofessionali igiene servizidipulizia
lavander*, tintoria: lavanderia tintoria curadeicapi lavasecco negozidivicinato commerciolocale
trasloc*: traslochi trasloco traslocatori trasporti logistica servizi: chi sta per traslocare
taxi, ncc: trasportopersone mobilita autisti trasporti alvolante
bici*, ciclis*, cicloturis*, ciclofficin*, mtb: bici bicicletta ciclismo pedalare passionebici dueruote: chi ama pedalare
scuola guida, autoscuol*: autoscuola patente scuolaguida sicurezzastradale educazionestradale: chi sta prendendo la patente
gommist*: gommista pneumatici gomme officina motori: chi guida ogni giorno
vespa, vespe d*: vespa vespisti vespaitalia dueruote vespalovers: chi ama la Vespa
moto, motocicl*: moto dueruote motociclismo motociclisti passionemoto: chi vive su due ruote
carrozzeri*, carrozzier*, detailing, autolavaggio, lavaggio auto: auto curadellauto automobili passioneauto carcare: chi tiene alla propria auto
autofficina, ^officina$, officina meccanica, meccanico, meccatronic*: officina autofficina meccanico motori autoriparazioni: chi guida ogni giorno
auto, concessionari*: auto motori automobili passioneauto automotive: chi ama i motori
commercialist*, contabil*, fiscal*, caf: fisco consulenzafiscale commercialista contabilita studioprofessionale professionisti
avvocat*, legale, notai*: diritto studiolegale consulenzalegale legge professionilegali giustizia
assicura*: assicurazioni consulenzaassicurativa assicuratore agenziaassicurativa settoreassicurativo
finanz*, mutui, creditizio: finanza finanzapersonale educazionefinanziaria risparmio soldi
risorse umane, hr, recruit*, carriera, per il lavoro: lavoro risorseumane carriera mondodellavoro crescitaprofessionale
coworking: coworking coworkingitalia spazidilavoro freelance lavoro: chi lavora da remoto
illustra*: illustrazione illustratoriitaliani disegno illustrazioni arte: chi ama l’illustrazione
web design*: webdesign webdesigner sitiweb digitale webdesignitalia
tipograf*, serigraf*, legatoria: stampa artigrafiche stampatori artigiani mestieri
grafic*, graphic*: grafica graphicdesign comunicazionevisiva graphicdesigner design: chi ama la grafica
informatic*, sviluppat*, programmat*, tech, computer: tecnologia informatica digitale techitalia tech: chi ama la tecnologia
videomak*: videomaker videomaking produzionevideo videomakeritalia audiovisivo: chi fa video
abiti da sposa: abitidasposa ateliersposa sposa modasposa matrimonio: chi sta per sposarsi
wedding plann*: weddingplanner matrimonio weddingitalia organizzazionematrimoni nozze: chi sta per sposarsi
eventi, feste, animazion*: eventi organizzazioneeventi intrattenimento eventiitalia settoreeventi
dischi, vinili: dischi vinili musica collezionismo: chi colleziona dischi
music*, cantante, canto, cantaut*, chitarr*, pianofort*, band, dj: musica musicisti passionemusica faremusica vitainmusica: chi vive di musica
teatr*, attore, attrice: teatro recitazione palcoscenico teatroitaliano cultura: chi ama il teatro
cinema: cinema film cinefili alcinema cultura: chi ama il cinema
podcast*: podcast podcastitaliani podcastitalia podcasting podcaster: chi ascolta podcast
libreri*: libreria libri librai librerie lettura lettori: chi divora libri
bibliotec*: biblioteca biblioteche libri lettura cultura lettori: chi divora libri
scrittor*, scrittric*, autore, autrice, poeta: scrittura scrivere scrittori autoriitaliani libri lettori: chi ama leggere
gaming, gamer, videogioc*, streamer: videogiochi gamingitalia gamer videogames gaming: chi ama i videogiochi
traduzion*, tradutt*: traduzione traduttori lingue traduzioni linguestraniere linguistica: chi ama le lingue
inglese, lingue: lingue linguestraniere impararelelingue formazione insegnamento: chi studia le lingue
nido, asilo, tata, baby sitter, babysitter, ludoteca, infanzia: infanzia educazione bambini crescereinsieme primainfanzia: chi ha bimbi piccoli
ripetizioni, tutor, doposcuola, maestra elementare, docente: scuola studio didattica insegnamento imparare
cartol*: cartoleria cancelleria cartolibreria stationery: chi ama la cancelleria
giocattol*: giocattoli giochi infanzia bambini giocare: chi ha bambini
life coach*, business coach*, ^coach$, crescita personale: coaching crescitapersonale consapevolezza coach coachingitalia
pro loco, comitato: territorio comunita volontariato associazione partecipazione
associazion*, volontari*, onlus, pubblica assistenza: associazione volontariato volontari noprofit terzosettore
manga, anime: manga anime mangaitalia animeitalia: chi vive di anime e manga
archeolog*, divulgazione storica, ^storia$: storia divulgazione cultura passato: chi ama la storia
fai da te, bricolage: faidate bricolage diyitalia riciclocreativo: chi ama il fai da te
expat, all'estero: expat italianiallestero vivereallestero vitadaexpat: chi vive all’estero
borghi: borghi borghiitaliani gitefuoriporta italiadascoprire: chi ama le gite fuori porta
^negozio$, ^bottega$: negozio commerciolocale compralocale negozidivicinato botteghe attivitalocali`);
