import type { Niche } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const wellbeingNiches = {
  fitness: {
    name: 'Fitness',
    synonyms: [
      'fitness',
      'fitnessstudio',
      'gym',
      'personal trainer',
      'personal trainerin',
      'personal training',
      'fitnesstrainer',
      'fitnesstrainerin',
      'fitnesscoach',
      'fitness coach',
      'krafttraining',
      'kraftsport',
      'crossfit',
      'bootcamp',
      'workout',
      'bodybuilding',
      'calisthenics',
      'functional training',
    ],
    topics: [
      'Training',
      'Krafttraining',
      'Kniebeugen',
      'Hanteln',
      'Aufwärmen',
      'Ausdauer',
      'Kettlebell',
      'Dehnen',
      'Ruhetag',
      'Liegestütze',
    ],
    hashtags: {
      large: ['training', 'workout', 'fitnessmotivation', 'gymlife', 'fitfamgermany'],
      medium: ['fitnessalltag', 'fitbleiben', 'fitwerden', 'dranbleiben', 'sportmachtspass'],
      small: [
        'aktivbleiben',
        'fitimalltag',
        'trainingsalltag',
        'stärkerwerden',
        'trainingsroutine',
      ],
    },
    angles: parseAngles(`
teach: krafttraining, hanteln, gewichte
Fortschritt geht auch ohne mehr Gewicht
Eine Wiederholung mehr, langsameres Absenken oder ein größerer Bewegungsumfang zählen genauso.
[Nimm dir|Nehmen Sie sich|Nehmt euch] eins davon vor und [lass|lassen Sie|lasst] den Rest gleich. So wird der Unterschied sichtbar.

teach: aufwärmen, training
Aufwärmen, aber passend zum Training
Nach ein paar Minuten lockerer Bewegung folgen am besten leichte Sätze der ersten Übung.
So sitzt die Technik schon, bevor es anstrengend wird.

teach: liegestütze, eigengewicht
Der erste Liegestütz beginnt an der Wand
Je höher die Hände, desto leichter die Übung. Der Körper bleibt dabei eine gerade Linie.
Klappt das sauber, geht es an eine stabile Bank und irgendwann auf den Boden.

teach: kniebeugen, beine, technik
Eine stabile Kniebeuge fängt bei den Füßen an
Ferse und Ballen bleiben am Boden, die Knie zeigen in dieselbe Richtung wie die Zehen.
Die passende Standbreite ist individuell. [Probier|Probieren Sie|Probiert] sie erst ohne Gewicht aus.

teach: ausdauer, laufen, cardio
Wie locker ist eigentlich lockeres Tempo?
So locker, dass ganze Sätze möglich sind. Reicht die Luft nur für einzelne Wörter, ist es zu schnell.
Am Anfang fühlt sich das fast zu langsam an. Genau so ist es gedacht.

engage: übung, burpees
Welche Übung gehört abgeschafft?
[Du hast|Sie haben|Ihr habt] genau ein Veto, ganz ohne Begründung. Die Burpees werden schon nervös.
Und welche dürfte dafür jeden Tag auf dem Plan stehen?

engage: motivation, schweinehund
Was sagt [dein|Ihr|euer] innerer Schweinehund am liebsten?
„Zu spät“, „zu müde“ oder der Klassiker „ab Montag dann richtig“?
Noch spannender ist, womit er sich überreden lässt.

engage: playlist, musik
Letzter Satz, freie Musikwahl
Welches Lied holt bei [dir|Ihnen|euch] zuverlässig noch zwei Wiederholungen heraus?
Die peinlichen wirken oft am besten.

story: training, fortschritt
Die meisten guten Trainings sind unspektakulär
Kein Rekord, kein Applaus. Nur jemand, der fast auf dem Sofa geblieben wäre und trotzdem angefangen hat.
Nach genug solchen Tagen ist das schwere Gewicht von früher plötzlich der Aufwärmsatz.

soft_sell: einstieg, ziele
Anfangen, aber wie?
[Schreib|Schreiben Sie|Schreibt] <mir|uns> [dein|Ihr|euer] Trainingsziel und wie viel Zeit wirklich da ist. Daraus ergibt sich der erste Schritt.
Niemand muss erst fit werden, um fragen zu dürfen.
`),
  },
  yoga: {
    name: 'Yoga',
    synonyms: [
      'yoga',
      'yogalehrer',
      'yogalehrerin',
      'yogastudio',
      'yogaschule',
      'yogakurse',
      'yogaunterricht',
      'yogi',
      'yogini',
      'vinyasa',
      'hatha yoga',
      'yin yoga',
      'ashtanga',
      'yoga retreat',
      'online yoga',
      'yogacoach',
    ],
    topics: [
      'Yogamatte',
      'Morgenroutine',
      'Atmung',
      'Meditation',
      'Balance',
      'Sonnengruß',
      'Savasana',
      'Dehnung',
      'Yogablöcke',
      'Entspannung',
    ],
    hashtags: {
      large: ['yoga', 'achtsamkeit', 'yogainspiration', 'yogaliebe', 'yogadeutschland'],
      medium: ['yogapraxis', 'yogafüralle', 'yogaimalltag', 'yogazeit', 'yogaleben'],
      small: ['aufdermatte', 'yogamomente', 'zeitfüryoga', 'yogaweg', 'achtsambewegen'],
    },
    angles: parseAngles(`
teach: herabschauender hund, asana
Im herabschauenden Hund dürfen die Knie gebeugt sein
Ein langer Rücken ist wichtiger als gestreckte Beine. Die Hände schieben, das Becken zieht nach hinten oben.
Ob die Fersen je den Boden berühren, spielt keine Rolle.

teach: yogablöcke, hilfsmittel, dreieck
Blöcke holen den Boden ein Stück näher
Mit einem Block unter der Hand hat der Brustkorb im Dreieck viel mehr Platz, sich zu öffnen.
Jeder Block hat drei Höhen. [Beginn|Beginnen Sie|Beginnt] ruhig mit der höchsten.

teach: balance, gleichgewicht
Der Baum wackelt? Der Blick hilft
[Such dir|Suchen Sie sich|Sucht euch] einen festen Punkt auf Augenhöhe, bevor der Fuß den Boden verlässt.
Eine Hand an der Wand ist auch erlaubt. Wackeln gehört zum Üben dazu.

teach: atmung, atem, dehnung
Der Atem merkt zuerst, wenn es zu viel wird
Stockt er, [geh|gehen Sie|geht] so weit aus der Haltung zurück, bis er wieder ruhig fließt.
Genau diese Variante ist heute die richtige.

teach: meditation, sitzen
Etwas erhöht sitzt es sich leichter still
Auf der Kante einer gefalteten Decke liegt das Becken höher als die Knie, und das Aufrichten fällt leichter.
So bleibt mehr Aufmerksamkeit für den Atem.

engage: asana, yogastunde
Auf welche Haltung [freust du dich|freuen Sie sich|freut ihr euch] jedes Mal?
Und bei welcher wird plötzlich ganz dringend ein Schluck Wasser nötig?
Savasana ist auf die erste Frage eine völlig ehrenwerte Antwort.

engage: sonnengruß, morgenroutine, yogamatte
Sonnengruß am Morgen oder Ruhe am Abend?
Dieselbe Matte fühlt sich je nach Uhrzeit ganz anders an. Wann [rollst du deine|rollen Sie Ihre|rollt ihr eure] am liebsten aus?
Fünf Minuten im Schlafanzug zählen mit.

engage: savasana, entspannung
Wohin wandern die Gedanken in Savasana?
In die völlige Stille, zur Einkaufsliste oder direkt zum Abendessen?
Wer regelmäßig dabei einschläft, darf das gern zugeben.

story: praxis, yogamatte
Dieselbe Haltung ist nie zweimal gleich
Was gestern leicht war, ist heute vielleicht weit weg. Das zu bemerken, ist schon ein großer Teil von Yoga.
Der Matte ist beides recht.

soft_sell: einstieg, yogakurs
Für Yoga muss niemand gelenkig sein
Neugierig, aber noch unsicher? [Schreib|Schreiben Sie|Schreibt] <mir|uns>, was [dich|Sie|euch] zögern lässt. Ein passender Einstieg findet sich.
Gerade die allerersten Fragen sind willkommen.
`),
  },
  beauty: {
    name: 'Kosmetik und Make-up',
    synonyms: [
      'kosmetik',
      'kosmetikstudio',
      'kosmetikerin',
      'kosmetiker',
      'kosmetikinstitut',
      'beauty',
      'beautysalon',
      'schönheitssalon',
      'hautpflege',
      'gesichtspflege',
      'skincare',
      'naturkosmetik',
      'make-up',
      'makeup',
      'make-up artist',
      'visagist',
      'visagistin',
      'beautyblog',
      'kosmetik und make-up',
    ],
    topics: [
      'Hautpflege',
      'Make-up',
      'Gesichtsbehandlung',
      'Serum',
      'Lippenstift',
      'Foundation',
      'Pinsel',
      'Reinigung',
      'Gesichtsmaske',
      'Mascara',
    ],
    hashtags: {
      large: ['kosmetik', 'hautpflege', 'skincare', 'selfcare', 'gesichtspflege'],
      medium: ['beautytipps', 'pflegeroutine', 'beautyroutine', 'schönheitspflege', 'beautyliebe'],
      small: ['zeitfürmich', 'gepflegt', 'pflegeritual', 'kosmetikliebe', 'beautymomente'],
    },
    angles: parseAngles(`
teach: hautpflege, serum, sonnenschutz
Was kommt zuerst auf die Haut?
Von leicht nach reichhaltig: erst Serum, dann Creme und tagsüber zum Schluss der Sonnenschutz.
Darf jede Schicht kurz einziehen, krümelt später auch das Make-up seltener.

teach: foundation, make-up
Foundation testet man am Kiefer
Der Handrücken hat selten denselben Ton wie das Gesicht. Am Übergang zum Hals zeigt Tageslicht, was passt.
[Warte|Warten Sie|Wartet] zehn Minuten, denn manche Texturen dunkeln nach.

teach: pinsel, make-up
Pinsel trocknen am besten im Liegen
Stehen sie nass im Becher, läuft Wasser in den Griff und löst den Kleber.
Also sanft waschen, in Form streichen und die Haare über eine Kante ragen lassen.

teach: hautpflege, produkte, reinigung
Immer nur ein neues Produkt auf einmal
Wer alles gleichzeitig wechselt, erfährt nie, was der Haut gefallen hat und was nicht.
Erst an einer kleinen Stelle testen, dann ein paar Wochen dabei bleiben.

teach: lippenstift, lippen
In dünnen Schichten hält Lippenstift länger
Auftragen, mit einem Tuch abtupfen, noch einmal auftragen. Lipliner darunter gibt zusätzlich Halt.
So verblasst die Farbe auch gleichmäßiger.

engage: produkte, mascara
Nur ein einziges Produkt darf bleiben
Der Rest verschwindet über Nacht aus dem Bad. Was [rettest du|retten Sie|rettet ihr]?
Die Lippenpflege rechnet sich gute Chancen aus.

engage: trend, augenbrauen
Welcher Beautytrend darf nie zurückkommen?
Strichdünne Brauen, Concealer auf den Lippen oder hellblauer Lidschatten bis ganz nach oben?
Beweisfotos liegen vermutlich in fast jeder Schublade.

engage: routine, gesichtsmaske, reinigung
Wie lange dauert [deine|Ihre|eure] Abendroutine wirklich?
Großes Ritual mit Haarband und Musik oder vierzig Sekunden und ab ins Bett?
Werktage und Wochenende dürfen getrennt angegeben werden.

story: spiegel, routine, gesichtsbehandlung
Ein paar Minuten, die niemand anderem gehören
Für viele ist die Zeit vor dem Spiegel der einzige ruhige Moment des Tages.
Ein guter Grund, sich nicht zu beeilen, auch wenn es nur ein Tiegel ist.

soft_sell: beratung, produkte
So viele Tiegel, so viele Versprechen
[Erzähl|Erzählen Sie|Erzählt] <mir|uns>, was gerade im Bad steht und was [du dir wünschst|Sie sich wünschen|ihr euch wünscht]. <Ich helfe|Wir helfen> beim Sortieren.
Oft ist die Antwort einfacher als gedacht.
`),
  },
  hair: {
    name: 'Friseursalon',
    synonyms: [
      'friseur',
      'friseurin',
      'friseursalon',
      'frisör',
      'frisörin',
      'friseurmeister',
      'friseurmeisterin',
      'haare',
      'haarstudio',
      'haarsalon',
      'hairstylist',
      'hairstylistin',
      'coiffeur',
      'coiffeuse',
      'haarpflege',
      'frisuren',
      'colorist',
      'coloristin',
      'balayage',
    ],
    topics: [
      'Haarschnitt',
      'Balayage',
      'Locken',
      'Strähnen',
      'Haarfarbe',
      'Bob',
      'Flechtfrisur',
      'Hochsteckfrisur',
      'Pony',
      'Haarpflege',
    ],
    hashtags: {
      large: ['friseur', 'haare', 'hairstyle', 'frisuren', 'haarpflege'],
      medium: ['friseursalon', 'friseurhandwerk', 'schönehaare', 'haarliebe', 'friseurliebe'],
      small: ['haarstyling', 'friseuralltag', 'salonalltag', 'frisurenideen', 'haarinspiration'],
    },
    angles: parseAngles(`
teach: shampoo, spülung, haarpflege
Shampoo an den Ansatz, Spülung in die Spitzen
Fett sammelt sich an der Kopfhaut. Die Spitzen sind dagegen der älteste und trockenste Teil der Haare.
Vor der Spülung das Wasser sanft ausdrücken, sonst läuft sie gleich wieder ab.

teach: föhnen, styling
Die Kalttaste am Föhn hat einen Sinn
Wärme formt das Haar, beim Abkühlen festigt sich die Form. Also jede Partie auf der Bürste kalt nachföhnen.
Zeigt die Düse vom Ansatz zu den Spitzen, glänzt es außerdem mehr.

teach: locken, wellen
Locken wollen ihre Ruhe
Das Produkt ins nasse Haar kneten und dann nicht mehr anfassen, bis alles ganz trocken ist.
Fühlen sie sich danach hart an, macht sanftes Durchkneten sie wieder weich.

teach: haarschnitt, bob, frisur
Ein Foto sagt mehr als „nur die Spitzen“
Am meisten helfen Bilder mit ähnlicher Haarstruktur, dazu eins davon, wie es auf keinen Fall werden soll.
[Sag|Sagen Sie|Sagt] auch ehrlich, wie viel Zeit morgens bleibt. Ein guter Schnitt passt zum Alltag.

teach: bürsten, lange haare
Gebürstet wird von unten nach oben
Wer am Ansatz beginnt, schiebt kleine Knoten zu einem großen zusammen. Besser zuerst die Spitzen entwirren.
Die Strähne dabei oberhalb festhalten, dann ziept es nicht.

engage: bob, haarfarbe
Wenn über Nacht alles nachwachsen würde
Was [würdest du|würden Sie|würdet ihr] ausprobieren: einen kurzen Bob, Kupferrot oder gleich drei Millimeter?
Meist gibt es ja diese eine Frisur, die einem nicht aus dem Kopf geht.

engage: pony, schere
Schon mal den Pony selbst geschnitten?
Es beginnt meist spätabends, mit Küchenschere und sehr viel Zuversicht.
Wie ist es bei [dir|Ihnen|euch] ausgegangen?

engage: salon, termin
Beim Haareschneiden plaudern oder schweigen?
Manche bringen Neuigkeiten aus drei Monaten mit. Andere wollen am Waschbecken einfach die Augen schließen.
Was ist für [dich|Sie|euch] die größere Erholung?

story: spiegel, typveränderung
Dieser erste Blick in den Spiegel
Der Kopf dreht sich leicht, eine Hand fährt durchs Haar, und plötzlich sitzt da jemand ein Stück aufrechter.
Für solche Momente lohnt sich die Arbeit mit Haaren.

soft_sell: beratung, balayage, strähnen
Die Wunschfrisur liegt seit Monaten im Handy?
[Schick|Schicken Sie|Schickt] <mir|uns> das Bild und ein aktuelles Foto [deiner|Ihrer|eurer] Haare. <Ich sage|Wir sagen> ehrlich, was machbar ist.
Am besten bei Tageslicht und ohne Filter.
`),
  },
} satisfies Record<string, Niche>;
