import type { Niche } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const foodNiches = {
  bakery: {
    name: 'Panificio e pasticceria',
    synonyms: [
      'panificio',
      'panetteria',
      'forno',
      'fornaio',
      'fornaia',
      'panettiere',
      'panettiera',
      'panificazione',
      'pasticceria',
      'pasticcere',
      'pasticciere',
      'pasticcera',
      'pane',
      'pane artigianale',
      'lievitati',
      'lievito madre',
      'arte bianca',
      'biscottificio',
      'bakery',
    ],
    topics: [
      'pane',
      'focaccia',
      'cornetti',
      'crostata',
      'biscotti',
      'impasto',
      'torta',
      'farina',
      'lievitati',
      'vetrina',
    ],
    hashtags: {
      large: ['artebianca', 'forno', 'bakery', 'lievitati', 'dolciesalati'],
      medium: [
        'appenasfornato',
        'maniinpasta',
        'fornoartigianale',
        'prodottidaforno',
        'produzioneartigianale',
      ],
      small: [
        'profumodiforno',
        'sfornatooggi',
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
    synonyms: [
      'caffetteria',
      'caffè',
      'bar',
      'barista',
      'bar caffetteria',
      'coffee shop',
      'coffee',
      'specialty coffee',
      'torrefazione',
      'microtorrefazione',
      'torrefattore',
      'caffè artigianale',
      'bar colazioni',
      'coffee bar',
      'espresso bar',
      'bar di quartiere',
    ],
    topics: [
      'caffè',
      'espresso',
      'cappuccino',
      'latte art',
      'colazione',
      'chicchi di caffè',
      'moka',
      'caffè freddo',
      'bancone',
      'tavolini',
    ],
    hashtags: {
      large: ['caffe', 'caffetteria', 'barista', 'pausacaffe', 'coffeetime'],
      medium: ['buoncaffe', 'amantidelcaffe', 'caffeitaliano', 'tazzinadicaffe', 'caffealbar'],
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
    synonyms: [
      'ristorante',
      'trattoria',
      'osteria',
      'ristoratore',
      'ristoratrice',
      'ristorazione',
      'bistrot',
      'locanda',
      'taverna',
      'hostaria',
      'ristorantino',
      'ristorante tipico',
      'ristorante di pesce',
      'ristorante gourmet',
      'tavola calda',
      'ristorante pizzeria',
    ],
    topics: [
      'piatto del giorno',
      'antipasti',
      'primi piatti',
      'risotto',
      'pesce',
      'carne',
      'dolce',
      'sala',
      'menù',
      'brigata',
    ],
    hashtags: {
      large: ['ristorante', 'ristoranti', 'gastronomia', 'mangiarebene', 'buoncibo'],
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
    synonyms: [
      'cucina',
      'ricette',
      'cucina casalinga',
      'ricette facili',
      'blog di cucina',
      'food blog',
      'food blogger',
      'cuoco',
      'cuoca',
      'chef',
      'chef a domicilio',
      'personal chef',
      'corsi di cucina',
      'scuola di cucina',
      'cucinare',
      'cucina italiana',
    ],
    topics: [
      'pasta',
      'verdure',
      'sugo',
      'risotto',
      'insalata',
      'zuppa',
      'erbe aromatiche',
      'ingredienti',
      'arrosto',
      'cena',
    ],
    hashtags: {
      large: ['ricette', 'fattoincasa', 'cucinare', 'ricetta', 'incucina'],
      medium: [
        'cucinacasalinga',
        'passionecucina',
        'cucinarechepassione',
        'cucinaconme',
        'ideeincucina',
      ],
      small: [
        'cucinadituttiigiorni',
        'aifornelli',
        'trucchiincucina',
        'ricettedicasa',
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
} satisfies Record<string, Niche>;
