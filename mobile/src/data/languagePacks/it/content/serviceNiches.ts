import type { Niche } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const serviceNiches = {
  travel: {
    name: 'Viaggi',
    synonyms: [
      'viaggi',
      'viaggio',
      'viaggiare',
      'viaggiatore',
      'viaggiatrice',
      'agenzia di viaggi',
      'agenzia viaggi',
      'agente di viaggio',
      'consulente di viaggio',
      'travel designer',
      'travel blogger',
      'blog di viaggi',
      'turismo',
      'tour operator',
      'viaggi su misura',
      'viaggi di gruppo',
      'zaino in spalla',
    ],
    topics: [
      'mare',
      'montagna',
      'città',
      'borgo',
      'valigia',
      'panorama',
      'mercato locale',
      'albergo',
      'treno',
      'itinerario',
    ],
    hashtags: {
      large: ['viaggiare', 'vacanze', 'turismo', 'viaggiatori', 'inviaggio'],
      medium: [
        'viaggiarechepassione',
        'amoviaggiare',
        'consiglidiviaggio',
        'vogliadiviaggiare',
        'ingiroperilmondo',
      ],
      small: [
        'ideediviaggio',
        'prossimameta',
        'vogliadipartire',
        'ispirazionidiviaggio',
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
    synonyms: [
      'immobiliare',
      'agenzia immobiliare',
      'agente immobiliare',
      'consulente immobiliare',
      'mediatore immobiliare',
      'mediatrice immobiliare',
      'immobili',
      'compravendita immobiliare',
      'vendita case',
      'case in vendita',
      'mercato immobiliare',
      'studio immobiliare',
      'intermediazione immobiliare',
      'property finder',
      'real estate',
    ],
    topics: [
      'casa',
      'appartamento',
      'facciata',
      'chiavi',
      'terrazzo',
      'vista',
      'quartiere',
      'visita',
      'planimetria',
      'trasloco',
    ],
    hashtags: {
      large: ['immobiliare', 'agenziaimmobiliare', 'casa', 'realestate', 'agenteimmobiliare'],
      medium: ['immobili', 'mercatoimmobiliare', 'consulenzaimmobiliare', 'casanuova', 'cercocasa'],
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
    synonyms: [
      'marketing',
      'marketing digitale',
      'digital marketing',
      'web marketing',
      'comunicazione',
      'agenzia di comunicazione',
      'agenzia di marketing',
      'social media manager',
      'social media',
      'social media marketing',
      'pubblicità',
      'copywriter',
      'copywriting',
      'branding',
      'personal branding',
      'consulente marketing',
      'content marketing',
    ],
    topics: [
      'strategia',
      'contenuti',
      'brand',
      'social',
      'statistiche',
      'campagna',
      'piano editoriale',
      'riunione',
      'sito web',
      'scrivania',
    ],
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
        'consiglidimarketing',
        'marketingperpmi',
        'comunicarebene',
        'pilloledimarketing',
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
    synonyms: [
      'libri',
      'lettura',
      'libreria',
      'libraio',
      'libraia',
      'lettore',
      'lettrice',
      'gruppo di lettura',
      'club del libro',
      'bookstagram',
      'booktok',
      'book blogger',
      'recensioni di libri',
      'letteratura',
      'biblioteca',
      'casa editrice',
      'scrittore',
      'scrittrice',
      'romanzi',
    ],
    topics: [
      'libri',
      'romanzo',
      'lettura in corso',
      'scaffali',
      'copertina',
      'poesia',
      'classici',
      'biblioteca',
      'pagine',
      'libri da leggere',
    ],
    hashtags: {
      large: ['libri', 'leggere', 'lettura', 'libro', 'bookstagram'],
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
} satisfies Record<string, Niche>;
