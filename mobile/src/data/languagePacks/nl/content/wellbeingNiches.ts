import type { Niche } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const wellbeingNiches = {
  fitness: {
    name: 'Fitness',
    synonyms: [
      'fitness',
      'sportschool',
      'gym',
      'fitnesscentrum',
      'personal trainer',
      'personal training',
      'fitnesscoach',
      'fitnessinstructeur',
      'fitnessinstructrice',
      'fitnesstrainer',
      'krachttraining',
      'krachtsport',
      'crossfit',
      'bootcamp',
      'workout',
      'bodybuilding',
      'calisthenics',
      'sporten',
    ],
    topics: [
      'training',
      'krachttraining',
      'squats',
      'dumbbells',
      'warming-up',
      'conditie',
      'kettlebell',
      'stretchen',
      'rustdag',
      'push-ups',
    ],
    hashtags: {
      large: ['sporten', 'workout', 'training', 'fitdutchies', 'fitfamnl'],
      medium: ['fitnessmotivatie', 'fitworden', 'fitblijven', 'sterkerworden', 'sportenisleuk'],
      small: ['trainingstips', 'lekkersporten', 'blijvenbewegen', 'sportroutine', 'fitensterk'],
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
    synonyms: [
      'yoga',
      'yogadocent',
      'yogadocente',
      'yogaleraar',
      'yogalerares',
      'yogajuf',
      'yogastudio',
      'yogaschool',
      'yogales',
      'yogalessen',
      'yogi',
      'vinyasa',
      'hatha yoga',
      'yin yoga',
      'ashtanga',
      'yoga retreat',
      'online yoga',
    ],
    topics: [
      'yogamat',
      'ochtendroutine',
      'ademhaling',
      'meditatie',
      'balans',
      'zonnegroet',
      'savasana',
      'stretchen',
      'yogablokken',
      'ontspanning',
    ],
    hashtags: {
      large: ['yoga', 'yogalife', 'yogapractice', 'yogalove', 'mindfulness'],
      medium: ['yoganederland', 'yogales', 'ontspanning', 'yogavooriedereen', 'yogainspiratie'],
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
    synonyms: [
      'beauty',
      'schoonheidssalon',
      'schoonheidsspecialist',
      'schoonheidsspecialiste',
      'schoonheidsinstituut',
      'beautysalon',
      'huidverzorging',
      'gezichtsverzorging',
      'skincare',
      'cosmetica',
      'make-up',
      'makeup',
      'make-up artist',
      'visagist',
      'visagiste',
      'visagie',
      'beautyblog',
      'huidverzorging en make-up',
    ],
    topics: [
      'huidverzorging',
      'make-up',
      'gezichtsbehandeling',
      'serum',
      'lippenstift',
      'foundation',
      'kwasten',
      'reiniging',
      'masker',
      'mascara',
    ],
    hashtags: {
      large: ['huidverzorging', 'skincare', 'selfcare', 'beautytips', 'beautycare'],
      medium: ['verzorging', 'cosmetica', 'gezichtsverzorging', 'beautyroutine', 'schoonheid'],
      small: [
        'beautymomentje',
        'verzorgingstips',
        'beautyadvies',
        'verzorgingsritueel',
        'beautyweetjes',
      ],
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
    synonyms: [
      'kapper',
      'kapster',
      'kapsalon',
      'kapperszaak',
      'haar',
      'haarsalon',
      'haarstudio',
      'haarstylist',
      'haarstyliste',
      'hairstylist',
      'hairstyliste',
      'thuiskapper',
      'thuiskapster',
      'krullenkapper',
      'haarverzorging',
      'kapsels',
      'kleurspecialist',
      'balayage',
    ],
    topics: [
      'kapsel',
      'balayage',
      'krullen',
      'highlights',
      'haarkleur',
      'bob',
      'vlechten',
      'opsteekkapsel',
      'pony',
      'haarverzorging',
    ],
    hashtags: {
      large: ['kapper', 'hairstyle', 'kapsalon', 'hairstylist', 'haircare'],
      medium: ['haarverzorging', 'kapsel', 'kapsels', 'mooihaar', 'haarinspiratie'],
      small: ['haartips', 'kappersvak', 'kappersleven', 'haaradvies', 'kapselinspiratie'],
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
} satisfies Record<string, Niche>;
