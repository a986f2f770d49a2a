import type { Niche } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const homeNiches = {
  interior: {
    name: 'Interieur',
    synonyms: [
      'interieur',
      'interieurontwerp',
      'interieurontwerper',
      'interieurontwerpster',
      'interieurstylist',
      'interieurstyliste',
      'interieurstyling',
      'interieuradvies',
      'interieuradviseur',
      'interieurarchitect',
      'binnenhuisarchitect',
      'interior design',
      'wonen',
      'woonwinkel',
      'woonaccessoires',
      'woondecoratie',
      'verkoopstyling',
      'meubelzaak',
    ],
    topics: [
      'woonkamer',
      'slaapkamer',
      'keuken',
      'verlichting',
      'bank',
      'vloerkleed',
      'kast',
      'gordijnen',
      'muurkleur',
      'moodboard',
    ],
    hashtags: {
      large: ['interieur', 'wonen', 'interieurinspiratie', 'wooninspiratie', 'interieurstyling'],
      medium: [
        'binnenkijken',
        'interieuradvies',
        'interieurontwerp',
        'sfeervolwonen',
        'stijlvolwonen',
      ],
      small: ['interieurtips', 'woonideeën', 'thuisgevoel', 'interieurliefde', 'woontips'],
    },
    angles: parseAngles(`
teach: verlichting, lampen, woonkamer
Het grote licht heeft vanavond vrij
Een paar lampen op verschillende hoogtes maken een kamer gezelliger dan één felle aan het plafond.
Rond de 2700 kelvin is het licht lekker warm. De eerste lamp gaat naar de donkerste hoek.

teach: vloerkleed, bank, woonkamer
Een klein vloerkleed maakt de kamer kleiner
In elk geval de voorpoten van de bank en de stoelen horen erop te passen.
Met schilderstape op de vloer [zie je|ziet u] vooraf of de maat klopt.

teach: gordijnen, raam, slaapkamer
Gordijnen hangen het mooist hoog en breed
De rail komt vlak onder het plafond en loopt aan beide kanten door tot voorbij het kozijn.
Het raam lijkt groter, en open gordijnen nemen geen daglicht meer weg.

teach: muurkleur, verf, moodboard
Een muurkleur mag eerst komen proefwonen
Een groot geverfd stuk karton dat door de kamer verhuist, zegt overdag en 's avonds meer dan een staaltje.
Dezelfde tint kan op de muur ertegenover heel anders uitvallen.

teach: kast, styling, accessoires
Ook een open kast heeft lucht nodig
Oneven groepjes, verschillende hoogtes en wat lege ruimte ertussen brengen rust.
Tot slot een stap achteruit en één ding weer weghalen. Dat helpt bijna altijd.

engage: bank, keuken
Wat is thuis [je|uw] fijnste plekje?
Die ene hoek van de bank misschien, of de keukenstoel waar de ochtendzon op valt?
En wie pikt die plek steeds in?

engage: verbouwing, metamorfose
Morgenochtend is één kamer als nieuw
Zonder stof, zonder rekening en zonder bouwpakket. Welke [kies je|kiest u]?
En wat gaat er als eerste uit?

engage: muurkleur, kleuren
Rustige tinten of kleur op de muur?
De een komt tot rust in wit en zand. De ander is pas thuis als er iets donkergroen is geverfd.
Hoe zit dat bij [jou|u], en is de rest van het huis het daarmee eens?

story: thuis, woonkamer
Een kamer is pas af als er geleefd wordt
Het open boek, de plaid over de stoel en de mok op tafel staan op geen enkele plattegrond.
Een goed interieur laat daar ruimte voor.

soft_sell: advies, indeling
Is er een kamer die maar niet wil kloppen?
Als <ik weet|we weten> hoe [je|u] de ruimte gebruikt en wat er stoort, <denk ik|denken we> graag mee over de eerste stap.
Een foto helpt. Opruimen hoeft niet.
`),
  },
  plants: {
    name: 'Planten en tuin',
    synonyms: [
      'planten',
      'kamerplanten',
      'plantenwinkel',
      'plantenshop',
      'plantenverzorging',
      'planten en tuin',
      'tuin',
      'tuinieren',
      'tuinier',
      'tuinman',
      'tuinvrouw',
      'tuincentrum',
      'tuinblog',
      'kwekerij',
      'plantenkwekerij',
      'stekjes',
      'urban jungle',
      'vetplanten',
    ],
    topics: [
      'kamerplanten',
      'monstera',
      'stekjes',
      'vetplanten',
      'verpotten',
      'tuin',
      'balkon',
      'zaailingen',
      'bloemen',
      'blad',
    ],
    hashtags: {
      large: ['planten', 'plantlover', 'groen', 'groenevingers', 'plantlife'],
      medium: ['plantenliefde', 'plantenliefhebber', 'plantjes', 'plantenverzorging', 'plantengek'],
      small: ['plantentips', 'plantenwereld', 'levenmetplanten', 'groengeluk', 'meergroen'],
    },
    angles: parseAngles(`
teach: water geven, potgrond, kamerplanten
Eerst voelen, dan water geven
Is de aarde een paar centimeter diep nog vochtig, dan kunnen de meeste potplanten prima wachten.
Optillen helpt ook: een dorstige pot is verrassend licht.

teach: verpotten, pot, wortels
Bij verpotten is één maat groter genoeg
Een veel te grote pot houdt meer natte aarde vast dan de wortels aankunnen.
Een paar centimeter breder is prima. Een gat in de bodem hoort er altijd bij.

teach: stekjes, stekken, monstera
Zonder knoop geen stekje
Bij een monstera of scindapsus komt nieuwe groei uit het bobbeltje waar het blad aan de stengel zit.
Net daaronder knippen dus. De knoop gaat in het water, het blad blijft erboven.

teach: blad, ongedierte
Onder het blad kijken loont
Daar zitten veel beestjes het eerst. Fijne webjes, lichte stipjes en plakkerige plekken verraden ze.
Nieuwe planten staan daarom het best twee weken apart.

teach: balkon, zaailingen, vetplanten, tuin
Ook planten kunnen verbranden
Gaan ze naar buiten of naar een zonnig raam, dan hebben ze een week of twee nodig om te wennen.
Eerst schaduw, daarna zachte ochtendzon.

engage: basilicum, kamerplanten
Welke plant wil het bij [jou|u] maar niet doen?
Er is er altijd één, hoe goed de zorg ook is. De basilicum uit de supermarkt wordt opvallend vaak genoemd.
De hoeveelste poging loopt er nu?

engage: verzameling
Tijd voor een eerlijke plantentelling
Hoeveel staan er bij [jou|u], en bij hoeveel zou het eigenlijk ophouden?
Stekjes in een glas water tellen mee.

engage: kamerplanten, tuin
Hoe oud is [je|uw] oudste plant?
Sommige zijn al vijf keer meeverhuisd. Andere stonden nog bij oma op de vensterbank.
Zulke verhalen <lees ik|lezen we> graag.

story: blad, groei
Een nieuw blad blijft groot nieuws
Wekenlang lijkt er niets te gebeuren. En op een ochtend zit daar opeens een piepklein groen puntje.
Planten doen hun belangrijkste werk nu eenmaal als niemand kijkt.

soft_sell: standplaats, advies
Eerst de plek, dan de plant
Hoeveel licht is er, en hoe vaak [denk je|denkt u] aan water geven? <Ik zoek|We zoeken> er graag een passende plant bij.
“Bijna nooit” is ook een bruikbaar antwoord.
`),
  },
  pets: {
    name: 'Huisdieren',
    synonyms: [
      'huisdieren',
      'huisdier',
      'hond',
      'honden',
      'kat',
      'katten',
      'hondenschool',
      'hondentrainer',
      'hondentrainster',
      'hondentraining',
      'trimsalon',
      'hondentrimmer',
      'hondentrimster',
      'hondenuitlaatservice',
      'uitlaatservice',
      'dierenoppas',
      'kattenoppas',
      'dierenpension',
      'dierenwinkel',
      'dierenspeciaalzaak',
    ],
    topics: [
      'hond',
      'kat',
      'puppy',
      'kitten',
      'wandeling',
      'snoepjes',
      'speelgoed',
      'dutje',
      'vachtverzorging',
      'training',
    ],
    hashtags: {
      large: ['huisdieren', 'dieren', 'dierenwereld', 'huisdier', 'petlovers'],
      medium: ['dierenliefde', 'dierenvriend', 'viervoeter', 'dierenliefhebber', 'viervoeters'],
      small: ['levenmetdieren', 'dierenleven', 'huisdierenliefde', 'blijebaasjes', 'trouwemaatjes'],
    },
    angles: parseAngles(`
teach: training, snoepjes, puppy
Bij belonen telt elke seconde
Komt de beloning meteen, dan snapt [je|uw] dier ook waar die voor was.
Een kort woordje als “yes”, altijd gevolgd door iets lekkers, markeert precies het goede moment.

teach: speelgoed, spelen
Zo wordt oud speelgoed weer spannend
De helft opbergen en elke week wisselen. Wat even weg was, is opeens groot nieuws.
Alleen de lievelingsknuffel blijft waar hij is.

teach: hond, kat, lichaamstaal
Het dier zet de eerste stap
Bij een onbekende hond of kat werkt dit het best: een beetje opzij draaien en wachten tot die zelf komt.
Dan kort aaien en even stoppen. Wie meer wil, schuift vanzelf dichterbij.

teach: vachtverzorging, borstelen, kitten
Wennen aan de borstel gaat in kleine stapjes
Een paar zachte halen, iets lekkers en stoppen terwijl het nog goed gaat.
Met wat geduld wordt de borstel vanzelf goed nieuws.

teach: brokjes, snuffelen, hersenwerk
Vandaag wordt het eten een speurtocht
Een deel van de gewone brokjes door de kamer verstoppen, en die neus heeft er flink werk aan.
Eerst goed in het zicht, later mag het moeilijker.

engage: naam, bijnaam
Hoe heet [je|uw] huisdier nou echt?
Er is de officiële naam, en er is wat daar in de loop der jaren van is geworden.
Graag allebei, met de tussenstappen erbij.

engage: hond, kat
Als [je|uw] huisdier één appje kon sturen
Wat zou erin staan, en hoeveel daarvan zou over eten gaan?
Typefouten zijn met pootjes toegestaan.

engage: bank, dutje, puppy
Welke huisregel sneuvelde als eerste?
“Niet op de bank” haalt zelden het einde van de week. Kort daarna volgt meestal “nooit op bed”.
Wie gaf er bij [jou|u] thuis het eerst toe?

story: thuis, hond, kat
De sleutel zit nog niet in het slot
En achter de deur wacht al iemand voor wie deze thuiskomst het hoogtepunt van de dag is.
Al zat de kat natuurlijk puur toevallig in de gang.

soft_sell: advies, verzorging
Elk dier heeft een eigen gebruiksaanwijzing
<Ik hoor|We horen> graag wat er in die van [jouw|uw] dier staat en waar [je|u] wel wat hulp bij kunt gebruiken.
Foto's zijn nooit verplicht en altijd welkom.
`),
  },
  parenting: {
    name: 'Ouderschap',
    synonyms: [
      'ouderschap',
      'opvoeding',
      'opvoeden',
      'gezin',
      'gezinsleven',
      'ouders',
      'moederschap',
      'vaderschap',
      'mama',
      'papa',
      'mamablog',
      'mamablogger',
      'papablog',
      'papablogger',
      'momfluencer',
      'opvoedcoach',
      'oudercoach',
      'gezinscoach',
    ],
    topics: [
      'spelen',
      'bedtijd',
      'gezin',
      'peuter',
      'baby',
      'speelgoed',
      'knutselen',
      'ochtendspits',
      'speeltuin',
      'voorlezen',
    ],
    hashtags: {
      large: ['ouderschap', 'kinderen', 'gezin', 'opvoeden', 'familylife'],
      medium: ['gezinsleven', 'opvoeding', 'ouderzijn', 'ouders', 'opgroeien'],
      small: [
        'levenmetkinderen',
        'eerlijkouderschap',
        'gezinsmomenten',
        'oudersonderelkaar',
        'gezinstijd',
      ],
    },
    angles: parseAngles(`
teach: peuter, kiezen
De rode of de blauwe beker?
Een kleine keuze geeft een kind inspraak, zonder dat meteen het hele plan ter discussie staat.
Twee opties zijn genoeg, zolang [je|u] ze allebei prima vindt.

teach: speeltuin, overgangen
Met minder tranen weg uit de speeltuin
“Nog vijf minuten” zegt een jong kind weinig. “Nog twee keer van de glijbaan” kan het zelf tellen.
Het helpt ook om te vertellen wat er daarna komt.

teach: peuter, luisteren
Zeggen wat wél de bedoeling is
“Voeten op de grond” is voor een klein kind makkelijker te volgen dan “niet klimmen”.
Het komt het best aan van dichtbij, op ooghoogte en in weinig woorden.

teach: ochtendspits, routine
Plaatjes nemen de ochtendspits over
Aankleden, eten, poetsen, schoenen: elke stap krijgt een tekening, opgehangen op kinderhoogte.
Dan is vragen wat er nu komt vaak genoeg, in plaats van alles vijf keer te zeggen.

teach: speelgoed, spelen
Minder speelgoed, meer spelen
Een deel gaat een paar weken naar zolder en wordt daarna onthaald als nieuw.
Er ligt in het donker ook minder om op te stappen.

engage: uitspraken, peuter
Welk kinderwoord is in het gezin gebleven?
De kinderen zeggen het allang goed, maar de volwassenen eten nog steeds “pasketti”.
Welk woord is het bij [jou|u] thuis? Graag met vertaling.

engage: bedtijd, slapen
De beste smoes om niet te hoeven slapen?
Plotselinge dorst is een klassieker. De dringende vraag hoe vissen eigenlijk slapen ook.
Wat is er bij [jou|u] al van boven naar beneden geroepen?

engage: voorlezen, prentenboek
Welk prentenboek [ken je|kent u] uit het hoofd?
Dat ene, waarbij elke overgeslagen bladzijde direct wordt opgemerkt.
Staat het nog in de kast, of is het op raadselachtige wijze zoekgeraakt?

story: gezin, uitje
De grote momenten kondigen zich zelden aan
Er is een heel dagje uit gepland, en achteraf gaat het alleen over de tak op de parkeerplaats.
Eigenlijk best geruststellend. Erbij zijn was al genoeg.

soft_sell: routine, opvoeden
Wat is thuis nu het lastigste moment van de dag?
Of het nu de ochtend is, het avondeten of bedtijd: <ik luister|we luisteren> graag en <denk|denken> mee.
Een opgeheven vingertje komt er niet aan te pas.
`),
  },
} satisfies Record<string, Niche>;
