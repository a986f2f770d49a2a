import type { Niche } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const creativeNiches = {
  fashion: {
    name: 'Moda',
    synonyms: [
      'moda',
      'abbigliamento',
      'negozio di abbigliamento',
      'boutique',
      'brand di abbigliamento',
      'moda donna',
      'moda uomo',
      'abbigliamento donna',
      "consulente d'immagine",
      "consulenza d'immagine",
      'personal shopper',
      'stilista',
      'fashion stylist',
      'fashion blogger',
      'abbigliamento vintage',
      'vestiti',
      'fashion',
    ],
    topics: [
      'look del giorno',
      'abito',
      'camicia',
      'jeans',
      'giacca',
      'accessori',
      'scarpe',
      'maglieria',
      'tessuti',
      'camerino',
    ],
    hashtags: {
      large: ['abbigliamento', 'stile', 'outfit', 'look', 'tendenze'],
      medium: ['consiglidistile', 'ideeoutfit', 'stilepersonale', 'tendenzemoda', 'modaestile'],
      small: ['vestirebene', 'ispirazionemoda', 'stilequotidiano', 'questionedistile', 'ideelook'],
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
    synonyms: [
      'artigianato',
      'fatto a mano',
      'handmade',
      'artigianato artistico',
      'creazioni artigianali',
      'creazioni fatte a mano',
      'bottega artigiana',
      'hobby creativi',
      'ceramica',
      'ceramista',
      'uncinetto',
      'lavoro a maglia',
      'macramè',
      'ricamo',
      'cucito creativo',
      'gioielli artigianali',
      'bigiotteria artigianale',
      'pelletteria',
      'amigurumi',
    ],
    topics: [
      'creazione',
      'laboratorio',
      'materiali',
      'attrezzi',
      'lavorazione',
      'dettagli',
      'pezzo unico',
      'regalo',
      'banco da lavoro',
      'rifiniture',
    ],
    hashtags: {
      large: ['artigianato', 'fattoamano', 'handmade', 'creazioni', 'fattoamanoconamore'],
      medium: [
        'pezziunici',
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
    synonyms: [
      'arte',
      'artista',
      'illustrazione',
      'illustratore',
      'illustratrice',
      'disegno',
      'disegnatore',
      'disegnatrice',
      'pittura',
      'pittore',
      'pittrice',
      'acquerello',
      'acquerellista',
      'pittura a olio',
      'belle arti',
      'arti visive',
      'corsi di disegno',
      "studio d'arte",
    ],
    topics: [
      'schizzo',
      'illustrazione',
      'tela',
      'acquerello',
      'pennelli',
      'tavolozza',
      'ritratto',
      'taccuino',
      'disegno',
      'opera in corso',
    ],
    hashtags: {
      large: ['artista', 'disegno', 'artwork', 'creativita', 'artisti'],
      medium: ['operadarte', 'artistiitaliani', 'artivisive', 'artistiemergenti', 'studiodarte'],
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
    synonyms: [
      'fotografia',
      'fotografo',
      'fotografa',
      'foto',
      'studio fotografico',
      'servizi fotografici',
      'servizio fotografico',
      'fotografia di ritratto',
      'fotografo di matrimonio',
      'fotografa di matrimonio',
      'fotografia di matrimonio',
      'fotografia di famiglia',
      'fotografo di eventi',
      'fotografa di eventi',
      'shooting',
      'photographer',
    ],
    topics: [
      'ritratto',
      'servizio fotografico',
      'luce naturale',
      'fotocamera',
      'tramonto',
      'paesaggio',
      'bianco e nero',
      'postproduzione',
      'album',
      'inquadratura',
    ],
    hashtags: {
      large: ['scatti', 'shooting', 'photographer', 'immagini', 'photoshoot'],
      medium: [
        'serviziofotografico',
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
} satisfies Record<string, Niche>;
