import { parseCategory } from '../../parseCategory';

export const momentPatterns = {
  milestone: parseCategory(`
hook: Dit mag gevierd worden
hook: Best een beetje trots
hook: Wat een gevoel
hook: ~Knijp <me|ons> even
hook: Wat een mijlpaal
hook: Even bij stilstaan
engage: Wie viert er mee?
remark: Daar <ben ik|zijn we> best trots op.
share: Deel dit met iemand die wel wat goed nieuws kan gebruiken.
fallbackTag: mijlpaal`),
  clientWin: parseCategory(`
hook: Applaus graag
hook: Zo trots
hook: Petje af
hook: Hier <doe ik|doen we> het voor
hook: Ere wie ere toekomt
hook: ~<Mag ik|Mogen we> even opscheppen?
engage: Een applausje in de reacties is verdiend.
remark: Wat mooi om mee te maken.
share: Stuur dit naar iemand die wel wat goed nieuws kan gebruiken.`),
  thanks: parseCategory(`
hook: Zo dankbaar
hook: Wat <bof ik|boffen we> toch
hook: Dit mag ook eens gezegd
hook: Dit doet <me|ons> goed
hook: Uit de grond van <mijn|ons> hart
remark: Het betekent veel voor <me|ons>.
save: Bewaar dit als mooie herinnering.
share: Stuur dit naar iemand die ook een bedankje verdient.
fallbackTag: bedankt`),
  introduction: parseCategory(`
hook: Even voorstellen
hook: Aangenaam
hook: Al kennisgemaakt?
hook: Kijk eens wie we daar hebben
hook: Een gezicht bij de naam
engage: Zeg even hallo in de reacties.
remark: Zeg even hallo in de reacties.
share: Stuur dit naar iemand die ook even moet kennismaken.
fallbackTag: evenvoorstellen`),
  touching: parseCategory(`
hook: Dit blijft <me|ons> bij
hook: Om te koesteren
hook: Even een brok in de keel
hook: Dit doet <me|ons> wel wat
hook: Sommige dingen vergeet je niet
engage: Wie heeft er ook zo'n verhaal?
remark: Zoiets <vergeet ik|vergeten we> niet snel.
save: Bewaar dit verhaal om terug te lezen.
share: Stuur dit naar iemand die wel iets moois kan gebruiken.`),
  showcase: parseCategory(`
hook: Het resultaat
hook: Kijk eens
hook: Best een beetje trots
hook: Tadaa
hook: Dit <moet ik|moeten we> even laten zien
hook: Het mag er zijn
engage: Wat [vind je|vindt u|vinden jullie] ervan?
soft_sell: Ook zoiets in gedachten? Laat het <me|ons> weten.
teach: Benieuwd naar de aanpak? Vraag het in de reacties.
remark: Wat [vind je|vindt u|vinden jullie] ervan?
remark: <Ik ben|We zijn> er blij mee.
save: Bewaar dit ter inspiratie.
share: Stuur dit naar iemand die dit moet zien.
share: Stuur dit naar {audience}.`),
  behindTheScenes: parseCategory(`
hook: Achter de schermen
hook: Even meekijken?
hook: Zo gaat dat hier
hook: Dit ziet bijna niemand
hook: Dit hoort er ook bij
engage: [Had je|Had u|Hadden jullie] dat gedacht?
teach: Vragen hierover? Stel ze in de reacties.
remark: Het hoort er allemaal bij.
save: Bewaar dit kijkje achter de schermen.
share: Stuur dit naar iemand die graag meekijkt.
share: Stuur dit naar {audience}.
fallbackTag: achterdeschermen`),
  funny: parseCategory(`
hook: Je verzint het niet
hook: Echt gebeurd
hook: Ondertussen hier
hook: Je maakt wat mee
hook: Nooit saai hier
hook: ~Ja, echt
hook: Gewoon blijven lachen
engage: Wie herkent dit?
engage: Wie kan dit overtreffen?
remark: Wie herkent dit?
save: Bewaar dit voor een baaldag.
share: Stuur dit naar iemand die hierom kan lachen.
share: Stuur dit naar {audience}.
fallbackTag: herkenbaar
fallbackTag: humor`),
  diary: parseCategory(`
hook: Ondertussen hier
hook: Even bijpraten
hook: Uit <mijn|ons> dagboek
hook: Zomaar een moment
hook: Even vastgelegd
engage: En hoe is [jouw|uw|jullie] dag?
remark: Hoe is [jouw|uw|jullie] dag?
share: Stuur dit naar iemand die dit kan waarderen.
share: Deel dit met {audience}.`),
  wishes: parseCategory(`
hook: Van harte
hook: Recht uit het hart
hook: Even bij stilstaan
hook: Een warme groet
hook: Dit <laat ik|laten we> niet voorbijgaan
remark: Alle goeds!
share: Stuur dit naar iemand aan wie [je denkt|u denkt|jullie denken].`),
  work: parseCategory(`
hook: Even meekijken?
hook: Werk van <mijn|onze> hand
hook: Hier gaat <mijn|onze> tijd in zitten
hook: Dit hield <me|ons> bezig
engage: Wat [vind je|vindt u|vinden jullie] ervan?
remark: Wat [vind je|vindt u|vinden jullie] ervan?
save: Bewaar dit ter inspiratie.
share: Stuur dit naar iemand die dit moet zien.
share: Stuur dit naar {audience}.
fallbackTag: aanhetwerk
fallbackTag: metliefdegemaakt
fallbackTag: inspiratie`),
  goodNews: parseCategory(`
hook: Hier <word ik|worden we> blij van
hook: Te mooi om stil te houden
hook: Dit maakt <mijn|onze> dag
hook: Mooi moment
remark: Daar <word ik|worden we> blij van.
share: Stuur dit naar iemand die wel wat goed nieuws kan gebruiken.
fallbackTag: geluksmomentje
fallbackTag: dankbaar
fallbackTag: trots`),
  moment: parseCategory(`
hook: Dit <moet ik|moeten we> even vertellen
hook: Je maakt wat mee
hook: Geen dag is hetzelfde
hook: Nooit saai hier
hook: Uit het leven gegrepen
hook: Om niet te vergeten
hook: Even bijpraten
remark: Wie herkent dit?
share: Stuur dit naar iemand die dit kan waarderen.
share: Stuur dit naar {audience}.
fallbackTag: uithetlevengegrepen
fallbackTag: momentopname
fallbackTag: dagelijksleven`),
};
