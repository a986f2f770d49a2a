import type { Niche } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const creativeNiches = {
  fashion: {
    name: 'Mode',
    synonyms: [
      'mode',
      'fashion',
      'boutique',
      'modegeschäft',
      'modeladen',
      'modelabel',
      'kleidung',
      'bekleidung',
      'damenmode',
      'herrenmode',
      'modeblog',
      'modeblogger',
      'modebloggerin',
      'modedesigner',
      'modedesignerin',
      'stilberatung',
      'stilberater',
      'stilberaterin',
      'secondhand mode',
      'streetwear',
    ],
    topics: [
      'Outfit',
      'Kleid',
      'Jeans',
      'Strick',
      'Blazer',
      'Schuhe',
      'Accessoires',
      'Bluse',
      'Tasche',
      'Mantel',
    ],
    hashtags: {
      large: ['mode', 'fashion', 'styleinspo', 'fashionstyle', 'outfitdestages'],
      medium: ['outfitideen', 'stylingtipps', 'alltagslook', 'modeliebe', 'modeinspiration'],
      small: ['lieblingsteile', 'stilfinden', 'alltagsmode', 'modewelt', 'eigenerstil'],
    },
    angles: parseAngles(`
teach: outfit, kleiderschrank
Erst kombinieren, dann kaufen
Fallen [dir|Ihnen|euch] drei Outfits mit Sachen aus dem eigenen Schrank ein? Dann hat das Teil seinen Bügel verdient.
Braucht es neue Schuhe und ein anderes Leben, darf es im Laden bleiben.

teach: strick, pullover, wolle
Strick liegt lieber, als zu hängen
Auf dem Bügel beulen die Schultern aus, und das eigene Gewicht zieht den Pullover in die Länge.
Deshalb auch liegend trocknen. Bei Wolle ersetzt Lüften übrigens so manche Wäsche.

teach: blazer, jacke, mantel
Beim Blazer entscheiden die Schultern
Beim klassischen Schnitt sitzt die Naht genau dort, wo die Schulter endet. Das lässt sich später kaum ändern.
Ärmel und Taille sind für die Schneiderei viel einfacher.

teach: jeans, denim
So bleibt die dunkle Jeans länger dunkel
Auf links drehen, kühl waschen und nur dann, wenn es wirklich nötig ist.
Getrocknet wird an der Luft, am besten im Schatten.

teach: passform, kleid, größe
In der Umkleide bitte einmal hinsetzen
Danach strecken, bücken und ein paar Schritte gehen. Kleidung muss auch in Bewegung passen.
Wer jetzt schon zupft, probiert besser eine andere Größe. Die Zahl im Etikett sieht niemand.

engage: vintage, kleiderschrank
Was ist das älteste Teil in [deinem|Ihrem|eurem] Schrank?
Oft gibt es ein Stück, das jeden Umzug und jedes Ausmisten übersteht.
<Mich|Uns> interessiert die Geschichte dahinter.

engage: schuhe, outfit, accessoires
Schuhe zuerst oder zuletzt?
Manche planen das ganze Outfit von unten nach oben. Andere nehmen, was gerade im Flur steht.
Womit fängt es bei [dir|Ihnen|euch] an?

engage: trend, jeans
Erst belächelt, dann gekauft
Welchen Trend [wolltest du|wollten Sie|wolltet ihr] nie tragen, bis er plötzlich in zwei Farben im Schrank hing?
Weite Hosen haben schon viele bekehrt.

story: jacke, lieblingsteil
Manche Kleidung merkt sich alles
Die Jacke vom ersten Arbeitstag, das Hemd von diesem einen Abend: einmal angezogen, und alles ist wieder da.
Davon steht auf keinem Etikett etwas.

soft_sell: outfit, beratung
Es fehlt noch das eine passende Teil?
[Verrate|Verraten Sie|Verratet] <mir|uns> den Anlass und worin [du dich wohlfühlst|Sie sich wohlfühlen|ihr euch wohlfühlt]. <Ich überlege|Wir überlegen> gern mit.
Der Alltag verdient dabei genauso viel Aufmerksamkeit wie das große Fest.
`),
  },
  handmade: {
    name: 'Handgemachtes',
    synonyms: [
      'handmade',
      'handgemacht',
      'handgemachtes',
      'handarbeit',
      'kunsthandwerk',
      'kunsthandwerker',
      'kunsthandwerkerin',
      'selbstgemachtes',
      'basteln',
      'etsy shop',
      'töpfern',
      'töpferei',
      'töpfer',
      'töpferin',
      'keramik',
      'häkeln',
      'stricken',
      'nähen',
      'makramee',
      'handgemachter schmuck',
    ],
    topics: [
      'Einzelstück',
      'Material',
      'Werkstatt',
      'Werkzeug',
      'Geschenk',
      'Verpackung',
      'Details',
      'Entstehung',
      'Marktstand',
      'Sonderanfertigung',
    ],
    hashtags: {
      large: ['handmade', 'handgemacht', 'handarbeit', 'selbstgemacht', 'mitliebegemacht'],
      medium: ['handgefertigt', 'kunsthandwerk', 'unikat', 'einzelstück', 'kreativsein'],
      small: [
        'vonhandgemacht',
        'handgemachtes',
        'handmadeliebe',
        'echtehandarbeit',
        'kreativalltag',
      ],
    },
    angles: parseAngles(`
teach: einzelstück, details, unikat
Warum kein Stück dem anderen gleicht
Das Material ist jedes Mal etwas anders, jeder Handgriff auch. Kleine Unterschiede gehören zur Handarbeit.
Wer ein möglichst ähnliches Paar möchte, fragt am besten nach Stücken aus demselben Durchgang.

teach: material, technik
Erst das Probestück, dann das gute Material
Eine neue Technik verhält sich selten wie gedacht. An einem Rest zeigt sich das, solange es noch nichts kostet.
Beschriftet und aufgehoben werden die Proben zum besten Nachschlagewerk.

teach: größe, maße
Handgemachtes online kaufen? Lineal bereitlegen
Auf Nahaufnahmen täuscht die Größe leicht. [Zeichne dir|Zeichnen Sie sich|Zeichnet euch] die Maße vorher auf ein Blatt Papier.
Im Zweifel hilft die Bitte um ein Foto, auf dem das Stück in der Hand liegt.

teach: geschenk, sonderanfertigung, verpackung
Ein handgemachtes Geschenk braucht Vorlauf
Anfertigung, Feinschliff und Versand dauern. Der Wunschtermin gehört deshalb in die allererste Nachricht.
Eine Woche Puffer schadet nie, denn manche Schritte lassen sich nicht beschleunigen.

teach: projekt, werkstatt
Vor der Pause noch schnell ein Zettel
Material, Maße und den nächsten Schritt notieren und direkt zum Projekt legen.
So geht es sofort weiter, auch wenn aus morgen doch nächster Monat wird.

engage: geschenk, lieblingsstück
Was ist [dein|Ihr|euer] liebstes handgemachtes Stück?
Vielleicht die Socken von Oma oder eine schiefe Schale, die für kein Geld der Welt zu haben wäre.
Und wer hat es gemacht?

engage: projekt, material
Wie viele angefangene Projekte liegen bei [dir|Ihnen|euch]?
Die in der Schublade zählen mit. Die, für die bisher nur Material gekauft wurde, auch.
Verurteilt wird hier niemand.

engage: handwerk, werkzeug
Über Nacht ein Handwerk beherrschen
Töpfern, Stricken, Tischlern oder Glasblasen: Was [würdest du dir|würden Sie sich|würdet ihr euch] aussuchen?
Und was würde als Erstes entstehen?

story: entstehung, werkstatt
Die Stunden sieht man dem fertigen Stück nicht an
Darin stecken Proben, zweite Anläufe und alle früheren Versuche, aus denen die Hände gelernt haben.
Wenn es am Ende mühelos wirkt, hat sich die Mühe gelohnt.

soft_sell: material, details
Neugierig auf eins <meiner|unserer> Stücke?
Ob Größe, Material oder Pflege: [Frag|Fragen Sie|Fragt] einfach. Über Details <rede ich|reden wir> ausgesprochen gern.
Das ist das Schöne an Handarbeit: Die Antwort kommt aus erster Hand.
`),
  },
  art: {
    name: 'Kunst und Illustration',
    synonyms: [
      'kunst',
      'künstler',
      'künstlerin',
      'illustration',
      'illustrator',
      'illustratorin',
      'kunst und illustration',
      'kunstmaler',
      'kunstmalerin',
      'zeichnen',
      'zeichner',
      'zeichnerin',
      'aquarell',
      'acrylmalerei',
      'ölmalerei',
      'kunstatelier',
      'malschule',
      'malkurse',
      'bildende kunst',
    ],
    topics: [
      'Gemälde',
      'Skizzenbuch',
      'Zeichnung',
      'Illustration',
      'Porträt',
      'Leinwand',
      'Atelier',
      'Farben',
      'Aquarell',
      'Kunstdruck',
    ],
    hashtags: {
      large: ['kunst', 'kunstwerk', 'artwork', 'kreativität', 'atelier'],
      medium: ['kunstliebe', 'kunstszene', 'kunstwelt', 'bildendekunst', 'originalkunst'],
      small: [
        'atelieralltag',
        'ausdematelier',
        'kreativerprozess',
        'kunstmachen',
        'kunstentdecken',
      ],
    },
    angles: parseAngles(`
teach: gemälde, kontrast, tonwerte
Einmal die Augen zusammenkneifen
Die Details verschwimmen, übrig bleiben Hell und Dunkel. Ist das Motiv noch erkennbar, trägt das Bild.
Ein Schwarz-Weiß-Foto mit dem Handy leistet dasselbe.

teach: zeichnung, porträt, proportionen
Irgendetwas stimmt nicht, aber was?
Im Spiegel zeigt eine Zeichnung sofort die Stellen, an die sich das Auge längst gewöhnt hat.
Bei Porträts ist er besonders ehrlich.

teach: skizze, skizzenbuch, zeichnung
Einfach mal die Zwischenräume zeichnen
Wer nur die Flächen um die Dinge herum skizziert, bekommt das Motiv fast geschenkt.
Für diese Formen hat der Kopf keine Schablone, also muss das Auge wirklich hinsehen.

teach: farben, palette, illustration
Wenige Farben halten ein Bild zusammen
Wird alles aus drei Tönen gemischt, sind sämtliche Mischungen miteinander verwandt.
Zum Dämpfen eignet sich ein Hauch der Komplementärfarbe oft besser als Schwarz.

teach: kunstdruck, aquarell, rahmen
Arbeiten auf Papier hängen gern im Schatten
Direkte Sonne bleicht Pigmente aus, und feuchte Luft wellt das Blatt.
Ein säurefreies Passepartout schützt zusätzlich und hält Abstand zum Glas.

engage: museum, gemälde
Ein Kunstwerk der Welt, geschenkt
Geld und Alarmanlagen spielen keine Rolle. Welches [nimmst du|nehmen Sie|nehmt ihr] mit nach Hause?
Und an welche Wand kommt es?

engage: zeichnung, kindheit
Was [hast du|haben Sie|habt ihr] als Kind ständig gemalt?
Pferde, Raketen oder das Haus mit der Sonne oben in der Ecke?
Vermutlich taucht es beim Telefonieren heute noch auf dem Notizblock auf.

engage: skizzenbuch, skizze
Schnelle Skizze oder fertiges Bild?
Die eine zeigt den Gedanken, das andere, wohin er geführt hat.
Wo [schaust du|schauen Sie|schaut ihr] länger hin?

story: leinwand, atelier
Fast jedes Bild hat eine schwierige Phase
Irgendwo in der Mitte sieht es der Idee kein bisschen ähnlich. Dann hilft nur der nächste Strich.
Die beste Stelle entsteht oft kurz nach dem Wunsch, von vorn anzufangen.

soft_sell: kunstwerk, gemälde
Geht [dir|Ihnen|euch] eine <meiner|unserer> Arbeiten nicht aus dem Kopf?
[Schreib|Schreiben Sie|Schreibt] <mir|uns>, welche es ist. <Ich erzähle|Wir erzählen> gern, wie sie entstanden ist.
Vorwissen braucht es dafür nicht. Gefallen genügt.
`),
  },
  photography: {
    name: 'Fotografie',
    synonyms: [
      'fotografie',
      'fotograf',
      'fotografin',
      'fotostudio',
      'photographie',
      'photography',
      'fotoshooting',
      'porträtfotografie',
      'portraitfotografie',
      'hochzeitsfotograf',
      'hochzeitsfotografin',
      'hochzeitsfotografie',
      'familienfotograf',
      'familienfotografin',
      'familienfotografie',
      'businessfotografie',
      'eventfotografie',
    ],
    topics: [
      'Porträt',
      'Shooting',
      'Abendlicht',
      'Kamera',
      'Landschaft',
      'Hochzeit',
      'Familienfotos',
      'Studio',
      'Licht',
      'Abzüge',
    ],
    hashtags: {
      large: ['fotografie', 'fotoshooting', 'fotografieren', 'shooting', 'photographer'],
      medium: ['fotoliebe', 'fotografieliebe', 'momentaufnahme', 'fotokunst', 'momentefesthalten'],
      small: [
        'hinterderkamera',
        'fotomomente',
        'lichtundmoment',
        'bildergeschichten',
        'bildsprache',
      ],
    },
    angles: parseAngles(`
teach: licht, porträt, fenster
Das schönste Licht der Wohnung ist am Fenster
Deckenlampe aus und schräg zur Scheibe stellen, knapp außerhalb der direkten Sonne.
Ein weißer Karton auf der anderen Seite hellt die Schatten auf.

teach: posing, shooting, porträt
Wohin bloß mit den Händen?
Auf Fotos brauchen sie eine Aufgabe: die Jacke halten, in die Tasche wandern oder den Ärmel richten.
Etwas Bewegung wirkt fast immer natürlicher als eine gehaltene Pose.

teach: abendlicht, sonnenuntergang, landschaft
Warum so viele Shootings am Abend stattfinden
In der letzten Stunde vor Sonnenuntergang ist das Licht warm und weich, und kaum jemand muss blinzeln.
Geht es nur mittags, hilft ein Platz im Schatten mit Blick zum offenen Himmel.

teach: bildaufbau, kamera, hintergrund
Vor dem Auslösen einmal am Rand entlang
Abgeschnittene Füße, ein Mülleimer, eine Laterne, die aus dem Kopf wächst? Im Sucher fällt es noch rechtzeitig auf.
Ein Schritt zur Seite geht schneller als jede Retusche.

teach: familienfotos, kinder
Kinder fotografiert man auf Augenhöhe
[Geh|Gehen Sie|Geht] in die Hocke, und das Bild erzählt plötzlich aus ihrer Welt.
Eine alberne Frage bringt dabei ein echteres Lachen als jedes „Spaghetti“.

engage: erinnerungen, abzüge
Welches Foto [würdest du|würden Sie|würdet ihr] zuerst retten?
Vielleicht ist es unscharf oder zu dunkel und trotzdem durch nichts zu ersetzen.
Was ist darauf zu sehen?

engage: handy, abzüge
Wie viele Fotos sind gerade auf [deinem|Ihrem|eurem] Handy?
Einmal nachsehen, bitte. Und für Mutige: Wie viele davon gibt es auch auf Papier?
Screenshots zählen leider mit.

engage: kamera, familienfotos
Lieber vor oder hinter der Kamera?
In jeder Familie gibt es eine Person, die alle Bilder macht und auf keinem zu sehen ist.
Wer ist das bei [dir|Ihnen|euch]?

story: shooting, hochzeit
Das beste Bild kommt oft nach der Pose
Alle denken, das Foto sei im Kasten. Die Schultern sinken, und irgendjemand lacht.
Ein guter Grund, die Kamera noch eine Sekunde länger oben zu lassen.

soft_sell: shooting, anfrage
Schon Bilder im Kopf?
[Erzähl|Erzählen Sie|Erzählt] <mir|uns>, wer oder was darauf sein soll und welche Stimmung dazu passt. Eine grobe Idee genügt.
Lampenfieber darf gern erwähnt werden. Das haben die allermeisten.
`),
  },
} satisfies Record<string, Niche>;
