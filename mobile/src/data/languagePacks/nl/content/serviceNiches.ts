import type { Niche } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const serviceNiches = {
  travel: {
    name: 'Reizen',
    synonyms: [
      'reizen',
      'reis',
      'reisblog',
      'reisblogger',
      'reisbureau',
      'reisadviseur',
      'reisadviseuse',
      'reisagent',
      'reisorganisatie',
      'reisspecialist',
      'reisplanner',
      'vakantie',
      'toerisme',
      'travel',
      'backpacken',
      'wereldreis',
      'stedentrips',
    ],
    topics: [
      'strand',
      'stedentrip',
      'bergen',
      'roadtrip',
      'zonsondergang',
      'hotel',
      'koffer',
      'binnenstad',
      'zee',
      'uitzicht',
    ],
    hashtags: {
      large: ['reizen', 'opreis', 'vakantie', 'wanderlust', 'travelgram'],
      medium: ['reistips', 'reizenisleuk', 'reislust', 'opvakantie', 'eropuit'],
      small: ['reisverhalen', 'reiskriebels', 'reisplannen', 'reisideeën', 'dewereldontdekken'],
    },
    angles: parseAngles(`
teach: koffer, inpakken, vliegen
Inpakken alsof de koffer een dag later komt
Schone kleren, een oplader en alles wat echt niet gemist kan worden, gaan in de handbagage.
Een foto van de koffer zegt aan de balie bovendien meer dan “zwart, met wieltjes”.

teach: binnenstad, stedentrip
De trekpleister is het mooist voor het ontbijt
Vroeg in de ochtend is het licht zacht, zijn de straten leeg en zijn de touringcars nog onderweg.
Tegen de tijd dat het druk wordt, [zit jij|zit u] al aan de koffie.

teach: planning, route
Eén groot plan per dag is genoeg
De rest blijft vrij voor dat zijstraatje, de lange lunch en de tip van iemand die er woont.
Een paar ideeën in de buurt kunnen als reserve op de kaart.

teach: roadtrip, kaart, bergen
Goed voorbereid op nul streepjes bereik
De kaart, de tickets en een woordenboek kunnen thuis al op [je|uw] telefoon.
Het adres van de eerste nacht gaat ook op een briefje. Dat raakt nooit leeg.

teach: eten, restaurant
Voor beter eten nog even doorlopen
Een paar straten achter het grote plein worden de kaarten korter en zitten er buurtbewoners aan tafel.
Leeg om zes uur zegt trouwens weinig. In veel landen eten ze gewoon later.

engage: bestemming, uitzicht
Waar zou [je|u] morgen zo weer heen gaan?
De wereld is groot, en toch is er meestal één plek die blijft trekken.
Wat staat daar na aankomst als eerste op het programma?

engage: zee, strand, bergen, hotel
Wakker worden aan zee of in de bergen?
Eén week, één raam, één uitzicht. Wat wordt het?
De daken van een grote stad worden als verzoeknummer ook goedgekeurd.

engage: inpakken, koffer
Wat gaat er van thuis altijd mee op reis?
Een eigen kussen, een zak drop of toch dat pak hagelslag?
En wat blijft er elke keer per ongeluk liggen?

story: ochtend, aankomst
De eerste ochtend op een nieuwe plek
Het licht is anders, de straat klinkt anders en zelfs brood halen is een belevenis.
Vaak blijft juist dat langer hangen dan alle bezienswaardigheden.

soft_sell: vakantie, planning
Is de volgende reis nog een dagdroom?
Als <ik weet|we weten> hoeveel tijd er is en hoe [je|uw] ideale vakantiedag eruitziet, komen de ideeën vanzelf.
Een bestemming is daarvoor nog niet eens nodig.
`),
  },
  realEstate: {
    name: 'Makelaardij',
    synonyms: [
      'makelaar',
      'makelaardij',
      'makelaarskantoor',
      'woningmakelaar',
      'aankoopmakelaar',
      'verkoopmakelaar',
      'nvm-makelaar',
      'vastgoed',
      'vastgoedmakelaar',
      'vastgoedkantoor',
      'vastgoedadviseur',
      'immo',
      'immokantoor',
      'onroerend goed',
      'woningverkoop',
      'real estate',
    ],
    topics: [
      'huis',
      'appartement',
      'bezichtiging',
      'sleuteloverdracht',
      'plattegrond',
      'keuken',
      'tuin',
      'nieuwbouw',
      'voordeur',
      'verhuizing',
    ],
    hashtags: {
      large: ['makelaar', 'vastgoed', 'wonen', 'realestate', 'droomhuis'],
      medium: ['makelaardij', 'huiskopen', 'huisverkopen', 'woningmarkt', 'nieuwhuis'],
      small: ['huizenjacht', 'makelaarstips', 'makelaarsleven', 'woonwensen', 'verhuisplannen'],
    },
    angles: parseAngles(`
teach: huis, bezichtiging, buurt
Leuk huis? Dan loont een tweede rondje
In de spits, laat op de avond en op zondagochtend laat dezelfde straat heel andere kanten zien.
Te voet of op de fiets [merk je|merkt u] het meest. De route naar het werk kan er meteen achteraan.

teach: verkoop, woningfoto's, keuken
Eerst het aanrecht leeg, dan de foto's
Gordijnen open en dagelijkse spullen de kast in. Kijkers willen vooral de ruimte kunnen zien.
Een proeffoto met de telefoon laat zien wat [je|u] zelf al jaren niet meer opmerkt.

teach: bezichtiging, appartement, ligging
Het belangrijkste is wat niet te veranderen valt
Behang en vloeren zijn te vervangen. Ligging, daglicht en geluid [krijg je|krijgt u] bij de sleutel.
Op bruine tegeltjes hoeft een goed huis dus niet af te vallen.

teach: plattegrond, meubels
Een rolmaat is eerlijker dan een groothoeklens
Op foto's lijken kamers vaak groter. [Je|Uw] grootste meubels op schaal in de plattegrond tekenen geeft zekerheid.
Deuren en trap tellen ook mee. Die bank moet toch naar binnen.

teach: verhuizing, dozen
Eén verhuisdoos gaat als eerste open
Daarin zitten opladers, mokken, handdoeken, wc-papier en een lamp. Die doos reist voorin mee.
Alleen de schaar kan beter ergens anders liggen.

engage: keuken, tuin
Grotere keuken of grotere tuin?
Zelfde straat, zelfde prijs, en het kan niet allebei. Op welk huis [bied jij|biedt u]?
Het wordt pas echt spannend als er thuis iemand anders antwoordt.

engage: nieuwbouw, huis
Jaren dertig of nieuwbouw?
Glas in lood en een krakende trap nemen het op tegen vloerverwarming en rechte muren.
Wat zegt [je|uw] hart, en wat zegt het verstand?

engage: appartement, verhuizing
Hoe zag [je|uw] eerste eigen plek eruit?
Een piepkleine keuken, een klemmende deur en de eerste maaltijd op een verhuisdoos?
Er is vast iets wat [je|u] er toch aan mist.

story: sleuteloverdracht, voordeur, verkocht
Een sleutel weegt bijna niets
Toch sluit de een bij de overdracht jaren af, terwijl voor de ander alles begint.
Na al het papierwerk is dat het moment dat bijblijft.

soft_sell: verkoop, aankoop, advies
Is verhuizen nog maar een gedachte?
Om iets te vragen hoeft er nog niets besloten te zijn. <Ik leg|We leggen> graag uit welke stappen erbij horen.
Een vroeg gesprek maakt de rest een stuk overzichtelijker.
`),
  },
  marketing: {
    name: 'Marketing',
    synonyms: [
      'marketing',
      'online marketing',
      'marketingbureau',
      'reclamebureau',
      'marketeer',
      'online marketeer',
      'marketingadviseur',
      'marketingadvies',
      'social media',
      'social media manager',
      'socialmediamanager',
      'contentmarketing',
      'tekstschrijver',
      'tekstschrijfster',
      'copywriter',
      'copywriting',
      'branding',
      'merkstrategie',
      'reclame',
    ],
    topics: [
      'contentplanning',
      'huisstijl',
      'website',
      'nieuwsbrief',
      'strategie',
      'cijfers',
      'campagne',
      'workshop',
      'werkplek',
      'teksten',
    ],
    hashtags: {
      large: ['marketing', 'onlinemarketing', 'ondernemen', 'branding', 'digitalmarketing'],
      medium: [
        'marketingtips',
        'marketingstrategie',
        'zichtbaarheid',
        'onlineondernemen',
        'ondernemerstips',
      ],
      small: [
        'merkstrategie',
        'marketingadvies',
        'onlinezichtbaar',
        'merkverhaal',
        'marketinginspiratie',
      ],
    },
    angles: parseAngles(`
teach: teksten, reviews, copywriting
[Je|Uw] klanten schreven de beste teksten al
In reviews en mails staat met welke woorden mensen hun probleem echt omschrijven.
Precies die woorden horen in de kop.

teach: website, homepage
Doorstaat [je|uw] homepage de secondetest?
Een buitenstaander kijkt vijf tellen en vertelt daarna wat [je|u] aanbiedt en voor wie.
Blijft het stil, dan is eerst de kop aan de beurt. Het ontwerp kan wachten.

teach: nieuwsbrief, campagne
Eén boodschap, één volgende stap
Wie tegelijk moet lezen, boeken, antwoorden en inschrijven, doet uiteindelijk meestal niets.
Dus eerst het doel kiezen, en dan alles schrappen wat daar niet heen leidt.

teach: contentplanning, content, ideeën
Geen inspiratie? De verzonden mail zit er vol mee
Elke vraag die [je|u] al twee keer hebt beantwoord, is een bijna kant-en-klare post.
De vraag wordt de openingszin, het antwoord de eerste versie.

teach: cijfers, strategie, campagne
Eerst het cijfer, dan de campagne
Aanvragen, boekingen of verkopen: wat als succes telt, hoort voor de start vast te staan.
Anders wordt achteraf gewoon de grafiek gevierd die toevallig omhoogging.

engage: reclame, jingle
Welk reclamedeuntje zit er nog steeds in?
Het wachtwoord van vorige week is weg, maar die reclame van vroeger komt er woord voor woord uit.
Eén regel is genoeg. Eens kijken wie het merk raadt.

engage: jargon
Welk jeukwoord mag met pensioen?
“Ontzorgen” en “een stukje beleving” hebben lang genoeg gewerkt. Welk woord [nomineer jij|nomineert u]?
Bonuspunten voor een vertaling in gewoon Nederlands.

engage: branding, merk
Wat trok [je|u] laatst bij een merk over de streep?
Een tip van een bekende, een review of een advertentie met een heel lange adem?
<Ik ben|We zijn> ook benieuwd hoeveel tijd er tussen zien en kopen zat.

story: teksten, werkplek
De kortste zin kost vaak de meeste tijd
Achter zes heldere woorden zit meestal een bladzijde vol doorgestreepte vondsten.
Als het eindelijk vanzelfsprekend klinkt, is het af.

soft_sell: positionering, strategie
In één zin uitleggen wat [je|u] doet?
Van binnenuit is dat verrassend lastig. <Ik kijk|We kijken> graag met een frisse blik mee naar waar het stokt.
De lange, rommelige versie is een prima begin.
`),
  },
  books: {
    name: 'Boeken en lezen',
    synonyms: [
      'boeken',
      'boek',
      'lezen',
      'boeken en lezen',
      'boekhandel',
      'boekwinkel',
      'boekenwinkel',
      'boekhandelaar',
      'boekverkoper',
      'boekverkoopster',
      'boekenblog',
      'boekblogger',
      'bookstagram',
      'booktok',
      'leesclub',
      'boekenclub',
      'bibliotheek',
      'literatuur',
      'antiquariaat',
    ],
    topics: [
      'boeken',
      'boekenkast',
      'roman',
      'thriller',
      'leesstapel',
      'leeshoek',
      'leesclub',
      'paperback',
      'poëzie',
      'omslag',
    ],
    hashtags: {
      large: ['boeken', 'lezen', 'bookstagram', 'booklover', 'dutchbookstagram'],
      medium: ['lezenisleuk', 'boekenwurm', 'boekenliefde', 'boekstagram', 'leesplezier'],
      small: ['leestijd', 'leesmoment', 'boekenliefhebber', 'lekkerlezen', 'boekenpraat'],
    },
    angles: parseAngles(`
teach: leesdip
Tegen een leesdip helpt een dun boek
Een novelle, korte verhalen of een oude favoriet: iets uitlezen brengt de vaart er weer in.
De dikke pil op het nachtkastje vat dat niet persoonlijk op.

teach: omslag, paperback, kiezen
Een boek proeven gaat het best in het midden
Aan het begin is het meest geschaafd. Een willekeurige bladzijde laat de echte toon van het boek horen.
Wie per ongeluk omslaat, weet genoeg.

teach: boekenkast, hardcover
Zo blijft de rug van een boek heel
Een boek [pak je|pakt u] bij het midden van de rug uit de kast. Van trekken aan de bovenrand scheurt de band.
Het liefst staan ze rechtop, niet te krap en uit de zon.

teach: leesclub, boekenclub
Een betere vraag voor de leesclub
Op welk moment veranderde ieders mening over een personage? Dat levert meer op dan een rondje sterren geven.
Neemt iedereen ook één aangestreepte passage mee, dan loopt het gesprek vanzelf.

teach: poëzie, gedichten
Gedichten willen hardop gelezen worden
De leestekens geven de pauzes aan. Niet elk regeleinde vraagt om een stop.
Eén keer voor de klank, één keer voor de betekenis. Alles begrijpen hoeft niet.

engage: roman, thriller, boeken
Nog één keer voor het eerst lezen
Van welk boek zou [je|u] elke wending willen vergeten, om er weer helemaal blanco in te gaan?
Graag zonder spoilers. Iemand hier heeft het nog tegoed.

engage: boekenlegger, paperback
Boekenlegger, kassabon of ezelsoor?
En dan zijn er nog de durfals die denken het paginanummer wel te onthouden.
Wat zit er nu in [jouw|uw] boek?

engage: leesstapel, boekenkast
Hoe hoog is [je|uw] stapel ongelezen boeken?
En heeft dat ooit voorkomen dat er nog eentje bij kwam?
Ook gezocht: de titel die al het langst ligt te wachten.

story: leeshoek, roman
De minuut na de laatste bladzijde
Het boek is dicht, de kamer is dezelfde, en toch [ben je|bent u] nog niet helemaal terug.
Meteen aan het volgende beginnen zou bijna onbeleefd zijn.

soft_sell: boekentip, leestip
Op zoek naar een volgend boek?
Wat was [je|uw] laatste favoriet, en waar [heb je|hebt u] nu zin in? <Ik geef|We geven> graag een tip.
Een boek dat halverwege strandde is ook een goede aanwijzing.
`),
  },
} satisfies Record<string, Niche>;
