import { parseCategory } from '../../parseCategory';

export const promotionPatterns = {
  offer: parseCategory(`
hook: Ein Angebot, das sich lohnt
hook: <Ich habe|Wir haben> da etwas für [dich|Sie|euch]
hook: Da freut sich der Geldbeutel
hook: Eine richtig gute Gelegenheit
hook: Wer spart nicht gern?
hook: Auf ein Angebot gewartet?
hook: ~Wenn das mal kein guter Grund ist
engage: Na, wie klingt das?
engage: Wem kommt das gerade recht?
soft_sell: Bei Fragen einfach kurz schreiben.
soft_sell: <Ich freue mich|Wir freuen uns> auf [dich|Sie|euch].
remark: Wer schon länger überlegt: Das ist die Gelegenheit.
save: Gleich speichern, damit das Angebot nicht untergeht.
share: [Teile|Teilen Sie|Teilt] das gern mit allen, für die es sich lohnt.
share: Weitersagen ausdrücklich erlaubt.
tag: angebot`),

  launch: parseCategory(`
hook: Es gibt Neuigkeiten
hook: Jetzt ist es offiziell
hook: Bei <mir|uns> tut sich was
hook: Lust auf etwas Neues?
hook: Endlich <kann ich|können wir> es erzählen
hook: Schon das Neueste gehört?
hook: ~Trommelwirbel, bitte
engage: Was [sagst du|sagen Sie|sagt ihr] dazu?
soft_sell: Neugierig geworden? Einfach kurz schreiben.
soft_sell: <Ich bin|Wir sind> gespannt, was [du sagst|Sie sagen|ihr sagt].
story: <Ich freue mich|Wir freuen uns> sehr darüber.
remark: <Ich bin|Wir sind> gespannt, was [du dazu sagst|Sie dazu sagen|ihr dazu sagt].
save: Am besten gleich speichern.
share: [Teile|Teilen Sie|Teilt] die Neuigkeit gern.
share: Gern weitersagen, damit es sich herumspricht.`),

  restock: parseCategory(`
hook: Es gibt Nachschub
hook: Das Warten hat ein Ende
hook: Gute Nachrichten für alle Fans
hook: Wiedersehen macht Freude
hook: Schon vermisst?
hook: Letztes Mal leer ausgegangen?
engage: Wer freut sich mit?
engage: Bei wem steht das schon auf der Liste?
soft_sell: <Ich freue mich|Wir freuen uns> auf [dich|Sie|euch].
remark: Solche Nachrichten <schreibe ich|schreiben wir> am liebsten.
remark: Wer schon länger überlegt: Das ist die Gelegenheit.
save: Am besten gleich speichern.
share: [Teile|Teilen Sie|Teilt] das mit allen, die schon darauf warten.
share: Gern weitersagen.`),

  lastChance: parseCategory(`
hook: Lieber nicht zu lange warten
hook: Noch am Überlegen?
hook: Langsam wird es knapp
hook: Jetzt heißt es schnell sein
hook: Der Endspurt läuft
hook: ~Nicht auf die lange Bank schieben
engage: Wer will noch?
soft_sell: Also lieber nicht zu lange überlegen.
remark: Wäre doch schade, das zu verpassen.
save: Gleich speichern, damit es nicht untergeht.
share: Gern weitersagen, damit es niemand verpasst.
share: Am besten gleich weitersagen.`),

  product: parseCategory(`
hook: Wie wär’s damit?
hook: Schon entdeckt?
hook: Einen Blick wert
hook: <Ich hätte|Wir hätten> da etwas für [dich|Sie|euch]
hook: Vielleicht genau das Richtige
engage: Wäre das etwas für [dich|Sie|euch]?
engage: Wie klingt das?
soft_sell: Bei Fragen einfach kurz schreiben.
soft_sell: Klingt gut? <Ich freue mich|Wir freuen uns> auf [dich|Sie|euch].
remark: Bei Fragen einfach kurz schreiben.
save: [Speichere dir|Speichern Sie sich|Speichert euch] den Beitrag für später.
share: [Teile|Teilen Sie|Teilt] das gern mit allen, für die es passen könnte.
share: Gern weitersagen.`),

  listing: parseCategory(`
hook: Vielleicht endet die Suche hier
hook: Noch auf der Suche?
hook: Hier ist Platz für neue Pläne
hook: Hier lohnt sich ein genauer Blick
hook: Zeit für einen Tapetenwechsel?
hook: Eine Besichtigung wert
hook: Ein Fall für die engere Auswahl
hook: Ist das die neue Adresse?
engage: Wäre das etwas für [dich|Sie|euch]?
soft_sell: Interesse? Alles Weitere gern per Nachricht.
remark: Interesse? Alles Weitere gern per Nachricht.
save: Gleich speichern, dann sind die Eckdaten griffbereit.
share: [Teile|Teilen Sie|Teilt] das gern mit allen, die gerade suchen.
share: Gern an Suchende weiterleiten.`),

  booking: parseCategory(`
hook: Im Kalender ist noch Platz
hook: <Ich habe|Wir haben> noch etwas frei
hook: Vielleicht passt das ja genau
hook: Noch nichts gebucht?
hook: Ein Blick in den Kalender lohnt sich
hook: Jetzt ist ein guter Moment zum Buchen
hook: Das wäre doch die Gelegenheit
engage: Wer möchte?
soft_sell: Eine kurze Nachricht genügt.
soft_sell: Bei Interesse einfach kurz schreiben.
remark: Interesse? Eine kurze Nachricht genügt.
remark: Wer möchte, schreibt <mir|uns> einfach kurz.
save: Am besten gleich speichern.
share: [Teile|Teilen Sie|Teilt] das gern mit allen, für die es passen könnte.
share: Gern weitersagen.`),

  course: parseCategory(`
hook: Lust, dabei zu sein?
hook: Dafür lohnt sich ein Platz im Kalender
hook: Das könnte etwas für [dich|Sie|euch] sein
hook: Schon länger mit dem Gedanken gespielt?
hook: Zeit, etwas Neues auszuprobieren
engage: Wer ist dabei?
engage: Wer macht mit?
soft_sell: Wer dabei sein möchte, schreibt <mir|uns> einfach eine Nachricht.
soft_sell: Fragen oder Anmeldung? Einfach kurz schreiben.
story: <Ich freue mich|Wir freuen uns> schon darauf.
remark: <Ich freue mich|Wir freuen uns> auf alle, die dabei sind.
save: Gleich speichern, dann sind alle Infos griffbereit.
share: [Teile|Teilen Sie|Teilt] das gern mit allen, die mitmachen möchten.
share: Gern weitersagen.`),

  event: parseCategory(`
hook: Schon was vor?
hook: Das gehört in den Kalender
hook: Ein Grund zur Vorfreude
hook: Da steht etwas an
hook: <Ich hätte|Wir hätten> da einen Vorschlag
engage: Wer ist dabei?
soft_sell: <Ich freue mich|Wir freuen uns> auf [dich|Sie|euch].
story: <Ich freue mich|Wir freuen uns> schon darauf.
remark: <Ich freue mich|Wir freuen uns> auf alle, die dabei sind.
save: Gleich speichern, damit der Termin nicht untergeht.
share: [Teile|Teilen Sie|Teilt] das mit allen, die dabei sein sollten.
share: Gern weitersagen.`),

  giveaway: parseCategory(`
hook: Hier gibt es etwas zu gewinnen
hook: Zeit für ein Gewinnspiel
hook: Mitmachen lohnt sich
hook: Jetzt fehlt nur noch ein bisschen Glück
hook: Irgendwer muss ja gewinnen
hook: ~Ab in den Lostopf
engage: Wer ist dabei?
soft_sell: <Ich drücke|Wir drücken> die Daumen.
remark: <Ich drücke|Wir drücken> allen die Daumen.
save: Gleich speichern, damit die Verlosung nicht untergeht.
share: [Teile|Teilen Sie|Teilt] das gern mit allen, die mitmachen möchten.
share: Weitersagen ausdrücklich erlaubt.`),

  invitation: parseCategory(`
hook: Das gehört in den Kalender
hook: [Sei|Seien Sie|Seid] dabei
hook: Herzliche Einladung
hook: Ein Grund zur Vorfreude
hook: Schon notiert?
hook: Sehen wir uns?
engage: Wer ist dabei?
soft_sell: <Ich freue mich|Wir freuen uns> auf [dich|Sie|euch].
remark: <Ich freue mich|Wir freuen uns> auf alle, die dabei sind.
save: Gleich speichern, dann sind alle Infos griffbereit.
share: Gern weitersagen.`),

  goods: parseCategory(`
hook: Schon gesehen?
hook: Das könnte [dir|Ihnen|euch] gefallen
hook: Hier lohnt sich ein Blick
hook: Etwas für die Merkliste
engage: Was [sagst du|sagen Sie|sagt ihr] dazu?
soft_sell: Bei Fragen einfach kurz schreiben.
remark: Bei Fragen einfach kurz schreiben.
save: [Speichere dir|Speichern Sie sich|Speichert euch] den Beitrag für später.
share: [Teile|Teilen Sie|Teilt] das gern mit allen, für die es passen könnte.
share: Gern weitersagen.`),

  promotion: parseCategory(`
hook: <Ich habe|Wir haben> da etwas für [dich|Sie|euch]
hook: Schon gehört?
hook: Das könnte [dich|Sie|euch] interessieren
hook: Wie wär’s damit?
hook: Das lohnt einen zweiten Blick
hook: Nicht verpassen
hook: Schon mitbekommen?
hook: Vielleicht kommt das gerade recht
hook: Das soll kein Geheimtipp bleiben
hook: Gute Nachrichten für [dich|Sie|euch]
hook: Zu schade zum Weiterscrollen
hook: Für alle, die es noch nicht wissen
engage: Wer hat Interesse?
soft_sell: Bei Fragen einfach kurz schreiben.
remark: Bei Fragen einfach kurz schreiben.
save: Am besten gleich speichern.
share: [Teile|Teilen Sie|Teilt] das gern mit allen, für die es passen könnte.
share: Gern weitersagen.`),

  newContent: parseCategory(`
hook: Es gibt etwas Neues von <mir|uns>
hook: Frisch veröffentlicht
hook: Etwas für die nächste Pause
hook: Daran <habe ich|haben wir> zuletzt gearbeitet
hook: Nachschub für alle Neugierigen
hook: Schon mitbekommen?
hook: Ein bisschen Zeit übrig?
hook: Das könnte [dich|Sie|euch] interessieren
hook: Schon entdeckt?
hook: Etwas für einen ruhigen Moment
hook: Damit es im Feed nicht untergeht
hook: Für alle, die mehr wissen wollen
engage: <Ich bin|Wir sind> gespannt auf [deine|Ihre|eure] Meinung.
remark: <Ich bin|Wir sind> gespannt auf [deine|Ihre|eure] Meinung.
save: Gerade keine Zeit? Einfach für später speichern.
share: Gern teilen und weiterempfehlen.`),

  hiring: parseCategory(`
hook: Lust, mit <mir|uns> zu arbeiten?
hook: Im Team ist noch Platz
hook: Lust auf eine neue Aufgabe?
hook: [Komm|Kommen Sie|Kommt] ins Team
hook: <Ich brauche|Wir brauchen> Verstärkung
hook: Vielleicht [dein|Ihr|euer] nächster Job
engage: Klingt passend? Dann einfach melden.
soft_sell: Klingt passend? Dann einfach melden.
remark: <Ich freue mich|Wir freuen uns> aufs Kennenlernen.
save: Interesse? Dann gleich speichern.
share: [Teile|Teilen Sie|Teilt] das gern mit allen, zu denen die Stelle passt.
share: Gern teilen und weitersagen.
tag: stellenangebot`),

  callout: parseCategory(`
hook: Jetzt [bist du|sind Sie|seid ihr] gefragt
hook: Vielleicht liest die richtige Person mit
hook: Wer fühlt sich angesprochen?
hook: Hoffentlich erreicht das die Richtigen
engage: <Ich freue mich|Wir freuen uns> über jede Nachricht.
soft_sell: <Ich freue mich|Wir freuen uns> über jede Nachricht.
remark: <Ich freue mich|Wir freuen uns> über jede Nachricht.
save: Am besten gleich speichern.
share: Gern teilen, damit es die Richtigen erreicht.
share: Weitersagen hilft <mir|uns> sehr.`),

  recruitment: parseCategory(`
hook: <Ich bin|Wir sind> auf der Suche
hook: Wer fühlt sich angesprochen?
hook: Vielleicht klappt es ja auf diesem Weg
hook: Wer kennt jemanden?
hook: Die Suche läuft
hook: Vielleicht liest die richtige Person mit
hook: Fällt [dir|Ihnen|euch] jemand ein?
hook: Wäre das etwas für [dich|Sie|euch]?
hook: <Ich höre mich|Wir hören uns> gerade um
hook: Vielleicht <suche ich|suchen wir> genau [dich|Sie|euch]
hook: Irgendwer kennt immer jemanden
hook: Bitte Augen und Ohren offen halten
remark: <Ich freue mich|Wir freuen uns> über jede Nachricht.
save: Interesse? Dann gleich speichern.
share: Gern teilen und weitersagen.`),
};
