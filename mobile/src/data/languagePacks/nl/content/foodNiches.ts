import type { Niche } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const foodNiches = {
  bakery: {
    name: 'Bakkerij',
    synonyms: [
      'bakkerij',
      'bakker',
      'bakster',
      'warme bakker',
      'bakken',
      'thuisbakker',
      'thuisbakkerij',
      'bakblog',
      'broodbakker',
      'banketbakker',
      'banketbakkerij',
      'patisserie',
      'patissier',
      'brood',
      'zuurdesem',
      'desembrood',
      'taarten',
      'gebak',
      'bakery',
    ],
    topics: [
      'brood',
      'desembrood',
      'croissants',
      'taart',
      'gebak',
      'koekjes',
      'deeg',
      'appeltaart',
      'krentenbollen',
      'kaneelbroodjes',
    ],
    hashtags: {
      large: ['bakkerij', 'bakken', 'bakker', 'versgebakken', 'baking'],
      medium: ['bakliefde', 'ambachtelijk', 'versuitdeoven', 'ovenvers', 'vandebakker'],
      small: ['bakkersvak', 'uitdebakkerij', 'baktips', 'bakplezier', 'metliefdegebakken'],
    },
    angles: parseAngles(`
teach: brood, desembrood, zuurdesem
Brood hoort niet in de koelkast
In de kou wordt het juist sneller oud. Op kamertemperatuur, met het snijvlak naar beneden, blijft het lekkerder.
Wat overblijft kan gesneden de vriezer in, en van daaruit zo de broodrooster in.

teach: croissants, croissant, ontbijt
Een tweede kans voor de croissant van gisteren
Na een minuut of vijf in een oven van 170 graden is hij weer krokant. Even laten afkoelen en klaar.
De magnetron is geen goed idee, want die maakt al die laagjes taai.

teach: taart, gebak
Zo krijgt elke taartpunt een strakke rand
Het geheim is een goed gekoelde taart en een warm mes: even in heet water, afdrogen en dan pas snijden.
Wie het mes steeds schoonveegt, ziet ook bij de laatste punt nog elk laagje.

teach: deeg, rijzen, gist
Deeg laat zelf weten wanneer het de oven in wil
Zachtjes indrukken met een vinger is genoeg. Veert het kuiltje langzaam terug, dan is het zover.
Springt het meteen terug, dan heeft het meer tijd nodig. Wat het recept ook zegt.

teach: koekjes, oven
Koekjes bakken buiten de oven nog even door
Ze mogen eruit als de rand stevig is en het midden nog zacht lijkt. De hete plaat doet de rest.
Daarna vijf minuten afblijven. Dat is meteen de moeilijkste stap.

engage: brood, korst
Wie krijgt bij [jou|u] thuis het kapje?
In het ene huis wordt erom gevochten, in het andere blijft het eenzaam achter in de zak.
En hoe heet het eigenlijk: kapje, kontje of korstje?

engage: tompouce, gebak
Hoe [eet jij|eet u] een tompouce?
Dakje eraf, op zijn kant of gewoon happen en er het beste van hopen?
Een nette methode is nog altijd niet gevonden, dus alle tips zijn welkom.

engage: appeltaart, taart, verjaardag
Welke taart smaakt naar vroeger?
Appeltaart, slagroomtaart of vlaai: er was er altijd één die op elke verjaardag op tafel kwam.
Welke was dat bij [jou|u], en wie zorgde ervoor?

story: deeg, oven
Deeg trekt zich niets aan van de klok
Op een warme dag heeft het haast, op een koude dag treuzelt het. Bakken is elke keer opnieuw goed kijken.
Daarom verveelt het moment dat de ovendeur opengaat nooit.

soft_sell: visite, feest, bestelling
Visite op komst en nog niets in huis?
<Ik denk|We denken> graag mee over wat er op tafel kan en hoeveel. De gelegenheid en het aantal gasten zijn genoeg.
Ook vragen over ingrediënten zijn welkom.
`),
  },
  cafe: {
    name: 'Koffiebar',
    synonyms: [
      'koffiebar',
      'koffie',
      'koffiezaak',
      'koffietent',
      'koffietentje',
      'koffiehuis',
      'koffiecafé',
      'espressobar',
      'barista',
      'koffiebranderij',
      'koffiebrander',
      'koffiekar',
      'lunchroom',
      'lunchcafé',
      'specialty coffee',
      'koffiewinkel',
    ],
    topics: [
      'koffie',
      'cappuccino',
      'espresso',
      'latte art',
      'ijskoffie',
      'koffiebonen',
      'thee',
      'ontbijt',
      'taart',
      'flat white',
    ],
    hashtags: {
      large: ['koffie', 'koffietijd', 'coffeetime', 'barista', 'coffeelover'],
      medium: ['koffiemomentje', 'koffiebar', 'koffiepauze', 'koffieliefhebber', 'kopjekoffie'],
      small: ['goedekoffie', 'koffieleut', 'koffietentje', 'tijdvoorkoffie', 'koffieliefde'],
    },
    angles: parseAngles(`
teach: cappuccino, flat white, latte
Cappuccino, flat white of latte?
Een cappuccino heeft het meeste schuim, een flat white smaakt het sterkst en een latte is het zachtst.
Het is allemaal espresso met melk. De verhouding maakt het verschil.

teach: koffiebonen, bonen
Koffiebonen staan het liefst in een donkere kast
Luchtdicht en droog houden ze hun smaak. In de koelkast nemen ze vocht en geurtjes op.
Malen gebeurt het best vlak voor het zetten.

teach: koffie, espresso, maling
Zuur of bitter? Vaak ligt het aan de maling
Smaakt de koffie zuur en dun, dan mag de maling fijner. Bij bitter en wrang mag hij juist grover.
Wie één ding tegelijk verandert, weet ook wat er hielp.

teach: latte art, melkschuim
Latte art begint in het melkkannetje
Goed schuim glanst als natte verf en heeft geen zichtbare bellen.
Alleen in het begin gaat er lucht bij. Daarna draait de melk rond tot een graad of zestig.

teach: ijskoffie, cold brew
IJskoffie die tot de laatste slok sterk blijft
Een restje koffie invriezen in een ijsblokjesvorm, en gewone ijsklontjes zijn niet meer nodig.
Als ze smelten, komt er alleen maar meer koffie bij.

engage: koffie, bestelling
Hetzelfde als altijd, graag
Wat staat er na die zin voor [je|u] op tafel?
Alle details zijn welkom, van de melk tot dat halve schepje suiker.

engage: raam, tafeltje
Aan het raam of in het rustige hoekje?
De ene plek is gemaakt om mensen te kijken, de andere om in een boek te verdwijnen. Waar [ga jij|gaat u] zitten?
Een snelle espresso aan de bar telt ook.

engage: ontbijt, thee, taart
Welk kopje is het lekkerste van de dag?
Het allereerste, dat van half elf met iets erbij of dat na het avondeten?
Theedrinkers hebben ook stemrecht.

story: koffie, bijpraten
Er begint veel met een kop koffie
Eerste dates, nieuwe banen en bijgelegde ruzies: vaak stonden er eerst gewoon twee kopjes op tafel.
Mooi om daar een klein aandeel in te hebben.

soft_sell: koffie, kaart
Zin in iets anders dan anders?
Hoe [drink jij je|drinkt u uw] koffie het liefst? Dan <raad ik|raden we> graag iets nieuws aan dat daarbij past.
Vaktaal is niet nodig. “Sterk maar niet bitter” zegt genoeg.
`),
  },
  restaurant: {
    name: 'Restaurant',
    synonyms: [
      'restaurant',
      'horeca',
      'horecaondernemer',
      'eetcafé',
      'eetcafe',
      'eethuis',
      'bistro',
      'brasserie',
      'pizzeria',
      'trattoria',
      'kokkin',
      'chef',
      'chef-kok',
      'chefkok',
      'restauranthouder',
      'fine dining',
      'grand café',
      'tapasbar',
    ],
    topics: [
      'diner',
      'lunch',
      'dessert',
      'menukaart',
      'pasta',
      'pizza',
      'voorgerecht',
      'salade',
      'keuken',
      'terras',
    ],
    hashtags: {
      large: ['restaurant', 'horeca', 'lekkereten', 'uiteten', 'culinair'],
      medium: ['dineren', 'gastvrijheid', 'restauranttip', 'gastronomie', 'tafelen'],
      small: [
        'gezelliguiteten',
        'uitdekeuken',
        'lekkertafelen',
        'samenaantafel',
        'culinairgenieten',
      ],
    },
    angles: parseAngles(`
teach: smaak, citroen, soep
Waarom smaakt het in een restaurant zo fris?
Vaak komt het door een beetje zuur op het eind. Wat citroensap of azijn maakt een heel gerecht wakker.
Ook thuis het proberen waard, nog voordat er extra zout bij gaat.

teach: borden
Warme borden zijn die ene minuut waard
Op een koud bord is het eten al afgekoeld voordat iedereen zit. Even heet afspoelen en afdrogen is genoeg.
Voor salade en ijs geldt het omgekeerde: dan mag het bord eerst de koelkast in.

teach: keuken, voorbereiding
Deze koksgewoonte werkt thuis net zo goed
Mise en place betekent dat alles gesneden, afgewogen en binnen handbereik is voordat het vuur aangaat.
Zo brandt er niets aan terwijl [je|u] de knoflook zoekt.

teach: saus, boter
Een saus krijgt zijn glans in de laatste minuut
De pan gaat van het vuur en dan gaat er ijskoude boter door, klontje voor klontje.
Daarna mag de saus niet meer koken, anders schift hij.

teach: groep, reservering, tafel
Met een groep uit eten?
Wie aantallen en dieetwensen vooraf doorgeeft, maakt de avond voor iedereen relaxter.
Een vaste eindtijd is ook handig om te melden. Dan kan de keuken het tempo erop afstemmen.

engage: menukaart, diner
[Lees jij|Leest u] de menukaart thuis al?
De een weet het sinds dinsdag. De ander raakt in paniek en bestelt hetzelfde als de buren.
Bij welke groep [hoor jij|hoort u]?

engage: voorgerecht, dessert
Voorgerecht of toetje?
Er is nog plek voor precies één extra gang. Welke wordt het?
“Alleen een extra lepeltje” telt als toetje.

engage: gerecht, lunch, diner
Aan welk gerecht [denk je|denkt u] nog steeds?
Meestal is er één bord dat jaren later nog tot de laatste kruimel te beschrijven is.
Wat lag erop, en wie zat er mee aan tafel?

story: keuken, team
De stilte vlak voor de eerste gasten
Alles staat klaar, de pannen wachten en heel even zegt niemand iets.
Dan komt de eerste bon en zet de hele keuken zich in beweging.

soft_sell: tafel, reservering
Weer eens met z'n allen aan tafel?
Met een datum en het aantal personen <kijk ik|kijken we> graag wat er mogelijk is.
Een gewone doordeweekse dag is reden genoeg.
`),
  },
  cooking: {
    name: 'Koken en recepten',
    synonyms: [
      'koken',
      'recepten',
      'koken en recepten',
      'foodblog',
      'foodblogger',
      'food',
      'foodie',
      'hobbykok',
      'thuiskok',
      'kookblog',
      'kookworkshops',
      'kookstudio',
      'kookles',
      'meal prep',
      'receptontwikkelaar',
      'gezinsrecepten',
    ],
    topics: [
      'pasta',
      'soep',
      'salade',
      'groenten',
      'curry',
      'ovenschotel',
      'stamppot',
      'kruiden',
      'avondeten',
      'ingrediënten',
    ],
    hashtags: {
      large: ['koken', 'recepten', 'lekkereten', 'recept', 'homecooking'],
      medium: ['lekkerkoken', 'kokenisleuk', 'zelfkoken', 'thuiskoken', 'watetenwevandaag'],
      small: ['kookinspiratie', 'kooktips', 'uitmijnkeuken', 'kookplezier', 'versgekookt'],
    },
    angles: parseAngles(`
teach: pasta, saus, spaghetti
Ho, dat pastawater is nog nodig
Een kopje kookwater doet wonderen. Door het zetmeel blijft de saus veel beter aan de pasta hangen.
Scheutje voor scheutje erbij en omscheppen tot alles glanst.

teach: groenten, oven
Groenten uit de oven hebben ruimte nodig
Op een volle plaat gaan ze stomen. Droog, met wat olie en los van elkaar krijgen ze bruine randjes.
Dat is het afwassen van een tweede bakplaat wel waard.

teach: kruiden, basilicum
Wanneer gaan de kruiden de pan in?
Rozemarijn, tijm en laurier mogen meekoken. Basilicum, dille en bieslook gaan er pas op het laatst bij.
De vuistregel: hoe zachter het blad, hoe later.

teach: specerijen, curry
Specerijen moeten even wakker worden
Een halve minuut in warme olie, voordat er vocht bij gaat, haalt er veel meer smaak uit.
Zodra het geurt, is het goed. Veel langer en gemalen specerijen worden bitter.

teach: puree, stamppot, aardappels
Luchtige puree begint na het afgieten
De aardappels eerst droog laten stomen en dan pas stampen, met warme melk en boter.
De staafmixer blijft in de la, want die maakt er behanglijm van.

engage: avondeten, tosti
Wat eten we als niemand zin heeft om te koken?
Elk huis heeft een gerecht van tien minuten dat al heel wat avonden heeft gered. Wat is het bij [jou|u]?
Een tosti telt gewoon mee.

engage: knoflook, recept
Het recept zegt één teentje knoflook
Hoeveel gaan er bij [jou|u] echt in?
Wie gestopt is met tellen, mag dat hier gerust toegeven.

engage: restjes, soep, stoofpot
Wat is de volgende dag nog lekkerder?
Erwtensoep heeft sterke papieren, stoofvlees ook. Waarvan [maak jij|maakt u] expres te veel?
Als er tenminste echt iets overblijft.

story: recept, kookboek
De beste recepten zitten onder de vlekken
Een bespetterde bladzijde met krabbels in de kantlijn is de hoogste eer voor een gerecht.
Het betekent dat iemand vroeg wanneer het weer op tafel komt.

soft_sell: ingrediënten, koelkast
Een ingrediënt over en geen plan?
<Ik hoor|We horen> graag wat er nog in [je|uw] koelkast ligt. Daar valt vast een maaltijd van te bedenken.
Halve potjes zijn extra welkom.
`),
  },
} satisfies Record<string, Niche>;
