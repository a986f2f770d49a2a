import { parseCategory } from '../../parseCategory';

export const momentPatterns = {
  milestone: parseCategory(`
hook: Dit mag gevierd worden
hook: Wat een mijlpaal
hook: Even bij stilstaan
hook: Best een beetje trots
hook: ~Knijp <me|ons> even
hook: Een bijzonder moment
hook: Wat een gevoel
engage: Bedankt voor het meeleven.
remark: Op naar alles wat nog komt.
share: Dit nieuws mag gedeeld worden.
share: Deel het goede nieuws gerust.`),
  clientWin: parseCategory(`
hook: Dit verdient een applaus
hook: Zo trots
hook: Dit zijn de mooiste momenten
hook: Ere wie ere toekomt
hook: ~<Mag ik|Mogen we> even opscheppen?
hook: Hier <doe ik|doen we> het voor
hook: Dit mag gevierd worden
engage: Een applausje in de reacties is verdiend.
remark: Wat mooi om mee te maken.
share: Deel het goede nieuws gerust.
share: Deel dit met wie wel wat goed nieuws kan gebruiken.`),
  thanks: parseCategory(`
hook: Zo dankbaar
hook: Dit doet <me|ons> goed
hook: Dit mag ook eens gezegd worden
hook: Wat <bof ik|boffen we> toch
hook: Tijd voor een bedankje
hook: Uit de grond van <mijn|ons> hart
remark: Het betekent veel voor <me|ons>.
share: Deel dit bedankje gerust.`),
  introduction: parseCategory(`
hook: Tijd om kennis te maken
hook: Aangenaam
hook: Al kennisgemaakt?
hook: Een gezicht bij de naam
hook: Kijk eens wie we daar hebben
engage: Zeg even hallo in de reacties.
remark: Zeg even hallo in de reacties.
share: Deel dit, dan kan iedereen kennismaken.`),
  touching: parseCategory(`
hook: Dit blijft <me|ons> bij
hook: Sommige dingen vergeet je niet
hook: Een verhaal om te koesteren
hook: Van die momenten die blijven hangen
hook: Zo bijzonder kan het zijn
hook: Dit doet <me|ons> wel wat
hook: Hier <denk ik|denken we> nog vaak aan
hook: Een klein verhaal dat veel zegt
engage: Wie heeft er ook zo'n verhaal?
remark: Zoiets <vergeet ik|vergeten we> niet snel.
save: Bewaar dit verhaal om terug te lezen.
share: Deel dit verhaal gerust.
share: Deel dit met wie van verhalen houdt.`),
  showcase: parseCategory(`
hook: Dit <moet ik|moeten we> even laten zien
hook: Blij met het resultaat
hook: Kijk eens hoe het geworden is
hook: Dit verdient een eigen post
hook: Hier <ben ik|zijn we> trots op
hook: Het resultaat mag er zijn
hook: ~Kijk nou toch
engage: Wat [vind je|vindt u|vinden jullie] ervan?
soft_sell: Ook zoiets in gedachten? Stuur <me|ons> een berichtje.
teach: Benieuwd naar de aanpak? Vraag het in de reacties.
remark: <Ik blijf|We blijven> ernaar kijken.
save: Bewaar deze post ter inspiratie.
share: Deel dit met wie dit ook mooi vindt.`),
  behindTheScenes: parseCategory(`
hook: Een kijkje achter de schermen
hook: Even meekijken?
hook: Ondertussen achter de schermen
hook: Zo gaat dat hier
hook: Dit komt er allemaal bij kijken
hook: Dit ziet bijna niemand
engage: Wat [vind jij|vindt u|vinden jullie]?
teach: Vragen hierover? Stel ze in de reacties.
remark: Het hoort er allemaal bij.
share: Deel dit met wie ook graag meekijkt.`),
  funny: parseCategory(`
hook: Zoiets verzin je niet
hook: Saai is het hier nooit
hook: Echt gebeurd
hook: Je maakt wat mee
hook: Gewoon blijven lachen
hook: Het kan hier allemaal
hook: Uit het leven gegrepen
hook: Geen dag is hetzelfde
hook: ~Ja, echt
engage: Wie heeft er ook zo'n verhaal?
engage: Wie kan dit overtreffen?
remark: Meer <heb ik|hebben we> er niet aan toe te voegen.
share: Stuur dit door naar wie wel een lach kan gebruiken.
share: Deel dit met wie hierom kan lachen.`),
  diary: parseCategory(`
hook: Zomaar een moment
hook: Even bijpraten
hook: Een bladzijde uit <mijn|ons> dagboek
hook: Een kleine momentopname
hook: Even vastgelegd
hook: Uit het leven gegrepen
engage: En hoe is het bij [jou|u|jullie]?
remark: Van die momenten om even vast te houden.
share: Deel dit moment gerust.`),
  wishes: parseCategory(`
hook: Recht uit het hart
hook: Even bij stilstaan
hook: Een wens van <mij|ons>
hook: Dit <laat ik|laten we> niet zomaar voorbijgaan
hook: Met een warme groet
hook: Hier hoort een berichtje bij
hook: Van harte gemeend
hook: Een paar lieve woorden
hook: Dit <wil ik|willen we> even zeggen
hook: Even een lief berichtje
hook: Een kleine wens tussendoor
hook: Hier <neem ik|nemen we> graag de tijd voor
engage: Wensen zijn welkom in de reacties.
remark: Alle goeds gewenst.
share: Deel deze wens gerust.`),
  work: parseCategory(`
hook: Een kijkje in <mijn|ons> werk
hook: Hier gaat <mijn|onze> tijd in zitten
hook: Even meekijken?
hook: Dit hield <me|ons> bezig
engage: Wat [vind je|vindt u|vinden jullie] ervan?
remark: Er gaat veel aandacht in zitten.
save: Bewaar deze post ter inspiratie.
share: Deel dit met wie ook graag meekijkt.`),
  goodNews: parseCategory(`
hook: Dit maakt <mijn|onze> dag goed
hook: Te mooi om stil te houden
hook: Hier <word ik|worden we> blij van
hook: Een mooi moment
remark: Daar <geniet ik|genieten we> nog even van na.
share: Goed nieuws mag gedeeld worden.`),
  moment: parseCategory(`
hook: Ondertussen bij <mij|ons>
hook: Van die momenten
hook: Uit het leven gegrepen
hook: Eentje om niet te vergeten
hook: Geen dag is hetzelfde
hook: Zo gaat dat hier
hook: Dit <kon ik|konden we> niet voor <me|ons> houden
hook: Saai is het hier nooit
hook: Een kijkje in <mijn|onze> wereld
hook: Een klein verhaal tussendoor
hook: Even bijpraten
hook: Een kleine momentopname
remark: Van die dingen die bijblijven.
share: Deel dit met wie dit kan waarderen.
share: Delen mag altijd.`),
};
