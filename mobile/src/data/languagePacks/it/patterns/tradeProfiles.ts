import { parseTradeProfiles } from '../../parseTradeProfiles';

export const tradeProfiles = parseTradeProfiles(`
fotografo matrimon*, fotografa matrimon*, fotografo di matrimon*, fotografa di matrimon*: fotografiadimatrimonio fotografomatrimonio fotografia fotografiitaliani fotografi fotografiaitaliana
fotograf*, photograph*: fotografia fotografiitaliani passionefotografia fotografi dietrolobiettivo fotografiaitaliana
social media, smm: socialmediamarketing socialmedia comunicazionedigitale marketingdigitale marketing strategiadigitale
copywrit*: copywriting copywriter comunicazione scrittura marketing strategiadigitale
marketing, seo, ufficio stampa: marketing comunicazione marketingitalia marketingecomunicazione marketingdigitale strategiadigitale
onoranze, funebr*: onoranzefunebri servizifunebri impresafunebre agenziafunebre pompefunebri
sci, snowboard: sportinvernali montagna vitainmontagna sullepiste sportsullaneve
fabbro: fabbro lavorazioneferro carpenteriametallica artigiani mestieri
edicola, tabacch*: commerciolocale negozidivicinato vitadiquartiere attivitalocali negozi
fumett*: fumetti fumettiitalia passionefumetti nonaarte comics
liut*: liuteria liutaio liuteriaitaliana strumentimusicali artigianato saperfare
logoped*: logopedia logopedista linguaggio logopedisti riabilitazione salute
pizz*: pizzeria pizza pizzaioli pizzaitaliana artebianca artigianidelgusto
gelat*: gelateria gelato gelatoartigianale gelatieri gelateriaitaliana artigianidelgusto
cioccolat*: cioccolato cioccolateria cioccolatoartigianale cioccolatieri artedolciaria artigianidelgusto
cake*, torte: cakedesign cakedesignitalia cakedesigner torte artedolciaria artigianidelgusto
panific*, panetteri*, panettier*, fornai*: artebianca panificazione fornoartigianale fornai forno artigianidelgusto
pasticc*: pasticceria pasticceriaartigianale pasticceriaitaliana artedolciaria pasticceri artigianidelgusto
torrefazion*: torrefazione caffe torrefazioneartigianale culturadelcaffe mondodelcaffe
sala da tè: saladate culturadelte amantidelte mondodelte tearoom
macell*: macelleria macellai macelleriaitaliana macelleriadifiducia botteghe commerciolocale
norcin*, salum*: salumi norcineria salumeria salumiitaliani botteghe commerciolocale
pescher*, pescivend*: pescheria pesce prodottiittici pescheriadifiducia botteghe commerciolocale
pesca, pescator*: pesca pescatori passionepesca pescaitalia vitadapescatore
caseific*, formagg*, latteria: formaggi latticini formaggiitaliani artecasearia artigianidelgusto saperfare
pastific*, pasta fresca: pastificio pastaartigianale pastai pasta artigianidelgusto saperfare
alimentari, sfuso: alimentari botteghe negozidivicinato commerciolocale spesasottocasa attivitalocali
gastronom*, rosticc*: gastronomia botteghe cucina ristorazione attivitalocali commerciolocale
catering, banqueting, cuoco a domicilio, chef a domicilio: catering ristorazione cucina cuochi vitadachef ristorazioneitaliana
street food, food truck, piadin*, chiosco di: streetfood cibodistrada streetfooditalia ristorazione mangiarefuori ristorazioneitaliana
panin*, hamburg*: paninoteca panini ristorazione mangiarefuori attivitalocali ristorazioneitaliana
barbecue, bbq: barbecue bbq bbqitalia griglia passionebbq
trattoria, osteria: cucinaitaliana cucinatradizionale ristorazione trattorie cucinatipica ristorazioneitaliana
birrific*: birrificio birraartigianale birraitaliana birra culturabirraria mondobirra
birr*, pub: birreria pub birra culturabirraria vitadapub mondobirra
cocktail*, bartend*: cocktailbar mixology bartender bartending vitadabar
liquor*, distill*: liquori liquoriartigianali distillati liquoriitaliani artigianidelgusto saperfare
vino, vini, enotec*, cantina, vitivin*, vignai*, sommelier: vino vinoitaliano culturadelvino mondodelvino enologia winelovers
apicol*, miele, api: apicoltura api apicoltori apicolturaitaliana mondodelleapi alveare
frantoio, olivic*, oliveto: frantoio olivicoltura olioevo olivicoltori agricoltura mondoagricolo
agritur*: agriturismo campagna turismorurale vitaincampagna ospitalita
agricol*, contadin*, riseria, coltivazion*, fattoria didattica, ^fattoria: agricoltura aziendaagricola agricolturaitaliana vitaincampagna campagna mondoagricolo
fruttiv*, ortofrutt*, frutta: ortofrutta fruttaeverdura fruttivendolo negozidivicinato botteghe commerciolocale
tartuf*, funghi: bosco sottobosco prodottidelbosco vitanelbosco natura
affitti brevi, casa vacanz*, case vacanz*: casavacanze affittibrevi ospitalita turismo extralberghiero turismoitalia
b b, bnb, bed, affittacamere: bedandbreakfast ospitalita turismo dovedormire ospitalitaitaliana turismoitalia
hotel, albergo, ostello: ospitalita turismo dovedormire ospitalitaitaliana accoglienza turismoitalia
campeggio, camping, camper: campeggio vitaallariaaperta campeggiatori pleinair turismoallariaaperta
rifugio alpino, rifugio di montagna: rifugio rifugialpini montagna vitadirifugio vitainmontagna
balneare, lido: stabilimentobalneare spiaggia mare vitadaspiaggia balneari
arrampic*, boulder*: arrampicata arrampicatasportiva climbing arrampicare climbingitalia
escursion*, trekking, cammini, nordic walking: escursionismo trekking sentieri camminare incammino
guida turistica: guidaturistica visiteguidate guideturistiche turismoculturale cultura culturaitaliana
museo, galleria: arte cultura mostre arteecultura mondodellarte culturaitaliana
agenzia viaggi, agenzia di viaggi*: agenziaviaggi agentidiviaggio viaggi turismo viaggiare turismoitalia
unghie, nail*, onicotec*: unghie onicotecnica nailsitalia curadelleunghie nailartist manicure
ciglia, lash*: ciglia lashmaker lashartist lashesitalia estetica bellezza
make up, makeup, truccat*, visagist*: makeupartist trucco makeupitalia muaitalia makeup
estetist*, estetic*: estetica estetista esteticaprofessionale bellezzaebenessere estetisteitaliane bellezza
profumeri*: profumeria profumi fragranze profumerie mondobeauty bellezza
barbier*, barber*: barbiere barbershop barberia barbieriitaliani barberitalia barberlife
parrucchier*, capelli: parrucchieri capelli parrucchieriitaliani curadeicapelli vitadasalone hairstylist
tatua*, tattoo*: tatuaggi tattoo tattooitalia tattooartist tatuatoriitaliani inchiostro
pilates: pilates pilatesitalia metodopilates movimento movimentoconsapevole
fisioter*, riabilit*: fisioterapia riabilitazione fisioterapista fisioterapisti salute professionisanitarie
osteopat*: osteopatia osteopata terapiamanuale osteopatiaitalia salute professionisanitarie
podolog*: podologia podologo salutedelpiede curadelpiede salute professionisanitarie
ostetric*, doula: maternita nascita perinatale sostegnoallamaternita genitorialita
massagg*, shiatsu: massaggi benessere massaggio operatoriolistici corpoemente
spa, centro benessere, olistic*: benessere centrobenessere curadise corpoemente wellness
meditazion*, mindfulness: meditazione mindfulness consapevolezza meditare meditazioneitalia
nutrizion*, dietist*, dietolog*: nutrizione alimentazione educazionealimentare nutrizionista salute professionisanitarie
psico*: psicologia benesserepsicologico salutementale psicologi psicologiaitalia psiche
dentist*, odontoiatr*, dentale: odontoiatria saluteorale studiodentistico dentista dentisti salute
veterin*: veterinaria veterinario medicinaveterinaria saluteanimale animali mondoanimale
farmac*, parafarmac*: farmacia farmacisti salute farmacista farmaciadifiducia professionisanitarie
erborist*: erboristeria erbeofficinali erborista pianteofficinali benesserenaturale
ottic*: ottica ottico centroottico optometria benesserevisivo occhiali
personal trainer: personaltrainer allenamento fitness fitnessitalia personaltraining sport
crossfit, calisthenics: allenamento allenamentofunzionale fitness fitnessitalia sport vitadasportivi
running, corsa, podis*: corsa running correre podismo runningitalia
padel: padel padelitalia passionepadel circolosportivo sport vitadasportivi
tennis: tennis tennisitalia passionetennis tennisti sport vitadasportivi
calcio: calcio calciodilettanti passionecalcio squadra sport vitadasportivi
basket, pallacanestro: basket pallacanestro basketitalia squadra sport vitadasportivi
pallavolo, volley: pallavolo volley volleyitalia squadra sport vitadasportivi
rugby: rugby rugbyitalia pallaovale squadra sport vitadasportivi
nuoto, piscina: nuoto nuotare nuotatori nuotoitalia sport vitadasportivi
marziali, karate, judo, boxe: sportdacombattimento artimarziali allenamento disciplina sport vitadasportivi
vela, surf, kayak, canottaggio, diving: sportacquatici sportdacqua sportallariaaperta outdoor sport vitadasportivi
maneggio, equitazion*, cavalli: equitazione cavalli maneggio mondoequestre vitadiscuderia
danza, ballo, dance: danza ballo scuoladidanza ballare passionedanza danzaitalia
fiorai*, fiorist*, fioreria, floral*, flower*: fiori fioristi artefloreale fioristiitaliani floraldesign passionefiori
giardinier*: giardiniere giardinaggio curadelverde manutenzionedelverde giardini verde
vivai*, garden: vivaio piante florovivaismo giardinaggio polliceverde
orto, orti: orto orticoltura coltivare passioneorto vitanellorto
canile, gattile, rifugio per animali, protezione animali: volontariato animali tutelaanimali dallapartedeglianimali benessereanimale mondoanimale
toelett*: toelettatura toelettatori grooming curadeglianimali animalidomestici
cinofil*, addestr*: cinofilia cani educazionecinofila vitacolcane benessereanimale animali
cane, cani, dog*: cani amiciaquattrozampe vitacolcane caniitalia amoicani animali
gatto, gatti: gatti amiciaquattrozampe vitadagatti gattiitalia amoigatti animali
acquari*: acquariofilia acquario acquari acquariofili acquariofiliaitalia acquariofilo
pappagall*, tartarugh*, conigli, rettili: animali animalidomestici animalinonconvenzionali benessereanimale mondoanimale
allevament*: allevamento allevatori vitaincampagna animali agricoltura mondoanimale
ceram*: ceramica ceramicaartigianale ceramisti fattoamano artigianato saperfare
uncinetto, amigurumi: uncinetto crochet uncinettoitalia fattoamano uncinettocreativo
maglia, filati: lavoroamaglia filati knittingitalia maglia fattoamano
ricam*: ricamo ricamoamano ricamare agoefilo fattoamano
candel*: candele candeleartigianali fattoamano handmadeitalia artigianato saperfare
sapon*: saponi saponeartigianale fattoamano saponificazione artigianato saperfare
bijoux, bigiott*: bijoux bigiotteria accessori bijouxitalia accessorimoda
gioiell*, oraf*: gioielli gioielleria arteorafa gioielliitaliani accessori
orolog*: orologeria orologi orologiaio passioneorologi mestieri orologeriaitaliana
pellett*: pelletteria pelletteriaartigianale lavorazionepelle artigianato fattoamano saperfare
merceria, tessuti: merceria tessuti cucito agoefilo negozidivicinato commerciolocale
sarto, sarta, sartori*, cucito: sartoria cucito cucire agoefilo artigianato saperfare
calzol*: calzoleria calzolaio botteghe antichimestieri artigianato commerciolocale
scarpe, calzatur*: scarpe calzature negoziodiscarpe accessori moda
vintage, usato: secondamano vintage riuso secondhanditalia vintageitalia
antiqua*: antiquariato antiquari collezionismo antichita botteghe commerciolocale
falegnam*, legno: falegnameria legno lavorazionelegno artigianato falegname saperfare
tappezz*: tappezzeria tappezziere artigianato antichimestieri botteghe commerciolocale
restaur*: restauro restauratori artigianato antichimestieri saperfare
cornici*: corniciaio cornici artigianato botteghe mestieri commerciolocale
ferrament*, bricolage: ferramenta negozidivicinato utensileria commerciolocale bricolage
*idraulic*, caldai*: termoidraulica idraulica impianti impiantistica artigiani mestieri
elettricist*, fotovolta*, antennist*: impiantielettrici elettricista impianti impiantistica installatori
imbianch*: imbianchino tinteggiatura pitturazioni imbianchini artigiani mestieri
serrament*, infissi: serramenti infissi serramentisti edilizia artigiani mestieri
edil*, murator*, ristruttur*, piastrellist*, parquet: edilizia ristrutturazioni cantiere vitadicantiere lavoriincasa settoreedile
architett*: architettura progettazione architetti studiodiarchitettura architetturaitaliana
geometra: geometra studiotecnico geometri edilizia liberaprofessione settoreedile
condomini*: condominio amministratoredicondominio gestioneimmobili vitadicondominio amministrazione
pulizi*: pulizie impresadipulizie pulizieprofessionali igiene servizidipulizia
lavander*, tintoria: lavanderia tintoria curadeicapi lavasecco negozidivicinato commerciolocale
trasloc*: traslochi trasloco traslocatori trasporti logistica servizi
taxi, ncc: trasportopersone mobilita autisti trasporti alvolante
bici*, cicl*, mtb: bici bicicletta ciclismo pedalare passionebici dueruote
scuola guida, autoscuol*: autoscuola patente scuolaguida sicurezzastradale educazionestradale
gommist*: gommista pneumatici gomme officina motori mondomotori
moto, motocicl*: moto dueruote motociclismo motociclisti passionemoto
carrozzeri*, carrozzier*, detailing, autolavaggio, lavaggio auto: auto curadellauto automobili passioneauto carcare
autofficina, ^officina$, meccanic*: officina autofficina meccanico motori autoriparazioni mondomotori
auto, concessionari*: auto motori automobili passioneauto automotive mondomotori
commercialist*, contabil*, fiscal*, caf: fisco consulenzafiscale commercialista contabilita studioprofessionale professionisti
avvocat*, legale, notai*: diritto studiolegale consulenzalegale legge professionilegali giustizia
assicura*: assicurazioni consulenzaassicurativa assicuratore agenziaassicurativa settoreassicurativo
finanz*, mutui, creditizio: finanza finanzapersonale educazionefinanziaria economia culturafinanziaria
risorse umane, hr, recruit*, carriera, per il lavoro: lavoro risorseumane carriera mondodellavoro crescitaprofessionale
coworking: coworking coworkingitalia spazidilavoro freelance lavoro
illustra*: illustrazione illustratoriitaliani disegno illustrazioni arte
web design*: webdesign webdesigner sitiweb digitale webdesignitalia
tipograf*, serigraf*, legatoria: stampa artigrafiche stampatori artigiani mestieri
grafic*, graphic*: grafica graphicdesign comunicazionevisiva graphicdesigner design
informatic*, sviluppat*, programmat*, tech, computer: tecnologia informatica digitale techitalia tech
videomak*: videomaker videomaking produzionevideo videomakeritalia audiovisivo
abiti da sposa: abitidasposa ateliersposa sposa modasposa matrimonio
wedding plann*: weddingplanner matrimonio weddingitalia organizzazionematrimoni nozze
eventi, feste, animazion*: eventi organizzazioneeventi intrattenimento eventiitalia settoreeventi
dischi, vinili: negoziodidischi dischi vinili musica collezionismo mondomusica
music*, cantante, canto, cantaut*, chitarr*, pianofort*, band, dj: musica musicisti passionemusica faremusica vitainmusica mondomusica
teatr*, attore, attrice: teatro recitazione palcoscenico teatroitaliano cultura culturaitaliana
cinema: cinema film cinefili alcinema cultura culturaitaliana
podcast*: podcast podcastitaliani podcastitalia podcasting podcaster
libreri*: libreria libri librai librerie lettura lettori
bibliotec*: biblioteca biblioteche libri lettura cultura lettori
scrittor*, scrittric*, autore, autrice, poeta: scrittura scrivere scrittori autoriitaliani libri lettori
gaming, gamer, videogioc*, streamer: videogiochi gamingitalia gamer videogames gaming
tradu*: traduzione traduttori lingue traduzioni linguestraniere linguistica
inglese, lingue: lingue linguestraniere impararelelingue formazione insegnamento
nido, asilo, tata, baby sitter, babysitter, ludoteca, infanzia: infanzia educazione bambini crescereinsieme primainfanzia
ripetizioni, tutor, doposcuola, maestra elementare, docente: scuola studio didattica insegnamento imparare
cartol*: cartoleria cancelleria cartolibreria negozidivicinato botteghe commerciolocale
giocattol*: giocattoli negoziodigiocattoli giochi infanzia negozidivicinato commerciolocale
life coach*, business coach*, ^coach$, crescita personale: coaching crescitapersonale consapevolezza coach coachingitalia
pro loco, comitato: territorio comunita volontariato associazione partecipazione
associazion*, volontari*, onlus, pubblica assistenza: associazione volontariato volontari noprofit terzosettore
^negozio$, ^bottega$: negozio commerciolocale compralocale negozidivicinato botteghe attivitalocali`);
