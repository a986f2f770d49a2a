import type { NicheContent } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';
import { splitList } from '../../splitList';

export const niches: NicheContent['niches'] = {
  bakery: {
    name: 'Bakkerij',
    synonyms: splitList(`
bakkerij, bakker, bakster, warme bakker, bakken, thuisbakker, thuisbakkerij, bakblog, broodbakker,
banketbakker, banketbakkerij, patisserie, patissier, brood, zuurdesem, desembrood, taarten, gebak,
bakery`),
    topics: splitList(`
brood, desembrood, croissants, taart, gebak, koekjes, deeg, appeltaart, krentenbollen,
kaneelbroodjes`),
    hashtags: {
      large: ['bakkerij', 'bakken', 'bakker', 'ambachtelijk', 'bakkersvak'],
      medium: ['bakliefde', 'bakkersleven', 'bakkenisleuk', 'ambacht', 'vandebakker'],
      small: [
        'bakkersambacht',
        'uitdebakkerij',
        'passievoorbakken',
        'bakplezier',
        'liefdevoorbakken',
      ],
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
    synonyms: splitList(`
koffiebar, koffie, koffiezaak, koffietent, koffietentje, koffiehuis, koffiecafé, espressobar,
barista, koffiebranderij, koffiebrander, koffiekar, lunchroom, lunchcafé, specialty coffee,
koffiewinkel`),
    topics: splitList(`
koffie, cappuccino, espresso, latte art, ijskoffie, koffiebonen, thee, ontbijt, taart, flat white`),
    hashtags: {
      large: ['koffie', 'koffiezaak', 'koffiebar', 'barista', 'horeca'],
      medium: ['koffiemomentje', 'koffietijd', 'koffiepauze', 'koffieliefhebber', 'kopjekoffie'],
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
    synonyms: splitList(`
restaurant, horeca, horecaondernemer, eetcafé, eetcafe, eethuis, bistro, brasserie, pizzeria,
trattoria, kokkin, chef, chef-kok, chefkok, restauranthouder, fine dining, grand café, tapasbar`),
    topics: splitList(`
diner, lunch, dessert, menukaart, pasta, pizza, voorgerecht, salade, keuken, terras`),
    hashtags: {
      large: ['restaurant', 'horeca', 'gastvrijheid', 'uiteten', 'culinair'],
      medium: ['etenendrinken', 'lekkereten', 'horecaleven', 'gastronomie', 'tafelen'],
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
    synonyms: splitList(`
koken, recepten, koken en recepten, foodblog, foodblogger, food, foodie, hobbykok, thuiskok,
kookblog, kookworkshops, kookstudio, kookles, meal prep, receptontwikkelaar, gezinsrecepten`),
    topics: splitList(`
pasta, soep, salade, groenten, curry, ovenschotel, stamppot, kruiden, avondeten, ingrediënten`),
    hashtags: {
      large: ['koken', 'keuken', 'eten', 'indekeuken', 'thuiskok'],
      medium: ['lekkerkoken', 'kokenisleuk', 'zelfkoken', 'thuiskoken', 'hobbykok'],
      small: ['kookliefde', 'achterhetfornuis', 'uitmijnkeuken', 'kookplezier', 'passievoorkoken'],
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
  fitness: {
    name: 'Fitness',
    synonyms: splitList(`
fitness, sportschool, gym, fitnesscentrum, personal trainer, personal training, fitnesscoach,
fitnessinstructeur, fitnessinstructrice, fitnesstrainer, krachttraining, krachtsport, crossfit,
bootcamp, workout, bodybuilding, calisthenics, sporten`),
    topics: splitList(`
training, krachttraining, squats, dumbbells, warming-up, conditie, kettlebell, stretchen, rustdag,
push-ups`),
    hashtags: {
      large: ['sporten', 'sport', 'training', 'fitdutchies', 'fitfamnl'],
      medium: ['bewegen', 'fitworden', 'fitblijven', 'sterkerworden', 'sportenisleuk'],
      small: ['sportleven', 'lekkersporten', 'blijvenbewegen', 'sportroutine', 'fitensterk'],
    },
    angles: parseAngles(`
teach: krachttraining, dumbbells, gewichten
Vooruitgang kan ook zonder extra gewicht
Eén herhaling meer, langzamer zakken of een grotere beweging telt net zo goed.
Wie er één kiest en de rest gelijk houdt, ziet het verschil het snelst.

teach: warming-up, training
Een goede warming-up lijkt op de training zelf
Na een paar minuten rustig bewegen volgen lichte setjes van de eerste oefening.
Zo zit de techniek er al in voordat het zwaar wordt.

teach: push-ups, opdrukken
De eerste push-up begint tegen de muur
Hoe hoger [je|uw] handen, hoe lichter de oefening. Het lichaam blijft daarbij één rechte lijn.
Gaat dat netjes, dan volgt een stevige bank en uiteindelijk de vloer.

teach: squats, benen, techniek
Een stabiele squat begint bij de voeten
Hiel en voorvoet blijven op de grond, en de knieën wijzen dezelfde kant op als de tenen.
De beste stand verschilt per persoon. Die [vind je|vindt u] het makkelijkst zonder gewicht.

teach: conditie, hardlopen, cardio
Hoe rustig is een rustig tempo?
Zo rustig dat [je|u] in hele zinnen kunt praten. Lukken alleen losse woorden, dan gaat het te hard.
In het begin voelt dat bijna te langzaam. Dat is precies de bedoeling.

engage: oefening, burpees
Welke oefening mag worden afgeschaft?
[Je|U] krijgt één veto, zonder uitleg. De burpees worden al zenuwachtig.
En welke mag juist elke dag op het schema?

engage: training, ochtend
Vroeg sporten of liever 's avonds?
De een wil klaar zijn voordat de smoesjes wakker worden. De ander schudt zo de dag van zich af.
Wanneer gaat het bij [jou|u] het lekkerst?

engage: playlist, muziek
Laatste set, vrije muziekkeuze
Welk nummer haalt er bij [jou|u] altijd nog twee herhalingen uit?
De foute werken vaak het best.

story: training, vooruitgang
De meeste goede trainingen zijn heel gewoon
Geen record, geen applaus. Alleen iemand die bijna op de bank bleef zitten en toch ging.
Na genoeg van die dagen is het zware gewicht van toen opeens de warming-up.

soft_sell: beginnen, doelen
Beginnen met trainen, maar hoe?
<Ik hoor|We horen> graag wat [je|uw] doel is en hoeveel tijd er echt is. Daar rolt vanzelf een eerste stap uit.
Niemand hoeft eerst fit te worden om iets te vragen.
`),
  },
  yoga: {
    name: 'Yoga',
    synonyms: splitList(`
yoga, yogadocent, yogadocente, yogaleraar, yogalerares, yogajuf, yogastudio, yogaschool, yogales,
yogalessen, yogi, vinyasa, hatha yoga, yin yoga, ashtanga, yoga retreat, online yoga`),
    topics: splitList(`
yogamat, ochtendroutine, ademhaling, meditatie, balans, zonnegroet, savasana, stretchen,
yogablokken, ontspanning`),
    hashtags: {
      large: ['yoga', 'yogalife', 'yogi', 'yoganederland', 'mindfulness'],
      medium: ['yogaleven', 'yogales', 'ontspanning', 'yogavooriedereen', 'yogatijd'],
      small: ['opdemat', 'yogamoment', 'tijdvooryoga', 'bewustbewegen', 'yogaliefde'],
    },
    angles: parseAngles(`
teach: neerwaartse hond, houding
In de neerwaartse hond mogen de knieën buigen
Een lange rug is belangrijker dan gestrekte benen. De handen duwen, de heupen gaan omhoog en naar achteren.
Of [je|uw] hielen ooit de mat raken, maakt niets uit.

teach: yogablokken, driehoek
Blokken halen de vloer dichterbij
Met een blok onder [je|uw] hand krijgt de borst in de driehoek veel meer ruimte om open te draaien.
Elk blok heeft drie hoogtes. De hoogste is een prima begin.

teach: balans, boomhouding
Wiebelt de boom? De ogen helpen mee
Een vast punt om naar te kijken geeft al rust voordat [je|uw] voet van de grond komt.
Een hand tegen de muur mag ook. Wiebelen hoort bij het oefenen.

teach: ademhaling, adem, stretchen
De adem merkt het als eerste
Stokt hij in een houding, dan [ga je|gaat u] een stukje terug tot hij weer rustig stroomt.
Precies die versie is vandaag de goede.

teach: meditatie, deken
Iets hoger zitten maakt stilzitten makkelijker
Op de rand van een gevouwen deken komen de heupen boven de knieën, en kost rechtop zitten minder moeite.
Zo blijft er meer aandacht over voor de adem.

engage: houding, yogales
Op welke houding [hoop je|hoopt u] stiekem elke les?
En bij welke is er opeens heel dringend een slokje water nodig?
Savasana is op de eerste vraag een volkomen geldig antwoord.

engage: zonnegroet, ochtendroutine, yogamat
Zonnegroet in de ochtend of rust in de avond?
Dezelfde mat voelt op elk uur van de dag anders. Wanneer [rol jij|rolt u] hem het liefst uit?
Vijf minuten in pyjama telt ook.

engage: savasana, ontspanning
Waar gaan [je|uw] gedachten heen in savasana?
Naar volmaakte stilte, het boodschappenlijstje of meteen naar het avondeten?
Wie meestal in slaap valt, mag dat ook gewoon zeggen.

story: yogamat, oefenen
Dezelfde houding is nooit twee keer hetzelfde
Wat gisteren vanzelf ging, kan vandaag ver weg zijn. Dat opmerken is al een groot deel van yoga.
De mat vindt het allebei best.

soft_sell: beginners, yogales
Voor yoga hoeft niemand lenig te zijn
Nieuwsgierig, maar nog aan het twijfelen? <Ik denk|We denken> graag mee over een begin dat bij [je|u] past.
Juist de allereerste vragen zijn welkom.
`),
  },
  beauty: {
    name: 'Huidverzorging en make-up',
    synonyms: splitList(`
beauty, schoonheidssalon, schoonheidsspecialist, schoonheidsspecialiste, schoonheidsinstituut,
beautysalon, huidverzorging, gezichtsverzorging, skincare, cosmetica, make-up, makeup,
make-up artist, visagist, visagiste, visagie, beautyblog, huidverzorging en make-up`),
    topics: splitList(`
huidverzorging, make-up, gezichtsbehandeling, serum, lippenstift, foundation, kwasten, reiniging,
masker, mascara`),
    hashtags: {
      large: [
        'verzorging',
        'schoonheid',
        'uiterlijkeverzorging',
        'beautynederland',
        'beautybranche',
      ],
      medium: ['zelfzorg', 'cosmetica', 'verzorgd', 'beautyliefhebber', 'tijdvoorjezelf'],
      small: ['beautymomentje', 'goedverzorgd', 'beautyvak', 'verzorgingsritueel', 'beautywereld'],
    },
    angles: parseAngles(`
teach: huidverzorging, serum, zonnebrand
Wat gaat er als eerste op de huid?
De volgorde is van dun naar dik: eerst serum, dan crème en overdag als laatste zonbescherming.
Als elke laag even mag intrekken, gaat make-up daarna ook minder snel rollen.

teach: foundation, make-up
Foundation [test je|test u] op de kaaklijn
Een hand heeft zelden dezelfde tint als het gezicht. Op de kaak laat daglicht zien wat echt past.
Tien minuten wachten loont, want sommige formules drogen donkerder op.

teach: kwasten, make-up
Kwasten drogen het best liggend
Staan ze nat rechtop, dan loopt er water in de steel en laat de lijm los.
Dus zacht wassen, in vorm strijken en met de haren over een rand leggen.

teach: huidverzorging, producten, reiniging
Eén nieuw product tegelijk
Wie alles in één keer vervangt, komt er nooit achter wat de huid fijn vond en wat niet.
Eerst op een klein stukje proberen en dan een paar weken volhouden zegt veel meer.

teach: lippenstift, lippen
In dunne laagjes blijft lippenstift langer zitten
Aanbrengen, deppen met een tissue en nog een keer aanbrengen. Lippotlood eronder geeft extra grip.
Zo vervaagt de kleur ook gelijkmatiger.

engage: producten, mascara
Er mag maar één product blijven
De rest verdwijnt vannacht uit de badkamer. Wat [red jij|redt u]?
De lippenbalsem heeft er alle vertrouwen in.

engage: trend
Welke beautytrend mag nooit meer terugkomen?
Flinterdunne wenkbrauwen, concealer op de lippen of lichtblauwe oogschaduw tot helemaal bovenaan?
Het bewijs ligt vast nog ergens in een fotoalbum.

engage: routine, masker, reiniging
Hoe lang duurt [je|uw] avondroutine nou echt?
Een heel ritueel met haarband en muziek, of veertig seconden en naar bed?
Doordeweeks en weekend mogen apart worden opgegeven.

story: spiegel, routine, gezichtsbehandeling
Een paar minuten die van niemand anders zijn
Voor veel mensen is de tijd voor de spiegel het enige rustige moment van de dag.
Een goede reden om niet te haasten, ook al is het maar één potje.

soft_sell: advies, producten
Zoveel potjes, zoveel beloftes
Wat [gebruik je|gebruikt u] nu, en wat mag er anders? <Ik help|We helpen> graag met kiezen.
Het antwoord is vaak eenvoudiger dan gedacht.
`),
  },
  hair: {
    name: 'Kapsalon',
    synonyms: splitList(`
kapper, kapster, kapsalon, kapperszaak, haar, haarsalon, haarstudio, haarstylist, haarstyliste,
hairstylist, hairstyliste, thuiskapper, thuiskapster, krullenkapper, haarverzorging, kapsels,
kleurspecialist, balayage`),
    topics: splitList(`
kapsel, balayage, krullen, highlights, haarkleur, bob, vlechten, opsteekkapsel, pony, haarverzorging`),
    hashtags: {
      large: ['kapper', 'haar', 'kapsalon', 'hairstylist', 'kappersvak'],
      medium: ['haarverzorging', 'kapsel', 'kapsels', 'mooihaar', 'kappers'],
      small: ['bijdekapper', 'haarliefde', 'kappersleven', 'passievoorhaar', 'haarmode'],
    },
    angles: parseAngles(`
teach: shampoo, conditioner, haarverzorging
Shampoo op de aanzet, conditioner in de punten
Vet zit vooral bij de hoofdhuid. De punten zijn juist het oudste en droogste deel van het haar.
Eerst wat water uitknijpen helpt, anders glijdt de conditioner er zo weer af.

teach: föhnen, styling
Die koude knop op de föhn zit er niet voor niets
Warmte vormt het haar en afkoelen zet die vorm vast. Elke lok krijgt dus nog even koude lucht op de borstel.
Van aanzet naar punt blazen geeft bovendien meer glans.

teach: krullen, slag, pluis
Krullen willen met rust gelaten worden
Product in nat haar kneden en er dan afblijven tot alles helemaal droog is. Dat scheelt veel pluis.
Voelen ze daarna hard aan, dan maakt zachtjes knijpen ze weer soepel.

teach: kapsel, knippen, bob
Een foto zegt meer dan “alleen de puntjes”
Voorbeelden met hetzelfde haartype helpen het meest, plus één foto van wat het echt niet moet worden.
Ook goed om te noemen: hoeveel tijd er 's ochtends is. Een kapsel moet op een drukke dag werken.

teach: borstelen, klitten, lang haar
Borstelen gaat van onder naar boven
Wie bij de aanzet begint, duwt kleine klitten samen tot één grote. De punten gaan dus eerst.
De lok erboven vasthouden voorkomt dat het trekt.

engage: haarkleur
Stel dat alles vannacht weer aangroeit
Wat zou [jij|u] dan proberen: een strakke bob, koperrood of meteen de tondeuse?
Meestal is er één kapsel dat maar door het hoofd blijft spoken.

engage: pony, schaar
Ooit zelf [je|uw] pony geknipt?
Het begint meestal laat op de avond, met de keukenschaar en heel veel zelfvertrouwen.
Hoe liep het af?

engage: salon, afspraak
Kletsen bij de kapper of lekker stil?
De een neemt drie maanden nieuws mee. De ander wil bij de wasbak alleen de ogen dichtdoen.
Waar [kom jij|komt u] het meest van bij?

story: spiegel, metamorfose
Die eerste blik in de spiegel
Het hoofd draait een beetje, er gaat een hand door het haar en opeens zit iemand net wat rechter.
Om zulke momenten draait het vak.

soft_sell: advies, balayage, highlights
Staat dat kapsel al maanden in [je|uw] telefoon?
Met dat plaatje en een foto van [je|uw] haar nu <vertel ik|vertellen we> eerlijk wat haalbaar is.
Het liefst bij daglicht en zonder filter.
`),
  },
  fashion: {
    name: 'Mode',
    synonyms: splitList(`
mode, fashion, kleding, kledingwinkel, kledingzaak, kledingmerk, boetiek, boutique, modezaak,
damesmode, dameskleding, herenmode, modeblog, modeblogger, modeontwerper, modeontwerpster,
kledingadvies, personal stylist, vintage kleding, streetwear`),
    topics: splitList(`
outfit, jurk, jeans, trui, blazer, schoenen, accessoires, blouse, tas, jas`),
    hashtags: {
      large: ['kleding', 'mode', 'stijl', 'ootd', 'fashion'],
      medium: ['outfit', 'modeliefhebber', 'kledingstijl', 'modebewust', 'stijlvol'],
      small: ['eigenstijl', 'kledingkast', 'modeliefde', 'persoonlijkestijl', 'kledingliefde'],
    },
    angles: parseAngles(`
teach: outfit, kledingkast
Eerst combineren, dan kopen
[Kun je|Kunt u] drie outfits bedenken met wat er al in de kast hangt? Dan verdient dat nieuwe stuk een hanger.
Vraagt het om nieuwe schoenen en een ander leven, dan mag het in de winkel blijven.

teach: trui, vest, wol
Een trui ligt liever dan dat hij hangt
Op een hanger rekken de schouders uit en trekt het gewicht het breisel uit model.
Daarom droogt hij ook het best plat. Bij wol is luchten trouwens vaak al genoeg.

teach: blazer, jas, colbert
Bij een blazer beslissen de schouders
Bij een klassiek model valt de naad precies waar de schouder eindigt. Dat is later lastig te vermaken.
Mouwen en taille zijn voor een kleermaker veel eenvoudiger.

teach: jeans, spijkerbroek, denim
Zo blijft een donkere jeans langer donker
Binnenstebuiten wassen, op een lage temperatuur en alleen als het echt nodig is.
Drogen gaat aan de lucht, het liefst uit de zon.

teach: pasvorm, jurk, maat
Even gaan zitten in het pashokje
En daarna rekken, bukken en een stukje lopen. Kleding moet ook op de fiets nog goed zitten.
Wie nu al staat te sjorren, past beter een andere maat. Het label ziet toch niemand.

engage: vintage, kledingkast
Wat is het oudste dat [je|u] nog steeds draagt?
Vaak is er één kledingstuk dat elke verhuizing en elke opruimbui overleeft.
<Ik ben|We zijn> benieuwd naar het verhaal erachter.

engage: schoenen, outfit, accessoires
Schoenen eerst of schoenen als laatste?
De een bouwt de hele outfit van onderaf op. De ander pakt wat er in de gang staat.
Waar begint het bij [jou|u]?

engage: trend
Eerst uitgelachen, toen gekocht
Welke trend wilde [je|u] nooit dragen, tot hij opeens in twee kleuren in de kast hing?
De wijde broek heeft al heel wat mensen bekeerd.

story: jas, herinnering
Sommige kleren onthouden alles
Het jasje van de eerste werkdag, het shirt van die ene avond: even aantrekken en alles is er weer.
Daar staat op geen enkel waslabel iets over.

soft_sell: outfit, advies
Nog op zoek naar dat ene kledingstuk?
Als <ik weet|we weten> waar het voor is en waarin [je je|u zich] goed voelt, <denk ik|denken we> graag mee.
Een gewone dinsdag verdient net zoveel aandacht als een groot feest.
`),
  },
  handmade: {
    name: 'Handgemaakt',
    synonyms: splitList(`
handgemaakt, handmade, handwerk, handwerken, ambacht, zelfgemaakt, maker, handgemaakte cadeaus,
etsy shop, keramiek, keramist, keramiste, pottenbakken, pottenbakker, haken, breien, naaien,
macramé, handgemaakte sieraden, kaarsen maken`),
    topics: splitList(`
materiaal, werktafel, gereedschap, cadeau, verpakking, details, atelier, marktkraam, maatwerk,
maakproces`),
    hashtags: {
      large: ['handmade', 'handgemaakt', 'handwerk', 'zelfgemaakt', 'makers'],
      medium: ['metliefdegemaakt', 'creatiefbezig', 'creatief', 'metdehandgemaakt', 'zelfmaken'],
      small: ['maakproces', 'koophandgemaakt', 'handwerken', 'echthandwerk', 'maakplezier'],
    },
    angles: parseAngles(`
teach: details, maakproces
Waarom geen twee stuks precies gelijk zijn
Het materiaal is elke keer net anders, en elke handbeweging ook. Kleine verschillen horen bij handwerk.
Wie een setje wil, vraagt het best naar stukken die tegelijk zijn gemaakt.

teach: materiaal, techniek
Eerst een proefje, dan het goede materiaal
Een nieuwe techniek doet zelden wat [je|u] verwacht. Op een restje blijkt dat voordat het iets kost.
Met een label eraan worden die proefjes vanzelf het beste naslagwerk.

teach: formaat, maten
Online handwerk kopen? Een liniaal helpt
Op een close-up is het formaat lastig te schatten. De maten even op papier tekenen voorkomt verrassingen.
Bij twijfel is een foto van het stuk in iemands hand zo gevraagd.

teach: cadeau, maatwerk, verpakking
Een handgemaakt cadeau heeft tijd nodig
Maken, afwerken en versturen duurt even. De datum hoort daarom al in het allereerste bericht.
Een week speling kan nooit kwaad, want sommige stappen laten zich niet opjagen.

teach: project, werktafel
Nog even een briefje voor het opruimen
Materiaal, maten en de volgende stap opschrijven en bij het project leggen scheelt later veel puzzelen.
Zeker als morgen stiekem volgende maand wordt.

engage: cadeau, aandenken
Wat is het mooiste stuk handwerk in [je|uw] huis?
Misschien een deken van oma, of een scheef kommetje dat voor geen goud weg mag.
En wie heeft het gemaakt?

engage: project, materiaal
Hoeveel halve projecten liggen er bij [jou|u]?
Die in de la tellen mee. Die waarvoor alleen nog de spullen zijn gekocht ook.
Niemand hier is in de positie om te oordelen.

engage: ambacht, gereedschap
Morgen wakker worden met een nieuw talent
Pottenbakken, breien, meubels maken of glasblazen: welk ambacht [kies jij|kiest u]?
En wat wordt dan het eerste werkstuk?

story: maakproces, atelier
De uren zijn aan het eindresultaat niet te zien
Er zitten proefjes in, tweede pogingen en al het eerdere werk waarvan de handen hebben geleerd.
Als het er uiteindelijk moeiteloos uitziet, is het gelukt.

soft_sell: materiaal, details
Benieuwd naar iets wat <ik heb|we hebben> gemaakt?
Vragen over formaat, materiaal of onderhoud zijn altijd welkom. Over details <praat ik|praten we> maar al te graag.
Dat is het fijne van handwerk: het antwoord komt uit de eerste hand.
`),
  },
  art: {
    name: 'Kunst en illustratie',
    synonyms: splitList(`
kunst, kunstenaar, kunstenares, beeldend kunstenaar, illustratie, illustraties, illustrator,
illustratrice, kunst en illustratie, kunstschilder, schilderijen, schilderkunst, tekenen, tekenaar,
tekenares, aquarel, olieverf, schilderles`),
    topics: splitList(`
schilderij, schetsboek, tekening, illustratie, portret, doek, atelier, verf, aquarel, print`),
    hashtags: {
      large: ['kunst', 'kunstenaar', 'kunstwereld', 'dutchartist', 'creativiteit'],
      medium: ['atelier', 'beeldendekunst', 'kunstinhuis', 'kunstliefhebber', 'kunstaandemuur'],
      small: ['uithetatelier', 'creatiefproces', 'kunstmaken', 'origineelwerk', 'kunstkijken'],
    },
    angles: parseAngles(`
teach: schilderij, contrast
Even door de wimpers kijken
De details vervagen en alleen licht en donker blijven over. Is het beeld nog leesbaar, dan staat het.
Een zwart-witfoto met de telefoon doet hetzelfde.

teach: tekening, portret, verhoudingen
Er klopt iets niet, maar wat?
In de spiegel laat een tekening meteen zien waar [je|uw] ogen al aan gewend waren geraakt.
Bij portretten is hij extra eerlijk.

teach: schets, schetsboek, tekening
Eens alleen de tussenruimte tekenen
Wie de vlakken om de dingen heen schetst, krijgt het onderwerp er bijna gratis bij.
Van die vormen heeft het hoofd geen vast plaatje, dus moeten de ogen echt kijken.

teach: verf, kleuren, illustratie
Minder kleuren geven meer samenhang
Als alles uit drie tinten is gemengd, zijn alle mengsels familie van elkaar.
Een kleur temperen gaat vaak mooier met een tikje complementaire kleur dan met zwart.

teach: print, aquarel, lijst
Werk op papier hangt graag in de schaduw
Direct zonlicht laat pigment verbleken, en van vochtige lucht gaat papier golven.
Een zuurvrij passe-partout beschermt en houdt het werk los van het glas.

engage: museum, schilderij
Eén kunstwerk ter wereld, cadeau
Geld en suppoosten spelen geen rol. Welk werk gaat er met [je|u] mee naar huis?
En aan welke muur komt het?

engage: tekening, vroeger
Wat tekende [jij|u] als kind altijd?
Paarden, raketten of een huis met de zon in het hoekje van het blad?
Grote kans dat het tijdens het bellen nog steeds op een kladblok verschijnt.

engage: schetsboek, schets
Snelle schets of afgerond werk?
De een laat de gedachte zien, de ander waar die uitkwam. Waar [kijk jij|kijkt u] langer naar?
Voor allebei valt veel te zeggen.

story: doek, atelier
Bijna elk werk heeft een lelijke fase
Ergens halverwege lijkt het totaal niet op het idee. Dan helpt alleen de volgende streek.
Het beste stuk ontstaat vaak vlak na de neiging om opnieuw te beginnen.

soft_sell: kunstwerk, schilderij
Blijft een van <mijn|onze> werken in [je|uw] hoofd hangen?
<Ik hoor|We horen> graag welk het is, en <vertel|vertellen> met plezier hoe het is ontstaan.
Verstand van kunst is niet nodig. Het mooi vinden is genoeg.
`),
  },
  photography: {
    name: 'Fotografie',
    synonyms: splitList(`
fotografie, fotograaf, fotografe, fotostudio, photography, fotoshoot, fotoshoots, portretfotograaf,
portretfotografie, trouwfotograaf, trouwfotografie, bruidsfotograaf, bruidsfotografie,
familiefotograaf, familiefotografie, bedrijfsfotograaf, lifestylefotograaf`),
    topics: splitList(`
portret, fotoshoot, avondlicht, camera, landschap, bruiloft, familiefoto's, studio, licht, afdrukken`),
    hashtags: {
      large: [
        'fotograaf',
        'fotografie',
        'fotografievak',
        'fotografienederland',
        'dutchphotographer',
      ],
      medium: ['fotograferen', 'fotoliefde', 'fotografieliefde', 'doordelens', 'momentopname'],
      small: [
        'achterdecamera',
        'momentenvastleggen',
        'passievoorfotografie',
        'verhaleninbeeld',
        'fotografenleven',
      ],
    },
    angles: parseAngles(`
teach: licht, portret, raam
Het mooiste licht in huis is bij het raam
Plafondlamp uit en schuin naar het glas gaan staan, net buiten de directe zon. Meer is er niet nodig.
Een wit stuk karton aan de andere kant verzacht de schaduwen.

teach: poseren, fotoshoot, portret
Waar [laat je je|laat u uw] handen op een foto?
Ze hebben een taak nodig: een jas vasthouden, een zak opzoeken of een mouw goed doen.
Een beetje beweging oogt bijna altijd natuurlijker dan een vaste pose.

teach: avondlicht, zonsondergang, landschap
Waarom fotografen zo van de avond houden
In het laatste uur voor zonsondergang is het licht warm en zacht, en knijpt bijna niemand met de ogen.
Kan het alleen midden op de dag, dan is een plek in de open schaduw het best.

teach: compositie, camera, achtergrond
Voor de klik nog even langs de randen
Afgesneden voeten, een prullenbak of een paal die uit een hoofd groeit: in de zoeker valt het op tijd op.
Eén stap opzij gaat sneller dan elke bewerking.

teach: familiefoto's, kinderen
Kinderen [fotografeer je|fotografeert u] op ooghoogte
Even door de knieën, en de foto staat opeens midden in hun wereld.
Een gekke vraag levert een echtere lach op dan het vogeltje ooit deed.

engage: herinneringen, afdrukken
Welke foto zou [je|u] als eerste redden?
Misschien is hij onscherp of te donker, en toch door niets te vervangen.
Wat staat erop?

engage: telefoon, afdrukken
Hoeveel foto's staan er nu op [je|uw] telefoon?
Even spieken mag. En voor wie durft: hoeveel daarvan zijn ooit afgedrukt?
Screenshots tellen helaas mee.

engage: camera, familiefoto's
Liever voor of achter de camera?
Elke familie heeft iemand die alle foto's maakt en er zelf nooit op staat.
Wie is dat bij [jou|u]?

story: fotoshoot, bruiloft
De beste foto komt vaak net na de pose
Iedereen denkt dat het erop staat, de schouders zakken en iemand schiet in de lach.
Een goede reden om de camera nog een tel omhoog te houden.

soft_sell: fotoshoot, aanvraag
Al beelden in [je|uw] hoofd?
<Ik hoor|We horen> graag wie of wat er op de foto moet en welke sfeer erbij hoort. Een ruw idee is genoeg.
Zenuwen mogen ook genoemd worden. Die heeft bijna iedereen.
`),
  },
  interior: {
    name: 'Interieur',
    synonyms: splitList(`
interieur, interieurontwerp, interieurontwerper, interieurontwerpster, interieurstylist,
interieurstyliste, interieurstyling, interieuradvies, interieuradviseur, interieurarchitect,
binnenhuisarchitect, interior design, wonen, woonwinkel, woonaccessoires, woondecoratie,
verkoopstyling, meubelzaak`),
    topics: splitList(`
woonkamer, slaapkamer, keuken, verlichting, bank, vloerkleed, kast, gordijnen, muurkleur, moodboard`),
    hashtags: {
      large: ['interieur', 'wonen', 'inrichting', 'woonstijl', 'interieurstyling'],
      medium: [
        'binnenkijken',
        'interieuradvies',
        'interieurontwerp',
        'sfeervolwonen',
        'stijlvolwonen',
      ],
      small: [
        'interieurliefhebber',
        'huisenthuis',
        'thuisgevoel',
        'interieurliefde',
        'woonplezier',
      ],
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
    synonyms: splitList(`
planten, kamerplanten, plantenwinkel, plantenshop, plantenverzorging, planten en tuin, tuin,
tuinieren, tuinier, tuinman, tuinvrouw, tuincentrum, tuinblog, kwekerij, plantenkwekerij, stekjes,
urban jungle, vetplanten`),
    topics: splitList(`
kamerplanten, monstera, stekjes, vetplanten, verpotten, tuin, balkon, zaailingen, bloemen, blad`),
    hashtags: {
      large: ['planten', 'plantenliefhebber', 'groen', 'groenevingers', 'plantenwereld'],
      medium: ['plantenliefde', 'plantenmens', 'plantjes', 'plantenverzorging', 'plantengek'],
      small: ['plantenpassie', 'groenleven', 'levenmetplanten', 'groengeluk', 'meergroen'],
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
    synonyms: splitList(`
huisdieren, huisdier, hond, honden, kat, katten, hondenschool, hondentrainer, hondentrainster,
hondentraining, trimsalon, hondentrimmer, hondentrimster, hondenuitlaatservice, uitlaatservice,
dierenoppas, kattenoppas, dierenpension, dierenwinkel, dierenspeciaalzaak`),
    topics: splitList(`
hond, kat, puppy, kitten, wandeling, snoepjes, speelgoed, dutje, vachtverzorging, training`),
    hashtags: {
      large: ['huisdieren', 'dieren', 'dierenvriend', 'dierenliefde', 'baasjes'],
      medium: ['dierenwereld', 'huisdierenleven', 'viervoeter', 'dierenliefhebber', 'dierenmens'],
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
    synonyms: splitList(`
ouderschap, opvoeding, opvoeden, gezin, gezinsleven, ouders, moederschap, vaderschap, mama, papa,
mamablog, mamablogger, papablog, papablogger, momfluencer, opvoedcoach, oudercoach, gezinscoach`),
    topics: splitList(`
spelen, bedtijd, gezin, peuter, baby, speelgoed, knutselen, ochtendspits, speeltuin, voorlezen`),
    hashtags: {
      large: ['ouderschap', 'kinderen', 'gezin', 'opvoeden', 'gezinsleven'],
      medium: ['familie', 'opvoeding', 'ouderzijn', 'ouders', 'opgroeien'],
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
  travel: {
    name: 'Reizen',
    synonyms: splitList(`
reizen, reis, reisblog, reisblogger, reisbureau, reisadviseur, reisadviseuse, reisagent,
reisorganisatie, reisspecialist, reisplanner, vakantie, toerisme, travel, backpacken, wereldreis,
stedentrips`),
    topics: splitList(`
strand, stedentrip, bergen, roadtrip, zonsondergang, hotel, koffer, binnenstad, zee, uitzicht`),
    hashtags: {
      large: ['reizen', 'opreis', 'reisleven', 'onderweg', 'reiziger'],
      medium: ['reisliefde', 'reizenisleuk', 'reislust', 'opvakantie', 'eropuit'],
      small: ['reisverhalen', 'reiskriebels', 'reisplannen', 'reisliefhebber', 'dewereldontdekken'],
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
    synonyms: splitList(`
makelaar, makelaardij, makelaarskantoor, woningmakelaar, aankoopmakelaar, verkoopmakelaar,
nvm-makelaar, vastgoed, vastgoedmakelaar, vastgoedkantoor, vastgoedadviseur, immo, immokantoor,
onroerend goed, woningverkoop, real estate`),
    topics: splitList(`
huis, appartement, bezichtiging, sleuteloverdracht, plattegrond, keuken, tuin, nieuwbouw, voordeur,
verhuizing`),
    hashtags: {
      large: ['makelaar', 'vastgoed', 'wonen', 'huis', 'woningmarkt'],
      medium: ['huiskopen', 'huizen', 'onroerendgoed', 'woning', 'huizenmarkt'],
      small: ['huizenjacht', 'makelaarsvak', 'makelaarsleven', 'woonwensen', 'verhuisplannen'],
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
    synonyms: splitList(`
marketing, online marketing, marketingbureau, reclamebureau, marketeer, online marketeer,
marketingadviseur, marketingadvies, social media, social media manager, socialmediamanager,
contentmarketing, tekstschrijver, tekstschrijfster, copywriter, copywriting, branding,
merkstrategie, reclame`),
    topics: splitList(`
contentplanning, huisstijl, website, nieuwsbrief, strategie, cijfers, campagne, workshop, werkplek,
teksten`),
    hashtags: {
      large: ['marketing', 'onlinemarketing', 'ondernemen', 'communicatie', 'marketeer'],
      medium: [
        'ondernemerschap',
        'marketingstrategie',
        'zichtbaarheid',
        'onlineondernemen',
        'ondernemers',
      ],
      small: ['merkstrategie', 'marketingadvies', 'onlinezichtbaar', 'merkverhaal', 'marketingvak'],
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
    synonyms: splitList(`
boeken, boek, lezen, boeken en lezen, boekhandel, boekwinkel, boekenwinkel, boekhandelaar,
boekverkoper, boekverkoopster, boekenblog, boekblogger, bookstagram, booktok, leesclub, boekenclub,
bibliotheek, literatuur, antiquariaat`),
    topics: splitList(`
boeken, boekenkast, roman, thriller, leesstapel, leeshoek, leesclub, paperback, poëzie, omslag`),
    hashtags: {
      large: ['boeken', 'lezen', 'bookstagram', 'lezers', 'dutchbookstagram'],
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
};
