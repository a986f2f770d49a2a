import { parseTradeLines } from '../../parseSubjects';

export const tradeLines = parseTradeLines(`
# | pizz*
A chi è venuta l’acquolina?
Un buon motivo per non cucinare.
Con il forno acceso, la fame arriva da sola.
La pizza avanzata torna croccante in padella.

# | gelat*
Qual è il gusto che [prendi|prendete] sempre?
Una pausa dolce ci sta sempre.
Davanti alla vetrina si torna tutti bambini.
Si assaggia dal gusto più delicato al più intenso.

# | macell*, norcin*, pescher*, gastronom*, alimentari, caseific*, pastific*
[Tu|Voi] cosa [porteresti|portereste] in tavola?
Un buon pranzo comincia dalla spesa.
Le idee migliori nascono chiacchierando al banco.
I freschi si comprano per ultimi, poi subito in frigo.

# | vino, vini, enotec*, cantina, birr*, pub
Con chi [faresti|fareste] il prossimo brindisi?
Manca solo la compagnia giusta.
Davanti a un bicchiere si parla più volentieri.
Prima di assaggiare, vale la pena annusare.

# | agricol*, fattoria, frantoio, apicol*, ortofrutt*
Quale sapore [aspetti|aspettate] tutto l’anno?
È bello sapere da dove arriva quello che si mangia.
In campagna i tempi li decide la natura.
Seguire le stagioni è il modo più semplice di mangiare bene.

# | agritur*, hotel, albergo, b b, ostello, vacanza
In vacanza: sveglia presto o niente orari?
Per staccare bastano anche un paio di giorni.
Il bello è vedere gli ospiti rallentare.
Le esigenze particolari si segnalano quando si prenota.

# | unghie, nail*, onicotec*
Come [ti|vi] piace portare le unghie?
Le mani curate si notano subito.
Qui ogni millimetro conta.
Per le faccende, i guanti salvano la manicure.

# | barbier*, barber*
Dal barbiere: il solito o un cambio di look?
Un po’ di tempo per rimettersi a nuovo.
Ogni testa ha il suo stile.
Una foto spiega più di tante parole.

# | tatua*, tattoo*
Quale sarà il [tuo|vostro] prossimo tatuaggio?
Per cominciare basta un’idea.
Ogni progetto nasce da una chiacchierata.
Prima della seduta conviene dormire e mangiare bene.

# | fiorai*, fiorist*, fioreria, floral*
Qual è il [tuo|vostro] fiore preferito?
Per un po’ di bellezza non serve un’occasione.
Ogni stagione porta i suoi colori.
Petali e foglie stanno meglio lontano dai termosifoni.

# | psico*, coach di vita, counsel*
È un tema di cui si parla abbastanza?
Parlarne è già un primo passo.
Ognuno ha la sua storia e i suoi tempi.
Scrivere un pensiero aiuta a vederlo meglio.

# | fisioter*, osteopat*, dentist*, logoped*, podolog*, ostetric*, nutrizion*, farmac*, ottic*, veterin*
Cosa [vorresti|vorreste] sapere sull’argomento?
Ogni caso è diverso: si comincia parlandone.
Una buona parte di questo lavoro è ascoltare.
Prima di una visita conviene annotare le domande.

# | commercialist*, avvocat*, notai*, assicura*, caf, geometra, creditizio
Qual è il [tuo|vostro] dubbio più grande sul tema?
Con le idee chiare si decide meglio.
Dietro ogni pratica c’è una persona.
Di ogni documento conviene tenere una copia.

# | *idraulic*, elettricist*, edil*, imbianch*, caldai*, serrament*, fabbro
[Hai|Avete] qualche dubbio sull’argomento?
Un lavoro fatto bene è un pensiero in meno.
Non esistono due case uguali, né due lavori.
Prima di decidere conviene fare un sopralluogo.

# | falegnam*, restaur*, tappezz*, calzol*, liut*, sartoria, orolog*
Cosa [ti|vi] incuriosisce di questo mestiere?
Le cose fatte con cura durano nel tempo.
In bottega la fretta resta fuori dalla porta.
Un piccolo danno si ripara meglio se preso subito.

# | bici*, cicl*, mtb
Qual è il [tuo|vostro] giro preferito?
Ogni scusa è buona per pedalare.
In sella anche la solita strada cambia.
Prima di uscire, un’occhiata a gomme e freni.

# | *officina, meccanic*, gommist*, carrozz*, auto
[Hai|Avete] qualche dubbio sull’argomento?
Per mettersi in strada senza pensieri.
Ogni mezzo racconta qualcosa di chi lo guida.
Una spia o un rumore nuovo non vanno ignorati.

# | pulizi*, lavander*
Quale faccenda [cederesti|cedereste] subito?
Una faccenda in meno, un po’ di tempo in più.
Il profumo di pulito ripaga della fatica.
Un prodotto nuovo si prova in un punto nascosto.

# | music*, canto, cantante, dj, dischi
Quale brano [hai|avete] in testa in questi giorni?
C’è sempre posto per un po’ di musica.
Bastano poche note per cambiare la giornata.
Riascoltando un brano si scopre sempre qualcosa.

# | danza, ballo
Quale canzone [ti|vi] fa ballare ogni volta?
Per cominciare basta un passo.
Parte la musica e il resto rimane fuori.
Un passo nuovo si impara prima al rallentatore.

# | ripetizioni, doposcuola, inglese, lingue, maestra, tutor
Per [te|voi] è un argomento facile o difficile?
Un passo alla volta si impara tutto.
Il momento più bello è quel «ho capito».
Poco ogni giorno rende più di tutto in una volta.

# | padel, tennis, calcio, basket, pallavolo, rugby, nuoto, marziali, sci
Com’è nata la [tua|vostra] passione per questo sport?
Il modo migliore per capirlo è provare.
La fatica passa, la voglia di ricominciare resta.
Il riscaldamento non si salta, nemmeno in ritardo.

# bakery |
[Tu|Voi] [sei|siete] più da dolce o da salato?
Qualcosa di buono migliora ogni giornata.
Al profumo del forno non ci si abitua mai.
Negli impasti la bilancia batte l’occhio.

# cafe |
Al bar, qual è il [tuo|vostro] «solito»?
Una buona scusa per fare una pausa.
Le chiacchiere migliori nascono al bancone.
Un sorso d’acqua prima fa sentire meglio i sapori.

# restaurant |
A tavola [vai|andate] sul sicuro o [provi|provate] di tutto?
Basta portare l’appetito.
Il momento più bello è quando la tavola si riempie.
Allergie e intolleranze vanno segnalate prima di ordinare.

# cooking |
Qual è il segreto di casa [tua|vostra]?
Viene voglia di mettersi ai fornelli.
In cucina il bello comincia prima di sedersi a tavola.
Con gli ingredienti già pronti, tutto fila più liscio.

# fitness |
Su questo fronte come [te la cavi|ve la cavate]?
Si comincia dal proprio livello, senza confronti.
Il difficile è iniziare. Poi arriva la soddisfazione.
La costanza conta più dell’allenamento perfetto.

# yoga |
Qual è la [tua|vostra] esperienza?
Un po’ di tempo per sé, senza niente da dimostrare.
Sul tappetino ogni giorno è diverso.
Se il respiro si blocca, meglio fare un passo indietro.

# beauty |
Qual è la [tua|vostra] esperienza?
Un po’ di tempo per sé è sempre ben speso.
Ognuno ha il suo modo di prendersi cura di sé.
Un prodotto nuovo si prova prima su una piccola zona.

# hair |
Qual è la [tua|vostra] esperienza?
Con i capelli a posto è tutta un’altra giornata.
Non esistono due chiome uguali.
Si parte sempre dal proprio tipo di capello.

# fashion |
Che posto ha nel [tuo|vostro] modo di vestire?
A volte basta poco per rinnovare il guardaroba.
Un look è fatto di piccole scelte.
Prima di un acquisto, meglio pensare a tre abbinamenti.

# handmade |
Cosa [ti|vi] piacerebbe vedere della lavorazione?
Nel fatto a mano non esistono due pezzi uguali.
Vedere un’idea prendere forma non stanca mai.
Un lavoro su misura va chiesto con un po’ di anticipo.

# art |
In un’opera, cosa [ti|vi] colpisce di più?
Un po’ d’arte cambia lo sguardo sulle cose.
Si parte da un’idea e si arriva sempre altrove.
Per giudicare un lavoro, meglio guardarlo da lontano.

# photography |
In una foto, cosa [ti|vi] colpisce per primo?
Il momento passa, la foto resta.
Dietro ogni scatto c’è un po’ di attesa.
Prima di scattare, si guarda da dove arriva la luce.

# interior |
[Tu|Voi] che soluzione [sceglieresti|scegliereste]?
A volte un dettaglio cambia tutta la stanza.
Una casa prende carattere un dettaglio alla volta.
Colori e materiali si valutano con la luce di casa.

# plants |
Qual è la [tua|vostra] esperienza?
Per un po’ di verde c’è sempre posto.
Le piante hanno i loro tempi, e insegnano ad aspettare.
Un’occhiata a foglie e terriccio ogni settimana aiuta ad agire in tempo.

# pets |
Qual è la [tua|vostra] esperienza?
Gli animali meritano tutte le nostre attenzioni.
Ogni animale ha qualcosa da insegnarci.
Se un animale cambia abitudini, meglio farci caso.

# parenting |
A casa [tua|vostra] come va?
Ogni famiglia può trovare il suo modo.
Con i figli si impara strada facendo.
Ogni bambino ha i suoi tempi: i confronti aiutano poco.

# travel |
Con chi [partiresti|partireste] anche domani?
Ogni viaggio comincia da un’idea.
I ricordi migliori spesso non erano in programma.
In ogni itinerario conviene lasciare qualche ora libera.

# realEstate |
Cosa [vorresti|vorreste] sapere sull’argomento?
Ogni progetto di casa parte da due chiacchiere.
Dietro ogni casa c’è un progetto di vita.
I documenti si controllano prima di firmare, non dopo.

# marketing |
Che peso ha questo tema nel [tuo|vostro] lavoro?
Un buon lavoro merita di farsi conoscere.
Dietro un’idea semplice ci sono tante prove.
Prima si decide a chi parlare, poi cosa dire.

# books |
Qual è la [tua|vostra] esperienza?
Per un altro libro c’è sempre posto.
Ognuno vive la lettura a modo suo.
Nella lettura non ci sono regole: ognuno ha il suo ritmo.`);
