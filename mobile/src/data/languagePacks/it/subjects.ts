import type { SubjectGroup } from '../../../domain/writing/subjects';
import { parseSubjects } from '../parseSubjects';
import { splitList } from '../splitList';

export const subjectGroups: SubjectGroup[] = [
  {
    nicheIds: ['bakery', 'cafe', 'restaurant', 'cooking'],
    tradeCues: splitList(
      'catering, gastronom*, food*, pizz*, macell*, cioccolat*, gelat*, caseific*, pastific*, agritur*',
    ),
    subjects: parseSubjects(`
lievito madre, pasta madre
Il lievito madre non ha fretta
Crosta o mollica?
Il sapore del tempo si sente al primo morso.
Farina, acqua e attesa: ogni volta sembra una piccola magia.
Un lievitato si taglia solo quando è ben freddo.

pane, pagnotta, filone
Niente batte il profumo del pane
La punta del pane: contesa o lasciata lì?
Un filo d’olio ed è già merenda.
La crosta che canta appena sfornata non stanca mai.
Il pane si conserva in un sacchetto di carta, mai in frigo.

cornetto, brioche, croissant
Vale ogni singola briciola
Vuoto, crema o marmellata?
Con un caffè accanto, la giornata parte bene.
Dietro ogni strato ci sono una piega e tanta pazienza.
Tre minuti in forno ridanno fragranza. Il microonde la toglie.

focaccia
Per la focaccia è sempre l’ora giusta
Alta e soffice o bassa e croccante?
Difficile farla arrivare intera fino a casa.
Affondare le dita nell’impasto resta il gesto più bello.
Quella del giorno prima rinasce con due minuti in padella.

torta
Per una fetta c’è sempre posto
Quale torta sa di infanzia?
Non serve un’occasione per tirare fuori i piattini.
Il silenzio al primo assaggio è il complimento migliore.
Per fette precise, la lama va pulita a ogni taglio.

crostata, frolla
La frolla che sa di casa
Meglio il bordo o il centro?
Colazione o merenda, va bene sempre.
Il profumo di burro arriva prima del timer.
La frolla si lavora poco e riposa in frigo.

panettone, pandoro
Il profumo delle feste
Panettone o pandoro?
Basta aprirlo e la tavola si riempie.
I grandi lievitati decidono loro quando si dorme.
Mezz’ora in un posto tiepido prima del taglio risveglia i profumi.

biscotti, cantucci
Un biscotto tira l’altro
Il biscotto si inzuppa oppure no?
La merenda è già decisa.
La parte difficile è aspettare che la teglia si raffreddi.
In una scatola di latta restano friabili più a lungo.

gelato, sorbetto
Per il gelato c’è sempre spazio
Cono o coppetta?
La scusa migliore per fare due passi.
Scegliere i gusti è una cosa seria a ogni età.
Qualche minuto fuori dal freezer e il sapore si sente di più.

tiramisù
Tiramisù: il nome dice tutto
Savoiardi ben inzuppati o appena bagnati?
Si ordina per dividerlo, poi ci si ripensa.
La spolverata di cacao è sempre il momento più bello.
Dopo una notte in frigo è ancora più buono.

caffè, espresso, cappuccino
Prima di tutto, un caffè
A che ora arriva il primo caffè?
Cinque minuti che rimettono in ordine la giornata.
Il profumo del macinato fresco fa sempre effetto.
Il caffè si conserva ben chiuso, lontano da luce e calore.

colazione, brunch
Il buongiorno si vede a colazione
Colazione dolce o salata?
Un buon motivo per uscire dalle coperte.
Il tintinnio delle tazzine è la sveglia più gentile.
Dieci minuti da seduti cambiano il sapore della mattina.

pizza
La pizza mette tutti d’accordo
Il cornicione si mangia o si lascia?
E la cena è risolta.
Vedere l’impasto gonfiarsi in forno è sempre uno spettacolo.
La fetta avanzata si scalda in padella, così torna croccante.

pasta fresca, tortellini, ravioli, tagliatelle
La pasta fresca sa di domenica
Qual è il formato del cuore?
Il tempo di far bollire l’acqua ed è festa.
La sfoglia giusta si riconosce con le mani.
La pasta fresca cuoce in fretta: il condimento va preparato prima.

gnocchi
Gnocchi, e non solo il giovedì
Gnocchi al pomodoro o burro e salvia?
La scarpetta è già in programma.
Quando salgono a galla, tutti a tavola.
Gli gnocchi si scolano con la schiumarola appena salgono a galla.

bistecca, costata, tagliata, grigliata
Qui si accende la griglia
Al sangue o ben cotta?
Mancano solo un contorno e la compagnia.
Attorno alla griglia hanno tutti un parere.
Dopo la cottura, la carne riposa qualche minuto prima del taglio.

cioccolatini, praline
Un cioccolatino tira l’altro
Fondente o al latte?
Da regalare, se si riesce a non aprire la scatola.
Con il cioccolato, un grado fa la differenza.
Il cioccolato si conserva al fresco, lontano dagli odori.

menu
Tutti a tavola
Dal menu si sceglie al volo o si legge tutto?
Basta portare l’appetito.
Un menu nasce da tanti assaggi.
Allergie e intolleranze vanno segnalate per tempo.

risotto
Il risotto merita l’attesa
All’onda o più compatto?
Un piatto che chiede solo di sedersi con calma.
Durante la mantecatura non si parla.
Si manteca a fuoco spento, con il burro ben freddo.

formaggio, formaggi, pecorino, parmigiano
Il formaggio chiude in bellezza
Fresco o stagionato?
Un po’ di pane ed è già una cena.
C’è sempre chi ne taglia un altro pezzetto, solo per pareggiare.
Va tolto dal frigo mezz’ora prima di servirlo.`),
  },
  {
    nicheIds: ['restaurant', 'cafe'],
    tradeCues: splitList('vino, vini, enotec*, cantina, vitivin*, birr*, pub'),
    subjects: parseSubjects(`
vino, vendemmia
Ogni vino racconta un’annata
Rosso, bianco o bollicine?
Manca solo la compagnia giusta.
In una bottiglia c’è un anno intero di sole e di pioggia.
Un bianco troppo freddo perde i suoi profumi.

aperitivo, spritz
È quasi ora dell’aperitivo
Olive, patatine o tagliere?
Il modo migliore per chiudere la giornata.
Si dice sempre mezz’ora, poi si fa sera.
Con tanto ghiaccio il bicchiere resta freddo e si annacqua meno.

birra
Ci sta una birra?
Chiara, ambrata o scura?
Mancano solo gli amici.
Quattro ingredienti, e mai due birre uguali.
Le bottiglie si conservano in piedi, al buio.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('apicolt*, miele, api'),
    subjects: parseSubjects(`
miele, smielatura
Un paesaggio intero in un vasetto
Miele liquido o cristallizzato?
Un cucchiaino e la colazione cambia.
Ogni raccolto ha il sapore dei fiori della sua stagione.
Se cristallizza è normale: basta un bagnomaria tiepido.

api, arnia, alveare, sciame
Qui c’è un gran ronzio
Cosa [vorresti|vorreste] sapere sulle api?
Dietro ogni vasetto ci sono migliaia di voli.
Davanti a un’arnia si impara a muoversi piano.
Un piattino d’acqua con dei sassi fa bere le api in sicurezza.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('agricol*, fruttiv*, ortofrutt*, frantoio, olio, olivic*'),
    subjects: parseSubjects(`
olio, olive
Tutto comincia dagli ulivi
Olio delicato o che pizzica?
Basta una fetta di pane.
Un anno di lavoro si gioca nei giorni della raccolta.
L’olio si conserva ben chiuso, lontano da luce e calore.

verdura, ortaggi, frutta, cassetta
Il menu lo decide la stagione
Quale primizia [aspetti|aspettate] tutto l’anno?
Con la materia prima giusta, cucinare è più facile.
Ogni stagione ha i suoi colori.
Frutta e verdura si lavano solo al momento di usarle.`),
  },
  {
    nicheIds: ['fitness'],
    tradeCues: splitList('sport*, running, corsa, crossfit, boxe'),
    subjects: parseSubjects(`
squat
Squat: odio e amore
Il giorno gambe: atteso o temuto?
Spesso bastano due correzioni per sentire la differenza.
Il giorno dopo, il verdetto lo danno le scale.
Tutto il piede resta a terra e le ginocchia seguono le punte.

plank, addominali
Il minuto più lungo è in plank
Qual è il [tuo|vostro] record di plank?
Per cominciare basta un pezzo di pavimento.
Il cronometro non è mai stato così lento.
Quando la schiena si inarca, la serie è finita.

manubri, bilanciere, sala pesi, stacco
La forza cresce serie dopo serie
Quale esercizio non manca mai in scheda?
Tutti hanno iniziato con il bilanciere vuoto.
Un giorno il carico che spaventava diventa il riscaldamento.
Segnare i carichi è il modo più semplice per vedere i progressi.

running, maratona, correre
Un chilometro alla volta
Si corre con la musica o in silenzio?
La parte più dura è allacciarsi le scarpe.
Dietro ogni arrivo ci sono uscite che nessuno ha visto.
Nelle uscite lente si deve riuscire a chiacchierare.

stretching, mobilità
Qualche minuto per sciogliersi
Lo stretching: rito fisso o grande assente?
Un momento per muoversi senza gare.
I progressi si misurano in millimetri, poi un giorno si vedono.
Ci si allunga senza molleggiare e senza arrivare al dolore.`),
  },
  {
    nicheIds: ['yoga'],
    tradeCues: splitList('pilates, medit*, benessere, massag*, olistic*, spa'),
    subjects: parseSubjects(`
meditazione
Sedersi, respirare, ricominciare
Meditare: meglio al mattino o alla sera?
Qualche minuto senza niente da dimostrare.
La mente scappa e la si riporta lì. La pratica è questa.
Tre minuti al giorno, alla stessa ora, sono un ottimo inizio.

yin, nidra, rilassamento
Anche rallentare è pratica
Cosa [ti|vi] aiuta a rallentare?
Una coperta, un cuscino e nient’altro da fare.
A volte restare fermi è la posizione più difficile.
Da fermi ci si raffredda presto: meglio avere un paio di calze.

vinyasa, saluto al sole
Un respiro, un movimento
Quale posizione [aspetti|aspettate] a ogni lezione?
Per il tempo di una sequenza, gli impegni aspettano fuori.
A un certo punto si smette di contare e tutto scorre.
Se il fiato si accorcia, la posizione del bambino è sempre concessa.

pilates
Pilates, questione di precisione
Quale esercizio [ti|vi] fa tremare di più?
Si scoprono muscoli mai sentiti prima.
Da fuori sembra facile. Dal tappetino, molto meno.
Cinque ripetizioni lente valgono più di venti di corsa.

massaggio, massaggi
Un massaggio, e il mondo aspetta
Schiena, collo o piedi: da dove si comincia?
Un momento in cui nessuno chiede niente.
Il primo sospiro dice che la pausa è cominciata.
Chiedere più o meno pressione è sempre una buona idea.`),
  },
  {
    nicheIds: ['hair'],
    tradeCues: splitList('barb*'),
    subjects: parseSubjects(`
balayage, schiariture, colpi di sole
Un po’ di luce tra i capelli
Riflessi caldi o freddi?
L’aria di chi è appena rientrato dalle vacanze.
È con la piega che i riflessi vengono fuori.
I capelli schiariti gradiscono una maschera a settimana.

colore, tinta
Cambia il colore, cambia tutto
Quale colore [oseresti|osereste] per un giorno?
A volte basta un riflesso per riscoprirsi.
Il risciacquo ha sempre la sua suspense.
L’acqua tiepida conserva il colore meglio di quella calda.

taglio, caschetto
Questione di forbici
Cambio netto o solo una spuntatina?
Il taglio giusto si nota ogni mattina.
Il momento più bello è il primo sguardo allo specchio.
Una foto di riferimento spiega più di tante parole.

frangia
L’eterno dilemma della frangia
Frangia: sì, no o mai più?
Cambiare look senza toccare le lunghezze.
Pochi colpi di forbice e lo sguardo è un altro.
La frangia si asciuga per prima, finché è ancora docile.

ricci
Ogni riccio un capriccio
Ricci all’aria o con il diffusore?
Con il taglio giusto trovano posto da soli.
Non esistono due teste ricce uguali.
I ricci si districano da bagnati, con il balsamo.

barba
La barba è questione di linee
Barba corta o bella piena?
Contorni puliti cambiano tutto il viso.
Qui si decide tutto in un millimetro.
La barba si regola da asciutta: bagnata sembra più lunga.`),
  },
  {
    nicheIds: ['beauty'],
    tradeCues: splitList('unghie, nail*, onicotec*, estet*, ciglia'),
    subjects: parseSubjects(`
manicure, unghie, smalto, nail art, semipermanente
Stile fino alla punta delle dita
Nude o colore acceso?
Un piccolo piacere da guardare tutto il giorno.
La scelta del colore è sempre la parte più lunga.
Una goccia d’olio ogni sera tiene morbide le cuticole.

ciglia, sopracciglia
È tutta questione di sguardo
Effetto naturale o più intenso?
Al mattino, un pensiero in meno davanti allo specchio.
Un millimetro basta a cambiare un’espressione.
Uno scovolino pulito rimette tutto in ordine in un attimo.

pulizia viso, trattamento viso, siero, skincare
Un momento per la pelle
Quanti passaggi ha la [tua|vostra] routine serale?
Una pausa vera, a occhi chiusi.
Ogni pelle ha la sua storia, e si parte ascoltandola.
Meglio introdurre un solo prodotto nuovo alla volta.

make up, rossetto
Il make-up è un gioco serio
Quale prodotto non esce mai dalla trousse?
Somigliarsi, con qualcosa in più.
Il momento più bello è il primo sguardo allo specchio.
Una tonalità si controlla sempre alla luce del giorno.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('fisioter*, osteopat*'),
    subjects: parseSubjects(`
cervicale, schiena, postura
Ascoltare il corpo è il primo passo
Quante ore al giorno [passi|passate] alla scrivania?
Ogni caso è diverso: si parte da una valutazione.
Dietro lo stesso fastidio ci sono storie molto diverse.
Annotare quando compare un fastidio aiuta a descriverlo alla visita.`),
  },
  {
    nicheIds: ['fashion'],
    tradeCues: splitList('sartori*, abbigliamento, vintage'),
    subjects: parseSubjects(`
abito, vestito
L’abito giusto si sente subito
Con le sneakers o con le scarpe eleganti?
Un dubbio in meno davanti all’armadio.
Quello giusto si riconosce dal sorriso allo specchio.
Un abito si prova con le scarpe che lo accompagneranno.

cappotto, giacca, piumino
Il capospalla fa metà del look
Colori neutri o un tocco acceso?
Quello giusto si indossa per anni.
È la prima cosa che si vede e l’ultima che si indossa.
Un capospalla si prova con sotto il maglione più spesso.

jeans, denim
Alla ricerca del jeans perfetto
Dritto, largo o aderente?
Quello giusto si rimette senza pensarci.
Il denim è tra le poche cose che migliorano invecchiando.
I jeans si lavano al rovescio, in acqua fredda.

maglione, cardigan, maglieria
Un abbraccio da indossare
Collo alto o girocollo?
Di quelli che non si vorrebbero più togliere.
La maglieria si sceglie prima con le mani.
La maglieria si asciuga in piano e si ripone piegata.

vintage, seconda mano
Lo stile ha una seconda vita
Qual è stato il [tuo|vostro] colpo migliore al mercatino?
Difficile incrociare lo stesso capo per strada.
Viene sempre da chiedersi dove siano stati prima.
Le taglie sono cambiate nel tempo: meglio fidarsi delle misure.

borsa, pochette
Una vita intera in una borsa
Qual è la cosa più strana finita in borsa?
Il dettaglio che completa tutto.
Pochi oggetti ci seguono così da vicino.
Imbottita di carta, una borsa riposta tiene la forma.`),
  },
  {
    nicheIds: ['handmade', 'fashion'],
    tradeCues: splitList('gioiell*, oraf*, bigiott*'),
    subjects: parseSubjects(`
gioiello, collana, bracciale, anello, orecchini
Piccolo, ma si nota subito
Oro o argento?
Da regalare, o da regalarsi senza motivo.
Gli oggetti più piccoli custodiscono i ricordi più grandi.
I gioielli si indossano per ultimi, dopo crema e profumo.`),
  },
  {
    nicheIds: ['handmade'],
    tradeCues: splitList('ceram*, candel*, sapon*, uncinetto, sartori*, ricam*, cucito'),
    subjects: parseSubjects(`
ceramica, tazza, ciotola, argilla
Terra, fuoco e due mani
[Hai|Avete] una tazza che nessun altro può toccare?
Un oggetto fatto a mano addolcisce ogni giorno.
All’apertura, l’ultima parola ce l’ha sempre il forno.
La ceramica non ama gli sbalzi di temperatura.

candela
Una candela cambia l’atmosfera
Note legnose, fiorite o dolci?
Un fiammifero e la serata comincia.
Alla cera non si può mettere fretta.
Uno stoppino accorciato prima di accendere fa meno fumo.

sapone, saponetta
Un piccolo lusso quotidiano
Quale profumo per la doccia del mattino?
Anche lavarsi le mani diventa un piacere.
Ogni taglio rivela un disegno diverso.
Il sapone dura di più se si asciuga tra un uso e l’altro.

uncinetto, lana, amigurumi, filati
Un punto dopo l’altro
Che colore per il prossimo lavoro?
In ogni pezzo ci sono ore di cura.
Ancora un giro, e la serata è volata.
Un campione evita di disfare tutto dopo.

ricamo, cucito
Ago, filo e pazienza
Tinta unita o fantasia?
Sono i piccoli punti a rendere unico un pezzo.
Anche scucire fa parte del mestiere.
Il tessuto va lavato prima, perché può restringersi.`),
  },
  {
    nicheIds: ['art'],
    tradeCues: splitList('tatua*, tattoo*, illustr*, grafic*'),
    subjects: parseSubjects(`
acquerello
L’acquerello fa di testa sua
Toni tenui o colori decisi?
Un po’ di luce da appendere al muro.
L’acqua fa metà del lavoro, quasi mai quella prevista.
Asciugando schiarisce: si può osare con il pigmento.

disegno, schizzo, illustrazione
Tutto parte da un segno
Matita, china o tavoletta?
Un’immagine arriva dove le parole si fermano.
Dietro un segno giusto ce ne sono tanti cancellati.
Guardare un disegno allo specchio ne rivela le sproporzioni.

tela, quadro, dipinto, pittura
All’inizio la tela era bianca
In un quadro, cosa [guardi|guardate] per prima cosa?
Un solo quadro può cambiare una stanza.
Il difficile è capire quando posare il pennello.
Un quadro va appeso lontano dal sole diretto.

tatuaggio, tatuaggi, tattoo, flash
Una storia a fior di pelle
Il prossimo tatuaggio, dove?
Quell’idea che torna sempre forse merita un disegno.
Affidare la propria pelle a qualcuno non è mai banale.
Prima della seduta servono una buona dormita e un pasto vero.`),
  },
  {
    nicheIds: ['photography'],
    tradeCues: splitList('videomak*, wedding'),
    subjects: parseSubjects(`
ritratto, servizio fotografico, shooting
Un ritratto che [ti|vi] somiglia
Davanti all’obiettivo: in posa o in fuga?
Non serve saper posare per avere belle foto.
Lo scatto migliore arriva spesso tra una posa e l’altra.
Un vestito comodo si vede subito anche in foto.

matrimonio, sposi, nozze
Un giorno che vola
Qual è il momento più emozionante di un matrimonio?
La giornata passa, le foto restano.
Gli attimi più belli non sono mai in scaletta.
Una lista delle foto di gruppo fa risparmiare molto tempo.

gravidanza, neonato, newborn
Attimi che passano in fretta
Quale foto di famiglia [riguardi|riguardate] più spesso?
Sono immagini che valgono di più ogni anno.
In queste sessioni nessuno guarda l’orologio.
I vestiti in tinta unita lasciano spazio ai volti.`),
  },
  {
    nicheIds: ['books'],
    tradeCues: splitList('scritt*, autore, autrice, editor*'),
    subjects: parseSubjects(`
romanzo
Ancora un capitolo, promesso
Quale romanzo [ti|vi] ha fatto fare le ore piccole?
Qualche ora altrove, senza lasciare il divano.
Certi personaggi restano ben oltre l’ultima pagina.
Una pagina a caso dice più della quarta di copertina.

giallo, thriller, noir
Un giallo, e addio sonno
[Indovini|Indovinate] il colpevole prima della fine?
Da iniziare quando non c’è la sveglia.
Gli indizi erano tutti lì, sotto gli occhi.
In una serie, l’ordine di uscita evita brutte anticipazioni.

fumetto, manga, graphic novel
Storie tra una vignetta e l’altra
Quale serie [hai|avete] riletto più volte?
Si apre per due pagine e si chiude alla fine.
Una tavola si legge in un attimo e si disegna in ore.
Una seconda lettura solo per i disegni svela mille dettagli.

firmacopie
Un libro, un incontro
Quale dedica [conservi|conservate] con più affetto?
Le pagine cambiano, dopo aver sentito la voce di chi le ha scritte.
Si scrive e si legge da soli, per questo incontrarsi vale doppio.
Una domanda preparata prima aiuta a rompere il ghiaccio.`),
  },
  {
    nicheIds: ['interior', 'realEstate'],
    tradeCues: splitList('falegnam*, ristruttur*, edil*, imbianchin*, restaur*'),
    subjects: parseSubjects(`
ristrutturazione, cantiere
Una casa che cambia volto
Da quale stanza [cominceresti|comincereste]?
Si può cambiare casa senza traslocare.
Prima della bella foto c’è sempre tanta polvere.
Nel budget va lasciato un margine per gli imprevisti.

carta da parati
Una parete con carattere
Fantasia discreta o grande decoro?
Una sola parete può trasformare la stanza.
Quando il disegno combacia è una gioia a parte.
I rotoli devono venire tutti dallo stesso lotto.

divano, soggiorno, salotto
Dove ci si ritrova tutti
Sul divano ognuno ha il suo posto fisso?
Un buon motivo per tornare a casa.
Una stanza riuscita è quella in cui ci si trattiene.
Prima di comprare un divano si misurano anche le porte.

lampada, illuminazione, lampadario
È tutta questione di luce
Lampadario o tante piccole luci?
Stessa stanza, tutta un’altra atmosfera.
È la sera che una casa si rivela.
Più punti luce ad altezze diverse scaldano l’ambiente.

rovere, legno, massello
Il legno ha sempre l’ultima parola
Legno chiaro o scuro?
Un materiale che invecchia insieme alla casa.
La venatura si accende alla prima mano di finitura.
Il massello va tenuto lontano dai termosifoni.`),
  },
  {
    nicheIds: ['realEstate'],
    tradeCues: splitList('mutui'),
    subjects: parseSubjects(`
appartamento, bilocale, trilocale, quadrilocale
E se fosse il prossimo indirizzo?
In una casa, cosa viene prima di tutto?
Le foto danno un’idea, la visita dà la risposta.
Spesso si capisce già dall’ingresso se è quella giusta.
I verbali di condominio anticipano i lavori in arrivo.

valutazione
Quanto vale davvero una casa?
Cosa dà più valore a una casa, secondo [te|voi]?
Conoscere il prezzo giusto aiuta a decidere con calma.
Dietro i metri quadri ci sono sempre dei ricordi.
I prezzi di vendita reali dicono più di quelli degli annunci.

prima casa, rogito, mutuo
Tutto comincia da un mazzo di chiavi
Qual è la prima cosa da fare in una casa nuova?
Ogni progetto parte da due chiacchiere.
Poche firme cambiano la vita come queste.
Meglio conoscere il budget, spese comprese, prima delle visite.`),
  },
  {
    nicheIds: ['plants'],
    tradeCues: splitList('fior*, giardin*, vivai*, agricol*'),
    subjects: parseSubjects(`
monstera, pothos, filodendro
Un angolo di giungla in casa
Quante piante vivono con [te|voi]?
Un po’ di verde e la stanza prende vita.
Una foglia nuova che si apre è l’evento della settimana.
Le foglie spolverate catturano meglio la luce.

orchidea
L’orchidea premia chi aspetta
[Hai|Avete] mai fatto rifiorire un’orchidea?
Fiori che fanno compagnia per settimane.
Mesi di niente, poi spunta uno stelo.
Sul fondo del coprivaso non deve mai restare acqua.

cactus, succulente, piante grasse
Piccole piante, gran carattere
[Annaffi|Annaffiate] troppo o troppo poco?
Si accontentano di un davanzale al sole.
Crescono piano, e ogni novità si nota.
Il terriccio deve asciugare del tutto tra un’annaffiatura e l’altra.

bouquet, peonie, tulipani, mazzo, ranuncoli, fiori recisi
Fiori, anche senza un motivo
Qual è il fiore a cui non si resiste?
Pochi steli e la stanza cambia umore.
I fiori dicono benissimo quello che non si osa dire.
In vaso, gambi accorciati e acqua fresca ogni due giorni.

orto, pomodori, semina
L’orto è una scuola di pazienza
Cosa [sogni|sognate] di coltivare?
Niente ha il sapore di ciò che è appena colto.
Ogni mattina si fa il giro per vedere cosa è cambiato.
Si annaffia alla base, meglio se al mattino.

talea
Da una pianta ne nasce un’altra
Talee in acqua o in terra?
Un rametto e la collezione cresce.
La prima radice fa sempre un certo effetto.
Si taglia appena sotto un nodo, con una lama pulita.`),
  },
  {
    nicheIds: ['pets'],
    tradeCues: splitList('toelett*, cinofil*, veterin*, cane, cani, gatt*, dog*'),
    subjects: parseSubjects(`
cucciolo
Piccole zampe, grande avventura
Qual è stato il primo guaio del [tuo|vostro] cucciolo?
Le buone abitudini nascono nei primi mesi.
Un cucciolo ha due velocità: a mille e addormentato.
Per imparare bastano due minuti, più volte al giorno.

gatto, gattino, micio
Qui comanda il gatto
Dove dorme davvero il [tuo|vostro] gatto?
Sua maestà merita qualche attenzione.
La fiducia di un gatto va conquistata, per questo vale tanto.
Molti gatti preferiscono bere lontano dalla ciotola del cibo.

toelettatura, bagnetto
Bellezza a quattro zampe
Il bagnetto: festa o tragedia?
Pelo morbido, coccole doppie.
Lo sanno benissimo, quando sono belli.
I nodi si sciolgono prima del bagno, perché l’acqua li stringe.

passeggiata, guinzaglio
La parola magica: passeggiata
Qual è il giro preferito del [tuo|vostro] cane?
Per un cane è il momento più bello della giornata.
La stessa strada, e mille odori nuovi.
Annusare con calma impegna un cane quanto camminare.`),
  },
  {
    nicheIds: ['parenting'],
    tradeCues: splitList('nido, asilo, tata, infanzia'),
    subjects: parseSubjects(`
nanna, pisolino
La nanna si fa desiderare
Qual è la scusa migliore sentita per non dormire?
Ogni famiglia può trovare il suo ritmo.
Le grandi domande arrivano sempre a luce spenta.
Un rituale breve, sempre nello stesso ordine, dà sicurezza.

primo giorno di scuola, rientro a scuola, zaino
Si torna tra i banchi
Chi si emoziona di più: figli o genitori?
Un po’ di preparazione alleggerisce le mattine.
Lo zaino sembra sempre più grande di loro.
Vestiti e zaino si preparano la sera prima.

giocattolo, peluche
Giocare è una cosa seria
Quale giocattolo ha segnato la [tua|vostra] infanzia?
Storie da inventare per ore.
Il preferito non è mai quello previsto.
Alternare i giochi, pochi alla volta, riaccende l’interesse.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('fiorai*, fiorist*, fioreria, fiori, floral*'),
    subjects: parseSubjects(`
fiori, rose
Lo dicono meglio i fiori
Qual è il [tuo|vostro] fiore preferito?
Non serve un’occasione per portarli a casa.
Bastano pochi steli per cambiare una giornata.
In vaso durano di più lontano da sole e termosifoni.`),
  },
  {
    nicheIds: ['travel'],
    tradeCues: splitList('agritur*, hotel, albergo, campeggio, turis*, escursion*'),
    subjects: parseSubjects(`
trekking, escursione, montagna
Il panorama va guadagnato
È più dura la salita o la discesa?
Qualche ora lassù vale una settimana di pausa.
In cima anche un panino diventa un banchetto.
Prima di partire si controlla il meteo e si scarica la mappa.

spiaggia, mare
Il richiamo del mare
Sabbia o scogli?
Al resto pensa il rumore delle onde.
Per quanto lo si conosca, ci si ferma sempre a guardarlo.
Al mattino presto la luce è morbida e il posto non manca.

road trip, camper, on the road
Anche la strada è viaggio
Al volante o alla playlist?
Fermarsi dove si vuole è già vacanza.
Le soste migliori non erano sulla mappa.
Le tappe brevi lasciano spazio alle deviazioni.

valigia, bagaglio
L’arte di chiudere la valigia
Valigia pronta da giorni o fatta all’ultimo?
Viaggiare leggeri è già riposarsi.
C’è sempre un vestito che torna a casa senza essere uscito.
L’indispensabile viaggia nel bagaglio a mano.`),
  },
  {
    nicheIds: ['travel', 'photography'],
    tradeCues: splitList('agritur*, hotel'),
    subjects: parseSubjects(`
tramonto, alba, luce dorata
Quando il cielo dà spettacolo
Alba o tramonto?
Una luce che vale il viaggio.
Dura pochi minuti, e tutti fanno silenzio.
I colori migliori arrivano spesso con il sole sotto l’orizzonte.`),
  },
  {
    nicheIds: ['marketing'],
    tradeCues: splitList('coach*, consulen*, freelance, grafic*, web*, podcast*'),
    subjects: parseSubjects(`
newsletter, email marketing
Una mail che viene voglia di aprire
Quale newsletter [leggi|leggete] davvero?
Un appuntamento diretto, senza algoritmi in mezzo.
Prima dell’invio il dito esita sempre un po’.
Una mail, un’idea, un solo link.

seo
Farsi trovare al momento giusto
[Arrivi|Arrivate] mai alla seconda pagina di Google?
I prossimi clienti stanno già cercando una risposta.
La SEO somiglia a un orto: si raccoglie mesi dopo.
Ogni domanda frequente dei clienti merita una sua pagina.

logo, identità visiva, branding
Riconoscibili al primo sguardo
Quale logo [sapresti|sapreste] disegnare a memoria?
L’immagine giusta parla prima delle parole.
Dietro una forma semplice ci sono decine di prove.
Un buon logo si legge anche in piccolo e in bianco e nero.

sito web, sito internet
Il sito è la prima vetrina
Cosa [ti|vi] fa chiudere subito un sito?
Una porta aperta a ogni ora.
La parte più lunga è decidere cosa togliere.
Un sito si prova prima di tutto dal telefono.

podcast, puntata
Da mettere in cuffia
Dove [ascolti|ascoltate] i podcast?
Il prossimo tragitto sembrerà troppo corto.
Il meglio esce quando ci si dimentica del microfono.
Una stanza arredata suona meglio di una vuota.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('idraul*, termoidraul*, caldai*'),
    subjects: parseSubjects(`
termosifone, caldaia, riscaldamento
Al caldo si pensa prima del freddo
Riscaldamento acceso subito o maglione a oltranza?
Una casa calda è un pensiero in meno.
I guasti scelgono sempre il giorno più freddo.
Un termosifone libero da tende e panni scalda meglio.

rubinetto, sifone
Quando tutto scorre liscio
[Sai|Sapete] dove si chiude l’acqua in casa?
Un piccolo problema preso in tempo resta piccolo.
Qui un lavoro riuscito è quello di cui ci si dimentica.
Se il contatore gira a rubinetti chiusi, c’è una perdita.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('officina, autofficina, meccanic*, gommist*'),
    subjects: parseSubjects(`
gomme, pneumatici
Tutto poggia sulle gomme
A quando risale l’ultimo controllo della pressione?
Per mettersi in strada senza pensieri.
L’usura di una gomma racconta come si guida.
La pressione si controlla a freddo, una volta al mese.

tagliando
Chi fa manutenzione va lontano
Quanti chilometri segna il contachilometri?
Meglio una sosta in officina che una a bordo strada.
Il rumorino sparisce sempre davanti al meccanico.
Il controllo va fissato qualche settimana prima di un viaggio.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('music*, canto, chitarr*, pianofort*, danza, ballo'),
    subjects: parseSubjects(`
chitarra, pianoforte
Una nota dopo l’altra
Quale brano [sogni|sognate] di saper suonare?
Non c’è un’età per la prima canzone.
Un giorno il passaggio impossibile viene da solo.
Un passaggio difficile si studia prima molto lentamente.

danza, ballo, coreografia
Si aprano le danze
Quale canzone [ti|vi] fa alzare ogni volta?
Solo il primo passo mette soggezione.
A un certo punto si smette di contare.
Filmarsi mostra quello che lo specchio nasconde.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('pulizi*'),
    subjects: parseSubjects(`
pulizie, vetri
Che bello il profumo di pulito
Quale faccenda [cederesti|cedereste] subito?
Rientrare e non avere più niente da fare.
L’ultima occhiata prima di chiudere la porta ripaga di tutto.
Si pulisce sempre dall’alto verso il basso.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('ripetizioni, insegnant*, tutor, doposcuola'),
    subjects: parseSubjects(`
esame, maturità, interrogazione
Anche a studiare si impara
Si studia meglio al mattino o alla sera?
Con un metodo, la montagna diventa una scala.
Niente vale il momento in cui tutto torna.
Ripetere senza appunti funziona meglio che rileggere.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('commercialist*, contabil*'),
    subjects: parseSubjects(`
fattura, contabilità, partita iva
Conti in ordine, testa libera
Scartoffie: subito o all’ultimo giorno?
Meno tempo tra le carte, più tempo per il lavoro.
Manca sempre una ricevuta, ed è sempre la più importante.
Un quarto d’ora di ordine a settimana evita giornate di recupero.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('bici*, cicl*, mtb'),
    subjects: parseSubjects(`
bici, bicicletta, catena
Pronti a pedalare?
Asfalto o sterrato?
Il prossimo giro comincia da qui.
Una bici a posto si riconosce dal silenzio.
La catena si pulisce e si asciuga prima di lubrificarla.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('scuola guida, autoscuol*'),
    subjects: parseSubjects(`
patente, foglio rosa
Prossima fermata: la patente
Qual è la manovra più temuta?
La libertà comincia dalla prima guida.
La prima partenza in salita non si scorda mai.
Pochi quiz ogni giorno rendono più di una maratona finale.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('calzol*'),
    subjects: parseSubjects(`
scarpe, scarponi, stivali, suola
Ancora tanta strada da fare
Da quale paio di scarpe non [ti separeresti|vi separereste] mai?
Un buon paio merita di durare.
Ogni suola racconta come cammina chi la porta.
Le scarpe bagnate si asciugano lontano dal termosifone.`),
  },
];
