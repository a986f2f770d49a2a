import type { Niche } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const homeNiches = {
  interior: {
    name: 'Wohnen und Einrichten',
    synonyms: [
      'interior',
      'interior design',
      'interior designer',
      'interior designerin',
      'inneneinrichtung',
      'einrichtung',
      'einrichtungsberatung',
      'innenarchitektur',
      'innenarchitekt',
      'innenarchitektin',
      'raumausstatter',
      'raumausstatterin',
      'wohnen',
      'wohnen und einrichten',
      'deko',
      'wohnaccessoires',
      'home staging',
      'möbelhaus',
      'raumgestaltung',
    ],
    topics: [
      'Wohnzimmer',
      'Schlafzimmer',
      'Küche',
      'Beleuchtung',
      'Sofa',
      'Teppich',
      'Regal',
      'Vorhänge',
      'Wandfarbe',
      'Moodboard',
    ],
    hashtags: {
      large: ['interiordesign', 'einrichtung', 'wohnen', 'wohnideen', 'einrichtungsideen'],
      medium: ['inneneinrichtung', 'wohninspiration', 'raumgestaltung', 'wohnstil', 'einrichten'],
      small: ['einrichtungstipps', 'wohngefühl', 'wohnliebe', 'wohntipps', 'wohnenmitstil'],
    },
    angles: parseAngles(`
teach: beleuchtung, lampen, wohnzimmer
Die Deckenlampe hat heute frei
Mehrere Leuchten auf verschiedenen Höhen machen einen Raum gemütlicher als ein helles Licht von oben.
Etwa 2700 Kelvin wirken angenehm warm. Die erste Leuchte kommt in die dunkelste Ecke.

teach: teppich, sofa, wohnzimmer
Ein zu kleiner Teppich lässt den Raum schrumpfen
Mindestens die vorderen Füße von Sofa und Sesseln sollten darauf Platz haben.
[Kleb|Kleben Sie|Klebt] die Maße vor dem Kauf mit Malerkrepp auf dem Boden ab.

teach: vorhänge, fenster, schlafzimmer
Vorhänge gehören hoch und breit
Die Stange knapp unter die Decke setzen und auf beiden Seiten über das Fenster hinausragen lassen.
Der Raum wirkt höher, und der offene Vorhang schluckt kein Tageslicht.

teach: wandfarbe, moodboard
Wandfarbe sollte erst zur Probe wohnen
Einen großen Karton streichen und durchs Zimmer wandern lassen, morgens wie abends.
Derselbe Ton kann an der Wand gegenüber völlig anders aussehen.

teach: regal, deko
Auch ein Regal braucht Luft
Kleine Gruppen in ungerader Zahl, verschiedene Höhen und freie Fläche dazwischen bringen Ruhe hinein.
Zum Schluss zurücktreten und ein Teil wieder wegnehmen. Das hilft fast immer.

engage: lieblingsplatz, sofa, küche
Wo ist zu Hause [dein|Ihr|euer] Lieblingsplatz?
Die eine Sofaecke vielleicht oder der Küchenstuhl, auf den morgens die Sonne fällt?
Und wer macht ihn [dir|Ihnen|euch] regelmäßig streitig?

engage: renovierung, umgestaltung
Ein Zimmer ist morgen früh wie neu
Ohne Staub, ohne Rechnung und ohne Aufbauanleitung. Welches [wählst du|wählen Sie|wählt ihr]?
Und was fliegt als Erstes raus?

engage: wandfarbe, farben
Ruhige Naturtöne oder Mut zur Farbe?
Manche atmen in Weiß und Sand auf. Andere sind erst zu Hause, wenn eine Wand dunkelgrün ist.
Wie ist es bei [dir|Ihnen|euch], und sieht der Rest des Haushalts das genauso?

story: zuhause, wohnzimmer
Fertig ist ein Raum erst, wenn jemand darin lebt
Das offene Buch, die Decke über dem Sessel und die Tasse auf dem Tisch stehen in keinem Grundriss.
Gute Einrichtung lässt genau dafür Platz.

soft_sell: beratung, zimmer
Ein Zimmer will einfach nicht stimmig werden?
[Beschreib|Beschreiben Sie|Beschreibt] <mir|uns>, wie es genutzt wird und was stört. <Ich sage|Wir sagen> gern, wo sich der Anfang lohnt.
Ein Foto hilft. Aufräumen ist dafür nicht nötig.
`),
  },
  plants: {
    name: 'Pflanzen und Garten',
    synonyms: [
      'pflanzen',
      'zimmerpflanzen',
      'pflanzenladen',
      'pflanzenshop',
      'pflanzenpflege',
      'pflanzen und garten',
      'garten',
      'gärtnern',
      'gärtnerei',
      'gärtner',
      'gärtnerin',
      'gartencenter',
      'gartenblog',
      'hobbygärtner',
      'hobbygärtnerin',
      'balkongarten',
      'urban gardening',
      'urban jungle',
      'sukkulenten',
    ],
    topics: [
      'Zimmerpflanzen',
      'Monstera',
      'Ableger',
      'Sukkulenten',
      'Umtopfen',
      'Garten',
      'Balkon',
      'Jungpflanzen',
      'Blüten',
      'Blätter',
    ],
    hashtags: {
      large: ['pflanzen', 'pflanzenliebe', 'plantlover', 'grünerdaumen', 'plantlife'],
      medium: [
        'pflanzenpflege',
        'pflanzenmachenglücklich',
        'pflanzenwelt',
        'pflanzenfreunde',
        'grünpflanzen',
      ],
      small: [
        'pflanzentipps',
        'pflanzenalltag',
        'lebenmitpflanzen',
        'pflanzenglück',
        'grünesglück',
      ],
    },
    angles: parseAngles(`
teach: gießen, erde, zimmerpflanzen
Erst fühlen, dann gießen
Ist die Erde ein paar Zentimeter tief noch feucht, können die meisten Topfpflanzen gut warten.
Auch Anheben hilft: Ein durstiger Topf ist erstaunlich leicht.

teach: umtopfen, topf, wurzeln
Beim Umtopfen reicht eine Nummer größer
Ein riesiger Topf hält mehr nasse Erde, als die Wurzeln brauchen können.
Zwei bis vier Zentimeter mehr Durchmesser genügen. Ein Loch im Boden gehört immer dazu.

teach: ableger, stecklinge, monstera
Ohne Blattknoten kein Ableger
Bei Efeutute und Monstera treibt Neues nur dort aus, wo das Blatt am Trieb ansetzt.
Also knapp darunter schneiden und den Knoten ins Wasser stellen. Die Blätter bleiben draußen.

teach: blätter, schädlinge
Ein Blick unter die Blätter lohnt sich
Dort sitzen viele Schädlinge zuerst. Feine Gespinste, helle Pünktchen und klebrige Stellen verraten sie.
Neuzugänge stehen deshalb am besten zwei Wochen für sich.

teach: balkon, jungpflanzen, sukkulenten, garten
Auch Pflanzen bekommen Sonnenbrand
Wer sie nach draußen oder ans Südfenster stellt, gewöhnt sie besser über ein bis zwei Wochen ans Licht.
Erst kommt Schatten, dann milde Morgensonne.

engage: basilikum, zimmerpflanzen
Welche Pflanze will bei [dir|Ihnen|euch] einfach nicht?
Eine gibt es immer, trotz bester Pflege. Das Basilikum aus dem Supermarkt wird auffällig oft genannt.
Der wievielte Versuch läuft gerade?

engage: sammlung, ableger
Zeit für eine ehrliche Pflanzeninventur
Wie viele sind es bei [dir|Ihnen|euch], und bei wie vielen sollte eigentlich Schluss sein?
Ableger im Wasserglas zählen mit.

engage: zimmerpflanzen, garten
Wie alt ist [deine|Ihre|eure] älteste Pflanze?
Manche haben fünf Umzüge hinter sich. Andere standen schon bei Oma auf der Fensterbank.
Solche Geschichten <lese ich|lesen wir> besonders gern.

story: blätter, wachstum
Ein neues Blatt ist jedes Mal ein Ereignis
Wochenlang passiert scheinbar nichts. Und eines Morgens ist da diese winzige grüne Spitze.
Die wichtigste Arbeit erledigen Pflanzen eben dort, wo niemand hinsieht.

soft_sell: standort, beratung
Zuerst der Standort, dann die Pflanze
[Schreib|Schreiben Sie|Schreibt] <mir|uns>, wie hell der Platz ist und wie oft gegossen wird. <Ich schlage|Wir schlagen> etwas Passendes vor.
„Eher selten“ ist auch eine brauchbare Antwort.
`),
  },
  pets: {
    name: 'Haustiere',
    synonyms: [
      'haustiere',
      'haustier',
      'hund',
      'hunde',
      'katze',
      'katzen',
      'hundeschule',
      'hundetrainer',
      'hundetrainerin',
      'hundetraining',
      'hundesalon',
      'hundefriseur',
      'hundefriseurin',
      'tierbetreuung',
      'tiersitter',
      'tiersitterin',
      'gassiservice',
      'tierpension',
      'tierbedarf',
      'hundeblog',
    ],
    topics: [
      'Hund',
      'Katze',
      'Welpe',
      'Kätzchen',
      'Spaziergang',
      'Leckerli',
      'Spielzeug',
      'Nickerchen',
      'Fellpflege',
      'Training',
    ],
    hashtags: {
      large: ['haustiere', 'vierbeiner', 'tierliebe', 'fellnase', 'haustier'],
      medium: ['haustierliebe', 'tierfreunde', 'aufvierpfoten', 'fellnasen', 'pfotenliebe'],
      small: ['lebenmittieren', 'tierleben', 'haustieralltag', 'pfotenglück', 'tierischerfreund'],
    },
    angles: parseAngles(`
teach: training, leckerli, welpe
Beim Belohnen zählt die Sekunde
Kommt das Lob sofort, versteht [dein|Ihr|euer] Tier auch, wofür es war.
Ein kurzes Wort wie „Top“, auf das immer ein Leckerli folgt, markiert genau den richtigen Moment.

teach: spielzeug, spielen
So wird altes Spielzeug wieder spannend
Die Hälfte wegräumen und jede Woche tauschen. Was eine Weile verschwunden war, ist plötzlich eine Sensation.
Nur das liebste Kuscheltier bleibt, wo es ist.

teach: hund, katze, körpersprache
Den ersten Schritt macht das Tier
Bei fremden Hunden und Katzen gilt: leicht zur Seite drehen und warten, ob sie von selbst kommen.
Dann kurz streicheln und innehalten. Wer mehr möchte, rückt näher.

teach: fellpflege, bürsten, kätzchen
Bürsten übt man in winzigen Portionen
Ein paar sanfte Striche, ein Leckerli und aufhören, solange es noch gut läuft.
Mit etwas Geduld wird die Bürste so zur guten Nachricht.

teach: futter, beschäftigung, schnüffeln
Heute wird das Futter gesucht
Einen Teil der üblichen Portion Trockenfutter im Zimmer verstecken, und die Nase hat richtig zu tun.
Am Anfang liegt alles gut sichtbar, später darf es kniffliger werden.

engage: name, spitzname
Wie heißt [dein|Ihr|euer] Tier wirklich?
Es gibt den offiziellen Namen und das, was im Lauf der Jahre daraus geworden ist.
Bitte beides nennen, gern mit Zwischenstufen.

engage: hund, katze
Wenn [dein|Ihr|euer] Tier eine Nachricht tippen könnte
Was stünde drin, und wie viel davon hätte mit Futter zu tun?
Tippfehler sind bei Pfoten ausdrücklich erlaubt.

engage: sofa, nickerchen, welpe
Welche Hausregel hielt am kürzesten?
„Nicht aufs Sofa“ übersteht selten die erste Woche. Kurz danach fällt meist „niemals ins Bett“.
Wer hat bei [dir|Ihnen|euch] zuerst nachgegeben?

story: zuhause, hund, katze
Der Schlüssel ist noch nicht im Schloss
Und schon wartet jemand hinter der Tür, für den diese Heimkehr das Ereignis des Tages ist.
Auch wenn Katzen natürlich rein zufällig gerade im Flur saßen.

soft_sell: beratung, betreuung
Jedes Tier hat seine Eigenheiten
[Erzähl|Erzählen Sie|Erzählt] <mir|uns> von [deinem|Ihrem|eurem] Tier und davon, was es gerade braucht. <Ich überlege|Wir überlegen> gern mit.
Fotos sind nie Pflicht und immer willkommen.
`),
  },
  parenting: {
    name: 'Familienleben',
    synonyms: [
      'familie',
      'familienleben',
      'familienalltag',
      'familienblog',
      'eltern',
      'elternsein',
      'elternblog',
      'erziehung',
      'mama',
      'papa',
      'mamablog',
      'mamabloggerin',
      'papablog',
      'papablogger',
      'mamaleben',
      'elterncoach',
      'elternberatung',
      'leben mit kindern',
    ],
    topics: [
      'Spielen',
      'Abendritual',
      'Familienzeit',
      'Kleinkind',
      'Baby',
      'Spielzeug',
      'Basteln',
      'Kita',
      'Spielplatz',
      'Vorlesen',
    ],
    hashtags: {
      large: ['familienleben', 'lebenmitkindern', 'familienzeit', 'familienalltag', 'elternsein'],
      medium: ['elternleben', 'erziehung', 'kinder', 'alltagmitkindern', 'familienglück'],
      small: [
        'elternalltag',
        'familienmomente',
        'ehrlicheelternschaft',
        'elternaustausch',
        'familienideen',
      ],
    },
    angles: parseAngles(`
teach: kleinkind, mitbestimmung
Roter oder blauer Becher?
Eine kleine Wahl lässt Kinder mitbestimmen, ohne dass gleich der ganze Plan zur Debatte steht.
Zwei Möglichkeiten reichen, und beide sollten für [dich|Sie|euch] in Ordnung sein.

teach: spielplatz, übergänge
Vom Spielplatz nach Hause, mit weniger Tränen
„Noch fünf Minuten“ sagt kleinen Kindern wenig. „Noch zweimal rutschen“ können sie mitzählen.
Hilfreich ist auch ein Ausblick auf das, was danach kommt.

teach: kleinkind, kommunikation
Sagen, was das Kind tun soll
„Die Füße bleiben auf dem Boden“ lässt sich leichter umsetzen als „nicht klettern“.
Am besten kommt es aus der Nähe an, auf Augenhöhe und in wenigen Worten.

teach: kita, morgenroutine
Ein Bilderplan übernimmt den Morgen
Anziehen, Frühstück, Zähne, Schuhe: Jeder Schritt bekommt ein Bild und hängt auf Kinderhöhe.
Statt alles fünfmal zu sagen, genügt dann oft die Frage, was als Nächstes dran ist.

teach: spielzeug, spielen
Weniger Spielzeug, mehr Spiel
Ein Teil wandert für ein paar Wochen in den Keller und wird danach begrüßt wie neu.
Außerdem liegt nachts weniger herum, auf das man treten kann.

engage: kindermund, kleinkind
Welches Kinderwort ist in der Familie geblieben?
Die Kinder sagen es längst richtig, nur die Erwachsenen reden noch immer vom „Schlafizug“.
Welches ist es bei [dir|Ihnen|euch]? Gern mit Übersetzung.

engage: abendritual, schlafen
Die beste Ausrede, um nicht schlafen zu müssen?
Plötzlicher Durst ist ein Klassiker. Die dringende Frage, wie Fische eigentlich schlafen, auch.
Was wurde bei [dir|Ihnen|euch] schon vorgetragen?

engage: vorlesen, bilderbuch
Welches Bilderbuch [kannst du|können Sie|könnt ihr] auswendig?
Gemeint ist das eine, bei dem jede übersprungene Seite sofort reklamiert wird.
Steht es noch im Regal, oder ist es auf rätselhafte Weise verschwunden?

story: familienzeit, ausflug
Die großen Momente kündigen sich selten an
Da plant man einen ganzen Ausflug, und erzählt wird hinterher von dem Stock, der am Parkplatz lag.
Eigentlich beruhigend. Dabei zu sein war schon das meiste.

soft_sell: alltag, austausch
Wo hakt es im Familienalltag gerade?
Ob morgens, am Esstisch oder beim Einschlafen: <Ich höre|Wir hören> gern zu und <denke|denken> mit.
Einen erhobenen Zeigefinger gibt es hier nicht.
`),
  },
} satisfies Record<string, Niche>;
