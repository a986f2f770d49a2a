import type { NicheContent } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const occasionAngles: NicheContent['occasionAngles'] = {
  newYear: parseAngles(`
engage
Bonne année !
Le calendrier est tout neuf. [Qu’aimerais-tu|Qu’aimeriez-vous] faire pour la première fois ?
Les petits projets comptent autant que les grandes résolutions.

story
L’année commence en douceur
Des rues calmes, les restes du réveillon et douze mois devant soi. Tous <mes|nos> vœux !
Qu’elle apporte la santé, de la bonne compagnie et du temps pour en profiter.
`),
  valentines: parseAngles(`
engage
L’amour tient dans les petites attentions
En cette Saint-Valentin, quel geste du quotidien vaut pour [toi|vous] une déclaration ?
Laisser la dernière bouchée compte double.

story
Aujourd’hui, toutes les tendresses comptent
Celle des couples, des familles et des amis qui décrochent à toute heure. Belle Saint-Valentin !
C’est un bon jour pour le dire à voix haute.
`),
  womensDay: parseAngles(`
engage
Une femme qui [t’a|vous a] ouvert la voie
En ce 8 mars, qui [veux-tu|voulez-vous] citer, et que lui [dois-tu|devez-vous] ?
Certaines histoires méritent d’être racontées plus souvent.

story
Le 8 mars, on parle des droits des femmes
Beaucoup semblent évidents aujourd’hui parce que des femmes ont refusé de renoncer.
Cette journée leur rend hommage et rappelle le chemin qui reste.
`),
  easter: parseAngles(`
engage
Les cloches sont passées
Noir, au lait ou blanc : quel chocolat disparaît en premier chez [toi|vous] ? Joyeuses Pâques !
Commencer le lapin par les oreilles reste la procédure officielle.

story
Il reste toujours un œuf introuvable
On le découvrira dans trois mois, derrière un pot de fleurs. En attendant, joyeuses Pâques !
Que la journée soit douce et le repas bien long.
`),
  earthDay: parseAngles(`
engage
Un coin de planète à protéger
En ce Jour de la Terre, quel paysage [aimerais-tu|aimeriez-vous] savoir intact dans cent ans ?
Le square d’à côté est une très bonne réponse.

story
Les vieux réflexes font du bien à la Terre
Réparer, réutiliser, finir les restes : bien des maisons le faisaient avant que cela porte un nom.
Le Jour de la Terre est une bonne occasion de s’y remettre.
`),
  mothersDay: parseAngles(`
engage
Maman avait raison
Sur quoi [as-tu|avez-vous] fini par devoir l’admettre ?
Bonne fête à toutes les mères, qui le savaient depuis le début.

story
Aux mères, et à celles qui en tiennent le rôle
Merci pour tout ce qui se fait sans que personne ne le voie. Bonne fête !
Une pensée aussi pour celles et ceux à qui ce jour serre le cœur.
`),
  fathersDay: parseAngles(`
engage
Ce qu’on tient de son père
En cette fête des Pères, de quelle manie ou de quelle blague douteuse [as-tu|avez-vous] hérité ?
Cela vaut aussi pour celui qui a tenu ce rôle.

story
Certains pères le disent à leur façon
« Envoie un message en arrivant » veut aussi dire « je t’aime ». Bonne fête à tous les papas !
Une pensée pour ceux qui manquent aujourd’hui.
`),
  halloween: parseAngles(`
engage
Une histoire d’horreur en quelques mots
C’est Halloween : quelle phrase du quotidien [te|vous] glace le sang ?
Pour ouvrir le bal : « Il reste 1 % de batterie ».

engage
Déguisement, film d’horreur ou juste les bonbons ?
À chaque maison son Halloween. Quel est [ton|votre] programme ce soir ?
Éteindre la lumière et ignorer la sonnette en est un aussi.
`),
  blackFriday: parseAngles(`
engage
L’achat jamais regretté
En plein Black Friday, quel objet acheté il y a des années [utilises-tu|utilisez-vous] encore ?
Ce sont les recommandations les plus utiles du jour.

teach
La bonne question pour le Black Friday
« Est-ce que j’en aurais envie sans la remise ? » Si oui, l’achat a des chances d’être le bon.
Une liste écrite avant de regarder aide beaucoup.
`),
  christmas: parseAngles(`
story
Joyeux Noël !
Que la journée soit pleine de chaises dépareillées, de fous rires et de raisons de rester à table.
Une pensée toute particulière pour qui a un proche au loin.

engage
Sans ça, ce n’est pas Noël
Quelle tradition de chez [toi|vous] faudrait-il expliquer à un invité ?
Très belle fête, que la bûche soit glacée ou pâtissière.
`),
  newYearsEve: parseAngles(`
engage
Paillettes ou pyjama ?
Grande tablée, piste de danse ou au lit avant minuit : à quoi ressemble [ton|votre] réveillon ?
Toutes les formules mènent à l’année prochaine.

story
Dernière page du calendrier
Il y a eu des jours à encadrer et d’autres à oublier. Merci d’avoir été là.
Très bon réveillon !
`),
  other: parseAngles(`
engage
{occasion} : ça [te|vous] parle ?
Certains entourent la date dans l’agenda, d’autres la découvrent le jour même. Et [toi|vous] ?
<J’ai|Nous avons> hâte de lire ça.

engage
Au calendrier aujourd’hui : {occasion}
Quelle est la première chose que cette date [t’évoque|vous évoque] ?
Un seul mot suffit.

engage
{occasion} : à qui [penses-tu|pensez-vous] ?
Certaines dates font tout de suite surgir un visage.
C’est peut-être le moment de prendre des nouvelles.

story
{occasion} : le temps d’une pause
Les semaines filent, et des dates comme celle-ci aident à lever le nez.
Que la journée laisse un moment pour y penser.

engage
{occasion} : place aux souvenirs
[As-tu|Avez-vous] une histoire liée à cette journée ?
Les petites anecdotes sont souvent les meilleures.

story
Une date à part : {occasion}
Chaque personne lui donne un sens différent, et c’est ce qui la rend intéressante.
Quel que soit le [tien|vôtre], belle journée à [toi|vous].
`),
};
