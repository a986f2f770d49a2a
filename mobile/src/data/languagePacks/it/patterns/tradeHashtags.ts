import { parseTradeHashtags } from '../../parseTradeHashtags';

export const tradeHashtags = parseTradeHashtags(`
sci, snowboard: sci neve montagna sportinvernali sciare
fabbro: fabbro ferro lavorazioneferro artigiani mestieri
edicola: edicola giornali riviste commerciolocale negozidivicinato
fumett*: fumetto fumetti fumettoitaliano disegno comics
logoped*: logopedia logopedista linguaggio comunicazione riabilitazione
pizz*: pizzeria pizza pizzaitaliana pizzalovers pizzatime
gelat*: gelateria gelato gelatoartigianale gelatoitaliano gelatolovers
cioccolat*: cioccolato cioccolateria cioccolatoartigianale cacao golosita
cake*, torte: torte cakedesign tortedecorate tortepersonalizzate dolci
macell*, norcin*: macelleria carne macelleriaitaliana carnediqualita botteghe
pescher*, pescivend*: pescheria pesce pescefresco saporidimare cucinadimare
caseific*, formagg*: formaggi caseificio formaggiitaliani artecasearia prodottitipici
pastific*, pasta: pasta pastafresca pastificio pastaartigianale primipiatti
gastronom*, salumer*, alimentari, rosticc*: gastronomia prodottitipici botteghe saporiitaliani buoncibo
catering, banqueting: catering eventi buffet ricevimenti cateringeventi
street food, food truck, panin*, piadin*, hamburg*: streetfood cibodistrada streetfooditalia buoncibo mangiarefuori
birr*, pub: birra birreria beerlovers culturabirraria berebene
cocktail*, bartend*: cocktail mixology cocktailbar aperitivo berebene
vino, vini, enotec*, cantina, vitivin*, vignai*, sommelier: vino vinoitaliano winelovers culturadelvino berebene
apicol*, miele, api: apicoltura api miele mieleitaliano mondodelleapi
frantoio, olio, olivic*: olio olioevo olioextravergine frantoio olivicoltura
agritur*: agriturismo campagna turismorurale vitaincampagna ospitalita
fruttiv*, ortofrutt*, frutta: ortofrutta fruttaeverdura prodottidistagione fruttafresca botteghe
agricol*, fattoria, contadin*: agricoltura campagna agricolturaitaliana vitaincampagna prodottidellaterra
b b, bnb, bed, hotel, albergo, affittacamere, casa vacanz*, campeggio, rifugio: ospitalita turismo vacanze dovedormire viaggiare
balneare, lido: spiaggia mare stabilimentobalneare vitadaspiaggia vacanzealmare
escursion*, trekking, montagna, alpin*: escursionismo trekking sentieri camminare outdoor
guida turistica, museo: cultura visiteguidate arteestoria turismoculturale luoghidascoprire
unghie, nail*, onicotec*: unghie manicure nailsitalia curadelleunghie unghiecurate
ciglia, lash*, sopracciglia: sguardo ciglia lashmaker lashartist lashesitalia
barb*: barbiere barbershop barberia capelliuomo stileuomo
tatua*, tattoo*: tatuaggi tattoo tattooitalia tattooartist tatuaggio
pilates: pilates pilatesitalia metodopilates postura movimentoconsapevole
fisioter*, riabilit*: fisioterapia riabilitazione movimento prevenzione salute
osteopat*: osteopatia postura terapiamanuale prevenzione salute
massag*, spa, olistic*: benessere massaggi relax curadise corpoemente
nutrizion*, dietist*, dietolog*: nutrizione alimentazione educazionealimentare mangiaresano salute
psico*: psicologia benesserepsicologico salutementale emozioni consapevolezza
dentist*, odontoiatr*, dentale: odontoiatria saluteorale studiodentistico prevenzione igieneorale
farmac*, parafarmac*: farmacia salute prevenzione benessere farmaciadifiducia
erborist*: erboristeria erbeofficinali benesserenaturale prodottinaturali benessere
ottic*, occhiali: ottica occhiali vista eyewear benesserevisivo
running, corsa, podis*: corsa running correre podismo runningitalia
padel, tennis, calcio, nuoto, piscina, boxe, karate, crossfit, sport*: sport allenamento sportitalia passionesport vitadasportivi
danza, ballo: danza ballo scuoladidanza ballare passionedanza
fiorai*, fiorist*, fiori, floral*: fiori fioreria artefloreale fiorifreschi floraldesign
cinofil*, addestr*: cani educazionecinofila cinofilia vitacolcane benessereanimale
cane, cani, dog*, canile: cani amiciaquattrozampe vitacolcane caniitalia amoicani
gatt*: gatti amiciaquattrozampe vitadagatti gattiitalia amoigatti
candel*: candele candeleartigianali fattoamano homedecor artigianato
sapon*: saponi saponeartigianale fattoamano saponificazione artigianato
gioiell*, oraf*, bijoux: gioielli gioielleria accessori gioielliitaliani ideeregalo
sart*, cucito: sartoria cucito sumisura agoefilo artigianato
calzol*: calzoleria scarpe riparazioni antichimestieri artigianato
scarpe, calzatur*: scarpe calzature accessori stile ideeoutfit
vintage, usato, antiqua*: vintage secondamano riuso pezziunici vintageitalia
falegnam*, legno: falegnameria legno lavorazionelegno artigianato sumisura
restaur*, tappezz*: restauro artigianato antichimestieri recupero saperfare
ferrament*, fai da te, bricolage: faidate bricolage utensili lavoriincasa attrezzi
*idraulic*, caldai*: idraulica termoidraulica impianti manutenzione lavoriincasa
elettricist*, fotovolta*: impiantielettrici impianti energia installazione lavoriincasa
imbianch*, decorator*: tinteggiatura pareti pitturazioni rinnovarecasa lavoriincasa
edil*, murator*, ristruttur*, piastrell*, serrament*: edilizia ristrutturazioni cantiere lavoriincasa artigiani
architett*, geometr*, interior: architettura progettazione edilizia progetti abitare
pulizi*: pulizie impresadipulizie pulizieprofessionali igiene pulito
lavander*, tintoria: lavanderia bucato curadeicapi stiratura pulito
bici*, cicl*, mtb: bici bicicletta ciclismo pedalare bikelife
scuola guida, autoscuol*: autoscuola patente scuolaguida sicurezzastradale lezionidiguida
moto, motocicl*: moto dueruote motociclismo motori passionemoto
*officina, meccanic*, gommist*, carrozz*, auto, autolavaggio, concessionari*: auto motori curadellauto automobili passioneauto
commercialist*, contabil*, fiscal*, caf: fisco consulenzafiscale tasse contabilita partitaiva
avvocat*, legale, notai*: diritto studiolegale consulenzalegale legge diritti
assicura*: assicurazioni protezione consulenzaassicurativa polizze tutela
finanz*, risparmi*, mutui: finanza finanzapersonale educazionefinanziaria risparmio pianificazione
risorse umane, hr, recruit*, carriera: lavoro risorseumane carriera mondodellavoro crescitaprofessionale
grafic*, graphic*, web*, tipograf*: grafica graphicdesign comunicazionevisiva creativita progettazione
informatic*, sviluppat*, programmat*, tech*, smartphone, computer: tecnologia informatica digitale techitalia innovazione
videomak*, video: videomaker videomaking produzionevideo riprese montaggiovideo
wedding, matrimoni*, sposa: matrimonio sposi weddingitalia nozze ideematrimonio
eventi, feste, animazion*: eventi feste organizzazioneeventi ideefesta intrattenimento
music*, cantante, canto, cantaut*, chitarr*, pianofort*, band, dj: musica musicisti passionemusica faremusica vitainmusica
teatr*, attore, attrice: teatro recitazione palcoscenico spettacolo cultura
podcast*: podcast podcastitaliani podcastitalia podcasting daascoltare
gaming, gamer, videogioc*, stream*: videogiochi gamingitalia gamer videogames gameplay
inglese, lingue, tradu*: lingue linguestraniere impararelelingue formazione apprendimento
nido, asilo, tata, baby sitter, infanzia: infanzia educazione bambini crescereinsieme genitori
ripetizioni, tutor, doposcuola, maestr*, docente: scuola studio didattica metododistudio imparare
cartol*: cartoleria cancelleria cartaepenna ideeregalo botteghe
coach*, crescita personale: coaching crescitapersonale consapevolezza obiettivi cambiamento
associazion*, volontari*, onlus, pro loco: associazione volontariato territorio partecipazione terzosettore
negozio, bottega: negozio commerciolocale compralocale negozidivicinato botteghe`);
