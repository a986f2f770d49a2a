import type { Niche } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const homeNiches = {
  interior: {
    name: 'Arredamento e interni',
    synonyms: [
      'arredamento',
      'interior design',
      'interior designer',
      'arredatore',
      'arredatrice',
      "arredamento d'interni",
      "design d'interni",
      "architetto d'interni",
      "architetta d'interni",
      "progettazione d'interni",
      'home staging',
      'home stager',
      'home decor',
      'negozio di arredamento',
      'mobili',
      'mobilificio',
      "complementi d'arredo",
    ],
    topics: [
      'soggiorno',
      'camera da letto',
      'divano',
      'illuminazione',
      'tende',
      'tappeto',
      'pareti',
      'mobili',
      'tessili',
      'angolo lettura',
    ],
    hashtags: {
      large: ['arredamento', 'interiordesign', 'homedecor', 'interni', 'arredo'],
      medium: ['arredamentointerni', 'arredarecasa', 'ideearredo', 'casadolcecasa', 'ideecasa'],
      small: [
        'consiglidiarredo',
        'casaaccogliente',
        'ispirazionicasa',
        'arredareconstile',
        'abitarebene',
      ],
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
    synonyms: [
      'piante',
      'giardinaggio',
      'giardiniere',
      'giardino',
      'vivaio',
      'vivaista',
      'garden center',
      'negozio di piante',
      'piante da interno',
      'piante da appartamento',
      "piante d'appartamento",
      'cura delle piante',
      'floricoltura',
      'paesaggista',
      'urban jungle',
      'orto',
      'pollice verde',
    ],
    topics: [
      'piante da interno',
      'vasi',
      'foglie',
      'talee',
      'fiori',
      'piante grasse',
      'monstera',
      'giardino',
      'balcone',
      'rinvaso',
    ],
    hashtags: {
      large: ['piante', 'giardinaggio', 'giardino', 'verde', 'plantlover'],
      medium: ['polliceverde', 'passionepiante', 'pianteefiori', 'botanica', 'amolepiante'],
      small: [
        'curadellepiante',
        'angoloverde',
        'viverenelverde',
        'consiglidigiardinaggio',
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
    synonyms: [
      'animali',
      'animali domestici',
      'animali da compagnia',
      'negozio per animali',
      'negozio di animali',
      'pet shop',
      'cani e gatti',
      'pet sitter',
      'pet sitting',
      'pensione per animali',
      'accessori per animali',
      'toelettatura',
      'toelettatore',
      'toelettatrice',
      'veterinario',
      'veterinaria',
      'clinica veterinaria',
    ],
    topics: [
      'cane',
      'gatto',
      'cucciolo',
      'passeggiata',
      'giochi',
      'pisolino',
      'premietti',
      'coccole',
      'spazzolatura',
      'zampe',
    ],
    hashtags: {
      large: ['animali', 'pets', 'amicia4zampe', 'petlovers', 'animalidomestici'],
      medium: [
        'caniegatti',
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
    synonyms: [
      'genitorialità',
      'genitori',
      'maternità',
      'paternità',
      'famiglia',
      'mamma',
      'papà',
      'figli',
      'bambini',
      'vita da mamma',
      'vita da papà',
      'vita in famiglia',
      'mamma blogger',
      'parent coach',
      'consulente genitoriale',
      'pedagogista',
      'disciplina dolce',
    ],
    topics: [
      'gioco',
      'favole',
      'routine',
      'parco giochi',
      'famiglia',
      'giocattoli',
      'nanna',
      'merenda',
      'disegni',
      'abbracci',
    ],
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
} satisfies Record<string, Niche>;
