import { parseSubjectGroups } from '../parseSubjects';

export const subjectGroups = parseSubjectGroups(`
# bakery, cafe, restaurant, cooking | catering, gastronom*, food*, pizz*, macell*, cioccolat*, gelat*, caseific*, pastific*, agritur*

lievito madre, pasta madre
Il lievito madre non ha fretta
Nel pane, meglio la crosta o la mollica?
Il sapore del tempo si sente al primo morso.
Farina, acqua e attesa: ogni volta sembra una piccola magia.
Un lievitato si taglia solo quando è ben freddo.

pane, pagnotta, filone
Niente batte il profumo del pane
Con il pane fresco, cosa non può mancare?
Un filo d’olio ed è già merenda.
Al profumo del pane caldo non ci si abitua mai.
Il pane si conserva in un sacchetto di carta, mai in frigo.

cornetto, brioche, croissant
Vale ogni singola briciola
A colazione vince la crema o la marmellata?
Con un caffè accanto, la giornata parte bene.
Ore di lievitazione, e poi bastano tre morsi.
Tre minuti in forno ridanno fragranza. Il microonde la toglie.

fritto, frittura, supplì, arancini
Fritto è buono tutto
A quale fritto non [sai|sapete] dire di no?
Un morso caldo e la giornata migliora.
Aspettare che si raffreddi? Impossibile.
Il fritto non si copre, o perde croccantezza.

zeppole, krapfen, ciambelle, maritozzi, cannoli, bomboloni, donut
Una pausa dolce
Qual è il [tuo|vostro] dolce del cuore?
Uno sfizio ogni tanto ci vuole.
Sporcarsi di zucchero fa parte del gioco.
Certi dolci danno il meglio in giornata.

tagliere, salumi
Da mettere al centro
Dal tagliere, cosa sparisce per primo?
Mancano solo pane e compagnia.
L’ultima fetta la guardano tutti.
I salumi si gustano a temperatura ambiente.

zuppa, vellutata, minestrone
Un piatto che scalda
Nella zuppa: crostini sì o no?
Basta un cucchiaio per sentirsi a casa.
La pentola va piano e il profumo gira.
L’olio si aggiunge a crudo, alla fine.

tisana, matcha, infuso, tè verde, tè nero
Una pausa in tazza
Cosa c’è di solito nella [tua|vostra] tazza?
Dieci minuti di calma, sorso dopo sorso.
La pausa comincia già dalla preparazione.
L’aroma si conserva al buio, ben chiuso.

focaccia
Per la focaccia è sempre l’ora giusta
La focaccia: alta e soffice o bassa e croccante?
Difficile farla arrivare intera fino a casa.
Affondare le dita nell’impasto resta il gesto più bello.
Quella del giorno prima rinasce con due minuti in padella.

torta, cheesecake, sacher, millefoglie
Per una fetta c’è sempre posto
Qual è la torta della [tua|vostra] infanzia?
Non serve un’occasione per tirare fuori i piattini.
Il silenzio al primo assaggio è il complimento migliore.
Per fette precise, la lama va pulita a ogni taglio.

crostata, frolla
La frolla che sa di casa
Della crostata, meglio il bordo o il centro?
Colazione o merenda, va bene sempre.
Il profumo di burro arriva prima del timer.
La frolla si lavora poco e riposa in frigo.

panettone, pandoro
Il profumo delle feste
Panettone o pandoro?
Basta aprirlo e la tavola si riempie.
Quando si sente questo profumo, è già festa.
Mezz’ora in un posto tiepido prima del taglio risveglia i profumi.

biscotti, cantucci, cookie, baci di dama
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
Il rito che non si salta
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
Qual è la [tua|vostra] pasta del cuore?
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
La carne: al sangue o ben cotta?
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
Nel menu, cosa [guardi|guardate] per primo?
Basta portare l’appetito.
Un menu nasce da tanti assaggi.
Allergie e intolleranze vanno segnalate per tempo.

risotto
Il risotto merita l’attesa
Qual è il [tuo|vostro] risotto preferito?
Un piatto che chiede solo di sedersi con calma.
Un mestolo alla volta, senza fretta.
Si manteca a fuoco spento, con il burro ben freddo.

pasta, spaghetti, carbonara, amatriciana, cacio e pepe
Buttiamo la pasta?
Formato lungo o corto?
Di quei piatti che chiedono la scarpetta.
Basta dire «è pronto» e arrivano tutti.
Un mestolo di acqua di cottura lega il condimento.

lasagne, parmigiana, cannelloni, pasta al forno
Profumo di domenica
Meglio l’angolo croccante o il centro morbido?
Il bis è quasi obbligatorio.
Quando arriva la teglia, a tavola cala il silenzio.
Un quarto d’ora di riposo e le porzioni restano intere.

ragù, brasato, spezzatino, polpette
Le cose buone vogliono tempo
Qual è il segreto di casa [tua|vostra]?
Meglio tenere del pane a portata di mano.
C’è sempre qualcuno che assaggia dalla pentola.
Una buona rosolatura è già metà del sapore.

muffin, cupcake, brownie, macaron, pasticcini
Piccoli, ma si fanno notare
Chi riesce a fermarsi a uno?
La misura giusta per una pausa dolce.
Tanto lavoro, e spariscono in tre morsi.
Ogni forno è diverso: meglio controllare qualche minuto prima.

pancake, waffle, crêpe
Sa di mattina senza sveglia
Frutta, miele o cioccolato?
Così alzarsi è un piacere.
Il difficile è decidere cosa metterci sopra.
Alla pastella fa bene qualche minuto di riposo.

panini, hamburger, bagel, piadina, tramezzini
Qui le posate non servono
Quale ingrediente non può mancare?
Per quando la fame non aspetta.
Il primo morso è sempre il migliore.
Le salse si mettono all’ultimo, così niente si inzuppa.

insalata, insalatona, poke
Tutto tranne che triste
Qual è il [tuo|vostro] ingrediente immancabile?
Un pranzo fresco e pieno di colore.
Si parte da due ingredienti e non ci si ferma più.
Si condisce all’ultimo, così resta tutto croccante.

frutti di mare, cozze, vongole, polpo, pescato
Il mare arriva in tavola
Con il limone o senza?
Manca solo il rumore delle onde.
Basta il profumo per sentirsi in vacanza.
Meglio assaggiare prima di salare.

sushi, ramen, curry, tacos
Un viaggio senza valigia
Quale cucina del mondo [ami|amate] di più?
Per quando viene voglia di cambiare.
Certi sapori portano lontano al primo assaggio.
Le salse si aggiungono poco alla volta, assaggiando.

frullati, smoothie, spremuta, centrifuga
Un bicchiere pieno di colore
Qual è il [tuo|vostro] abbinamento preferito?
Una pausa fresca ci sta sempre.
Il primo sorso è il più buono.
Con la frutta matura lo zucchero non serve.

porcini, funghi, zucca, castagne
Sapori che scaldano
Qual è la [tua|vostra] ricetta del cuore?
Un buon motivo per mettersi a tavola.
Certi sapori si aspettano tutto l’anno.
Con pochi condimenti il sapore si sente di più.

cioccolato
Al cioccolato non si dice di no
Fondente, al latte o bianco?
Certe voglie vanno ascoltate.
Basta il profumo per cedere.
Il cioccolato si scioglie piano, senza una goccia d’acqua.

formaggio, formaggi, pecorino, parmigiano
Il formaggio chiude in bellezza
Formaggio fresco o stagionato?
Un po’ di pane ed è già una cena.
C’è sempre chi ne taglia un altro pezzetto, solo per pareggiare.
Va tolto dal frigo mezz’ora prima di servirlo.

# restaurant, cafe | vino, vini, enotec*, cantina, vitivin*, birr*, pub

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
Birra chiara, ambrata o scura?
Mancano solo gli amici.
Quattro ingredienti, e mai due birre uguali.
Le bottiglie si conservano in piedi, al buio.

cocktail, negroni, gin tonic, mojito
Questione di equilibrio
Dolce, amaro o agrumato?
Manca solo con chi brindare.
Il rumore del ghiaccio annuncia la serata.
Con tanto ghiaccio, il drink si annacqua più lentamente.

# | apicolt*, miele, api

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
Un piattino d’acqua con dei sassi fa bere le api in sicurezza.

# | agricol*, fruttiv*, ortofrutt*, frantoio, olio, olivic*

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
Frutta e verdura si lavano solo al momento di usarle.

# fitness | sport*, running, corsa, crossfit, boxe

corpo libero, flessioni, trazioni
Basta il proprio peso
Quale esercizio [vorresti|vorreste] imparare?
C’è una variante per ogni livello.
La prima ripetizione pulita non si scorda.
Prima la tecnica, poi le ripetizioni.

squat, affondi, glutei
Squat: odio e amore
Allenare le gambe: piacere o tortura?
Spesso bastano due correzioni per sentire la differenza.
Il giorno dopo, il verdetto lo danno le scale.
Tutto il piede resta a terra e le ginocchia seguono le punte.

plank, addominali
Il minuto più lungo è in plank
Qual è il [tuo|vostro] record di plank?
Per cominciare basta un pezzo di pavimento.
Il cronometro non è mai stato così lento.
Quando la schiena si inarca, la serie è finita.

manubri, bilanciere, sala pesi, stacco, panca piana, kettlebell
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
Ci si allunga senza molleggiare e senza arrivare al dolore.

riscaldamento
I minuti che nessuno vuole fare
Chi confessa di saltarlo, ogni tanto?
Una buona seduta comincia prima della prima serie.
Anche il corpo ha bisogno di tempo per partire.
Basta provare i movimenti della seduta con poco carico.

motivazione, costanza, disciplina
Contano anche i giorni no
Cosa [ti|vi] aiuta a non mollare?
In compagnia è più facile continuare.
La parte più dura è uscire di casa.
Con giorno e ora fissi restano meno scuse.

giorno di riposo, doms, indolenzimento
Anche il riposo è allenamento
Il giorno dopo: divano o passeggiata?
Un buon programma prevede anche le pause.
Certi giorni le scale sembrano il doppio.
Aumentare i carichi per gradi dà tempo di adattarsi.

hiit, cardio, burpees, funzionale, spinning
Qui si suda davvero
Quale canzone [ti|vi] dà la carica?
Si entra con i pensieri, si esce più leggeri.
L’ultimo minuto sembra non finire mai.
Se la tecnica peggiora, è il momento di rallentare.

# yoga | pilates, medit*, benessere, massag*, olistic*, spa

respirazione, pranayama
Si parte dal respiro
[Fai|Fate] mai caso a come [respiri|respirate]?
Pochi minuti per ritrovare la calma.
Respiriamo tutto il giorno senza accorgercene.
Una mano sulla pancia aiuta a sentire il respiro.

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

tappetino, asana, cane a testa in giù, hatha
Ogni pratica è diversa
Meglio praticare al mattino o alla sera?
Un po’ di spazio per sé, senza niente da dimostrare.
La stessa posizione non è mai uguale a ieri.
È la posizione che si adatta al corpo, non il contrario.

posizione dell’albero, verticale, inversioni
Traballare fa parte del gioco
Quale posizione [ti|vi] mette più alla prova?
Un passo alla volta fa meno paura.
Un giorno viene da sola, quello dopo proprio no.
Fissare un punto fermo aiuta a trovare stabilità.

massaggio, massaggi
Un massaggio, e il mondo aspetta
Schiena, collo o piedi: da dove si comincia?
Un momento in cui nessuno chiede niente.
Il primo sospiro dice che la pausa è cominciata.
Chiedere più o meno pressione è sempre una buona idea.

# hair | barbier*, barber*

balayage, schiariture, colpi di sole
Un po’ di luce tra i capelli
Riflessi caldi o freddi?
Basta un po’ di luce per cambiare tutto il viso.
È con la piega che i riflessi vengono fuori.
I capelli schiariti gradiscono una maschera a settimana.

colore, tinta
Cambia il colore, cambia tutto
Quale colore [oseresti|osereste] per un giorno?
A volte basta un riflesso per riscoprirsi.
Il bello arriva con la piega, quando il colore si rivela.
L’acqua tiepida conserva il colore meglio di quella calda.

taglio, caschetto
Questione di forbici
Cambio netto o solo una spuntatina?
Il taglio giusto si nota ogni mattina.
Il momento più bello è il primo sguardo allo specchio.
Una foto di riferimento spiega più di tante parole.

acconciatura, chignon, trecce
Ogni ciocca al suo posto
Capelli raccolti o sciolti?
Il tocco che completa il look.
Ciocca dopo ciocca, l’idea prende forma.
Un’acconciatura non deve mai tirare.

biondo
Questione di sfumature
Biondo caldo o freddo?
C’è una sfumatura giusta per ogni viso.
Un bel biondo non si fa di fretta.
L’antigiallo basta una volta a settimana.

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

capelli bianchi, capelli grigi, ricrescita
Ogni testa fa la sua scelta
Coprire, sfumare o lasciare al naturale?
La soluzione giusta si trova parlandone.
Lo specchio se ne accorge sempre per primo.
Con una sfumatura morbida lo stacco si nota meno.

crespo, doppie punte, capelli secchi, capelli rovinati
Quando i capelli chiedono aiuto
Quale rimedio ha funzionato per [te|voi]?
Si comincia capendo di cosa hanno bisogno.
Certi giorni i capelli fanno di testa loro.
Con l’asciugamano si tampona, senza strofinare.

piega, cambio look, extension
Voglia di vedersi con occhi nuovi
Liscio o mosso?
A volte basta poco per sentirsi a posto.
Niente batte il primo sguardo allo specchio.
Prima di phon e piastra ci vuole il termoprotettore.

barba
La barba è questione di linee
Barba corta o bella piena?
Contorni puliti cambiano tutto il viso.
Qui si decide tutto in un millimetro.
La barba si regola da asciutta: bagnata sembra più lunga.

# beauty | unghie, nail*, onicotec*, estet*, ciglia

manicure, unghie, smalto, nail art, semipermanente
Stile fino alla punta delle dita
Nude o colore acceso?
Le mani curate si notano subito.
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
La pelle ringrazia.
Ogni pelle ha la sua storia, e si parte ascoltandola.
Meglio introdurre un solo prodotto nuovo alla volta.

make up, rossetto
Il make-up è un gioco serio
Quale prodotto non esce mai dalla trousse?
Il trucco giusto valorizza senza nascondere.
Il momento più bello è il primo sguardo allo specchio.
Una tonalità si controlla sempre alla luce del giorno.

ceretta, epilazione, depilazione
Un pensiero in meno
Con quale metodo [ti trovi|vi trovate] meglio?
Un appuntamento, e per un po’ non ci si pensa più.
Ogni pelle ha i suoi tempi.
Dopo la seduta è meglio evitare il sole.

pelle secca, pelle grassa, pelle sensibile, acne, occhiaie, punti neri
Ogni pelle è un mondo
Cosa ha funzionato per [te|voi]?
Il primo passo è capire cosa serve davvero.
Quello che va bene a un viso non va bene a tutti.
I prodotti nuovi si provano uno alla volta.

crema solare, protezione solare, spf
Non solo in spiaggia
Tutto l’anno o solo d’estate?
Un gesto semplice da aggiungere al mattino.
È il passaggio più facile da dimenticare.
Anche collo e orecchie vogliono la loro parte.

# | fisioter*, osteopat*

cervicale, schiena, postura
Ascoltare il corpo è il primo passo
Quante ore al giorno [passi|passate] alla scrivania?
Ogni caso è diverso: si parte da una valutazione.
Dietro lo stesso fastidio ci sono storie molto diverse.
Annotare quando compare un fastidio aiuta a descriverlo alla visita.

# fashion | abbigliamento, vintage

abito, vestito
L’abito giusto si sente subito
Con le sneakers o con le scarpe eleganti?
Un dubbio in meno davanti all’armadio.
Quello giusto si riconosce dal sorriso allo specchio.
Un abito si prova con le scarpe che lo accompagneranno.

cappotto, giacca, piumino, giacche
Il capospalla fa metà del look
Colori neutri o un tocco acceso?
Quello giusto si indossa per anni.
È la prima cosa che si vede e l’ultima che si indossa.
Un capospalla si prova con sotto il maglione più spesso.

scarpe, sneakers, stivali, anfibi
Si parte dalle scarpe
Quale paio [metti|mettete] più spesso?
Cambia la scarpa, cambia il look.
Per un paio in più c’è sempre posto.
Le scarpe si provano a fine giornata.

jeans, denim
Alla ricerca del jeans perfetto
Jeans dritti, larghi o aderenti?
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
Ogni capo ha già una storia da raccontare.
Le taglie sono cambiate nel tempo: meglio fidarsi delle misure.

borsa, pochette
Una vita intera in una borsa
Qual è la cosa più strana finita in borsa?
Il dettaglio che completa tutto.
Pochi oggetti ci seguono così da vicino.
Imbottita di carta, una borsa riposta tiene la forma.

gonna, camicia, blusa, pantaloni, t-shirt
Un capo, tanti look
Tinta unita o fantasia?
Dall’ufficio alla cena basta cambiare scarpe.
Nell’armadio c’è sempre un preferito.
Lavando al rovescio, il colore dura di più.

cambio armadio, cambio di stagione, guardaroba capsula
Meno capi, più abbinamenti
Da quale capo non [ti separi|vi separate] mai?
Vestirsi al mattino può essere più facile.
Tanti vestiti, e si mettono sempre gli stessi.
Prima di riporre qualcosa per mesi, meglio lavarlo.

sciarpa, foulard, cintura
Il dettaglio che fa il look
Toni neutri o un tocco di colore?
Basta poco per rinnovare quello che c’è già.
L’ultima cosa indossata è la prima che si nota.
Su una base semplice, un accessorio risalta di più.

# handmade, fashion | gioiell*, oraf*, bigiott*

gioiello, collana, bracciale, anello, orecchini
Piccolo, ma si nota subito
Oro o argento?
Da regalare, o da regalarsi senza motivo.
Gli oggetti più piccoli custodiscono i ricordi più grandi.
I gioielli si indossano per ultimi, dopo crema e profumo.

# handmade | ceram*, candel*, sapon*, uncinetto, sartori*, ricam*, cucito

ceramica, tazza, ciotola, argilla, tornio, gres
Terra, fuoco e due mani
[Hai|Avete] una tazza che nessun altro può toccare?
Il fatto a mano ha un altro fascino.
Con la ceramica, l’ultima parola ce l’ha sempre il forno.
La ceramica non ama gli sbalzi di temperatura.

bomboniere
Un ricordo da portare a casa
Quale bomboniera [conservi|conservate] ancora?
Un piccolo grazie per un grande giorno.
Dietro ogni fiocco c’è una festa in arrivo.
Meglio prevederne sempre qualcuna in più.

candela
Una candela cambia l’atmosfera
Per una candela, profumo legnoso, fiorito o dolce?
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
Il tessuto va lavato prima, perché può restringersi.

# art | tatua*, tattoo*, illustr*, grafic*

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
Prima della seduta servono una buona dormita e un pasto vero.

# photography | videomak*, wedding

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
I vestiti in tinta unita lasciano spazio ai volti.

# books | scritt*, autore, autrice, editor*

fantasy
Un altro mondo tra le pagine
In quale mondo fantasy [vivresti|vivreste]?
Per partire basta aprire il libro.
Da certi mondi non si vorrebbe più tornare.
Un segnalibro sulla mappa aiuta a orientarsi.

poesia
Bastano pochi versi
Quale verso [sai|sapete] a memoria?
Poche righe che fanno compagnia a lungo.
Certi versi arrivano al momento giusto.
Una poesia va letta anche ad alta voce.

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

blocco del lettore
Quando nessun libro prende
Quale titolo [ti|vi] ha fatto tornare la voglia?
A volte manca solo la storia giusta.
La stessa pagina tre volte, e niente.
Per ripartire aiuta qualcosa di breve, senza obblighi.

rileggere, rilettura
Tornare dove si è stati bene
Quale libro merita un secondo giro?
Certe storie è bello averle sempre vicine.
Le pagine sono le stesse, ma chi legge è cambiato.
Segnare la data ogni volta lascia una bella traccia.

libri da leggere, pila della vergogna, tbr
Per uno in più c’è sempre posto
Quale titolo aspetta da più tempo?
La prossima grande storia può essere vicinissima.
Comprare libri e leggerli sono due passioni diverse.
Scegliere solo i prossimi tre toglie l’ansia.

gruppo di lettura, club del libro
Un libro, tanti punti di vista
Di quale titolo [parleresti|parlereste] per ore?
In compagnia, una storia dura di più.
Sembra sempre che ognuno abbia letto un libro diverso.
Una frase sottolineata basta per rompere il ghiaccio.

# interior, realEstate | falegnam*, ristruttur*, edil*, imbianchin*, restaur*

ristrutturazione, cantiere
Una casa che cambia volto
Da quale stanza [cominceresti|comincereste]?
Si può cambiare casa senza traslocare.
Prima della bella foto c’è sempre tanta polvere.
Nel budget va lasciato un margine per gli imprevisti.

cucina
Il cuore della casa
In cucina, isola o tavolo grande?
Uno spazio da vivere ogni giorno.
Alla fine ci si ritrova sempre qui.
Tra lavello e fuochi serve un piano libero.

bagno, doccia
La giornata comincia qui
Vasca o doccia?
Anche pochi metri possono dare tanto.
In bagno ogni centimetro conta.
La luce ai lati dello specchio evita le ombre.

camera da letto, cabina armadio
Uno spazio tutto per sé
In camera, cosa non può mancare?
Svegliarsi nel bello fa la differenza.
È l’angolo più personale della casa.
Prima di arredare si misurano i passaggi.

carta da parati
Una parete con carattere
Fantasia discreta o grande decoro?
Una sola parete può trasformare la stanza.
Un telo dopo l’altro, la stanza cambia faccia.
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
La sera, con la luce giusta, è tutta un’altra casa.
Più punti luce ad altezze diverse scaldano l’ambiente.

piccoli spazi, ripostiglio, salvaspazio, decluttering
Un posto per ogni cosa
Quale angolo finisce in disordine per primo?
Con un buon progetto ci sta più di quanto sembra.
Ogni casa ha un cassetto in cui c’è di tutto.
Prima si sceglie cosa tenere, poi si comprano le scatole.

tende, cuscini, tappeto, tessili
Il tocco che scalda la stanza
Toni neutri o colori decisi?
Aria nuova in casa, senza fare lavori.
Basta un tessuto per cambiare atmosfera.
I campioni si guardano a casa, di giorno e di sera.

parquet, piastrelle, pavimento
Una scelta che dura anni
Toni chiari o scuri?
Il materiale giusto cambia tutta la stanza.
Spesso ci vuole più tempo a scegliere che a posare.
Conviene ordinare un po’ di scorta dello stesso lotto.

terrazzo, balcone
Una stanza in più, all’aperto
Meglio per la colazione o per l’aperitivo?
Bastano due sedie e un po’ di cielo.
Al primo sole ci si trasferisce lì.
Prima di arredare, conviene osservare come gira il sole.

rovere, legno, massello
Il legno ha sempre l’ultima parola
Legno chiaro o scuro?
Un materiale che invecchia insieme alla casa.
La venatura si accende alla prima mano di finitura.
Il massello va tenuto lontano dai termosifoni.

# realEstate | mutui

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
Meglio conoscere il budget, spese comprese, prima delle visite.

trasloco, consegna delle chiavi
Comincia un nuovo capitolo
Qual è la prima cosa da portare in una casa nuova?
Un passo così si fa meglio in buona compagnia.
Aprire quella porta non si dimentica più.
Appena entrati, conviene fotografare i contatori.

# plants | fior*, giardin*, vivai*, agricol*

monstera, pothos, filodendro, piante da interno, ficus, calathea, sansevieria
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

bouquet, peonie, tulipani, mazzo, ranuncoli, fiori recisi, girasoli, dalie
Fiori, anche senza un motivo
Quali fiori [ameresti|amereste] ricevere?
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
Si taglia appena sotto un nodo, con una lama pulita.

cocciniglia, afidi, moscerini, parassiti, ragnetto rosso
Ospiti che nessuno ha invitato
Quale rimedio ha funzionato per [te|voi]?
Accorgersene presto rende tutto più facile.
Prima o poi capita anche ai pollici più verdi.
Per prima cosa, la pianta colpita va allontanata dalle altre.

annaffiare, annaffiatura, irrigazione, foglie gialle
Le piante parlano a modo loro
Chi esagera con l’acqua per troppo amore?
Capire cosa chiede una pianta evita tanti dispiaceri.
Ogni vaso ha il suo calendario.
Prima di bagnare, meglio infilare un dito nel terriccio.

rinvaso, rinvasare, terriccio
Tutto parte dalle radici
Terracotta o plastica?
Una buona base per continuare a crescere.
Sul pavimento finisce sempre più terra del previsto.
Basta un vaso due dita più largo del precedente.

potatura, potare
Un taglio per ripartire
Mano decisa o paura di sbagliare?
Il lavoro di adesso si vedrà alla ripresa.
Il primo taglio è sempre il più difficile.
Le lame si disinfettano tra una pianta e l’altra.

giardino, aiuola, roseto
Un angolo verde per respirare
Tutto in ordine o un po’ selvatico?
Viene voglia di stare più tempo all’aperto.
Il lavoro non è mai finito, ed è questo il bello.
Annaffiando al mattino presto evapora meno acqua.

# pets | toelett*, cinofil*, veterin*, cane, cani, gatt*, dog*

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
Dopo il bagno camminano tutti a testa alta.
I nodi si sciolgono prima del bagno, perché l’acqua li stringe.

passeggiata, guinzaglio
La parola magica: passeggiata
Qual è il giro preferito del [tuo|vostro] cane?
Per un cane è il momento più bello della giornata.
La stessa strada, e mille odori nuovi.
Annusare con calma impegna un cane quanto camminare.

cane, cagnolino
Amore a quattro zampe
Qual è la mania più buffa del [tuo|vostro] cane?
Danno tanto e meritano altrettanto.
Nessuno festeggia un rientro a casa come loro.
Il premio funziona meglio se arriva subito.

botti, petardi, fuochi d’artificio
Per loro non è una festa
Come reagisce il [tuo|vostro] animale?
Prepararsi per tempo aiuta molto.
Pochi minuti di rumore per loro sono infiniti.
Aiutano un rifugio tranquillo e le finestre chiuse.

# parenting | nido, asilo, tata, infanzia

svezzamento, pappa, merenda
Un assaggio alla volta
Cosa va a ruba tra i [tuoi|vostri] bimbi?
A tavola si cresce, anche pasticciando.
Metà in bocca e metà per terra.
Un sapore nuovo va riproposto senza forzare.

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
Alternare i giochi, pochi alla volta, riaccende l’interesse.

capricci, terribili due
Emozioni grandi, persone piccole
Cosa riporta la calma a casa [tua|vostra]?
Sapere che succede a tutti aiuta già.
A volte basta il bicchiere del colore sbagliato.
Prima si accoglie l’emozione, poi si spiega.

spannolinamento, vasino, togliere il ciuccio
Ogni bambino ha i suoi tempi
A casa [tua|vostra] com’è andata?
Con calma, il passaggio è più leggero.
Due passi avanti, uno indietro e tanta pazienza.
Meglio cominciare in un periodo senza altri cambiamenti.

parco giochi, altalena, scivolo
Ancora cinque minuti
Qualche trucco per tornare a casa senza drammi?
Un programma semplice che funziona quasi sempre.
L’ultimo giro non è mai l’ultimo.
Avvisare un po’ prima rende più facile andare via.

# | fiorai*, fiorist*, fioreria, fiori, floral*

fiori, rose
Lo dicono meglio i fiori
Qual è il [tuo|vostro] fiore preferito?
Non serve un’occasione per portarli a casa.
Bastano pochi steli per cambiare una giornata.
In vaso durano di più lontano da sole e termosifoni.

# travel | agritur*, hotel, albergo, campeggio, turis*, escursion*

trekking, escursione, montagna
Il panorama va guadagnato
È più dura la salita o la discesa?
Qualche ora lassù vale una settimana di pausa.
In cima anche un panino diventa un banchetto.
Prima di partire si controlla il meteo e si scarica la mappa.

lago, laghi
La calma del lago
Qual è il [tuo|vostro] lago del cuore?
Per staccare basta anche un giorno.
Davanti all’acqua si rallenta senza volerlo.
Al mattino presto i riflessi sono più nitidi.

spiaggia, mare
Il richiamo del mare
Sabbia o scogli?
Per staccare basta il rumore delle onde.
Per quanto lo si conosca, ci si ferma sempre a guardarlo.
Al mattino presto la luce è morbida e il posto non manca.

road trip, camper, on the road
Anche la strada è viaggio
In viaggio [guidi|guidate] o [scegli|scegliete] la musica?
Fermarsi dove si vuole è già vacanza.
Le soste migliori non erano sulla mappa.
Le tappe brevi lasciano spazio alle deviazioni.

valigia, bagaglio
L’arte di chiudere la valigia
Valigia pronta da giorni o fatta all’ultimo?
Viaggiare leggeri è già riposarsi.
C’è sempre un vestito che torna a casa senza essere uscito.
L’indispensabile viaggia nel bagaglio a mano.

# marketing | coach*, consulen*, freelance, grafic*, web*, podcast*

newsletter, email marketing
Una mail che viene voglia di aprire
Quale newsletter [leggi|leggete] davvero?
Un appuntamento diretto, senza algoritmi in mezzo.
Prima dell’invio il dito esita sempre un po’.
Una mail, un’idea, un solo link.

storytelling, tono di voce, personal branding
Farsi riconoscere
Quale marchio si racconta meglio?
Ogni attività ha una storia da raccontare.
Il difficile è parlare di sé con parole semplici.
Un episodio vero vale più di dieci aggettivi.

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
Una stanza arredata suona meglio di una vuota.

algoritmo, engagement, insight
Dietro i numeri ci sono persone
Quale tipo di post funziona meglio per [te|voi]?
Con un piano chiaro, i numeri si leggono meglio.
A volte decolla proprio il contenuto fatto in due minuti.
Confrontare i mesi dice più che confrontare i giorni.

piano editoriale, reel, social media
E adesso cosa pubblico?
È più difficile trovare le idee o il tempo?
Con un metodo, pubblicare pesa meno.
Dietro pochi secondi ci sono ore di lavoro.
Ogni domanda di un cliente è un contenuto già pronto.

intelligenza artificiale, chatgpt
Il giudizio resta umano
Per quale compito [ti|vi] torna più utile?
Usata bene, la tecnologia libera tempo.
Gli strumenti cambiano più in fretta delle abitudini.
Ogni dato si verifica prima di pubblicarlo.

# | idraul*, termoidraul*, caldai*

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
Se il contatore gira a rubinetti chiusi, c’è una perdita.

# | officina, autofficina, meccanic*, gommist*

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
Il controllo va fissato qualche settimana prima di un viaggio.

# | music*, canto, chitarr*, pianofort*, danza, ballo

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
Filmarsi mostra quello che lo specchio nasconde.

# | pulizi*

pulizie, vetri
Che bello il profumo di pulito
Quale faccenda [cederesti|cedereste] subito?
Rientrare e non avere più niente da fare.
L’ultima occhiata prima di chiudere la porta ripaga di tutto.
Si pulisce sempre dall’alto verso il basso.

# | ripetizioni, insegnant*, tutor, doposcuola

esame, maturità, interrogazione
Anche a studiare si impara
Si studia meglio al mattino o alla sera?
Con il metodo giusto fa tutto meno paura.
Niente vale il momento in cui tutto torna.
Ripetere senza appunti funziona meglio che rileggere.

# | commercialist*, contabil*

fattura, contabilità, partita iva
Conti in ordine, testa libera
Scartoffie: subito o all’ultimo giorno?
Meno tempo tra le carte, più tempo per il lavoro.
Manca sempre una ricevuta, ed è sempre la più importante.
Un quarto d’ora di ordine a settimana evita giornate di recupero.

# | bici*, cicl*, mtb

bici, bicicletta, catena
Pronti a pedalare?
Asfalto o sterrato?
Il prossimo giro comincia da qui.
Una bici a posto si riconosce dal silenzio.
La catena si pulisce e si asciuga prima di lubrificarla.

# | scuola guida, autoscuol*

patente, foglio rosa
Prossima fermata: la patente
Qual è la manovra più temuta?
La libertà comincia dalla prima guida.
La prima partenza in salita non si scorda mai.
Pochi quiz ogni giorno rendono più di una maratona finale.

# | calzol*

scarpe, scarponi, stivali, suola
Ancora tanta strada da fare
Da quale paio di scarpe non [ti separeresti|vi separereste] mai?
Un buon paio merita di durare.
Ogni suola racconta come cammina chi la porta.
Le scarpe bagnate si asciugano lontano dal termosifone.

# cooking | nutrizion*

verdure, carciofi, asparagi, zucchine, melanzane
Altro che contorno
Al forno o in padella?
Con ingredienti buoni, la ricetta viene da sé.
Ogni stagione porta in cucina i suoi colori.
Per una bella doratura servono spazio e calore vivace.

friggitrice ad aria
Croccante senza complicarsi la vita
Quale ricetta [ti|vi] riesce meglio?
Per le sere con poco tempo e tanta fame.
Si comincia per curiosità e si finisce per provarci di tutto.
Con il cestello mezzo vuoto dora tutto meglio.

schiscetta, meal prep, avanzi, svuotafrigo
Qui non si butta niente
Quale piatto è più buono il giorno dopo?
Cucinare una volta e mangiare due: un affare.
Aprire il frigo e trovare già pronto è una piccola gioia.
La data scritta sul contenitore toglie ogni dubbio.

# pets, photography | maneggio, equitazione, ippic*, fattoria

cavallo, puledro, pony
Eleganza a quattro zampe
Chi starebbe ore a guardarli?
Un po’ di tempo con loro cambia la giornata.
La loro fiducia si conquista piano.
Ci si avvicina di lato, con calma e facendosi vedere.

uccellini, pappagallo, pettirosso
Un mondo di piume
Qual è la [tua|vostra] specie preferita?
Vale la pena fermarsi a guardare.
Quasi sempre è il canto ad annunciarli.
Senza movimenti bruschi si lasciano osservare meglio.

# travel, photography | agritur*, hotel, albergo, campeggio, turis*, escursion*

bosco, foresta, faggeta
Qui il rumore resta lontano
Qual è il [tuo|vostro] posto per staccare?
Qualche ora tra gli alberi vale una vacanza.
Tra gli alberi il passo rallenta da solo.
Al mattino presto la luce è più bella e c’è meno gente.

cascata, torrente
La voce dell’acqua
Piedi in acqua o solo foto?
Certi posti ripagano della strada.
Si resterebbe ore ad ascoltare.
Sulle rocce bagnate servono suole con una buona presa.

castello, borgo, centro storico
Se queste pietre parlassero
Visita guidata o giro senza meta?
Un viaggio nel tempo che si fa a piedi.
Viene da immaginare chi è passato di qui.
Arrivando presto si gira con più calma.

scorci di città, vicoli, skyline
Basta girare l’angolo
Meglio di giorno o con le luci della sera?
Viene voglia di perdersi un po’.
Gli angoli più belli non sono sulla mappa.
Ogni tanto conviene voltarsi: la vista cambia.

campeggio, glamping
Più vicini alle stelle
Cosa non può mancare nello zaino?
Svegliarsi all’aperto è un’altra cosa.
All’aperto il primo caffè è più buono.
Meglio arrivare con la luce, per sistemarsi con calma.

# | *

buono regalo, buoni regalo, gift card, idee regalo
Un pensiero che fa centro
A chi [vorresti|vorreste] fare una sorpresa?
Per chi ha già tutto, o non dice mai cosa vuole.
Il bello di un regalo è la faccia di chi lo apre.
Due righe scritte a mano rendono speciale ogni regalo.

staff, colleghi, il nostro team
Le persone fanno la differenza
Cosa rende speciale una squadra?
Dietro ogni lavoro ci sono delle persone.
Insieme anche le giornate lunghe passano prima.
Un grazie detto subito vale doppio.

dietro le quinte, banco da lavoro, bottega
Tutto comincia qui
Cosa [vorresti|vorreste] vedere più da vicino?
È qui che le idee prendono forma.
Un po’ di disordine vuol dire che si lavora.
Riordinare la sera fa partire meglio al mattino.

neve, nevicata
Che spettacolo
Con la neve: subito fuori o al calduccio?
Un buon motivo per uscire di casa.
Con la neve anche i rumori si abbassano.
Con la neve conviene partire un po’ prima.

autunno, foliage
Cambiano i colori
Cosa [ti|vi] piace di più dell’autunno?
La stagione giusta per concedersi qualcosa.
L’aria si fa fresca e si rallenta volentieri.
Le giornate si accorciano: meglio uscire presto.

primavera
Aria nuova
Qual è per [te|voi] il primo segno di primavera?
La stagione giusta per provare qualcosa di nuovo.
Le giornate si allungano e l’umore ringrazia.
Per il cambio di ritmo serve qualche giorno.

Natale
Aria di feste
Quale tradizione non può mancare?
È il periodo giusto per un pensiero.
Ogni casa ha il suo modo di festeggiare.
Quello che si prepara per tempo si gode di più.

San Valentino
Una scusa in più per dirlo
Meglio un regalo o del tempo insieme?
L’affetto si vede anche dalle piccole cose.
Ognuno ha il suo modo di dire ti voglio bene.
Pensarci prima evita le corse dell’ultimo giorno.

Halloween
Roba da brividi
Dolcetto o scherzetto?
Una buona scusa per uscire dalla routine.
Per una volta le ragnatele fanno arredamento.
Luci basse e una zucca fanno già atmosfera.

weekend, fine settimana
Tempo per sé
Nel weekend: programmi o relax?
Un po’ di tempo per quello che fa stare bene.
Due giorni che passano sempre troppo in fretta.
Conviene lasciare qualche ora senza programmi.

tramonto, alba, luce dorata
Quando il cielo dà spettacolo
Meglio l’alba o il tramonto?
Una luce per cui vale la pena fermarsi.
Dura pochi minuti, e ogni volta sorprende.
I colori migliori arrivano spesso con il sole sotto l’orizzonte.`);
