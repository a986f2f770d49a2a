import type { Niche } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const wellbeingNiches = {
  fitness: {
    name: 'Fitness',
    synonyms: [
      'fitness',
      'palestra',
      'personal trainer',
      'allenamento',
      'allenamento funzionale',
      'sala pesi',
      'pesi',
      'preparatore atletico',
      'preparatrice atletica',
      'istruttore di fitness',
      'istruttrice di fitness',
      'fitness coach',
      'centro fitness',
      'bodybuilding',
      'allenamento a casa',
      'gym',
    ],
    topics: [
      'allenamento',
      'pesi',
      'squat',
      'manubri',
      'riscaldamento',
      'piegamenti',
      'cardio',
      'plank',
      'stretching',
      'recupero',
    ],
    hashtags: {
      large: ['fitness', 'allenamento', 'palestra', 'sport', 'workout'],
      medium: ['fitnessitalia', 'allenarsi', 'attivitafisica', 'informa', 'eserciziofisico'],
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
    synonyms: [
      'yoga',
      'insegnante di yoga',
      'insegnante yoga',
      'maestro di yoga',
      'maestra di yoga',
      'istruttore di yoga',
      'istruttrice di yoga',
      'centro yoga',
      'studio yoga',
      'scuola di yoga',
      'lezioni di yoga',
      'hatha yoga',
      'vinyasa',
      'ashtanga',
      'yin yoga',
      'yogi',
      'yogini',
      'yoga e meditazione',
    ],
    topics: [
      'asana',
      'respiro',
      'meditazione',
      'equilibrio',
      'saluto al sole',
      'savasana',
      'tappetino',
      'lezione di yoga',
      'flessibilità',
      'rilassamento',
    ],
    hashtags: {
      large: ['yoga', 'benessere', 'asana', 'yogaitalia', 'namaste'],
      medium: ['yogapertutti', 'praticayoga', 'lezionidiyoga', 'consapevolezza', 'yogaognigiorno'],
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
    synonyms: [
      'bellezza',
      'beauty',
      'estetica',
      'estetista',
      'centro estetico',
      'istituto di bellezza',
      'salone di bellezza',
      'cosmetica',
      'cosmetici',
      'cosmesi naturale',
      'cura della pelle',
      'skincare',
      'trucco',
      'truccatrice',
      'truccatore',
      'make-up',
      'make-up artist',
      'consulente di bellezza',
      'bioprofumeria',
    ],
    topics: [
      'pelle',
      'skincare',
      'siero',
      'crema viso',
      'trucco',
      'rossetto',
      'pennelli',
      'maschera viso',
      'pulizia del viso',
      'protezione solare',
    ],
    hashtags: {
      large: ['estetica', 'cosmesi', 'beautyroutine', 'skincare', 'beautycare'],
      medium: [
        'curadellapelle',
        'consiglidibellezza',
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
    synonyms: [
      'capelli',
      'parrucchiere',
      'parrucchiera',
      'parrucchieri',
      'parrucchieria',
      'hair stylist',
      'hairstylist',
      'hair salon',
      'acconciatore',
      'acconciatrice',
      'acconciature',
      'colorista',
      'cura dei capelli',
      'balayage',
      'salone di acconciature',
      'parrucchiera a domicilio',
    ],
    topics: [
      'taglio',
      'colore',
      'schiariture',
      'ricci',
      'acconciatura',
      'frangia',
      'piega',
      'trecce',
      'caschetto',
      'cambio look',
    ],
    hashtags: {
      large: ['capelli', 'parrucchieri', 'hairstyle', 'hairstylist', 'haircare'],
      medium: ['curadeicapelli', 'capellisani', 'capellibelli', 'hairitalia', 'modacapelli'],
      small: [
        'mondocapelli',
        'passionecapelli',
        'vitadasalone',
        'capellicurati',
        'ispirazionecapelli',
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
} satisfies Record<string, Niche>;
