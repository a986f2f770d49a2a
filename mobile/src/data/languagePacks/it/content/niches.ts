import type { NicheContent } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';
import { splitList } from '../../splitList';

export const niches: NicheContent['niches'] = {
  bakery: {
    name: 'Panificio e pasticceria',
    synonyms: splitList(`
panificio, panetteria, forno, fornaio, fornaia, panettiere, panettiera, panificazione, pasticceria,
pasticcere, pasticciere, pasticcera, pane, pane artigianale, lievitati, lievito madre, arte bianca,
biscottificio, bakery`),
    topics: splitList(`
pane, focaccia, cornetti, crostata, biscotti, impasto, torta, farina, lievitati, vetrina`),
    hashtags: {
      large: ['artebianca', 'forno', 'bakery', 'fornai', 'artigianidelgusto'],
      medium: [
        'panificiopasticceria',
        'maniinpasta',
        'fornoartigianale',
        'prodottidaforno',
        'produzioneartigianale',
      ],
      small: [
        'profumodiforno',
        'vitadafornaio',
        'vitadilaboratorio',
        'passioneartebianca',
        'bontadalforno',
      ],
    },
    angles: parseAngles(`
teach: pane, conservazione
Il pane in frigo invecchia prima
Il freddo lo fa diventare raffermo più in fretta. Sta meglio in un sacchetto di carta o di tela.
Se avanza, [congelalo|congelatelo] già a fette, pronte per il tostapane.

teach: focaccia, impasto, olio
A cosa servono i buchi della focaccia
Trattengono olio e salamoia, così l’interno resta morbido mentre la superficie si colora.
Si fanno con i polpastrelli, premendo fino alla teglia senza strappare l’impasto.

teach: crostata, frolla, biscotti
La frolla vuole mani veloci
Lavorata troppo, si scalda e diventa dura in cottura. Appena sta insieme, va in frigo per un’ora.
Il riposo aiuta anche i biscotti a tenere la forma.

teach: torta, cottura
Perché la torta si sgonfia al centro
Aprire il forno troppo presto fa scendere la temperatura quando l’impasto non è ancora stabile.
Per la prova stecchino, [aspetta|aspettate] almeno tre quarti della cottura.

teach: lievitati, lievitazione, impasto
Un dito dice se la lievitazione è pronta
Se l’impronta risale piano, si può infornare. Se sparisce subito, serve ancora tempo.
Quando invece l’impasto si affloscia, si è aspettato troppo.

engage: cornetti, brioche, colazione
Cornetto o brioche?
Il nome cambia lungo lo Stivale. Come si dice dalle [tue|vostre] parti?
E già che ci siamo: vuoto, crema o marmellata?

engage: pane, crosta, mollica
Crosta o mollica?
C’è chi litiga per la punta del filone e chi va dritto al centro. [Tu|Voi] da che parte [stai|state]?
Spiluccarlo tornando a casa vale come risposta.

engage: paste, vetrina, dolci
Il vassoio della domenica
Bignè, cannoli, diplomatici: quale pasta sparisce per prima a casa [tua|vostra]?
Anche quella che resta sempre ultima merita una menzione.

story: impasto, lievitazione
L’impasto non guarda l’orologio
Con il caldo corre, con il freddo si fa aspettare. La ricetta orienta, ma decidono le mani.
Poi si apre il forno e il profumo ripaga tutta l’attesa.

soft_sell: festa, torta
C’è una tavolata in arrivo?
[Racconta|Raccontate]<mi|ci> l’occasione e il numero di persone, e pensiamo insieme a cosa sfornare.
Anche una semplice voglia è un ottimo motivo.
`),
  },
  cafe: {
    name: 'Bar e caffetteria',
    synonyms: splitList(`
caffetteria, caffè, bar, barista, bar caffetteria, coffee shop, coffee, specialty coffee,
torrefazione, microtorrefazione, torrefattore, caffè artigianale, bar colazioni, coffee bar,
espresso bar, bar di quartiere`),
    topics: splitList(`
caffè, espresso, cappuccino, latte art, colazione, chicchi di caffè, moka, caffè freddo, bancone,
tavolini`),
    hashtags: {
      large: ['caffe', 'caffetteria', 'barista', 'baritaliano', 'mondobar'],
      medium: ['buoncaffe', 'amantidelcaffe', 'caffeitaliano', 'vitadabar', 'caffealbar'],
      small: [
        'culturadelcaffe',
        'vitadabarista',
        'ritodelcaffe',
        'passionecaffe',
        'profumodicaffe',
      ],
    },
    angles: parseAngles(`
teach: caffè, macinatura, espresso
Caffè aspro o troppo amaro?
Se è aspro e acquoso, serve una macinatura più fine. Se è amaro e asciuga la bocca, più grossa.
Meglio cambiare una cosa alla volta, per capire quale ha funzionato.

teach: espresso, acqua, bancone
L’acqua si beve prima del caffè
Quel bicchierino pulisce il palato, così l’espresso si sente in tutte le sue sfumature.
Dopo, resta solo da godersi il retrogusto.

teach: moka, caffè
Nella moka il caffè non si pressa
Acqua sotto la valvola, filtro pieno senza schiacciare e fiamma bassa.
[Spegni|Spegnete] appena comincia a borbottare: l’ultima parte è la più amara.

teach: cappuccino, latte, latte art
Il latte del cappuccino non deve bollire
Tra 55 e 65 gradi resta dolce e vellutato. Oltre, prende il sapore di latte cotto.
Ecco perché un buon cappuccino si può bere subito.

teach: chicchi di caffè, aroma, macinatura
L’aroma scappa appena si macina
In chicchi, il caffè si conserva molto più a lungo. L’ideale è macinare solo quello che serve.
Il resto va in un barattolo ermetico, lontano da luce e calore.

engage: caffè, espresso
Ristretto, macchiato o al vetro?
Al bar non esistono due ordinazioni uguali. Qual è la [tua|vostra]?
Sono ammesse anche quelle lunghe tre righe.

engage: bancone, tavolini
Al banco o al tavolino?
Trenta secondi in piedi o mezz’ora a guardare chi passa: come [ti|vi] piace il caffè?
La risposta può cambiare nel fine settimana.

engage: cappuccino, colazione
Il cappuccino dopo pranzo
Libertà personale o sacrilegio? <Aspetto|Aspettiamo> il [tuo|vostro] verdetto.
Chi lo ordina di nascosto può confessare qui.

story: caffè, tazzina
«Ci prendiamo un caffè?» vuol dire tante cose
A volte è una notizia, a volte sono delle scuse, a volte è solo voglia di vedersi.
La tazzina finisce in due sorsi e la chiacchierata va avanti un’ora.

soft_sell: caffè, assaggio
Sempre «il solito»?
[Racconta|Raccontate]<mi|ci> se il caffè [ti|vi] piace dolce, intenso o delicato e troviamo qualcosa di nuovo.
Il solito, intanto, non si offende.
`),
  },
  restaurant: {
    name: 'Ristorante',
    synonyms: splitList(`
ristorante, trattoria, osteria, ristoratore, ristoratrice, ristorazione, bistrot, locanda, taverna,
hostaria, ristorantino, ristorante tipico, ristorante di pesce, ristorante gourmet, tavola calda,
ristorante pizzeria`),
    topics: splitList(`
piatto del giorno, antipasti, primi piatti, risotto, pesce, carne, dolce, sala, menù, brigata`),
    hashtags: {
      large: [
        'ristorante',
        'mondoristorazione',
        'gastronomia',
        'ristoratori',
        'ristorantiitaliani',
      ],
      medium: ['buonacucina', 'ristorazione', 'dovemangiare', 'buonatavola', 'mangiarefuori'],
      small: [
        'piaceridellatavola',
        'vitadaristorante',
        'andarperristoranti',
        'atavolainsieme',
        'indirizzigolosi',
      ],
    },
    angles: parseAngles(`
teach: carne, tagliata, cottura
Anche la carne ha bisogno di riposare
Qualche minuto di attesa prima del taglio la aiuta a trattenere i succhi.
Poi si affetta contro fibra, per avere bocconi più teneri.

teach: risotto, primi piatti
Un risotto si fa aspettare
Tra tostatura, cottura e mantecatura passano una ventina di minuti, e non ci sono scorciatoie.
È all’onda quando, muovendo il piatto, si allarga da solo.

teach: piatto, sugo, primi piatti
Perché il piatto arriva caldo
La ceramica fredda ruba calore al cibo e rapprende il sugo prima della prima forchettata.
A casa basta un mestolo di acqua della pasta, da togliere prima di servire.

teach: pesce, cottura
Così la pelle del pesce diventa croccante
Pelle ben asciutta, padella calda e una leggera pressione nei primi secondi.
Poi non si tocca più: quando è dorata, si stacca da sola.

teach: menù, piatto del giorno
La domanda da fare prima di aprire il menù
«Che cosa c’è di particolarmente buono oggi?» In sala sanno che cosa è appena arrivato.
Spesso è proprio il piatto che sarebbe passato inosservato.

engage: dolce, tiramisù
Un dolce e quattro cucchiaini?
C’è chi divide volentieri e chi difende il suo tiramisù. Come funziona al [tuo|vostro] tavolo?
Menzione speciale per chi dice «lo assaggio soltanto».

engage: antipasti, primi piatti, menù
Primo o secondo?
Dopo gli antipasti resta posto per un piatto solo. Che cosa [ordini|ordinate]?
Rubare dal piatto di fronte è una strategia nota.

engage: scarpetta, sugo
La scarpetta al ristorante si fa?
C’è ancora sugo nel piatto e pane nel cestino. Come [ti regoli|vi regolate]?
In cucina, un piatto che torna pulito è un complimento.

story: servizio, sala, brigata
Il minuto prima del servizio
I tavoli sono apparecchiati, la linea è pronta e il silenzio durerà pochissimo.
Arriva la prima comanda e ore di preparazione diventano il pasto di qualcuno.

soft_sell: cena, tavolo, gruppo
«Dobbiamo organizzare una cena»
Se la frase gira da mesi, [scrivi|scrivete]<mi|ci> con una data e il numero di persone.
La parte difficile sarà mettere d’accordo il gruppo.
`),
  },
  cooking: {
    name: 'Cucina e ricette',
    synonyms: splitList(`
cucina, ricette, cucina casalinga, ricette facili, blog di cucina, food blog, food blogger, cuoco,
cuoca, chef, chef a domicilio, personal chef, corsi di cucina, scuola di cucina, cucinare,
cucina italiana`),
    topics: splitList(`
pasta, verdure, sugo, risotto, insalata, zuppa, erbe aromatiche, ingredienti, arrosto, cena`),
    hashtags: {
      large: ['cucina', 'foodblog', 'cucinare', 'foodbloggeritaliani', 'incucina'],
      medium: [
        'cucinacasalinga',
        'passionecucina',
        'cucinarechepassione',
        'cucinaconme',
        'amocucinare',
      ],
      small: [
        'cucinadituttiigiorni',
        'aifornelli',
        'vitaincucina',
        'cucinadicasa',
        'cucinareacasa',
      ],
    },
    angles: parseAngles(`
teach: zuppa, limone, ingredienti
Quando al piatto manca qualcosa
Prima di aggiungere sale, [prova|provate] qualche goccia di limone o di aceto. L’acidità sveglia i sapori.
Va messa alla fine, a fuoco spento.

teach: pasta, sugo
La pasta finisce di cuocere in padella
Scolata due minuti prima e saltata con un mestolo della sua acqua, si lega al condimento.
È l’amido a creare la cremina.

teach: verdure, forno
Per dorarsi, le verdure vogliono spazio
Ammucchiate cuociono nel loro vapore. Asciutte e in un solo strato, arrostiscono.
Forno a 220 gradi e un filo d’olio fanno il resto.

teach: risotto, mantecatura
Il risotto si manteca a fuoco spento
Burro freddo, formaggio e una mescolata energica lo rendono cremoso senza farlo scuocere.
Un minuto di riposo con il coperchio, poi subito in tavola.

teach: erbe aromatiche, basilico, arrosto
Ogni erba ha il suo momento
Rosmarino e alloro reggono le cotture lunghe. Basilico e prezzemolo entrano solo alla fine.
I gambi del prezzemolo, invece, profumano benissimo il brodo.

engage: pasta, penne
Penne lisce o rigate?
Poche domande scaldano tanto una tavola. Da che parte [stai|state]?
Chi difende le lisce ha tutto lo spazio per spiegarsi.

engage: cena, dispensa
La cena del frigo vuoto
Dieci minuti, tanta fame e nessuna voglia di uscire: che cosa [prepari|preparate]?
Aglio, olio e peperoncino parte in vantaggio.

engage: ricetta, sugo
Quel piatto che a nessuno viene uguale
Quale ricetta di famiglia [stai|state] ancora cercando di rifare?
Le dosi tramandate, di solito, sono «a occhio» e «quanto basta».

story: soffritto, cipolla
Tutto comincia da un soffritto
Il piatto ancora non esiste e già qualcuno si affaccia per dire che c’è un buon profumo.
Poche cose riuniscono una casa così in fretta.

soft_sell: ricetta, cottura
C’è una ricetta che proprio non riesce?
[Scrivi|Scrivete]<mi|ci> qual è il piatto e in quale passaggio si complica.
Spesso basta correggere la fiamma o i tempi.
`),
  },
  fitness: {
    name: 'Fitness',
    synonyms: splitList(`
fitness, palestra, personal trainer, allenamento, allenamento funzionale, sala pesi, pesi,
preparatore atletico, preparatrice atletica, istruttore di fitness, istruttrice di fitness,
fitness coach, centro fitness, bodybuilding, allenamento a casa, gym`),
    topics: splitList(`
allenamento, pesi, squat, manubri, riscaldamento, piegamenti, cardio, plank, stretching, recupero`),
    hashtags: {
      large: ['fitness', 'allenamento', 'palestra', 'sport', 'movimento'],
      medium: ['fitnessitalia', 'allenarsi', 'attivitafisica', 'mondofitness', 'eserciziofisico'],
      small: [
        'allenarsibene',
        'costanzaeimpegno',
        'vitaattiva',
        'muoversiognigiorno',
        'passionefitness',
      ],
    },
    angles: parseAngles(`
teach: pesi, manubri, progressi
Si migliora anche senza aggiungere peso
Una ripetizione in più, una discesa più lenta o un movimento più ampio sono già progressi.
[Segna|Segnate] ogni allenamento per sapere che cosa superare la volta dopo.

teach: riscaldamento, allenamento
Un buon riscaldamento somiglia all’esercizio
Prima di una serie pesante, [ripeti|ripetete] lo stesso gesto con poco carico e [sali|salite] per gradi.
Così la tecnica arriva già pronta alla serie che conta.

teach: squat, tecnica, gambe
Lo squat comincia dai piedi
Tallone e base delle dita restano ben piantati a terra per tutto il movimento.
Le ginocchia seguono la direzione delle punte.

teach: piegamenti, tecnica
Il primo piegamento non arriva?
[Appoggia|Appoggiate] le mani su un rialzo stabile, con il corpo dritto come un’asse.
Quando ne escono dieci ben controllati, si abbassa l’appoggio.

teach: plank, addome
Nel plank la posizione conta più del tempo
Venti secondi con glutei attivi e bacino in linea valgono più di due minuti a schiena inarcata.
E si continua a respirare dall’inizio alla fine.

engage: allenamento, routine
Allenamento all’alba o a fine giornata?
C’è chi si toglie subito il pensiero e chi carbura solo la sera. Qual è il [tuo|vostro] orario?
«Quando riesco» è una risposta dignitosissima.

engage: esercizio, cardio, scheda
Un esercizio sparisce per sempre
Quale [cancelleresti|cancellereste] da tutte le schede del mondo?
Burpee e affondi bulgari sono già preoccupati.

engage: musica, palestra
La canzone dell’ultima serie
Che cosa deve partire in cuffia per [farti|farvi] trovare una ripetizione in più?
Le sigle dei cartoni sono ammesse.

story: costanza, allenamento
L’allenamento che nessuno applaude
Niente record, niente foto e poca voglia. Si arriva, si fa, si torna a casa.
Quasi tutti i progressi nascono in giorni così.

soft_sell: obiettivo, routine
Per cominciare non serve aspettare lunedì
[Scrivi|Scrivete]<mi|ci> qual è il [tuo|vostro] obiettivo e quanto tempo [hai|avete] a settimana.
Basta questo per pensare a un primo passo realistico.
`),
  },
  yoga: {
    name: 'Yoga',
    synonyms: splitList(`
yoga, insegnante di yoga, insegnante yoga, maestro di yoga, maestra di yoga, istruttore di yoga,
istruttrice di yoga, centro yoga, studio yoga, scuola di yoga, lezioni di yoga, hatha yoga, vinyasa,
ashtanga, yin yoga, yogi, yogini, yoga e meditazione`),
    topics: splitList(`
asana, respiro, meditazione, equilibrio, saluto al sole, savasana, tappetino, lezione di yoga,
flessibilità, rilassamento`),
    hashtags: {
      large: ['yoga', 'benessere', 'asana', 'yogaitalia', 'mondoyoga'],
      medium: ['yogapertutti', 'praticayoga', 'yogaitaliano', 'consapevolezza', 'yogaognigiorno'],
      small: ['sultappetino', 'yogaquotidiano', 'passioneyoga', 'yogaerespiro', 'vivereloyoga'],
    },
    angles: parseAngles(`
teach: asana, cane a testa in giù
Nel cane a testa in giù le ginocchia si possono piegare
La priorità è allungare la schiena. I talloni non devono per forza toccare terra.
[Spingi|Spingete] con tutta la mano e [porta|portate] il bacino in alto e indietro.

teach: equilibrio, drishti, asana
L’equilibrio parte dallo sguardo
Con un punto fermo all’altezza degli occhi, la posizione dell’albero oscilla molto meno.
Nello yoga si chiama drishti. Anche una parete vicina aiuta.

teach: mattoncino, flessibilità, triangolo
Il mattoncino avvicina il pavimento
Sotto la mano nel triangolo, lascia ruotare il torace senza schiacciare il fianco.
Ha tre altezze: [parti|partite] dalla più alta.

teach: respiro, asana
Il respiro dice fin dove arrivare
Se una posizione costringe all’apnea, conviene uscirne un po’, finché l’aria torna a scorrere.
Quella versione più semplice è la pratica di oggi.

teach: meditazione, cuscino
Un cuscino cambia il modo di meditare
Con il bacino più alto delle ginocchia, la schiena si sostiene con meno fatica.
Va benissimo anche una sedia, con i piedi ben appoggiati.

engage: asana, lezione di yoga
Quella posizione che non finisce mai
Quale [ti|vi] fa sembrare eterni cinque respiri?
La sedia, di solito, raccoglie molti voti.

engage: saluto al sole, rilassamento
Yoga per svegliarsi o per rallentare?
Saluto al sole di prima mattina o pratica lenta a luci basse: che cosa [preferisci|preferite]?
Domani la risposta può essere un’altra.

engage: savasana, rilassamento
Confessioni da savasana
Mente quieta, lista della spesa o pisolino vero e proprio?
In ogni lezione ci sono tutti e tre.

story: tappetino, pratica
La stessa posizione non è mai la stessa
Ieri veniva da sola, oggi trema tutto. Un lato cede, l’altro ci pensa su.
Srotolare il tappetino è anche un modo per chiedersi come si sta.

soft_sell: flessibilità, lezione di yoga
Per fare yoga non serve toccarsi le punte
Se la curiosità c’è ma un dubbio [ti|vi] frena, [scrivi|scrivete]<mi|ci> e ne parliamo.
La pratica si adatta al punto di partenza di ogni persona.
`),
  },
  beauty: {
    name: 'Bellezza e cura della pelle',
    synonyms: splitList(`
bellezza, beauty, estetica, estetista, centro estetico, istituto di bellezza, salone di bellezza,
cosmetica, cosmetici, cosmesi naturale, cura della pelle, skincare, trucco, truccatrice, truccatore,
make-up, make-up artist, consulente di bellezza, bioprofumeria`),
    topics: splitList(`
pelle, skincare, siero, crema viso, trucco, rossetto, pennelli, maschera viso, pulizia del viso,
protezione solare`),
    hashtags: {
      large: ['estetica', 'cosmesi', 'bellezza', 'mondobeauty', 'beautycare'],
      medium: [
        'curadise',
        'passionebeauty',
        'bellezzaebenessere',
        'beautyitalia',
        'prendersicuradise',
      ],
      small: [
        'ritualedibellezza',
        'coccoledibellezza',
        'bellezzaquotidiana',
        'gestidibellezza',
        'momentodibellezza',
      ],
    },
    angles: parseAngles(`
teach: skincare, siero, protezione solare
In che ordine va la skincare?
Sulla pelle pulita, dal più leggero al più ricco: siero, crema e, di giorno, protezione solare.
Il trucco arriva per ultimo, quando tutto si è assorbito.

teach: trucco, fondotinta, crema viso
Quando il fondotinta fa i pallini
Di solito c’è troppo prodotto sotto, o troppo poco tempo tra uno strato e l’altro.
[Usa|Usate] meno crema, [aspetta|aspettate] un minuto e [picchietta|picchiettate] senza strofinare.

teach: pennelli, trucco
I pennelli si asciugano sdraiati
In piedi, l’acqua scende fino alla colla e le setole cominciano a cadere.
Per lavarli bastano acqua tiepida e un sapone delicato.

teach: fondotinta, tonalità, trucco
Il fondotinta si prova sulla mandibola
La mano ha spesso un altro colore. La tonalità giusta scompare tra viso e collo.
[Controlla|Controllate] alla luce del giorno dopo qualche minuto, perché può scurirsi.

teach: pelle, cosmetici, siero
Un cosmetico nuovo alla volta
Se si cambia tutto insieme, è impossibile capire che cosa piace alla pelle e che cosa no.
Meglio provarlo su una piccola zona e aspettare un paio di settimane prima del successivo.

engage: beauty case, cosmetici
Nel beauty c’è posto per un solo prodotto
Quale parte con [te|voi] senza pensarci due volte?
Quello di cui si taglia il tubetto per finirlo è un buon indizio.

engage: rossetto, trucco
Labbra o occhi?
Cinque minuti davanti allo specchio, non uno di più: su che cosa [punti|puntate]?
Anche acqua e sapone è una scelta.

engage: sopracciglia, trucco
La moda beauty che non manca a nessuno
Sopracciglia sottilissime, gloss appiccicoso, ombretto azzurro: quale [hai|avete] seguito?
Non servono prove fotografiche.

story: pulizia del viso, maschera viso, pelle
I minuti più tranquilli della giornata
Acqua tiepida, un asciugamano pulito e il telefono lontano, perché le mani sono piene di crema.
A volte il bello è proprio quel momento in cui nessuno chiede niente.

soft_sell: skincare, pelle
Tanti vasetti, tanti dubbi
[Racconta|Raccontate]<mi|ci> che cosa [usi|usate] adesso e che risultato [cerchi|cercate], e facciamo il punto.
Le domande semplici sono sempre benvenute.
`),
  },
  hair: {
    name: 'Capelli',
    synonyms: splitList(`
capelli, parrucchiere, parrucchiera, parrucchieri, parrucchieria, hair stylist, hairstylist,
hair salon, acconciatore, acconciatrice, acconciature, colorista, cura dei capelli, balayage,
salone di acconciature, parrucchiera a domicilio`),
    topics: splitList(`
taglio, colore, schiariture, ricci, acconciatura, frangia, piega, trecce, caschetto, cambio look`),
    hashtags: {
      large: ['capelli', 'parrucchieri', 'parrucchiere', 'hairstylist', 'haircare'],
      medium: ['curadeicapelli', 'capellisani', 'capellibelli', 'hairitalia', 'modacapelli'],
      small: [
        'mondocapelli',
        'passionecapelli',
        'vitadasalone',
        'capellicurati',
        'parrucchieriitaliani',
      ],
    },
    angles: parseAngles(`
teach: shampoo, balsamo, lavaggio
Shampoo sopra, balsamo sotto
Lo shampoo si massaggia sulla cute. Il balsamo va da metà lunghezza alle punte.
Così le radici restano leggere e il resto si pettina senza fatica.

teach: piastra, piega
La piastra solo sui capelli asciutti
Quello sfrigolio è acqua che bolle dentro il capello e lo rende fragile.
Prima il termoprotettore, poi il phon, infine la temperatura più bassa che funziona.

teach: taglio, caschetto, cambio look
La foto più utile prima di un taglio
È quella di una persona con capelli simili ai [tuoi|vostri] per consistenza e quantità.
Una foto di quello che non [vuoi|volete] chiarisce ancora di più.

teach: ricci, asciugatura
I ricci si definiscono da bagnati
Il prodotto si applica sui capelli ben umidi, stringendo le ciocche dalle punte verso l’alto.
Poi mani ferme finché non sono asciutti.

teach: colore, schiariture, tinta
L’acqua bollente si porta via il colore
Con acqua tiepida e lavaggi meno frequenti, i riflessi durano di più.
Anche sole e cloro li spengono, quindi cappello e cuffia sono buoni alleati.

engage: frangia, taglio
Frangia: sì, no o mai più?
Quasi tutti hanno una storia con lei. Com’è finita la [tua|vostra]?
Un punto in più se c’entrano le forbici da cucina.

engage: colore, cambio look
Un colore per un giorno soltanto
Se domani tornasse tutto come prima, quale [oseresti|osereste]?
Rame, platino, blu notte: vale tutto.

engage: punte, taglio
Quanto misura «solo una spuntatina»?
Per qualcuno un centimetro, per altri quattro dita. E per [te|voi]?
È l’unità di misura più discussa di ogni salone.

story: specchio, taglio
Quel secondo davanti allo specchio
Via la mantella, la testa si gira e la mano va da sola tra i capelli.
Un taglio riuscito si vede anche da come si esce dalla porta.

soft_sell: cambio look, taglio
Voglia di darci un taglio?
[Manda|Mandate]<mi|ci> una foto dei [tuoi|vostri] capelli e una dell’idea, e vediamo che cosa si può fare.
Chiedere non costa nemmeno un centimetro.
`),
  },
  fashion: {
    name: 'Moda',
    synonyms: splitList(`
moda, abbigliamento, negozio di abbigliamento, boutique, brand di abbigliamento, moda donna,
moda uomo, abbigliamento donna, consulente d'immagine, consulenza d'immagine, personal shopper,
stilista, fashion stylist, fashion blogger, abbigliamento vintage, vestiti, fashion`),
    topics: splitList(`
look del giorno, abito, camicia, jeans, giacca, accessori, scarpe, maglieria, tessuti, camerino`),
    hashtags: {
      large: ['abbigliamento', 'stile', 'modaitalia', 'moda', 'vestire'],
      medium: ['passionemoda', 'mondomoda', 'stilepersonale', 'amolamoda', 'modaestile'],
      small: [
        'vestirebene',
        'vestireconstile',
        'stilequotidiano',
        'questionedistile',
        'modaquotidiana',
      ],
    },
    angles: parseAngles(`
teach: armadio, acquisti, abbinamenti
La domanda da farsi prima della cassa
Sta bene con almeno tre capi che [hai|avete] già? Allora uscirà spesso dall’armadio.
Se per indossarlo serve comprare altro, meglio dormirci su.

teach: camerino, taglia, abito
In camerino bisogna anche sedersi
[Cammina|Camminate], [siediti|sedetevi], [alza|alzate] le braccia. La taglia giusta è comoda in movimento.
Il numero sull’etichetta cambia da un marchio all’altro.

teach: maglieria, lana, tessuti
La maglieria si ripone piegata
Sulla gruccia un maglione si allunga sotto il suo peso e le spalle si deformano.
Dopo il lavaggio si asciuga in piano, su un asciugamano.

teach: giacca, blazer, vestibilità
Una giacca si sceglie dalle spalle
In un taglio classico, la cucitura cade proprio dove finisce la spalla.
Maniche e vita si sistemano facilmente in sartoria, le spalle quasi mai.

teach: jeans, lavaggio
Così i jeans non scoloriscono
Si lavano al rovescio, in acqua fredda e solo quando serve davvero.
Asciugati all’aria e all’ombra, tengono meglio anche la forma.

engage: armadio, capi
Il veterano dell’armadio
Quale capo supera da più anni tutti i [tuoi|vostri] cambi di stagione?
Contano anche quelli «presi in prestito» per sempre.

engage: colori, abbinamenti
Blu e nero insieme?
Per qualcuno è vietato, per altri è il massimo dell’eleganza. [Tu|Voi] che ne [pensi|pensate]?
Rosa e rosso aspettano il loro turno.

engage: look del giorno, scarpe, accessori
Da dove comincia un look?
Le scarpe si scelgono per prime o all’ultimo, davanti alla porta?
Anche partire da quello che è stirato è un metodo.

story: camicia, ricordi
I vestiti hanno buona memoria
La camicia di quel colloquio, il cappotto di quel viaggio, le scarpe che hanno ballato fino all’alba.
Ecco perché da certi capi è così difficile separarsi.

soft_sell: look del giorno, abito
Un invito e niente da mettere?
[Racconta|Raccontate]<mi|ci> l’occasione e che cosa [ti|vi] fa sentire bene, e cerchiamo qualche idea.
A volte manca un solo pezzo perché tutto funzioni.
`),
  },
  handmade: {
    name: 'Artigianato e fatto a mano',
    synonyms: splitList(`
artigianato, fatto a mano, handmade, artigianato artistico, creazioni artigianali,
creazioni fatte a mano, bottega artigiana, hobby creativi, ceramica, ceramista, uncinetto,
lavoro a maglia, macramè, ricamo, cucito creativo, gioielli artigianali, bigiotteria artigianale,
pelletteria, amigurumi`),
    topics: splitList(`
creazione, laboratorio, materiali, attrezzi, lavorazione, dettagli, pezzo unico, regalo,
banco da lavoro, rifiniture`),
    hashtags: {
      large: ['artigianato', 'fattoamano', 'handmade', 'creazioni', 'artigiani'],
      medium: [
        'artigianatoitaliano',
        'lavorazioneartigianale',
        'creazioniartigianali',
        'artigianatoartistico',
        'laboratorioartigianale',
      ],
      small: [
        'manichecreano',
        'vitadibottega',
        'sostienilartigianato',
        'saperfare',
        'creareconlemani',
      ],
    },
    angles: parseAngles(`
teach: rifiniture, dettagli, creazione
Un lavoro artigianale si giudica dal rovescio
Il retro, la base e le giunture mostrano quanta cura c’è stata.
La prossima volta che ne [hai|avete] uno in mano, [giralo|giratelo].

teach: pezzo unico, materiali
Perché non ne escono mai due uguali
Il materiale cambia da un lotto all’altro e la mano non ripete mai lo stesso identico gesto.
Per avere pezzi coordinati, conviene sceglierli insieme.

teach: campione, lavorazione, materiali
Prima il campione, poi il pezzo
Provare un colore o una tecnica su un avanzo richiede minuti e può far risparmiare giorni.
Con un appunto accanto, ogni prova torna utile al progetto successivo.

teach: cura, materiali
Il fatto a mano dura di più all’ombra
Il sole diretto sbiadisce molti colori e l’umidità rovina fibre, legno e metalli.
Quello che non si usa va riposto pulito, asciutto e senza pesi sopra.

teach: misure, regalo
Le foto ingannano sulle dimensioni
Prima di scegliere una creazione online, [disegna|disegnate] le sue misure su un foglio.
Appoggiato nel punto giusto, toglie ogni dubbio.

engage: regalo, creazione
Quella cosa fatta a mano apposta per [te|voi]
Quale oggetto [conservi|conservate] per via delle mani che l’hanno fatto?
I centrini della nonna hanno un posto d’onore.

engage: mestiere, attrezzi
Un mestiere imparato in una notte
Argilla, legno, filo o metallo: che cosa [vorresti|vorreste] saper lavorare al risveglio?
Gli attrezzi sono compresi nel sogno.

engage: progetto, materiali, banco da lavoro
Quanti lavori a metà ci sono nei cassetti?
Ce n’è quasi sempre uno che aspetta l’ultimo passaggio. Qual è il [tuo|vostro]?
Vale anche aver comprato il materiale senza cominciare.

story: lavorazione, laboratorio
Le ore che in foto non si vedono
Misurare, provare, disfare, ricominciare. Il pezzo finito non racconta niente di tutto questo.
Però si sente appena lo si prende in mano.

soft_sell: creazione, materiali
Ogni creazione ha altro da raccontare
Se una [ti|vi] incuriosisce, [chiedi|chiedete]<mi|ci> pure materiali e misure.
Spiegare come nasce fa parte del piacere di farla.
`),
  },
  art: {
    name: 'Arte e illustrazione',
    synonyms: splitList(`
arte, artista, illustrazione, illustratore, illustratrice, disegno, disegnatore, disegnatrice,
pittura, pittore, pittrice, acquerello, acquerellista, pittura a olio, belle arti, arti visive,
corsi di disegno, studio d'arte`),
    topics: splitList(`
schizzo, illustrazione, tela, acquerello, pennelli, tavolozza, ritratto, taccuino, disegno,
opera in corso`),
    hashtags: {
      large: ['artista', 'arteitaliana', 'arte', 'creativita', 'mondoarte'],
      medium: ['mondodellarte', 'artistiitaliani', 'artivisive', 'passionearte', 'studiodarte'],
      small: [
        'processocreativo',
        'vitadartista',
        'farearte',
        'ricercaartistica',
        'sostienigliartisti',
      ],
    },
    angles: parseAngles(`
teach: disegno, ritratto, proporzioni
Lo specchio trova gli errori di un disegno
Davanti all’immagine ribaltata, l’occhio torna fresco e le sproporzioni saltano fuori.
Una foto specchiata sul telefono fa lo stesso lavoro.

teach: chiaroscuro, tela, opera in corso
L’immagine sembra piatta?
[Guardala|Guardatela] in bianco e nero. Se diventa tutta dello stesso grigio, manca il chiaroscuro.
Il contrasto più forte va dove deve posarsi lo sguardo.

teach: colore, tavolozza, acquerello
Ombre colorate, senza toccare il nero
Una punta di complementare smorza un tono senza spegnerlo: verde nel rosso, viola nel giallo.
Per uno scuro profondo bastano oltremare e terra d’ombra bruciata.

teach: disegno, schizzo
Disegnare i vuoti aiuta a trovare i pieni
Lo spazio tra un braccio e il busto ha una sua forma. Se quella è giusta, la figura va a posto.
Una sedia è il modello ideale per esercitarsi.

teach: tavolozza, illustrazione, pennelli
Meno colori, più armonia
Quando tutte le mescolanze nascono da tre colori, si somigliano e l’immagine acquista unità.
Una tabella di prova mostra fin dove può arrivare la tavolozza.

engage: taccuino, schizzo
Che cosa spunta ai margini dei [tuoi|vostri] fogli?
Occhi, fiori, cubi, spirali: ognuno ha uno scarabocchio che esce da solo.
Le telefonate lunghe hanno prodotto grandi opere.

engage: quadro, museo, tela
Un quadro da museo in salotto
Quale [sceglieresti|scegliereste] per vederlo ogni mattina?
Per oggi si possono staccare anche gli affreschi.

engage: schizzo, opera in corso
Il bozzetto o l’opera finita?
Uno conserva i dubbi, l’altra le decisioni. Quale [ti|vi] piace guardare di più?
Certi segni dispiace quasi coprirli.

story: opera in corso, tela
Ogni opera attraversa una fase ingrata
Arriva un momento in cui niente torna e viene voglia di cominciare altro.
Buona parte del mestiere sta nel restare ancora un po’.

soft_sell: opera, illustrazione
Per chiedere di un’opera non serve intendersene
Se un’immagine ha fermato il [tuo|vostro] sguardo, [scrivi|scrivete]<mi|ci> e ne parliamo.
La curiosità basta e avanza.
`),
  },
  photography: {
    name: 'Fotografia',
    synonyms: splitList(`
fotografia, fotografo, fotografa, foto, studio fotografico, servizi fotografici,
servizio fotografico, fotografia di ritratto, fotografo di matrimonio, fotografa di matrimonio,
fotografia di matrimonio, fotografia di famiglia, fotografo di eventi, fotografa di eventi,
shooting, photographer`),
    topics: splitList(`
ritratto, servizio fotografico, luce naturale, fotocamera, tramonto, paesaggio, bianco e nero,
postproduzione, album, inquadratura`),
    hashtags: {
      large: ['scatti', 'fotografia', 'fotografiaitaliana', 'immagini', 'fotografi'],
      medium: [
        'mondofotografia',
        'passionefotografia',
        'fotografiitaliani',
        'fotografare',
        'scattifotografici',
      ],
      small: [
        'artefotografica',
        'dietrolobiettivo',
        'sguardofotografico',
        'raccontareperimmagini',
        'fermareiltempo',
      ],
    },
    angles: parseAngles(`
teach: luce naturale, ritratto
La luce migliore di casa è una finestra
Con il viso rivolto verso il vetro e le lampade spente, il ritratto diventa morbido e prende volume.
Se entra il sole diretto, basta una tenda bianca.

teach: pose, servizio fotografico
Dove si mettono le mani in foto?
Basta dar loro un compito: una tasca, una tazza, il bavero della giacca.
Quando le mani sono occupate, le spalle si rilassano da sole.

teach: ritratto, fotocamera, zoom
Qualche passo indietro migliora il ritratto
Da troppo vicino, la prospettiva ingrandisce naso e fronte. Meglio allontanarsi e usare lo zoom.
Sul telefono, di solito basta il 2x.

teach: luce naturale, tramonto, ombra
A mezzogiorno si fotografa all’ombra
Il sole alto segna le occhiaie e fa strizzare gli occhi. Sotto un portico, la luce è uniforme.
Per i toni dorati bisogna aspettare l’ora prima del tramonto.

teach: inquadratura, paesaggio, postproduzione
Un’occhiata ai bordi prima di scattare
È lì che si nascondono i piedi tagliati, l’orizzonte storto e il cassonetto sullo sfondo.
Un passo di lato risparmia molta postproduzione.

engage: ricordi, album
La foto che non [cancelleresti|cancellereste] mai
Magari è mossa, eppure è la preferita. Che cosa si vede nella [tua|vostra]?
Le migliori arrivano sempre con una storia.

engage: bianco e nero, ritratto
Colore o bianco e nero?
Per un ritratto che resterà vent’anni alla parete, che cosa [sceglieresti|scegliereste]?
Uno conserva l’atmosfera, l’altro l’espressione.

engage: fotocamera, pose
Qualcuno tira fuori la macchina fotografica
[Ti metti|Vi mettete] in posa, [scappi|scappate] o [ti offri|vi offrite] di scattare pur di non comparire?
In ogni gruppo ci sono tutti e tre i tipi.

story: servizio fotografico, ritratto
Lo scatto buono arriva subito dopo
La posa si scioglie, qualcuno ride e per un secondo nessuno pensa più all’obiettivo.
Per questo conviene tenere ancora l’occhio nel mirino.

soft_sell: servizio fotografico, pose
«Io in foto vengo male»
Se la frase [ti|vi] suona familiare, [racconta|raccontate]<mi|ci> che immagini [vorresti|vorreste] avere.
Con una buona luce e qualche indicazione, non serve saper posare.
`),
  },
  interior: {
    name: 'Arredamento e interni',
    synonyms: splitList(`
arredamento, interior design, interior designer, arredatore, arredatrice, arredamento d'interni,
design d'interni, architetto d'interni, architetta d'interni, progettazione d'interni, home staging,
home stager, home decor, negozio di arredamento, mobili, mobilificio, complementi d'arredo`),
    topics: splitList(`
soggiorno, camera da letto, divano, illuminazione, tende, tappeto, pareti, mobili, tessili,
angolo lettura`),
    hashtags: {
      large: ['arredamento', 'interiordesign', 'homedecor', 'interni', 'arredo'],
      medium: [
        'arredamentointerni',
        'arredarecasa',
        'designdinterni',
        'casadolcecasa',
        'passionecasa',
      ],
      small: ['mondoarredo', 'casaaccogliente', 'viverelacasa', 'arredareconstile', 'abitarebene'],
    },
    angles: parseAngles(`
teach: tende, finestra, tessili
Tende che alzano il soffitto
Con il bastone montato in alto e il tessuto a filo del pavimento, la stanza sembra più slanciata.
Se il bastone sporge ai lati, la finestra resta libera ed entra più luce.

teach: illuminazione, lampade, camera da letto
Il lampadario da solo non basta
Più punti luce ad altezze diverse danno profondità e rendono la stanza accogliente.
Nelle zone di riposo funziona una luce calda, intorno ai 2700 K.

teach: tappeto, divano, soggiorno
Un tappeto piccolo rimpicciolisce il soggiorno
Almeno i piedi anteriori di divano e poltrone dovrebbero poggiarci sopra.
[Segna|Segnate] le misure a terra con il nastro di carta prima di comprarlo.

teach: pareti, colore, pittura
Il colore delle pareti si sceglie a casa
La tinta cambia con la luce. [Dipingi|Dipingete] un cartoncino grande e [guardalo|guardatelo] di giorno e di sera.
Accanto al pavimento e al divano rivela il suo sottotono.

teach: quadri, pareti, mobili
I quadri sono spesso appesi troppo in alto
Il centro dell’immagine sta bene all’altezza degli occhi, a circa un metro e mezzo da terra.
Sopra un mobile basta una ventina di centimetri di distanza.

engage: angolo lettura, soggiorno
Ogni casa ha un angolo preferito
Qual è il [tuo|vostro], e a che ora del giorno è più bello?
A volte è solo una sedia dove batte il sole.

engage: pareti, colore, camera da letto
Pareti bianche o colore deciso?
Se domani si ridipingesse la [tua|vostra] camera, quale tinta vincerebbe?
Esitare tra dodici sfumature di tortora è normale.

engage: mobili, credenza
Un pezzo dalla casa dei nonni
La credenza, il pavimento in graniglia o il servizio buono: che cosa [porteresti|portereste] con [te|voi]?
Il cellophane sul divano può restare dov’è.

story: casa, mobili
Una casa non è mai davvero finita
Arriva un quadro, la poltrona cerca la finestra, il tavolo guadagna un altro segno.
Un po’ alla volta comincia a somigliare a chi la abita.

soft_sell: disposizione, soggiorno
C’è una stanza che non funziona?
[Manda|Mandate]<mi|ci> una foto e due righe su come [ti|vi] piacerebbe viverla.
Uno sguardo esterno aiuta a vedere nuove possibilità.
`),
  },
  plants: {
    name: 'Piante e giardinaggio',
    synonyms: splitList(`
piante, giardinaggio, giardiniere, giardino, vivaio, vivaista, garden center, negozio di piante,
piante da interno, piante da appartamento, piante d'appartamento, cura delle piante, floricoltura,
paesaggista, urban jungle, orto, pollice verde`),
    topics: splitList(`
piante da interno, vasi, foglie, talee, fiori, piante grasse, monstera, giardino, balcone, rinvaso`),
    hashtags: {
      large: ['piante', 'giardinaggio', 'giardino', 'verde', 'mondoverde'],
      medium: ['polliceverde', 'passionepiante', 'pianteefiori', 'botanica', 'amolepiante'],
      small: [
        'curadellepiante',
        'angoloverde',
        'viverenelverde',
        'passioneverde',
        'vitatralepiante',
      ],
    },
    angles: parseAngles(`
teach: annaffiatura, terriccio, piante da interno
Prima di annaffiare, un dito nel terriccio
Se a qualche centimetro è ancora umido, la maggior parte delle piante può aspettare.
Al momento giusto [bagna|bagnate] a fondo, poi [svuota|svuotate] il sottovaso.

teach: rinvaso, vasi, radici
Il vaso nuovo, solo un po’ più grande
Troppa terra trattiene acqua che le radici non riescono a usare. Bastano da 2 a 5 centimetri in più.
Il foro di drenaggio, invece, non è facoltativo.

teach: talee, monstera, pothos
Senza nodo non c’è talea
Per pothos e monstera serve quel piccolo rigonfiamento del fusto da cui parte la foglia.
Il nodo sta in acqua e le foglie restano fuori.

teach: luce, foglie, piante grasse
Una pianta che fila sta chiedendo luce
Fusti lunghi, foglie piccole e distanti: è ora di avvicinarla alla finestra.
Meglio per gradi, perché il sole improvviso scotta.

teach: basilico, balcone, aromatiche
Il basilico si raccoglie dalla cima
Tagliando sopra una coppia di foglie, spuntano due rametti nuovi e la pianta si infoltisce.
Togliere i fiori appena compaiono allunga il raccolto.

engage: piante da interno, talee
È ora del censimento delle piante
Quante ne vivono a casa [tua|vostra], contando le talee nei bicchieri?
Il numero vero, per favore.

engage: piante da interno, piante grasse
La pianta che perdona tutto
Quale è sopravvissuta alle [tue|vostre] dimenticanze, alle ferie e ai traslochi?
La risposta può aiutare chi sta cominciando.

engage: fiori, giardino
Certi fiori profumano d’infanzia
Gelsomino, glicine, zagara: quale [ti|vi] riporta subito in un cortile preciso?
Di solito torna in mente anche chi li curava.

story: foglie, germogli
La gioia di una foglia nuova
Per settimane non succede niente, poi una mattina spunta una puntina verde.
Per tutto quel tempo, il lavoro andava avanti sotto terra.

soft_sell: luce, angolo
Ogni angolo ha la sua pianta
[Racconta|Raccontate]<mi|ci> quanta luce arriva nel [tuo|vostro] e quanto tempo [puoi|potete] dedicargli.
Il pollice verde comincia da una buona scelta.
`),
  },
  pets: {
    name: 'Animali domestici',
    synonyms: splitList(`
animali, animali domestici, animali da compagnia, negozio per animali, negozio di animali, pet shop,
cani e gatti, pet sitter, pet sitting, pensione per animali, accessori per animali, toelettatura,
toelettatore, toelettatrice, veterinario, veterinaria, clinica veterinaria`),
    topics: splitList(`
cane, gatto, cucciolo, passeggiata, giochi, pisolino, premietti, coccole, spazzolatura, zampe`),
    hashtags: {
      large: ['animali', 'pets', 'amicia4zampe', 'petlovers', 'animalidomestici'],
      medium: [
        'petsitalia',
        'amiciaquattrozampe',
        'benessereanimale',
        'pelosetti',
        'amoglianimali',
      ],
      small: [
        'vitaconglianimali',
        'famigliaaquattrozampe',
        'curadeglianimali',
        'zampefelici',
        'animalidicasa',
      ],
    },
    angles: parseAngles(`
teach: cane, passeggiata
Annusare è il bello della passeggiata
Un cane legge il quartiere con il naso. Lasciarlo fiutare con calma gli impegna anche la mente.
[Dedica|Dedicate] un tratto al suo ritmo, con il guinzaglio morbido.

teach: premietti, cucciolo, educazione
Il premio deve arrivare in tempo
Se arriva entro un paio di secondi, l’animale lo collega a quello che ha appena fatto.
Tante sessioni brevi insegnano più di una lunga.

teach: giochi, gioco
Giochi vecchi che tornano nuovi
[Lasciane|Lasciatene] in giro pochi e [cambiali|cambiateli] ogni settimana. La novità riaccende la voglia di giocare.
È anche l’occasione per togliere quelli rotti.

teach: gatto, coccole
Con un gatto si chiede permesso
[Avvicina|Avvicinate] la mano e [aspetta|aspettate]. Se ci strofina il muso, le carezze sono gradite.
Coda che sbatte o orecchie indietro chiudono l’udienza.

teach: spazzolatura, pelo
Spazzolare senza inseguimenti
All’inizio bastano due passate leggere e un premietto. Si smette prima che voglia andarsene.
Con i giorni, la spazzola diventa una buona notizia.

engage: soprannome, cane, gatto
Un nome ufficiale e venti soprannomi
Come si chiama il [tuo|vostro] animale, e come lo [chiami|chiamate] davvero?
Meno c’entrano tra loro, meglio è.

engage: pisolino, cuccia
Di chi è davvero il divano?
La cuccia c’è, ma dove dorme in realtà il [tuo|vostro] animale?
Contano anche gli scatoloni e i panni appena piegati.

engage: premietti, cane, gatto
Il rumore che sente da qualsiasi stanza
Quale suono fa comparire il [tuo|vostro] animale in un secondo?
Stranamente, non è quasi mai il suo nome.

story: zampe, casa
Il benvenuto migliore della giornata
Non importa com’è andata fuori: gira la chiave e quattro zampe si avvicinano alla porta.
I peli sul cappotto sono un prezzo onesto.

soft_sell: cane, gatto
Ogni animale ha le sue fissazioni
[Parla|Parlate]<mi|ci> del [tuo|vostro]: l’età, il carattere e quello che gli serve adesso.
Se il messaggio arriva con una foto, ancora meglio.
`),
  },
  parenting: {
    name: 'Genitori e famiglia',
    synonyms: splitList(`
genitorialità, genitori, maternità, paternità, famiglia, mamma, papà, figli, bambini, vita da mamma,
vita da papà, vita in famiglia, mamma blogger, parent coach, consulente genitoriale, pedagogista,
disciplina dolce`),
    topics: splitList(`
gioco, favole, routine, parco giochi, famiglia, giocattoli, nanna, merenda, disegni, abbracci`),
    hashtags: {
      large: ['famiglia', 'bambini', 'genitori', 'figli', 'infanzia'],
      medium: ['genitorialita', 'genitoriefigli', 'vitadagenitori', 'esseregenitori', 'mammeepapa'],
      small: [
        'crescereinsieme',
        'vitainfamiglia',
        'genitoriimperfetti',
        'tragenitori',
        'quotidianoconibambini',
      ],
    },
    angles: parseAngles(`
teach: routine, autonomia
La maglietta rossa o quella blu?
Scegliere tra due opzioni lascia ai bambini una decisione e accorcia molte trattative.
L’importante è che [ti|vi] vadano bene entrambe.

teach: parco giochi, gioco
L’uscita dal parco si prepara prima
«Ancora due scivolate e andiamo» si capisce meglio di «tra cinque minuti».
Qualche protesta ci sarà lo stesso, ma la fine non arriva a sorpresa.

teach: regole, comunicazione
Le indicazioni funzionano meglio in positivo
«Cammina piano» dice che cosa fare. «Non correre» lo lascia indovinare.
Da vicino, alla loro altezza e con poche parole, arriva ancora meglio.

teach: favole, nanna
Ancora la stessa favola
Ripetere permette ai bambini di anticipare quello che succede e di imparare parole nuove.
[Lascia|Lasciate] una frase a metà e [vedrai|vedrete] chi la finisce.

teach: scuola, merenda, dialogo
«Che cosa hai fatto a scuola?» «Niente»
Una domanda precisa, come «che cosa ti ha fatto ridere oggi?», apre molte più porte.
Di solito funziona meglio dopo la merenda che davanti al cancello.

engage: famiglia, parole
Parole che meritano il dizionario
Quale parola storpiata è entrata per sempre nel [tuo|vostro] lessico di famiglia?
Con traduzione, per favore.

engage: famiglia, infanzia
«Io questa frase non la dirò mai»
Quale frase dei [tuoi|vostri] genitori oggi [ti|vi] esce con lo stesso identico tono?
«Questa casa non è un albergo» attraversa le generazioni.

engage: giocattoli, parco giochi
Inventario delle tasche
Sassi, mezzo biscotto, un dinosauro: qual è la cosa più strana che ci [hai|avete] trovato?
Era tutto importantissimo, ovviamente.

story: nanna, abbracci
Finalmente in casa c’è silenzio
Si aspetta la nanna per tutta la sera e poi si finisce sul divano a guardare le loro foto.
Stanchezza e tenerezza stanno nella stessa giornata.

soft_sell: famiglia, routine
Crescere figli pesa meno quando se ne parla
Se in questi giorni un pensiero [ti|vi] gira in testa, [scrivi|scrivete]<mi|ci>.
Ogni famiglia è diversa e qui nessuno dà i voti.
`),
  },
  travel: {
    name: 'Viaggi',
    synonyms: splitList(`
viaggi, viaggio, viaggiare, viaggiatore, viaggiatrice, agenzia di viaggi, agenzia viaggi,
agente di viaggio, consulente di viaggio, travel designer, travel blogger, blog di viaggi, turismo,
tour operator, viaggi su misura, viaggi di gruppo, zaino in spalla`),
    topics: splitList(`
mare, montagna, città, borgo, valigia, panorama, mercato locale, albergo, treno, itinerario`),
    hashtags: {
      large: ['viaggiare', 'viaggi', 'travel', 'viaggio', 'inviaggio'],
      medium: [
        'viaggiarechepassione',
        'amoviaggiare',
        'viaggiatoriitaliani',
        'vogliadiviaggiare',
        'ingiroperilmondo',
      ],
      small: [
        'vitainviaggio',
        'prossimameta',
        'vogliadipartire',
        'passioneviaggi',
        'valigiapronta',
      ],
    },
    angles: parseAngles(`
teach: valigia, bagaglio
I vestiti di una settimana bastano per un mese
Con capi che si abbinano tra loro e una lavanderia lungo la strada, la valigia pesa molto meno.
Le scarpe più ingombranti viaggiano ai piedi.

teach: mappa, biglietti, treno
Che cosa scaricare prima di partire
La mappa della zona, i biglietti e la lingua nel traduttore, per usarli anche senza rete.
L’indirizzo dell’alloggio va pure su carta, nel caso la batteria ceda.

teach: itinerario, città, borgo
Una sola grande visita al giorno
Spostamenti e code durano sempre più del previsto. Con un po’ di margine, il viaggio si gode.
Il resto della giornata si riempie da sé, tra un vicolo e l’altro.

teach: mercato locale, città
Per capire una città si va al mercato
La mattina si vede che cosa si mangia, quanto costa e dove fa la fila la gente del posto.
[Chiedi|Chiedete] a chi sta dietro il banco dove va a pranzo.

teach: albergo, alloggio, budget
L’alloggio economico può costare caro
Al prezzo della notte vanno aggiunti i trasporti e il tempo di ogni andata e ritorno.
Prima di prenotare, [controlla|controllate] anche come si rientra la sera.

engage: treno, aereo
Finestrino o corridoio?
Il paesaggio che scorre o la libertà di alzarsi senza chiedere permesso: che cosa [scegli|scegliete]?
Chi preferisce il posto in mezzo è pregato di spiegarsi.

engage: meta, borgo
Quel posto in cui si torna sempre volentieri
Con tutto il mondo da vedere, dove [torneresti|tornereste] domani stesso?
Può essere a dieci ore di volo o a una gita fuori porta.

engage: mare, montagna, panorama
Sveglia con le onde o tra le cime?
Tre giorni liberi e la valigia già pronta. Da che parte [vai|andate]?
I nomi precisi sono molto graditi.

story: città, meta
La prima mattina in un posto nuovo
La strada ha un altro suono, il caffè è un’incognita e perfino il supermercato merita una visita.
Partire fa tornare la voglia di guardare tutto.

soft_sell: meta, itinerario
Il viaggio del «prima o poi»
[Scrivi|Scrivete]<mi|ci> quale meta [hai|avete] in testa e che cosa manca per fissare la data.
Molte partenze cominciano con una semplice domanda.
`),
  },
  realEstate: {
    name: 'Immobiliare',
    synonyms: splitList(`
immobiliare, agenzia immobiliare, agente immobiliare, consulente immobiliare, mediatore immobiliare,
mediatrice immobiliare, immobili, compravendita immobiliare, vendita case, case in vendita,
mercato immobiliare, studio immobiliare, intermediazione immobiliare, property finder, real estate`),
    topics: splitList(`
casa, appartamento, facciata, chiavi, terrazzo, vista, quartiere, visita, planimetria, trasloco`),
    hashtags: {
      large: ['immobiliare', 'agenziaimmobiliare', 'casa', 'realestate', 'agenteimmobiliare'],
      medium: [
        'immobili',
        'mercatoimmobiliare',
        'consulenzaimmobiliare',
        'settoreimmobiliare',
        'immobiliareitalia',
      ],
      small: [
        'mondoimmobiliare',
        'cambiarecasa',
        'vitadaagenteimmobiliare',
        'lacasagiusta',
        'trovarecasa',
      ],
    },
    angles: parseAngles(`
teach: visita, quartiere
La seconda visita si fa a un altro orario
Luce, rumore e traffico cambiano molto tra un martedì mattina e un venerdì sera.
[Approfittane|Approfittatene] per girare il quartiere a piedi.

teach: annuncio, vendita, casa
La prima visita avviene in foto
Superfici libere, tapparelle alzate e luce del giorno fanno capire meglio una casa.
Con meno oggetti personali è più facile immaginarsi lì dentro.

teach: esposizione, vista, terrazzo
Quello che nessuna ristrutturazione cambia
Posizione, piano ed esposizione restano come sono. Vanno guardati prima delle finiture.
Una parete del colore sbagliato si risolve in un fine settimana.

teach: planimetria, appartamento, metratura
I metri quadri non sono tutti uguali
Un corridoio lungo occupa quanto uno studiolo. La planimetria dice più del numero nell’annuncio.
[Porta|Portate] alla visita le misure dei mobili più grandi.

teach: condominio, facciata, visita
Anche il palazzo merita una visita
Androne, scale e facciata raccontano come vengono curate le parti comuni.
[Chiedi|Chiedete] a quanto ammontano le spese condominiali e se ci sono lavori in programma.

engage: cucina, open space, appartamento
Cucina abitabile o open space?
C’è chi vuole chiudere la porta e chi ama cucinare in compagnia. Che cosa [preferisci|preferite]?
Il giorno del fritto qualcuno cambia idea.

engage: terrazzo, casa
Il lusso della casa dei sogni
Terrazzo, secondo bagno o posto auto: potendone avere uno solo, quale sarebbe?
Oggi il budget non conta.

engage: trasloco, scatoloni
La prima cena tra gli scatoloni
Che cosa [hai|avete] mangiato la prima sera nella casa in cui [vivi|vivete] adesso?
La pizza sul pavimento ha ottime probabilità di vincere.

story: chiavi, casa
Un mazzo di chiavi pesa così poco
Dietro ci sono visite, conti, dubbi e qualche notte in bianco.
Poi la porta si apre e qualcuno sta già decidendo dove andrà il divano.

soft_sell: casa, trasloco
Voglia di cambiare casa?
Anche se per ora è solo un’idea, [racconta|raccontate]<mi|ci> che zona e che tempi [hai|avete] in mente.
Una chiacchierata all’inizio aiuta a mettere i passi in ordine.
`),
  },
  marketing: {
    name: 'Marketing e comunicazione',
    synonyms: splitList(`
marketing, marketing digitale, digital marketing, web marketing, comunicazione,
agenzia di comunicazione, agenzia di marketing, social media manager, social media,
social media marketing, pubblicità, copywriter, copywriting, branding, personal branding,
consulente marketing, content marketing`),
    topics: splitList(`
strategia, contenuti, brand, social, statistiche, campagna, piano editoriale, riunione, sito web,
scrivania`),
    hashtags: {
      large: ['marketing', 'comunicazione', 'digitalmarketing', 'business', 'webmarketing'],
      medium: [
        'marketingdigitale',
        'comunicazionedigitale',
        'strategiadimarketing',
        'marketingitalia',
        'strategiadigitale',
      ],
      small: [
        'mondomarketing',
        'marketingperpmi',
        'comunicarebene',
        'marketingecomunicazione',
        'marketingpratico',
      ],
    },
    angles: parseAngles(`
teach: testi, recensioni, contenuti
I testi migliori li hanno già scritti i clienti
In recensioni e messaggi ci sono le parole esatte con cui le persone descrivono ciò che cercano.
[Trova|Trovate] la frase che torna più spesso e [provala|provatela] come titolo.

teach: contenuti, social
Un post, una sola richiesta
Quando si chiede di commentare, comprare e iscriversi insieme, la cosa più facile è non fare nulla.
[Decidi|Decidete] il passo successivo prima di scrivere la prima riga.

teach: sito web, brand
La prova dei cinque secondi
[Mostra|Mostrate] il sito per un attimo a chi non lo conosce. Sa dire che cosa [offri|offrite] e a chi?
Se esita, il titolo ha bisogno di più chiarezza.

teach: statistiche, campagna, strategia
Ogni obiettivo ha il suo numero
Per farsi conoscere conta la copertura. Per vendere contano richieste e ordini.
Sceglierlo prima della campagna evita di innamorarsi del dato più bello.

teach: piano editoriale, contenuti
Una buona idea dura settimane
La stessa domanda di un cliente può diventare un tutorial, un esempio e un confronto.
Quasi nessuno vede tutto quello che un brand pubblica, quindi ripetersi aiuta.

engage: pubblicità, campagna
Quella pubblicità che non si dimentica
Quale slogan di tanti anni fa [sai|sapete] ancora a memoria?
Intanto la password creata ieri resta un mistero.

engage: contenuti, social
Che cosa blocca al momento di pubblicare?
Trovare l’idea, scriverla o metterci la faccia: dove [ti fermi|vi fermate]?
La cartella delle bozze conosce la verità.

engage: testi, brand
Una frase da mandare in pensione
«Leader di settore» o «a 360 gradi»: quale non [vuoi|volete] più leggere?
Si accettano altre candidature, anche giovani e dinamiche.

story: testi, riunione, scrivania
Dietro una frase semplice
Ci sono venti versioni scartate, una riunione lunga e una discussione su una virgola.
Quando finalmente sembra ovvia, è finita.

soft_sell: strategia, brand
Raccontare la propria attività è difficile
[Spiega|Spiegate]<mi|ci> che cosa [fai|fate] e a chi [vuoi|volete] arrivare, così come viene.
Da fuori si vede spesso prima che cosa la rende diversa.
`),
  },
  books: {
    name: 'Libri e lettura',
    synonyms: splitList(`
libri, lettura, libreria, libraio, libraia, lettore, lettrice, gruppo di lettura, club del libro,
bookstagram, booktok, book blogger, recensioni di libri, letteratura, biblioteca, casa editrice,
scrittore, scrittrice, romanzi`),
    topics: splitList(`
libri, romanzo, lettura in corso, scaffali, copertina, poesia, classici, biblioteca, pagine,
libri da leggere`),
    hashtags: {
      large: ['libri', 'leggere', 'lettura', 'mondodeilibri', 'bookstagram'],
      medium: ['bookstagramitalia', 'leggerechepassione', 'amoleggere', 'lettori', 'letteratura'],
      small: [
        'vitadalettori',
        'parliamodilibri',
        'piaceredileggere',
        'tralepagine',
        'tempoperleggere',
      ],
    },
    angles: parseAngles(`
teach: lettura in corso, romanzo
Per uscire dal blocco del lettore
Un libro sottile, con capitoli brevi, restituisce subito il gusto di andare avanti.
Funziona anche rileggere un preferito, e lasciare un romanzo a metà è permesso.

teach: copertina, pagine
Una pagina a caso dice più della copertina
[Apri|Aprite] il libro verso un terzo e [leggi|leggete] un po’. Se viene voglia di voltare pagina, è un buon segno.
Quella è la voce che farà compagnia per ore.

teach: scaffali, biblioteca, libri
I libri invecchiano meglio all’ombra
Il sole scolora i dorsi e l’umidità ondula la carta. Vanno tenuti in piedi, all’asciutto, senza stringerli.
Per sfilarne uno, si prende a metà del dorso.

teach: classici, traduzione, romanzo
Nei classici la traduzione conta
Lo stesso romanzo può scorrere o trascinarsi a seconda di chi l’ha tradotto.
[Confronta|Confrontate] l’incipit di due edizioni prima di scegliere.

teach: poesia, versi
La poesia si capisce meglio ad alta voce
Il ritmo viene fuori quando la si pronuncia, e spesso il senso arriva con lui.
Una poesia al giorno, letta due volte, è un buon inizio.

engage: romanzo, rilettura
Rileggerlo per la prima volta
Quale libro [vorresti|vorreste] dimenticare solo per poterlo riscoprire?
Senza svelare il finale, perché qualcuno ha ancora questa fortuna.

engage: pagine, segnalibro
Fare le orecchie alle pagine è reato?
C’è chi sottolinea a penna e chi apre appena il libro per non segnare il dorso. E [tu|voi]?
Lo scontrino come segnalibro è territorio neutrale.

engage: libri, comodino
La pila sul comodino cresce ancora
Quale titolo aspetta il suo turno da più tempo a casa [tua|vostra]?
Magari qualcuno qui gli dà la spinta che manca.

story: lettura in corso, capitolo
«Ancora un capitolo e spengo»
Poche promesse si infrangono con tanto gusto.
Il giorno dopo si sbadiglia un po’, con i personaggi ancora in testa.

soft_sell: consiglio, libri
Un libro tira l’altro
[Scrivi|Scrivete]<mi|ci> l’ultimo che [hai|avete] divorato e pensiamo insieme al prossimo.
Anche quello rimasto a metà dà ottimi indizi.
`),
  },
};
